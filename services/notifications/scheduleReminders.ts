import round from 'lodash/round';
import type { UserContext } from '../../bootstrap/loadUserContext';
import { getBusinessDate, type IsoDate } from '../../domain/businessDay';
import { selectTimeZone } from '../selectors/establishment';
import { listReminders } from './listReminders';
import { getNotificationPreferences } from './notificationPreferences';

const LAST_ACTIVE_DATE_KEY = 'lastActiveDate';

/** Replaces the phone's scheduled notifications with the user's current reminders. */
export async function scheduleReminders(context: UserContext): Promise<void> {
  const { clock, device, recordsStore, userStorage } = context;
  const storedDate = await userStorage.readValue<IsoDate>(LAST_ACTIVE_DATE_KEY);
  const records = recordsStore.getState();
  const now = clock.getNow();
  // Rounded to the second, so that an unchanged reminder keeps the same timeMs.
  const clockOffsetMs = round(Date.parse(now) - device.clock.getTime(), -3);
  const lastActiveDate = device.lifecycle.isInForeground()
    ? getBusinessDate(now, selectTimeZone(records.rows))
    : storedDate;

  const recipient = { ...getNotificationPreferences(context), lastActiveDate };
  await device.notifications.replaceSchedule(
    listReminders(records, recipient, now).map(({ kind, at, ...notification }) => ({
      ...notification,
      timeMs: Date.parse(at) - clockOffsetMs,
    })),
  );
  if (lastActiveDate !== storedDate) {
    await userStorage.writeValues({ [LAST_ACTIVE_DATE_KEY]: lastActiveDate });
  }
}
