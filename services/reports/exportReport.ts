import { Mutex } from 'async-mutex';
import type { UserServices } from '../../bootstrap/startUserServices';
import type { DateRange } from '../../domain/businessDay';
import { formatCsvHeader, formatCsvLines } from './csv/csvFormat';
import { splitPages, splitPeriod } from './fileLimits';
import { layOutDocument } from './layOutDocument';
import { loadReportData } from './loadReportData';
import { listPhotoKeys } from './pdf/paginate';
import { renderDocument } from './pdf/renderDocument';
import { getStepListener, yieldToEventLoop, type ProgressListener } from './progress';
import {
  countRecords,
  listPrintedLabels,
  REGISTERS,
  type RegisterName,
  type ReportSubject,
} from './registers';
import { splitByMonth, type ReportData } from './reportData';
import { downloadMissingPhotos, listMissingPhotoKeys, readPhotos } from './reportPhotos';

export type ReportFormat = 'pdf' | 'csv';

export type ReportType =
  { subject: RegisterName; format: ReportFormat } | { subject: 'inspection'; format: 'pdf' };

interface ExportOptions {
  /** Receives a ratio from 0 to 1. */
  onProgress?: (ratio: number) => void;
  /** Aborting ends the export without an error and without the share sheet. */
  signal?: AbortSignal;
}

const MIME_TYPES: Record<ReportFormat, string> = { pdf: 'application/pdf', csv: 'text/csv' };
/** Downloading the photos, laying out the pages, writing the files. */
const PDF_STEP_COUNT = 3;

/** The PDF library fails when a conversion starts before the previous one ends. */
const conversionMutex = new Mutex();

function getFileStem(subject: ReportSubject, { from, to }: DateRange): string {
  const slug = subject === 'inspection' ? 'dossier-inspection' : REGISTERS[subject].fileSlug;
  return `impec-${slug}-${from}_${to}`;
}

async function writeCsvFile(
  { device }: UserServices,
  data: ReportData,
  name: RegisterName,
  onProgress: ProgressListener,
): Promise<string> {
  const months = splitByMonth(data);
  let content = '';
  for (const [index, month] of months.entries()) {
    const rows = REGISTERS[name].listCsvRows(month);
    if (rows[0]) {
      content ||= formatCsvHeader(rows[0]);
      content += formatCsvLines(rows);
    }
    await onProgress((index + 1) / months.length);
  }
  return device.documents.writeTextFile(`${getFileStem(name, data.range)}.csv`, content);
}

async function writePdfDocument(
  services: UserServices,
  data: ReportData,
  subject: ReportSubject,
  onProgress: ProgressListener,
): Promise<string[]> {
  const labels = listPrintedLabels(data, subject);
  await downloadMissingPhotos(services, labels, getStepListener(onProgress, 0, PDF_STEP_COUNT));
  const missingPhotoCount = (await listMissingPhotoKeys(services, labels)).length;
  const document = await layOutDocument(
    { data, subject, sync: services.syncStore.getState(), missingPhotoCount },
    getStepListener(onProgress, 1, PDF_STEP_COUNT),
  );

  const parts = splitPages(document.pages);
  const onWriteProgress = getStepListener(onProgress, 2, PDF_STEP_COUNT);
  const urls: string[] = [];
  for (const [index, pages] of parts.entries()) {
    const photos = await readPhotos(
      services,
      pages.flatMap(listPhotoKeys),
      getStepListener(onWriteProgress, index, parts.length),
    );
    const html = renderDocument(document, pages, photos);
    const suffix = parts.length > 1 ? `-partie-${index + 1}` : '';
    const fileName = `${getFileStem(subject, data.range)}${suffix}.pdf`;
    urls.push(
      await conversionMutex.runExclusive(() =>
        services.device.documents.writePdfFile(fileName, html),
      ),
    );
  }
  return urls;
}

async function writeFiles(
  services: UserServices,
  data: ReportData,
  type: ReportType,
  onProgress: ProgressListener,
): Promise<string[]> {
  if (type.format === 'csv') {
    return [await writeCsvFile(services, data, type.subject, onProgress)];
  }
  const periods = splitPeriod(data, type.subject);
  const urls: string[] = [];
  for (const [index, period] of periods.entries()) {
    const onPeriodProgress = getStepListener(onProgress, index, periods.length);
    urls.push(...(await writePdfDocument(services, period, type.subject, onPeriodProgress)));
  }
  return urls;
}

/** Writes the report of range and opens the share sheet. A period without records gives no file. */
export async function exportReport(
  services: UserServices,
  type: ReportType,
  range: DateRange,
  { onProgress, signal }: ExportOptions = {},
): Promise<void> {
  let reportedPercent = -1;
  async function reportProgress(ratio: number): Promise<void> {
    // A yield costs a frame, and a month has a step for each of its hundreds of photos.
    if (Math.floor(100 * ratio) !== reportedPercent && !signal?.aborted) {
      reportedPercent = Math.floor(100 * ratio);
      onProgress?.(ratio);
      await yieldToEventLoop();
    }
    if (signal?.aborted) {
      throw new Error(`Export of ${type.subject} was aborted`);
    }
  }

  try {
    await reportProgress(0);
    const data = await loadReportData(services, range);
    if (countRecords(data, type.subject) > 0) {
      const urls = await writeFiles(services, data, type, reportProgress);
      await reportProgress(1);
      await services.device.sharing.shareFiles(urls, MIME_TYPES[type.format]);
    }
  } catch (error) {
    if (!signal?.aborted) {
      throw error;
    }
  }
}
