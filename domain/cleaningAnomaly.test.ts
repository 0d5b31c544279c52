import { buildCleaningRecord, buildCleaningTask } from '../test-utils/factories/cleaning';
import { getCleaningAnomaly, getLateCleaningAction } from './cleaningAnomaly';

const task = buildCleaningTask({ id: 'task' });

it('opens the anomaly of a miss at its deadline', () => {
  expect(getCleaningAnomaly(buildCleaningRecord(task, { status: 'missed' }))).toEqual({
    id: 'cleaning:task:2027-01-08',
    sourceType: 'cleaning',
    sourceId: 'task:2027-01-08',
    equipmentId: null,
    title: 'Nettoyage manqué\u00a0: Trancheuse',
    description:
      'La tâche «\u00a0Trancheuse\u00a0» (Préparation froide) du 08/01/2027 n’a pas été faite à temps.',
    openedAt: '2027-01-08T11:00:00.000Z',
  });
});

it('opens no anomaly for a settled record', () => {
  expect(getCleaningAnomaly(buildCleaningRecord(task, { status: 'not_done' }))).toBeNull();
});

it('makes a task done late the corrective action of its anomaly', () => {
  expect(getLateCleaningAction('task:2027-01-08', '2027-01-08T13:00:00.000Z', 'staff')).toEqual({
    anomalyId: 'cleaning:task:2027-01-08',
    type: 'recleaned',
    description: 'Tâche faite en retard.',
    photoKey: null,
    at: '2027-01-08T13:00:00.000Z',
    userId: 'staff',
  });
});
