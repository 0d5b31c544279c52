import { addMinutesToInstant, type Instant } from './businessDay';
import type { Role } from './enums';

const STAFF_EDIT_WINDOW_MINUTES = 24 * 60;
const LATE_ENTRY_THRESHOLD_MINUTES = 15;

export interface AuthoredRecord {
  userId: string | null;
  createdAt: Instant;
}

export type EditRestriction = 'not_author' | 'edit_window_expired';

/** Returns why user may not edit or delete record at now, or null when it is allowed. */
export function getEditRestriction(
  record: AuthoredRecord,
  user: { id: string; role: Role },
  now: Instant,
): EditRestriction | null {
  if (user.role === 'manager') {
    return null;
  }
  if (record.userId !== user.id) {
    return 'not_author';
  }
  return now > addMinutesToInstant(record.createdAt, STAFF_EDIT_WINDOW_MINUTES)
    ? 'edit_window_expired'
    : null;
}

/** Returns true for a « Saisie différée »: recordedAt precedes createdAt by more than 15 minutes. */
export function isLateEntry(recordedAt: Instant, createdAt: Instant): boolean {
  return addMinutesToInstant(recordedAt, LATE_ENTRY_THRESHOLD_MINUTES) < createdAt;
}
