import type { RecordTable } from '../../domain/tables';
import type { Row } from '../../services/api/types';
import { buildDeletion } from '../../services/sync/pendingOp';
import { useUserServices } from '../useServices';

/** Returns the function that deletes a record of any table. */
export function useRecordDeletion() {
  const { writer } = useUserServices();
  return (table: RecordTable, record: Row<RecordTable>, editReason: string) =>
    writer.saveChanges([buildDeletion(table, record, editReason)]);
}
