import { buildCoolingCycle, buildEndedCoolingCycle } from '../test-utils/factories/cooling';
import { TEST_NOW } from '../test-utils/factories/establishment';
import { addMinutesToInstant } from './businessDay';
import { evaluateCoolingCycle, listCoolingReadings } from './cooling';
import { getCoolingAnomaly } from './coolingAnomaly';

describe('evaluateCoolingCycle', () => {
  it.each([
    [63, 10, 120, 'ok', []],
    [63, 10, 120.5, 'ok', []],
    [63, 10, 121, 'failed', ['deadline_exceeded']],
    [62.9, 5, 60, 'failed', ['start_too_cold']],
    [70, 10.1, 95, 'failed', ['end_too_warm']],
    [50, 20, 180, 'failed', ['start_too_cold', 'end_too_warm', 'deadline_exceeded']],
  ])(
    'evaluates %s to %s in %s minutes as %s',
    (startTempC, endTempC, minuteCount, status, causes) => {
      const endAt = addMinutesToInstant(TEST_NOW, minuteCount);

      expect(
        evaluateCoolingCycle({ startTempC, startAt: TEST_NOW, endTempC, endAt }, endAt),
      ).toMatchObject({ status, causes });
    },
  );

  it.each([
    [120, 'running', []],
    [121, 'failed', ['deadline_exceeded']],
  ])('evaluates a cycle with no end after %s minutes as %s', (minuteCount, status, causes) => {
    const now = addMinutesToInstant(TEST_NOW, minuteCount);

    expect(evaluateCoolingCycle(buildCoolingCycle(), now)).toMatchObject({ status, causes });
  });

  it('counts no elapsed time before the start', () => {
    expect(
      evaluateCoolingCycle(buildCoolingCycle(), '2027-01-08T07:58:00.000Z').elapsedMinutes,
    ).toBe(0);
  });
});

describe('getCoolingAnomaly', () => {
  it('names the cycle and its product', () => {
    const cycle = buildEndedCoolingCycle({ id: 'cycle', endTempC: 12 });

    expect(getCoolingAnomaly(cycle, TEST_NOW)).toMatchObject({
      id: 'cooling:cycle',
      sourceType: 'cooling',
      title: 'Blanquette de veau\u00a0: refroidissement non conforme',
    });
  });

  it('returns null for a passing cycle', () => {
    expect(getCoolingAnomaly(buildEndedCoolingCycle(), TEST_NOW)).toBeNull();
  });

  it.each([
    [{ startTempC: 60 }, /: début à 60,0 °C \(minimum 63 °C\)$/],
    [{ endTempC: 12 }, /: fin à 12,0 °C \(maximum 10 °C\)$/],
    [{ startTempC: 60, endTempC: 12 }, /\(minimum 63 °C\), fin à 12,0 °C/],
    [{ endAt: '2027-01-08T10:10:00.000Z' }, /: durée de 2 h 10 \(maximum 2 h\)$/],
    [{ endAt: null, endTempC: null }, /: aucun relevé de fin dans les 2 h$/],
  ])('names the cause of a failure with %j', (fields, expected) => {
    const anomaly = getCoolingAnomaly(buildEndedCoolingCycle(fields), '2027-01-09T08:00:00.000Z');

    expect(anomaly?.description.replace(/\s/g, ' ')).toMatch(expected);
  });

  it.each([
    ['2027-01-08T09:35:00.000Z', '2027-01-08T09:35:00.000Z'],
    ['2027-01-08T10:10:00.000Z', '2027-01-08T10:00:00.000Z'],
  ])('dates a failing end of %s at %s', (endAt, expected) => {
    expect(
      getCoolingAnomaly(buildEndedCoolingCycle({ endTempC: 12, endAt }), endAt)?.openedAt,
    ).toBe(expected);
  });

  it('dates an expiry at the deadline, whenever it is detected', () => {
    const anomaly = getCoolingAnomaly(buildCoolingCycle(), '2027-01-09T08:00:00.000Z');

    expect(anomaly?.openedAt).toBe('2027-01-08T10:00:00.000Z');
  });
});

describe('listCoolingReadings', () => {
  it('returns only the start reading of a running cycle', () => {
    expect(listCoolingReadings(buildCoolingCycle())).toMatchObject([{ tempC: 70, status: 'ok' }]);
  });

  it('links the end reading to the start reading', () => {
    expect(listCoolingReadings(buildEndedCoolingCycle({ id: 'cycle' }))).toMatchObject([
      { id: 'cycle:start', kind: 'cooling', coolingStartId: null },
      { id: 'cycle:end', kind: 'cooling', coolingStartId: 'cycle:start' },
    ]);
  });

  it('gives each reading its limit', () => {
    expect(listCoolingReadings(buildEndedCoolingCycle())).toMatchObject([
      { minC: 63, maxC: null },
      { minC: null, maxC: 10 },
    ]);
  });

  it('attributes each reading to the user who took it', () => {
    const cycle = buildEndedCoolingCycle({ userId: 'staff', endedBy: 'manager' });

    expect(listCoolingReadings(cycle).map(reading => reading.userId)).toEqual(['staff', 'manager']);
  });

  it('marks the end reading of a passing cycle as ok', () => {
    expect(listCoolingReadings(buildEndedCoolingCycle())[1]?.status).toBe('ok');
  });

  it('marks a cold but late end reading as an alert', () => {
    const cycle = buildEndedCoolingCycle({ endAt: addMinutesToInstant(TEST_NOW, 130) });

    expect(listCoolingReadings(cycle)[1]).toMatchObject({ tempC: 8, status: 'alert' });
  });
});
