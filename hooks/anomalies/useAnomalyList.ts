import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { getBusinessDate, isDateInRange, type DateRange } from '../../domain/businessDay';
import type { AnomalySourceType } from '../../domain/enums';
import type { Anomaly } from '../../services/api/types';
import type { AwaitedStep } from '../../services/selectors/anomalies';
import { useTimeZone } from '../useEstablishment';
import { useHistory, usePagedHistory } from '../useHistory';
import { useToday } from '../useNow';
import { useOpenAnomalies } from './useAnomalies';

const STEP_ORDER: AwaitedStep[] = ['action', 'recheck', 'manager'];

export interface AnomalyFilter {
  sourceType?: AnomalySourceType;
  /** The business dates on which the anomalies opened. */
  range?: DateRange;
}

/** Returns the open anomalies by awaited step, and the others newest first: by pages, or all of range. */
export function useAnomalyList({ sourceType, range }: AnomalyFilter) {
  const timeZone = useTimeZone();
  const today = useToday();
  const allOpenItems = useOpenAnomalies();
  const closedFilter = useMemo(
    () => ({
      key: `closed/${sourceType}`,
      isMatch: (anomaly: Anomaly) =>
        anomaly.status !== 'open' && (!sourceType || anomaly.sourceType === sourceType),
    }),
    [sourceType],
  );
  const pages = usePagedHistory('anomalies', closedFilter);
  const rangeHistory = useHistory('anomalies', range ?? { from: today, to: today });
  const closedHistory = range ? rangeHistory : pages;

  const openItems = useMemo(() => {
    const items = allOpenItems.filter(({ anomaly }) => {
      const date = getBusinessDate(anomaly.openedAt, timeZone);
      const isInRange = !range || isDateInRange(date, range);
      return isInRange && (!sourceType || anomaly.sourceType === sourceType);
    });
    return sortBy(items, item => STEP_ORDER.indexOf(item.awaitedStep));
  }, [allOpenItems, sourceType, range, timeZone]);

  const closedItems = useMemo(() => {
    // An anomaly that an unsent operation reopens is still stored as closed.
    const openIds = new Set(allOpenItems.map(item => item.anomaly.id));
    const anomalies = closedHistory.rows.filter(
      anomaly => closedFilter.isMatch(anomaly) && !openIds.has(anomaly.id),
    );
    return orderBy(anomalies, 'openedAt', 'desc').map(anomaly => ({ anomaly }));
  }, [closedHistory.rows, closedFilter, allOpenItems]);

  return {
    openItems,
    closedItems,
    closedStatus: closedHistory,
    /** Undefined once closedItems is complete. */
    loadNextPage: !range && pages.hasNextPage ? pages.loadNextPage : undefined,
  };
}
