import { expect, test } from '@playwright/test';
import { openPreview } from './support/openPreview';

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

test('the last row scrolls clear of the tab bar', async ({ page }) => {
  const preview = await openPreview(page);
  await preview.searchApps('ra');
  const tabTop = (await page.getByRole('tab', { name: 'Apps' }).boundingBox()).y;
  const getListBottom = () =>
    page
      .getByTestId('app-row')
      .evaluateAll(rows => Math.max(...rows.map(row => row.getBoundingClientRect().bottom)));

  await page.getByTestId('app-row').first().hover();
  await page.mouse.wheel(0, 10_000);

  await expect.poll(getListBottom).toBeLessThan(tabTop);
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
