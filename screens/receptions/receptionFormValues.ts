import type { Instant, IsoDate } from '../../domain/businessDay';
import type { ReceptionCategory, ReceptionDecision } from '../../domain/enums';
import type { ReceptionInput, SupplierChoice } from '../../hooks/traceability/useReceptions';
import type { Reception } from '../../services/api/types';
import { formatDecimalInput, parseDecimal } from '../../utils/decimalInput';
import { trimToNull } from '../../utils/text';

export interface ReceptionFormValues {
  supplier: SupplierChoice;
  supplierQuery: string;
  category: ReceptionCategory;
  tempC: string;
  items: { productName: string; lot: string; useBy: IsoDate }[];
  packagingOk: boolean;
  vehicleOk: boolean;
  /** null until the user chooses, which only a delivery with a defect requires. */
  decision: ReceptionDecision | null;
  reason: string;
  notePhotoKey: string | null;
  receivedAt: Instant | null;
}

export const NO_SUPPLIER: SupplierChoice = { id: null, name: '' };
export const EMPTY_ITEM = { productName: '', lot: '', useBy: '' };

/** recentReceptions must be ordered newest first. */
export function getLastCategory(
  recentReceptions: Reception[],
  supplierId: string | null,
): ReceptionCategory {
  return (
    recentReceptions.find(reception => reception.supplierId === supplierId)?.category ?? 'chilled'
  );
}

/** Frozen goods start with the minus sign set. */
export function getBlankTemperature(category: ReceptionCategory): string {
  return category === 'frozen' ? '−' : '';
}

export function getInitialValues(
  supplier: SupplierChoice,
  reception: Reception | undefined,
  recentReceptions: Reception[],
): ReceptionFormValues {
  const category = reception?.category ?? getLastCategory(recentReceptions, supplier.id);
  return {
    supplier,
    supplierQuery: '',
    category,
    tempC: reception ? formatDecimalInput(reception.tempC) : getBlankTemperature(category),
    items: reception?.items.map(({ productName, lot, useBy }) => ({
      productName,
      lot: lot ?? '',
      useBy: useBy ?? '',
    })) ?? [EMPTY_ITEM],
    packagingOk: reception?.packagingOk ?? true,
    vehicleOk: reception?.vehicleOk ?? true,
    decision: reception?.decision ?? null,
    reason: reception?.reason ?? '',
    notePhotoKey: reception?.notePhotoKey ?? null,
    receivedAt: reception?.receivedAt ?? null,
  };
}

export function toReceptionInput(
  { supplierQuery, ...values }: ReceptionFormValues,
  maxC: number | null,
  now: Instant,
): ReceptionInput {
  const decision = values.decision ?? 'accepted';
  return {
    ...values,
    maxC,
    tempC: parseDecimal(values.tempC),
    items: values.items.map(({ productName, lot, useBy }) => ({
      productName: productName.trim(),
      lot: trimToNull(lot),
      useBy: useBy || null,
    })),
    decision,
    reason: decision === 'accepted' ? null : trimToNull(values.reason),
    receivedAt: values.receivedAt ?? now,
  };
}
