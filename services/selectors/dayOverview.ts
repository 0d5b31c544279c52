import min from 'lodash/min';
import {
  getBusinessDate,
  getBusinessDayEnd,
  getBusinessDayStart,
  type Instant,
} from '../../domain/businessDay';
import { isOpenDay } from '../../domain/calendar';
import { listCoolingReadings } from '../../domain/cooling';
import { listRoundProgress, type RoundProgress } from '../../domain/rounds';
import type { Equipment, RowLists } from '../api/types';
import { selectTodayPlan, type CleaningItem } from './cleaning';
import { getCleaningProgress, isRemainingItem } from './cleaningResults';
import { selectSchedule, selectTimeZone } from './establishment';
import { selectFryerStates, type FryerState } from './oil';
import { selectRoundSource } from './temperatures';

/** What the three daily modules expect on the current business day. */
export interface DayPlan {
  rounds: RoundProgress<Equipment>[];
  fryers: FryerState[];
  cleaningItems: CleaningItem[];
}

/** One expected reading, oil check or cleaning task. One that is neither done nor pending is missed. */
interface Check {
  dueAt: Instant;
  isDone: boolean;
  isPending: boolean;
}

export interface DayOverview {
  isOpenDay: boolean;
  checkCount: number;
  doneCount: number;
  pendingCount: number;
  overdueCount: number;
  /** The earliest due time of the pending checks; null when none is pending. */
  nextDeadline: { dueAt: Instant; checkCount: number } | null;
  receptionCount: number;
  readingCount: number;
  cleaningDoneCount: number;
  cleaningDueCount: number;
}

export function selectDayPlan(rows: RowLists, now: Instant): DayPlan {
  const today = getBusinessDate(now, selectTimeZone(rows));
  return {
    rounds: listRoundProgress(selectRoundSource(rows), today, now),
    fryers: selectFryerStates(rows, now),
    cleaningItems: selectTodayPlan(rows, now),
  };
}

function listReadingChecks({
  dueAt,
  state,
  readEquipment,
  missingEquipment,
}: RoundProgress<Equipment>): Check[] {
  return [
    ...readEquipment.map(() => ({ dueAt, isDone: true, isPending: false })),
    ...missingEquipment.map(() => ({ dueAt, isDone: false, isPending: state !== 'missed' })),
  ];
}

function listChecks({ rounds, fryers, cleaningItems }: DayPlan): Check[] {
  return [
    ...rounds.flatMap(listReadingChecks),
    ...fryers.flatMap(({ checkDueAt, isCheckDone }) =>
      checkDueAt ? { dueAt: checkDueAt, isDone: isCheckDone, isPending: !isCheckDone } : [],
    ),
    ...cleaningItems.map(item => ({
      dueAt: item.dueAt,
      isDone: !isRemainingItem(item),
      isPending: item.isPending,
    })),
  ];
}

export function selectDayOverview(rows: RowLists, plan: DayPlan, now: Instant): DayOverview {
  const schedule = selectSchedule(rows);
  const today = getBusinessDate(now, schedule.timeZone);
  const checks = listChecks(plan);
  const pendingDueTimes = checks.filter(check => check.isPending).map(check => check.dueAt);
  const nextDueAt = min(pendingDueTimes);
  const cleaningProgress = getCleaningProgress(plan.cleaningItems);
  const readings = [...rows.tempReadings, ...rows.coolingCycles.flatMap(listCoolingReadings)];

  function countToday(instants: Instant[]): number {
    const startAt = getBusinessDayStart(today, schedule.timeZone);
    const endAt = getBusinessDayEnd(today, schedule.timeZone);
    return instants.filter(instant => instant >= startAt && instant < endAt).length;
  }

  return {
    isOpenDay: isOpenDay(schedule, today),
    checkCount: checks.length,
    doneCount: checks.filter(check => check.isDone).length,
    pendingCount: pendingDueTimes.length,
    overdueCount: pendingDueTimes.filter(dueAt => dueAt < now).length,
    nextDeadline: nextDueAt
      ? {
          dueAt: nextDueAt,
          checkCount: pendingDueTimes.filter(dueAt => dueAt === nextDueAt).length,
        }
      : null,
    receptionCount: countToday(rows.receptions.map(reception => reception.receivedAt)),
    readingCount: countToday(readings.map(reading => reading.takenAt)),
    cleaningDoneCount: cleaningProgress.doneCount,
    cleaningDueCount: cleaningProgress.totalCount,
  };
}
