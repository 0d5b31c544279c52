import { getTrailingRange, listDates } from '../../domain/businessDay';
import { buildClosure } from '../../test-utils/factories/establishment';
import {
  buildEquipment,
  buildFreezer,
  buildReading,
  buildServiceReading,
} from '../../test-utils/factories/temperatures';
import {
  openEquipmentHistory,
  openKeypad,
  submitKeypad,
  typeOnKeypad,
} from '../steps/temperatures';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pushRows, type TestEnvironment } from '../support/TestEnvironment';

const LONG_NAME = 'Chambre froide positive du sous-sol côté quai des livraisons';
const createdAt = '2026-10-01T06:00:00.000Z';
const fridge = buildEquipment({ createdAt });
const pastryFridge = buildEquipment({ createdAt, name: 'Tour pâtisserie' });
const saladette = buildEquipment({ createdAt, name: 'Saladette' });
const freezer = buildFreezer({ createdAt });
const coldRoom = buildEquipment({ createdAt, name: LONG_NAME });
const bainMarie = buildEquipment({
  createdAt,
  name: 'Bain-marie',
  kind: 'hot_holding',
  minC: 63,
  maxC: null,
});
const displayCase = buildEquipment({
  createdAt: '2027-01-06T06:00:00.000Z',
  name: 'Vitrine desserts',
});
const equipment = [
  fridge,
  pastryFridge,
  saladette,
  freezer,
  coldRoom,
  bainMarie,
  displayCase,
  buildEquipment({ name: 'Friteuse frites', kind: 'fryer', minC: null, maxC: 175 }),
  buildFreezer({ name: 'Ancien coffre', active: false }),
].map((row, sortOrder) => ({ ...row, sortOrder }));

function buildReadings() {
  const times = listDates(getTrailingRange('2027-01-07', 89))
    .filter(date => date !== '2027-01-04')
    .flatMap(date => [`${date}T07:10:00.000Z`, `${date}T17:04:00.000Z`]);
  const pastReadings = [fridge, pastryFridge, saladette, freezer, coldRoom].flatMap(
    (row, rowIndex) =>
      times.map((takenAt, index) => {
        const remainingCount = times.length - index;
        const tempC =
          row === fridge && remainingCount <= 4
            ? 4.2 - 0.3 * remainingCount
            : (row === freezer ? -20.6 : 2.6) + 0.5 * Math.sin(index * 2.3 + rowIndex);
        return buildReading(row, { takenAt, tempC: Number(tempC.toFixed(1)) });
      }),
  );
  return [
    ...pastReadings.slice(0, -1),
    buildReading(fridge, {
      tempC: 6.5,
      takenAt: '2027-01-08T07:12:00.000Z',
      comment: 'Porte mal fermée après la livraison du boucher.',
    }),
    buildReading(freezer, { tempC: -21, takenAt: '2027-01-08T07:09:00.000Z' }),
    buildReading(bainMarie, { tempC: 68.5, takenAt: '2027-01-08T09:30:00.000Z' }),
    buildServiceReading({ takenAt: '2027-01-08T09:32:00.000Z' }),
    buildServiceReading({
      product: 'Tartare de saumon',
      serviceType: 'cold',
      tempC: 3.5,
      takenAt: '2027-01-08T09:35:00.000Z',
    }),
    buildServiceReading({
      product: 'Suprême de volaille fermière aux morilles et au vin d’Arbois',
      tempC: 58,
      takenAt: '2027-01-08T09:38:00.000Z',
    }),
  ];
}

async function openKitchen(environment: TestEnvironment, role: 'manager' | 'staff') {
  await environment.setNow('2027-01-08T09:40:00.000Z');
  const team = await environment.createTeam();
  await pushRows(team.manager, 'equipment', equipment);
  await pushRows(team.manager, 'closures', [
    buildClosure({ startDate: '2027-01-04', endDate: '2027-01-04' }),
    buildClosure({ equipmentId: displayCase.id, startDate: '2027-01-06', endDate: null }),
  ]);
  await pushRows(team.staff, 'tempReadings', buildReadings());
  const phone = await environment.openPhone(team[role]);
  await phone.openTab('Températures');
  return phone;
}

test('first use', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const staffPhone = await environment.openPhone(staff);
  await staffPhone.openTab('Températures');
  await captureScreen(staffPhone, 'temperatures-empty-staff');
  await staffPhone.selectRadio('Service');
  await captureScreen(staffPhone, 'temperatures-service-empty');
  await staffPhone.pressButton('Journal des relevés');
  await captureScreen(staffPhone, 'temperatures-log-empty');

  const phone = await environment.openPhone(manager);
  await phone.openTab('Températures');
  await captureScreen(phone, 'temperatures-empty');
  await phone.pressButton('Équiper ma cuisine');
  for (const kind of ['Frigo', 'Frigo', 'Frigo', 'Congélateur', 'Congélateur', 'Friteuse']) {
    await phone.pressButton(`${kind}, un de plus`);
  }
  await captureScreen(phone, 'equipment-setup');
  await phone.pressButton('Ajouter 6 équipements');
  await phone.pressButton('Retour');
  await captureScreen(phone, 'temperatures-grid-new');
  await openEquipmentHistory(phone, 'Frigo 1');
  await captureScreen(phone, 'temperatures-history-empty');
  await phone.pressButton('Retour');
  await phone.pressButton('Commencer la tournée');
  for (const [name, keys] of Object.entries({
    'Frigo 1': '3,2',
    'Frigo 2': '2,8',
    'Frigo 3': '3,5',
    'Congélateur 1': '21',
    'Congélateur 2': '19,5',
  })) {
    await phone.getHeading(name).waitFor();
    await submitKeypad(phone, keys);
  }
  await captureScreen(phone, 'temperatures-round-compliant');
});

test('equipment', async ({ environment }) => {
  const phone = await openKitchen(environment, 'manager');
  await phone.pressButton('Gérer les équipements');
  await captureScreen(phone, 'equipment-list');
  await phone.pressButton('Ordre de la tournée');
  await captureScreen(phone, 'equipment-order');
  await phone.pressButton('Fermer');
  await phone.pressButton(/^Congélateur/);
  await captureScreen(phone, 'equipment-edit');
  await phone.pressButton('Fermer');
  await phone.pressButton('Ajouter un équipement');
  await captureScreen(phone, 'equipment-new');
  await phone.fillField('Minimum', '5');
  await phone.pressButton('Enregistrer');
  await captureScreen(phone, 'equipment-errors');
});

test('states of equipment', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await pushRows(manager, 'equipment', [coldRoom, fridge]);
  const staffPhone = await environment.openPhone(staff);
  await staffPhone.openTab('Températures');
  await staffPhone.pressButton('Commencer la tournée');
  await pushRows(manager, 'tempReadings', [buildReading(coldRoom)]);
  await staffPhone.getText('Déjà relevé par Camille.').waitFor();
  await captureScreen(staffPhone, 'temperatures-round-read-elsewhere');
  await staffPhone.pressButton('Fermer');
  await captureScreen(staffPhone, 'temperatures-grid-long-name');
  await staffPhone.openTab('Plus');
  await staffPhone.pressButton(/^Réglages/);
  await staffPhone.pressButton(/^Équipements/);
  await captureScreen(staffPhone, 'equipment-list-staff');

  const phone = await environment.openPhone(manager);
  await openEquipmentHistory(phone, LONG_NAME);
  await phone.pressButton('Réglages de l’équipement');
  await captureScreen(phone, 'equipment-menu-manager');
  await phone.setOnline(false);
  await phone.pressButton('Modifier l’équipement');
  await phone.pressButton('Désactiver');
  await phone.answerDialog('Désactiver');
  await captureScreen(phone, 'equipment-edit-inactive');
  await phone.pressButton('Fermer');
  await captureScreen(phone, 'temperatures-history-inactive');
  await phone.pressButton('Retour');
  await phone.pressButton('Gérer les équipements');
  await captureScreen(phone, 'equipment-list-offline');
});

test('grid and round', async ({ environment }) => {
  const phone = await openKitchen(environment, 'staff');
  await captureScreen(phone, 'temperatures-grid');
  await phone.pressButton(/^Continuer la tournée/);
  await captureScreen(phone, 'temperatures-round-empty');
  await typeOnKeypad(phone, '6,5');
  await captureScreen(phone, 'temperatures-round-alert');
  await phone.pressButton('Enregistrer l’alerte');
  await phone.pressButton('Plus tard');
  await phone.pressButton('Passer');
  await typeOnKeypad(phone, '2,1');
  await captureScreen(phone, 'temperatures-round-long-name');
  await phone.pressButton('Enregistrer');
  await captureScreen(phone, 'temperatures-round-incomplete');
  await phone.pressButton('Reprendre la tournée');
  await phone.setOnline(false);
  await submitKeypad(phone, '3,4');
  await captureScreen(phone, 'temperatures-round-complete');
  await phone.pressButton('Terminer');
  await captureScreen(phone, 'temperatures-grid-complete');
  await environment.setNow('2027-01-08T21:20:00.000Z');
  await captureScreen(phone, 'temperatures-grid-overdue');
});

test('closed day', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await pushRows(manager, 'equipment', equipment);
  await pushRows(manager, 'closures', [buildClosure()]);
  const phone = await environment.openPhone(staff);
  await phone.openTab('Températures');
  await captureScreen(phone, 'temperatures-grid-closed');
});

test('keypad', async ({ environment }) => {
  const phone = await openKitchen(environment, 'staff');
  await openKeypad(phone, 'Vitrine desserts');
  await captureScreen(phone, 'temperatures-keypad-out-of-service');
  await phone.pressButton('Fermer');
  await openKeypad(phone, 'Congélateur');
  await typeOnKeypad(phone, '20,5');
  await captureScreen(phone, 'temperatures-keypad-freezer');
  await submitKeypad(phone, '5');
  await captureScreen(phone, 'temperatures-keypad-error');
  await phone.pressButton('Autre heure');
  await captureScreen(phone, 'temperatures-keypad-options');
});

test('history and detail', async ({ environment }) => {
  const phone = await openKitchen(environment, 'staff');
  for (const [name, fileName] of [
    ['Congélateur', 'negative'],
    ['Bain-marie', 'one-reading'],
  ]) {
    await openEquipmentHistory(phone, name);
    await captureScreen(phone, `temperatures-history-${fileName}`);
    await phone.pressButton('Retour');
  }
  await openEquipmentHistory(phone, 'Frigo viandes');
  await captureScreen(phone, 'temperatures-history');
  await phone.selectRadio('90 jours');
  await phone.page.getByRole('img', { name: /^Courbe/ }).click({ position: { x: 220, y: 110 } });
  await captureScreen(phone, 'temperatures-history-90-days');
  await phone.pressButton('Réglages de l’équipement');
  await captureScreen(phone, 'equipment-menu');
  await phone.pressButton('Fermer le panneau');
  await phone.pressButton(/^6,5\s°C/);
  await captureScreen(phone, 'temperatures-detail-alert');
  await phone.pressButton('Retour');
  await phone.pressButton(/^3,6\s°C/);
  await captureScreen(phone, 'temperatures-detail-read-only');
  await phone.pressButton('Retour');
  await phone.pressButton(/^3,9\s°C/);
  await phone.pressButton('Modifier');
  await phone.pressButton('Erreur de saisie');
  await captureScreen(phone, 'temperatures-keypad-edit');
  await phone.pressButton('Effacer');
  await submitKeypad(phone, '8');
  await captureScreen(phone, 'temperatures-detail-edited');
});

test('log and service', async ({ environment }) => {
  const phone = await openKitchen(environment, 'staff');
  await phone.pressButton('Journal des relevés');
  await captureScreen(phone, 'temperatures-log');
  await phone.pressButton(/1 non relevé/);
  await captureScreen(phone, 'temperatures-log-day');
  await phone.pressButton('Retour');
  await phone.pressButton('Retour');
  await phone.selectRadio('Service');
  await captureScreen(phone, 'temperatures-service');
  await phone.pressButton('Relever un plat');
  await captureScreen(phone, 'temperatures-service-dish');
  await phone.pressButton('Blanquette de veau');
  await typeOnKeypad(phone, '71,5');
  await captureScreen(phone, 'temperatures-service-keypad');
});
