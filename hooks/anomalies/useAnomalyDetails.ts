import { useMemo } from 'react';
import { combineLoadStatuses } from '../../components/LoadBoundary';
import { addDaysToDate, getBusinessDate } from '../../domain/businessDay';
import {
  findRecheckReading,
  isFailedRecheck,
  RECHECK_SEARCH_DAY_COUNT,
} from '../../domain/recheck';
import type { RecordTable } from '../../domain/tables';
import type { Anomaly, Row, TempReading } from '../../services/api/types';
import { omitRemovedChangeActions } from '../../services/selectors/oilChangeEffects';
import { SOURCE_TABLES } from '../../services/selectors/sourceAnomaly';
import { useTimeZone } from '../useEstablishment';
import { useHistory, useHistoryRow } from '../useHistory';
import { useToday } from '../useNow';
import { useRecords, useRowsWithDeleted } from '../useRows';

export interface AnomalySource {
  table: RecordTable;
  /** The current version, which can be corrected or deleted. */
  record: Row<RecordTable>;
}

function useSource({ sourceType, sourceId, revision, status }: Anomaly) {
  const table = SOURCE_TABLES[sourceType];
  const isInWorkingSet = useRowsWithDeleted(table).some(row => row.id === sourceId);
  // A miss that only this phone has detected has no record, and a search would scan the whole history.
  const hasRecord = isInWorkingSet || (revision > 0 && sourceType !== 'manual');
  const { row: record, ...loadStatus } = useHistoryRow(table, hasRecord ? sourceId : undefined);
  // The server deletes the miss of a task that was not due. That is not a user's deletion.
  const isWithdrawnMiss =
    sourceType === 'cleaning' && status === 'withdrawn' && Boolean(record?.deletedAt);
  const source: AnomalySource | undefined =
    record && !isWithdrawnMiss ? { table, record } : undefined;
  return { ...loadStatus, source };
}

function useRecheck(alert: TempReading | undefined) {
  const timeZone = useTimeZone();
  const today = useToday();
  const date = alert ? getBusinessDate(alert.takenAt, timeZone) : today;
  const { rows, ...status } = useHistory('tempReadings', {
    from: addDaysToDate(date, -1),
    to: addDaysToDate(date, RECHECK_SEARCH_DAY_COUNT),
  });
  const reading = alert && findRecheckReading(alert, rows);
  const hasFailed = reading
    ? reading.status === 'alert'
    : Boolean(alert && isFailedRecheck(alert, rows));
  return { ...status, reading, hasFailed };
}

/** Loads the source record, the corrective actions and the recheck of an anomaly of any age. */
export function useAnomalyDetails(anomaly: Anomaly) {
  const { id, openedAt } = anomaly;
  const { source, ...sourceStatus } = useSource(anomaly);
  const { rows: laterActions, ...actionsStatus } = useHistory('correctiveActions', {
    from: addDaysToDate(getBusinessDate(openedAt, useTimeZone()), -1),
    to: useToday(),
  });
  const records = useRecords();
  const actions = useMemo(
    () =>
      omitRemovedChangeActions(
        laterActions.filter(action => action.anomalyId === id),
        records,
      ),
    [laterActions, id, records],
  );
  const recheck = useRecheck(source && 'takenAt' in source.record ? source.record : undefined);

  return {
    status: combineLoadStatuses([sourceStatus, actionsStatus, recheck]),
    source,
    actions,
    recheckReading: recheck.reading,
    /** True when the next reading is an alert too or, without one, the source is itself a failed recheck. */
    hasFailedRecheck: recheck.hasFailed,
  };
}
