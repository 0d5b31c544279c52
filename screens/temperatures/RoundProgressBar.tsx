import clsx from 'clsx';
import { View } from 'react-native';
import type { EquipmentOverview } from '../../services/selectors/temperatures';

const SEGMENT_CLASSES = { ok: 'bg-primary', alert: 'bg-danger', unread: 'bg-border' };

interface RoundProgressBarProps {
  items: EquipmentOverview[];
  currentIndex: number;
}

export default function RoundProgressBar({ items, currentIndex }: RoundProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Équipements relevés"
      aria-valuemin={0}
      aria-valuemax={items.length}
      aria-valuenow={items.filter(item => item.currentReading).length}
      className="mt-2.5 flex-row gap-1"
    >
      {items.map(({ equipment, currentReading }, index) => (
        <View
          key={equipment.id}
          className={clsx(
            'h-[5px] flex-1 rounded-full',
            index === currentIndex
              ? 'bg-accent'
              : SEGMENT_CLASSES[currentReading?.status ?? 'unread'],
          )}
        />
      ))}
    </View>
  );
}
