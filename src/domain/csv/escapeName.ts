/** A leading ASCII character other than a letter can make a cell a formula, a number or a date. */
function needsEscape(name: string): boolean {
  return /^[^A-Za-z\u0080-\uffff]/.test(name);
}

/** Prefixes an apostrophe where a spreadsheet would not read `name` as text. */
export function escapeName(name: string): string {
  return needsEscape(name) ? `'${name}` : name;
}

/** The inverse of `escapeName`. */
export function unescapeName(cell: string): string {
  return cell.startsWith("'") && needsEscape(cell.slice(1)) ? cell.slice(1) : cell;
}
