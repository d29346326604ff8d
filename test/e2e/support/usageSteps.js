/** A Sunday evening in the local time zone, so that today has a full day of usage. */
const EVENING = new Date(2027, 0, 10, 21, 30);

/** Restarts the preview at `EVENING`; the sample week is generated at start. */
export async function restartInEvening({ page }) {
  await page.clock.setSystemTime(EVENING);
  await page.reload();
  await page.waitForFunction(() => window.phone);
}

export async function openDashboard(preview) {
  await restartInEvening(preview);
  await preview.openTab('Dashboard');
}

async function openCard(preview, testId, caption) {
  await openDashboard(preview);
  await preview.page.getByTestId(testId).and(preview.page.getByRole('button')).waitFor();
  await preview.pressText(caption);
}

export async function openScreenTime(preview) {
  await openCard(preview, 'screen-time-card', preview.t('usage.screenTime.today'));
}

export async function openDataUsage(preview) {
  await openCard(preview, 'data-card', preview.t('usage.data.today'));
}

/** `dayIndex` is 0 for the oldest day and 6 for today. */
export async function selectDay({ t, getByRole }, dayIndex) {
  await getByRole('radiogroup', t('usage.screenTime.day')).getByRole('radio').nth(dayIndex).click();
}

/** Leaves the app, runs `changePhone` in the page, and returns. */
export async function resumeAfter({ page }, changePhone) {
  await page.evaluate(() => window.phone.systemUi.leaveApp());
  await page.evaluate(changePhone);
  await page.evaluate(() => window.phone.systemUi.returnToApp());
}
