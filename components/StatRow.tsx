import { useWindowDimensions, View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import AppText from './AppText';

/** In a narrower window, four figures fit on one line only in a smaller size. */
const FULL_SIZE_MIN_WINDOW_WIDTH = 390;

interface Stat {
  value: string;
  label: string;
  color?: ColorName;
}

export default function StatRow({ stats }: { stats: Stat[] }) {
  const isCompact = useWindowDimensions().width < FULL_SIZE_MIN_WINDOW_WIDTH;
  return (
    <View className="flex-row flex-wrap justify-between gap-x-1 gap-y-2">
      {stats.map(({ value, label, color }) => (
        <View key={label} accessible>
          <AppText variant={isCompact ? 'heading' : 'figureSmall'} color={color} isScaleLimited>
            {value}
          </AppText>
          <AppText variant="caption" color="muted" isScaleLimited>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
