import groupBy from 'lodash/groupBy';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import type { UserContext } from '../../bootstrap/loadUserContext';
import {
  addDaysToDate,
  getBusinessDate,
  type DateRange,
  type Instant,
} from '../../domain/businessDay';
import { sortOilLogs } from '../../domain/oil';
import { RECHECK_SEARCH_DAY_COUNT } from '../../domain/recheck';
import type { HistoryTable } from '../../domain/tables';
import type { Row, RowLists, TempReading } from '../api/types';
import { selectAnomalies } from '../selectors/anomalies';
import { listUnsentAuditEvents } from '../selectors/audit';
import { selectCleaningPlan, type CleaningItem, type CleaningRows } from '../selectors/cleaning';
import { markUnconfirmedMisses } from '../selectors/cleaningResults';
import { getUserName, selectSchedule, selectTimeZone } from '../selectors/establishment';
import { selectRowsInRange } from '../storage/history';
import { isDeletedRow, mergeRows } from '../storage/rows';
import { selectPeriodAuditEvents } from './periodAuditEvents';
import { listMonthRanges } from './periods';
import { yieldToEventLoop } from './progress';
import { readAvailableRows, readEarlierOilChanges } from './readStoredRows';
import { indexByMonth, type ReportData } from './reportData';

function groupIntoMap<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  return new Map(Object.entries(groupBy(items, getKey)));
}

/** Gives findRecheckReading for every alert without a scan for each. readings is oldest first. */
function indexRechecks(readings: TempReading[]): Map<string, TempReading> {
  const rechecks = new Map<string, TempReading>();
  const storageReadings = readings.filter(reading => reading.equipmentId !== null);
  for (const equipmentReadings of Object.values(groupBy(storageReadings, 'equipmentId'))) {
    for (const alert of equipmentReadings.filter(reading => reading.status === 'alert')) {
      const recheck = equipmentReadings[sortedLastIndexBy(equipmentReadings, alert, 'takenAt')];
      if (recheck) {
        rechecks.set(alert.id, recheck);
      }
    }
  }
  return rechecks;
}

/** Computes the plan month by month, because a year of it would block the UI. */
async function listCleaningItems(
  rows: CleaningRows,
  range: DateRange,
  now: Instant,
): Promise<CleaningItem[]> {
  const getRecords = indexByMonth(rows.cleaningRecords, record => record.dueDate);
  const firstTaskAt = min(rows.cleaningTasks.map(task => task.createdAt)) ?? now;
  const planStart = getBusinessDate(firstTaskAt, selectTimeZone(rows));
  const plans: CleaningItem[][] = [];
  for (const month of listMonthRanges(range)) {
    const cleaningRecords = getRecords(month);
    if (month.to >= planStart || cleaningRecords.length > 0) {
      plans.push(selectCleaningPlan({ ...rows, cleaningRecords }, month, now));
      await yieldToEventLoop();
    }
  }
  return plans.flat();
}

/** Reads range from the phone's storage and lays the unsent operations over it. It uses no network. */
export async function loadReportData(
  { clock, recordsStore, rowStorage, syncStore, userId }: UserContext,
  range: DateRange,
): Promise<ReportData> {
  const now = clock.getNow();
  const records = recordsStore.getState();
  const { lastSyncAt } = syncStore.getState();
  const [establishment] = records.rows.establishments;
  if (!establishment) {
    throw new Error('loadReportData requires a completed first sync');
  }
  const timeZone = establishment.timezone;
  const liveRows: RowLists = {
    ...records.allRows,
    anomalies: mergeRows(records.allRows.anomalies, selectAnomalies(records, now, lastSyncAt)),
  };

  async function readRows<Table extends HistoryTable>(
    table: Table,
    dates = range,
  ): Promise<Row<Table>[]> {
    const storedRows = await readAvailableRows(rowStorage, table, dates);
    return selectRowsInRange(table, storedRows, liveRows[table], dates, timeZone).filter(
      row => !isDeletedRow(row),
    );
  }

  const untilToday = { from: addDaysToDate(range.from, -1), to: getBusinessDate(now, timeZone) };
  const actions = await readRows('correctiveActions', untilToday);
  const auditEntries = await readRows('auditEntries', untilToday);
  const unsentEvents = listUnsentAuditEvents(records.queue, auditEntries, userId);
  const auditEvents = sortBy([...auditEntries, ...unsentEvents], 'at');
  const readings = await readRows('tempReadings', {
    ...range,
    to: addDaysToDate(range.to, RECHECK_SEARCH_DAY_COUNT),
  });
  const oilLogs = mergeRows(
    [
      ...(await readEarlierOilChanges(rowStorage, liveRows.equipment, untilToday.from)),
      ...(await readAvailableRows(rowStorage, 'oilLogs', range)),
    ],
    liveRows.oilLogs,
  ).filter(log => !isDeletedRow(log));
  const rows = {
    ...records.rows,
    tempReadings: selectRowsInRange('tempReadings', readings, [], range, timeZone),
    oilLogs: sortOilLogs(selectRowsInRange('oilLogs', oilLogs, [], range, timeZone)),
    coolingCycles: await readRows('coolingCycles'),
    cleaningRecords: await readRows('cleaningRecords'),
    receptions: await readRows('receptions'),
    labelPhotos: await readRows('labelPhotos'),
    anomalies: await readRows('anomalies'),
  };
  const cleaningItems = await listCleaningItems(rows, range, now);

  return {
    range,
    now,
    lastSyncAt,
    timeZone,
    schedule: selectSchedule(rows),
    establishment,
    authorName: getUserName(rows.users, userId),
    rows,
    configuration: records.allRows,
    cleaningItems: markUnconfirmedMisses(cleaningItems, now, lastSyncAt, timeZone),
    auditEvents: selectPeriodAuditEvents(auditEvents, range, timeZone),
    closureEdits: auditEvents.filter(
      event => event.recordType === 'closures' && event.action === 'edit' && !event.isSuperseded,
    ),
    oilChanges: sortOilLogs(oilLogs.filter(log => log.type === 'change')),
    actionsByAnomalyId: groupIntoMap(actions, action => action.anomalyId),
    rechecksByReadingId: indexRechecks(readings),
    operationsByRowId: groupIntoMap(records.queue, operation => operation.payload.id),
  };
}
