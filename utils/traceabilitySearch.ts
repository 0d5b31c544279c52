import type { IsoDate } from '../domain/businessDay';
import { formatDatePattern } from './dateLabels';
import { normalizeSearchText } from './text';

/** Day, month as a number or a name, then an optional year. */
const DATE_PATTERN = /^(\d{1,2})(?:er)?[ /.-]+(\d{1,2}|[a-z]{3,})[/.]?(?:[ /.-]+(\d{2}|\d{4}))?$/;
const DATE_PREFIX_PATTERN = /^(?:le |dlc )?(?:(?:lun|mar|mer|jeu|ven|sam|dim)[a-z]*\.? )?/;
const LOT_PREFIX_PATTERN = /^(?:(?:n ?[°º]|(?:de )?lot(?![a-z]))[ :]*)+/;
const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

interface SearchedFields {
  names: string[];
  lots: (string | null | undefined)[];
  dates: IsoDate[];
}

/** Folds case, accents, spaces and hyphens, so `l 27-008` equals `L27008`. */
export function normalizeLot(lot: string | null | undefined): string {
  return normalizeSearchText(lot ?? '').replace(/[ \-‑–—]/g, '');
}

function parseMonth(text: string): string | undefined {
  return MONTH_NUMBERS.find(
    month =>
      month === text.padStart(2, '0') ||
      normalizeSearchText(formatDatePattern(`2000-${month}-01`, 'MMMM')).startsWith(text),
  );
}

/** Rewrites `vendredi 8 janvier`, `2027-01-08` and `08012027` in the form of DATE_PATTERN. */
function normalizeDateText(query: string): string {
  return query
    .replace(DATE_PREFIX_PATTERN, '')
    .replace(/^(\d{4})[/.-](\d{1,2})[/.-](\d{1,2})$/, '$3/$2/$1')
    .replace(/^(\d{2})(\d{2})(\d{2}|\d{4})$/, '$1/$2/$3');
}

/** Returns the end of the ISO dates that query names: `27-01-08` for `8/1/27`, `-01-08` for `8 janvier`. */
function parseDateSuffix(query: string): string | null {
  const [, day, monthText, year = ''] = DATE_PATTERN.exec(normalizeDateText(query)) ?? [];
  const month = monthText && parseMonth(monthText);
  return day && month ? `${year}-${month}-${day.padStart(2, '0')}` : null;
}

/** Returns a predicate: typedText is words of the names and lots, part of a lot, or one of the dates. */
export function createSearchPredicate(typedText: string): (fields: SearchedFields) => boolean {
  const query = normalizeSearchText(typedText);
  const words = query.split(' ').map(word => ({ word, lotPart: normalizeLot(word) }));
  const lotQuery = normalizeLot(query.replace(LOT_PREFIX_PATTERN, ''));
  const dateSuffix = parseDateSuffix(query);
  return fields => {
    const text = normalizeSearchText(fields.names.join(' '));
    const lots = fields.lots.map(normalizeLot);
    const hasLot = (part: string) => part !== '' && lots.some(lot => lot.includes(part));
    return (
      words.every(({ word, lotPart }) => text.includes(word) || hasLot(lotPart)) ||
      hasLot(lotQuery) ||
      (dateSuffix !== null && fields.dates.some(date => date.endsWith(dateSuffix)))
    );
  };
}
