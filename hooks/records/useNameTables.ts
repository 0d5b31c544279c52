import type { NameTables } from '../../utils/recordFields';
import { useRowsWithDeleted } from '../useRows';

export function useNameTables(): NameTables {
  return {
    establishments: useRowsWithDeleted('establishments'),
    equipment: useRowsWithDeleted('equipment'),
    suppliers: useRowsWithDeleted('suppliers'),
  };
}
