import { formatSiret, normalizeSiret } from './siret';

it('regroups a SIRET typed with any separator', () => {
  expect(formatSiret(normalizeSiret('7328.2932-000 074'))).toBe('732 829 320 00074');
});
