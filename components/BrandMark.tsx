import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../theme/tokens';

/** The app icon: a chef's hat with a check mark. */
export default function BrandMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={colors.primary} />
      <Path
        d="M31 64V54.5a15 15 0 0 1 2.6-29.3 16.5 16.5 0 0 1 28.8 0A15 15 0 0 1 65 54.5V64Z"
        fill={colors.background}
      />
      <Path d="M31 68h34v6a4 4 0 0 1-4 4H35a4 4 0 0 1-4-4Z" fill={colors.accent} />
      <Path
        d="m38.5 43 7 7 12.5-14"
        fill="none"
        stroke={colors.primary}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
