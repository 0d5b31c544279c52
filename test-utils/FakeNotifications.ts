import type { Notifications } from '../device/notifications';

export class FakeNotifications implements Notifications {
  async displayNotification() {}
}
