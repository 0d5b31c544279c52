import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const target = { name: 'AnomalyDetail', params: { anomalyId: 'temperature:1' } };
const alert = { id: 'alert', title: 'Frigo <b> & bar', body: '6,5', target };
const reminder = { ...alert, id: 'reminder', timeMs: 2000 };
const pressedNotification = { id: 'alert', data: { target: JSON.stringify(target) } };
const pressEvent = { type: EventType.PRESS, detail: { notification: pressedNotification } };
let notifications;

function setAlarmSetting(alarm) {
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });
}

async function collectPresses() {
  const targets = [];
  notifications.addPressListener(pressedTarget => targets.push(pressedTarget));
  await jest.advanceTimersByTimeAsync(0);
  return targets;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(1000);
  checkNotifications.mockResolvedValue({ status: 'granted' });
  notifee.getTriggerNotificationIds.mockResolvedValue([]);
  notifee.getInitialNotification.mockResolvedValue(null);
  setAlarmSetting(AndroidNotificationSetting.ENABLED);
  notifications = createNotifications();
});

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
])('maps the permission status %s to %s', async (status, expectedPermission) => {
  checkNotifications.mockResolvedValue({ status });

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

it('remembers a block that only the request reported', async () => {
  checkNotifications.mockResolvedValue({ status: 'denied' });
  requestNotifications.mockResolvedValue({ status: 'blocked' });

  await notifications.requestPermission();

  expect(await notifications.getPermission()).toBe('blocked');
});

it.each([
  ['android', 'Frigo &lt;b&gt; &amp; bar'],
  ['ios', 'Frigo <b> & bar'],
])('passes the title on %s as %s', async (platform, expectedTitle) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await notifications.displayNotification(alert);

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(expectedTitle);
});

it.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s, schedules with %s', async (setting, expectedType) => {
  setAlarmSetting(AndroidNotificationSetting[setting]);

  await notifications.replaceSchedule([reminder]);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: 2000,
    alarmManager: { type: AlarmType[expectedType] },
  });
});

it('creates no trigger in the past', async () => {
  await notifications.replaceSchedule([{ ...reminder, timeMs: 1000 }]);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it('creates an unchanged trigger once', async () => {
  await notifications.replaceSchedule([reminder]);
  await notifications.replaceSchedule([reminder]);

  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
});

it('creates a trigger again after it was cancelled', async () => {
  await notifications.replaceSchedule([reminder]);
  await notifications.replaceSchedule([]);
  await notifications.replaceSchedule([reminder]);

  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(2);
});

it('creates no trigger without the permission', async () => {
  checkNotifications.mockResolvedValue({ status: 'blocked' });

  await notifications.replaceSchedule([reminder]);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it('cancels only the triggers that left the schedule', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue(['reminder', 'obsolete']);

  await notifications.replaceSchedule([reminder]);

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith(['obsolete']);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async method => {
  notifee[method].mock.lastCall[0](pressEvent);

  expect(await collectPresses()).toEqual([target]);
});

it('reports the press that started the app', async () => {
  notifee.getInitialNotification.mockResolvedValue(pressEvent.detail);

  expect(await collectPresses()).toEqual([target]);
});

it('reports once a press that arrives through both routes', async () => {
  notifee.getInitialNotification.mockResolvedValue(pressEvent.detail);
  notifee.onBackgroundEvent.mock.lastCall[0](pressEvent);

  expect(await collectPresses()).toEqual([target]);
});

it('ignores a dismissal', async () => {
  notifee.onForegroundEvent.mock.lastCall[0]({ ...pressEvent, type: EventType.DISMISSED });

  expect(await collectPresses()).toEqual([]);
});
