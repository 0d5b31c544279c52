import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import upperFirst from 'lodash/upperFirst';
import zip from 'lodash/zip';
import { isActiveAt } from '../../../domain/activePeriods';
import {
  getBusinessDate,
  getBusinessDayEnd,
  getBusinessMinute,
  listDates,
  type IsoDate,
} from '../../../domain/businessDay';
import {
  formatCount,
  formatLimits,
  formatNumber,
  formatPercent,
  formatTemperature,
  formatTime,
} from '../../../domain/frenchFormat';
import { READING_STATUS_LABELS } from '../../../domain/frenchLabels';
import { getReadingStats } from '../../../domain/readingTrends';
import {
  isDuringRound,
  isRoundKind,
  listRoundProgressInRange,
  type RoundProgress,
  type RoundState,
} from '../../../domain/rounds';
import { buildTemperatureChartData } from '../../../utils/chartData';
import { formatEquipmentSummary } from '../../../utils/temperatureLabels';
import type { Equipment, TempReading } from '../../api/types';
import { selectRoundSource, sortEquipment } from '../../selectors/temperatures';
import { formatDowntime } from '../downtimeLabels';
import type { Block } from '../pdf/blocks';
import { buildChart } from '../pdf/chart';
import { buildTable, type Cell, type Column, type RowGroup, type StyledCell } from '../pdf/table';
import type { ReportData } from '../reportData';
import { formatMarks, getAuthorName, joinParts } from '../reportLabels';
import { buildActionRow, buildNoteRow, buildTemperatureCell, formatDay } from './cells';

type Round = RoundProgress<Equipment>;

/** A pair of columns: the value, then its time and author. A null id takes the readings outside rounds. */
interface Slot {
  id: string | null;
  name: string;
}

interface EquipmentDay {
  date: IsoDate;
  /** The rounds of date that expect the equipment. */
  rounds: Round[];
  readings: TempReading[];
  downtime: string | null;
}

const EMPTY_SLOT: Cell[] = [{ text: '', columnSpan: 2 }];
const NOT_EXPECTED: StyledCell = { text: '—', style: 'muted' };
const GAP_CELLS: Record<RoundState, StyledCell> = {
  upcoming: { text: 'À venir', style: 'muted' },
  due: { text: 'À relever', style: 'muted' },
  overdue: { text: 'En retard', style: 'alert' },
  missed: { text: 'Non relevé', style: 'alert' },
  complete: NOT_EXPECTED,
};
const KEPT_DAY_COUNT = 14;

export function listReportRounds({ rows, range, now }: ReportData): Round[] {
  return listRoundProgressInRange(selectRoundSource(rows), range, now);
}

function getSlotId({ rounds }: EquipmentDay, reading: TempReading): Slot['id'] {
  return rounds.find(round => isDuringRound(round, reading.takenAt))?.id ?? null;
}

function listSlots(days: EquipmentDay[]): Slot[] {
  const rounds = sortBy(
    uniqBy(
      days.flatMap(day => day.rounds),
      'id',
    ),
    round => getBusinessMinute(round.startTime),
  );
  if (rounds.length === 0) {
    return [{ id: null, name: 'Relevé' }];
  }
  const hasOtherReadings = days.some(day =>
    day.readings.some(reading => getSlotId(day, reading) === null),
  );
  return hasOtherReadings ? [...rounds, { id: null, name: 'Hors tournée' }] : rounds;
}

function buildReadingCells(data: ReportData, reading: TempReading): Cell[] {
  const isAlert = reading.status === 'alert';
  const text = joinParts([
    isAlert && READING_STATUS_LABELS.alert,
    formatTime(reading.takenAt, data.timeZone),
    getAuthorName(data, reading.userId),
  ]);
  return [
    buildTemperatureCell(reading.tempC, isAlert),
    {
      text,
      style: isAlert ? 'alert' : 'body',
      detail: formatMarks(data, reading, reading.takenAt),
    },
  ];
}

/** Returns the cells of slot for each of its readings, or one cell that says why there is none. */
function listSlotRows(data: ReportData, day: EquipmentDay, slot: Slot): Cell[][] {
  const readings = day.readings.filter(reading => getSlotId(day, reading) === slot.id);
  if (readings.length > 0 || day.downtime) {
    return readings.map(reading => buildReadingCells(data, reading));
  }
  const round = day.rounds.find(({ id }) => id === slot.id);
  return [[{ ...(round ? GAP_CELLS[round.state] : NOT_EXPECTED), columnSpan: 2 }]];
}

function buildDayGroup(data: ReportData, day: EquipmentDay, slots: Slot[]): RowGroup {
  const columnSpan = 2 * slots.length;
  const rows = zip(...slots.map(slot => listSlotRows(data, day, slot))).map(row =>
    row.flatMap(cells => cells ?? EMPTY_SLOT),
  );
  if (day.downtime) {
    rows.push([{ text: day.downtime, style: 'inactive', columnSpan }]);
  }
  const dayCells: Cell[] = [
    formatDay(day.date),
    { text: uniq(day.readings.map(formatLimits)).join(', puis '), style: 'muted' },
  ];
  const comments = day.readings.flatMap(({ takenAt, comment }) =>
    comment ? `${formatTime(takenAt, data.timeZone)} : ${comment}` : [],
  );
  const columnCount = dayCells.length + columnSpan;
  return [
    ...rows.map((cells, index) => [...(index === 0 ? dayCells : EMPTY_SLOT), ...cells]),
    ...comments.map(comment => buildNoteRow(comment, '', columnCount)),
    ...day.readings.map(reading => buildActionRow(data, 'temperature', reading.id, columnCount)),
  ];
}

function listColumns(slots: Slot[]): Column[] {
  return [
    { title: 'Jour', weight: 76 },
    { title: 'Limites', weight: 88 },
    ...slots.flatMap(({ name }) => [
      { title: upperFirst(name), weight: 70 },
      { title: 'Heure et auteur', weight: Math.max(70, 536 / slots.length - 70) },
    ]),
  ];
}

function buildEquipmentChart(
  { range, timeZone }: ReportData,
  equipment: Equipment,
  readings: TempReading[],
): Block | undefined {
  const stats = getReadingStats(readings);
  if (!stats) {
    return undefined;
  }
  return buildChart(
    buildTemperatureChartData(readings, equipment, range, timeZone),
    value => `${formatNumber(value)}°`,
    [
      { label: 'minimum', value: formatTemperature(stats.minC) },
      { label: 'maximum', value: formatTemperature(stats.maxC) },
      { label: 'moyenne', value: formatTemperature(stats.meanC) },
      { label: 'conformes', value: formatPercent(stats.compliantPct) },
    ],
  );
}

/** Omits the days on which equipment has no reading and would not be in a round even if open. */
function listEquipmentDays(
  data: ReportData,
  equipment: Equipment,
  readings: TempReading[],
  rounds: Round[],
): EquipmentDay[] {
  const readingsByDate = groupBy(readings, ({ takenAt }) =>
    getBusinessDate(takenAt, data.timeZone),
  );
  const roundsByDate = groupBy(
    rounds.filter(round => round.expectedEquipment.includes(equipment)),
    'date',
  );
  return listDates(data.range)
    .map(date => {
      const isMonitored =
        isRoundKind(equipment.kind) &&
        equipment.deletedAt === null &&
        isActiveAt(equipment.activePeriods, getBusinessDayEnd(date, data.timeZone));
      return {
        date,
        rounds: roundsByDate[date] ?? [],
        readings: readingsByDate[date] ?? [],
        downtime: isMonitored ? formatDowntime(data, equipment.id, date) : null,
      };
    })
    .filter(day => day.rounds.length > 0 || day.readings.length > 0 || day.downtime);
}

/** Builds, for each piece of equipment, its chart and its readings by day and round. */
export function buildStorageBlocks(data: ReportData): Block[] {
  const rounds = listReportRounds(data);
  const readingsByEquipmentId = groupBy(data.rows.tempReadings, 'equipmentId');
  return sortEquipment(data.configuration.equipment).flatMap(equipment => {
    const readings = readingsByEquipmentId[equipment.id] ?? [];
    const alertCount = readings.filter(reading => reading.status === 'alert').length;
    const days = listEquipmentDays(data, equipment, readings, rounds);
    const slots = listSlots(days);
    return buildTable({
      title: equipment.name,
      caption: joinParts([
        formatEquipmentSummary(equipment),
        formatCount(readings.length, 'relevé'),
        alertCount > 0 && `${formatCount(alertCount, 'alerte')} (▲)`,
      ]),
      chart: buildEquipmentChart(data, equipment, readings),
      columns: listColumns(slots),
      groups: days.map(day => buildDayGroup(data, day, slots)),
      keptGroupCount: KEPT_DAY_COUNT,
    });
  });
}
