import { toggleSign } from '../../utils/decimalInput';

export const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['sign', '0', ','],
] as const;

export type KeypadKey = (typeof KEY_ROWS)[number][number] | 'delete';

/** One more than the longest valid value, so an extra digit gets a message and is not dropped. */
const MAX_TEXT_LENGTH = 6;

/** Returns text after key is pressed. */
export function applyKey(text: string, key: KeypadKey): string {
  if (key === 'delete') {
    return text.slice(0, -1);
  }
  if (key === 'sign') {
    return toggleSign(text);
  }
  if (text.length >= MAX_TEXT_LENGTH || (key === ',' && text.includes(','))) {
    return text;
  }
  return key === ',' && !/\d/.test(text) ? `${text}0,` : text + key;
}
