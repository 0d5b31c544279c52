import { useMemo } from 'react';
import type { DateRange } from '../../domain/businessDay';
import { RECEPTION_CATEGORY_LABELS } from '../../domain/frenchLabels';
import { getRefusalRate } from '../../domain/reception';
import type { Reception } from '../../services/api/types';
import { buildCreation, buildEdit } from '../../services/sync/pendingOp';
import { useHistory, usePagedHistory, type HistoryFilter } from '../useHistory';
import { useUserServices } from '../useServices';

/** id is null for a supplier that is created with the reception. */
export interface SupplierChoice {
  id: string | null;
  name: string;
}

export type ReceptionInput = { supplier: SupplierChoice } & Pick<
  Reception,
  | 'receivedAt'
  | 'category'
  | 'items'
  | 'tempC'
  | 'maxC'
  | 'packagingOk'
  | 'vehicleOk'
  | 'decision'
  | 'reason'
  | 'notePhotoKey'
>;

/** Returns no reception when supplierId is null. */
export function useSupplierReceptions(supplierId: string | null) {
  const filter = useMemo(
    (): HistoryFilter<'receptions'> => ({
      key: `supplier/${supplierId}`,
      matchesTerms: terms => terms.supplierIds.some(id => id === supplierId),
      isMatch: reception => reception.supplierId === supplierId,
    }),
    [supplierId],
  );
  return usePagedHistory('receptions', filter);
}

/** Returns the product names of the supplier's last deliveries, newest first. */
export function useDeliveredProducts(supplierId: string | null): string[] {
  const { rows } = useSupplierReceptions(supplierId);
  return useMemo(
    () => [...new Set(rows.flatMap(reception => reception.items.map(item => item.productName)))],
    [rows],
  );
}

export function useRefusalRate(supplierId: string, range: DateRange) {
  const { rows, ...status } = useHistory('receptions', range);
  const rate = useMemo(
    () => getRefusalRate(rows.filter(reception => reception.supplierId === supplierId)),
    [rows, supplierId],
  );
  return { ...status, rate };
}

/** Each command resolves with the saved reception. A new supplier is saved with it, atomically. */
export function useReceptionCommands() {
  const { writer, userId } = useUserServices();

  function resolveSupplier({ supplier, ...fields }: ReceptionInput) {
    if (supplier.id !== null) {
      return { supplierChanges: [], fields: { ...fields, supplierId: supplier.id } };
    }
    const creation = buildCreation('suppliers', {
      ...writer.createRowMetadata(),
      name: supplier.name,
      category: RECEPTION_CATEGORY_LABELS[fields.category],
      contact: null,
      archived: false,
    });
    return { supplierChanges: [creation], fields: { ...fields, supplierId: creation.payload.id } };
  }

  async function addReception(input: ReceptionInput): Promise<Reception> {
    const { supplierChanges, fields } = resolveSupplier(input);
    const reception = { ...writer.createRowMetadata(), ...fields, anomalyId: null, userId };
    await writer.saveChanges([...supplierChanges, buildCreation('receptions', reception)]);
    return reception;
  }

  async function editReception(
    reception: Reception,
    input: ReceptionInput,
    editReason?: string,
  ): Promise<Reception> {
    const { supplierChanges, fields } = resolveSupplier(input);
    const edit = buildEdit('receptions', reception, fields, editReason);
    await writer.saveChanges([...supplierChanges, edit]);
    return edit.payload;
  }

  return { addReception, editReception };
}
