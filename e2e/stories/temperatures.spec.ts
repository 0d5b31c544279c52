import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/testLogins';
import {
  buildEquipment,
  buildFreezer,
  buildReading,
} from '../../test-utils/factories/temperatures';
import {
  openEquipmentHistory,
  submitCorrection,
  submitKeypad,
  submitReading,
  typeOnKeypad,
} from '../steps/temperatures';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { pushRows, type TestEnvironment } from '../support/TestEnvironment';

const fridge = buildEquipment({ sortOrder: 1 });
const ALERT_TITLE = /Frigo viandes à 6,5\s°C/;

async function createKitchen(environment: TestEnvironment, equipment = [fridge]) {
  const team = await environment.createTeam();
  await pushRows(team.manager, 'equipment', equipment);
  return team;
}

async function fillAccount(phone: Phone, displayName: string) {
  await phone.fillField('Votre nom', displayName);
  await phone.fillField('Adresse e-mail', `${randomUUID()}@impec.test`);
  await phone.fillField('Mot de passe', TEST_PASSWORD);
}

async function expectNotifiedAnomaly(phone: Phone) {
  await expect(phone.page.getByRole('status', { name: 'Notification' })).toContainText(ALERT_TITLE);
  await phone.openTab('Plus');
  await phone.pressButton(/^Anomalies/);
  await expect(phone.getButton(/^Frigo viandes/)).toContainText(ALERT_TITLE);
}

async function openReadingDetail(phone: Phone) {
  await openEquipmentHistory(phone, 'Frigo viandes');
  await phone.pressButton(/^3,0\s°C/);
}

test('a reading of 6,5 is an alert that opens an anomaly and notifies the manager', async ({
  environment,
}) => {
  const { manager, staff } = await createKitchen(environment);
  const managerPhone = await environment.openPhone(manager);
  const staffPhone = await environment.openPhone(staff);

  await submitReading(staffPhone, 'Frigo viandes', '6,5');

  await expectNotifiedAnomaly(managerPhone);
  expect(await manager.pullRows('tempReadings')).toMatchObject([{ tempC: 6.5, status: 'alert' }]);
});

test('a reading of 3,0 is compliant and opens no anomaly', async ({ environment }) => {
  const { manager, staff } = await createKitchen(environment);
  const managerPhone = await environment.openPhone(manager);
  const staffPhone = await environment.openPhone(staff);

  await submitReading(staffPhone, 'Frigo viandes', '3,0');

  await managerPhone.openTab('Températures');
  await expect(managerPhone.getButton(/^Frigo viandes, 3,0\s°C, Conforme/)).toBeVisible();
  expect(await manager.pullRows('anomalies')).toEqual([]);
});

test('staff cannot edit a reading that they created 25 hours ago', async ({ environment }) => {
  const { staff } = await createKitchen(environment);
  await pushRows(staff, 'tempReadings', [
    buildReading(fridge, { takenAt: '2027-01-07T07:00:00.000Z' }),
  ]);
  const phone = await environment.openPhone(staff);

  await openReadingDetail(phone);

  await expect(phone.getButton('Modifier')).toBeDisabled();
  await expect(phone.getText(/Cette saisie a plus de 24\sh/)).toBeVisible();
});

test('a round keeps its position after an alert', async ({ environment }) => {
  const saladette = buildEquipment({ name: 'Saladette', sortOrder: 2 });
  const { staff } = await createKitchen(environment, [
    fridge,
    saladette,
    buildFreezer({ sortOrder: 3 }),
  ]);
  const phone = await environment.openPhone(staff);
  await phone.openTab('Températures');

  await phone.pressButton('Commencer la tournée');
  await submitKeypad(phone, '3');
  await phone.getHeading('Saladette').waitFor();
  await submitKeypad(phone, '6,5');
  await phone.pressButton('Plus tard');
  await submitKeypad(phone, '21');

  await expect(phone.getText('3 relevés, 1 alerte.')).toBeVisible();
  await expect
    .poll(() => staff.pullRows('anomalies'))
    .toMatchObject([{ equipmentId: saladette.id }]);
});

test('an alert entered offline in a new kitchen reaches the manager after a restart', async ({
  environment,
}) => {
  const managerPhone = await environment.openPhone();
  await managerPhone.pressButton('Créer un compte');
  await managerPhone.fillField('Nom de l’établissement', 'Le Comptoir');
  await fillAccount(managerPhone, 'Camille');
  const firstPull = managerPhone.page.waitForResponse(/\/sync\?/);
  await managerPhone.pressButton('Créer l’établissement');
  const [{ inviteCode }] = (await (await firstPull).json()).changes.establishments;
  await managerPhone.openTab('Températures');
  await managerPhone.pressButton('Ajouter un équipement');
  await managerPhone.fillField('Nom', 'Frigo viandes');
  await managerPhone.pressButton('Enregistrer');

  const staffPhone = await environment.openPhone();
  await staffPhone.pressButton('Créer un compte');
  await staffPhone.selectRadio('J’ai un code');
  await staffPhone.fillField('Code d’invitation', inviteCode);
  await fillAccount(staffPhone, 'Yanis');
  await staffPhone.pressButton('Rejoindre l’équipe');
  await staffPhone.openTab('Températures');
  await staffPhone.getButton(/^Frigo viandes,/).waitFor();

  await staffPhone.setOnline(false);
  await submitReading(staffPhone, 'Frigo viandes', '6,5');
  await staffPhone.getHeading('Action corrective').waitFor();
  await staffPhone.restartApp();
  await staffPhone.openTab('Températures');
  await expect(staffPhone.getButton(/^Frigo viandes, 6,5\s°C, Alerte/)).toContainText(
    'En attente d’envoi',
  );
  await staffPhone.setOnline(true);

  await expectNotifiedAnomaly(managerPhone);
});

test('two phones that edit one reading offline converge and show both versions', async ({
  environment,
}) => {
  const { manager, staff } = await createKitchen(environment);
  await pushRows(staff, 'tempReadings', [buildReading(fridge)]);
  const staffPhone = await environment.openPhone(staff);
  const managerPhone = await environment.openPhone(manager);
  for (const [phone, keys] of [
    [staffPhone, '1'],
    [managerPhone, '2'],
  ] as const) {
    await openReadingDetail(phone);
    await phone.setOnline(false);
    await submitCorrection(phone, keys);
    await phone.getHeading('Historique des modifications').waitFor();
  }

  await managerPhone.setOnline(true);
  await expect.poll(() => manager.pullRows('tempReadings')).toMatchObject([{ tempC: 2 }]);
  await staffPhone.setOnline(true);

  for (const phone of [staffPhone, managerPhone]) {
    await expect(phone.getText(/1,0\s°C \(non retenu\), 2,0\s°C \(conservé\)/)).toBeVisible();
    await phone.pressButton('Retour');
    await expect(phone.getButton(/^2,0\s°C/)).toBeVisible();
  }
});

test.describe('a double tap in a round', () => {
  async function startRound(environment: TestEnvironment) {
    const { staff } = await createKitchen(environment, [fridge, buildFreezer({ sortOrder: 2 })]);
    const phone = await environment.openPhone(staff);
    await phone.pressButton(/^Tournée du matin/);
    return phone;
  }

  test('skips one unit', async ({ environment }) => {
    const phone = await startRound(environment);

    await phone.doubleTapButton('Passer');

    await expect(phone.getText('Tournée du matin · 2 sur 2')).toBeVisible();
  });

  test('does not submit the next unit’s empty form', async ({ environment }) => {
    const phone = await startRound(environment);
    await phone.pressButton('3');

    await phone.doubleTapButton('Enregistrer');

    await expect(phone.getText('Saisissez la température')).toBeVisible();
  });

  test('does not close the summary', async ({ environment }) => {
    const phone = await startRound(environment);
    await submitKeypad(phone, '3');
    await typeOnKeypad(phone, '20');

    await phone.doubleTapButton('Enregistrer');

    await expect(phone.getHeading('Tournée terminée')).toBeVisible();
  });
});
