import type { AnomalyDraft } from '../../domain/anomaly';
import { getReadingAnomaly } from '../../domain/readingAnomaly';
import type { TableName } from '../../domain/tables';
import type { Row, RowLists } from '../api/types';

type DraftBuilders = {
  [Table in TableName]?: (row: Row<Table>, rows: RowLists) => AnomalyDraft | null;
};

const DRAFT_BUILDERS: DraftBuilders = {
  tempReadings: (reading, rows) =>
    getReadingAnomaly(
      reading,
      rows.equipment.find(equipment => equipment.id === reading.equipmentId)?.name,
    ),
};

/** Returns the anomaly that the server opens when it receives row, or null. */
export function getSourceAnomaly<Table extends TableName>(
  table: Table,
  row: Row<Table>,
  rows: RowLists,
): AnomalyDraft | null {
  return DRAFT_BUILDERS[table]?.(row, rows) ?? null;
}
