import { formatDateTime } from '../../../domain/frenchFormat';
import {
  ANOMALY_SOURCE_LABELS,
  ANOMALY_STATUS_LABELS,
  CORRECTIVE_ACTION_LABELS,
} from '../../../domain/frenchLabels';
import type { CorrectiveAction } from '../../api/types';
import type { ReportData } from '../reportData';
import { formatAnomalyMarks, formatMarks, getAuthorName, joinParts } from '../reportLabels';
import { formatCsvInstant, formatCsvNumber, getTimeColumns, type CsvRow } from './csvFormat';

function formatAction(data: ReportData, action: CorrectiveAction): string {
  return joinParts([
    CORRECTIVE_ACTION_LABELS[action.type],
    action.description,
    getAuthorName(data, action.userId),
    formatDateTime(action.at, data.timeZone),
    formatMarks(data, action, action.at),
  ]);
}

export function listAnomalyCsvRows(data: ReportData): CsvRow[] {
  return data.rows.anomalies.map(anomaly => {
    const actions = data.actionsByAnomalyId.get(anomaly.id) ?? [];
    const recheck = data.rechecksByReadingId.get(anomaly.sourceId);
    return {
      ...getTimeColumns(anomaly.openedAt, data.timeZone),
      Origine: ANOMALY_SOURCE_LABELS[anomaly.sourceType],
      Objet: anomaly.title,
      Description: anomaly.description,
      Auteur: getAuthorName(data, anomaly.userId),
      État: ANOMALY_STATUS_LABELS[anomaly.status],
      'Actions correctives': actions.map(action => formatAction(data, action)).join('\n'),
      'Recontrôle (°C)': recheck && formatCsvNumber(recheck.tempC),
      'Date du recontrôle': formatCsvInstant(recheck?.takenAt, data.timeZone),
      'Date de clôture': formatCsvInstant(anomaly.closedAt, data.timeZone),
      'Clôturée par': anomaly.closedBy && getAuthorName(data, anomaly.closedBy),
      Mentions: formatAnomalyMarks(data, anomaly),
    };
  });
}
