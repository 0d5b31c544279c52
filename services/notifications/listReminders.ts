import sortBy from 'lodash/sortBy';
import {
  addDaysToDate,
  addMinutesToInstant,
  getBusinessDate,
  getBusinessDayEnd,
  type Instant,
  type IsoDate,
} from '../../domain/businessDay';
import type { Records } from '../../stores/recordsStore';
import { selectTimeZone } from '../selectors/establishment';
import { listCoolingReminders, listRecheckReminders } from './followUpReminders';
import type { Reminder } from './Reminder';
import { listCleaningReminders, listOilReminders, listRoundReminders } from './routineReminders';

/** Android allows 50 pending notifications and iOS 64. */
const MAX_REMINDER_COUNT = 48;
const MANAGER_LOOKAHEAD_DAYS = 2;
/** Android can deliver an inexact alarm this late, so a reminder stays listed for that long. */
const MAX_DELIVERY_DELAY_MINUTES = 60;

export interface Recipient {
  isManager: boolean;
  mutedKinds: string[];
  /** The last business date on which the app was in the foreground. */
  lastActiveDate: IsoDate | undefined;
}

/**
 * Returns the earliest reminders of the work left to do, in chronological order. Staff are reminded of
 * nothing that begins after lastActiveDate, so a background sync leaves their phone silent on a day off.
 */
export function listReminders(records: Records, recipient: Recipient, now: Instant): Reminder[] {
  const { rows } = records;
  const timeZone = selectTimeZone(rows);
  const today = getBusinessDate(now, timeZone);
  const lastDate = recipient.isManager
    ? addDaysToDate(today, MANAGER_LOOKAHEAD_DAYS)
    : recipient.lastActiveDate;
  const yesterday = addDaysToDate(today, -1);
  if (lastDate === undefined || lastDate < yesterday) {
    return [];
  }

  // Yesterday's late work can have a reminder after the business day has changed.
  const range = { from: yesterday, to: lastDate };
  const rangeEnd = getBusinessDayEnd(lastDate, timeZone);
  const earliestAt = addMinutesToInstant(now, -MAX_DELIVERY_DELAY_MINUTES);
  const reminders = [
    ...listCoolingReminders(rows, rangeEnd),
    ...listRecheckReminders(records, rangeEnd, now),
    ...listRoundReminders(rows, range, now),
    ...listOilReminders(rows, range),
    ...listCleaningReminders(rows, range, now),
  ].filter(({ at, kind }) => at > earliestAt && !recipient.mutedKinds.includes(kind));
  return sortBy(reminders, 'at').slice(0, MAX_REMINDER_COUNT);
}
