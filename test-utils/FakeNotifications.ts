import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../device/notifications';
import { PressDispatcher } from '../device/PressDispatcher';
import type { RouteTarget } from '../navigation/types';

/** Holds the permission and the schedule. Displayed alerts are recorded by RecordingPushService. */
export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system prompt. */
  permissionAnswer: NotificationPermission = 'granted';
  hasExactAlarms = true;
  alarmSettingsOpenCount = 0;
  schedule: ScheduledNotification[] = [];
  private readonly presses = new PressDispatcher();

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = this.permissionAnswer;
  }

  async canScheduleExactAlarms() {
    return this.hasExactAlarms;
  }

  async openAlarmSettings() {
    this.alarmSettingsOpenCount += 1;
  }

  async displayNotification() {}

  async replaceSchedule(schedule: ScheduledNotification[]) {
    this.schedule = this.permission === 'granted' ? schedule : [];
  }

  async cancelAllNotifications() {
    this.schedule = [];
  }

  addPressListener(listener: (target: RouteTarget) => void) {
    return this.presses.addListener(listener);
  }

  pressNotification({ target }: { target: RouteTarget }) {
    this.presses.dispatchPress(target);
  }
}
