import { screen } from '@testing-library/react-native';
import { getCleaningAnomaly } from '../../domain/cleaningAnomaly';
import { buildAnomaly } from '../../test-utils/factories/anomalies';
import { buildCleaningRecord, buildCleaningTask } from '../../test-utils/factories/cleaning';
import { pressButton, toggleCheckbox } from '../../test-utils/interactions';
import { renderCleaningTab } from '../../test-utils/renderCleaningTab';
import { openAnomaly, openAnomalyList } from '../../test-utils/steps/anomalies';

/** 12:01 in Paris. */
const AFTER_DEADLINE = '2027-01-08T11:01:00.000Z';

const task = buildCleaningTask();

it('shows a task due at 10:00 as missed at 12:01, offline, with one anomaly', async () => {
  const { setOnline, setNow } = await renderCleaningTab({ cleaningTasks: [task] });
  await setOnline(false);

  await setNow(AFTER_DEADLINE);

  expect(screen.getByRole('checkbox', { name: /Trancheuse/ })).toHaveTextContent(/Manquée/);
  await openAnomalyList();
  expect(screen.getAllByRole('button', { name: /Nettoyage manqué/ })).toHaveLength(1);
});

it('shows one anomaly when the server’s miss and anomaly arrive by sync', async () => {
  const { setNow, receiveRows } = await renderCleaningTab({ cleaningTasks: [task] });
  const miss = buildCleaningRecord(task, { status: 'missed' });
  await setNow(AFTER_DEADLINE);

  await receiveRows({
    cleaningRecords: [miss],
    anomalies: [buildAnomaly({ ...getCleaningAnomaly(miss), userId: null })],
  });

  expect(screen.getByRole('checkbox', { name: /Trancheuse/ })).toHaveTextContent(/Manquée/);
  await openAnomalyList();
  expect(screen.getAllByRole('button', { name: /Nettoyage manqué/ })).toHaveLength(1);
});

it('keeps a task done late from the plan as missed', async () => {
  const { server } = await renderCleaningTab({ cleaningTasks: [task], now: AFTER_DEADLINE });

  await toggleCheckbox(/Trancheuse/);
  await pressButton('Marquer comme faite');

  expect(screen.getByText('Faite en retard à 12 h 01 par Camille')).toBeOnTheScreen();
  expect(server.rows.cleaningRecords).toMatchObject([{ status: 'missed', doneAt: AFTER_DEADLINE }]);
});

it('adds a recleaned action when the task is done from its anomaly', async () => {
  const { server } = await renderCleaningTab({
    role: 'staff',
    cleaningTasks: [task],
    now: AFTER_DEADLINE,
  });
  await openAnomaly(/Nettoyage manqué/);

  await pressButton('Faire la tâche maintenant');
  await pressButton('Marquer comme faite');

  expect(server.rows.correctiveActions).toMatchObject([
    { type: 'recleaned', anomalyId: `cleaning:${task.id}:2027-01-08` },
  ]);
});

it('does not offer staff to declare a closure', async () => {
  await renderCleaningTab({ role: 'staff', cleaningTasks: [task], now: AFTER_DEADLINE });

  await openAnomaly(/Nettoyage manqué/);

  expect(screen.queryByRole('button', { name: /La cuisine était fermée/ })).toBeNull();
});

it('declares the whole period without any entry as closed in one step', async () => {
  const olderTask = buildCleaningTask({ createdAt: '2027-01-01T03:00:00.000Z' });
  const { server } = await renderCleaningTab({
    cleaningTasks: [olderTask],
    cleaningRecords: [buildCleaningRecord(olderTask, { dueDate: '2027-01-03' })],
    now: AFTER_DEADLINE,
  });
  await openAnomaly(/Nettoyage manqué/);

  await pressButton(/La cuisine était fermée/);
  await pressButton('Déclarer la fermeture');

  expect(server.rows.closures).toMatchObject([
    { equipmentId: null, startDate: '2027-01-04', endDate: '2027-01-08' },
  ]);
});
