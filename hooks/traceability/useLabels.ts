import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import type { LabelPhoto } from '../../services/api/types';
import { getRowBusinessDate } from '../../services/storage/rows';
import { buildCreation, buildEdit } from '../../services/sync/pendingOp';
import { createSearchPredicate } from '../../utils/traceabilitySearch';
import { useTimeZone } from '../useEstablishment';
import { usePagedHistory } from '../useHistory';
import { useRows } from '../useRows';
import { useUserServices } from '../useServices';

type LabelInput = Pick<LabelPhoto, 'product' | 'producedOn' | 'useBy' | 'lot' | 'photoKey'>;

/** Searches the whole history by product, lot, production date, use-by date or day of entry. */
export function useLabelSearch(query: string) {
  const timeZone = useTimeZone();
  const filter = useMemo(() => {
    const matchesQuery = createSearchPredicate(query);
    return {
      key: `search/${timeZone}/${query}`,
      isMatch: (label: LabelPhoto) =>
        matchesQuery({
          names: [label.product],
          lots: [label.lot],
          // A getter, because only a date query needs the time zone conversion.
          get dates() {
            return [
              label.producedOn,
              label.useBy,
              getRowBusinessDate('labelPhotos', label, timeZone),
            ];
          },
        }),
    };
  }, [query, timeZone]);
  return usePagedHistory('labelPhotos', filter);
}

/** Returns the product names of the recent labels, newest first. */
export function useLabelledProducts(): string[] {
  const labels = useRows('labelPhotos');
  return useMemo(
    () => [...new Set(orderBy(labels, 'createdAt', 'desc').map(label => label.product))],
    [labels],
  );
}

export function useLabelCommands() {
  const { writer, userId } = useUserServices();
  return {
    addLabel: (input: LabelInput) =>
      writer.saveChanges([
        buildCreation('labelPhotos', {
          ...writer.createRowMetadata(),
          ...input,
          uploadState: 'pending',
          userId,
        }),
      ]),
    editLabel: (label: LabelPhoto, input: LabelInput, editReason?: string) =>
      writer.saveChanges([buildEdit('labelPhotos', label, input, editReason)]),
  };
}
