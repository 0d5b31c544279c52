import { isUseByValid } from './label';

it.each([
  ['2027-01-07', false],
  ['2027-01-08', true],
])('judges useBy %s against producedOn 2027-01-08 as %s', (useBy, expected) => {
  expect(isUseByValid({ producedOn: '2027-01-08', useBy })).toBe(expected);
});
