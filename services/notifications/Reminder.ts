import type { LocalNotification } from '../../device/notifications';
import type { Instant } from '../../domain/businessDay';

export type ReminderKind = 'round' | 'recheck' | 'cooling' | 'oil' | 'cleaning';
export type NotificationKind = 'anomaly' | ReminderKind;

/** Its text asks the user to check, because the work may have been done since the phone last synced. */
export interface Reminder extends LocalNotification {
  kind: ReminderKind;
  at: Instant;
}
