import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { STATES } from './states';
import { openState } from './support/openState';

// This rule is about keyboard scrolling in a browser; Android's scroll views need no tab stop.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).disableRules(BROWSER_ONLY_RULES).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`));
}

for (const state of STATES) {
  test(`${state.name} has no serious violation or console error`, async ({ page }) => {
    const { consoleErrors } = await openState(page, state);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await expect
        .poll(() => page.evaluate(() => window.phone.system.state.hasLightSystemBars))
        .toBe(colorScheme === 'light');
      expect(await listSeriousViolations(page)).toEqual([]);
    }
    expect(state.logsErrors ? [] : consoleErrors).toEqual([]);
  });
}
