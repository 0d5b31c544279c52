import { useMemo } from 'react';
import { combineLoadStatuses } from '../../components/LoadBoundary';
import { getTrailingRange } from '../../domain/businessDay';
import { selectSummary } from '../../services/selectors/summary';
import { selectRowsInRange } from '../../services/storage/history';
import { useAnomalies } from '../anomalies/useAnomalies';
import { useTimeZone } from '../useEstablishment';
import { useHistory } from '../useHistory';
import { useNow, useToday } from '../useNow';
import { useRecords } from '../useRows';
import { useSyncState } from '../useSyncStatus';

export function useSummary(dayCount: number) {
  const now = useNow();
  const today = useToday();
  const timeZone = useTimeZone();
  const range = useMemo(() => getTrailingRange(today, dayCount), [today, dayCount]);
  const lastSyncAt = useSyncState(state => state.lastSyncAt);
  const { rows } = useRecords();
  const recentAnomalies = useAnomalies();
  const readings = useHistory('tempReadings', range);
  const oilLogs = useHistory('oilLogs', range);
  const cleaningRecords = useHistory('cleaningRecords', range);
  const storedAnomalies = useHistory('anomalies', range);

  const summary = useMemo(() => {
    const anomalies = selectRowsInRange(
      'anomalies',
      storedAnomalies.rows,
      recentAnomalies,
      range,
      timeZone,
    );
    return selectSummary(
      {
        ...rows,
        tempReadings: readings.rows,
        oilLogs: oilLogs.rows,
        cleaningRecords: cleaningRecords.rows,
        anomalies,
      },
      range,
      now,
      lastSyncAt,
    );
  }, [
    rows,
    readings.rows,
    oilLogs.rows,
    cleaningRecords.rows,
    storedAnomalies.rows,
    recentAnomalies,
    range,
    timeZone,
    now,
    lastSyncAt,
  ]);

  return {
    summary,
    range,
    status: combineLoadStatuses([readings, oilLogs, cleaningRecords, storedAnomalies]),
  };
}
