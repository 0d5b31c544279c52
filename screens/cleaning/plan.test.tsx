import { screen } from '@testing-library/react-native';
import { buildCleaningTask } from '../../test-utils/factories/cleaning';
import { buildUser } from '../../test-utils/factories/establishment';
import {
  fillField,
  pickDateTime,
  pressButton,
  selectRadio,
  toggleCheckbox,
  toggleSwitch,
} from '../../test-utils/interactions';
import { renderCleaningTab } from '../../test-utils/renderCleaningTab';

async function openPlan(role: 'manager' | 'staff' = 'manager') {
  const cleaningTasks = [buildCleaningTask(), buildCleaningTask({ name: 'Lave-mains' })];
  const app = await renderCleaningTab({ role, cleaningTasks });
  await pressButton('Plan de nettoyage');
  return app;
}

async function fillNewTask() {
  const app = await openPlan();
  await pressButton('Ajouter une tâche');
  await fillField('Tâche', 'Hachoir');
  await fillField('Zone', ' preparation FROIDE ');
  return app;
}

describe('the template', () => {
  it('adds the tasks that remain selected', async () => {
    const { server } = await renderCleaningTab();
    await pressButton('Partir du modèle');

    await toggleSwitch('Cuisine chaude');
    await toggleCheckbox(/Machine à glaçons/);
    await pressButton('Ajouter 16 tâches');

    expect(server.rows.cleaningTasks).toHaveLength(16);
  });

  it('omits the tasks that the plan already has', async () => {
    await openPlan();

    await pressButton('Compléter avec le modèle');

    expect(screen.getByRole('button', { name: 'Ajouter 24 tâches' })).toBeOnTheScreen();
  });
});

describe('the task form', () => {
  it('reuses a zone typed with another case or without accents', async () => {
    const { server } = await fillNewTask();

    await pressButton('Enregistrer');

    expect(server.rows.cleaningTasks[2]).toMatchObject({
      name: 'Hachoir',
      zone: 'Préparation froide',
    });
  });

  it('keeps the zone that a colleague renamed while it was open', async () => {
    const { server, receiveRows } = await openPlan();
    await pressButton(/Trancheuse/);
    await pressButton('Modifier la tâche');
    await fillField('Dosage', '20 mL');
    const [task] = server.rows.cleaningTasks;

    await receiveRows({ cleaningTasks: [{ ...task, zone: 'Garde-manger' }] });
    await pressButton('Enregistrer');

    expect(server.findRow('cleaningTasks', task.id)).toMatchObject({
      zone: 'Garde-manger',
      dose: '20 mL',
    });
  });

  it('cannot be saved by a manager who is demoted while it is open', async () => {
    const { receiveRows } = await fillNewTask();

    await receiveRows({ users: [{ ...buildUser('manager'), role: 'staff' }] });

    expect(screen.getByText('Réservé aux responsables')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Enregistrer' })).toBeNull();
  });

  it('states the schedule and the first due date', async () => {
    await fillNewTask();

    await selectRadio('Chaque semaine');
    await toggleCheckbox('Vendredi');
    await toggleCheckbox('Lundi');
    await pickDateTime('Heure limite', '08:30');

    expect(
      screen.getByText(
        'Chaque lundi et vendredi à 8 h 30. Première échéance : lundi 11 janvier à 8 h 30.',
      ),
    ).toBeOnTheScreen();
  });

  it('refuses a weekly task without a weekday', async () => {
    await fillNewTask();

    await selectRadio('Chaque semaine');
    await pressButton('Enregistrer');

    expect(screen.getByText('Choisissez au moins un jour de la semaine.')).toBeOnTheScreen();
  });

  it('refuses day 32 of the month', async () => {
    await fillNewTask();

    await selectRadio('Chaque mois');
    await fillField('Jour du mois', '32');
    await pressButton('Enregistrer');

    expect(screen.getByText('Saisissez un jour entre 1 et 31.')).toBeOnTheScreen();
  });

  it('ignores an invalid day of the month once the task is daily', async () => {
    const { server } = await fillNewTask();
    await selectRadio('Chaque mois');
    await fillField('Jour du mois', '32');

    await selectRadio('Chaque jour');
    await pressButton('Enregistrer');

    expect(server.rows.cleaningTasks[2]).toMatchObject({ frequency: 'daily', dayOfMonth: null });
  });
});

describe('the plan', () => {
  it('removes a paused task from today’s list', async () => {
    await openPlan();
    await pressButton(/Trancheuse/);

    await pressButton('Mettre en pause');
    await pressButton('Retour');
    await pressButton('Retour');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Lave-mains/);
  });

  it('removes a deleted task', async () => {
    await openPlan();
    await pressButton(/Trancheuse/);

    await pressButton('Supprimer');

    expect(screen.getByText('1 tâche · 1 zone')).toBeOnTheScreen();
  });

  it('resumes a task from its next due time', async () => {
    const { advanceMinutes } = await openPlan();
    await pressButton(/Trancheuse/);
    await pressButton('Mettre en pause');
    await advanceMinutes(90);

    await pressButton('Reprendre');

    expect(screen.getByText(/Prochaine échéance : demain à 10 h/)).toBeOnTheScreen();
  });

  it('renames a zone on all of its tasks', async () => {
    const { server } = await openPlan();

    await pressButton('Renommer la zone Préparation froide');
    await fillField('Nom de la zone', 'Garde-manger');
    await pressButton('Renommer');

    expect(server.rows.cleaningTasks.map(task => task.zone)).toEqual([
      'Garde-manger',
      'Garde-manger',
    ]);
  });

  it('is read-only for staff', async () => {
    await openPlan('staff');

    expect(screen.getByText('Seul un responsable peut modifier le plan.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Ajouter|Renommer|modèle/ })).toBeNull();
  });
});
