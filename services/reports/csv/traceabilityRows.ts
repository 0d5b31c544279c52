import { formatDate } from '../../../domain/frenchFormat';
import { RECEPTION_CATEGORY_LABELS, RECEPTION_DECISION_LABELS } from '../../../domain/frenchLabels';
import type { Reception } from '../../api/types';
import type { ReportData } from '../reportData';
import { formatMarks, getAuthorName, getSupplierName } from '../reportLabels';
import { formatCsvBoolean, formatCsvNumber, getTimeColumns, type CsvRow } from './csvFormat';

const NO_ITEM: Reception['items'][number] = { productName: '' };

/** Returns one row per product, and one for a reception without any. */
export function listReceptionCsvRows(data: ReportData): CsvRow[] {
  return data.rows.receptions.flatMap(reception =>
    (reception.items.length > 0 ? reception.items : [NO_ITEM]).map(item => ({
      ...getTimeColumns(reception.receivedAt, data.timeZone),
      Fournisseur: getSupplierName(data, reception.supplierId),
      Catégorie: RECEPTION_CATEGORY_LABELS[reception.category],
      Produit: item.productName,
      'N° de lot': item.lot,
      DLC: item.useBy && formatDate(item.useBy),
      'Température (°C)': formatCsvNumber(reception.tempC),
      'Maximum (°C)': formatCsvNumber(reception.maxC),
      'Emballage intact': formatCsvBoolean(reception.packagingOk),
      'Véhicule propre': formatCsvBoolean(reception.vehicleOk),
      Décision: RECEPTION_DECISION_LABELS[reception.decision],
      Motif: reception.reason,
      Auteur: getAuthorName(data, reception.userId),
      Mentions: formatMarks(data, reception, reception.receivedAt),
    })),
  );
}

export function listLabelCsvRows(data: ReportData): CsvRow[] {
  return data.rows.labelPhotos.map(label => ({
    ...getTimeColumns(label.createdAt, data.timeZone),
    Produit: label.product,
    'N° de lot': label.lot,
    'Date de production': formatDate(label.producedOn),
    DLC: formatDate(label.useBy),
    Auteur: getAuthorName(data, label.userId),
    Mentions: formatMarks(data, label),
  }));
}
