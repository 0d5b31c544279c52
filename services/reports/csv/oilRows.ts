import { OIL_LOG_TYPE_LABELS, OIL_VISUAL_LABELS } from '../../../domain/frenchLabels';
import { evaluateOilCheck, OIL_STATUS_LABELS } from '../../../domain/oil';
import type { ReportData } from '../reportData';
import { formatMarks, getAuthorName, getEquipmentName } from '../reportLabels';
import { formatCsvBoolean, formatCsvNumber, getTimeColumns, type CsvRow } from './csvFormat';

export function listOilCsvRows(data: ReportData): CsvRow[] {
  return data.rows.oilLogs.map(log => ({
    ...getTimeColumns(log.loggedAt, data.timeZone),
    Friteuse: getEquipmentName(data, log.fryerId),
    Type: OIL_LOG_TYPE_LABELS[log.type],
    'Composés polaires (%)': formatCsvNumber(log.polarPct),
    Aspect: log.visual && OIL_VISUAL_LABELS[log.visual],
    'Température (°C)': formatCsvNumber(log.tempC),
    'Maximum (°C)': formatCsvNumber(log.maxC),
    Résultat: log.type === 'check' ? OIL_STATUS_LABELS[evaluateOilCheck(log)] : null,
    'Huile changée': formatCsvBoolean(log.type === 'change' || log.isOilChanged),
    Filtration: formatCsvBoolean(log.isFiltered),
    Appoint: formatCsvBoolean(log.isToppedUp),
    'Volume (L)': formatCsvNumber(log.volumeLitres),
    Auteur: getAuthorName(data, log.userId),
    Commentaire: log.comment,
    Mentions: formatMarks(data, log, log.loggedAt),
  }));
}
