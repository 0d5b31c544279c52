import { colors } from '../../../theme/tokens';
import { buildHtml } from './html';
import { TEXT_STYLES } from './text';

/** A4 inside 12 mm margins is 703 × 1031 px. The remainder absorbs each platform's rounding. */
export const PAGE_WIDTH_PX = 700;
export const PAGE_HEIGHT_PX = 1020;
export const FOOTER_HEIGHT_PX = 22;
export const CELL_PADDING_PX = { horizontal: 6, vertical: 3 };
export const BOX_PADDING_PX = 10;
export const GAP_PX = 8;

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
  ([style, { sizePx, lineHeightPx, isBold }]) =>
    buildHtml`p.${style} { height: ${lineHeightPx}px; line-height: ${lineHeightPx}px; font-size: ${sizePx}px; font-weight: ${isBold ? 700 : 400}; }`,
);

/** The rule under a row is a pseudo-element, so it leaves the computed heights exact. */
export const STYLESHEET = buildHtml`
@page { margin: 12mm; size: A4; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: ${PAGE_WIDTH_PX}px; color: ${colors.ink}; font-family: Helvetica, Roboto, Arial, sans-serif; }
p { white-space: pre; }
${TEXT_RULES}
p.title, p.heading, p.figure { font-family: 'Times New Roman', 'Noto Serif', serif; }
p.title, p.band, p.columnTitle { color: ${colors.primary}; }
p.muted, p.inactive { color: ${colors.muted}; }
p.inactive { font-style: italic; }
p.alert { color: ${colors.danger}; }
p.inverse { color: ${colors.surface}; }

.page { position: relative; height: ${PAGE_HEIGHT_PX}px; page-break-inside: avoid; }
.page + .page { page-break-before: always; }
header { display: flex; border-bottom: 2px solid ${colors.primary}; }
header svg { margin-right: ${GAP_PX}px; }
header .establishment { flex: 1; text-align: right; }
footer { position: absolute; bottom: 0; width: 100%; display: flex; justify-content: space-between; }

.title-block { display: flex; align-items: baseline; justify-content: space-between; }
.row { position: relative; display: flex; height: 100%; }
.row.ruled::after { content: ''; position: absolute; left: 0; right: 0; bottom: 0; border-bottom: 1px solid ${colors.outline}; opacity: 0.55; }
.cell { flex: none; padding: ${CELL_PADDING_PX.vertical}px ${CELL_PADDING_PX.horizontal}px; }
.cell.right { text-align: right; }
.cell.grid { padding-left: 0; padding-right: 0; text-align: center; border-left: 1px solid ${colors.border}; }
.cell.columnTitle { background: ${colors['primary-soft']}; }
.cell.band { background: ${colors['warning-soft']}; }
.cell.inactive { background: ${colors.subtle}; }
.cell.alert { background: ${colors['danger-soft']}; }
.cell.inverse { background: ${colors.danger}; }

.boxes { display: flex; height: 100%; }
.box { flex: none; height: 100%; padding: ${BOX_PADDING_PX - 1}px; border: 1px solid ${colors.outline}; border-radius: 8px; }
.box + .box { margin-left: ${GAP_PX}px; }
.box.notice { border-color: ${colors.ink}; background: ${colors['warning-soft']}; }
.photo { display: flex; align-items: center; justify-content: center; width: 100%; margin-bottom: ${GAP_PX}px; object-fit: contain; background: ${colors.background}; }

.chart { display: flex; }
.chart svg { flex: none; font-size: 10px; }
.chart .figures { flex: 1; display: flex; flex-wrap: wrap; align-content: center; text-align: right; }
.chart .figures div { width: 50%; padding: 4px 0; }
`;
