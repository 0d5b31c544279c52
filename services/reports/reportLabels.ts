import compact from 'lodash/compact';
import type { Instant } from '../../domain/businessDay';
import { formatDateTime } from '../../domain/frenchFormat';
import { isLateEntry } from '../../domain/recordRules';
import { formatActionTitle } from '../../utils/actionLabels';
import { formatRecordStatus } from '../../utils/cleaningLabels';
import { MARK_LABELS } from '../../utils/markLabels';
import type { Anomaly, CoolingCycle } from '../api/types';
import { isUnsentAnomaly } from '../selectors/anomalies';
import type { DisplayedItem } from '../selectors/cleaningResults';
import { getMarkedEntry } from '../selectors/cooling';
import { getUserName } from '../selectors/establishment';
import type { ReportData } from './reportData';

interface MarkedRecord {
  id: string;
  createdAt: Instant;
  editedAt: Instant | null;
}

/** Joins the non-empty parts with a middle dot. */
export function joinParts(parts: (string | false | null | undefined)[]): string {
  return compact(parts).join(' · ');
}

/** recordedAt is the time that the user gave to the record, which determines « Saisie différée ». */
export function formatMarks(
  data: ReportData,
  record: MarkedRecord,
  recordedAt?: Instant | null,
): string {
  const operations = data.operationsByRowId.get(record.id);
  const isRefused = operations?.some(operation => operation.errorCode !== null);
  return joinParts([
    record.editedAt !== null && MARK_LABELS.edited,
    isLateEntry(recordedAt ?? record.createdAt, record.createdAt) && MARK_LABELS.late,
    operations && (isRefused ? MARK_LABELS.refused : MARK_LABELS.unsent),
  ]);
}

export function formatCoolingMarks(data: ReportData, cycle: CoolingCycle): string {
  const { record, recordedAt } = getMarkedEntry(cycle);
  return formatMarks(data, record, recordedAt);
}

/** Only a manual report has an openedAt that a user chose. */
export function formatAnomalyMarks(data: ReportData, anomaly: Anomaly): string {
  const marks = formatMarks(
    data,
    anomaly,
    anomaly.sourceType === 'manual' ? anomaly.openedAt : null,
  );
  return !marks && isUnsentAnomaly(anomaly) ? MARK_LABELS.unsent : marks;
}

export function formatCleaningStatus({ isUnconfirmed, status, record }: DisplayedItem): string {
  return isUnconfirmed ? 'À confirmer' : formatRecordStatus(status, record?.doneAt ?? null);
}

export function formatReason(reason: string | null | undefined): string {
  return reason ? `Motif : ${reason}` : '';
}

export function getAuthorName(data: ReportData, userId: string | null): string {
  return getUserName(data.rows.users, userId);
}

export function getEquipmentName(data: ReportData, equipmentId: string | null): string {
  return data.configuration.equipment.find(({ id }) => id === equipmentId)?.name ?? '';
}

export function getSupplierName(data: ReportData, supplierId: string): string {
  return (
    data.configuration.suppliers.find(({ id }) => id === supplierId)?.name ?? 'Fournisseur inconnu'
  );
}

/** Returns one line for each corrective action of the anomaly, oldest first. */
export function listActionLines(data: ReportData, anomalyId: string): string[] {
  return (data.actionsByAnomalyId.get(anomalyId) ?? []).map(action => {
    const attribution = joinParts([
      getAuthorName(data, action.userId),
      formatDateTime(action.at, data.timeZone),
      formatMarks(data, action, action.at),
    ]);
    return `${joinParts([formatActionTitle(action.type), action.description])} (${attribution})`;
  });
}
