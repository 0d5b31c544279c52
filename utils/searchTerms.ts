import type { IsoDate } from '../domain/businessDay';
import type { HistoryTable } from '../domain/tables';
import type { Row } from '../services/api/types';
import { normalizeSearchText } from './text';

export const SEARCHABLE_TABLES = ['receptions', 'labelPhotos'] as const;

export type SearchableTable = (typeof SEARCHABLE_TABLES)[number];
export type SearchableRow = Row<SearchableTable>;

/** What a search compares. SearchIndex stores it, so its fields and their normalization are a stored format. */
export interface SearchTerms {
  /** Normalized product names, separated by spaces. */
  products: string;
  /** Normalized lots, separated by spaces. */
  lots: string;
  supplierIds: string[];
  dates: IsoDate[];
}

export function isSearchableTable(table: HistoryTable): table is SearchableTable {
  return SEARCHABLE_TABLES.some(searchableTable => searchableTable === table);
}

/** Folds case, accents, spaces and hyphens, so `l 27-008` equals `L27008`. */
export function normalizeLot(lot: string | null | undefined): string {
  return normalizeSearchText(lot ?? '').replace(/[ \-‑–—]/g, '');
}

/** An item without a lot is in none, not even in `-`, which normalizes to an empty string. */
export function isInLot(item: { lot?: string | null }, lot: string): boolean {
  return Boolean(item.lot) && normalizeLot(item.lot) === normalizeLot(lot);
}

/** Returns the distinct terms of rows. A query that matches one of the rows also matches the result. */
export function getSearchTerms(rows: SearchableRow[]): SearchTerms {
  const products = new Set<string>();
  const lots = new Set<string | null | undefined>();
  const supplierIds = new Set<string>();
  const dates = new Set<IsoDate>();
  for (const row of rows) {
    if ('items' in row) {
      supplierIds.add(row.supplierId);
      for (const item of row.items) {
        products.add(item.productName);
        lots.add(item.lot);
      }
    } else {
      products.add(row.product);
      lots.add(row.lot);
      dates.add(row.producedOn).add(row.useBy);
    }
  }
  return {
    products: normalizeSearchText([...products].join(' ')),
    lots: [...lots].map(normalizeLot).join(' '),
    supplierIds: [...supplierIds],
    dates: [...dates],
  };
}

const termsByRow = new WeakMap<SearchableRow, SearchTerms>();

/** Memoized, because every key press filters the same recent rows. */
export function getRowTerms(row: SearchableRow): SearchTerms {
  const terms = termsByRow.get(row) ?? getSearchTerms([row]);
  termsByRow.set(row, terms);
  return terms;
}
