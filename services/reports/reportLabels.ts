import compact from 'lodash/compact';
import min from 'lodash/min';
import { getBusinessDayStart, type Instant, type IsoDate } from '../../domain/businessDay';
import { isDateInClosure, isOpenDay, isOutOfService } from '../../domain/calendar';
import { formatDate } from '../../domain/frenchFormat';
import { isLateEntry } from '../../domain/recordRules';
import { getWallClock } from '../../domain/wallClock';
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

/** Returns ` (déclaré le …)` when no closure covered date before that day began. */
function formatDeclaration(data: ReportData, equipmentId: string | null, date: IsoDate): string {
  const closures = data.rows.closures.filter(
    closure => closure.equipmentId === equipmentId && isDateInClosure(closure, date),
  );
  const declaredAt = min(closures.map(closure => closure.editedAt ?? closure.createdAt));
  return declaredAt && declaredAt > getBusinessDayStart(date, data.timeZone)
    ? ` (déclaré le ${formatDate(getWallClock(declaredAt, data.timeZone).date)})`
    : '';
}

/** Returns « Fermé » or « Hors service », or null when the equipment is in service on date. */
export function formatDowntime(
  data: ReportData,
  equipmentId: string,
  date: IsoDate,
): string | null {
  if (!isOpenDay(data.schedule, date)) {
    const isUsuallyOpen = isOpenDay({ ...data.schedule, closures: [] }, date);
    return isUsuallyOpen ? `Fermé${formatDeclaration(data, null, date)}` : 'Fermé';
  }
  return isOutOfService(data.schedule, equipmentId, date)
    ? `Hors service${formatDeclaration(data, equipmentId, date)}`
    : null;
}
