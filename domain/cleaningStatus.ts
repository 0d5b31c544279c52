import { addMinutesToInstant, type Instant } from './businessDay';
import type { CleaningStatus } from './enums';
import type { AuthoredRecord } from './recordRules';

export const MISSED_DELAY_MINUTES = 120;
const UNDO_WINDOW_MINUTES = 5;

/** The reasons for « Non faite » that settle an occurrence, so it never becomes missed. */
export const SETTLING_REASONS = ['Matériel non utilisé', 'Hors service'];

export type OccurrenceStatus = 'due' | 'overdue' | CleaningStatus;

/** What a user recorded at createdAt. A generated miss has neither doneAt nor reason. */
export interface CleaningEntry {
  doneAt: Instant | null;
  reason: string | null;
  createdAt: Instant;
}

/** Returns the last instant at which an occurrence due at dueAt can be done in time. */
export function getCleaningDeadline(dueAt: Instant): Instant {
  return addMinutesToInstant(dueAt, MISSED_DELAY_MINUTES);
}

/** Keeps only unaccented lowercase letters, so a typed `hors-service` equals `Hors service`. */
function normalizeReason(reason: string): string {
  return reason
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

export function isSettlingReason(reason: string | null): boolean {
  return reason !== null && SETTLING_REASONS.map(normalizeReason).includes(normalizeReason(reason));
}

/** Returns the status that a record stores for entry. */
export function getEntryStatus(dueAt: Instant, entry: CleaningEntry, now: Instant): CleaningStatus {
  const deadline = getCleaningDeadline(dueAt);
  if (entry.doneAt !== null) {
    return entry.doneAt > deadline ? 'missed' : 'done';
  }
  const evaluatedAt = isSettlingReason(entry.reason) ? entry.createdAt : now;
  return entry.reason === null || evaluatedAt > deadline ? 'missed' : 'not_done';
}

/** Decides the status of an occurrence, on phones and on the server. */
export function getOccurrenceStatus(
  dueAt: Instant,
  entry: CleaningEntry | null,
  now: Instant,
): OccurrenceStatus {
  if (entry) {
    return getEntryStatus(dueAt, entry, now);
  }
  if (now > getCleaningDeadline(dueAt)) {
    return 'missed';
  }
  return now > dueAt ? 'overdue' : 'due';
}

/** Returns true while userId can remove their own entry without a reason or a visible audit entry. */
export function canUndoEntry(record: AuthoredRecord, userId: string, now: Instant): boolean {
  return (
    record.userId === userId && now <= addMinutesToInstant(record.createdAt, UNDO_WINDOW_MINUTES)
  );
}
