import sortBy from 'lodash/sortBy';
import type { AnomalyDraft } from '../../domain/anomaly';
import {
  addDaysToDate,
  getBusinessDate,
  getTrailingRange,
  isDateInRange,
  type DateRange,
  type Instant,
} from '../../domain/businessDay';
import { getCleaningAnomaly } from '../../domain/cleaningAnomaly';
import { listCleaningOccurrences, type CleaningSchedule } from '../../domain/cleaningOccurrences';
import { buildCleaningPlan, isUnrecordedMiss, type PlanItem } from '../../domain/cleaningPlan';
import { normalizeSearchText } from '../../utils/text';
import type { CleaningRecord, CleaningTask, RowLists } from '../api/types';
import { selectSchedule, selectTimeZone } from './establishment';

type ScheduleRows = RowLists<'establishments' | 'calendars' | 'closures'>;
export type CleaningRows = ScheduleRows & RowLists<'cleaningTasks' | 'cleaningRecords'>;
export type CleaningItem = PlanItem<CleaningRecord>;

/** Orders by zone, then name. Two spellings of a zone stay separate groups. */
export function sortCleaningTasks(tasks: CleaningTask[]): CleaningTask[] {
  return sortBy(tasks, [
    task => normalizeSearchText(task.zone),
    'zone',
    task => normalizeSearchText(task.name),
  ]);
}

function selectCleaningSchedule(rows: ScheduleRows): CleaningSchedule {
  return { ...selectSchedule(rows), closures: rows.closures };
}

/**
 * Returns the occurrences of range with their record and status, ordered by dueAt.
 * rows.cleaningRecords must contain the non-deleted records of range.
 */
export function selectCleaningPlan(
  rows: CleaningRows,
  range: DateRange,
  now: Instant,
): CleaningItem[] {
  const occurrences = listCleaningOccurrences(
    rows.cleaningTasks,
    selectCleaningSchedule(rows),
    range,
  );
  const records = rows.cleaningRecords.filter(record => isDateInRange(record.dueDate, range));
  return sortBy(buildCleaningPlan(occurrences, records, now), ['dueAt', 'taskName', 'id']);
}

/** Returns the items of the current business day, and the previous day's until their deadline. */
export function selectTodayPlan(rows: CleaningRows, now: Instant): CleaningItem[] {
  const today = getBusinessDate(now, selectTimeZone(rows));
  return selectCleaningPlan(rows, getTrailingRange(today, 2), now).filter(
    item => item.dueDate === today || item.deadline >= now,
  );
}

/**
 * A phone does not know what colleagues recorded after lastSyncAt. It therefore reports a miss on its
 * own only for a deadline of the current business day, and only if it synced that day or the one before.
 */
export function canPhoneReportMiss(
  deadline: Instant,
  now: Instant,
  lastSyncAt: Instant | null,
  timeZone: string,
): boolean {
  const today = getBusinessDate(now, timeZone);
  return (
    lastSyncAt !== null &&
    getBusinessDate(lastSyncAt, timeZone) >= addDaysToDate(today, -1) &&
    getBusinessDate(deadline, timeZone) === today
  );
}

/** Returns the anomalies of the misses that the phone detects and the server has not recorded yet. */
export function selectMissedCleaningDrafts(
  rows: CleaningRows,
  now: Instant,
  lastSyncAt: Instant | null,
): AnomalyDraft[] {
  const timeZone = selectTimeZone(rows);
  return selectCleaningPlan(rows, getTrailingRange(getBusinessDate(now, timeZone), 2), now)
    .filter(isUnrecordedMiss)
    .filter(item => canPhoneReportMiss(item.deadline, now, lastSyncAt, timeZone))
    .flatMap(item => getCleaningAnomaly(item) ?? []);
}
