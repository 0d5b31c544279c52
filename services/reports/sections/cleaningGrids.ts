import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {
  countDaysBetween,
  isDateInRange,
  listDates,
  type DateRange,
  type IsoDate,
} from '../../../domain/businessDay';
import { isOpenDay } from '../../../domain/calendar';
import { getDayOfMonth } from '../../../domain/cleaningSchedule';
import { formatPercent, joinWithAnd } from '../../../domain/frenchFormat';
import { formatDatePattern, formatPeriod } from '../../../utils/dateLabels';
import { normalizeSearchText } from '../../../utils/text';
import { getCleaningOutcome, type DisplayedItem } from '../../selectors/cleaningResults';
import type { Block } from '../pdf/blocks';
import { buildTable, type Cell, type Column, type StyledCell } from '../pdf/table';
import { listMonthRanges } from '../periods';
import type { ReportData } from '../reportData';
import { getAuthorName, joinParts } from '../reportLabels';

const MAX_GRID_DAY_COUNT = 31;
const TASK_COLUMN: Column = { title: 'Tâche', weight: 180 };
const DAY_COLUMNS_WEIGHT = 520;

const SYMBOLS = {
  done: { text: '✓', style: 'body', label: 'Faite' },
  late: { text: 'R', style: 'alert', label: 'Faite en retard' },
  missed: { text: 'X', style: 'inverse', label: 'Manquée' },
  not_done: { text: 'N', style: 'strong', label: 'Non faite' },
  due: { text: '○', style: 'muted', label: 'À faire' },
  overdue: { text: '!', style: 'alert', label: 'En retard' },
  unconfirmed: { text: '?', style: 'strong', label: 'À confirmer' },
  closed: { text: 'F', style: 'inactive', label: 'Fermé' },
} satisfies Record<string, StyledCell & { label: string }>;

/** Explains only the symbols that cells contains. */
function formatLegend(cells: Cell[]): string {
  const usedSymbols = Object.values(SYMBOLS).filter(symbol => cells.includes(symbol));
  return joinParts(usedSymbols.map(({ text, label }) => `${text} = ${label}`));
}

function getItemSymbol({ isUnconfirmed, status, record }: DisplayedItem): Cell {
  if (isUnconfirmed) {
    return SYMBOLS.unconfirmed;
  }
  return status === 'missed' && record?.doneAt ? SYMBOLS.late : SYMBOLS[status];
}

export function formatOccurrenceName({ taskName, mealServiceName }: DisplayedItem): string {
  return mealServiceName ? `${taskName} (${mealServiceName})` : taskName;
}

/** items holds the occurrences of one task and meal service. A renamed task lists each of its names. */
function buildTaskRow(items: DisplayedItem[], dates: IsoDate[], closedDates: Set<IsoDate>): Cell[] {
  const itemsByDate = keyBy(items, 'dueDate');
  const symbols = dates.map(date => {
    const item = itemsByDate[date];
    if (item) {
      return getItemSymbol(item);
    }
    return closedDates.has(date) ? SYMBOLS.closed : '';
  });
  return [uniq(items.map(formatOccurrenceName)).join(' / '), ...symbols];
}

function buildZoneGrid(
  data: ReportData,
  zone: string,
  items: DisplayedItem[],
  range: DateRange,
): Block[] {
  const dates = listDates(range);
  const closedDates = new Set(dates.filter(date => !isOpenDay(data.schedule, date)));
  const dayColumns = dates.map((date): Column => ({
    title: `${formatDatePattern(date, 'EEEEE')}\n${getDayOfMonth(date)}`,
    weight: DAY_COLUMNS_WEIGHT / dates.length,
    alignment: 'grid',
  }));
  const itemsByRow = groupBy(
    sortBy(items, item => normalizeSearchText(formatOccurrenceName(item))),
    item => `${item.taskId}:${item.mealServiceId}`,
  );
  const authorNames = uniq(
    items.flatMap(({ record }) => (record?.doneAt ? getAuthorName(data, record.userId) : [])),
  );
  const { completionPercent } = getCleaningOutcome(items);
  const summary = joinParts([
    formatPeriod(range),
    completionPercent !== null && `${formatPercent(completionPercent)} des tâches faites à temps`,
    authorNames.length > 0 && `par ${joinWithAnd(authorNames)}`,
  ]);
  const rows = Object.values(itemsByRow).map(rowItems =>
    buildTaskRow(rowItems, dates, closedDates),
  );
  return buildTable({
    title: zone,
    caption: `${summary}\n${formatLegend(rows.flat())}`,
    columns: [TASK_COLUMN, ...dayColumns],
    groups: rows.map(row => [row]),
    keptGroupCount: Infinity,
  });
}

/** Builds a task-by-day grid for each zone, and for each month when the period is longer than one. */
export function buildCleaningGrids(data: ReportData): Block[] {
  const isOneGrid = countDaysBetween(data.range.from, data.range.to) < MAX_GRID_DAY_COUNT;
  return (isOneGrid ? [data.range] : listMonthRanges(data.range)).flatMap(range => {
    const items = data.cleaningItems.filter(({ dueDate }) => isDateInRange(dueDate, range));
    return sortBy(Object.entries(groupBy(items, 'zone')), ([zone]) =>
      normalizeSearchText(zone),
    ).flatMap(([zone, zoneItems]) => buildZoneGrid(data, zone, zoneItems, range));
  });
}
