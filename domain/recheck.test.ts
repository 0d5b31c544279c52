import { buildEquipment, buildReading } from '../test-utils/factories/temperatures';
import { findRecheckReading, getRecheckDueAt, isFailedRecheck } from './recheck';

const fridge = buildEquipment();
const alert = buildReading(fridge, { tempC: 6.5, takenAt: '2027-01-08T08:00:00.000Z' });

describe('getRecheckDueAt', () => {
  it('is 30 minutes after a storage alert', () => {
    expect(getRecheckDueAt(alert, [alert])).toBe('2027-01-08T08:30:00.000Z');
  });

  it('is null for a reading within its limits', () => {
    expect(getRecheckDueAt(buildReading(fridge), [])).toBeNull();
  });

  it('is null for a service alert', () => {
    expect(getRecheckDueAt({ ...alert, equipmentId: null }, [])).toBeNull();
  });

  it('is null once the equipment has a later reading', () => {
    const recheck = buildReading(fridge, { takenAt: '2027-01-08T08:10:00.000Z' });

    expect(getRecheckDueAt(alert, [alert, recheck])).toBeNull();
  });

  it('is null for a failed recheck', () => {
    const recheck = buildReading(fridge, { tempC: 7, takenAt: '2027-01-08T08:30:00.000Z' });

    expect(getRecheckDueAt(recheck, [alert, recheck])).toBeNull();
  });

  it('is set for an alert more than 24 hours after the previous one', () => {
    const laterAlert = buildReading(fridge, { tempC: 7, takenAt: '2027-01-09T08:01:00.000Z' });

    expect(getRecheckDueAt(laterAlert, [alert, laterAlert])).toBe('2027-01-09T08:31:00.000Z');
  });
});

describe('isFailedRecheck', () => {
  it.each([
    [3, '2027-01-08T08:30:00.000Z', false],
    [7, '2027-01-09T08:00:00.000Z', true],
    [7, '2027-01-09T08:01:00.000Z', false],
  ])('given %d °C at %s after an alert returns %s', (tempC, takenAt, expected) => {
    expect(isFailedRecheck(buildReading(fridge, { tempC, takenAt }), [alert])).toBe(expected);
  });
});

describe('findRecheckReading', () => {
  it('does not take another dish as the recheck of a service alert', () => {
    const laterDish = { ...alert, equipmentId: null, takenAt: '2027-01-08T08:30:00.000Z' };

    expect(findRecheckReading({ ...alert, equipmentId: null }, [laterDish])).toBeUndefined();
  });

  it('returns the earliest later reading of the same equipment', () => {
    const readings = [
      buildReading(fridge, { tempC: 1, takenAt: '2027-01-08T17:00:00.000Z' }),
      buildReading(buildEquipment(), { tempC: 2, takenAt: '2027-01-08T08:05:00.000Z' }),
      buildReading(fridge, { tempC: 3, takenAt: '2027-01-08T08:30:00.000Z' }),
      buildReading(fridge, { tempC: 4, takenAt: '2027-01-07T17:00:00.000Z' }),
    ];

    expect(findRecheckReading(alert, readings)?.tempC).toBe(3);
  });
});
