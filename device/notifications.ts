import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import type { RouteTarget } from '../navigation/types';
import { buildNotifeeNotification, CHANNELS, readTarget } from './notifeeNotification';
import { PressDispatcher } from './PressDispatcher';

export interface LocalNotification {
  /** A notification replaces the one that has the same id. */
  id: string;
  title: string;
  body: string;
  /** The route that a press opens. */
  target: RouteTarget;
}

export interface ScheduledNotification extends LocalNotification {
  /** The delivery time on the phone's own clock. */
  timeMs: number;
}

/** 'blocked' means that only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Resolves false when Android may deliver scheduled notifications late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
  /** Does nothing without the permission. */
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Cancels whatever is not in schedule. A past entry is not created, but stays if it is still pending. */
  replaceSchedule(schedule: ScheduledNotification[]): Promise<void>;
  /** Removes the scheduled and the displayed notifications. */
  cancelAllNotifications(): Promise<void>;
  /** Also reports a press that preceded the call, such as the one that started the app. */
  addPressListener(listener: (target: RouteTarget) => void): () => void;
}

class NativeNotifications implements Notifications {
  /** Android reports a permanent refusal only in the result of a request. */
  private wasRequestBlocked = false;
  /** Starts empty in each process, because a force stop clears Android's alarms unknown to notifee. */
  private scheduledKeys = new Set<string>();
  private readonly pressedIds = new Set<string | undefined>();
  private readonly presses = new PressDispatcher();

  constructor() {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(async event => this.handleEvent(event));
  }

  async getPermission(): Promise<NotificationPermission> {
    const { status } = await checkNotifications();
    if (status === 'denied') {
      return this.wasRequestBlocked ? 'blocked' : 'requestable';
    }
    return status === 'granted' || status === 'limited' ? 'granted' : 'blocked';
  }

  async requestPermission(): Promise<void> {
    const { status } = await requestNotifications(['alert', 'sound']);
    this.wasRequestBlocked = status === 'blocked';
  }

  async canScheduleExactAlarms(): Promise<boolean> {
    const { android } = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
  }

  openAlarmSettings(): Promise<void> {
    return notifee.openAlarmPermissionSettings();
  }

  async displayNotification(notification: LocalNotification): Promise<void> {
    if ((await this.getPermission()) === 'granted') {
      await notifee.createChannel(CHANNELS.alerts);
      await notifee.displayNotification(buildNotifeeNotification(notification, CHANNELS.alerts));
    }
  }

  async replaceSchedule(schedule: ScheduledNotification[]): Promise<void> {
    const pendingIds = await notifee.getTriggerNotificationIds();
    await notifee.cancelTriggerNotifications(
      pendingIds.filter(id => !schedule.some(notification => notification.id === id)),
    );
    const previousKeys = this.scheduledKeys;
    this.scheduledKeys = new Set();
    if ((await this.getPermission()) !== 'granted') {
      return;
    }
    // notifee silently drops an exact alarm that Android does not permit.
    const alarmType = (await this.canScheduleExactAlarms())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createChannel(CHANNELS.reminders);
    for (const notification of schedule) {
      const key = JSON.stringify([notification, alarmType]);
      if (!previousKeys.has(key) && notification.timeMs > Date.now()) {
        await notifee.createTriggerNotification(
          buildNotifeeNotification(notification, CHANNELS.reminders),
          {
            type: TriggerType.TIMESTAMP,
            timestamp: notification.timeMs,
            alarmManager: { type: alarmType },
          },
        );
      }
      this.scheduledKeys.add(key);
    }
  }

  cancelAllNotifications(): Promise<void> {
    this.scheduledKeys.clear();
    return notifee.cancelAllNotifications();
  }

  addPressListener(listener: (target: RouteTarget) => void): () => void {
    notifee.getInitialNotification().then(initial => this.handlePress(initial?.notification));
    return this.presses.addListener(listener);
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      this.handlePress(detail.notification);
    } else if (type === EventType.DELIVERED) {
      this.pressedIds.delete(detail.notification?.id);
    }
  }

  /** A press that starts the app can arrive twice: as an event and as the initial notification. */
  private handlePress(notification: Notification | undefined): void {
    if (notification && !this.pressedIds.has(notification.id)) {
      this.pressedIds.add(notification.id);
      this.presses.dispatchPress(readTarget(notification));
    }
  }
}

/** Call it while the entry module loads: notifee needs its background handler before any event. */
export function createNotifications(): Notifications {
  return new NativeNotifications();
}
