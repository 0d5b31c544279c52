import { getActivePeriods, isActiveAt } from './activePeriods';

const MONDAY = '2027-01-04T08:00:00.000Z';
const TUESDAY = '2027-01-05T08:00:00.000Z';
const FRIDAY = '2027-01-08T08:00:00.000Z';
const openPeriod = { from: MONDAY, until: null };
const endedPeriod = { from: MONDAY, until: TUESDAY };

describe('getActivePeriods', () => {
  it.each([
    [
      'ends the open period on a deactivation',
      openPeriod,
      false,
      [{ from: MONDAY, until: FRIDAY }],
    ],
    ['keeps the open period of active equipment', openPeriod, true, [openPeriod]],
    ['keeps the end of inactive equipment', endedPeriod, false, [endedPeriod]],
    [
      'adds a period on a reactivation',
      endedPeriod,
      true,
      [endedPeriod, { from: FRIDAY, until: null }],
    ],
  ])('%s', (_description, period, isActive, expected) => {
    expect(getActivePeriods([period], isActive, FRIDAY)).toEqual(expected);
  });

  it('adds no period to equipment that was already reactivated', () => {
    const periods = [endedPeriod, { from: TUESDAY, until: null }];

    expect(getActivePeriods(periods, true, FRIDAY)).toHaveLength(2);
  });
});

describe('isActiveAt', () => {
  it('includes from and excludes until', () => {
    expect([MONDAY, TUESDAY].map(instant => isActiveAt([endedPeriod], instant))).toEqual([
      true,
      false,
    ]);
  });
});
