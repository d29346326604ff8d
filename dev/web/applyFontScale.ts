import { Dimensions } from 'react-native';

/** The `maxFontSizeMultiplier` of the tab labels, which react-native-web ignores. */
const MAX_TAB_FONT_SCALE = 1.2;

/**
 * Imitates Android's font size setting, which react-native-web lacks, by scaling the text rules of
 * its style sheet.
 */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  Dimensions.get('window').fontScale = fontScale;

  const sheet = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet;
  const scaledRules = new WeakSet<CSSRule>();
  function scaleNewRules(): void {
    for (const rule of Array.from(sheet?.cssRules ?? [])) {
      if (rule instanceof CSSStyleRule && !scaledRules.has(rule)) {
        scaledRules.add(rule);
        for (const property of ['font-size', 'line-height']) {
          const value = rule.style.getPropertyValue(property);
          if (value.endsWith('px')) {
            rule.style.setProperty(property, `calc(${value} * var(--font-scale))`);
          }
        }
      }
    }
  }

  const variables = document.createElement('style');
  variables.textContent = `
    :root { --font-scale: ${fontScale}; }
    [role='tab'] { --font-scale: ${Math.min(fontScale, MAX_TAB_FONT_SCALE)}; }`;
  document.head.append(variables);
  new MutationObserver(scaleNewRules).observe(document.body, { childList: true, subtree: true });
}
