import {
  DEFAULT_EQUIPMENT_LIMITS,
  DEFAULT_ESTABLISHMENT_LIMITS,
  evaluateTemperature,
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
    ['cooling_cell', -40, 'ok'],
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

  it('does not treat a missing bound as zero', () => {
    expect(getStricterLimits({ minC: -30, maxC: null }, freezer)).toEqual({ minC: -30, maxC: -18 });
  });
});
