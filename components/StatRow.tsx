import { View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import AppText from './AppText';

interface Stat {
  value: string;
  label: string;
  color?: ColorName;
}

export default function StatRow({ stats }: { stats: Stat[] }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
      {stats.map(({ value, label, color }) => (
        <View key={label} accessible>
          <AppText variant="figureSmall" color={color}>
            {value}
          </AppText>
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
