import { useMemo } from 'react';
import { combineLoadStatuses } from '../../components/LoadBoundary';
import { isInLot, normalizeLot, type SearchableTable } from '../../utils/searchTerms';
import { usePagedHistory, type HistoryFilter } from '../useHistory';

/** Returns the receptions and the labels that carry lot, over the whole history. */
export function useLotRecords(lot: string) {
  const filter = useMemo((): HistoryFilter<SearchableTable> => {
    const normalizedLot = normalizeLot(lot);
    return {
      key: `lot/${normalizedLot}`,
      matchesTerms: terms => terms.lots.includes(normalizedLot),
      isMatch: record =>
        ('items' in record ? record.items : [record]).some(item => isInLot(item, lot)),
    };
  }, [lot]);
  const receptions = usePagedHistory('receptions', filter);
  const labels = usePagedHistory('labelPhotos', filter);
  return {
    ...combineLoadStatuses([receptions, labels]),
    // The labels follow the last reception, so that scrolling to the end loads every record.
    records: receptions.hasNextPage ? receptions.rows : [...receptions.rows, ...labels.rows],
    loadNextPage: receptions.hasNextPage ? receptions.loadNextPage : labels.loadNextPage,
  };
}
