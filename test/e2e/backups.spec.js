import { expect, test } from '@playwright/test';
import { openPreview } from './support/openPreview';

test('backups: an app is backed up, uninstalled and restored', async ({ page }) => {
  const preview = await openPreview(page, { scenario: 'install-permission-denied' });
  const { getByText, longPressText, pressButton, pressText, openTab, chooseSystemOption } = preview;
  await longPressText('Beacon Chat');
  await pressButton('Back up');
  await pressButton('Done');
  await page.evaluate(() => window.phone.packages.uninstallApp('com.example.beacon'));

  await openTab('Backups');
  await pressText('Beacon Chat');
  await pressButton('Restore');
  await pressButton('Open settings');
  await chooseSystemOption('Allow');
  await chooseSystemOption('Install');
  await pressButton('Done');

  await openTab('Apps');
  await expect(getByText('com.example.beacon')).toBeVisible();
  expect(preview.consoleErrors).toEqual([]);
});
