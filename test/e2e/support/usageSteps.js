export async function openDashboard(preview) {
  await preview.openTab('Dashboard');
}

export async function openScreenTime(preview) {
  await openDashboard(preview);
  await preview.pressText(preview.t('usage.screenTime.today'));
  await preview.waitForText(preview.t('usage.screenTime.total'));
}

export async function openDataUsage(preview) {
  await openDashboard(preview);
  await preview.pressText(preview.t('usage.data.today'));
  await preview.waitForText(preview.t('usage.data.byApp'));
}

/** `dayIndex` is 0 for the oldest day and 6 for today. */
export async function selectDay({ t, getByRole }, dayIndex) {
  await getByRole('radiogroup', t('usage.screenTime.day')).getByRole('radio').nth(dayIndex).click();
}
