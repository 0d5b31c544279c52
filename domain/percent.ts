/**
 * Returns count / totalCount as a whole percentage, rounded down so that only a full count gives 100.
 * The multiplication comes first: in floating point, 29 / 50 * 100 is below 58.
 */
export function getWholePercent(count: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.floor((100 * count) / totalCount);
}
