import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { openSettings } from '../steps/settings';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { pushRows } from '../support/TestEnvironment';

async function restartWithPermissions(phone: Phone, permissions: Record<string, string>) {
  await phone.page.evaluate(values => Object.assign(localStorage, values), permissions);
  await phone.restartApp();
}

test('notifications of a manager', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const fridge = buildEquipment({
    name: 'Chambre froide positive des viandes et volailles du sous-sol',
  });
  await pushRows(manager, 'equipment', [fridge]);
  const phone = await environment.openPhone(manager);

  await restartWithPermissions(phone, { notificationPermission: 'requestable' });
  await openSettings(phone, /^Notifications/);
  await captureScreen(phone, 'notifications-permission');

  await phone.pressButton('Activer les notifications');
  await phone.answerDialog('Autoriser');
  await phone.pressButton('Retour');
  await pushRows(staff, 'tempReadings', [buildReading(fridge, { tempC: 6.5 })]);
  await phone.page.getByRole('status', { name: 'Notification' }).waitFor();
  await captureScreen(phone, 'notifications-banner');

  // The test server has no mail server.
  await phone.page.route('**/notification-settings', route =>
    route.fulfill({ json: { isEmailAvailable: true, isEmailEnabled: true } }),
  );
  await phone.restartApp();
  await openSettings(phone, /^Notifications/);
  await captureScreen(phone, 'notifications-settings', 'Notifications autorisées');

  await phone.page.unrouteAll();
  await phone.setOnline(false);
  await restartWithPermissions(phone, { notificationPermission: 'blocked' });
  await openSettings(phone, /^Notifications/);
  await captureScreen(phone, 'notifications-blocked-offline', 'Notifications bloquées');
  await phone.pressButton('Retour');
  await captureScreen(
    phone,
    'settings-offline-notifications-blocked',
    'Désactivées sur ce téléphone',
  );
});

test('notifications of a staff member', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await pushRows(manager, 'equipment', [buildEquipment()]);
  const phone = await environment.openPhone(staff);

  await restartWithPermissions(phone, { alarmPermission: 'blocked' });
  await openSettings(phone, /^Notifications/);
  await captureScreen(phone, 'notifications-staff-inexact-alarms', 'Les rappels peuvent arriver');

  await restartWithPermissions(phone, { notificationPermission: 'requestable' });
  await phone.getButton('Activer les notifications').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'notifications-prompt');
});
