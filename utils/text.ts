import deburr from 'lodash/deburr';

/** Folds case, accents, ligatures, apostrophes and repeated spaces, so `oeuf` matches `Œuf`. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(/’/g, "'").replace(/\s+/g, ' ').trim();
}

/** Returns the trimmed text of an optional field, or null when it is blank. */
export function trimToNull(text: string): string | null {
  return text.trim() || null;
}

/** Joins items as a French enumeration: `a, b et c`. */
export function joinWithAnd(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} et ${items.at(-1)}`;
}
