import { isOpenDay } from '../../../domain/calendar';
import { parseDueDate } from '../../../domain/cleaningOccurrences';
import { formatCount, formatDate, formatDateTime } from '../../../domain/frenchFormat';
import { isHistoryTable } from '../../../domain/tables';
import { MARK_LABELS } from '../../../utils/markLabels';
import { formatRecordTitle } from '../../../utils/recordTitles';
import type { Anomaly } from '../../api/types';
import type { AuditEvent } from '../../selectors/audit';
import { TIME_FIELDS } from '../../storage/rows';
import { isDeletion, isEdit, listValueTexts } from '../auditLabels';
import type { Block } from '../pdf/blocks';
import { buildTable, type Column, type RowGroup } from '../pdf/table';
import type { ReportData } from '../reportData';
import { formatReason, getAuthorName, joinParts } from '../reportLabels';
import { buildInstantCell, buildNoteRow } from './cells';

function listColumns(subjectTitle: string, detailTitle: string): Column[] {
  return [
    { title: 'Date', weight: 76 },
    { title: subjectTitle, weight: 220 },
    { title: detailTitle, weight: 314 },
    { title: 'Auteur', weight: 90 },
  ];
}

const EDIT_COLUMNS = listColumns('Enregistrement', 'Avant → après');
const DELETION_COLUMNS = listColumns('Enregistrement', 'Valeurs supprimées');
const WITHDRAWAL_COLUMNS = listColumns('Non-conformité', 'Motif');

function listWithdrawnAnomalies(data: ReportData) {
  return data.rows.anomalies.filter(anomaly => anomaly.status === 'withdrawn');
}

function formatRecordTime({ recordType, after }: AuditEvent, timeZone: string): string {
  if (!isHistoryTable(recordType)) {
    return '';
  }
  const time = String(after[TIME_FIELDS[recordType]]);
  return `du ${recordType === 'cleaningRecords' ? formatDate(time) : formatDateTime(time, timeZone)}`;
}

function buildEventGroup(data: ReportData, event: AuditEvent): RowGroup {
  const marks = joinParts([
    event.isSuperseded && 'Conflit : l’autre version est conservée',
    event.receivedAt === null && (event.isRefused ? MARK_LABELS.refused : MARK_LABELS.unsent),
  ]);
  return [
    [
      buildInstantCell(event.at, data.timeZone),
      {
        text: formatRecordTitle(event.recordType, event.after, data.configuration),
        style: 'strong',
        detail: formatRecordTime(event, data.timeZone),
      },
      listValueTexts(data, event).join('\n'),
      getAuthorName(data, event.userId),
    ],
    buildNoteRow(formatReason(event.reason), marks, EDIT_COLUMNS.length),
  ];
}

export function buildAuditBlocks(data: ReportData, events: AuditEvent[]): Block[] {
  return [
    ...buildTable({
      title: 'Modifications',
      columns: EDIT_COLUMNS,
      groups: events.filter(isEdit).map(event => buildEventGroup(data, event)),
    }),
    ...buildTable({
      title: 'Suppressions',
      columns: DELETION_COLUMNS,
      groups: events.filter(isDeletion).map(event => buildEventGroup(data, event)),
    }),
  ];
}

function formatWithdrawalReason(data: ReportData, { sourceType, sourceId }: Anomaly): string {
  const cleaningRecord = data.rows.cleaningRecords.find(({ id }) => id === sourceId);
  if (sourceType === 'cooling' || cleaningRecord?.status === 'done') {
    return 'La saisie avait été faite à temps, sur un téléphone hors ligne.';
  }
  const dueDate = parseDueDate(sourceId);
  if (dueDate && !isOpenDay(data.schedule, dueDate)) {
    return 'La cuisine était fermée.';
  }
  // Either the plan has changed, or the record is deleted or dated before data.range.
  return 'Le travail a été fait à temps, ou n’était pas à faire.';
}

export function buildWithdrawalBlocks(data: ReportData): Block[] {
  return buildTable({
    title: 'Non-conformités annulées',
    columns: WITHDRAWAL_COLUMNS,
    groups: listWithdrawnAnomalies(data).map(anomaly => [
      [
        buildInstantCell(anomaly.closedAt ?? anomaly.openedAt, data.timeZone),
        {
          text: anomaly.title,
          style: 'strong',
          detail: `du ${formatDateTime(anomaly.openedAt, data.timeZone)}`,
        },
        formatWithdrawalReason(data, anomaly),
        getAuthorName(data, anomaly.closedBy),
      ],
    ]),
  });
}

export function formatAnnexContents(data: ReportData): string {
  const editCount = data.auditEvents.filter(isEdit).length;
  const deletionCount = data.auditEvents.filter(isDeletion).length;
  const withdrawalCount = listWithdrawnAnomalies(data).length;
  const contents = joinParts([
    editCount > 0 && formatCount(editCount, 'modification'),
    deletionCount > 0 && formatCount(deletionCount, 'suppression'),
    withdrawalCount > 0 && formatCount(withdrawalCount, 'annulation'),
  ]);
  return contents || 'Aucune modification ni suppression';
}
