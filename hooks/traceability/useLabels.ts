import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import type { LabelPhoto } from '../../services/api/types';
import { buildCreation, buildEdit } from '../../services/sync/pendingOp';
import { useRows } from '../useRows';
import { useUserServices } from '../useServices';

type LabelInput = Pick<LabelPhoto, 'product' | 'producedOn' | 'useBy' | 'lot' | 'photoKey'>;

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
