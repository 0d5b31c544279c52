import type { AuditEntry } from '../api/types';
import type { PendingOp } from '../sync/pendingOp';

/** An audit entry, or its preview for an unsent operation, in which case receivedAt is null. */
export type AuditEvent = Omit<AuditEntry, 'establishmentId' | 'revision' | 'receivedAt'> & {
  receivedAt: string | null;
  /** True on the preview of an operation that the server refused. */
  isRefused?: boolean;
};

/** Returns the edits and deletions of queue that entries does not contain yet. */
export function listUnsentAuditEvents(
  queue: PendingOp[],
  entries: AuditEntry[],
  userId: string,
): AuditEvent[] {
  return queue
    .filter(
      ({ id, action }) =>
        (action === 'edit' || action === 'delete') && !entries.some(entry => entry.id === id),
    )
    .map(({ id, table, action, payload, before, editReason, createdAt, errorCode }) => ({
      id,
      recordType: table,
      recordId: payload.id,
      action,
      isSuperseded: false,
      userId,
      at: createdAt,
      receivedAt: null,
      isRefused: errorCode !== null,
      reason: editReason,
      before,
      after: payload,
    }));
}
