import unescape from 'lodash/unescape';
import type { DateRange } from '../../domain/businessDay';
import type { RowLists } from '../../services/api/types';
import { exportReport, type ReportType } from '../../services/reports/exportReport';
import type { RegisterName, ReportSubject } from '../../services/reports/registers';
import { buildUser } from '../factories/establishment';
import type { HeadlessApp } from '../HeadlessApp';
import { parseCsv } from '../parseCsv';
import { startHeadlessApp } from '../startHeadlessApp';

/** The Monday to Thursday before TEST_NOW. */
export const REPORT_RANGE: DateRange = { from: '2027-01-04', to: '2027-01-07' };

export async function exportFiles(app: HeadlessApp, type: ReportType, range = REPORT_RANGE) {
  await exportReport(app.user, type, range);
  return app.device.documents.sharedFiles;
}

/** Returns the text of each page of a PDF's HTML, with every run of white space as one plain space. */
export function listPageTexts(html = '') {
  return html
    .split('<section class="page">')
    .slice(1)
    .map(page => unescape(page.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ')));
}

export async function exportCsvRows(subject: RegisterName, rows: Partial<RowLists>) {
  const { app } = await startHeadlessApp(rows);
  const [file] = await exportFiles(app, { subject, format: 'csv' });
  return parseCsv(file?.content);
}

export async function exportPdfPages(subject: ReportSubject, rows: Partial<RowLists>) {
  const { app } = await startHeadlessApp({
    users: [buildUser('manager'), buildUser('staff')],
    ...rows,
  });
  const [file] = await exportFiles(app, { subject, format: 'pdf' });
  return listPageTexts(file?.content);
}
