import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import { getBusinessDate, listDates, type DateRange, type Instant } from '../../domain/businessDay';
import { ANOMALY_SOURCE_TYPES, type AnomalySourceType } from '../../domain/enums';
import { getOilCheckDueAt } from '../../domain/oil';
import { listRoundProgressInRange } from '../../domain/rounds';
import type { Equipment, RowLists } from '../api/types';
import { selectCleaningPlan, type CleaningRows } from './cleaning';
import { getCleaningOutcome, markUnconfirmedMisses } from './cleaningResults';
import { selectSchedule, selectTimeZone } from './establishment';
import { selectRoundSource } from './temperatures';

const MAX_RANKED_EQUIPMENT_COUNT = 3;

/** The history tables hold the non-deleted rows of the summarized range. */
type SummaryRows = CleaningRows & RowLists<'equipment' | 'tempReadings' | 'oilLogs' | 'anomalies'>;

/** Work that is not done counts as expected only once it is late. */
export interface Completion {
  doneCount: number;
  expectedCount: number;
}

export interface Summary {
  rounds: Completion;
  oilChecks: Completion;
  cleaning: Completion;
  anomalyCounts: { sourceType: AnomalySourceType; totalCount: number; openCount: number }[];
  alertCounts: { equipment: Equipment; alertCount: number }[];
}

function selectRoundCompletion(rows: SummaryRows, range: DateRange, now: Instant): Completion {
  const source = selectRoundSource(rows);
  const {
    complete = 0,
    overdue = 0,
    missed = 0,
  } = countBy(listRoundProgressInRange(source, range, now), round => round.state);
  return { doneCount: complete, expectedCount: complete + overdue + missed };
}

function selectOilCompletion(rows: SummaryRows, range: DateRange, now: Instant): Completion {
  const schedule = selectSchedule(rows);
  const outcomes = rows.equipment
    .filter(equipment => equipment.kind === 'fryer')
    .flatMap(fryer => {
      const checkDates = new Set(
        rows.oilLogs
          .filter(log => log.fryerId === fryer.id && log.type === 'check')
          .map(log => getBusinessDate(log.loggedAt, schedule.timeZone)),
      );
      return listDates(range).map(date => ({
        dueAt: getOilCheckDueAt(fryer, schedule, date),
        isDone: checkDates.has(date),
      }));
    })
    .filter(({ dueAt, isDone }) => dueAt !== null && (isDone || dueAt < now));
  return {
    doneCount: outcomes.filter(outcome => outcome.isDone).length,
    expectedCount: outcomes.length,
  };
}

function selectCleaningCompletion(
  rows: SummaryRows,
  range: DateRange,
  now: Instant,
  lastSyncAt: Instant | null,
): Completion {
  const items = selectCleaningPlan(rows, range, now);
  const { inTimeCount, missedCount } = getCleaningOutcome(
    markUnconfirmedMisses(items, now, lastSyncAt, selectTimeZone(rows)),
  );
  return { doneCount: inTimeCount, expectedCount: inTimeCount + missedCount };
}

export function selectSummary(
  rows: SummaryRows,
  range: DateRange,
  now: Instant,
  lastSyncAt: Instant | null,
): Summary {
  const anomalyCounts = ANOMALY_SOURCE_TYPES.map(sourceType => {
    const { open = 0, closed = 0 } = countBy(
      rows.anomalies.filter(anomaly => anomaly.sourceType === sourceType),
      anomaly => anomaly.status,
    );
    return { sourceType, totalCount: open + closed, openCount: open };
  });
  const alerts = rows.tempReadings.filter(reading => reading.status === 'alert');
  const alertCounts = rows.equipment.map(equipment => ({
    equipment,
    alertCount: alerts.filter(alert => alert.equipmentId === equipment.id).length,
  }));
  return {
    rounds: selectRoundCompletion(rows, range, now),
    oilChecks: selectOilCompletion(rows, range, now),
    cleaning: selectCleaningCompletion(rows, range, now, lastSyncAt),
    anomalyCounts: anomalyCounts.filter(({ totalCount }) => totalCount > 0),
    alertCounts: orderBy(
      alertCounts.filter(({ alertCount }) => alertCount > 0),
      'alertCount',
      'desc',
    ).slice(0, MAX_RANKED_EQUIPMENT_COUNT),
  };
}
