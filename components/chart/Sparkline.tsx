import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '../../theme/tokens';
import { formatLinePath } from '../../utils/chartGeometry';

const WIDTH = 44;
const HEIGHT = 22;
const STROKE_WIDTH = 2;
/** Values that vary by less than this do not fill the height, so a stable series looks stable. */
const MIN_VALUE_SPAN = 3;

interface SparklineProps {
  /** Oldest first. */
  values: number[];
  color: ColorName;
}

/** In a narrow container, the oldest values are cropped. */
export default function Sparkline({ values, color }: SparklineProps) {
  if (values.length < 2) {
    return null;
  }
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const xStep = (WIDTH - 2 * STROKE_WIDTH) / (values.length - 1);
  const yScale = (HEIGHT - 2 * STROKE_WIDTH) / Math.max(highest - lowest, MIN_VALUE_SPAN);
  const points = values.map((value, index) => ({
    x: STROKE_WIDTH + index * xStep,
    y: HEIGHT / 2 - (value - (lowest + highest) / 2) * yScale,
  }));
  return (
    <View aria-hidden className="w-11 shrink">
      <Svg
        preserveAspectRatio="xMaxYMid slice"
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      >
        <Path
          d={formatLinePath(points)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
