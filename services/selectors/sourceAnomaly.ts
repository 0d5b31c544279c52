import type { AnomalyDraft } from '../../domain/anomaly';
import { getCleaningAnomaly } from '../../domain/cleaningAnomaly';
import { getCoolingAnomaly } from '../../domain/coolingAnomaly';
import type { AnomalySourceType } from '../../domain/enums';
import { getOilAnomaly } from '../../domain/oilAnomaly';
import { getReadingAnomaly } from '../../domain/readingAnomaly';
import { getReceptionAnomaly } from '../../domain/receptionAnomaly';
import type { RecordTable, TableName } from '../../domain/tables';
import type { Row, RowLists } from '../api/types';

/** A manual report has no source record: no row of its table has its sourceId. */
export const SOURCE_TABLES: Record<AnomalySourceType, RecordTable> = {
  temperature: 'tempReadings',
  cooling: 'coolingCycles',
  oil: 'oilLogs',
  cleaning: 'cleaningRecords',
  reception: 'receptions',
  manual: 'anomalies',
};

type DraftBuilders = {
  [Table in TableName]?: (row: Row<Table>, rows: RowLists) => AnomalyDraft | null;
};

function findName(rows: { id: string; name: string }[], id: string | null): string | undefined {
  return rows.find(row => row.id === id)?.name;
}

const DRAFT_BUILDERS: DraftBuilders = {
  tempReadings: (reading, rows) =>
    getReadingAnomaly(reading, findName(rows.equipment, reading.equipmentId)),
  coolingCycles: cycle => (cycle.endAt === null ? null : getCoolingAnomaly(cycle, cycle.endAt)),
  oilLogs: (log, rows) => getOilAnomaly(log, findName(rows.equipment, log.fryerId)),
  cleaningRecords: getCleaningAnomaly,
  receptions: (reception, rows) =>
    getReceptionAnomaly(reception, findName(rows.suppliers, reception.supplierId)),
};

/** Returns the anomaly that the server opens when it receives row, or null. */
export function getSourceAnomaly<Table extends TableName>(
  table: Table,
  row: Row<Table>,
  rows: RowLists,
): AnomalyDraft | null {
  return DRAFT_BUILDERS[table]?.(row, rows) ?? null;
}
