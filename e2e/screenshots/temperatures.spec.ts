import { DEFAULT_CALENDAR } from '../../domain/calendar';
import { buildCalendar, buildClosure } from '../../test-utils/factories/establishment';
import { equipment, openTemperatureKitchen } from '../steps/temperatureKitchen';
import {
  openEquipmentHistory,
  openKeypad,
  submitKeypad,
  typeOnKeypad,
} from '../steps/temperatures';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pushRows } from '../support/TestEnvironment';

test('first use', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const staffPhone = await environment.openPhone(staff);
  await staffPhone.openTab('Températures');
  await captureScreen(staffPhone, 'temperatures-empty-staff');
  await staffPhone.selectRadio('Service');
  await captureScreen(staffPhone, 'temperatures-service-empty', 'Aucun plat relevé');
  await staffPhone.pressButton('Journal des relevés');
  await captureScreen(staffPhone, 'temperatures-log-empty', 'Le journal est vide');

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

test('grid and round', async ({ environment }) => {
  const phone = await openTemperatureKitchen(environment, 'staff');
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
  await captureScreen(phone, 'temperatures-round-incomplete', 'Tournée incomplète');
  await phone.pressButton('Reprendre la tournée');
  await phone.setOnline(false);
  await submitKeypad(phone, '3,4');
  await captureScreen(phone, 'temperatures-round-complete');
  await phone.pressButton('Terminer');
  await captureScreen(phone, 'temperatures-grid-complete', 'Tournée terminée.');
  await environment.setNow('2027-01-08T21:20:00.000Z');
  await captureScreen(phone, 'temperatures-grid-overdue', 'Tournée en retard.');
});

test('a closure declared during a round', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await pushRows(manager, 'equipment', equipment);
  const phone = await environment.openPhone(staff);
  await phone.openTab('Températures');
  await phone.pressButton('Commencer la tournée');
  await pushRows(manager, 'closures', [buildClosure()]);
  await captureScreen(phone, 'temperatures-round-closed', 'Aucune tournée en cours');
  await phone.pressButton('Fermer');
  await captureScreen(phone, 'temperatures-grid-closed', 'Cuisine fermée aujourd’hui.');
});

test('the morning of an evening-only kitchen', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const { mealServices, rounds } = DEFAULT_CALENDAR;
  await pushRows(manager, 'equipment', equipment);
  await pushRows(manager, 'calendars', [
    buildCalendar({ mealServices: mealServices.slice(1), rounds: rounds.slice(1) }),
  ]);
  const phone = await environment.openPhone(staff);
  await phone.openTab('Températures');
  await captureScreen(phone, 'temperatures-grid-before-round', 'La tournée du soir commence');
});

test('keypad', async ({ environment }) => {
  const phone = await openTemperatureKitchen(environment, 'staff');
  await openKeypad(phone, 'Vitrine desserts');
  await captureScreen(phone, 'temperatures-keypad-out-of-service', 'depuis le 06/01/2027');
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
  const phone = await openTemperatureKitchen(environment, 'staff');
  for (const [name, fileName] of [
    ['Congélateur', 'negative'],
    ['Bain-marie', 'one-reading'],
  ]) {
    await openEquipmentHistory(phone, name);
    await captureScreen(phone, `temperatures-history-${fileName}`);
    await phone.pressButton('Retour');
  }
  await openEquipmentHistory(phone, 'Frigo viandes');
  await captureScreen(phone, 'temperatures-history', /^En hausse/);
  await phone.selectRadio('90 jours');
  await phone.page.getByRole('img', { name: /^Courbe/ }).click({ position: { x: 220, y: 110 } });
  await captureScreen(phone, 'temperatures-history-90-days');
  await phone.pressButton('Réglages de l’équipement');
  await captureScreen(phone, 'equipment-menu', 'Seul un responsable');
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
  const phone = await openTemperatureKitchen(environment, 'staff');
  await phone.pressButton('Journal des relevés');
  await captureScreen(phone, 'temperatures-log');
  await phone.pressButton(/1 non relevé/);
  await captureScreen(phone, 'temperatures-log-day');
  await phone.pressButton('Retour');
  await phone.pickDateTime('Aller à un jour', '2027-01-04');
  await captureScreen(phone, 'temperatures-log-day-closed', 'Aucun relevé attendu ce jour-là.');
  await phone.pressButton('Retour');
  await phone.pickDateTime('Aller à un jour', '2026-09-15');
  await captureScreen(phone, 'temperatures-log-day-empty', 'Journée sans relevé');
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
