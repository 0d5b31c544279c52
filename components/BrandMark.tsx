import Svg, { Path, Rect } from 'react-native-svg';
import { BRAND_MARK_PATHS } from '../theme/brandMark';
import { colors } from '../theme/tokens';

/** The app icon: a chef's hat with a check mark. */
export default function BrandMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={colors.primary} />
      <Path d={BRAND_MARK_PATHS.hat} fill={colors.background} />
      <Path d={BRAND_MARK_PATHS.band} fill={colors.accent} />
      <Path
        d={BRAND_MARK_PATHS.check}
        fill="none"
        stroke={colors.primary}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
