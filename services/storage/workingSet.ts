import min from 'lodash/min';
import union from 'lodash/union';
import type { IsoDate } from '../../domain/businessDay';
import {
  CONFIGURATION_TABLES,
  HISTORY_TABLES,
  type HistoryTable,
  type TableName,
} from '../../domain/tables';
import type { Equipment, OilLog, Row, RowLists } from '../api/types';
import { createEmptyRows } from './rows';
import type { RowStorage } from './RowStorage';

export const RECENT_DAY_COUNT = 14;

function listWorkingDays(storage: RowStorage, table: HistoryTable): IsoDate[] {
  const days = storage.listDays(table);
  const recentDays = days.slice(-RECENT_DAY_COUNT);
  const openAnomalyDays = Object.values(storage.pullState.openAnomalyDays);
  const oldestOpenDay = min(openAnomalyDays);
  if (table === 'anomalies') {
    return union(openAnomalyDays, recentDays);
  }
  if (table === 'correctiveActions' && oldestOpenDay) {
    return union(
      days.filter(day => day >= oldestOpenDay),
      recentDays,
    );
  }
  return recentDays;
}

/** Two changes are needed, so the current bath stays complete when the last change is deleted. */
function needsOlderOilLogs(fryer: Equipment, logs: OilLog[], newestUnreadDay: IsoDate): boolean {
  const changeCount = logs.filter(
    log => log.fryerId === fryer.id && log.type === 'change' && log.deletedAt === null,
  ).length;
  return changeCount < 2 && newestUnreadDay >= fryer.createdAt.slice(0, 10);
}

async function readCurrentBaths(storage: RowStorage, rows: RowLists): Promise<OilLog[]> {
  const fryers = rows.equipment.filter(equipment => equipment.kind === 'fryer' && equipment.active);
  const unreadDays = storage.listDays('oilLogs').slice(0, -RECENT_DAY_COUNT);
  const logs = [...rows.oilLogs];
  while (fryers.some(fryer => needsOlderOilLogs(fryer, logs, unreadDays.at(-1) ?? ''))) {
    logs.unshift(...(await storage.readDays('oilLogs', unreadDays.splice(-RECENT_DAY_COUNT))));
  }
  return logs;
}

async function assignTable<Table extends TableName>(
  rows: RowLists<Table>,
  table: Table,
  tableRows: Promise<Row<Table>[]>,
): Promise<void> {
  rows[table] = await tableRows;
}

/**
 * Reads the rows that stay in memory: the configuration, the last RECENT_DAY_COUNT stored days of each
 * history table, the open anomalies with their actions, and the current bath of each fryer.
 */
export async function readWorkingSet(storage: RowStorage): Promise<RowLists> {
  const rows = createEmptyRows();
  await Promise.all([
    ...CONFIGURATION_TABLES.map(table =>
      assignTable(rows, table, storage.readConfiguration(table)),
    ),
    ...HISTORY_TABLES.map(table =>
      assignTable(rows, table, storage.readDays(table, listWorkingDays(storage, table))),
    ),
  ]);
  return { ...rows, oilLogs: await readCurrentBaths(storage, rows) };
}
