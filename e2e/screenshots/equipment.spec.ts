import { buildReading } from '../../test-utils/factories/temperatures';
import { discardRefusedOperation } from '../steps/recordStates';
import { openSettings, pressButtons } from '../steps/settings';
import { coldRoom, fridge, openTemperatureKitchen } from '../steps/temperatureKitchen';
import { openEquipmentHistory, submitReading } from '../steps/temperatures';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pushRows } from '../support/TestEnvironment';

test('an empty equipment list', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const staffPhone = await environment.openPhone(staff);
  await openSettings(staffPhone, /^Équipements/);
  await captureScreen(staffPhone, 'equipment-list-empty-staff', 'Demandez à votre responsable');
  const phone = await environment.openPhone(manager);
  await openSettings(phone, /^Équipements/);
  await captureScreen(phone, 'equipment-list-empty', 'Ajoutez votre premier équipement');
});

test('equipment', async ({ environment }) => {
  const phone = await openTemperatureKitchen(environment, 'manager');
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
  await phone.selectRadio('Congélateur');
  await phone.fillField('Nom', 'Coffre à glaces');
  await phone.fillField('Maximum', '18');
  await captureScreen(phone, 'equipment-positive-freezer', 'Vérifiez le signe.');
  await phone.fillField('Maximum', '');
  await captureScreen(phone, 'equipment-no-limit', 'Sans limite, aucune température');
});

test('states of equipment', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await pushRows(manager, 'equipment', [coldRoom, fridge]);
  const staffPhone = await environment.openPhone(staff);
  await staffPhone.openTab('Températures');
  await staffPhone.pressButton('Commencer la tournée');
  await pushRows(manager, 'tempReadings', [buildReading(coldRoom)]);
  await captureScreen(staffPhone, 'temperatures-round-read-elsewhere', 'Déjà relevé par Camille.');
  await staffPhone.pressButton('Fermer');
  await captureScreen(staffPhone, 'temperatures-grid-long-name');
  await staffPhone.openTab('Plus');
  await staffPhone.pressButton(/^Réglages/);
  await staffPhone.pressButton(/^Équipements/);
  await captureScreen(staffPhone, 'equipment-list-staff', 'Seul un responsable');

  const phone = await environment.openPhone(manager);
  await openEquipmentHistory(phone, coldRoom.name);
  await phone.pressButton('Réglages de l’équipement');
  await captureScreen(phone, 'equipment-menu-manager');
  await phone.setOnline(false);
  await phone.pressButton('Modifier l’équipement');
  await phone.pressButton('Désactiver');
  await phone.answerDialog('Désactiver');
  await captureScreen(phone, 'equipment-edit-inactive', 'Réactiver');
  await phone.pressButton('Fermer');
  await captureScreen(phone, 'temperatures-history-inactive', 'Son historique est conservé.');
  await phone.pressButton('Retour');
  await phone.pressButton('Gérer les équipements');
  await captureScreen(phone, 'equipment-list-offline');
});

test('equipment that is refused, then discarded', async ({ environment }) => {
  const phone = await environment.openPhone((await environment.createTeam()).manager);
  await phone.refuseOperations();
  await phone.openTab('Températures');
  await pressButtons(phone, 'Équiper ma cuisine', 'Frigo, un de plus', /^Ajouter 1/, 'Retour');
  await submitReading(phone, 'Frigo.*', '3,2');
  await phone.waitUntilToastCloses(/^Relevé enregistré/);
  await openEquipmentHistory(phone, 'Frigo.*');
  await phone.pressButton(/^3,2\s°C/);
  await discardRefusedOperation(phone, 'Équipement');
  await phone.pressButton('Retour');
  await captureScreen(phone, 'equipment-missing', 'Équipement introuvable');
});
