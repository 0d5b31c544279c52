import findLast from 'lodash/findLast';
import min from 'lodash/min';
import { getBusinessDayStart, type Instant, type IsoDate } from '../../domain/businessDay';
import { isDateInClosure, isOpenDay, isOutOfService } from '../../domain/calendar';
import { formatDate } from '../../domain/frenchFormat';
import { getWallClock } from '../../domain/wallClock';
import type { Closure } from '../api/types';
import type { AuditEvent } from '../selectors/audit';
import type { ReportData } from './reportData';

function isDateClosedBefore({ before }: AuditEvent, date: IsoDate): boolean {
  return (
    before !== null && String(before.startDate) <= date && date <= String(before.endDate ?? date)
  );
}

/** Returns the time of the last edit that added date to closure, or that of its creation. */
function getDeclarationTime(data: ReportData, closure: Closure, date: IsoDate): Instant {
  const extension = findLast(
    data.closureEdits,
    edit => edit.recordId === closure.id && !isDateClosedBefore(edit, date),
  );
  return extension?.at ?? closure.createdAt;
}

/** Returns ` (déclaré le …)` when no closure covered date before that day began. */
function formatDeclaration(data: ReportData, equipmentId: string | null, date: IsoDate): string {
  const closures = data.rows.closures.filter(
    closure => closure.equipmentId === equipmentId && isDateInClosure(closure, date),
  );
  const declaredAt = min(closures.map(closure => getDeclarationTime(data, closure, date)));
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
