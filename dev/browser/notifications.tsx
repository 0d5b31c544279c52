import { createRoot } from 'react-dom/client';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../../device/notifications';
import { PressDispatcher } from '../../device/PressDispatcher';
import { browserClock } from './clock';
import { browserDialogs } from './dialogs';
import NotificationBanner from './NotificationBanner';

const BANNER_DURATION_MS = 6000;

/** The end-to-end tests store another value to show the screens without the permission. */
async function getPermission(): Promise<NotificationPermission> {
  const permission = localStorage.getItem('notificationPermission');
  return permission === 'requestable' || permission === 'blocked' ? permission : 'granted';
}

async function requestPermission(): Promise<void> {
  const isGranted = await browserDialogs.requestConfirmation({
    title: 'Autoriser les notifications ?',
    message: 'Impec souhaite vous envoyer des notifications.',
    confirmLabel: 'Autoriser',
    cancelLabel: 'Refuser',
  });
  localStorage.setItem('notificationPermission', isGranted ? 'granted' : 'blocked');
}

export function createBrowserNotifications(): Notifications {
  const presses = new PressDispatcher();
  const bannerList = document.body.appendChild(document.createElement('div'));
  bannerList.id = 'notifications';
  let timerCancellations: (() => void)[] = [];

  async function displayNotification({ title, body, target }: LocalNotification): Promise<void> {
    if ((await getPermission()) !== 'granted') {
      return;
    }
    const container = bannerList.appendChild(document.createElement('div'));
    const root = createRoot(container);
    const cancelTimer = browserClock.startTimer(closeBanner, BANNER_DURATION_MS);

    function closeBanner(): void {
      cancelTimer();
      root.unmount();
      container.remove();
    }

    function openTarget(): void {
      closeBanner();
      presses.dispatchPress(target);
    }

    root.render(<NotificationBanner title={title} body={body} onPress={openTarget} />);
  }

  async function replaceSchedule(schedule: ScheduledNotification[]): Promise<void> {
    const nowMs = browserClock.getTime();
    timerCancellations.forEach(cancelTimer => cancelTimer());
    timerCancellations = schedule
      .filter(notification => notification.timeMs > nowMs)
      .map(notification =>
        browserClock.startTimer(
          () => displayNotification(notification),
          notification.timeMs - nowMs,
        ),
      );
  }

  return {
    getPermission,
    requestPermission,
    canScheduleExactAlarms: async () => localStorage.getItem('alarmPermission') !== 'blocked',
    openAlarmSettings: async () => localStorage.removeItem('alarmPermission'),
    displayNotification,
    replaceSchedule,
    cancelAllNotifications: () => replaceSchedule([]),
    addPressListener: listener => presses.addListener(listener),
  };
}
