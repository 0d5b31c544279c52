import { drawLabelJpeg } from '../../dev/demo/labelImages';
import { getAnomalyId } from '../../domain/anomaly';
import { buildAnomaly, buildCorrectiveAction } from '../../test-utils/factories/anomalies';
import { buildCleaningRecord, buildCleaningTask } from '../../test-utils/factories/cleaning';
import { buildEndedCoolingCycle } from '../../test-utils/factories/cooling';
import { buildFryer, buildOilCheck } from '../../test-utils/factories/oil';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { buildReception, buildSupplier } from '../../test-utils/factories/traceability';
import { openAnomaly, openAnomalyList, submitAction } from '../steps/anomalies';
import { pushDeletion } from '../steps/recordStates';
import { pressButtons } from '../steps/settings';
import { submitKeypad, submitReading } from '../steps/temperatures';
import { takePhoto } from '../steps/traceability';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pushRows, type TestEnvironment } from '../support/TestEnvironment';

const LONG_NAME = 'Chambre froide positive du laboratoire pâtisserie (sous-sol)';

/** Opens one anomaly per source type, plus a missed task that the server then withdraws. */
async function createTeamWithAnomalies(environment: TestEnvironment) {
  const { manager, staff } = await environment.createTeam();
  const fridge = buildEquipment();
  const fryer = buildFryer();
  const supplier = buildSupplier();
  const missedTask = buildCleaningTask({ dueTime: '06:00' });
  const doneTask = buildCleaningTask({ name: 'Lave-mains', dueTime: '06:30' });
  const oilCheck = buildOilCheck(fryer, {
    polarPct: 27,
    visual: 'fair',
    loggedAt: '2027-01-08T06:10:00.000Z',
  });
  await pushRows(manager, 'equipment', [fridge, fryer]);
  await pushRows(manager, 'suppliers', [supplier]);
  await pushRows(manager, 'cleaningTasks', [missedTask, doneTask]);
  await environment.server.runJobs();
  await pushRows(staff, 'cleaningRecords', [buildCleaningRecord(doneTask)]);
  await pushRows(staff, 'tempReadings', [
    buildReading(fridge, { tempC: 6.5, takenAt: '2027-01-08T07:42:00.000Z' }),
  ]);
  await pushRows(staff, 'oilLogs', [oilCheck]);
  await pushRows(staff, 'correctiveActions', [
    buildCorrectiveAction(
      { id: getAnomalyId('oil', oilCheck.id) },
      { description: 'Friteuse arrêtée, huile à changer', at: '2027-01-08T06:12:00.000Z' },
    ),
  ]);
  await pushRows(staff, 'coolingCycles', [
    buildEndedCoolingCycle({ endTempC: 12, startAt: '2027-01-07T14:00:00.000Z' }),
  ]);
  await pushRows(staff, 'receptions', [
    buildReception(supplier, {
      tempC: 9,
      decision: 'refused',
      reason: 'Groupe froid du camion en panne',
      receivedAt: '2027-01-06T07:20:00.000Z',
    }),
  ]);
  await pushRows(staff, 'anomalies', [buildAnomaly({ openedAt: '2027-01-05T16:30:00.000Z' })]);
  return { manager, staff };
}

test('anomalies on the manager’s phone', async ({ environment }) => {
  const { manager } = await createTeamWithAnomalies(environment);
  const phone = await environment.openPhone(manager);
  await openAnomalyList(phone);
  await captureScreen(phone, 'anomalies-list');

  await phone.pressButton('Sélectionner');
  await phone.page.getByRole('checkbox', { name: /Frigo viandes/ }).click();
  await captureScreen(phone, 'anomalies-selection');
  await phone.pressButton('Fermer');

  const titlesBySource = {
    cleaning: /Trancheuse/,
    cooling: /Blanquette/,
    reception: /Boucherie Morel/,
    manual: /Nuisibles/,
    oil: /Friteuse/,
  };
  for (const [source, title] of Object.entries(titlesBySource)) {
    await phone.pressButton(title);
    await captureScreen(phone, `anomalies-detail-${source}`);
    await phone.pressButton('Retour');
  }

  await phone.pressButton(/Frigo viandes/);
  await phone.pressButton('Clôturer');
  await captureScreen(phone, 'anomalies-detail-blocked');
  await phone.pressButton('Ajouter une action');
  await phone.pressButton('Porte refermée');
  await phone.pressButton('Thermostat réglé');
  await captureScreen(phone, 'anomalies-action-sheet');
  await takePhoto(phone, 'Ajouter une photo', await drawLabelJpeg('Bon d’intervention'));
  await phone.getButton('Ajouter une photo').waitFor({ state: 'hidden' });
  await phone.pressButton('Enregistrer l’action');
  await phone.waitUntilToastCloses('Action corrective enregistrée');
  await captureScreen(phone, 'anomalies-detail-recheck-upcoming', 'Recontrôle à venir.');
  await environment.setNow('2027-01-08T08:14:00.000Z');
  await captureScreen(phone, 'anomalies-detail-recheck-due', 'Recontrôle à faire.');
  await phone.pressButton('Recontrôler');
  await submitKeypad(phone, '3,4');
  await phone.pressButton('Clôturer');
  await phone.waitUntilToastCloses('1 anomalie clôturée');
  await captureScreen(phone, 'anomalies-detail-closed');
  await phone.pressButton(/Équipement réglé/);
  await captureScreen(phone, 'anomalies-action-detail');
  await phone.pressButton('Retour');

  await phone.pressButton('Retour');
  await phone.selectRadio(/^Clôturées/);
  await captureScreen(phone, 'anomalies-list-closed');
  await phone.pressButton(/Lave-mains/);
  await captureScreen(phone, 'anomalies-detail-withdrawn');
  await phone.pressButton('Retour');
  await phone.selectRadio('Refroidissement');
  await captureScreen(phone, 'anomalies-list-no-result', 'Aucun résultat');
});

test('anomalies on an offline staff phone', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await pushRows(manager, 'equipment', [buildEquipment({ name: LONG_NAME })]);
  const phone = await environment.openPhone(staff);
  await openAnomalyList(phone);
  await captureScreen(phone, 'anomalies-list-empty', 'Aucune anomalie ouverte');
  await phone.selectRadio(/^Clôturées/);
  await captureScreen(phone, 'anomalies-list-closed-empty', 'Aucune anomalie clôturée');
  await phone.selectRadio(/^Ouvertes/);
  await phone.pressButton('Signaler une anomalie');
  await captureScreen(phone, 'anomalies-report');
  await phone.pressButton('Fermer');
  await phone.pressButton('Retour');

  await phone.setOnline(false);
  await submitReading(phone, 'Chambre froide.*', '11,5');
  await captureScreen(phone, 'anomalies-action-sheet-offline', 'Alerte non envoyée.');
  await phone.pressButton('Enregistrer l’action');
  await captureScreen(phone, 'anomalies-action-sheet-error');
  await submitAction(phone, 'Frigoriste appelé');
  await phone.waitUntilToastCloses('Action corrective enregistrée');
  await openAnomaly(phone, /Chambre froide/);
  await phone.pressButton('Recontrôler');
  await submitKeypad(phone, '12');
  await captureScreen(phone, 'anomalies-action-sheet-failed-recheck', 'Toujours hors limites.');
  await phone.pressButton('Plus tard');
  await captureScreen(phone, 'anomalies-detail-failed-recheck');
  await phone.pressButton('Retour');
  await captureScreen(phone, 'anomalies-list-offline');

  await phone.refuseOperations();
  await phone.setOnline(true);
  await phone.pressButton(/11,5.*Envoi refusé/);
  await captureScreen(phone, 'anomalies-detail-refused');
});

test('a broken fridge, then the deletion of its reading', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const fridge = buildEquipment();
  const reading = buildReading(fridge, { tempC: 9, takenAt: '2027-01-08T07:20:00.000Z' });
  await pushRows(manager, 'equipment', [fridge]);
  await pushRows(staff, 'tempReadings', [reading, buildReading(fridge, { tempC: 11 })]);
  const phone = await environment.openPhone(staff);
  await openAnomaly(phone, /9,0/);
  await phone.pressButton('Mettre hors service');
  await captureScreen(phone, 'anomalies-detail-out-of-service', 'Équipement hors service.');
  await pushDeletion(manager, 'tempReadings', reading, environment.getNow());
  await captureScreen(phone, 'anomalies-detail-deleted-source', 'Saisie supprimée.');
});

test('the edit of a reported anomaly', async ({ environment }) => {
  const { staff } = await environment.createTeam();
  await pushRows(staff, 'anomalies', [buildAnomaly()]);
  const phone = await environment.openPhone(staff);
  await openAnomaly(phone, /Nuisibles/);
  await pressButtons(phone, 'Modifier', 'Erreur de saisie');
  await captureScreen(phone, 'anomalies-report-edit', 'Modifier le signalement');
});
