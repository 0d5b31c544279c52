import Papa from 'papaparse';

/** Parses an exported CSV into one object per row, keyed by the French headers. */
export function parseCsv(content = '') {
  return Papa.parse<Record<string, string>>(content, {
    delimiter: ';',
    header: true,
    skipEmptyLines: true,
  }).data;
}
