import { addMinutesToInstant } from '../../domain/businessDay';
import { listCleaningOccurrences } from '../../domain/cleaningOccurrences';
import { buildCleaningTask } from '../../test-utils/factories/cleaning';
import { buildClosure } from '../../test-utils/factories/establishment';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { pushRows, type TestEnvironment } from '../support/TestEnvironment';

const PLAN_CREATED_AT = '2026-12-01T03:00:00.000Z';
/** Friday 10:40 in Paris. */
const NOW = '2027-01-08T09:40:00.000Z';
const LONG_NAME = 'Joints et clayettes de la grande chambre froide des poissons';

const TASKS = (
  [
    { id: 'basin', name: 'Lave-mains', dueTime: '08:00' },
    {
      id: 'slicer',
      product: 'Détergent désinfectant',
      dose: '20 mL par litre',
      contactTime: '5 min',
      method: 'Débrancher, démonter la lame, laver, laisser agir, rincer et sécher.',
    },
    { id: 'boards', name: 'Planches à découper', frequency: 'per_service' },
    { id: 'worktops', name: 'Plans de travail', dueTime: '10:05' },
    { id: 'filters', zone: 'Plonge', name: 'Filtres du lave-vaisselle', dueTime: '15:30' },
    { id: 'floor', zone: 'Plonge', name: 'Sols et siphons', dueTime: '23:00' },
    {
      id: 'seals',
      zone: 'Chambres froides',
      name: LONG_NAME,
      frequency: 'weekly',
      weekdays: [2, 5],
      dueTime: '16:00',
    },
    {
      id: 'hood',
      zone: 'Cuisine chaude',
      name: 'Filtres de hotte',
      frequency: 'weekly',
      weekdays: [7],
    },
    { id: 'oven', zone: 'Cuisine chaude', name: 'Four à pizza', active: false },
  ] satisfies Parameters<typeof buildCleaningTask>[0][]
).map(fields => buildCleaningTask({ ...fields, createdAt: PLAN_CREATED_AT }));

const CLOSURES = [
  buildClosure({ startDate: '2026-12-24', endDate: '2026-12-27', createdAt: PLAN_CREATED_AT }),
  buildClosure({ startDate: '2027-01-04', endDate: '2027-01-04', createdAt: PLAN_CREATED_AT }),
];

const UNDONE_IDS = [
  'floor:2026-12-05',
  'floor:2026-12-12',
  'seals:2026-12-18',
  'floor:2027-01-07',
  'basin:2027-01-08',
  'slicer:2027-01-08',
];

/** Opens the tab at now, with each task done an hour before its due time except those of undoneIds. */
async function openKitchen(environment: TestEnvironment, now = NOW, undoneIds = UNDONE_IDS) {
  await environment.setNow(now);
  const { manager, staff } = await environment.createTeam();
  const schedule = { timeZone: 'Europe/Paris', calendars: [], closures: CLOSURES };
  const records = listCleaningOccurrences(TASKS, schedule, { from: '2026-12-01', to: '2027-01-08' })
    .map(occurrence => ({
      ...occurrence,
      status: 'done',
      createdAt: addMinutesToInstant(occurrence.dueAt, -60),
    }))
    .filter(record => record.createdAt < now && !undoneIds.includes(record.id));
  await pushRows(manager, 'closures', CLOSURES);
  await pushRows(manager, 'cleaningTasks', TASKS);
  await pushRows(staff, 'cleaningRecords', records);
  await environment.server.runJobs();
  const phone = await environment.openPhone(manager);
  await phone.openTab('Nettoyage');
  return { phone, manager, staff };
}

function pressCheckbox(phone: Phone, name: string) {
  return phone.page.getByRole('checkbox', { name }).first().click();
}

test('first use and the template', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const staffPhone = await environment.openPhone(staff);
  await staffPhone.openTab('Nettoyage');
  await captureScreen(staffPhone, 'cleaning-first-use-staff', 'Pas encore de plan');
  const phone = await environment.openPhone(manager);
  await phone.openTab('Nettoyage');
  await captureScreen(phone, 'cleaning-first-use', 'Ajoutez votre première tâche');
  await phone.pressButton('Partir du modèle');
  await phone.page.getByRole('switch', { name: 'Cuisine chaude' }).click();
  await pressCheckbox(phone, 'Trancheuse');
  await captureScreen(phone, 'cleaning-template');
  await phone.pressButton('Ajouter 16 tâches');
  await staffPhone.enterForeground();
  await staffPhone.pressButton('Plan de nettoyage');
  await captureScreen(staffPhone, 'cleaning-plan-staff', 'Seul un responsable');
  await phone.pressButton('Plan de nettoyage');
  await phone.pressButton('Compléter avec le modèle');
  await phone.pressButton('Ajouter 9 tâches');
  await phone.waitUntilToastCloses(/^9\stâches ajoutées/);
  await phone.pressButton('Compléter avec le modèle');
  await captureScreen(phone, 'cleaning-template-complete', 'Rien à ajouter');
});

test('today and the task sheet', async ({ environment }) => {
  const { phone } = await openKitchen(environment);
  await captureScreen(phone, 'cleaning-today');
  await phone.getHeading('Plonge').evaluate(element => element.scrollIntoView());
  await captureScreen(phone, 'cleaning-today-later', 'Service du midi');
  await pressCheckbox(phone, 'Planches');
  await captureScreen(phone, 'cleaning-sheet-unavailable');
  await phone.pressButton('Fermer le panneau');
  await phone.pressButton('Détails, Trancheuse');
  await captureScreen(phone, 'cleaning-sheet');
  await phone.selectRadio('Non faite');
  await phone.pressButton('Marquer comme non faite');
  await captureScreen(phone, 'cleaning-sheet-reason-error');
  await phone.setOnline(false);
  await phone.pressButton('Matériel non utilisé');
  await phone.pressButton('Marquer comme non faite');
  await captureScreen(phone, 'cleaning-today-offline');
  await pressCheckbox(phone, 'Lave-mains');
  await captureScreen(phone, 'cleaning-sheet-missed');
  await phone.pressButton('Marquer comme faite');
  await captureScreen(phone, 'cleaning-today-done-late');
  await phone.pressButton('Détails, Lave-mains');
  await captureScreen(phone, 'cleaning-record');
  await phone.pressButton('Modifier');
  await phone.pressButton('Erreur de saisie');
  await captureScreen(phone, 'cleaning-record-form');
});

test('a finished day, then days without a connection', async ({ environment }) => {
  const { phone } = await openKitchen(environment, '2027-01-08T22:00:00.000Z', []);
  await captureScreen(phone, 'cleaning-all-done', 'Plus rien à faire.');
  await phone.setOnline(false);
  await environment.setNow('2027-01-13T13:00:00.000Z');
  await captureScreen(phone, 'cleaning-unconfirmed', 'Ce téléphone n’est pas à jour.');
  await pressCheckbox(phone, 'Trancheuse');
  await captureScreen(phone, 'cleaning-sheet-unconfirmed', 'un collègue l’a peut-être faite');
});

test('the filter and the other days of the week', async ({ environment }) => {
  const { phone } = await openKitchen(environment, '2027-01-08T12:30:00.000Z');
  await phone.selectRadio(/^À faire/);
  await captureScreen(phone, 'cleaning-today-remaining');
  await phone.selectRadio('Toutes');
  await phone.selectRadio(/^jeudi/);
  await captureScreen(phone, 'cleaning-week-past-day');
  await phone.selectRadio(/^samedi/);
  await captureScreen(phone, 'cleaning-week-future-day');
  await phone.selectRadio(/^vendredi/);
  await pressCheckbox(phone, 'Sols et siphons');
  await phone.pressButton('Détails, Sols et siphons');
  await captureScreen(phone, 'cleaning-sheet-done');
});

test('a tick that the server refuses', async ({ environment }) => {
  const { phone } = await openKitchen(environment);
  await phone.refuseOperations();
  await pressCheckbox(phone, 'Trancheuse');
  await captureScreen(phone, 'cleaning-today-refused', 'Envoi refusé');
  await phone.pressButton('Détails, Trancheuse');
  await captureScreen(phone, 'cleaning-sheet-refused', 'Envoi refusé.');
  await phone.pressButton('Voir le détail');
  await captureScreen(phone, 'cleaning-record-refused', 'Envoi refusé.');
});

test('a task and an old record on a staff phone', async ({ environment }) => {
  const { staff } = await openKitchen(environment);
  const phone = await environment.openPhone(staff);
  await phone.openTab('Nettoyage');
  await phone.pressButton('Plan de nettoyage');
  await phone.pressButton(/^Trancheuse/);
  await captureScreen(phone, 'cleaning-task-staff');
  await phone.pressButton(/^Mercredi 6 janvier/);
  await captureScreen(phone, 'cleaning-record-read-only');
});

test('a task that another phone deletes during its edit', async ({ environment }) => {
  const { manager } = await environment.createTeam();
  const task = buildCleaningTask();
  await pushRows(manager, 'cleaningTasks', [task]);
  const phone = await environment.openPhone(manager);
  await phone.openTab('Nettoyage');
  await phone.pressButton('Historique du nettoyage');
  await captureScreen(phone, 'cleaning-history-first-use');
  await phone.pressButton('Retour');
  await phone.pressButton('Plan de nettoyage');
  await phone.pressButton(/^Trancheuse/);
  await phone.pressButton('Modifier la tâche');
  const now = environment.getNow();
  await manager.pushOperations([
    { table: 'cleaningTasks', payload: { ...task, deletedAt: now }, createdAt: now },
  ]);
  await captureScreen(phone, 'cleaning-task-form-deleted', 'Cette tâche a été supprimée');
  await phone.pressButton('Fermer');
  await captureScreen(phone, 'cleaning-task-deleted', 'supprimée du plan');
});

test('a closed day', async ({ environment }) => {
  const { phone } = await openKitchen(environment, '2027-01-04T09:00:00.000Z');
  await captureScreen(phone, 'cleaning-closed', 'un jour de fermeture');
});

test('a plan whose only task is not due yet', async ({ environment }) => {
  const { manager } = await environment.createTeam();
  await pushRows(manager, 'cleaningTasks', [
    buildCleaningTask({ frequency: 'monthly', dayOfMonth: 25 }),
  ]);
  const phone = await environment.openPhone(manager);
  await phone.openTab('Nettoyage');
  await captureScreen(phone, 'cleaning-today-empty', 'la prochaine échéance de chaque tâche');
  await phone.pressButton('Plan de nettoyage');
  await phone.pressButton(/^Trancheuse/);
  await captureScreen(phone, 'cleaning-task-no-history', 'Aucun historique');
  await phone.refuseOperations();
  await phone.pressButton('Mettre en pause');
  await phone.waitUntilToastCloses('Tâche mise en pause');
  await captureScreen(phone, 'cleaning-task-refused', 'Envoi refusé.');
});

test('the plan editor', async ({ environment }) => {
  const { phone } = await openKitchen(environment);
  await phone.pressButton('Plan de nettoyage');
  await captureScreen(phone, 'cleaning-plan');
  await phone.pressButton('Renommer la zone Chambres froides');
  await captureScreen(phone, 'cleaning-zone-rename');
  await phone.pressButton('Fermer le panneau');
  await phone.pressButton(/^Joints/);
  await captureScreen(phone, 'cleaning-task');
  await phone.pressButton('Modifier la tâche');
  await captureScreen(phone, 'cleaning-task-form');
  await phone.pressButton('Fermer');
  await phone.pressButton('Retour');
  await phone.pressButton(/^Four/);
  await captureScreen(phone, 'cleaning-task-paused', 'En pause.');
  await phone.pressButton('Retour');
  await phone.pressButton('Ajouter une tâche');
  await phone.selectRadio('Chaque semaine');
  await phone.pressButton('Enregistrer');
  await captureScreen(phone, 'cleaning-task-form-errors');
});

test('a role that changes while the task form is open', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await environment.setRole(manager, staff, 'manager');
  const phone = await environment.openPhone(staff);
  await phone.openTab('Nettoyage');
  await phone.pressButton('Créer une tâche');
  await environment.setRole(manager, staff, 'staff');
  await captureScreen(phone, 'cleaning-task-form-demoted', 'Réservé aux responsables');
});

test('the history and a missed task', async ({ environment }) => {
  const { phone } = await openKitchen(environment);
  await phone.pressButton('Historique du nettoyage');
  await captureScreen(phone, 'cleaning-history');
  await phone.pressButton('Mois précédent');
  await captureScreen(phone, 'cleaning-history-past-month');
  await phone.pressButton(/^vendredi 18 décembre/);
  await captureScreen(phone, 'cleaning-day');
  await pressCheckbox(phone, 'Joints');
  await phone.pressButton('Voir le détail');
  await captureScreen(phone, 'cleaning-record-missed');
  await phone.pressButton(/^Anomalie ouverte/);
  await captureScreen(phone, 'cleaning-anomaly', 'La tâche peut encore être faite.');
  await phone.pressButton(/^La cuisine était fermée/);
  await captureScreen(phone, 'cleaning-closure-sheet', 'de fermeture.');
  await phone.setOnline(false);
  await phone.pressButton('Déclarer la fermeture');
  await phone.pressButton(/^Anomalie ouverte/);
  await captureScreen(phone, 'cleaning-anomaly-closure-unsent', 'Fermeture déclarée.');
  await phone.setOnline(true);
  await captureScreen(phone, 'cleaning-anomaly-withdrawn', 'Anomalie annulée');
});
