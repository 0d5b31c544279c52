import { buildCleaningRecord, buildCleaningTask } from '../../test-utils/factories/cleaning';
import { buildEstablishment } from '../../test-utils/factories/establishment';
import type { CleaningRecord, CleaningTask } from '../api/types';
import { createEmptyRows } from '../storage/rows';
import { selectMissedCleaningDrafts, selectTodayPlan } from './cleaning';

function buildRows(task: CleaningTask, cleaningRecords: CleaningRecord[] = []) {
  return {
    ...createEmptyRows(),
    establishments: [buildEstablishment()],
    cleaningTasks: [task],
    cleaningRecords,
  };
}

describe('selectTodayPlan', () => {
  it('counts a task due on Saturday at 23:30 and done on Sunday at 00:40 as done on Saturday', () => {
    const task = buildCleaningTask({ dueTime: '23:30' });
    const doneAt = '2027-01-09T23:40:00.000Z';
    const record = buildCleaningRecord(task, { dueDate: '2027-01-09', doneAt });

    expect(selectTodayPlan(buildRows(task, [record]), doneAt)).toMatchObject([
      { dueDate: '2027-01-09', status: 'done' },
    ]);
  });

  it('keeps an overdue task on the plan after 04:00', () => {
    const rows = buildRows(buildCleaningTask({ dueTime: '03:00' }));

    expect(selectTodayPlan(rows, '2027-01-09T03:30:00.000Z')).toMatchObject([
      { dueDate: '2027-01-08', status: 'overdue' },
      { dueDate: '2027-01-09', status: 'due' },
    ]);
  });

  it('keeps the record of a task that was since renamed and paused', () => {
    const task = buildCleaningTask({ name: 'Hachoir', active: false });
    const rows = buildRows(task, [buildCleaningRecord(task, { taskName: 'Trancheuse' })]);

    expect(selectTodayPlan(rows, '2027-01-08T12:00:00.000Z')).toMatchObject([
      { taskName: 'Trancheuse', status: 'done' },
    ]);
  });

  it('drops an unsettled not_done whose occurrence no longer exists', () => {
    const task = buildCleaningTask({ active: false });
    const record = buildCleaningRecord(task, { status: 'not_done', reason: 'Manque de temps' });

    expect(selectTodayPlan(buildRows(task, [record]), '2027-01-08T12:00:00.000Z')).toEqual([]);
  });
});

describe('selectMissedCleaningDrafts', () => {
  const task = buildCleaningTask({ id: 'task', createdAt: '2027-01-01T03:00:00.000Z' });
  const now = '2027-01-08T11:01:00.000Z';

  it.each([
    ['this morning', '2027-01-08T08:00:00.000Z', ['cleaning:task:2027-01-08']],
    ['yesterday morning', '2027-01-07T08:00:00.000Z', ['cleaning:task:2027-01-08']],
    ['two days ago', '2027-01-06T20:00:00.000Z', []],
  ])('with a last sync %s (%s) returns %j', (_name, lastSyncAt, expectedIds) => {
    const drafts = selectMissedCleaningDrafts(buildRows(task), now, lastSyncAt);

    expect(drafts.map(draft => draft.id)).toEqual(expectedIds);
  });

  it('omits a miss that the server has recorded', () => {
    const rows = buildRows(task, [buildCleaningRecord(task, { status: 'missed' })]);

    expect(selectMissedCleaningDrafts(rows, now, now)).toEqual([]);
  });
});
