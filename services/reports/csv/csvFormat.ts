import Papa from 'papaparse';
import { getBusinessDate, type Instant } from '../../../domain/businessDay';
import { formatDate, formatDecimal } from '../../../domain/frenchFormat';
import { getWallClock } from '../../../domain/wallClock';

/** Values by column header, in column order. Every row of a file has the same headers. */
export type CsvRow = Record<string, string | null | undefined>;

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';

/** The start of a formula, unless the whole value is a negative number. */
const FORMULA_PATTERN = /^(?!-\d+(,\d+)?$)\s*[=+\-@\t\r]/;
/** Codes that a spreadsheet would alter by reading them as numbers: `00123`, `12E3`, a barcode. */
const NUMERIC_CODE_PATTERN = /^(0\d+|\d+[eE]\d+|\d{12,})$/;

const UNPARSE_CONFIG = {
  delimiter: ';',
  newline: LINE_BREAK,
  header: false,
  // Papa Parse prefixes a matching value with an apostrophe, so it stays text.
  escapeFormulae: new RegExp(`${FORMULA_PATTERN.source}|${NUMERIC_CODE_PATTERN.source}`),
};

export function formatCsvHeader(row: CsvRow): string {
  return BYTE_ORDER_MARK + Papa.unparse([Object.keys(row)], UNPARSE_CONFIG) + LINE_BREAK;
}

export function formatCsvLines(rows: CsvRow[]): string {
  return Papa.unparse(rows, UNPARSE_CONFIG) + LINE_BREAK;
}

/** Spreadsheets read a number only with the ASCII minus sign. */
export function formatCsvNumber(value: number | null): string | null {
  return value === null ? null : formatDecimal(value).replace('−', '-');
}

export function formatCsvBoolean(value: boolean): string {
  return value ? 'Oui' : 'Non';
}

/** Formats `08/01/2027 14:30`, which spreadsheets read as a date. */
export function formatCsvInstant(
  instant: Instant | null | undefined,
  timeZone: string,
): string | null {
  if (!instant) {
    return null;
  }
  const { date, time } = getWallClock(instant, timeZone);
  return `${formatDate(date)} ${time}`;
}

/** « Journée » is the business date, which differs from the calendar date before 04:00. */
export function getTimeColumns(instant: Instant, timeZone: string): CsvRow {
  return {
    Journée: formatDate(getBusinessDate(instant, timeZone)),
    'Date et heure': formatCsvInstant(instant, timeZone),
  };
}
