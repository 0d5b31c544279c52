import { screen } from '@testing-library/react-native';
import { buildCleaningRecord, buildCleaningTask } from '../../test-utils/factories/cleaning';
import { buildClosure } from '../../test-utils/factories/establishment';
import { failRoute } from '../../test-utils/failRoute';
import { fillField, pressButton, selectRadio, toggleCheckbox } from '../../test-utils/interactions';
import { renderCleaningTab } from '../../test-utils/renderCleaningTab';

const task = buildCleaningTask({ product: 'Détergent désinfectant' });
const secondTask = buildCleaningTask({ name: 'Lave-mains' });
const perServiceTask = buildCleaningTask({ name: 'Plans de travail', frequency: 'per_service' });

describe('ticking', () => {
  it('records who did a task and when with one tap', async () => {
    await renderCleaningTab({ role: 'staff', cleaningTasks: [task, secondTask] });

    await toggleCheckbox(/Trancheuse/);

    expect(screen.getByText('Faite à 9 h par Yanis')).toBeOnTheScreen();
  });

  it('updates the progress of the day', async () => {
    await renderCleaningTab({ cleaningTasks: [task, secondTask] });

    await toggleCheckbox(/Trancheuse/);

    expect(screen.getByText('1 tâche faite sur 2')).toBeOnTheScreen();
  });

  it('makes the task due again after an undo', async () => {
    await renderCleaningTab({ cleaningTasks: [task] });
    await toggleCheckbox(/Trancheuse/);

    await pressButton('Annuler');

    expect(screen.getByRole('checkbox', { name: /Trancheuse/ })).not.toBeChecked();
  });

  it('ticks the tasks of a zone that can be done now, and no other', async () => {
    const { server } = await renderCleaningTab({
      cleaningTasks: [task, secondTask, perServiceTask],
    });

    await pressButton('Tout valider, Préparation froide');

    expect(server.rows.cleaningRecords.map(record => record.taskName)).toEqual([
      'Lave-mains',
      'Trancheuse',
    ]);
  });

  it('leaves the evening’s tasks out when a zone is ticked after lunch', async () => {
    const { server } = await renderCleaningTab({
      cleaningTasks: [
        perServiceTask,
        buildCleaningTask({ dueTime: '15:30' }),
        buildCleaningTask({ name: 'Sols', dueTime: '23:00' }),
      ],
      now: '2027-01-08T13:50:00.000Z',
    });

    await pressButton('Valider les 2 tâches, Préparation froide');

    expect(server.rows.cleaningRecords.map(record => record.taskName)).toEqual([
      'Plans de travail',
      'Trancheuse',
    ]);
  });

  it('shows the start time of an unavailable task instead of its form', async () => {
    await renderCleaningTab({ cleaningTasks: [perServiceTask] });

    await toggleCheckbox(/Préparation froide · prévue à 15 h/);

    expect(
      screen.getByText(/Vous pourrez la valider aujourd’hui à partir de 12 h/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Marquer comme faite' })).toBeNull();
  });

  it('records a weekly task three days early on its due date', async () => {
    const mondayTask = buildCleaningTask({ frequency: 'weekly', weekdays: [1] });
    const { server } = await renderCleaningTab({ cleaningTasks: [mondayTask] });

    await toggleCheckbox(/prévue lundi 11 janvier/);

    expect(server.rows.cleaningRecords).toMatchObject([{ dueDate: '2027-01-11', status: 'done' }]);
  });

  it('shows a storage failure and leaves the task unticked', async () => {
    const { device } = await renderCleaningTab({ cleaningTasks: [task] });
    device.isDiskFull = true;

    await toggleCheckbox(/Trancheuse/);

    expect(screen.getByText(/Enregistrement impossible/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Trancheuse/ })).not.toBeChecked();
  });
});

describe('the sheet of a task', () => {
  async function openSheet() {
    const app = await renderCleaningTab({ cleaningTasks: [task] });
    await pressButton('Détails, Trancheuse');
    return app;
  }

  it('shows its instructions', async () => {
    await openSheet();

    expect(screen.getByText('Détergent désinfectant')).toBeOnTheScreen();
  });

  it('dates the deadline of a task that is due on a later day', async () => {
    const mondayTask = buildCleaningTask({ frequency: 'weekly', weekdays: [1] });
    await renderCleaningTab({ cleaningTasks: [mondayTask] });

    await pressButton('Détails, Trancheuse');

    expect(screen.getByText(/manquée lundi 11 janvier après 12 h/)).toBeOnTheScreen();
  });

  it('undoes a recent tick', async () => {
    await renderCleaningTab({ cleaningTasks: [task] });
    await toggleCheckbox(/Trancheuse/);
    await pressButton('Détails, Trancheuse');

    await pressButton('Annuler ma saisie');

    expect(screen.getByRole('checkbox', { name: /Trancheuse/ })).not.toBeChecked();
  });

  it('shows the server’s refusal of a tick', async () => {
    const { server } = await renderCleaningTab({ cleaningTasks: [task] });
    failRoute(server, 'POST /ops', 400, 'INVALID_INPUT');
    await toggleCheckbox(/Trancheuse/);

    await pressButton('Détails, Trancheuse');

    expect(screen.getByRole('alert', { name: /^Envoi refusé/ })).toBeOnTheScreen();
  });

  it('saves a comment', async () => {
    const { server } = await openSheet();

    await fillField('Commentaire', ' Lame à affûter ');
    await pressButton('Marquer comme faite');

    expect(server.rows.cleaningRecords).toMatchObject([
      { status: 'done', comment: 'Lame à affûter' },
    ]);
  });

  it('keeps its task and its comment when the business day changes', async () => {
    const { server, setNow } = await openSheet();
    await fillField('Commentaire', 'Oubli');

    await setNow('2027-01-09T03:00:00.000Z');
    await pressButton('Marquer comme faite');

    expect(server.rows.cleaningRecords).toMatchObject([
      { dueDate: '2027-01-08', comment: 'Oubli' },
    ]);
  });

  it('shows the comment of a colleague', async () => {
    const { receiveRows } = await openSheet();

    await receiveRows({
      cleaningRecords: [buildCleaningRecord(task, { comment: 'Lame à affûter' })],
    });

    expect(screen.getByText(/Lame à affûter/)).toBeOnTheScreen();
  });

  it('requires a reason for « Non faite »', async () => {
    const { server } = await openSheet();

    await selectRadio('Non faite');
    await pressButton('Marquer comme non faite');

    expect(screen.getByText('Indiquez un motif.')).toBeOnTheScreen();
    expect(server.rows.cleaningRecords).toEqual([]);
  });

  it.each([
    ['Matériel non utilisé', 0],
    ['Manque de temps', 1],
  ])(
    'with the reason « %s » gives %i missed task after the deadline',
    async (reason, missedCount) => {
      const { advanceMinutes } = await openSheet();
      await selectRadio('Non faite');
      await pressButton(reason);
      await pressButton('Marquer comme non faite');

      await advanceMinutes(181);

      expect(screen.queryAllByText('Manquée')).toHaveLength(missedCount);
    },
  );
});

describe('the list', () => {
  it('shows the time left for an overdue task', async () => {
    await renderCleaningTab({ cleaningTasks: [task], now: '2027-01-08T09:40:00.000Z' });

    expect(screen.getByText('En retard · reste 1 h 20')).toBeOnTheScreen();
  });

  it('can be limited to the remaining tasks', async () => {
    await renderCleaningTab({
      cleaningTasks: [task, secondTask],
      cleaningRecords: [buildCleaningRecord(task)],
    });

    await selectRadio('À faire · 1');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Lave-mains/);
  });

  it.each([
    [0, 2],
    [6, 1],
  ])('%i minutes after a tick, lists %i rows under « À faire »', async (minuteCount, rowCount) => {
    const { advanceMinutes } = await renderCleaningTab({ cleaningTasks: [task, secondTask] });
    await selectRadio('À faire · 2');
    await toggleCheckbox(/Lave-mains/);

    await advanceMinutes(minuteCount);

    expect(screen.getAllByRole('checkbox')).toHaveLength(rowCount);
  });

  it('lists a task that cannot be done yet under its meal service, after the zones', async () => {
    await renderCleaningTab({ cleaningTasks: [perServiceTask], now: '2027-01-08T13:00:00.000Z' });

    expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
      'Nettoyage',
      'Préparation froide',
      'Service du soir',
    ]);
    expect(screen.getByText('à partir de 20 h')).toBeOnTheScreen();
  });

  it('shows a banner when no task remains', async () => {
    await renderCleaningTab({
      cleaningTasks: [task],
      cleaningRecords: [buildCleaningRecord(task)],
    });

    expect(screen.getByText(/Plus rien à faire/)).toBeOnTheScreen();
  });

  it('shows the closed state during a closure', async () => {
    await renderCleaningTab({ cleaningTasks: [task], closures: [buildClosure()] });

    expect(screen.getByRole('heading', { name: 'Cuisine fermée' })).toBeOnTheScreen();
  });

  it('does not call a task missed on a phone that has been offline for days', async () => {
    const { setOnline, setNow } = await renderCleaningTab({ cleaningTasks: [task] });
    await setOnline(false);

    await setNow('2027-01-13T13:00:00.000Z');

    expect(screen.getByRole('checkbox', { name: /Trancheuse/ })).toHaveTextContent(/À confirmer/);
  });
});
