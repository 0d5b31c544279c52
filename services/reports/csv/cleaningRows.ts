import { formatDate } from '../../../domain/frenchFormat';
import type { DisplayedItem } from '../../selectors/cleaningResults';
import type { ReportData } from '../reportData';
import { formatCleaningStatus, formatMarks, getAuthorName } from '../reportLabels';
import { formatCsvInstant, type CsvRow } from './csvFormat';

/** A miss counts as a record even before the server has generated its row. */
export function isReportedItem(item: DisplayedItem): boolean {
  return item.record !== null || item.status === 'missed';
}

export function listCleaningCsvRows(data: ReportData): CsvRow[] {
  return data.cleaningItems.filter(isReportedItem).map(item => {
    const { record } = item;
    return {
      Journée: formatDate(item.dueDate),
      Zone: item.zone,
      Tâche: item.taskName,
      Service: item.mealServiceName,
      Échéance: formatCsvInstant(item.dueAt, data.timeZone),
      État: formatCleaningStatus(item),
      'Faite le': formatCsvInstant(record?.doneAt, data.timeZone),
      Auteur: record?.userId && getAuthorName(data, record.userId),
      Motif: record?.reason,
      Commentaire: record?.comment,
      Mentions: record && formatMarks(data, record, record.doneAt),
    };
  });
}
