import {
  areLimitsOrdered,
  DEFAULT_EQUIPMENT_LIMITS,
  DEFAULT_ESTABLISHMENT_LIMITS,
  evaluateTemperature,
  FRIDGE_PRESETS,
  getDeviation,
  getServiceLimits,
  getStricterLimits,
  isLikelyTypo,
} from './temperature';

const { fridge, freezer } = DEFAULT_EQUIPMENT_LIMITS;

describe('evaluateTemperature', () => {
  it.each([
    ['fridge', 0, 'ok'],
    ['fridge', 4, 'ok'],
    ['fridge', -0.1, 'alert'],
    ['fridge', 4.1, 'alert'],
    ['freezer', -25, 'ok'],
    ['freezer', -18, 'ok'],
    ['freezer', -17.9, 'alert'],
    ['hot_holding', 63, 'ok'],
    ['hot_holding', 62.9, 'alert'],
    ['fryer', 175, 'ok'],
    ['fryer', 175.1, 'alert'],
  ] as const)('judges a %s at %d °C as %s', (kind, tempC, expected) => {
    expect(evaluateTemperature(tempC, DEFAULT_EQUIPMENT_LIMITS[kind])).toBe(expected);
  });

  it.each([
    ['hot', 63, 'ok'],
    ['hot', 62.9, 'alert'],
    ['cold', 10, 'ok'],
    ['cold', 10.1, 'alert'],
  ] as const)('judges a %s dish at %d °C as %s', (serviceType, tempC, expected) => {
    const limits = getServiceLimits(serviceType, DEFAULT_ESTABLISHMENT_LIMITS);

    expect(evaluateTemperature(tempC, limits)).toBe(expected);
  });
});

describe('getDeviation', () => {
  it.each([
    [4.1, 0.1],
    [-1.5, -1.5],
    [4, 0],
  ])('puts a fridge at %d °C at %d from its limits', (tempC, expected) => {
    expect(getDeviation(tempC, fridge)).toBe(expected);
  });
});

describe('isLikelyTypo', () => {
  it.each([
    [14, fridge, false],
    [14.1, fridge, true],
    [-10.1, fridge, true],
    [18, freezer, true],
    [-40, freezer, false],
  ])('given %d °C and %j returns %s', (tempC, limits, expected) => {
    expect(isLikelyTypo(tempC, limits)).toBe(expected);
  });
});

describe('getStricterLimits', () => {
  it('takes each bound from the stricter side', () => {
    expect(getStricterLimits({ minC: 1, maxC: 8 }, fridge)).toEqual({ minC: 1, maxC: 4 });
  });

  it('leaves a bound null when both sides lack it', () => {
    const noLimits = { minC: null, maxC: null };

    expect(getStricterLimits(noLimits, noLimits)).toEqual({ minC: null, maxC: null });
  });

  it('does not treat a missing bound as zero', () => {
    expect(getStricterLimits({ minC: -30, maxC: null }, freezer)).toEqual({ minC: -30, maxC: -18 });
  });
});

describe('areLimitsOrdered', () => {
  it.each([
    [4, 4, true],
    [4.1, 4, false],
    [null, -18, true],
    [63, null, true],
  ])('given minC %s and maxC %s returns %s', (minC, maxC, expected) => {
    expect(areLimitsOrdered({ minC, maxC })).toBe(expected);
  });
});

it.each([
  ['Standard', 0, 4],
  ['Poissons et viandes hachées', 0, 2],
  ['Plats préparés', 0, 3],
  ['Fruits et légumes', null, 8],
])('presets a fridge for %s from %s to %s', (label, minC, maxC) => {
  expect(FRIDGE_PRESETS).toContainEqual({ label, limits: { minC, maxC } });
});

it('gives a cooling cell no default limit', () => {
  expect(DEFAULT_EQUIPMENT_LIMITS.cooling_cell).toEqual({ minC: null, maxC: null });
});
