import type { AnomalyDraft } from '../../domain/anomaly';
import { getCleaningAnomaly } from '../../domain/cleaningAnomaly';
import { getCoolingAnomaly } from '../../domain/coolingAnomaly';
import { getOilAnomaly } from '../../domain/oilAnomaly';
import { getReadingAnomaly } from '../../domain/readingAnomaly';
import type { TableName } from '../../domain/tables';
import type { Row, RowLists } from '../api/types';

type DraftBuilders = {
  [Table in TableName]?: (row: Row<Table>, rows: RowLists) => AnomalyDraft | null;
};

function getEquipmentName(rows: RowLists, equipmentId: string | null): string | undefined {
  return rows.equipment.find(equipment => equipment.id === equipmentId)?.name;
}

const DRAFT_BUILDERS: DraftBuilders = {
  tempReadings: (reading, rows) =>
    getReadingAnomaly(reading, getEquipmentName(rows, reading.equipmentId)),
  coolingCycles: cycle => (cycle.endAt === null ? null : getCoolingAnomaly(cycle, cycle.endAt)),
  oilLogs: (log, rows) => getOilAnomaly(log, getEquipmentName(rows, log.fryerId)),
  cleaningRecords: getCleaningAnomaly,
};

/** Returns the anomaly that the server opens when it receives row, or null. */
export function getSourceAnomaly<Table extends TableName>(
  table: Table,
  row: Row<Table>,
  rows: RowLists,
): AnomalyDraft | null {
  return DRAFT_BUILDERS[table]?.(row, rows) ?? null;
}
