import type { Supplier } from '../services/api/types';
import { formatDatePattern } from './dateLabels';
import { normalizeLot, type SearchTerms } from './searchTerms';
import { normalizeSearchText } from './text';

/** Day, month as a number or a name, then an optional year. */
const DATE_PATTERN = /^(\d{1,2})(?:er)?[ /.-]+(\d{1,2}|[a-z]{3,})[/.]?(?:[ /.-]+(\d{2}|\d{4}))?$/;
const DATE_PREFIX_PATTERN = /^(?:le |dlc )?(?:(?:lun|mar|mer|jeu|ven|sam|dim)[a-z]*\.? )?/;
const LOT_PREFIX_PATTERN = /^(?:(?:n ?[°º]|(?:de )?lot(?![a-z]))[ :]*)+/;
const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

interface SearchQuery {
  /** Each typed word, with its form as a lot and the suppliers whose name contains it. */
  words: { text: string; lotPart: string; supplierIds: string[] }[];
  /** The whole text as a lot. */
  lotPart: string;
  /** The whole text as a date. */
  dateSuffix: string | null;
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

export function parseSearchQuery(typedText: string, suppliers: Supplier[]): SearchQuery {
  const query = normalizeSearchText(typedText);
  return {
    words: query.split(' ').map(text => ({
      text,
      lotPart: normalizeLot(text),
      supplierIds: suppliers
        .filter(supplier => normalizeSearchText(supplier.name).includes(text))
        .map(supplier => supplier.id),
    })),
    lotPart: normalizeLot(query.replace(LOT_PREFIX_PATTERN, '')),
    dateSuffix: parseDateSuffix(query),
  };
}

/** True when query is words of the products, lots and suppliers, part of a lot, or one of the dates. */
export function matchesQuery(query: SearchQuery, terms: SearchTerms): boolean {
  const { words, lotPart, dateSuffix } = query;
  const hasLot = (part: string) => part !== '' && terms.lots.includes(part);
  const hasEveryWord = words.every(
    word =>
      terms.products.includes(word.text) ||
      hasLot(word.lotPart) ||
      word.supplierIds.some(id => terms.supplierIds.includes(id)),
  );
  const hasDate = dateSuffix !== null && terms.dates.some(date => date.endsWith(dateSuffix));
  return hasEveryWord || hasLot(lotPart) || hasDate;
}
