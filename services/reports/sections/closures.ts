import sortBy from 'lodash/sortBy';
import { hasClosureEnded } from '../../../domain/calendar';
import { formatDateTime } from '../../../domain/frenchFormat';
import { formatClosureDates } from '../../../utils/closureLabels';
import type { Closure } from '../../api/types';
import type { Block } from '../pdf/blocks';
import { buildTable, type Column, type RowGroup } from '../pdf/table';
import type { ReportData } from '../reportData';
import { formatMarks, getAuthorName, getEquipmentName } from '../reportLabels';
import { buildNoteRow } from './cells';

const COLUMNS: Column[] = [
  { title: 'Dates', weight: 180 },
  { title: 'État', weight: 260 },
  { title: 'Déclaration', weight: 260 },
];

function buildClosureGroup(data: ReportData, closure: Closure): RowGroup {
  const { equipmentId } = closure;
  return [
    [
      formatClosureDates(closure),
      {
        text: equipmentId ? `Hors service · ${getEquipmentName(data, equipmentId)}` : 'Fermé',
        style: 'strong',
      },
      `Le ${formatDateTime(closure.createdAt, data.timeZone)} par ${getAuthorName(data, closure.userId)}`,
    ],
    buildNoteRow(closure.reason, formatMarks(data, closure), COLUMNS.length),
  ];
}

/** Lists those of closures that overlap the period, each with the date of its declaration. */
export function buildClosureBlocks(data: ReportData, closures: Closure[]): Block[] {
  const periodClosures = closures.filter(
    closure => closure.startDate <= data.range.to && !hasClosureEnded(closure, data.range.from),
  );
  return buildTable({
    title: 'Fermetures et arrêts déclarés',
    columns: COLUMNS,
    groups: sortBy(periodClosures, 'startDate').map(closure => buildClosureGroup(data, closure)),
  });
}
