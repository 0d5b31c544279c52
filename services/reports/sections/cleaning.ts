import findLast from 'lodash/findLast';
import { getBusinessDayEnd, getBusinessDayStart } from '../../../domain/businessDay';
import { formatDateTime, formatTime } from '../../../domain/frenchFormat';
import { formatRecurrence } from '../../../utils/cleaningLabels';
import type { CleaningTask } from '../../api/types';
import { sortCleaningTasks } from '../../selectors/cleaning';
import type { DisplayedItem } from '../../selectors/cleaningResults';
import type { Block } from '../pdf/blocks';
import { buildTable, type Column, type RowGroup } from '../pdf/table';
import type { ReportData } from '../reportData';
import {
  formatCleaningStatus,
  formatMarks,
  formatReason,
  getAuthorName,
  joinParts,
} from '../reportLabels';
import { buildActionRow, buildNoteRow, formatDay } from './cells';
import { buildCleaningGrids, formatOccurrenceName } from './cleaningGrids';
import { buildClosureBlocks } from './closures';

const PLAN_COLUMNS: Column[] = [
  { title: 'Zone', weight: 140 },
  { title: 'Tâche', weight: 190 },
  { title: 'Fréquence', weight: 180 },
  { title: 'Produit, dosage, durée', weight: 190 },
];

const EXCEPTION_COLUMNS: Column[] = [
  { title: 'Jour', weight: 76 },
  { title: 'Tâche', weight: 180 },
  { title: 'Zone', weight: 134 },
  { title: 'Prévue', weight: 54 },
  { title: 'État', weight: 98 },
  { title: 'Auteur', weight: 158 },
];

/** Returns the task's row with its last recurrence of the period, or none if it was inactive throughout. */
function listPlanGroups({ range, timeZone }: ReportData, task: CleaningTask): RowGroup[] {
  const version = findLast(
    task.scheduleVersions,
    ({ from, until }) =>
      from < getBusinessDayEnd(range.to, timeZone) &&
      (until === null || until > getBusinessDayStart(range.from, timeZone)),
  );
  if (!version) {
    return [];
  }
  const instructions = joinParts([task.product, task.dose, task.contactTime]) || '—';
  const group: RowGroup = [
    [task.zone, { text: task.name, style: 'strong' }, formatRecurrence(version), instructions],
    buildNoteRow(task.method && `Méthode : ${task.method}`, '', PLAN_COLUMNS.length),
  ];
  return [group];
}

/** Returns the item's row when its symbol in the grid does not say everything. */
function listExceptionGroups(data: ReportData, item: DisplayedItem): RowGroup[] {
  const { record, status } = item;
  const note = joinParts([formatReason(record?.reason), record?.comment]);
  const marks = record ? formatMarks(data, record, record.doneAt) : '';
  if (status !== 'missed' && !note && !marks) {
    return [];
  }
  const group: RowGroup = [
    [
      formatDay(item.dueDate),
      { text: formatOccurrenceName(item), style: 'strong' },
      item.zone,
      formatTime(item.dueAt, data.timeZone),
      {
        text: formatCleaningStatus(item),
        style: status === 'missed' && !item.isUnconfirmed ? 'alert' : 'body',
      },
      joinParts([
        record?.userId ? getAuthorName(data, record.userId) : '—',
        record?.doneAt && formatDateTime(record.doneAt, data.timeZone),
      ]),
    ],
    buildNoteRow(note, marks, EXCEPTION_COLUMNS.length),
    buildActionRow(data, 'cleaning', item.id, EXCEPTION_COLUMNS.length),
  ];
  return [group];
}

export function buildCleaningBlocks(data: ReportData): Block[] {
  const tasks = sortCleaningTasks(data.rows.cleaningTasks);
  const blocks = [
    ...buildTable({
      title: 'Plan de nettoyage',
      columns: PLAN_COLUMNS,
      groups: tasks.flatMap(task => listPlanGroups(data, task)),
    }),
    ...buildCleaningGrids(data),
    ...buildTable({
      title: 'Tâches non faites et observations',
      columns: EXCEPTION_COLUMNS,
      groups: data.cleaningItems.flatMap(item => listExceptionGroups(data, item)),
    }),
  ];
  const closures = data.rows.closures.filter(closure => closure.equipmentId === null);
  return blocks.length > 0 ? [...blocks, ...buildClosureBlocks(data, closures)] : [];
}
