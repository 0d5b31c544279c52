import { normalizeCode } from '../../domain/credentials';

/** Returns the French message for a typed code that does not have codeLength characters, or null. */
export function getCodeError(text: string, codeLength: number): string | null {
  return normalizeCode(text).length === codeLength
    ? null
    : `Le code comporte ${codeLength} caractères.`;
}
