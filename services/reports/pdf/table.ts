import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { buildHeading, type Block } from './blocks';
import { buildHtml } from './html';
import { CELL_PADDING_PX, PAGE_WIDTH_PX } from './stylesheet';
import { getLinesHeight, layOutText, renderLines, type Line, type TextStyle } from './text';

export interface Column {
  title: string;
  /** Its share of the page's width, relative to the other columns. */
  weight: number;
  /** 'grid' centres a symbol in a narrow ruled column. */
  alignment?: 'left' | 'right' | 'grid';
}

export interface StyledCell {
  text: string;
  style?: TextStyle;
  /** Secondary text under text. */
  detail?: string;
  columnSpan?: number;
}

export type Cell = string | StyledCell;

/** The rows of one record or day. They stay on one page, with no rule between them. */
export type RowGroup = Cell[][];

interface Table {
  title: string;
  caption?: string;
  /** Printed between the title and the table. */
  chart?: Block;
  columns: Column[];
  groups: RowGroup[];
  /** The number of leading groups that stay on the title's page. */
  keptGroupCount?: number;
}

interface CellLayout {
  className: string;
  widthPx: number;
  lines: Line[];
}

/** The tallest row that fits on a page under a title and a chart. A taller one continues in another. */
const MAX_ROW_LINE_COUNT = 36;
const MIN_LAST_PAGE_GROUP_COUNT = 2;
const HEADER_SPACE_PX = 5;

function layOutCells(cells: Cell[], columns: Column[]): CellLayout[] {
  const pixelsPerWeight = PAGE_WIDTH_PX / sumBy(columns, 'weight');
  let columnIndex = 0;
  return cells.map(cell => {
    const styledCell: StyledCell = typeof cell === 'string' ? { text: cell } : cell;
    const { text, style = 'body', detail = '', columnSpan = 1 } = styledCell;
    const spannedColumns = columns.slice(columnIndex, columnIndex + columnSpan);
    columnIndex += columnSpan;

    const alignment = spannedColumns[0]?.alignment ?? 'left';
    const widthPx = sumBy(spannedColumns, 'weight') * pixelsPerWeight;
    const textWidthPx = alignment === 'grid' ? widthPx : widthPx - 2 * CELL_PADDING_PX.horizontal;
    return {
      className: `cell ${alignment} ${style}`,
      widthPx,
      lines: [...layOutText(text, style, textWidthPx), ...layOutText(detail, 'muted', textWidthPx)],
    };
  });
}

function buildRowBlock(cells: CellLayout[], isLastOfGroup: boolean): Block {
  return {
    heightPx:
      Math.max(...cells.map(cell => getLinesHeight(cell.lines))) + 2 * CELL_PADDING_PX.vertical,
    isKeptWithNext: !isLastOfGroup,
    renderHtml() {
      const content = cells.map(
        ({ className, widthPx, lines }) =>
          buildHtml`<div class="${className}" style="width:${widthPx.toFixed(2)}px">${renderLines(lines)}</div>`,
      );
      return buildHtml`<div class="${isLastOfGroup ? 'row ruled' : 'row'}">${content}</div>`;
    },
  };
}

function splitTallRow(cells: CellLayout[]): CellLayout[][] {
  const lineCount = Math.max(...cells.map(cell => cell.lines.length));
  return times(Math.ceil(lineCount / MAX_ROW_LINE_COUNT), index =>
    cells.map(cell => ({
      ...cell,
      lines: cell.lines.slice(index * MAX_ROW_LINE_COUNT, (index + 1) * MAX_ROW_LINE_COUNT),
    })),
  );
}

/** A row whose cells are all empty is omitted. */
export function buildRowGroup(group: RowGroup, columns: Column[]): Block[] {
  const rows = group.flatMap(cells => splitTallRow(layOutCells(cells, columns)));
  return rows.map((cells, index) => buildRowBlock(cells, index === rows.length - 1));
}

/** Returns no block for a table without rows. Its title and header repeat on each of its pages. */
export function buildTable({
  title,
  caption,
  chart,
  columns,
  groups,
  keptGroupCount = 3,
}: Table): Block[] {
  if (groups.length === 0) {
    return [];
  }
  const titleCells = columns.map((column): Cell => ({ text: column.title, style: 'columnTitle' }));
  const headerRow = buildRowBlock(layOutCells(titleCells, columns), true);
  const header = {
    ...headerRow,
    heightPx: HEADER_SPACE_PX + headerRow.heightPx,
    spaceBeforePx: HEADER_SPACE_PX,
    isKeptWithNext: true,
  };
  const continuationHeader = [buildHeading(`${title} (suite)`), header];

  function isKeptWithNextGroup(index: number): boolean {
    const remainingCount = groups.length - 1 - index;
    return (
      remainingCount > 0 &&
      (index + 1 < keptGroupCount || remainingCount < MIN_LAST_PAGE_GROUP_COUNT)
    );
  }

  const rows = groups.flatMap((group, index) =>
    buildRowGroup(group, columns).map(row => ({
      ...row,
      continuationHeader,
      isKeptWithNext: row.isKeptWithNext || isKeptWithNextGroup(index),
    })),
  );
  return [buildHeading(title, caption), ...(chart ? [chart] : []), header, ...rows];
}
