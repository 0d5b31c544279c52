import { buildSupplier } from '../test-utils/factories/traceability';
import { matchesQuery, parseSearchQuery } from './traceabilitySearch';

const suppliers = [buildSupplier({ name: 'Ferme d’Éole' }), buildSupplier({ name: 'Metro' })];
const terms = {
  products: 'oeufs a la neige',
  lots: 'lt4471b x9',
  supplierIds: [suppliers[0].id],
  dates: ['2027-01-08', '2027-02-01'],
};

describe('matchesQuery', () => {
  it.each([
    '',
    'oeuf',
    ' NEIGE  oeufs ',
    "oeufs d'eole",
    'lt4471b',
    'LT-4471 b',
    '4471',
    'lot 4471',
    'Lot n° 4471',
    'N° de lot : 4471',
    'oeufs LT-4471',
    'Vendredi 8 janvier',
    'le 8 janvier',
    'DLC 01/02',
    '2027-01-08',
    '2027/1/8',
    '08012027',
    '080127',
    '08/01/2027',
    '8/1/27',
    '8/1',
    '8/1/',
    '08.01.27',
    '8 janvier',
    '8 Janv. 2027',
    '1er février',
    '1 fevrier',
  ])('matches %j', typedText => {
    expect(matchesQuery(parseSearchQuery(typedText, suppliers), terms)).toBe(true);
  });

  it.each([
    'veau',
    'metro',
    '4472',
    '4471bx9',
    'veau 4471',
    '2027-08-01',
    '-',
    '.*',
    '18/01/2027',
    '1/8/27',
    '8/1/26',
    '8/11',
    '8 juin',
    '8/13',
  ])('does not match %j', typedText => {
    expect(matchesQuery(parseSearchQuery(typedText, suppliers), terms)).toBe(false);
  });
});
