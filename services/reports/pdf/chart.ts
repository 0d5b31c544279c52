import { colors } from '../../../theme/tokens';
import {
  getChartGeometry,
  type ChartData,
  type ChartGeometry,
  type PlottedPoint,
} from '../../../utils/chartGeometry';
import type { Block, Figure } from './blocks';
import { buildHtml, type Html } from './html';

const CHART_WIDTH_PX = 510;
const CHART_HEIGHT_PX = 124;

function renderBackground({ plot, band, limitYs, markerXs }: ChartGeometry): Html[] {
  const { left, right, top, bottom } = plot;
  return [
    ...(band
      ? [
          buildHtml`<path d="M${left} ${band.top}H${right}V${band.bottom}H${left}Z" fill="${colors['success-soft']}"/>`,
        ]
      : []),
    buildHtml`<path d="M${left} ${top}V${bottom}H${right}" fill="none" stroke="${colors.outline}"/>`,
    ...limitYs.map(
      y =>
        buildHtml`<path d="M${left} ${y}H${right}" stroke="${colors.success}" stroke-dasharray="5 3"/>`,
    ),
    ...markerXs.map(
      x =>
        buildHtml`<path d="M${x} ${top}V${bottom}" stroke="${colors.muted}" stroke-dasharray="2 3"/>`,
    ),
  ];
}

function renderTicks(
  { plot, valueTicks, dateTicks }: ChartGeometry,
  formatTick: (value: number) => string,
): Html[] {
  return [
    ...valueTicks.map(
      ({ value, y }) =>
        buildHtml`<text x="${plot.left - 5}" y="${y + 3}" text-anchor="end">${formatTick(value)}</text>`,
    ),
    ...dateTicks.map(
      ({ label, x }) =>
        buildHtml`<text x="${x}" y="${plot.bottom + 15}" text-anchor="middle">${label}</text>`,
    ),
  ];
}

/** An alert is a triangle, so it stands out without colour. */
function renderPoint({ x, y, isAlert }: PlottedPoint): Html {
  return isAlert
    ? buildHtml`<path d="M${x} ${y - 6}l5.5 10h-11Z" fill="${colors.danger}"/>`
    : buildHtml`<circle cx="${x}" cy="${y}" r="1.6" fill="${colors.primary}"/>`;
}

/** Builds a chart with up to four figures beside it. */
export function buildChart(
  data: ChartData,
  formatTick: (value: number) => string,
  figures: Figure[],
): Block {
  const geometry = getChartGeometry(data, CHART_WIDTH_PX, CHART_HEIGHT_PX);
  return {
    heightPx: CHART_HEIGHT_PX,
    isKeptWithNext: true,
    renderHtml: () => buildHtml`<div class="chart">
      <svg width="${CHART_WIDTH_PX}" height="${CHART_HEIGHT_PX}" overflow="visible">
        ${renderBackground(geometry)}
        <g fill="${colors.muted}">${renderTicks(geometry, formatTick)}</g>
        <path d="${geometry.paths.join('')}" fill="none" stroke="${colors.primary}" stroke-width="1.25" stroke-linejoin="round"/>
        ${geometry.points.map(renderPoint)}
      </svg>
      <div class="figures">
        ${figures.map(({ value, label }) => buildHtml`<div><p class="figure">${value}</p><p class="muted">${label}</p></div>`)}
      </div>
    </div>`,
  };
}
