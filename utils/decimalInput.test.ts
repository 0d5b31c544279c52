import { getDecimalError, parseDecimal, TEMPERATURE_RANGE, toggleSign } from './decimalInput';

describe('parseDecimal', () => {
  it.each([
    ['4,5', 4.5],
    ['4.5', 4.5],
    [' +4,5 ', 4.5],
    ['4,5°C', 4.5],
    ['4,5\u00a0°C', 4.5],
    ['4,8', 4.8],
    ['-18', -18],
    ['−18', -18],
    ['- 18', -18],
    [',5', 0.5],
    ['4,', 4],
    ['-0', 0],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });
});

describe('getDecimalError', () => {
  it.each(['-40,0', '300,0', '4,50'])('accepts "%s"', text => {
    expect(getDecimalError(text, TEMPERATURE_RANGE)).toBeNull();
  });

  it.each([
    ['', 'Saisissez une valeur.'],
    ['4,5,1', 'Saisissez un nombre, par exemple 4,5.'],
    ['1e2', 'Saisissez un nombre, par exemple 4,5.'],
    ['4 5', 'Saisissez un nombre, par exemple 4,5.'],
    ['39°F', 'Saisissez un nombre, par exemple 4,5.'],
    ['−', 'Saisissez un nombre, par exemple 4,5.'],
    ['4,04', 'Saisissez un seul chiffre après la virgule.'],
    ['-40,1', 'La valeur doit être comprise entre −40 et 300\u00a0°C.'],
    ['300,1', 'La valeur doit être comprise entre −40 et 300\u00a0°C.'],
  ])('answers "%s" with "%s"', (text, expected) => {
    expect(getDecimalError(text, TEMPERATURE_RANGE)).toBe(expected);
  });
});

describe('toggleSign', () => {
  it.each([
    ['', '−'],
    ['+18', '−18'],
    ['-18', '18'],
    ['−18', '18'],
  ])('turns "%s" into "%s"', (text, expected) => {
    expect(toggleSign(text)).toBe(expected);
  });
});
