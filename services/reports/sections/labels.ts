import chunk from 'lodash/chunk';
import { formatDate, formatDateTime } from '../../../domain/frenchFormat';
import type { LabelPhoto } from '../../api/types';
import { buildBoxRow, getBoxWidths, type Block } from '../pdf/blocks';
import { buildHtml, type Html } from '../pdf/html';
import { GAP_PX } from '../pdf/stylesheet';
import { getLinesHeight, layOutText, renderLines, type Line } from '../pdf/text';
import type { ReportData } from '../reportData';
import { formatMarks, getAuthorName, joinParts } from '../reportLabels';

const LABELS_PER_ROW = 3;
const PHOTO_HEIGHT_PX = 190;
const BOX_WIDTHS = getBoxWidths(LABELS_PER_ROW);

function layOutCaption(data: ReportData, label: LabelPhoto): Line[] {
  const fields = [
    `Production : ${formatDate(label.producedOn)}`,
    `DLC : ${formatDate(label.useBy)}`,
    `N° de lot : ${label.lot ?? '—'}`,
  ];
  const entry = joinParts([
    formatDateTime(label.createdAt, data.timeZone),
    getAuthorName(data, label.userId),
    formatMarks(data, label),
  ]);
  return [
    ...layOutText(label.product, 'strong', BOX_WIDTHS.innerPx),
    ...layOutText(fields.join('\n'), 'body', BOX_WIDTHS.innerPx),
    ...layOutText(entry, 'muted', BOX_WIDTHS.innerPx),
  ];
}

function renderPhoto(base64: string | undefined): Html {
  return base64
    ? buildHtml`<img class="photo" style="height:${PHOTO_HEIGHT_PX}px" alt="Photo de l’étiquette" src="data:image/jpeg;base64,${base64}">`
    : buildHtml`<div class="photo" style="height:${PHOTO_HEIGHT_PX}px"><p class="inactive">Photo absente de ce téléphone</p></div>`;
}

function buildLabelRow(data: ReportData, labels: LabelPhoto[]): Block {
  const cards = labels.map(label => ({
    photoKey: label.photoKey,
    lines: layOutCaption(data, label),
  }));
  const captionHeightPx = Math.max(...cards.map(card => getLinesHeight(card.lines)));
  const block = buildBoxRow(PHOTO_HEIGHT_PX + GAP_PX + captionHeightPx, photos =>
    cards.map(
      ({ photoKey, lines }) =>
        buildHtml`<div class="box" style="width:${BOX_WIDTHS.outerPx}px">${renderPhoto(photos.get(photoKey))}${renderLines(lines)}</div>`,
    ),
  );
  return { ...block, photoKeys: cards.map(card => card.photoKey) };
}

export function buildLabelBlocks(data: ReportData): Block[] {
  return chunk(data.rows.labelPhotos, LABELS_PER_ROW).map(labels => buildLabelRow(data, labels));
}
