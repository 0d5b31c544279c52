import { formatResetCode, normalizeCode, normalizeEmail } from './credentials';

it('ignores the case and surrounding spaces of an e-mail address', () => {
  expect(normalizeEmail(' Camille@Example.com ')).toBe('camille@example.com');
});

it('ignores the case, spaces and hyphens of a code', () => {
  expect(normalizeCode(' k7m2-qx 4p')).toBe('K7M2QX4P');
});

it('formats a reset code in two groups', () => {
  expect(formatResetCode('K7M2QX4P')).toBe('K7M2-QX4P');
});
