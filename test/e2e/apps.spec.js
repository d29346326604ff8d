import { expect, test } from '@playwright/test';
import { openPreview } from './support/openPreview';

/** Scrolls the list to its end and returns the bottom edge of its last row. */
async function scrollToListBottom(page) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 10_000);
  return page
    .getByTestId('app-row')
    .evaluateAll(rows => Math.max(...rows.map(row => row.getBoundingClientRect().bottom)));
}

test('a first launch leads through onboarding to Apps', async ({ page }) => {
  const preview = await openPreview(page, { scenario: 'first-launch' });

  await preview.pressButton('Continue');
  await preview.pressButton('Continue');
  await preview.pressButton('Grant usage access');
  await preview.chooseSystemOption('Allow');
  await preview.pressButton('See my apps');

  await expect(preview.getByText('Atlas Maps')).toBeVisible();
});

test('a search among 2,000 apps leads to App Detail', async ({ page }) => {
  const preview = await openPreview(page, { scenario: 'many-apps' });

  await preview.searchApps('cafe finder');
  await preview.pressText('Café Finder');

  await expect(preview.getByText('Target SDK')).toBeVisible();
});

test('a list of 2,000 apps renders only the rows near the viewport', async ({ page }) => {
  const preview = await openPreview(page, { scenario: 'many-apps' });
  await preview.waitForText('Atlas Maps');

  expect(await page.getByTestId('app-row').count()).toBeLessThan(40);
});

test('a list behind another screen still renders only the rows near the viewport', async ({
  page,
}) => {
  const preview = await openPreview(page);
  await preview.waitForText('Atlas Maps');

  await preview.pressButton('Settings');
  await preview.pressText(preview.t('settings.about.title'));
  await preview.waitForText('axios');

  expect(await page.getByTestId('app-row').count()).toBeLessThan(40);
});

test('the last row scrolls clear of the tab bar', async ({ page }) => {
  const preview = await openPreview(page);
  await preview.searchApps('ra');
  const tabTop = (await page.getByRole('tab', { name: 'Apps' }).boundingBox()).y;

  await expect.poll(() => scrollToListBottom(page)).toBeLessThan(tabTop);
});

test('the last row scrolls clear of a selection bar with a warning', async ({ page }) => {
  const preview = await openPreview(page, { fontScale: 2 });
  await preview.searchApps('ra');
  await preview.longPressText('Bramble Recipes');
  await preview.searchApps('quarry');
  await preview.pressText('Quarry Quest');
  await preview.searchApps('ra');
  const warningTop = (await page.getByText(/^Over 2 GB/).boundingBox()).y;

  await expect.poll(() => scrollToListBottom(page)).toBeLessThan(warningTop);
});

test('a double tap on a row opens App Detail once', async ({ page }) => {
  const preview = await openPreview(page);

  await preview.getByText('Atlas Maps').evaluate(label => [label.click(), label.click()]);
  await preview.pressButton('Back');

  await expect(preview.getByRole('textbox', 'Search apps')).toBeVisible();
});

test('a wide window shows the app in a frame, and the picker changes its scenario', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.getByRole('button', { name: 'First launch' }).click();

  await expect(page.frameLocator('iframe').getByText('Welcome to Kitscope')).toBeVisible();
});
