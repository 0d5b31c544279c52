import { act, screen } from '@testing-library/react-native';
import { buildAnomaly } from '../../test-utils/factories/anomalies';
import { buildCleaningTask } from '../../test-utils/factories/cleaning';
import { pressButton, toggleSwitch } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { openSettings } from '../../test-utils/steps/settings';

const EMAIL_LABEL = 'Anomalies par e-mail';

function renderPhone({ notifications = {}, isEmailAvailable = true, ...options } = {}) {
  const settings = { isEmailAvailable, isEmailEnabled: true };
  return renderApp({
    ...options,
    configureDevice(device, server) {
      Object.assign(device.notifications, notifications);
      server.routes['GET /notification-settings'] = () => settings;
      server.routes['PUT /notification-settings'] = ({ getBody }) =>
        Object.assign(settings, getBody());
    },
  });
}

function openNotificationSettings() {
  return openSettings(/^Notifications/);
}

describe('prompt on Home', () => {
  const notifications = { permission: 'requestable' };

  it.each(['granted', 'requestable'])('disappears after the answer %s', async permissionAnswer => {
    await renderPhone({ role: 'staff', notifications: { ...notifications, permissionAnswer } });

    await pressButton('Activer les notifications');

    expect(screen.queryByText('N’oubliez aucun contrôle')).toBeNull();
  });

  it('stays dismissed after a restart', async () => {
    const { restartApp } = await renderPhone({ role: 'staff', notifications });

    await pressButton('Masquer ce conseil');
    await restartApp();

    expect(screen.queryByText('N’oubliez aucun contrôle')).toBeNull();
  });

  it('schedules the reminders as soon as the permission is granted', async () => {
    const cleaningTasks = [buildCleaningTask()];
    const { device } = await renderPhone({ role: 'staff', notifications, cleaningTasks });

    await pressButton('Activer les notifications');

    expect(device.notifications.schedule).toHaveLength(2);
  });
});

describe('settings', () => {
  it('links to the system settings after a refusal', async () => {
    const { device } = await renderPhone({
      notifications: { permission: 'requestable', permissionAnswer: 'blocked' },
    });
    await openNotificationSettings();

    await pressButton('Activer les notifications');
    await pressButton('Ouvrir les réglages du téléphone');

    expect(device.systemSettingsOpenCount).toBe(1);
  });

  it('says in Settings that notifications are blocked', async () => {
    await renderPhone({ notifications: { permission: 'blocked' } });

    await openSettings();

    expect(screen.getByText('Désactivées sur ce téléphone')).toBeOnTheScreen();
  });

  it('shows a permission granted in the system settings', async () => {
    const { device } = await renderPhone({ notifications: { permission: 'blocked' } });
    await openNotificationSettings();

    device.notifications.permission = 'granted';
    await act(async () => device.enterForeground());

    expect(await screen.findByText('Notifications autorisées')).toBeOnTheScreen();
  });

  it('links to the alarm settings when exact alarms are denied', async () => {
    const { device } = await renderPhone({ notifications: { hasExactAlarms: false } });
    await openNotificationSettings();

    await pressButton('Autoriser les alarmes');

    expect(device.notifications.alarmSettingsOpenCount).toBe(1);
  });

  it('shows no alert once anomalies are turned off', async () => {
    const { device, receiveRows } = await renderPhone();
    await openNotificationSettings();

    await toggleSwitch('Nouvelles anomalies');
    await receiveRows({ anomalies: [buildAnomaly()] });

    expect(device.push.shownAlerts).toEqual([]);
  });

  it('cancels the reminders of a kind that is turned off', async () => {
    const { device, advanceMinutes } = await renderPhone({ cleaningTasks: [buildCleaningTask()] });
    await advanceMinutes(1);
    await openNotificationSettings();

    await toggleSwitch('Nettoyage');
    await advanceMinutes(1);

    expect(device.notifications.schedule).toEqual([]);
  });

  it('offers staff the five reminders and no alert', async () => {
    await renderPhone({ role: 'staff' });

    await openNotificationSettings();

    expect(screen.getAllByRole('switch')).toHaveLength(5);
  });

  it('turns e-mail off on the server', async () => {
    const { restartApp } = await renderPhone();
    await openNotificationSettings();

    await toggleSwitch(EMAIL_LABEL);
    await restartApp();
    await openNotificationSettings();

    expect(screen.getByRole('switch', { name: EMAIL_LABEL })).not.toBeChecked();
  });

  it('explains an e-mail change that fails offline', async () => {
    const { setOnline } = await renderPhone();
    await openNotificationSettings();
    await setOnline(false);

    await toggleSwitch(EMAIL_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(/serveur est injoignable/);
  });

  it('loads the e-mail setting on a retry', async () => {
    const { setOnline } = await renderPhone();
    await setOnline(false);
    await openNotificationSettings();
    await setOnline(true);

    await pressButton('Réessayer');

    expect(screen.getByRole('switch', { name: EMAIL_LABEL })).toBeChecked();
  });

  it('disables e-mail when the server cannot send any', async () => {
    await renderPhone({ isEmailAvailable: false });

    await openNotificationSettings();

    expect(screen.getByRole('switch', { name: EMAIL_LABEL })).toBeDisabled();
  });
});
