/**
 * Returns the lowest integer from `low` to `high` that satisfies `predicate`, or `high` + 1 when none does.
 * `predicate` must hold for every integer above one for which it holds.
 */
export function findLowestInteger(low: number, high: number, predicate: (value: number) => boolean): number {
  let lowerBound = low;
  let upperBound = high + 1;
  while (lowerBound < upperBound) {
    const middle = Math.floor((lowerBound + upperBound) / 2);
    if (predicate(middle)) upperBound = middle;
    else lowerBound = middle + 1;
  }
  return lowerBound;
}
