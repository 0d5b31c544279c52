import { countDaysBetween, getBusinessDate } from '../../domain/businessDay';
import { listPhotoKeys, type Page } from './pdf/paginate';
import { countRecords, listPrintedLabels, type ReportSubject } from './registers';
import { splitByMonth, type ReportData } from './reportData';

// Limits of one PDF. Its HTML is in memory, photos included, and Android's conversion times out at 30 s.
export const MAX_DAY_COUNT = 92;
const MAX_RECORD_COUNT = 4000;
const MAX_PHOTO_COUNT = 150;
const MAX_PAGE_COUNT = 120;

export function isTooLargeForOnePdf(data: ReportData, subject: ReportSubject): boolean {
  return (
    countDaysBetween(data.range.from, data.range.to) + 1 > MAX_DAY_COUNT ||
    countRecords(data, subject) > MAX_RECORD_COUNT ||
    listPrintedLabels(data, subject).length > MAX_PHOTO_COUNT
  );
}

/** Returns data whole when one PDF can hold it, else by month, from the start of the history. */
export function splitPeriod(data: ReportData, subject: ReportSubject): ReportData[] {
  if (!isTooLargeForOnePdf(data, subject)) {
    return [data];
  }
  const createdOn = getBusinessDate(data.establishment.createdAt, data.timeZone);
  return splitByMonth(data).filter(
    month =>
      month.range.to >= createdOn ||
      month.auditEvents.length > 0 ||
      countRecords(month, subject) > 0,
  );
}

/** Cuts a document that still exceeds the limits into consecutive runs of pages, one per file. */
export function splitPages(pages: Page[]): Page[][] {
  const parts: { pages: Page[]; photoCount: number }[] = [];
  for (const page of pages) {
    const part = parts.at(-1);
    const photoCount = listPhotoKeys(page).length;
    if (
      part &&
      part.pages.length < MAX_PAGE_COUNT &&
      part.photoCount + photoCount <= MAX_PHOTO_COUNT
    ) {
      part.pages.push(page);
      part.photoCount += photoCount;
    } else {
      parts.push({ pages: [page], photoCount });
    }
  }
  return parts.map(part => part.pages);
}
