import findLast from 'lodash/findLast';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { isActiveAt } from '../../../domain/activePeriods';
import {
  addMinutesToInstant,
  getBusinessDate,
  getBusinessDayEnd,
  getBusinessDayStart,
  listDates,
  type Instant,
  type IsoDate,
} from '../../../domain/businessDay';
import {
  formatDate,
  formatNumber,
  formatPercent,
  formatTemperature,
  formatThreshold,
  formatTime,
  NBSP,
  pluralizeNoun,
} from '../../../domain/frenchFormat';
import { OIL_LOG_TYPE_LABELS, OIL_VISUAL_LABELS } from '../../../domain/frenchLabels';
import {
  evaluateOilCheck,
  getOilCheckDueAt,
  hasPolarPct,
  isOilOverheated,
  OIL_STATUS_LABELS,
  POLAR_LIMIT_PCT,
  type OilStatus,
} from '../../../domain/oil';
import {
  getBathAgeDays,
  listBathLogs,
  splitOilBaths,
  type OilBath,
} from '../../../domain/oilBaths';
import { getOilStatistics } from '../../../domain/oilStatistics';
import { buildPolarChartData } from '../../../utils/chartData';
import { formatBathDuration, formatLitres } from '../../../utils/oilLabels';
import type { Equipment, OilLog } from '../../api/types';
import { sortEquipment } from '../../selectors/temperatures';
import { formatDowntime } from '../downtimeLabels';
import type { Block } from '../pdf/blocks';
import { buildChart } from '../pdf/chart';
import { buildTable, type Cell, type Column, type RowGroup, type StyledCell } from '../pdf/table';
import type { TextStyle } from '../pdf/text';
import type { ReportData } from '../reportData';
import { formatMarks, getAuthorName, joinParts } from '../reportLabels';
import { buildActionRow, buildNoteRow, formatDay } from './cells';

interface TimedGroup {
  at: Instant;
  group: RowGroup;
}

const COLUMNS: Column[] = [
  { title: 'Jour', weight: 76 },
  { title: 'Heure', weight: 54 },
  { title: 'Opération', weight: 170 },
  { title: 'Polaires', weight: 62 },
  { title: 'Aspect', weight: 64 },
  { title: 'Température', weight: 84 },
  { title: 'Résultat', weight: 90 },
  { title: 'Auteur', weight: 100 },
];

const STATUS_STYLES: Record<OilStatus, TextStyle> = {
  ok: 'body',
  warning: 'strong',
  change_required: 'alert',
};

function buildOilTemperatureCell(log: OilLog): Cell {
  const text = log.tempC === null ? '—' : formatTemperature(log.tempC);
  return isOilOverheated(log) ? { text, style: 'alert', detail: 'Trop chaud' } : text;
}

function buildLogGroup(data: ReportData, log: OilLog): RowGroup {
  const { polarPct, loggedAt } = log;
  const status = evaluateOilCheck(log);
  const operation = joinParts([
    OIL_LOG_TYPE_LABELS[log.type],
    log.isFiltered && 'Filtration',
    log.isToppedUp && 'Appoint',
    log.volumeLitres !== null && formatLitres(log.volumeLitres),
  ]);
  return [
    [
      formatDay(getBusinessDate(loggedAt, data.timeZone)),
      formatTime(loggedAt, data.timeZone),
      { text: operation, style: log.type === 'change' ? 'strong' : 'body' },
      polarPct === null
        ? '—'
        : {
            text: formatPercent(polarPct),
            style: polarPct >= POLAR_LIMIT_PCT ? 'inverse' : 'strong',
          },
      log.visual === null ? '—' : OIL_VISUAL_LABELS[log.visual],
      buildOilTemperatureCell(log),
      log.type === 'change'
        ? 'Changée'
        : { text: OIL_STATUS_LABELS[status], style: STATUS_STYLES[status] },
      getAuthorName(data, log.userId),
    ],
    buildNoteRow(log.comment, formatMarks(data, log, loggedAt), COLUMNS.length),
    buildActionRow(data, 'oil', log.id, COLUMNS.length),
  ];
}

/** Says why date has no check. Returns null when none is expected, or not yet. */
function buildGapCell(data: ReportData, fryer: Equipment, date: IsoDate): StyledCell | null {
  const dueAt = getOilCheckDueAt(fryer, data.schedule, date);
  if (dueAt !== null) {
    return dueAt < data.now ? { text: 'Non contrôlé', style: 'alert' } : null;
  }
  const isActive = isActiveAt(fryer.activePeriods, getBusinessDayEnd(date, data.timeZone));
  const downtime = isActive && formatDowntime(data, fryer.id, date);
  return downtime ? { text: downtime, style: 'inactive' } : null;
}

/** Returns a row for each day without a check, timed at the last minute of that day. */
function listGapGroups(data: ReportData, fryer: Equipment, logs: OilLog[]): TimedGroup[] {
  const checkDates = new Set(
    logs
      .filter(log => log.type === 'check')
      .map(log => getBusinessDate(log.loggedAt, data.timeZone)),
  );
  return listDates(data.range).flatMap(date => {
    const cell =
      fryer.deletedAt === null && !checkDates.has(date) && buildGapCell(data, fryer, date);
    const at = addMinutesToInstant(getBusinessDayEnd(date, data.timeZone), -1);
    return cell
      ? { at, group: [[formatDay(date), { ...cell, columnSpan: COLUMNS.length - 1 }]] }
      : [];
  });
}

function formatBathTitle({ now, timeZone }: ReportData, bath: OilBath): string {
  const [start, end] = [bath.startChange, bath.endChange].map(
    change => change && formatDate(getBusinessDate(change.loggedAt, timeZone)),
  );
  return joinParts([
    start ? `Bain du ${start}` : 'Bain sans date de début',
    end ? `changé le ${end}` : 'en cours en fin de période',
    start && end && formatBathDuration(getBathAgeDays(bath, now, timeZone)).toLowerCase(),
  ]);
}

function buildBathGroups(data: ReportData, bath: OilBath<OilLog>, gaps: TimedGroup[]): RowGroup[] {
  const { startChange, endChange } = bath;
  const entries = [
    ...listBathLogs(bath).map(log => ({ at: log.loggedAt, group: buildLogGroup(data, log) })),
    ...gaps.filter(
      ({ at }) =>
        (!startChange || startChange.loggedAt <= at) && (!endChange || at < endChange.loggedAt),
    ),
  ];
  const titleRow: Cell[] = [
    { text: formatBathTitle(data, bath), style: 'band', columnSpan: COLUMNS.length },
  ];
  return sortBy(entries, 'at').map(({ group }, index) =>
    index === 0 ? [titleRow, ...group] : group,
  );
}

function buildFryerChart({ range, timeZone }: ReportData, logs: OilLog[]): Block {
  const { endedBaths, meanLifeDays, changedLitres } = getOilStatistics(logs, range, timeZone);
  const checkCount = logs.filter(log => log.type === 'check').length;
  return buildChart(buildPolarChartData(logs, range, timeZone), formatPercent, [
    { label: pluralizeNoun(checkCount, 'contrôle'), value: String(checkCount) },
    { label: pluralizeNoun(endedBaths.length, 'changement'), value: String(endedBaths.length) },
    {
      label: 'durée moyenne',
      value: meanLifeDays === null ? '—' : `${formatNumber(meanLifeDays)}${NBSP}j`,
    },
    { label: 'huile changée', value: changedLitres === null ? '—' : formatLitres(changedLitres) },
  ]);
}

function buildFryerBlocks(data: ReportData, fryer: Equipment, periodLogs: OilLog[]): Block[] {
  const periodStart = getBusinessDayStart(data.range.from, data.timeZone);
  const earlierChange = findLast(
    data.oilChanges,
    log => log.fryerId === fryer.id && log.loggedAt < periodStart,
  );
  const logs = earlierChange ? [earlierChange, ...periodLogs] : periodLogs;
  const { pastBaths, currentBath } = splitOilBaths(logs);
  const baths = [...pastBaths.filter(bath => bath.endChange !== earlierChange), currentBath];
  const gaps = listGapGroups(data, fryer, periodLogs);
  return buildTable({
    title: fryer.name,
    caption: joinParts([
      `À changer dès ${formatPercent(POLAR_LIMIT_PCT)} de composés polaires ou si l’aspect est mauvais`,
      fryer.maxC !== null && `${formatThreshold(fryer.maxC)} max`,
    ]),
    chart: periodLogs.some(hasPolarPct) ? buildFryerChart(data, logs) : undefined,
    columns: COLUMNS,
    groups: baths.flatMap(bath => buildBathGroups(data, bath, gaps)),
  });
}

/** Builds, for each fryer, its chart and its logs grouped by bath. */
export function buildOilBlocks(data: ReportData): Block[] {
  const logsByFryerId = groupBy(data.rows.oilLogs, 'fryerId');
  return sortEquipment(data.configuration.equipment)
    .filter(equipment => equipment.kind === 'fryer')
    .flatMap(fryer => buildFryerBlocks(data, fryer, logsByFryerId[fryer.id] ?? []));
}
