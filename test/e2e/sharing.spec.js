import { expect, test } from '@playwright/test';
import { openPreview } from './support/openPreview';

test('sharing: two apps reach the share sheet as ZIP files for Bluetooth', async ({ page }) => {
  const { longPressText, pressText, pressButton, consoleErrors } = await openPreview(page);
  await longPressText('Atlas Maps');
  await pressText('Beacon Chat');

  await pressButton('Share');
  await pressButton('Send by Bluetooth');

  await expect(page.getByTestId('system-page')).toContainText(
    'Atlas Maps 11.42.0.zip Beacon Chat 7.18.2.zip',
  );
  expect(consoleErrors).toEqual([]);
});
