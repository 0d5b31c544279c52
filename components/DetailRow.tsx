import { View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import AppText from './AppText';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** A label and its value, for a RowGroup. A long value wraps under the label. */
export default function DetailRow({ label, value, valueColor }: DetailRowProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-0.5 py-3.5">
      <AppText color="muted">{label}</AppText>
      <AppText font="semibold" color={valueColor} className="max-w-full">
        {value}
      </AppText>
    </View>
  );
}
