import { useMemo } from 'react';
import { combineLoadStatuses } from '../../components/LoadBoundary';
import type { LabelPhoto, Reception } from '../../services/api/types';
import { normalizeLot } from '../../utils/traceabilitySearch';
import { usePagedHistory } from '../useHistory';

/** Returns the receptions and the labels that carry lot, over the whole history. */
export function useLotRecords(lot: string) {
  const filter = useMemo(() => {
    const normalizedLot = normalizeLot(lot);
    return {
      key: `lot/${normalizedLot}`,
      isMatch: (record: Reception | LabelPhoto) =>
        ('items' in record ? record.items : [record]).some(
          item => normalizeLot(item.lot) === normalizedLot,
        ),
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
