import { buildReception, buildSupplier } from '../test-utils/factories/traceability';
import {
  getReceptionMaxC,
  getRefusalRate,
  getSuggestedDecision,
  isTemperatureRequired,
  listDeliveryDefects,
} from './reception';
import { getReceptionAnomaly } from './receptionAnomaly';
import { DEFAULT_ESTABLISHMENT_LIMITS } from './temperature';

const supplier = buildSupplier();

describe('getReceptionMaxC', () => {
  it.each([
    ['chilled', 4],
    ['frozen', -18],
    ['highly_perishable', 2],
    ['produce', 8],
    ['dry', null],
  ])('limits %s goods to %s by default', (category, expected) => {
    expect(getReceptionMaxC(category, DEFAULT_ESTABLISHMENT_LIMITS)).toBe(expected);
  });
});

it.each([
  ['chilled', true],
  ['dry', false],
] as const)('requires a temperature for %s goods: %s', (category, expected) => {
  expect(isTemperatureRequired(category)).toBe(expected);
});

describe('getSuggestedDecision', () => {
  it.each([
    [{ tempC: 4 }, 'accepted'],
    [{ tempC: 4.1 }, 'refused'],
    [{ tempC: -18, maxC: -18 }, 'accepted'],
    [{ tempC: -17.9, maxC: -18 }, 'refused'],
    [{ tempC: null, maxC: -18 }, 'accepted'],
    [{ tempC: 22, maxC: null }, 'accepted'],
    [{ items: [{ useBy: '2027-01-08' }, { useBy: null }] }, 'accepted'],
    [{ items: [{ useBy: '2027-01-09' }, { useBy: '2027-01-07' }] }, 'refused'],
    [{ packagingOk: false }, 'reserve'],
    [{ vehicleOk: false }, 'reserve'],
    [{ vehicleOk: false, tempC: 9 }, 'refused'],
  ])('maps a delivery with %j on 2027-01-08 to %s', (fields, expected) => {
    const defects = listDeliveryDefects(buildReception(supplier, fields), '2027-01-08');

    expect(getSuggestedDecision(defects)).toBe(expected);
  });
});

describe('getRefusalRate', () => {
  it('counts refusals, and neither reserves nor deleted receptions', () => {
    const rate = getRefusalRate([
      buildReception(supplier, { decision: 'refused' }),
      buildReception(supplier, { decision: 'reserve' }),
      buildReception(supplier, { decision: 'refused' }),
      buildReception(supplier, { decision: 'refused', deletedAt: '2027-01-08T08:00:00.000Z' }),
    ]);

    expect(rate).toEqual({ receptionCount: 3, refusedCount: 2, percent: 66.7 });
  });

  it('is 100 % when the only reception is refused', () => {
    expect(getRefusalRate([buildReception(supplier, { decision: 'refused' })]).percent).toBe(100);
  });

  it('has no percentage without a reception', () => {
    expect(getRefusalRate([]).percent).toBeNull();
  });
});

describe('getReceptionAnomaly', () => {
  it.each([
    [{ decision: 'refused' }, 'Livraison Metro refusée à la réception'],
    [{ tempC: 7 }, 'Livraison Metro acceptée à 7,0\u00a0°C (limite\u00a0: 4\u00a0°C)'],
    [
      { decision: 'refused', tempC: 7 },
      'Livraison Metro refusée à 7,0\u00a0°C (limite\u00a0: 4\u00a0°C)',
    ],
  ])('describes a reception with %j', (fields, expected) => {
    expect(getReceptionAnomaly(buildReception(supplier, fields), 'Metro').description).toBe(
      expected,
    );
  });

  it.each([
    ['refused', 'Livraison refusée'],
    ['accepted', 'Livraison à 7,0\u00a0°C'],
  ])('titles a warm delivery of an unknown supplier that is %s', (decision, expected) => {
    expect(
      getReceptionAnomaly(buildReception(supplier, { decision, tempC: 7 }), undefined).title,
    ).toBe(expected);
  });

  it('names the reception as its source', () => {
    const reception = buildReception(supplier, { id: 'delivery', decision: 'refused' });

    expect(getReceptionAnomaly(reception, 'Metro')).toMatchObject({
      id: 'reception:delivery',
      sourceType: 'reception',
    });
  });

  it('opens no anomaly for a reserve within the limit', () => {
    const reception = buildReception(supplier, { decision: 'reserve', packagingOk: false });

    expect(getReceptionAnomaly(reception, 'Metro')).toBeNull();
  });
});
