import { wrapText } from './wrapText';

it.each([
  ['between words', 'porte du bas ouverte', ['porte du', 'bas', 'ouverte']],
  ['at typed line breaks', 'un\r\n\ndeux', ['un', '', 'deux']],
  ['inside a word wider than the line', 'WWWWWWW', ['WWWW', 'WWW']],
  ['between emoji sequences', '👨‍🍳👨‍🍳', ['👨‍🍳', '👨‍🍳']],
])('breaks %s', (_name, text, expected) => {
  expect(wrapText(text, { sizePx: 10, isBold: false }, 45)).toEqual(expected);
});
