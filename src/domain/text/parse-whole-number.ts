/** Parses typed digits. Returns NaN for anything else, including the "", "1e2" and "0x10" that `Number` accepts. */
export function parseWholeNumber(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}
