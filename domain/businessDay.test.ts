import {
  addDaysToDate,
  getBusinessDate,
  getBusinessDayEnd,
  getBusinessDayStart,
  getBusinessInstant,
  getBusinessMinute,
  getElapsedMinutes,
  getTrailingRange,
  getWeekday,
  isDateInRange,
  listDates,
  WALL_TIME_PATTERN,
} from './businessDay';

describe('getBusinessDate', () => {
  it.each([
    ['2027-01-09T02:59:59.999Z', 'Europe/Paris', '2027-01-08'],
    ['2027-01-09T03:00:00.000Z', 'Europe/Paris', '2027-01-09'],
    ['2027-03-28T01:59:00.000Z', 'Europe/Paris', '2027-03-27'],
    ['2027-03-28T02:00:00.000Z', 'Europe/Paris', '2027-03-28'],
    ['2027-10-31T02:59:00.000Z', 'Europe/Paris', '2027-10-30'],
    ['2027-10-31T03:00:00.000Z', 'Europe/Paris', '2027-10-31'],
    ['2027-01-01T13:59:00.000Z', 'Pacific/Tahiti', '2026-12-31'],
    ['2027-01-01T14:00:00.000Z', 'Pacific/Tahiti', '2027-01-01'],
    ['2027-01-08T16:59:00.000Z', 'Pacific/Noumea', '2027-01-08'],
    ['2027-01-08T17:00:00.000Z', 'Pacific/Noumea', '2027-01-09'],
    ['2027-01-08T14:00:00.000Z', 'Pacific/Kiritimati', '2027-01-09'],
  ])('places %s in %s on %s', (instant, timeZone, expected) => {
    expect(getBusinessDate(instant, timeZone)).toBe(expected);
  });
});

describe('getBusinessInstant', () => {
  it.each([
    ['a winter time', '2027-01-08', '10:00', '2027-01-08T09:00:00.000Z'],
    ['a summer time', '2027-07-08', '10:00', '2027-07-08T08:00:00.000Z'],
    ['a time after midnight', '2027-01-08', '00:40', '2027-01-08T23:40:00.000Z'],
    ['a time that the spring change skips', '2027-03-27', '02:30', '2027-03-28T01:30:00.000Z'],
    ['a time that the autumn change repeats', '2027-10-30', '02:30', '2027-10-31T01:30:00.000Z'],
  ])('converts %s in Paris', (_description, date, time, expected) => {
    expect(getBusinessInstant(date, time, 'Europe/Paris')).toBe(expected);
  });

  it.each([
    ['Pacific/Marquesas', '2027-01-08', '10:00', '2027-01-08T19:30:00.000Z'],
    ['America/Toronto', '2027-03-13', '02:30', '2027-03-14T07:30:00.000Z'],
    ['America/Toronto', '2027-03-14', '04:00', '2027-03-14T08:00:00.000Z'],
    ['America/Toronto', '2027-11-06', '01:30', '2027-11-07T06:30:00.000Z'],
  ])('converts a time in %s on %s at %s', (timeZone, date, time, expected) => {
    expect(getBusinessInstant(date, time, timeZone)).toBe(expected);
  });
});

it.each([
  ['2027-01-08', 1440],
  ['2027-03-27', 1380],
  ['2027-10-30', 1500],
])('gives the business day of %s in Paris %d minutes', (date, expected) => {
  expect(
    getElapsedMinutes(
      getBusinessDayStart(date, 'Europe/Paris'),
      getBusinessDayEnd(date, 'Europe/Paris'),
    ),
  ).toBe(expected);
});

it.each([
  ['04:00', 240],
  ['23:30', 1410],
  ['03:59', 1679],
])('counts %s as business minute %d', (time, expected) => {
  expect(getBusinessMinute(time)).toBe(expected);
});

describe('date arithmetic', () => {
  it('includes a leap day', () => {
    expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('lists each date once across a clock change', () => {
    expect(listDates(getTrailingRange('2027-03-29', 3))).toEqual([
      '2027-03-27',
      '2027-03-28',
      '2027-03-29',
    ]);
  });

  it('numbers Monday 1 and Sunday 7', () => {
    expect(['2027-01-04', '2027-01-10'].map(getWeekday)).toEqual([1, 7]);
  });
});

it.each([
  ['2027-01-07', false],
  ['2027-01-08', true],
  ['2027-01-10', true],
  ['2027-01-11', false],
])('given 8 to 10 January, isDateInRange(%s) is %s', (date, expected) => {
  expect(isDateInRange(date, { from: '2027-01-08', to: '2027-01-10' })).toBe(expected);
});

it.each([
  ['00:00', true],
  ['23:59', true],
  ['24:00', false],
  ['10:60', false],
  ['110:00', false],
  ['10:00:00', false],
])('judges the wall time %s as valid: %s', (time, expected) => {
  expect(WALL_TIME_PATTERN.test(time)).toBe(expected);
});
