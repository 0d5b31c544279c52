import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import type { Supplier } from '../../services/api/types';
import { buildCreation, buildEdit } from '../../services/sync/pendingOp';
import { normalizeSearchText } from '../../utils/text';
import { useRows, useRowsWithDeleted } from '../useRows';
import { useUserServices } from '../useServices';

type SupplierInput = Pick<Supplier, 'name' | 'category' | 'contact'>;

/** Returns the suppliers in alphabetical order, the archived ones last. */
export function useSuppliers(): Supplier[] {
  const suppliers = useRows('suppliers');
  return useMemo(
    () => sortBy(suppliers, ['archived', ({ name }) => normalizeSearchText(name)]),
    [suppliers],
  );
}

export function useSupplier(supplierId: string | undefined): Supplier | undefined {
  return useRows('suppliers').find(supplier => supplier.id === supplierId);
}

export function useSupplierName(supplierId: string | undefined): string {
  return (
    useRowsWithDeleted('suppliers').find(({ id }) => id === supplierId)?.name ??
    'Fournisseur inconnu'
  );
}

export function useSupplierCommands() {
  const { writer } = useUserServices();
  return {
    addSupplier: (input: SupplierInput) =>
      writer.saveChanges([
        buildCreation('suppliers', { ...writer.createRowMetadata(), ...input, archived: false }),
      ]),
    editSupplier: (supplier: Supplier, fields: Partial<Supplier>) =>
      writer.saveChanges([buildEdit('suppliers', supplier, fields)]),
  };
}
