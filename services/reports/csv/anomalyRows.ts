import { ANOMALY_SOURCE_LABELS, ANOMALY_STATUS_LABELS } from '../../../domain/frenchLabels';
import { listSourceCorrections } from '../auditLabels';
import type { ReportData } from '../reportData';
import { formatAnomalyMarks, getAuthorName, joinParts, listActionLines } from '../reportLabels';
import { formatCsvInstant, formatCsvNumber, getTimeColumns, type CsvRow } from './csvFormat';

export function listAnomalyCsvRows(data: ReportData): CsvRow[] {
  return data.rows.anomalies.map(anomaly => {
    const corrections = listSourceCorrections(data, anomaly).map(({ name, description }) =>
      joinParts([name, description]),
    );
    const recheck = data.rechecksByReadingId.get(anomaly.sourceId);
    return {
      ...getTimeColumns(anomaly.openedAt, data.timeZone),
      Origine: ANOMALY_SOURCE_LABELS[anomaly.sourceType],
      Objet: anomaly.title,
      Description: anomaly.description,
      Auteur: getAuthorName(data, anomaly.userId),
      État: ANOMALY_STATUS_LABELS[anomaly.status],
      'Corrections de la saisie': corrections.join('\n'),
      'Actions correctives': listActionLines(data, anomaly.id).join('\n'),
      'Recontrôle (°C)': recheck && formatCsvNumber(recheck.tempC),
      'Date du recontrôle': formatCsvInstant(recheck?.takenAt, data.timeZone),
      'Date de clôture': formatCsvInstant(anomaly.closedAt, data.timeZone),
      'Clôturée par': anomaly.closedBy && getAuthorName(data, anomaly.closedBy),
      Mentions: formatAnomalyMarks(data, anomaly),
    };
  });
}
