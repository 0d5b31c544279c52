import { formatDate, formatLimits, formatWallTime } from '../../../domain/frenchFormat';
import { RECEPTION_CATEGORY_LABELS, RECEPTION_DECISION_LABELS } from '../../../domain/frenchLabels';
import type { ReceptionDecision } from '../../../domain/enums';
import { isDeliveryTooWarm, isUseByPassed } from '../../../domain/reception';
import { getWallClock } from '../../../domain/wallClock';
import type { Reception } from '../../api/types';
import type { Block } from '../pdf/blocks';
import { buildTable, type Cell, type Column, type RowGroup } from '../pdf/table';
import type { TextStyle } from '../pdf/text';
import type { ReportData } from '../reportData';
import {
  formatMarks,
  formatReason,
  getAuthorName,
  getSupplierName,
  joinParts,
} from '../reportLabels';
import { buildActionRow, buildNoteRow, buildTemperatureCell } from './cells';

const COLUMNS: Column[] = [
  { title: 'Date', weight: 76 },
  { title: 'Fournisseur et produits', weight: 200 },
  { title: 'N° de lot', weight: 124 },
  { title: 'DLC', weight: 80 },
  { title: 'Relevé', weight: 70 },
  { title: 'Décision', weight: 150 },
];

const DECISION_STYLES: Record<ReceptionDecision, TextStyle> = {
  accepted: 'body',
  reserve: 'strong',
  refused: 'alert',
};

function formatChecks(data: ReportData, reception: Reception): string {
  const { category, maxC } = reception;
  return joinParts([
    RECEPTION_CATEGORY_LABELS[category],
    maxC !== null && formatLimits({ minC: null, maxC }),
    reception.packagingOk ? 'Emballage intact' : 'Emballage abîmé',
    reception.vehicleOk ? 'Véhicule propre' : 'Véhicule sale',
    reception.notePhotoKey && 'Bon de livraison photographié',
    `Contrôlée par ${getAuthorName(data, reception.userId)}`,
  ]);
}

function buildReceptionGroup(data: ReportData, reception: Reception): RowGroup {
  const { tempC, decision, reason, receivedAt } = reception;
  const { date, time } = getWallClock(receivedAt, data.timeZone);
  const itemRows = reception.items.map(({ productName, lot, useBy }): Cell[] => {
    const text = useBy ? formatDate(useBy) : '—';
    return [
      '',
      productName,
      lot || '—',
      isUseByPassed(useBy, date) ? { text, style: 'alert', detail: 'dépassée' } : text,
    ];
  });
  return [
    [
      formatDate(date),
      { text: getSupplierName(data, reception.supplierId), style: 'strong', columnSpan: 3 },
      tempC === null ? '—' : buildTemperatureCell(tempC, isDeliveryTooWarm(reception)),
      { text: RECEPTION_DECISION_LABELS[decision], style: DECISION_STYLES[decision] },
    ],
    [
      { text: formatWallTime(time), style: 'muted' },
      {
        text: formatChecks(data, reception),
        style: reception.packagingOk && reception.vehicleOk ? 'muted' : 'strong',
        columnSpan: COLUMNS.length - 1,
      },
    ],
    ...itemRows,
    buildNoteRow(formatReason(reason), formatMarks(data, reception, receivedAt), COLUMNS.length),
    buildActionRow(data, 'reception', reception.id, COLUMNS.length),
  ];
}

export function buildReceptionBlocks(data: ReportData): Block[] {
  return buildTable({
    title: 'Contrôles à la livraison',
    columns: COLUMNS,
    groups: data.rows.receptions.map(reception => buildReceptionGroup(data, reception)),
    keptGroupCount: 1,
  });
}
