import { isHistoryTable } from './tables';

it.each([
  ['tempReadings', true],
  ['equipment', false],
])('isHistoryTable(%s) is %s', (table, expected) => {
  expect(isHistoryTable(table)).toBe(expected);
});
