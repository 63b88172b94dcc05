export const FONT_FAMILY = 'Figtree';
export const MAX_FONT_SCALE = 2;

interface TextVariantStyle {
  fontSize: number;
  fontWeight: '500' | '600' | '700';
  letterSpacing?: number;
}

export const TYPOGRAPHY = {
  display: { fontSize: 54, fontWeight: '700', letterSpacing: -1.5 },
  metricValue: { fontSize: 44, fontWeight: '700', letterSpacing: -1 },
  title: { fontSize: 32, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 24, fontWeight: '700' },
  button: { fontSize: 20, fontWeight: '600' },
  lead: { fontSize: 20, fontWeight: '500' },
  bodyStrong: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17, fontWeight: '500' },
  label: { fontSize: 15, fontWeight: '600' },
  caption: { fontSize: 15, fontWeight: '500' },
  minimum: { fontSize: 14, fontWeight: '500' },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Large sizes grow less than body text, so that a figure stays on one line. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= TYPOGRAPHY.metricValue.fontSize) return 1.3;
  return fontSize >= TYPOGRAPHY.heading.fontSize ? 1.7 : MAX_FONT_SCALE;
}
