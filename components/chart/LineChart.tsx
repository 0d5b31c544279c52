import findLast from 'lodash/findLast';
import minBy from 'lodash/minBy';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Text } from 'react-native-svg';
import { formatDateTime } from '../../domain/frenchFormat';
import { colors, fonts, typeScale } from '../../theme/tokens';
import { getChartGeometry, type ChartData, type PlottedPoint } from '../../utils/chartGeometry';
import AppText from '../AppText';
import ChartPlot from './ChartPlot';

const HEIGHT = 184;
/** The width until the first layout. */
const INITIAL_WIDTH = 288;
/** A touch selects mostly by time; the vertical distance still lets it reach an isolated peak. */
const VERTICAL_DISTANCE_WEIGHT = 0.2;

interface LineChartProps {
  /** Must be memoized. */
  data: ChartData;
  /** Describes the chart to screen readers. */
  label: string;
  formatValue: (value: number) => string;
  formatTick: (value: number) => string;
  /** Shown over the axes when there is no point. */
  emptyMessage: string;
}

export default function LineChart({
  data,
  label,
  formatValue,
  formatTick,
  emptyMessage,
}: LineChartProps) {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [touchedPoint, setTouchedPoint] = useState<PlottedPoint>();
  const geometry = useMemo(() => getChartGeometry(data, width, HEIGHT), [data, width]);
  const { plot, points } = geometry;
  const selectedPoint = points.find(
    point => point.at === touchedPoint?.at && point.value === touchedPoint.value,
  );
  const lastAlert = findLast(points, point => point.isAlert);

  function selectNearestPoint({
    nativeEvent: { locationX, locationY },
  }: GestureResponderEvent): void {
    setTouchedPoint(
      minBy(points, ({ x, y }) =>
        Math.hypot(x - locationX, (y - locationY) * VERTICAL_DISTANCE_WEIGHT),
      ),
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width || INITIAL_WIDTH)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearestPoint}
      onResponderMove={selectNearestPoint}
      // The list takes the gesture when it scrolls, which is not a selection.
      onResponderTerminate={() => setTouchedPoint(undefined)}
    >
      <View style={styles.passThrough} className="items-center justify-center">
        <Svg width={width} height={HEIGHT}>
          <ChartPlot geometry={geometry} formatTick={formatTick} />
          {lastAlert && !selectedPoint && (
            <Text
              x={lastAlert.x + (lastAlert.x > width / 2 ? -11 : 11)}
              y={lastAlert.y + 4}
              textAnchor={lastAlert.x > width / 2 ? 'end' : 'start'}
              fill={colors.danger}
              fontFamily={fonts.bold}
              fontSize={typeScale.caption[0]}
            >
              {formatValue(lastAlert.value)}
            </Text>
          )}
          {selectedPoint && (
            <>
              <Line
                x1={selectedPoint.x}
                x2={selectedPoint.x}
                y1={plot.top}
                y2={plot.bottom}
                stroke={colors.ink}
              />
              <Circle
                cx={selectedPoint.x}
                cy={selectedPoint.y}
                r={6}
                fill={colors.surface}
                stroke={selectedPoint.isAlert ? colors.danger : colors.primary}
                strokeWidth={3.5}
              />
            </>
          )}
        </Svg>
        {selectedPoint && (
          <View
            className="absolute top-0 mx-2 rounded-input bg-ink px-3 py-1.5"
            style={
              selectedPoint.x > width / 2
                ? { right: width - selectedPoint.x }
                : { left: selectedPoint.x }
            }
          >
            <AppText variant="strong" color="surface" isScaleLimited>
              {formatValue(selectedPoint.value)}
            </AppText>
            <AppText variant="tab" color="surface" isScaleLimited>
              {formatDateTime(selectedPoint.at, data.timeZone)}
            </AppText>
          </View>
        )}
        {points.length === 0 && (
          <View className="absolute right-0 items-center" style={{ left: plot.left }}>
            <View className="rounded-input bg-surface px-3 py-1.5">
              <AppText variant="label" color="muted" isScaleLimited>
                {emptyMessage}
              </AppText>
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

// The touch target must be the outer view, because locationX is relative to the target.
const styles = StyleSheet.create({ passThrough: { pointerEvents: 'none' } });
