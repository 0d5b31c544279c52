import type { Instant } from '@domain/businessDay';
import { getEditRestriction, type AuthoredRecord } from '@domain/recordRules';
import { ApiError } from '../common/api-error';
import type { User } from '../users/entities/user.entity';
import type { SyncedRow } from './entities/synced-row.entity';
import type { RowWrite } from './table-handler';

export function assertManager(user: User): void {
  if (user.role !== 'manager') {
    throw new ApiError('MANAGER_REQUIRED', `role must be manager, received ${user.role}`);
  }
}

/** Allows any creation. An edit or a deletion needs a manager, or the author within 24 hours. */
export function assertCanEdit({
  current,
  user,
  writtenAt,
}: RowWrite<AuthoredRecord, unknown>): void {
  const restriction = current && getEditRestriction(current, user, writtenAt);
  if (restriction === 'not_author') {
    throw new ApiError('NOT_AUTHOR', `user ${user.id} is not the author of the record`);
  }
  if (restriction === 'edit_window_expired') {
    throw new ApiError(
      'EDIT_WINDOW_EXPIRED',
      `createdAt ${writtenAt} is more than 24 hours after the record's creation`,
    );
  }
}

export function precedesLastWrite(writtenAt: Instant, current: SyncedRow): boolean {
  return current.updatedAt !== null && writtenAt < current.updatedAt;
}

export function getReferencedRow<Row>(
  rowsById: Map<string, Row>,
  fieldName: string,
  id: string,
): Row {
  const row = rowsById.get(id);
  if (!row) {
    throw new ApiError(
      'UNKNOWN_REFERENCE',
      `${fieldName} ${id} does not exist in this establishment`,
    );
  }
  return row;
}

/** Returns instant, or maximum when instant is later. */
export function capInstant(instant: Instant, maximum: Instant): Instant {
  return instant > maximum ? maximum : instant;
}
