import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import type { LoadStatus } from '../../components/LoadBoundary';
import type { DateRange, IsoDate } from '../../domain/businessDay';
import { parseDueDate, type CleaningSchedule } from '../../domain/cleaningOccurrences';
import type { CleaningRecord } from '../../services/api/types';
import {
  selectCleaningPlan,
  selectTodayPlan,
  type CleaningItem,
  type CleaningRows,
} from '../../services/selectors/cleaning';
import {
  markUnconfirmedMisses,
  toRecordItem,
  type DisplayedItem,
} from '../../services/selectors/cleaningResults';
import { selectEarlyItems } from '../../services/selectors/upcomingCleaning';
import { useSchedule, useTimeZone } from '../useEstablishment';
import { useHistory, usePagedHistory } from '../useHistory';
import { useNow, useToday } from '../useNow';
import { useRows } from '../useRows';
import { useSyncState } from '../useSyncStatus';

export function useCleaningSchedule(): CleaningSchedule {
  const schedule = useSchedule();
  const closures = useRows('closures');
  return useMemo(() => ({ ...schedule, closures }), [schedule, closures]);
}

function useCleaningRows(cleaningRecords: CleaningRecord[]): CleaningRows {
  const establishments = useRows('establishments');
  const calendars = useRows('calendars');
  const closures = useRows('closures');
  const cleaningTasks = useRows('cleaningTasks');
  return useMemo(
    () => ({ establishments, calendars, closures, cleaningTasks, cleaningRecords }),
    [establishments, calendars, closures, cleaningTasks, cleaningRecords],
  );
}

function useDisplayedItems(items: CleaningItem[]): DisplayedItem[] {
  const now = useNow();
  const timeZone = useTimeZone();
  const lastSyncAt = useSyncState(state => state.lastSyncAt);
  return useMemo(
    () => markUnconfirmedMisses(items, now, lastSyncAt, timeZone),
    [items, now, lastSyncAt, timeZone],
  );
}

function usePlanItems(records: CleaningRecord[], { from, to }: DateRange): DisplayedItem[] {
  const rows = useCleaningRows(records);
  const now = useNow();
  return useDisplayedItems(
    useMemo(() => selectCleaningPlan(rows, { from, to }, now), [rows, from, to, now]),
  );
}

/** Returns the items of a range within the current week, whose records are in the working set. */
export function useWeekPlan(range: DateRange): DisplayedItem[] {
  return usePlanItems(useRows('cleaningRecords'), range);
}

/** Returns the items of a date of the current week. Today's include the tasks that can be done early. */
export function useDayPlan(date: IsoDate): DisplayedItem[] {
  const rows = useCleaningRows(useRows('cleaningRecords'));
  const now = useNow();
  const isToday = date === useToday();
  return useDisplayedItems(
    useMemo(
      () =>
        isToday
          ? [...selectTodayPlan(rows, now), ...selectEarlyItems(rows, now)]
          : selectCleaningPlan(rows, { from: date, to: date }, now),
      [rows, now, date, isToday],
    ),
  );
}

/** Returns the items of any range. items is empty until the records are loaded. */
export function useCleaningHistory(range: DateRange): LoadStatus & { items: DisplayedItem[] } {
  const { rows, ...status } = useHistory('cleaningRecords', range);
  const items = usePlanItems(rows, range);
  return { ...status, items: status.isLoading || status.error ? [] : items };
}

export function useCleaningItem(
  recordId: string,
): LoadStatus & { item: DisplayedItem | undefined } {
  const today = useToday();
  const date = parseDueDate(recordId) ?? today;
  const { items, ...status } = useCleaningHistory({ from: date, to: date });
  return { ...status, item: items.find(item => item.id === recordId) };
}

/** Returns the records of one task, newest first, by pages. */
export function useTaskHistory(taskId: string) {
  const filter = useMemo(
    () => ({ key: taskId, isMatch: (record: CleaningRecord) => record.taskId === taskId }),
    [taskId],
  );
  const { rows, ...history } = usePagedHistory('cleaningRecords', filter);
  const items = useMemo(() => orderBy(rows, 'dueAt', 'desc').map(toRecordItem), [rows]);
  return { ...history, items };
}
