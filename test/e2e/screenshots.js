import { test } from '@playwright/test';
import { STATES } from './states';
import { openState } from './support/openState';

const PHONE = { width: 390, height: 844 };

const VARIANTS = {
  light: { viewport: PHONE, colorScheme: 'light' },
  dark: { viewport: PHONE, colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 640 }, colorScheme: 'dark' },
  tablet: { viewport: { width: 800, height: 1280 }, colorScheme: 'light' },
  'large-text': { viewport: PHONE, colorScheme: 'light', fontScale: 2 },
  spanish: { viewport: PHONE, colorScheme: 'dark', language: 'es-ES' },
};

for (const [variantName, { viewport, colorScheme, ...options }] of Object.entries(VARIANTS)) {
  test.describe(`@${variantName}`, () => {
    test.use({ viewport, colorScheme, deviceScaleFactor: 2 });
    for (const state of STATES) {
      test(state.name, async ({ page }) => {
        await openState(page, state, options);
        await page.screenshot({ path: `build/screenshots/${variantName}/${state.name}.png` });
      });
    }
  });
}
