import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import type { AuditAction } from '../../domain/enums';
import type { WritableTable } from '../../domain/tables';
import { listUnsentAuditEvents, type AuditEvent } from '../../services/selectors/audit';
import { usePagedHistory } from '../useHistory';
import { useQueue } from '../useRows';
import { useUserServices } from '../useServices';

/** filter must be memoized. */
function useMatchingEvents(filter: { key: string; isMatch: (event: AuditEvent) => boolean }) {
  const { userId } = useUserServices();
  const queue = useQueue();
  const { rows, ...history } = usePagedHistory('auditEntries', filter);
  const events = useMemo(() => {
    // orderBy is stable, so events with the same `at` keep this newest-first order.
    const eventsByArrival = [
      ...listUnsentAuditEvents(queue, rows, userId).filter(filter.isMatch).reverse(),
      ...orderBy(rows, 'revision', 'desc'),
    ];
    return orderBy(eventsByArrival, 'at', 'desc');
  }, [queue, rows, userId, filter]);
  return { ...history, events };
}

/** Returns the edits, deletions and withdrawals of one row, newest first. */
export function useAuditEvents(table: WritableTable, recordId: string) {
  const filter = useMemo(
    () => ({
      key: `${table}/${recordId}`,
      isMatch: (event: AuditEvent) => event.recordType === table && event.recordId === recordId,
    }),
    [table, recordId],
  );
  return useMatchingEvents(filter);
}

/** Returns the events of all rows, newest first, by pages. A null action matches every event. */
export function useAuditLog(action: AuditAction | null) {
  const filter = useMemo(
    () => ({
      key: `action/${action}`,
      isMatch: (event: AuditEvent) => action === null || event.action === action,
    }),
    [action],
  );
  return useMatchingEvents(filter);
}
