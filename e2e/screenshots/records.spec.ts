import { buildCorrectiveAction, buildReadingAnomaly } from '../../test-utils/factories/anomalies';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { openAnomaly } from '../steps/anomalies';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pushRows } from '../support/TestEnvironment';

test('corrections and the audit log', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const fridge = buildEquipment();
  const reading = buildReading(fridge, { tempC: 35, takenAt: '2027-01-08T06:40:00.000Z' });
  const action = buildCorrectiveAction(buildReadingAnomaly(fridge, reading), {
    at: '2027-01-08T06:45:00.000Z',
  });
  await pushRows(manager, 'equipment', [fridge]);
  await pushRows(staff, 'tempReadings', [reading]);
  await pushRows(staff, 'correctiveActions', [action]);
  const managerPhone = await environment.openPhone(manager);
  await managerPhone.openTab('Plus');
  await managerPhone.pressButton(/^Journal des modifications/);
  await captureScreen(managerPhone, 'records-audit-log-empty', 'Aucune modification');
  await managerPhone.selectRadio('Suppressions');
  await captureScreen(managerPhone, 'records-audit-log-no-deletion', 'Aucune suppression');
  await managerPhone.selectRadio(/^Tout/);

  const editReason = 'Erreur de saisie';
  await manager.pushOperations([
    {
      table: 'tempReadings',
      payload: { ...reading, tempC: 3.5, editReason },
      createdAt: '2027-01-08T07:05:00.000Z',
    },
    {
      table: 'correctiveActions',
      payload: { ...action, description: 'Sonde vérifiée, relevé corrigé', editReason },
      createdAt: '2027-01-08T07:20:00.000Z',
    },
  ]);
  await staff.pushOperations([
    {
      table: 'correctiveActions',
      payload: { ...action, description: 'Porte refermée', editReason },
      createdAt: '2027-01-08T07:10:00.000Z',
    },
  ]);

  const staffPhone = await environment.openPhone(staff);
  await openAnomaly(staffPhone, /Frigo viandes/);
  await captureScreen(staffPhone, 'records-corrected-source', 'Saisie corrigée.');
  await staffPhone.pressButton(/Équipement réglé/);
  await captureScreen(staffPhone, 'records-detail-conflict');
  await staffPhone.pressButton('Supprimer');
  await captureScreen(staffPhone, 'records-delete-reason');
  await staffPhone.pressButton('Fermer le panneau');
  await staffPhone.pressButton('Modifier');
  await captureScreen(staffPhone, 'records-edit-reason');
  await staffPhone.pressButton(editReason);
  await captureScreen(staffPhone, 'records-action-edit');
  await staffPhone.page.evaluate(() => localStorage.setItem('cameraPermission', 'denied'));
  await staffPhone.pressButton('Ajouter une photo');
  await captureScreen(staffPhone, 'records-action-edit-camera-denied', /appareil photo/i);

  await staffPhone.page.route('**/ops', route =>
    route.fulfill({ status: 403, json: { errorCode: 'EDIT_WINDOW_EXPIRED' } }),
  );
  await staffPhone.pressButton('Frigoriste appelé');
  await staffPhone.pressButton('Enregistrer');
  await environment.setNow('2027-01-09T09:00:00.000Z');
  await staffPhone.getText('Action corrective modifiée').waitFor({ state: 'hidden' });
  await captureScreen(staffPhone, 'records-detail-refused-read-only');

  await manager.pushOperations([
    {
      table: 'correctiveActions',
      payload: { ...action, deletedAt: environment.getNow(), editReason: 'Doublon' },
      createdAt: environment.getNow(),
    },
  ]);
  await managerPhone.getButton(/Suppression par Camille/).waitFor();
  await captureScreen(managerPhone, 'records-audit-log');
  await managerPhone.pressButton(/Suppression par Camille/);
  await captureScreen(managerPhone, 'records-deleted');
});
