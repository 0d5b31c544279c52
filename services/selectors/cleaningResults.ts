import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import takeWhile from 'lodash/takeWhile';
import {
  addMinutesToInstant,
  type DateRange,
  type Instant,
  type IsoDate,
} from '../../domain/businessDay';
import { PER_SERVICE_EARLY_MINUTES } from '../../domain/cleaningAvailability';
import { getRecordedOccurrence, isUnrecordedMiss } from '../../domain/cleaningPlan';
import { canUndoEntry } from '../../domain/cleaningStatus';
import { getWholePercent } from '../../domain/percent';
import type { CleaningRecord } from '../api/types';
import { canPhoneReportMiss, type CleaningItem } from './cleaning';

export interface DisplayedItem extends CleaningItem {
  /** True for a miss that a colleague may have prevented since the phone's last sync. */
  isUnconfirmed: boolean;
}

export type DayResult = 'closed' | 'empty' | 'pending' | 'unconfirmed' | 'missed' | 'complete';

export function markUnconfirmedMisses(
  items: CleaningItem[],
  now: Instant,
  lastSyncAt: Instant | null,
  timeZone: string,
): DisplayedItem[] {
  return items.map(item => ({
    ...item,
    isUnconfirmed:
      isUnrecordedMiss(item) &&
      (lastSyncAt === null || lastSyncAt < item.deadline) &&
      !canPhoneReportMiss(item.deadline, now, lastSyncAt, timeZone),
  }));
}

/** Returns record as it is stored, for the lists and details that need no schedule. */
export function toRecordItem(record: CleaningRecord): DisplayedItem {
  return {
    ...getRecordedOccurrence(record),
    record,
    status: record.status,
    isPending: false,
    isUnconfirmed: false,
  };
}

export function isUndoneMiss(item: CleaningItem): boolean {
  return item.status === 'missed' && !item.record?.doneAt;
}

function isConfirmedMiss(item: DisplayedItem): boolean {
  return item.status === 'missed' && !item.isUnconfirmed;
}

/** Returns true while item can still be done, in time or late. */
export function isRemainingItem(item: CleaningItem): boolean {
  return item.isPending || isUndoneMiss(item);
}

export function canTickItem(item: CleaningItem, now: Instant): boolean {
  return item.isPending && item.availableAt <= now;
}

/** A miss has an anomaly, so its entry can only be deleted with a reason. */
export function canUndoItem(
  { record, status }: CleaningItem,
  userId: string,
  now: Instant,
): boolean {
  return record !== null && status !== 'missed' && canUndoEntry(record, userId, now);
}

/** Returns the tickable items due within PER_SERVICE_EARLY_MINUTES, or all of them when none is. */
export function listBatchItems(items: CleaningItem[], now: Instant): CleaningItem[] {
  const tickableItems = items.filter(item => canTickItem(item, now));
  const latestDueAt = addMinutesToInstant(now, PER_SERVICE_EARLY_MINUTES);
  const imminentItems = tickableItems.filter(item => item.dueAt <= latestDueAt);
  return imminentItems.length > 0 ? imminentItems : tickableItems;
}

/** A task done late counts as done. A settled « Non faite » is left out of totalCount. */
export function getCleaningProgress(items: CleaningItem[]) {
  const doneCount = items.filter(item => item.record?.doneAt).length;
  const remainingCount = items.filter(isRemainingItem).length;
  return { doneCount, remainingCount, totalCount: doneCount + remainingCount };
}

export function getDayResult(dayItems: DisplayedItem[], isOpen: boolean): DayResult {
  if (dayItems.length === 0) {
    return isOpen ? 'empty' : 'closed';
  }
  if (dayItems.some(isConfirmedMiss)) {
    return 'missed';
  }
  if (dayItems.some(item => item.isUnconfirmed)) {
    return 'unconfirmed';
  }
  return dayItems.some(item => item.isPending) ? 'pending' : 'complete';
}

/** completionPercent is null until an item is done or missed. */
export function getCleaningOutcome(items: DisplayedItem[]) {
  const inTimeCount = items.filter(item => item.status === 'done').length;
  const misses = items.filter(isConfirmedMiss);
  const expectedCount = inTimeCount + misses.length;
  return {
    inTimeCount,
    missedCount: misses.length,
    lateCount: misses.filter(item => item.record?.doneAt).length,
    completionPercent: expectedCount > 0 ? getWholePercent(inTimeCount, expectedCount) : null,
  };
}

/** Returns the last miss of each missed task with the task's missedCount, most often missed first. */
export function listMostMissedTasks(items: DisplayedItem[]) {
  const tasks = Object.values(groupBy(items.filter(isConfirmedMiss), 'taskId')).flatMap(misses =>
    misses.slice(-1).map(lastMiss => ({ ...lastMiss, missedCount: misses.length })),
  );
  return orderBy(tasks, ['missedCount', 'taskName'], ['desc', 'asc']);
}

/** Extends date over the adjacent past days on which tasks were due and nobody recorded any. */
export function getInactiveRange(items: CleaningItem[], date: IsoDate, today: IsoDate): DateRange {
  const activeDates = new Set(
    items.filter(item => item.status !== 'missed').map(item => item.dueDate),
  );
  const pastDates = items.map(item => item.dueDate).filter(dueDate => dueDate < today);

  function findLastInactiveDate(dates: IsoDate[]): IsoDate {
    return takeWhile(dates, dueDate => !activeDates.has(dueDate)).at(-1) ?? date;
  }

  return {
    from: findLastInactiveDate(pastDates.filter(dueDate => dueDate < date).reverse()),
    to: findLastInactiveDate(pastDates.filter(dueDate => dueDate > date)),
  };
}
