import { formatNumber, NBSP } from '../domain/frenchFormat';
import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from '../domain/limits';

export interface DecimalRange {
  min: number;
  max: number;
  unit: string;
}

export const TEMPERATURE_RANGE: DecimalRange = {
  min: MIN_TEMPERATURE_C,
  max: MAX_TEMPERATURE_C,
  unit: '°C',
};

/** Sign, integer digits, fraction digits, then an optional unit. */
const DECIMAL_PATTERN = /^([+\-−–—]?)\s*(\d*)(?:\s*[.,]\s*(\d*))?\s*(?:[°º]\s*c?|c|℃|%|l)?$/i;

/** Parses a number as people type it (`4,5`, ` +4.5 °C`, `−18`). Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const [, sign = '', integerDigits = '', fractionDigits = ''] =
    DECIMAL_PATTERN.exec(text.trim()) ?? [];
  if (integerDigits === '' && fractionDigits === '') {
    return null;
  }
  const magnitude = Number(`0${integerDigits}.${fractionDigits}0`);
  return sign === '' || sign === '+' || magnitude === 0 ? magnitude : -magnitude;
}

/** Parses text that getDecimalError has accepted. */
export function parseValidDecimal(text: string): number {
  const value = parseDecimal(text);
  if (value === null) {
    throw new Error(`text must be a decimal number, received "${text}"`);
  }
  return value;
}

/** Returns the French message for text that is not a value of range, or null. */
export function getDecimalError(text: string, { min, max, unit }: DecimalRange): string | null {
  const value = parseDecimal(text);
  if (value === null) {
    return text.trim() === '' ? 'Saisissez une valeur.' : 'Saisissez un nombre, par exemple 4,5.';
  }
  if (value < min || value > max) {
    return `La valeur doit être comprise entre ${formatNumber(min)} et ${formatNumber(max)}${NBSP}${unit}.`;
  }
  return Math.round(value * 10) / 10 === value
    ? null
    : 'Saisissez un seul chiffre après la virgule.';
}

/** Returns the value of text, or null when getDecimalError refuses it. */
export function parseDecimalInRange(text: string, range: DecimalRange): number | null {
  return getDecimalError(text, range) === null ? parseDecimal(text) : null;
}

/** Returns the text that a field shows for a stored value. */
export function formatDecimalInput(value: number | null): string {
  return value === null ? '' : formatNumber(value);
}

/** Keeps one minus sign when the user types another after the one that the field starts with. */
export function collapseMinusSigns(text: string): string {
  return text.replace(/^[-−–—]{2,}/, '−');
}

export function toggleSign(text: string): string {
  const unsignedText = text.trim().replace(/^[+\-−–—]/, '');
  return /^\s*[-−–—]/.test(text) ? unsignedText : `−${unsignedText}`;
}
