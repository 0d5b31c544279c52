import { act, screen } from '@testing-library/react-native';
import { buildAnomaly } from '../test-utils/factories/anomalies';
import { buildCleaningTask } from '../test-utils/factories/cleaning';
import { flushUpdates, pressButton } from '../test-utils/interactions';
import { renderApp } from '../test-utils/renderApp';
import { openSettings } from '../test-utils/steps/settings';

async function pressNotification(device, notification) {
  await act(async () => device.notifications.pressNotification(notification));
  await flushUpdates();
}

const anomaly = buildAnomaly();

it('opens the anomaly of an alert', async () => {
  const { device, receiveRows } = await renderApp();
  await receiveRows({ anomalies: [anomaly] });

  await pressNotification(device, device.push.shownAlerts[0]);

  expect(screen.getByRole('heading', { name: 'Anomalie' })).toBeOnTheScreen();
});

it('opens its target when it started the app', async () => {
  const target = { name: 'AnomalyDetail', params: { anomalyId: anomaly.id } };

  await renderApp({
    anomalies: [anomaly],
    configureDevice: device => device.notifications.pressNotification({ target }),
  });

  expect(screen.getByRole('heading', { name: 'Anomalie' })).toBeOnTheScreen();
});

it('does not stack a screen that is already open', async () => {
  const { device, receiveRows } = await renderApp();
  await receiveRows({ anomalies: [anomaly] });
  await pressNotification(device, device.push.shownAlerts[0]);

  await pressNotification(device, device.push.shownAlerts[0]);
  await pressButton('Retour');

  expect(screen.getByRole('tab', { name: 'Accueil' })).toBeSelected();
});

it('returns from a nested screen to the tab of a reminder', async () => {
  const { device, advanceMinutes } = await renderApp({ cleaningTasks: [buildCleaningTask()] });
  await advanceMinutes(1);
  await openSettings();

  await pressNotification(device, device.notifications.schedule[0]);

  expect(screen.getByRole('tab', { name: 'Nettoyage' })).toBeSelected();
});

it('opens the tab of a reminder that restarts the app', async () => {
  const { device, advanceMinutes, restartApp } = await renderApp({
    cleaningTasks: [buildCleaningTask()],
  });
  await advanceMinutes(1);

  const restart = restartApp();
  device.notifications.pressNotification(device.notifications.schedule[0]);
  await restart;

  expect(screen.getByRole('tab', { name: 'Nettoyage' })).toBeSelected();
});
