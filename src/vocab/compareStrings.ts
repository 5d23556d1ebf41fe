/** Orders by UTF-16 code units. localeCompare is too slow for thousands of values. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
