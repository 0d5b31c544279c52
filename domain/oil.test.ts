import { buildFryer, buildOilChange, buildOilCheck } from '../test-utils/factories/oil';
import { evaluateOilCheck, isOilOverheated } from './oil';
import { splitOilBaths } from './oilBaths';
import { getOilAnomaly } from './oilAnomaly';
import { estimateLimitInstant } from './oilEstimate';
import { getOilStatistics } from './oilStatistics';

const fryer = buildFryer();

function getJanuaryInstant(day: number) {
  return `2027-01-${String(day).padStart(2, '0')}T08:00:00.000Z`;
}

describe('evaluateOilCheck', () => {
  it.each([
    [19.9, 'good', 'ok'],
    [20, 'good', 'warning'],
    [24.9, 'good', 'warning'],
    [25, 'good', 'change_required'],
    [12, 'fair', 'warning'],
    [12, 'bad', 'change_required'],
    [null, 'good', 'ok'],
    [null, 'bad', 'change_required'],
  ] as const)('evaluates polarPct %s with visual %s as %s', (polarPct, visual, expected) => {
    expect(evaluateOilCheck({ polarPct, visual })).toBe(expected);
  });
});

describe('isOilOverheated', () => {
  it.each([
    [175, 175, false],
    [175.1, 175, true],
    [190, null, false],
    [null, 175, false],
    [null, -1, false],
  ])('evaluates tempC %s with maxC %s as %s', (tempC, maxC, expected) => {
    expect(isOilOverheated({ tempC, maxC })).toBe(expected);
  });
});

describe('getOilAnomaly', () => {
  it('opens the anomaly of a check at 27 %', () => {
    const check = buildOilCheck(fryer, { id: 'check', polarPct: 27 });

    expect(getOilAnomaly(check, undefined)).toEqual({
      id: 'oil:check',
      sourceType: 'oil',
      sourceId: 'check',
      equipmentId: fryer.id,
      title: 'Friteuse\u00a0: huile à changer',
      description: 'Friteuse\u00a0: 27\u00a0% de composés polaires (limite\u00a0: 25\u00a0%)',
      openedAt: '2027-01-08T08:00:00.000Z',
    });
  });

  it('names each failing criterion', () => {
    const check = buildOilCheck(fryer, { polarPct: 27, visual: 'bad' });

    expect(getOilAnomaly(check, 'Friteuse frites')?.description.replace(/\s/g, ' ')).toMatch(
      /^Friteuse frites : 27 % de composés polaires \(limite : 25 %\) et huile de mauvais aspect$/,
    );
  });

  it.each([
    [24.9, false],
    [25, true],
  ])('given bad oil at %d percent names the polar compounds: %s', (polarPct, expected) => {
    const anomaly = getOilAnomaly(buildOilCheck(fryer, { polarPct, visual: 'bad' }), fryer.name);

    expect(anomaly?.description.includes('composés polaires')).toBe(expected);
  });

  it('returns null for a failing check that was saved with a change', () => {
    expect(
      getOilAnomaly(buildOilCheck(fryer, { polarPct: 27, isOilChanged: true }), fryer.name),
    ).toBeNull();
  });

  it('returns null for the old oil described on a change', () => {
    expect(getOilAnomaly(buildOilChange(fryer, { polarPct: 30 }), fryer.name)).toBeNull();
  });

  it('returns null for an overheated bath', () => {
    expect(getOilAnomaly(buildOilCheck(fryer, { tempC: 200 }), fryer.name)).toBeNull();
  });
});

describe('estimateLimitInstant', () => {
  it.each([
    ['three rising values', [10, 13, 16], '2027-01-06T08:00:00.000Z'],
    ['values off a straight line', [10, 16, 19], '2027-01-04T13:20:00.000Z'],
    ['a plateau between rising values', [10, 15, 15, 20], '2027-01-06T04:00:00.000Z'],
    ['three rising values after a decrease', [20, 10, 13, 16], '2027-01-07T08:00:00.000Z'],
    ['a check without a value', [10, 13, null, 19], '2027-01-06T08:00:00.000Z'],
    ['two values', [10, 16], null],
    ['constant values', [12, 12, 12], null],
    ['a last value that decreases', [10, 13, 16, 14], null],
    ['oil past the limit', [15, 20, 26], null],
  ])('handles %s, measured daily from January 1', (_, percentages, expected) => {
    const checks = percentages.map((polarPct, index) =>
      buildOilCheck(fryer, { polarPct, loggedAt: getJanuaryInstant(index + 1) }),
    );

    expect(estimateLimitInstant(splitOilBaths(checks).currentBath)).toBe(expected);
  });

  it('returns null when the measurements share one instant', () => {
    const checks = [10, 13, 16].map(polarPct => buildOilCheck(fryer, { polarPct }));

    expect(estimateLimitInstant(splitOilBaths(checks).currentBath)).toBeNull();
  });
});

describe('getOilStatistics', () => {
  const changes = [
    buildOilChange(fryer, { loggedAt: getJanuaryInstant(1), volumeLitres: 20 }),
    buildOilChange(fryer, { loggedAt: getJanuaryInstant(7), volumeLitres: 12.1 }),
    buildOilChange(fryer, { loggedAt: getJanuaryInstant(14), volumeLitres: 12.2 }),
  ];

  it('counts the whole life of a bath that started before the range', () => {
    const range = { from: '2027-01-05', to: '2027-01-10' };

    expect(getOilStatistics(changes, range, 'Europe/Paris').meanLifeDays).toBe(6);
  });

  it('averages the lives of the baths that ended in the range', () => {
    const range = { from: '2027-01-05', to: '2027-01-20' };

    expect(getOilStatistics(changes, range, 'Europe/Paris').meanLifeDays).toBe(6.5);
  });

  it('sums the volumes of the changes in the range', () => {
    const range = { from: '2027-01-05', to: '2027-01-20' };

    expect(getOilStatistics(changes, range, 'Europe/Paris').changedLitres).toBe(24.3);
  });

  it.each([
    ['2027-01-07', 12.1],
    ['2027-01-08', null],
  ])('gives the one-day range of %s the volume %s', (date, expected) => {
    expect(getOilStatistics(changes, { from: date, to: date }, 'Europe/Paris').changedLitres).toBe(
      expected,
    );
  });

  it('has no volume when no change records one', () => {
    const range = { from: '2027-01-08', to: '2027-01-08' };

    expect(
      getOilStatistics([buildOilChange(fryer)], range, 'Europe/Paris').changedLitres,
    ).toBeNull();
  });

  it('has no mean life when the only ended bath has no recorded start', () => {
    const range = { from: '2027-01-01', to: '2027-01-02' };

    expect(getOilStatistics(changes, range, 'Europe/Paris').meanLifeDays).toBeNull();
  });
});
