import type { IsoDate } from '../domain/businessDay';
import { formatDatePattern } from './dateLabels';
import { normalizeSearchText } from './text';

/** Day, month as a number or a name, then an optional year. */
const DATE_PATTERN = /^(\d{1,2})(?:er)?[ /.-]+(\d{1,2}|[a-z]{3,})[/.]?(?:[ /.-]+(\d{2}|\d{4}))?$/;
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

/** Returns the end of the ISO dates that query names: `27-01-08` for `8/1/27`, `-01-08` for `8 janvier`. */
function parseDateSuffix(query: string): string | null {
  const [, day, monthText, year = ''] = DATE_PATTERN.exec(query) ?? [];
  const month = monthText && parseMonth(monthText);
  return day && month ? `${year}-${month}-${day.padStart(2, '0')}` : null;
}

/** Returns a predicate: typedText is words of the names, part of a lot, or one of the dates. */
export function createSearchPredicate(typedText: string): (fields: SearchedFields) => boolean {
  const query = normalizeSearchText(typedText);
  const words = query.split(' ');
  const lotQuery = normalizeLot(query.replace(/^lot /, ''));
  const dateSuffix = parseDateSuffix(query);
  return fields => {
    const text = normalizeSearchText(fields.names.join(' '));
    return (
      words.every(word => text.includes(word)) ||
      (lotQuery !== '' && fields.lots.some(lot => normalizeLot(lot).includes(lotQuery))) ||
      (dateSuffix !== null && fields.dates.some(date => date.endsWith(dateSuffix)))
    );
  };
}
