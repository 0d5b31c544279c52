import { BRAND_MARK_PATHS } from '../../../theme/brandMark';
import { colors } from '../../../theme/tokens';
import type { Block, Photos } from './blocks';
import { buildHtml, type Html } from './html';
import type { Page } from './paginate';
import { FOOTER_HEIGHT_PX, PAGE_HEIGHT_PX, PAGE_WIDTH_PX, STYLESHEET } from './stylesheet';
import { getLinesHeight, layOutText, renderLines, type Line } from './text';

/** The text that every page repeats. */
export interface PageFrame {
  title: string;
  establishmentName: string;
  period: string;
  footer: string;
}

export interface PdfDocument {
  frame: PageFrame;
  pages: Page[];
}

const ESTABLISHMENT_WIDTH_PX = 460;
const HEADER_PADDING_PX = 9;

const BRAND_MARK = buildHtml`<svg width="28" height="28" viewBox="0 0 96 96">
  <rect width="96" height="96" rx="26" fill="${colors.primary}"/>
  <path d="${BRAND_MARK_PATHS.hat}" fill="${colors.background}"/>
  <path d="${BRAND_MARK_PATHS.band}" fill="${colors.accent}"/>
  <path d="${BRAND_MARK_PATHS.check}" fill="none" stroke="${colors.primary}" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

function layOutEstablishment({ establishmentName, period }: PageFrame): Line[] {
  return [
    ...layOutText(establishmentName, 'strong', ESTABLISHMENT_WIDTH_PX),
    ...layOutText(period, 'body', ESTABLISHMENT_WIDTH_PX),
  ];
}

function getHeaderHeight(frame: PageFrame): number {
  return getLinesHeight(layOutEstablishment(frame)) + HEADER_PADDING_PX;
}

export function getBodyHeight(frame: PageFrame): number {
  return PAGE_HEIGHT_PX - getHeaderHeight(frame) - FOOTER_HEIGHT_PX;
}

function renderBlock({ heightPx, spaceBeforePx = 0, renderHtml }: Block, photos: Photos): Html {
  return buildHtml`<div style="height:${heightPx}px;padding-top:${spaceBeforePx}px">${renderHtml(photos)}</div>\n`;
}

function renderPage({ frame, pages }: PdfDocument, page: Page, photos: Photos): Html {
  return buildHtml`<section class="page">
    <header style="height:${getHeaderHeight(frame)}px">
      ${BRAND_MARK}
      <div><p class="band">Impec · ${frame.title}</p><p class="body">${page.sectionTitle}</p></div>
      <div class="establishment">${renderLines(layOutEstablishment(frame))}</div>
    </header>
    <main style="height:${getBodyHeight(frame)}px">
      ${page.blocks.map(block => renderBlock(block, photos))}
    </main>
    <footer><p class="muted">${frame.footer}</p><p class="strong">Page ${page.pageNumber} / ${pages.length}</p></footer>
  </section>`;
}

/** Returns the HTML of one file, which holds filePages: all of document.pages, or a run of them. */
export function renderDocument(document: PdfDocument, filePages: Page[], photos: Photos): string {
  const { title, establishmentName } = document.frame;
  return buildHtml`<!DOCTYPE html>
<html lang="fr">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=${PAGE_WIDTH_PX}">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
    <title>${title} · ${establishmentName}</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>${filePages.map(page => renderPage(document, page, photos))}</body>
</html>`.toString();
}
