import { applyKey } from './keypadInput';

it.each([
  ['6', ',', '6,'],
  ['6,', '5', '6,5'],
  ['', ',', '0,'],
  ['−', ',', '−0,'],
  ['6,5', ',', '6,5'],
  ['4,0', '4', '4,04'],
  ['18', 'sign', '−18'],
  ['6,5', 'delete', '6,'],
  ['', 'delete', ''],
  ['−18,55', '5', '−18,55'],
] as const)('turns "%s" and the key "%s" into "%s"', (text, key, expected) => {
  expect(applyKey(text, key)).toBe(expected);
});
