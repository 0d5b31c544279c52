import { useMemo } from 'react';
import { combineLoadStatuses } from '../../components/LoadBoundary';
import { addDaysToDate, getBusinessDate } from '../../domain/businessDay';
import type { AnomalySourceType } from '../../domain/enums';
import {
  findRecheckReading,
  isFailedRecheck,
  RECHECK_SEARCH_DAY_COUNT,
} from '../../domain/recheck';
import type { RecordTable } from '../../domain/tables';
import type { Anomaly, Row, TempReading } from '../../services/api/types';
import { omitRemovedChangeActions } from '../../services/selectors/oilChangeEffects';
import { useTimeZone } from '../useEstablishment';
import { useHistory, useHistoryRow } from '../useHistory';
import { useToday } from '../useNow';
import { useRecords } from '../useRows';

/** A manual report has no source record, so its table is never read. */
const SOURCE_TABLES: Record<AnomalySourceType, RecordTable> = {
  temperature: 'tempReadings',
  cooling: 'coolingCycles',
  oil: 'oilLogs',
  cleaning: 'cleaningRecords',
  reception: 'receptions',
  manual: 'anomalies',
};

export interface AnomalySource {
  table: RecordTable;
  /** The current version, which can be corrected or deleted. */
  record: Row<RecordTable>;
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
export function useAnomalyDetails({ id, sourceType, sourceId, openedAt }: Anomaly) {
  const table = SOURCE_TABLES[sourceType];
  const { row: record, ...sourceStatus } = useHistoryRow(
    table,
    sourceType === 'manual' ? undefined : sourceId,
  );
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
  const recheck = useRecheck(record && 'takenAt' in record ? record : undefined);
  const source: AnomalySource | undefined = record && { table, record };

  return {
    status: combineLoadStatuses([sourceStatus, actionsStatus, recheck]),
    source,
    actions,
    recheckReading: recheck.reading,
    /** True when the next reading is an alert too or, without one, the source is itself a failed recheck. */
    hasFailedRecheck: recheck.hasFailed,
  };
}
