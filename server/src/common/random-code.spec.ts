import { generateCode } from './random-code';

it('uses capital letters and digits, except 0, O, 1 and I', () => {
  expect(generateCode(1000)).toMatch(/^[A-HJ-NP-Z2-9]+$/);
});
