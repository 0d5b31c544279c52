import { useMemo } from 'react';
import { markUnconfirmedMisses } from '../../services/selectors/cleaningResults';
import { selectDayOverview, selectDayPlan } from '../../services/selectors/dayOverview';
import { listTodoItems } from '../../services/selectors/todoItems';
import { useOpenAnomalies } from '../anomalies/useAnomalies';
import { useTimeZone } from '../useEstablishment';
import { useNow } from '../useNow';
import { useRecords } from '../useRows';
import { useSyncState } from '../useSyncStatus';
import { useIsManager } from '../useUsers';

export function useHome() {
  const { rows } = useRecords();
  const now = useNow();
  const timeZone = useTimeZone();
  const isManager = useIsManager();
  const openAnomalies = useOpenAnomalies();
  const lastSyncAt = useSyncState(state => state.lastSyncAt);
  return useMemo(() => {
    const plan = selectDayPlan(rows, now);
    return {
      overview: selectDayOverview(rows, plan, now),
      todoItems: listTodoItems({
        ...plan,
        openAnomalies,
        coolingCycles: rows.coolingCycles,
        isManager,
        now,
        timeZone,
      }),
      cleaningItems: markUnconfirmedMisses(plan.cleaningItems, now, lastSyncAt, timeZone),
      openAnomalyCount: openAnomalies.length,
      hasRecords: [
        openAnomalies,
        rows.tempReadings,
        rows.coolingCycles,
        rows.oilLogs,
        rows.cleaningRecords,
        rows.receptions,
        rows.labelPhotos,
      ].some(records => records.length > 0),
    };
  }, [rows, now, timeZone, isManager, openAnomalies, lastSyncAt]);
}
