import { randomUUID } from 'node:crypto';
import type { WriteTransaction } from '../sync/write-transaction';
import type { User } from '../users/entities/user.entity';

/**
 * Audits an event that concerns the credentials of user, whose row it leaves unchanged. reason is
 * French text for the audit log; actorId is null for the operator.
 */
export function auditAccountEvent(
  transaction: WriteTransaction,
  user: User,
  reason: string,
  actorId: string | null,
): void {
  transaction.addAuditEntry({
    id: randomUUID(),
    recordType: 'users',
    recordId: user.id,
    action: 'edit',
    isSuperseded: false,
    userId: actorId,
    at: transaction.now,
    reason,
    before: user,
    after: user,
  });
}
