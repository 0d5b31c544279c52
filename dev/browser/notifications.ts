import type { Notifications } from '../../device/notifications';

export function createBrowserNotifications(): Notifications {
  return {
    async displayNotification({ title, body }) {
      console.info(title, body);
    },
  };
}
