import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import type { LabelPhoto } from '../services/api/types';
import { buildCreation, buildEdit } from '../services/sync/pendingOp';
import { createSearchPredicate } from '../utils/traceabilitySearch';
import { usePagedHistory } from './useHistory';
import { useRows } from './useRows';
import { useUserServices } from './useServices';

type LabelInput = Pick<LabelPhoto, 'product' | 'producedOn' | 'useBy' | 'lot' | 'photoKey'>;

/** Searches the whole history by product, lot, production date or use-by date. */
export function useLabelSearch(query: string) {
  const filter = useMemo(() => {
    const matchesQuery = createSearchPredicate(query);
    return {
      key: `search/${query}`,
      isMatch: ({ product, lot, producedOn, useBy }: LabelPhoto) =>
        matchesQuery({ names: [product], lots: [lot], dates: [producedOn, useBy] }),
    };
  }, [query]);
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
