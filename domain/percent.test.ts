import { getWholePercent } from './percent';

it.each([
  [29, 50, 58],
  [199, 200, 99],
  [50, 50, 100],
  [0, 0, 0],
])('gives %d of %d as %d percent', (count, totalCount, expectedPercent) => {
  expect(getWholePercent(count, totalCount)).toBe(expectedPercent);
});
