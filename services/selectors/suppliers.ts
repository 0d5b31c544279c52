import { normalizeSearchText } from '../../utils/text';
import type { Supplier } from '../api/types';

/** Ignores case, accents and repeated spaces. */
export function findSupplierByName(suppliers: Supplier[], name: string): Supplier | undefined {
  return suppliers.find(
    supplier => normalizeSearchText(supplier.name) === normalizeSearchText(name),
  );
}

/** Returns the suppliers whose name or category contains query. */
export function searchSuppliers(suppliers: Supplier[], query: string): Supplier[] {
  return suppliers.filter(({ name, category }) =>
    normalizeSearchText(`${name} ${category}`).includes(normalizeSearchText(query)),
  );
}
