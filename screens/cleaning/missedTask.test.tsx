import { screen } from '@testing-library/react-native';
import { getCleaningAnomaly } from '../../domain/cleaningAnomaly';
import type { CleaningRecord } from '../../services/api/types';
import { buildAnomaly } from '../../test-utils/factories/anomalies';
import { buildCleaningRecord, buildCleaningTask } from '../../test-utils/factories/cleaning';
import { pressButton, selectRadio, toggleCheckbox } from '../../test-utils/interactions';
import { renderCleaningTab } from '../../test-utils/renderCleaningTab';
import { openAnomaly, openAnomalyList } from '../../test-utils/steps/anomalies';

/** 12:01 in Paris. */
const AFTER_DEADLINE = '2027-01-08T11:01:00.000Z';

const task = buildCleaningTask();
const miss = buildCleaningRecord(task, { status: 'missed' });
const anomaly = buildAnomaly({ ...getCleaningAnomaly(miss), userId: null });

it('shows a task due at 10:00 as missed at 12:01, offline', async () => {
  const { setOnline, setNow } = await renderCleaningTab({ cleaningTasks: [task] });
  await setOnline(false);

  await setNow(AFTER_DEADLINE);

  expect(screen.getByRole('checkbox', { name: /Trancheuse/ })).toHaveTextContent(/Manquée/);
});

it('shows one anomaly when the server’s miss and anomaly arrive by sync', async () => {
  const { setNow, receiveRows } = await renderCleaningTab({ cleaningTasks: [task] });
  await setNow(AFTER_DEADLINE);

  await receiveRows({
    cleaningRecords: [miss],
    anomalies: [anomaly],
  });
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

  await pressButton('Faire la tâche');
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

describe('a miss with a reason', () => {
  function renderMissWithReason() {
    return renderCleaningTab({
      cleaningTasks: [task],
      cleaningRecords: [{ ...miss, reason: 'Manque de temps', userId: 'staff' }],
      anomalies: [anomaly],
      now: AFTER_DEADLINE,
    });
  }

  it('shows the reason on its anomaly', async () => {
    await renderMissWithReason();

    await openAnomaly(/Nettoyage manqué/);

    expect(screen.getByText('Manque de temps')).toBeOnTheScreen();
  });

  it('can be done late from its record', async () => {
    const { server } = await renderMissWithReason();
    await toggleCheckbox(/Trancheuse/);
    await pressButton('Voir le détail');

    await pressButton('Faire la tâche');
    await pressButton('Marquer comme faite');

    expect(server.rows.cleaningRecords).toMatchObject([
      { doneAt: AFTER_DEADLINE, reason: 'Manque de temps' },
    ]);
  });
});

describe('a withdrawn anomaly', () => {
  const deletedMiss = { ...miss, deletedAt: AFTER_DEADLINE };

  async function openWithdrawnAnomaly(record: CleaningRecord) {
    await renderCleaningTab({
      cleaningRecords: [record],
      anomalies: [{ ...anomaly, status: 'withdrawn', closedAt: AFTER_DEADLINE }],
      now: AFTER_DEADLINE,
    });
    await openAnomalyList();
    await selectRadio(/^Clôturées/);
    await pressButton(/Nettoyage manqué/);
  }

  it.each([
    ['was done in time', buildCleaningRecord(task), /avait été faite à temps/],
    ['was not due', deletedMiss, /n’était pas à faire/],
  ])('states that its task %s', async (_cause, record, expectedText) => {
    await openWithdrawnAnomaly(record);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not report the withdrawn miss as a deleted entry', async () => {
    await openWithdrawnAnomaly(deletedMiss);

    expect(screen.queryByText('Saisie supprimée.')).toBeNull();
  });
});
