import { expect, test } from '@playwright/test';
import { openPreview } from './support/openPreview';
import { openDashboard, openScreenTime, selectDay } from './support/usageSteps';

test('tapping an hourly bar shows its value and stays on the Dashboard', async ({ page }) => {
  const preview = await openPreview(page);
  await openDashboard(preview);

  await page.getByTestId('hour-bar-19').click();

  await expect(page.getByText(/^19:00 – 20:00 · \d+m$/)).toBeVisible();
  await expect(preview.getByRole('heading', 'Dashboard')).toBeVisible();
});

test('an earlier day leads to the sessions of an app on that day', async ({ page }) => {
  const preview = await openPreview(page);
  await openScreenTime(preview);

  await selectDay(preview, 4);
  await page.getByTestId('screen-time-row').first().click();

  await expect(page.getByTestId('session-row').first()).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Friday/ })).toBeChecked();
});
