import { buildEquipment, buildReading } from '../test-utils/factories/temperatures';
import { getDriftStart, getReadingStats } from './readingTrends';

/** Returns one fridge reading a day from 1 January. */
function buildReadings(values: number[]) {
  return values.map((tempC, index) =>
    buildReading(buildEquipment(), {
      tempC,
      takenAt: new Date(Date.UTC(2027, 0, 1 + index)).toISOString(),
    }),
  );
}

describe('getReadingStats', () => {
  it('returns the minimum, mean, maximum and compliance rate', () => {
    expect(getReadingStats(buildReadings([2, 3, 2.5, 6.5]))).toEqual({
      minC: 2,
      meanC: 3.5,
      maxC: 6.5,
      compliantPct: 75,
    });
  });

  it('stays under 100 % with one alert in 400 readings', () => {
    expect(getReadingStats(buildReadings([...Array(399).fill(3), 6.5]))?.compliantPct).toBe(99);
  });

  it('returns null without a reading', () => {
    expect(getReadingStats([])).toBeNull();
  });
});

describe('getDriftStart', () => {
  it.each([
    [[3.9, 1, 1.5, 2, 2.5, 3], 4, '2027-01-02T00:00:00.000Z'],
    [[2, 2.5, 3, 3.9, 6.5], 4, '2027-01-01T00:00:00.000Z'],
    [[1, 1.5, 2, 2.5, 3.4], 4.4, '2027-01-01T00:00:00.000Z'],
    [[1, 1.5, 2, 2.5, 2.9], 4, null],
    [[1, 2, 2, 3, 3.5], 4, null],
    [[2, 2.5, 3, 3.5], 4, null],
    [[1, 2, 3, 4, 5], null, null],
  ])('given %j and a maximum of %s returns %s', (values, maxC, expected) => {
    expect(getDriftStart(buildReadings(values), maxC)).toBe(expected);
  });
});
