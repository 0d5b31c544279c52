import { formatDateTime } from '../../domain/frenchFormat';
import type { SyncState } from '../../stores/syncStore';
import { formatPeriod } from '../../utils/dateLabels';
import { formatTimeZone } from '../../utils/timeZoneLabels';
import { isHistoryIncomplete, listNotices } from './notices';
import { buildNotice, buildParagraph, buildTitle, type Block } from './pdf/blocks';
import { paginateBlocks } from './pdf/paginate';
import { getBodyHeight, type PageFrame, type PdfDocument } from './pdf/renderDocument';
import type { ProgressListener } from './progress';
import {
  formatRegisterContents,
  REGISTER_NAMES,
  REGISTERS,
  type RegisterName,
  type ReportSubject,
} from './registers';
import type { ReportData } from './reportData';
import { joinParts } from './reportLabels';
import { buildAuditBlocks, buildWithdrawalBlocks, formatAnnexContents } from './sections/annex';
import { listFindings } from './sections/findings';
import { buildSummaryBlocks, type ContentsEntry } from './sections/summary';

interface DocumentRequest {
  data: ReportData;
  subject: ReportSubject;
  sync: SyncState;
  missingPhotoCount: number;
}

/** A section starts on a new page. */
interface Section {
  title: string;
  pageBodies: Block[][];
}

const INSPECTION_TITLE = 'Dossier d’inspection';
const ANNEX_TITLE = 'Annexe';
const ANNEX_CAPTION = 'Modifications, suppressions et annulations';

/** A section without blocks has no page. */
function layOutSection(
  title: string,
  caption: string,
  blocks: Block[],
  bodyHeightPx: number,
): Section {
  const titledBlocks = blocks.length > 0 ? [buildTitle(title, caption), ...blocks] : [];
  return { title, pageBodies: paginateBlocks(titledBlocks, bodyHeightPx) };
}

function layOutRegisterReport(
  data: ReportData,
  name: RegisterName,
  notices: Block[],
  bodyHeightPx: number,
): Section[] {
  const { title, auditedTables, buildBlocks } = REGISTERS[name];
  const blocks = buildBlocks(data);
  const content = blocks.length > 0 ? blocks : [buildParagraph('Aucune saisie sur cette période.')];
  const events = data.auditEvents.filter(event => auditedTables.includes(event.recordType));
  const annexBlocks = [
    ...buildAuditBlocks(data, events),
    ...(name === 'anomalies' ? buildWithdrawalBlocks(data) : []),
  ];
  return [
    layOutSection(
      title,
      formatRegisterContents(data, name),
      [...notices, ...content],
      bodyHeightPx,
    ),
    layOutSection(ANNEX_TITLE, ANNEX_CAPTION, annexBlocks, bodyHeightPx),
  ];
}

async function layOutInspectionFile(
  data: ReportData,
  notices: Block[],
  bodyHeightPx: number,
  onProgress: ProgressListener,
): Promise<Section[]> {
  const sections: Section[] = [];
  const entries: ContentsEntry[] = [];
  let pageIndex = 0;

  function addSection(section: Section, contents: string, findings: string[]): void {
    sections.push(section);
    entries.push({
      title: section.title,
      contents,
      findings,
      pageIndex: section.pageBodies.length > 0 ? pageIndex : null,
    });
    pageIndex += section.pageBodies.length;
  }

  for (const [index, name] of REGISTER_NAMES.entries()) {
    const { title, buildBlocks } = REGISTERS[name];
    const contents = formatRegisterContents(data, name);
    addSection(
      layOutSection(title, contents, buildBlocks(data), bodyHeightPx),
      contents,
      listFindings(data, name),
    );
    await onProgress((index + 1) / REGISTER_NAMES.length);
  }
  const annexBlocks = [...buildAuditBlocks(data, data.auditEvents), ...buildWithdrawalBlocks(data)];
  addSection(
    layOutSection(ANNEX_TITLE, ANNEX_CAPTION, annexBlocks, bodyHeightPx),
    formatAnnexContents(data),
    [],
  );

  function layOutSummary(summaryPageCount: number): Block[][] {
    const title = buildTitle(INSPECTION_TITLE, formatPeriod(data.range));
    return paginateBlocks(
      [title, ...notices, ...buildSummaryBlocks(data, entries, summaryPageCount)],
      bodyHeightPx,
    );
  }

  // The page numbers of the contents depend on the summary's own length, which a first pass measures.
  return [{ title: 'Synthèse', pageBodies: layOutSummary(layOutSummary(1).length) }, ...sections];
}

export async function layOutDocument(
  { data, subject, sync, missingPhotoCount }: DocumentRequest,
  onProgress: ProgressListener,
): Promise<PdfDocument> {
  const frame: PageFrame = {
    title: subject === 'inspection' ? INSPECTION_TITLE : 'Registre d’autocontrôles',
    establishmentName: data.establishment.name,
    period: formatPeriod(data.range),
    footer: joinParts([
      `Généré avec Impec le ${formatDateTime(data.now, data.timeZone)}`,
      `Fuseau : ${formatTimeZone(data.timeZone)}`,
      isHistoryIncomplete(sync) && 'Historique incomplet',
    ]),
  };
  const bodyHeightPx = getBodyHeight(frame);
  const notices = listNotices(sync, missingPhotoCount, data.timeZone).map(buildNotice);
  const sections =
    subject === 'inspection'
      ? await layOutInspectionFile(data, notices, bodyHeightPx, onProgress)
      : layOutRegisterReport(data, subject, notices, bodyHeightPx);
  await onProgress(1);

  const pages = sections
    .flatMap(({ title, pageBodies }) => pageBodies.map(blocks => ({ sectionTitle: title, blocks })))
    .map((page, index) => ({ ...page, pageNumber: index + 1 }));
  return { frame, pages };
}
