import sumBy from 'lodash/sumBy';
import { buildHtml, type Html } from './html';
import { wrapText } from './wrapText';

const REGULAR = { sizePx: 11, lineHeightPx: 14, isBold: false };
const BOLD = { ...REGULAR, isBold: true };

/** The stylesheet gives each style its colour, and its fill when it is a table cell's. */
export const TEXT_STYLES = {
  body: REGULAR,
  muted: REGULAR,
  inactive: REGULAR,
  strong: BOLD,
  alert: BOLD,
  inverse: BOLD,
  band: BOLD,
  columnTitle: { sizePx: 10, lineHeightPx: 13, isBold: true },
  heading: { sizePx: 16, lineHeightPx: 21, isBold: true },
  figure: { sizePx: 18, lineHeightPx: 24, isBold: true },
  title: { sizePx: 26, lineHeightPx: 34, isBold: true },
};

export type TextStyle = keyof typeof TEXT_STYLES;

export interface Line {
  text: string;
  style: TextStyle;
}

export function layOutText(text: string, style: TextStyle, widthPx: number): Line[] {
  return wrapText(text, TEXT_STYLES[style], widthPx).map(line => ({ text: line, style }));
}

export function getLinesHeight(lines: Line[]): number {
  return sumBy(lines, line => TEXT_STYLES[line.style].lineHeightPx);
}

export function renderLines(lines: Line[]): Html[] {
  return lines.map(({ text, style }) => buildHtml`<p class="${style}">${text}</p>`);
}
