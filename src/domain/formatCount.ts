/** Formats a count with a regular English noun: "1 sleep", "2 sleeps". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
