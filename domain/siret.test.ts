import { formatSiret, normalizeSiret, SIRET_PATTERN } from './siret';

it('regroups a SIRET typed with any separator', () => {
  expect(formatSiret(normalizeSiret('7328.2932-000 074'))).toBe('732 829 320 00074');
});

it.each([
  ['73282932000074', true],
  ['7328293200007', false],
  ['732829320000741', false],
])('judges the SIRET %s as valid: %s', (siret, expected) => {
  expect(SIRET_PATTERN.test(siret)).toBe(expected);
});
