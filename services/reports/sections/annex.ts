import keyBy from 'lodash/keyBy';
import { formatCount, formatDate, formatDateTime } from '../../../domain/frenchFormat';
import { isHistoryTable } from '../../../domain/tables';
import { MARK_LABELS } from '../../../utils/markLabels';
import { formatRecordTitle } from '../../../utils/recordTitles';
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

export function buildWithdrawalBlocks(data: ReportData): Block[] {
  const withdrawalsByAnomalyId = keyBy(
    data.auditEvents.filter(event => event.action === 'withdraw'),
    'recordId',
  );
  return buildTable({
    title: 'Non-conformités annulées',
    columns: WITHDRAWAL_COLUMNS,
    groups: listWithdrawnAnomalies(data).map(({ id, title, openedAt, closedAt, closedBy }) => [
      [
        buildInstantCell(closedAt ?? openedAt, data.timeZone),
        { text: title, style: 'strong', detail: `du ${formatDateTime(openedAt, data.timeZone)}` },
        withdrawalsByAnomalyId[id]?.reason ??
          'Le travail a été fait à temps, ou n’était pas à faire.',
        getAuthorName(data, closedBy),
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
