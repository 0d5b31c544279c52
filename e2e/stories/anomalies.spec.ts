import { buildAnomaly } from '../../test-utils/factories/anomalies';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { openAnomaly, submitAction } from '../steps/anomalies';
import { openKeypad, submitKeypad, submitReading, typeOnKeypad } from '../steps/temperatures';
import { expect, test } from '../support/fixtures';
import { pushRows } from '../support/TestEnvironment';

const TITLE = /Frigo viandes à 6,5/;

test('an anomaly without a corrective action cannot be closed', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const fridge = buildEquipment();
  await pushRows(manager, 'equipment', [fridge]);
  await pushRows(staff, 'tempReadings', [buildReading(fridge, { tempC: 6.5 })]);
  const phone = await environment.openPhone(manager);
  await openAnomaly(phone, TITLE);

  await phone.pressButton('Clôturer');

  await expect(phone.page.getByRole('alert')).toHaveText(
    'Ajoutez une action corrective avant de clôturer.',
  );
  expect(await manager.pullRows('anomalies')).toMatchObject([{ status: 'open' }]);
});

test('an offline alert is acted on, notified, rechecked and closed', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await pushRows(manager, 'equipment', [buildEquipment()]);
  const managerPhone = await environment.openPhone(manager);
  const staffPhone = await environment.openPhone(staff);

  await staffPhone.setOnline(false);
  await submitReading(staffPhone, 'Frigo viandes', '6,5');
  await expect(staffPhone.getText(/Prévenez votre responsable de vive voix/)).toBeVisible();
  await submitAction(staffPhone, 'Porte refermée');
  await openAnomaly(staffPhone, TITLE);
  await staffPhone.setOnline(true);

  const notification = managerPhone.page.getByRole('status', { name: 'Notification' });
  await expect(notification).toContainText(TITLE);
  await notification.click();
  await expect(managerPhone.getText('Porte refermée')).toBeVisible();

  await environment.setNow('2027-01-08T08:25:00.000Z');
  await staffPhone.pressButton('Recontrôler');
  await submitKeypad(staffPhone, '3,5');
  await expect(managerPhone.getText(/Recontrôle conforme à 3,5/)).toBeVisible();
  await managerPhone.pressButton('Clôturer');

  await expect(staffPhone.getText('Anomalie clôturée')).toBeVisible();
  expect(await manager.pullRows('anomalies')).toMatchObject([
    { status: 'closed', closedBy: manager.session.user.id },
  ]);
});

test('swiping the sheet down asks before it discards a description', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await pushRows(manager, 'equipment', [buildEquipment()]);
  const phone = await environment.openPhone(staff);
  await submitReading(phone, 'Frigo viandes', '6,5');
  await phone.pressButton('Porte refermée');

  await phone.getHeading('Action corrective').hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(177, 800, { steps: 10 });
  await phone.page.mouse.up();
  await phone.answerDialog('Continuer la saisie');

  await expect(phone.page.getByLabel('Description')).toHaveValue('Porte refermée');
});

test('a double tap that saves an alert leaves its sheet open', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await pushRows(manager, 'equipment', [buildEquipment()]);
  const phone = await environment.openPhone(staff);
  await openKeypad(phone, 'Frigo viandes');
  await typeOnKeypad(phone, '6,5');

  await phone.getButton('Enregistrer l’alerte').dblclick({ delay: 140 });
  await submitAction(phone, 'Porte refermée');

  await expect.poll(() => manager.pullRows('correctiveActions')).toHaveLength(1);
});

test('a double tap on a suggested phrase adds only that phrase', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await pushRows(manager, 'equipment', [buildEquipment()]);
  const phone = await environment.openPhone(staff);
  await submitReading(phone, 'Frigo viandes', '6,5');

  await phone.doubleTapButton('Porte refermée');

  await expect(phone.page.getByRole('textbox', { name: 'Description' })).toHaveValue(
    'Porte refermée',
  );
});

test('a double tap that saves an action leaves its anomaly open', async ({ environment }) => {
  const { manager } = await environment.createTeam();
  await pushRows(manager, 'anomalies', [buildAnomaly()]);
  const phone = await environment.openPhone(manager);
  await openAnomaly(phone, /Nuisibles/);
  await phone.pressButton('Ajouter une action');
  await phone.pressButton('Prestataire appelé');

  // This position is above « Clôturer ».
  await phone.doubleTapButton('Enregistrer l’action', { x: 200, y: 24 });
  await phone.pressButton(/^Autre action/);

  await expect(phone.getButton(/^Anomalie ouverte/)).toBeVisible();
});

test('the offline sheet shows its suggested phrases on a small phone', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await pushRows(manager, 'equipment', [buildEquipment()]);
  const phone = await environment.openPhone(staff);
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.setOnline(false);

  await submitReading(phone, 'Frigo viandes', '6,5');

  await expect(phone.getButton('Frigoriste appelé')).toBeInViewport({ ratio: 1 });
});
