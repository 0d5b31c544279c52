import {
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import { Platform } from 'react-native';
import type { RouteTarget } from '../navigation/types';
import { colors } from '../theme/tokens';
import type { LocalNotification } from './notifications';

const CHANNEL_OPTIONS = { importance: AndroidImportance.HIGH, sound: 'default' };

export const CHANNELS = {
  alerts: { id: 'alerts', name: 'Anomalies', ...CHANNEL_OPTIONS },
  reminders: { id: 'reminders', name: 'Rappels', ...CHANNEL_OPTIONS },
};

/** On Android, notifee parses the title and the body as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

export function buildNotifeeNotification(
  { id, title, body, target }: LocalNotification,
  channel: AndroidChannel,
): Notification {
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { target: JSON.stringify(target) },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: colors.primary,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
      // Without pressAction, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export function readTarget(notification: Notification): RouteTarget {
  return JSON.parse(String(notification.data?.target));
}
