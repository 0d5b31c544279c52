import { getPresetRange } from './periods';

it.each([
  ['last7Days', '2027-01-08', '2027-01-02', '2027-01-08'],
  ['last30Days', '2027-01-08', '2026-12-10', '2027-01-08'],
  ['thisMonth', '2027-01-08', '2027-01-01', '2027-01-08'],
  ['lastMonth', '2027-01-08', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['last3Months', '2027-01-08', '2026-10-09', '2027-01-08'],
  ['last3Months', '2027-05-31', '2027-03-01', '2027-05-31'],
])('resolves %s on %s to the dates from %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({ from, to });
});
