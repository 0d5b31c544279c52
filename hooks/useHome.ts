import { useMemo } from 'react';
import { selectDayOverview, selectDayPlan } from '../services/selectors/dayOverview';
import { listTodoItems } from '../services/selectors/todoItems';
import { useOpenAnomalies } from './useAnomalies';
import { useTimeZone } from './useEstablishment';
import { useNow } from './useNow';
import { useRecords } from './useRows';
import { useIsManager } from './useUsers';

export function useHome() {
  const { rows } = useRecords();
  const now = useNow();
  const timeZone = useTimeZone();
  const isManager = useIsManager();
  const openAnomalies = useOpenAnomalies();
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
  }, [rows, now, timeZone, isManager, openAnomalies]);
}
