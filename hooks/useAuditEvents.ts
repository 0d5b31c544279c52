import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import type { WritableTable } from '../domain/tables';
import { listUnsentAuditEvents, type AuditEvent } from '../services/selectors/audit';
import type { NameTables } from '../utils/recordFields';
import { usePagedHistory } from './useHistory';
import { useQueue, useRowsWithDeleted } from './useRows';
import { useUserServices } from './useServices';

/** Returns the edits, deletions and withdrawals of one row, or of all rows, newest first. */
export function useAuditEvents(table?: WritableTable, recordId?: string) {
  const { userId } = useUserServices();
  const queue = useQueue();
  const filter = useMemo(
    () => ({
      key: `${table}/${recordId}`,
      isMatch: (event: AuditEvent) =>
        !table || (event.recordType === table && event.recordId === recordId),
    }),
    [table, recordId],
  );
  const { rows, ...history } = usePagedHistory('auditEntries', filter);
  const events = useMemo(
    () =>
      orderBy(
        [...listUnsentAuditEvents(queue, rows, userId).filter(filter.isMatch), ...rows],
        event => event.at,
        'desc',
      ),
    [queue, rows, userId, filter],
  );
  return { ...history, events };
}

export function useNameTables(): NameTables {
  return {
    establishments: useRowsWithDeleted('establishments'),
    equipment: useRowsWithDeleted('equipment'),
    suppliers: useRowsWithDeleted('suppliers'),
  };
}
