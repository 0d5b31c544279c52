import type { Notice } from '../notices';
import { buildHtml, type Html } from './html';
import { BOX_PADDING_PX, GAP_PX, PAGE_WIDTH_PX } from './stylesheet';
import { getLinesHeight, layOutText, renderLines, TEXT_STYLES, type Line } from './text';

/** Base64 JPEGs by photoKey. */
export type Photos = Map<string, string>;

/** A full-width piece of a page that is never split. */
export interface Block {
  /** Includes spaceBeforePx. */
  heightPx: number;
  spaceBeforePx?: number;
  isKeptWithNext?: boolean;
  /** Printed above the block when it starts a page: the title and the header of its table. */
  continuationHeader?: Block[];
  /** The photos that renderHtml needs. They are read one file at a time, after pagination. */
  photoKeys?: string[];
  renderHtml(photos: Photos): Html;
}

export interface Figure {
  value: string;
  label: string;
}

const HEADING_SPACE_PX = 14;

function buildTextBlock(lines: Line[], spaceBeforePx: number): Block {
  return {
    heightPx: spaceBeforePx + getLinesHeight(lines),
    spaceBeforePx,
    renderHtml: () => buildHtml`${renderLines(lines)}`,
  };
}

/** title and caption share one line, so neither can be user text. */
export function buildTitle(title: string, caption: string): Block {
  return {
    heightPx: GAP_PX + TEXT_STYLES.title.lineHeightPx,
    spaceBeforePx: GAP_PX,
    isKeptWithNext: true,
    renderHtml: () =>
      buildHtml`<div class="title-block"><p class="title">${title}</p><p class="strong">${caption}</p></div>`,
  };
}

export function buildHeading(heading: string, caption = ''): Block {
  const lines = [
    ...layOutText(heading, 'heading', PAGE_WIDTH_PX),
    ...layOutText(caption, 'muted', PAGE_WIDTH_PX),
  ];
  return { ...buildTextBlock(lines, HEADING_SPACE_PX), isKeptWithNext: true };
}

export function buildParagraph(text: string): Block {
  return buildTextBlock(layOutText(text, 'muted', PAGE_WIDTH_PX), GAP_PX);
}

/** Returns the outer and inner widths of a box in a row of boxCount boxes. */
export function getBoxWidths(boxCount: number): { outerPx: number; innerPx: number } {
  const outerPx = Math.floor((PAGE_WIDTH_PX - GAP_PX * (boxCount - 1)) / boxCount);
  return { outerPx, innerPx: outerPx - 2 * BOX_PADDING_PX };
}

/** Builds a row of boxes whose tallest content is contentHeightPx high. */
export function buildBoxRow(
  contentHeightPx: number,
  renderBoxes: (photos: Photos) => Html[],
): Block {
  return {
    heightPx: GAP_PX + contentHeightPx + 2 * BOX_PADDING_PX,
    spaceBeforePx: GAP_PX,
    renderHtml: photos => buildHtml`<div class="boxes">${renderBoxes(photos)}</div>`,
  };
}

export function buildNotice({ title, message }: Notice): Block {
  const { outerPx, innerPx } = getBoxWidths(1);
  const lines = [...layOutText(title, 'strong', innerPx), ...layOutText(message, 'body', innerPx)];
  return buildBoxRow(getLinesHeight(lines), () => [
    buildHtml`<div class="box notice" style="width:${outerPx}px">${renderLines(lines)}</div>`,
  ]);
}

export function buildFigureBoxes(figures: (Figure & { detail: string })[]): Block {
  const { outerPx, innerPx } = getBoxWidths(figures.length);
  const boxes = figures.map(({ value, label, detail }) => [
    ...layOutText(label, 'strong', innerPx),
    ...layOutText(value, 'title', innerPx),
    ...layOutText(detail, 'muted', innerPx),
  ]);
  return buildBoxRow(Math.max(...boxes.map(getLinesHeight)), () =>
    boxes.map(
      lines => buildHtml`<div class="box" style="width:${outerPx}px">${renderLines(lines)}</div>`,
    ),
  );
}
