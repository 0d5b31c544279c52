/** Small tables that describe the establishment. Phones keep them in memory. */
export const CONFIGURATION_TABLES = [
  'establishments',
  'users',
  'calendars',
  'closures',
  'suppliers',
  'equipment',
  'cleaningTasks',
] as const;

/** Tables that grow every day. Phones store them by day. */
export const HISTORY_TABLES = [
  'receptions',
  'tempReadings',
  'coolingCycles',
  'labelPhotos',
  'oilLogs',
  'cleaningRecords',
  'anomalies',
  'correctiveActions',
  'auditEntries',
] as const;

export const TABLES = [...CONFIGURATION_TABLES, ...HISTORY_TABLES] as const;

export type HistoryTable = (typeof HISTORY_TABLES)[number];
export type TableName = (typeof TABLES)[number];
/** The tables whose rows a user records and can correct. */
export type RecordTable = Exclude<HistoryTable, 'auditEntries'>;
export type WritableTable = Exclude<TableName, 'auditEntries'>;

export function isHistoryTable(table: string): table is HistoryTable {
  return HISTORY_TABLES.some(historyTable => historyTable === table);
}
