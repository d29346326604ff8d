import { openPreview } from './openPreview';

const SETTLE_MS = 500;

/** Brings the preview to `state` (see `../states`) and waits for its icons and fonts. */
export async function openState(page, state, options) {
  const preview = await openPreview(page, { ...options, scenario: state.scenario });
  await state.open(preview);
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_MS);
  return preview;
}
