import keyBy from 'lodash/keyBy';
import { formatCount, formatDate, formatDateTime } from '../../../domain/frenchFormat';
import { isHistoryTable } from '../../../domain/tables';
import { MARK_LABELS } from '../../../utils/markLabels';
import { listFieldChanges } from '../../../utils/recordFields';
import { formatRecordTitle } from '../../../utils/recordTitles';
import type { AuditEvent } from '../../selectors/audit';
import { TIME_FIELDS } from '../../storage/rows';
import type { Block } from '../pdf/blocks';
import { buildTable, type Column, type RowGroup } from '../pdf/table';
import type { ReportData } from '../reportData';
import { getAuthorName, joinParts } from '../reportLabels';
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

/** A write that lost a conflict is listed with the edits, whatever its action. */
function isEdit(event: AuditEvent): boolean {
  return event.action === 'edit' || event.isSuperseded;
}

function isDeletion(event: AuditEvent): boolean {
  return event.action === 'delete' && !event.isSuperseded;
}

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

function listValueLines({ configuration }: ReportData, event: AuditEvent): string[] {
  if (isDeletion(event)) {
    return listFieldChanges(event.recordType, event.after, {}, configuration).map(
      ({ label, before }) => `${label} : ${before}`,
    );
  }
  return listFieldChanges(event.recordType, event.before ?? {}, event.after, configuration).map(
    ({ label, before, after }) =>
      event.isSuperseded
        ? `${label} : ${after} (non retenu), ${before} (conservé)`
        : `${label} : ${before} → ${after}`,
  );
}

function buildEventGroup(data: ReportData, event: AuditEvent): RowGroup {
  const marks = joinParts([
    event.isSuperseded && 'Conflit : l’autre version est conservée',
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
      listValueLines(data, event).join('\n'),
      getAuthorName(data, event.userId),
    ],
    buildNoteRow(event.reason && `Motif : ${event.reason}`, marks, EDIT_COLUMNS.length),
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
  return joinParts([
    formatCount(data.auditEvents.filter(isEdit).length, 'modification'),
    formatCount(data.auditEvents.filter(isDeletion).length, 'suppression'),
    formatCount(listWithdrawnAnomalies(data).length, 'annulation'),
  ]);
}
