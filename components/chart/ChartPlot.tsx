import { memo } from 'react';
import { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { colors, fonts, typeScale } from '../../theme/tokens';
import type { ChartGeometry } from '../../utils/chartGeometry';

/** Above this count the dots would overlap, so only alerts keep theirs. */
const MAX_DOT_COUNT = 32;
const LABEL_PROPS = { fill: colors.muted, fontFamily: fonts.regular, fontSize: typeScale.badge[0] };

interface ChartPlotProps {
  geometry: ChartGeometry;
  formatTick: (value: number) => string;
}

function ChartPlot({ geometry, formatTick }: ChartPlotProps) {
  const { plot, band, limitYs, markerXs, valueTicks, dateTicks, paths, points } = geometry;
  const isDense = points.length > MAX_DOT_COUNT;
  return (
    <G>
      {band && (
        <Rect
          x={plot.left}
          y={band.top}
          width={plot.right - plot.left}
          height={band.bottom - band.top}
          rx={6}
          fill={colors['success-soft']}
        />
      )}
      <G stroke={colors.success} strokeDasharray="3 4">
        {limitYs.map((y, index) => (
          <Line key={index} x1={plot.left} x2={plot.right} y1={y} y2={y} />
        ))}
      </G>
      <G stroke={colors.outline} strokeDasharray="2 3">
        {markerXs.map((x, index) => (
          <Line key={index} x1={x} x2={x} y1={plot.top} y2={plot.bottom} />
        ))}
      </G>
      {valueTicks.map(({ value, y }) => (
        <Text key={value} {...LABEL_PROPS} x={0} y={y + 4}>
          {formatTick(value)}
        </Text>
      ))}
      {dateTicks.map(({ label, x }) => (
        <Text key={x} {...LABEL_PROPS} x={x} y={plot.bottom + 21} textAnchor="middle">
          {label}
        </Text>
      ))}
      <G
        fill="none"
        stroke={colors.primary}
        strokeWidth={isDense ? 1.5 : 2.5}
        strokeLinejoin="round"
      >
        {paths.map((path, index) => (
          <Path key={index} d={path} />
        ))}
      </G>
      <G stroke={colors.surface} strokeWidth={1.5}>
        {points
          .filter(point => point.isAlert || !isDense)
          .map(({ x, y, isAlert }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={isAlert ? 6 : 3.75}
              fill={isAlert ? colors.danger : colors.primary}
            />
          ))}
      </G>
    </G>
  );
}

export default memo(ChartPlot);
