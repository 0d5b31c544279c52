import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import union from 'lodash/union';
import type { Instant, IsoDate } from '../../domain/businessDay';
import {
  HISTORY_TABLES,
  isHistoryTable,
  TABLES,
  type HistoryTable,
  type TableName,
} from '../../domain/tables';
import type { Anomaly, AuditEntry, PullPage, Row } from '../api/types';
import { MAX_KEYS_PER_CALL, type JsonStorage } from './JsonStorage';
import { getStorageDay, mergeRows, TIME_FIELDS } from './rows';

export interface PullState {
  cursor: number;
  /** serverTime of the last pull that reached the end; null until the first sync completes. */
  lastSyncAt: Instant | null;
  hasMore: boolean;
  restoreId: string | null;
  /** The storage day of each open anomaly, by id. */
  openAnomalyDays: Record<string, IsoDate>;
}

type AnyRow = Row<TableName>;

const PULL_STATE_KEY = 'pullState';

function getDayKey(table: HistoryTable, day: IsoDate): string {
  return `${table}/${day}`;
}

function getDayIndexKey(table: HistoryTable): string {
  return `days/${table}`;
}

function groupRowsByKey(changes: PullPage['changes']): Map<string, AnyRow[]> {
  return new Map(
    TABLES.flatMap((table): [string, AnyRow[]][] => {
      if (isHistoryTable(table)) {
        return Object.entries(
          groupBy<Row<HistoryTable>>(changes[table], row =>
            getDayKey(table, getStorageDay(table, row)),
          ),
        );
      }
      return changes[table].length > 0 ? [[table, changes[table]]] : [];
    }),
  );
}

/** An edit that changes a row's time leaves a copy under its former day, which the audit entry names. */
function listMovedRows(entries: AuditEntry[]) {
  return entries.flatMap(({ recordType, recordId, revision, before, after, isSuperseded }) => {
    if (!before || isSuperseded || !isHistoryTable(recordType)) {
      return [];
    }
    const formerDay = String(before[TIME_FIELDS[recordType]]).slice(0, 10);
    return String(after[TIME_FIELDS[recordType]]).startsWith(formerDay)
      ? []
      : [{ formerKey: getDayKey(recordType, formerDay), id: recordId, revision }];
  });
}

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
  pullState: PullState = {
    cursor: 0,
    lastSyncAt: null,
    hasMore: true,
    restoreId: null,
    openAnomalyDays: {},
  };
  private dayIndexes = new Map<string, IsoDate[]>();

  constructor(private readonly storage: JsonStorage) {}

  async loadIndexes(): Promise<void> {
    this.pullState = (await this.storage.readValue<PullState>(PULL_STATE_KEY)) ?? this.pullState;
    this.dayIndexes = await this.storage.readValues(HISTORY_TABLES.map(getDayIndexKey));
  }

  /** Returns the storage days that hold rows of table, oldest first. */
  listDays(table: HistoryTable): IsoDate[] {
    return this.dayIndexes.get(getDayIndexKey(table)) ?? [];
  }

  async readDays<Table extends HistoryTable>(table: Table, days: IsoDate[]): Promise<Row<Table>[]> {
    const rowsByKey = await this.storage.readValues<Row<Table>[]>(
      days.map(day => getDayKey(table, day)),
    );
    return [...rowsByKey.values()].flat();
  }

  async readConfiguration<Table extends TableName>(table: Table): Promise<Row<Table>[]> {
    return (await this.storage.readValue<Row<Table>[]>(table)) ?? [];
  }

  /** Writes the rows, then the cursor, so an interruption only makes the same page arrive again. */
  async storePage(page: PullPage): Promise<void> {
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
      cursor: page.cursor,
      hasMore: page.hasMore,
      restoreId: page.restoreId,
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

  private async writeRows(changes: PullPage['changes']): Promise<void> {
    const pulledRowsByKey = groupRowsByKey(changes);
    const movedRows = listMovedRows(changes.auditEntries);
    const rowsByKey = await this.storage.readValues<AnyRow[]>(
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
