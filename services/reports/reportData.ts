import groupBy from 'lodash/groupBy';
import type { DateRange, Instant, IsoDate } from '../../domain/businessDay';
import type { Schedule } from '../../domain/calendar';
import type {
  CorrectiveAction,
  Establishment,
  OilLog,
  Row,
  RowLists,
  TempReading,
} from '../api/types';
import type { AuditEvent } from '../selectors/audit';
import type { DisplayedItem } from '../selectors/cleaningResults';
import { getRowBusinessDate } from '../storage/rows';
import type { PendingOp } from '../sync/pendingOp';
import { getMonthStart, listMonthRanges } from './periods';

type PeriodTable =
  | 'tempReadings'
  | 'coolingCycles'
  | 'oilLogs'
  | 'cleaningRecords'
  | 'receptions'
  | 'labelPhotos'
  | 'anomalies';

type ConfigurationRows = RowLists<
  | 'establishments'
  | 'users'
  | 'calendars'
  | 'closures'
  | 'suppliers'
  | 'equipment'
  | 'cleaningTasks'
>;

/** date is the business date that puts the event in the period. */
export type DatedAuditEvent = AuditEvent & { date: IsoDate };

/** What the phone knows of one period at the instant now. */
export interface ReportData {
  range: DateRange;
  now: Instant;
  lastSyncAt: Instant | null;
  timeZone: string;
  schedule: Schedule;
  establishment: Establishment;
  authorName: string;
  /** No deleted row. The period tables hold the rows of range, oldest first. */
  rows: ConfigurationRows & RowLists<PeriodTable>;
  /** Deleted rows included, because records still refer to them. */
  configuration: ConfigurationRows;
  cleaningItems: DisplayedItem[];
  auditEvents: DatedAuditEvent[];
  /** The applied edits of closures from the start of range until now, oldest first. */
  closureEdits: AuditEvent[];
  /** Oldest first, from each fryer's last change before range. */
  oilChanges: OilLog[];
  /** Actions and rechecks can be later than range. */
  actionsByAnomalyId: Map<string, CorrectiveAction[]>;
  rechecksByReadingId: Map<string, TempReading>;
  operationsByRowId: Map<string, PendingOp[]>;
}

/** Groups items in one pass, and returns the function that looks up those of a month. */
export function indexByMonth<Item>(
  items: Item[],
  getDate: (item: Item) => IsoDate,
): (month: DateRange) => Item[] {
  const itemsByMonth = groupBy(items, item => getMonthStart(getDate(item)));
  return month => itemsByMonth[getMonthStart(month.from)] ?? [];
}

export function splitByMonth(data: ReportData): ReportData[] {
  const periodRows: RowLists<PeriodTable> = data.rows;
  function indexTable<Table extends PeriodTable>(table: Table) {
    return indexByMonth<Row<Table>>(periodRows[table], row =>
      getRowBusinessDate(table, row, data.timeZone),
    );
  }

  const getReadings = indexTable('tempReadings');
  const getCycles = indexTable('coolingCycles');
  const getOilLogs = indexTable('oilLogs');
  const getCleaningRecords = indexTable('cleaningRecords');
  const getReceptions = indexTable('receptions');
  const getLabels = indexTable('labelPhotos');
  const getAnomalies = indexTable('anomalies');
  const getCleaningItems = indexByMonth(data.cleaningItems, item => item.dueDate);
  const getAuditEvents = indexByMonth(data.auditEvents, event => event.date);

  return listMonthRanges(data.range).map(month => ({
    ...data,
    range: month,
    rows: {
      ...data.rows,
      tempReadings: getReadings(month),
      coolingCycles: getCycles(month),
      oilLogs: getOilLogs(month),
      cleaningRecords: getCleaningRecords(month),
      receptions: getReceptions(month),
      labelPhotos: getLabels(month),
      anomalies: getAnomalies(month),
    },
    cleaningItems: getCleaningItems(month),
    auditEvents: getAuditEvents(month),
  }));
}
