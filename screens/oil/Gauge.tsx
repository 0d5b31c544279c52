import clsx from 'clsx';
import { View } from 'react-native';

interface GaugeProps {
  /** Each segment's width is proportional to its size. */
  segments: { size: number; backgroundClass: string }[];
  /** The marker's position from 0 to 1. null dims the gauge and omits the marker. */
  ratio: number | null;
}

export default function Gauge({ segments, ratio }: GaugeProps) {
  return (
    <View className="h-5 justify-center">
      <View className={clsx('h-2.5 flex-row gap-[3px]', ratio === null && 'opacity-40')}>
        {segments.map(({ size, backgroundClass }) => (
          <View
            key={backgroundClass}
            className={clsx('rounded-full', backgroundClass)}
            style={{ flexGrow: size }}
          />
        ))}
      </View>
      {ratio !== null && (
        <View
          className="absolute -ml-2.5 h-5 w-5 rounded-full border-4 border-ink bg-surface"
          style={{ left: `${ratio * 100}%` }}
        />
      )}
    </View>
  );
}
