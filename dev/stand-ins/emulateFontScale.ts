import { getMaxFontScale } from '../../src/ui/theme/typography';

/**
 * Does what a phone does to text at `fontScale`, by scaling the font-size rules that
 * StyleSheet.create has inserted. Call it after the app's modules have loaded.
 */
export function emulateFontScale(fontScale: number): void {
  const rules = [...document.styleSheets].flatMap((styleSheet) => [...styleSheet.cssRules]);
  for (const rule of rules) {
    if (!(rule instanceof CSSStyleRule) || !rule.selectorText.startsWith('.r-')) continue;
    const fontSize = parseFloat(rule.style.fontSize);
    if (fontSize)
      rule.style.fontSize = `${fontSize * Math.min(fontScale, getMaxFontScale(fontSize))}px`;
  }
}
