import deburr from 'lodash/deburr';

/** Folds case, accents, ligatures, apostrophes and repeated spaces, so `oeuf` matches `Œuf`. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(/’/g, "'").replace(/\s+/g, ' ').trim();
}

/** Returns the trimmed text of an optional field, or null when it is blank. */
export function trimToNull(text: string): string | null {
  return text.trim() || null;
}
