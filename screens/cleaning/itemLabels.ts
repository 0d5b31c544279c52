import lowerFirst from 'lodash/lowerFirst';
import {
  getBusinessDate,
  getElapsedMinutes,
  type Instant,
  type IsoDate,
} from '../../domain/businessDay';
import { formatCount, formatDate, formatDuration, formatTime } from '../../domain/frenchFormat';
import { getWallClock } from '../../domain/wallClock';
import { getCleaningProgress, type DisplayedItem } from '../../services/selectors/cleaningResults';
import { formatRecordStatus } from '../../utils/cleaningLabels';
import { formatRelativeDate } from '../../utils/dateLabels';

interface ItemContext {
  now: Instant;
  timeZone: string;
  authorName: string;
}

/** Formats `demain` or `lundi 11 janvier`, by calendar date. */
export function formatDay(instant: Instant, now: Instant, timeZone: string): string {
  return formatRelativeDate(getWallClock(instant, timeZone).date, getWallClock(now, timeZone).date);
}

/** Formats `demain à 10 h`. */
export function formatDayAndTime(instant: Instant, now: Instant, timeZone: string): string {
  return `${formatDay(instant, now, timeZone)} à ${formatTime(instant, timeZone)}`;
}

/** Formats `à 9 h 05`, preceded by the date when instant is outside the business day dueDate. */
function formatEntryTime(instant: Instant, dueDate: IsoDate, timeZone: string): string {
  const time = `à ${formatTime(instant, timeZone)}`;
  return getBusinessDate(instant, timeZone) === dueDate
    ? time
    : `le ${formatDate(getWallClock(instant, timeZone).date)} ${time}`;
}

function formatDueLabel(item: DisplayedItem, { now, timeZone }: ItemContext): string {
  const time = formatTime(item.dueAt, timeZone);
  if (item.isPending && now > item.dueAt) {
    const minuteCount = Math.max(1, getElapsedMinutes(now, item.deadline));
    return `En retard · reste ${formatDuration(minuteCount)}`;
  }
  if (item.mealServiceName) {
    return `Après le service du ${item.mealServiceName} · ${time}`;
  }
  return item.dueDate > getBusinessDate(now, timeZone)
    ? `Prévue ${formatDayAndTime(item.dueAt, now, timeZone)}`
    : `Prévue à ${time}`;
}

/** Formats the author and time of a done item, else its due time and any reason. */
export function formatItemSummary(item: DisplayedItem, context: ItemContext): string {
  const { record, status, dueDate } = item;
  if (record?.doneAt) {
    const time = formatEntryTime(record.doneAt, dueDate, context.timeZone);
    return `${formatRecordStatus(status, record.doneAt)} ${time} par ${context.authorName}`;
  }
  if (!record?.reason) {
    return formatDueLabel(item, context);
  }
  const reasonLabel = `Non faite : ${record.reason}`;
  return status === 'not_done' && !item.isPending
    ? reasonLabel
    : `${formatDueLabel(item, context)} · ${reasonLabel}`;
}

/** Formats `Plonge · prévue à 23 h`. */
export function formatSummaryWithZone(item: DisplayedItem, context: ItemContext): string {
  const summary = formatItemSummary({ ...item, mealServiceName: null }, context);
  return `${item.zone} · ${lowerFirst(summary)}`;
}

/** Formats `7 tâches faites sur 13`, or `13 tâches prévues` when items are due after today. */
export function formatProgress(items: DisplayedItem[], today: IsoDate): string {
  if (items.every(item => item.dueDate > today)) {
    return formatCount(items.length, 'tâche prévue', 'tâches prévues');
  }
  const { doneCount, totalCount } = getCleaningProgress(items);
  return totalCount === 0
    ? 'Aucune tâche à faire'
    : `${formatCount(doneCount, 'tâche faite', 'tâches faites')} sur ${totalCount}`;
}
