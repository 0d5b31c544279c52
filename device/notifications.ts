import notifee, { AndroidImportance } from '@notifee/react-native';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
}

export interface Notifications {
  displayNotification(notification: LocalNotification): Promise<void>;
}

export function createNotifications(): Notifications {
  return {
    async displayNotification(notification) {
      const channelId = await notifee.createChannel({
        id: 'alerts',
        name: 'Alertes',
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        ...notification,
        android: { channelId, pressAction: { id: 'default' } },
      });
    },
  };
}
