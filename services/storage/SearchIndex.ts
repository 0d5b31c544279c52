import { Mutex } from 'async-mutex';
import groupBy from 'lodash/groupBy';
import union from 'lodash/union';
import uniq from 'lodash/uniq';
import { addDaysToDate, type IsoDate } from '../../domain/businessDay';
import {
  getSearchTerms,
  type SearchableRow,
  type SearchableTable,
  type SearchTerms,
} from '../../utils/searchTerms';
import { ignoreStorageError, type JsonStorage } from './JsonStorage';
import { getSearchIndexKey } from './rowKeys';
import { getStorageDay } from './rows';

type TermsByDay = Record<IsoDate, SearchTerms>;

/** A row's business date depends on the time zone, so dates holds the three that day can have. */
function getDayTerms(day: IsoDate, rows: SearchableRow[]): SearchTerms {
  const terms = getSearchTerms(rows);
  const businessDates = [addDaysToDate(day, -1), day, addDaysToDate(day, 1)];
  return { ...terms, dates: union(terms.dates, businessDates) };
}

/**
 * The search terms of each storage day, under one key per table and month. A day's terms are either
 * absent or cover every row stored under that day, so skipping a day never hides a match.
 * A key that cannot be read or written leaves its days without terms, and a search reads them.
 */
export class SearchIndex {
  /** Keeps a search from overwriting the terms of a pull with those of the rows that it read earlier. */
  private readonly mutex = new Mutex();
  private readonly loadedMonths = new Map<string, TermsByDay>();

  constructor(
    private readonly storage: JsonStorage,
    private readonly readDays: (
      table: SearchableTable,
      days: IsoDate[],
    ) => Promise<SearchableRow[]>,
  ) {}

  /** Call it before storing rows. The terms then cover both versions of a row, should that write fail. */
  addRows(table: SearchableTable, rows: SearchableRow[]): Promise<void> {
    const days = uniq(rows.map(row => getStorageDay(table, row)));
    return this.mutex.runExclusive(async () => {
      await this.loadMonths(table, days);
      await this.indexDays(table, days, rows);
    });
  }

  /** Keeps the days that can hold a match. It first indexes the days whose terms are absent or unreadable. */
  filterDays(
    table: SearchableTable,
    days: IsoDate[],
    matchesTerms: (terms: SearchTerms) => boolean,
  ): Promise<IsoDate[]> {
    const findTerms = (day: IsoDate) => this.loadedMonths.get(getSearchIndexKey(table, day))?.[day];
    return this.mutex.runExclusive(async () => {
      await this.loadMonths(table, days);
      const unindexedDays = days.filter(day => !findTerms(day));
      await this.indexDays(table, unindexedDays, []).catch(ignoreStorageError);
      return days.filter(day => {
        const terms = findTerms(day);
        return !terms || matchesTerms(terms);
      });
    });
  }

  clearLoadedMonths(): void {
    this.loadedMonths.clear();
  }

  private async loadMonths(table: SearchableTable, days: IsoDate[]): Promise<void> {
    const keys = uniq(days.map(day => getSearchIndexKey(table, day)));
    const months = await this.storage
      .readValidValues<TermsByDay>(keys.filter(key => !this.loadedMonths.has(key)))
      .catch(ignoreStorageError);
    months?.values.forEach((termsByDay, key) => this.loadedMonths.set(key, termsByDay));
  }

  private async indexDays(
    table: SearchableTable,
    days: IsoDate[],
    newRows: SearchableRow[],
  ): Promise<void> {
    const daysByKey = groupBy(days, day => getSearchIndexKey(table, day));
    for (const [key, monthDays] of Object.entries(daysByKey)) {
      const storedRows = await this.readDays(table, monthDays);
      const rowsByDay = groupBy([...storedRows, ...newRows], row => getStorageDay(table, row));
      const termsByDay = { ...this.loadedMonths.get(key) };
      for (const day of monthDays) {
        termsByDay[day] = getDayTerms(day, rowsByDay[day] ?? []);
      }
      await this.storage.writeValues({ [key]: termsByDay });
      this.loadedMonths.set(key, termsByDay);
    }
  }
}
