import { expect, test } from '@playwright/test';
import { openHardwareCard } from './states/deviceStates';
import { openPreview } from './support/openPreview';

/** The distance from the top of the scrolling report to the top of `section`, in whole pixels. */
async function getSectionDistance(page, section) {
  const report = await page.getByTestId('device-report').boundingBox();
  const target = await page.getByTestId(`section-${section}`).boundingBox();
  return Math.floor(Math.abs(target.y - report.y));
}

test('a hardware card lands at its section while the sections above it load', async ({ page }) => {
  const preview = await openPreview(page);
  await preview.openTab('Dashboard');
  await preview.waitForText('76%');
  await page.evaluate(() => (window.phone.monitor.latencyMs = 1500));

  await page.getByTestId('card-battery').click();
  await expect.poll(() => getSectionDistance(page, 'battery')).toBe(0);
  await preview.waitForText('Mali-G715');

  await expect.poll(() => getSectionDistance(page, 'battery')).toBe(0);
});

test('the last section reaches the top even when it is short', async ({ page }) => {
  const preview = await openPreview(page, { scenario: 'sparse-hardware' });
  await openHardwareCard(preview, 'system');

  await preview.pressRole('radio', 'Sensors');

  await expect.poll(() => getSectionDistance(page, 'sensors')).toBe(0);
});

test('the chip of the section that the user scrolls to is selected and in view', async ({
  page,
}) => {
  const preview = await openPreview(page);
  await openHardwareCard(preview, 'system');
  await preview.waitForText('Accelerometer');

  await page.getByTestId('device-report').hover();
  await page.mouse.wheel(0, 20_000);

  await expect(preview.getByRole('radio', 'Sensors')).toBeChecked();
  await expect(preview.getByRole('radio', 'Sensors')).toBeInViewport({ ratio: 1 });
});
