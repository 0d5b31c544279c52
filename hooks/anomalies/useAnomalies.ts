import { useMemo } from 'react';
import type { LoadStatus } from '../../components/LoadBoundary';
import type { Anomaly } from '../../services/api/types';
import {
  selectAnomalies,
  selectOpenAnomalies,
  type OpenAnomaly,
} from '../../services/selectors/anomalies';
import { useHistoryRow } from '../useHistory';
import { useNow } from '../useNow';
import { useRecords } from '../useRows';
import { useSyncState } from '../useSyncStatus';

/** Returns every open anomaly and the recent closed ones, newest first, derived ones included. */
export function useAnomalies(): Anomaly[] {
  const records = useRecords();
  const now = useNow();
  const lastSyncAt = useSyncState(state => state.lastSyncAt);
  return useMemo(() => selectAnomalies(records, now, lastSyncAt), [records, now, lastSyncAt]);
}

/** Returns the open anomalies, newest first, each with what it awaits. */
export function useOpenAnomalies(): OpenAnomaly[] {
  const anomalies = useAnomalies();
  const records = useRecords();
  return useMemo(() => selectOpenAnomalies(anomalies, records), [anomalies, records]);
}

/** Finds an anomaly of any age, stored or derived. A deleted report is returned too. */
export function useAnomaly(
  anomalyId: string | undefined,
): LoadStatus & { anomaly: Anomaly | undefined } {
  const recentAnomaly = useAnomalies().find(anomaly => anomaly.id === anomalyId);
  const { row, ...status } = useHistoryRow('anomalies', recentAnomaly ? undefined : anomalyId);
  return { ...status, anomaly: recentAnomaly ?? row };
}
