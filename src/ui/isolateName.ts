const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/**
 * Wraps a right-to-left `name` in Unicode isolates (FSI and PDI), so that it does not reorder the
 * words and figures around it. The leading LRM keeps a sentence that starts with it left to right.
 */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(name) ? `\u200E\u2068${name}\u2069` : name;
}
