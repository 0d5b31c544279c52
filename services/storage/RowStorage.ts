import chunk from 'lodash/chunk';
import union from 'lodash/union';
import type { Instant, IsoDate } from '../../domain/businessDay';
import { HISTORY_TABLES, type HistoryTable, type TableName } from '../../domain/tables';
import { SEARCHABLE_TABLES } from '../../utils/searchTerms';
import type { Anomaly, PullPage, Row } from '../api/types';
import { MAX_KEYS_PER_CALL, StorageError, type JsonStorage } from './JsonStorage';
import { getDayIndexKey, getDayKey, groupRowsByKey, listMovedRows } from './rowKeys';
import { getStorageDay, mergeRows } from './rows';
import { SearchIndex } from './SearchIndex';

interface PullState {
  cursor: number;
  /** serverTime of the last pull that reached the end; null until a pull from 0 completes. */
  lastSyncAt: Instant | null;
  hasMore: boolean;
  restoreId: string | null;
  restoreDetectedAt: Instant | null;
  /** The storage day of each open anomaly, by id. */
  openAnomalyDays: Record<string, IsoDate>;
}

const PULL_STATE_KEY = 'pullState';
const INITIAL_PULL_STATE: PullState = {
  cursor: 0,
  lastSyncAt: null,
  hasMore: true,
  restoreId: null,
  restoreDetectedAt: null,
  openAnomalyDays: {},
};

function updateOpenAnomalyDays(
  openAnomalyDays: PullState['openAnomalyDays'],
  anomalies: Anomaly[],
) {
  const updatedDays = { ...openAnomalyDays };
  for (const anomaly of anomalies) {
    if (anomaly.status === 'open' && anomaly.deletedAt === null) {
      updatedDays[anomaly.id] = getStorageDay('anomalies', anomaly);
    } else {
      delete updatedDays[anomaly.id];
    }
  }
  return updatedDays;
}

/** The phone's copy of the server's rows: one key per configuration table, one per history table and day. */
export class RowStorage {
  pullState = INITIAL_PULL_STATE;
  /** Set by a failed read. The next sync then replaces every row with the server's. */
  needsReset = false;
  readonly searchIndex: SearchIndex;
  private dayIndexes = new Map<string, IsoDate[]>();

  constructor(
    private readonly storage: JsonStorage,
    private readonly onReadError: (error: unknown) => void,
  ) {
    this.searchIndex = new SearchIndex(storage, (table, days) => this.readDays(table, days));
  }

  async loadIndexes(): Promise<void> {
    const values = await this.readValues<PullState>([PULL_STATE_KEY]);
    this.pullState = values.get(PULL_STATE_KEY) ?? INITIAL_PULL_STATE;
    this.dayIndexes = await this.readValues(HISTORY_TABLES.map(getDayIndexKey));
  }

  /** Returns the storage days that hold rows of table, oldest first. */
  listDays(table: HistoryTable): IsoDate[] {
    return this.dayIndexes.get(getDayIndexKey(table)) ?? [];
  }

  async readDays<Table extends HistoryTable>(table: Table, days: IsoDate[]): Promise<Row<Table>[]> {
    const rowsByKey = await this.readValues<Row<Table>[]>(days.map(day => getDayKey(table, day)));
    return [...rowsByKey.values()].flat();
  }

  async readConfiguration<Table extends TableName>(table: Table): Promise<Row<Table>[]> {
    return (await this.readValues<Row<Table>[]>([table])).get(table) ?? [];
  }

  /** Makes the next pull start from 0. */
  async resetCursor(restoreId: string | null, restoreDetectedAt: Instant | null): Promise<void> {
    const pullState = { ...INITIAL_PULL_STATE, restoreId, restoreDetectedAt };
    await this.storage.writeValues({ [PULL_STATE_KEY]: pullState });
    this.pullState = pullState;
    this.needsReset = false;
  }

  /** Writes the rows, then the cursor, so an interruption only makes the same page arrive again. */
  async storePage(page: PullPage): Promise<void> {
    if (this.pullState.cursor === 0) {
      await this.removeRows();
    }
    for (const table of SEARCHABLE_TABLES) {
      await this.searchIndex.addRows(table, page.changes[table]);
    }
    await this.writeRows(page.changes);
    const changedIndexes = HISTORY_TABLES.filter(table => page.changes[table].length > 0).flatMap(
      (table): [string, IsoDate[]][] => {
        const days = union(
          this.listDays(table),
          page.changes[table].map(row => getStorageDay(table, row)),
        );
        return days.length > this.listDays(table).length
          ? [[getDayIndexKey(table), days.sort()]]
          : [];
      },
    );
    const pullState: PullState = {
      ...this.pullState,
      cursor: page.cursor,
      hasMore: page.hasMore,
      lastSyncAt: page.hasMore ? this.pullState.lastSyncAt : page.serverTime,
      openAnomalyDays: updateOpenAnomalyDays(
        this.pullState.openAnomalyDays,
        page.changes.anomalies,
      ),
    };
    await this.storage.writeValues({
      ...Object.fromEntries(changedIndexes),
      [PULL_STATE_KEY]: pullState,
    });
    this.pullState = pullState;
    this.dayIndexes = new Map([...this.dayIndexes, ...changedIndexes]);
  }

  private async readValues<Value>(keys: string[]): Promise<Map<string, Value>> {
    try {
      return await this.storage.readValues<Value>(keys);
    } catch (error) {
      this.needsReset = true;
      this.onReadError(error);
      throw new StorageError('missingRows', error);
    }
  }

  private async removeRows(): Promise<void> {
    const keys = await this.storage.listKeys();
    await this.storage.removeValues(keys.filter(key => key !== PULL_STATE_KEY));
    this.dayIndexes = new Map();
    this.searchIndex.clearLoadedMonths();
  }

  private async writeRows(changes: PullPage['changes']): Promise<void> {
    const pulledRowsByKey = groupRowsByKey(changes);
    const movedRows = listMovedRows(changes.auditEntries);
    const rowsByKey = await this.readValues<Row<TableName>[]>(
      union(
        [...pulledRowsByKey.keys()],
        movedRows.map(moved => moved.formerKey),
      ),
    );
    pulledRowsByKey.forEach((rows, key) =>
      rowsByKey.set(key, mergeRows(rowsByKey.get(key) ?? [], rows)),
    );
    for (const { formerKey, id, revision } of movedRows) {
      // A copy newer than the audit entry has since moved back to this day.
      rowsByKey.set(
        formerKey,
        (rowsByKey.get(formerKey) ?? []).filter(row => row.id !== id || row.revision > revision),
      );
    }
    for (const entries of chunk([...rowsByKey], MAX_KEYS_PER_CALL)) {
      await this.storage.writeValues(Object.fromEntries(entries));
    }
  }
}
