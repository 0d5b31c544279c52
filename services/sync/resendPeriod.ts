import { minutesInDay } from 'date-fns/constants';
import { addMinutesToInstant, type Instant } from '../../domain/businessDay';

/** How long a phone keeps what the server has acknowledged, and waits for other phones after a restore. */
const RESEND_PERIOD_DAYS = 7;

export function isWithinResendPeriod(startedAt: Instant, now: Instant): boolean {
  return now <= addMinutesToInstant(startedAt, RESEND_PERIOD_DAYS * minutesInDay);
}
