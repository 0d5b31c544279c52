import chunk from 'lodash/chunk';
import type { DateRange, IsoDate } from '../../domain/businessDay';
import type { HistoryTable } from '../../domain/tables';
import type { Equipment, OilLog, Row } from '../api/types';
import { filterRangeDays, readHistoryPage } from '../storage/history';
import { StorageError } from '../storage/JsonStorage';
import { isDeletedRow } from '../storage/rows';
import type { RowStorage } from '../storage/RowStorage';

const DAYS_PER_READ = 30;

/** A failed read sets hasUnreadableRows, so the report is marked incomplete instead of refused. */
function skipUnreadableRows(error: unknown): never[] {
  if (error instanceof StorageError) {
    return [];
  }
  throw error;
}

/** Unlike readStoredRange, returns the rows that the phone has while its history is incomplete. */
export async function readAvailableRows<Table extends HistoryTable>(
  storage: RowStorage,
  table: Table,
  range: DateRange,
): Promise<Row<Table>[]> {
  const days = filterRangeDays(storage.listDays(table), range);
  const batches: Row<Table>[][] = [];
  for (const batchDays of chunk(days, DAYS_PER_READ)) {
    batches.push(await storage.readDays(table, batchDays).catch(skipUnreadableRows));
  }
  return batches.flat();
}

/** Returns changes stored before beforeDay, among them the last one of each fryer. */
export async function readEarlierOilChanges(
  storage: RowStorage,
  equipment: Equipment[],
  beforeDay: IsoDate,
): Promise<OilLog[]> {
  const fryers = equipment.filter(
    ({ kind, createdAt }) => kind === 'fryer' && createdAt < beforeDay,
  );
  const changes = await Promise.all(
    fryers.map(fryer =>
      readHistoryPage(storage, 'oilLogs', {
        beforeDay,
        minRowCount: 1,
        isMatch: log => log.fryerId === fryer.id && log.type === 'change' && !isDeletedRow(log),
      }).then(page => page.rows, skipUnreadableRows),
    ),
  );
  return changes.flat();
}
