import { useMemo } from 'react';
import type { DateRange } from '../../domain/businessDay';
import { RECEPTION_CATEGORY_LABELS } from '../../domain/frenchLabels';
import { getRefusalRate } from '../../domain/reception';
import type { Reception } from '../../services/api/types';
import { getRowBusinessDate } from '../../services/storage/rows';
import { buildCreation, buildEdit } from '../../services/sync/pendingOp';
import { createSearchPredicate } from '../../utils/traceabilitySearch';
import { useTimeZone } from '../useEstablishment';
import { useHistory, usePagedHistory } from '../useHistory';
import { useRowsWithDeleted } from '../useRows';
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

/** Searches the whole history by supplier, product, lot or day of reception. */
export function useReceptionSearch(query: string) {
  const suppliers = useRowsWithDeleted('suppliers');
  const timeZone = useTimeZone();
  const filter = useMemo(() => {
    const matchesQuery = createSearchPredicate(query);
    const namesById = new Map(suppliers.map(({ id, name }) => [id, name]));
    return {
      key: JSON.stringify(['search', query, timeZone, ...namesById]),
      isMatch: (reception: Reception) =>
        matchesQuery({
          names: [
            namesById.get(reception.supplierId) ?? '',
            ...reception.items.map(item => item.productName),
          ],
          lots: reception.items.map(item => item.lot),
          // A getter, because only a date query needs the time zone conversion.
          get dates() {
            return [getRowBusinessDate('receptions', reception, timeZone)];
          },
        }),
    };
  }, [query, suppliers, timeZone]);
  return usePagedHistory('receptions', filter);
}

/** Returns the receptions of one supplier, or of all of them when supplierId is null. */
export function useSupplierReceptions(supplierId: string | null) {
  const filter = useMemo(
    () => ({
      key: `supplier/${supplierId}`,
      isMatch: (reception: Reception) => supplierId === null || reception.supplierId === supplierId,
    }),
    [supplierId],
  );
  return usePagedHistory('receptions', filter);
}

/** Returns the product names of the supplier's last deliveries, newest first. */
export function useDeliveredProducts(supplierId: string | null): string[] {
  const { rows } = useSupplierReceptions(supplierId);
  return useMemo(() => {
    const names = rows.flatMap(reception => reception.items.map(item => item.productName));
    return supplierId === null ? [] : [...new Set(names)];
  }, [rows, supplierId]);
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
