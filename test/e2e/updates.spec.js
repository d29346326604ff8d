import { expect, test } from '@playwright/test';
import { openPreview } from './support/openPreview';

test('updates: a first check finds a stale app, and its row opens the store page', async ({
  page,
}) => {
  const preview = await openPreview(page, { scenario: 'never-checked' });
  await preview.openTab('Updates');

  await preview.pressButton('Check all');
  await expect(preview.getByText('60 of 60 apps checked')).toBeVisible({ timeout: 30_000 });
  await preview.pressText('11.44.1');

  await expect(page.getByTestId('system-page')).toContainText('com.example.atlas');
  expect(preview.consoleErrors).toEqual([]);
});

test('updates: a run over 2,000 apps can be cancelled', async ({ page }) => {
  const preview = await openPreview(page, { scenario: 'many-updates' });
  await preview.openTab('Updates');
  await preview.pressButton('Check all');
  await page.waitForFunction(() => window.phone.store.requests.length > 20);

  await preview.pressButton('Cancel');

  await expect(preview.getByText('Check cancelled')).toBeVisible();
  expect(preview.consoleErrors).toEqual([]);
});
