import rangeOf from 'lodash/range';
import {
  addDaysToDate,
  countDaysBetween,
  getBusinessDayEnd,
  getBusinessDayStart,
  type DateRange,
  type Instant,
} from '../domain/businessDay';
import { formatDatePattern } from './dateLabels';

export interface ChartPoint {
  at: Instant;
  value: number;
  isAlert: boolean;
}

export interface ChartData {
  /** The business dates of the time axis. Points and markers outside it are omitted. */
  range: DateRange;
  timeZone: string;
  /** Each segment is one line, oldest point first. */
  segments: ChartPoint[][];
  /** The allowed band. A null bound extends it to the edge of the plot. */
  limits?: { min: number | null; max: number | null };
  /** The instants of vertical lines. */
  markers?: Instant[];
}

export interface PlottedPoint extends ChartPoint {
  x: number;
  y: number;
}

/** SVG coordinates, for the screen and for printed reports. */
export interface ChartGeometry {
  plot: { left: number; right: number; top: number; bottom: number };
  valueTicks: { value: number; y: number }[];
  dateTicks: { label: string; x: number }[];
  band: { top: number; bottom: number } | null;
  /** A limit on the bottom edge of the plot has no line. */
  limitYs: number[];
  markerXs: number[];
  /** The `d` attribute of each segment. */
  paths: string[];
  points: PlottedPoint[];
}

/** right leaves room for the dot of a point at the end of the range. */
const MARGINS = { left: 36, right: 6, top: 14, bottom: 26 };
const VALUE_STEPS = [1, 2, 4, 5, 10, 20, 40, 50, 100];
const MAX_VALUE_STEP = 200;
const MAX_VALUE_INTERVAL_COUNT = 3;
const LIMIT_PADDING = 0.5;
const MAX_WEEKDAY_TICK_COUNT = 7;
const DATE_TICK_COUNT = 4;

/** Returns at least two evenly spaced round values that enclose values. */
function listTickValues(values: number[]): number[] {
  const lowest = values.length > 0 ? Math.min(...values) : 0;
  const highest = Math.max(lowest + 1, ...values);
  const step =
    VALUE_STEPS.find(
      size => Math.ceil(highest / size) - Math.floor(lowest / size) <= MAX_VALUE_INTERVAL_COUNT,
    ) ?? MAX_VALUE_STEP;
  return rangeOf(Math.floor(lowest / step) * step, highest + step, step);
}

/** Returns the values that the axis must include to show the band and the side beyond its limit. */
function listLimitValues(min: number | null, max: number | null): number[] {
  if (min !== null && max !== null) {
    return [min, max + LIMIT_PADDING];
  }
  const limit = min ?? max;
  return limit === null ? [] : [limit - LIMIT_PADDING, limit + LIMIT_PADDING];
}

/** Returns labels centred on their day. ratio runs from 0 to 1 along the axis. */
function listDateLabels({ from, to }: DateRange): { label: string; ratio: number }[] {
  const dayCount = countDaysBetween(from, to) + 1;
  const hasWeekdays = dayCount <= MAX_WEEKDAY_TICK_COUNT;
  const tickCount = hasWeekdays ? dayCount : DATE_TICK_COUNT;
  const dayStep = Math.floor(dayCount / tickCount);
  const firstDayIndex = Math.floor((dayCount - 1 - (tickCount - 1) * dayStep) / 2);
  return rangeOf(tickCount).map(tickIndex => {
    const dayIndex = firstDayIndex + tickIndex * dayStep;
    return {
      label: formatDatePattern(addDaysToDate(from, dayIndex), hasWeekdays ? 'EEE' : 'd MMM'),
      ratio: (dayIndex + 0.5) / dayCount,
    };
  });
}

export function formatLinePath(points: { x: number; y: number }[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

export function getChartGeometry(data: ChartData, width: number, height: number): ChartGeometry {
  const { range, timeZone, limits: { min, max } = { min: null, max: null }, markers = [] } = data;
  const startAt = getBusinessDayStart(range.from, timeZone);
  const endAt = getBusinessDayEnd(range.to, timeZone);
  const isInRange = (instant: Instant) => startAt <= instant && instant < endAt;
  const segments = data.segments
    .map(segment => segment.filter(point => isInRange(point.at)))
    .filter(segment => segment.length > 0);
  const tickValues = listTickValues([
    ...segments.flat().map(point => point.value),
    ...listLimitValues(min, max),
  ]);
  const lowest = Math.min(...tickValues);
  const highest = Math.max(...tickValues);

  const plot = { ...MARGINS, right: width - MARGINS.right, bottom: height - MARGINS.bottom };
  const scaleRatio = (ratio: number) => plot.left + ratio * (plot.right - plot.left);
  const durationMs = Date.parse(endAt) - Date.parse(startAt);
  const scaleTime = (at: Instant) =>
    scaleRatio((Date.parse(at) - Date.parse(startAt)) / durationMs);
  const scaleValue = (value: number) =>
    plot.bottom - ((value - lowest) / (highest - lowest)) * (plot.bottom - plot.top);
  const plottedSegments = segments.map(segment =>
    segment.map(point => ({ ...point, x: scaleTime(point.at), y: scaleValue(point.value) })),
  );
  const limitValues = [min, max].filter(limit => limit !== null);

  return {
    plot,
    valueTicks: tickValues.map(value => ({ value, y: scaleValue(value) })),
    dateTicks: listDateLabels(range).map(({ label, ratio }) => ({ label, x: scaleRatio(ratio) })),
    band:
      limitValues.length > 0
        ? { top: scaleValue(max ?? highest), bottom: scaleValue(min ?? lowest) }
        : null,
    limitYs: limitValues.filter(limit => limit > lowest).map(scaleValue),
    markerXs: markers.filter(isInRange).map(scaleTime),
    paths: plottedSegments.map(formatLinePath),
    points: plottedSegments.flat(),
  };
}
