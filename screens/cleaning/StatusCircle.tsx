import clsx from 'clsx';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import CheckCircle from '../../components/CheckCircle';
import Icon from '../../components/Icon';
import { useNowSelector } from '../../hooks/useNow';
import { canTickItem, type DisplayedItem } from '../../services/selectors/cleaningResults';
import { tones } from '../../theme/tones';
import { getItemAppearance } from './cleaningAppearance';

const CIRCLE_CLASS = 'h-11 w-11 items-center justify-center rounded-full';

export default function StatusCircle({ item }: { item: DisplayedItem }) {
  const canTick = useNowSelector(now => canTickItem(item, now));
  if (canTick || item.status === 'done') {
    return <CheckCircle isChecked={item.status === 'done'} />;
  }
  if (item.isPending) {
    return (
      <View className={clsx(CIRCLE_CLASS, 'border-2 border-border')}>
        <Icon icon={Clock} color="outline" size={18} />
      </View>
    );
  }
  const { tone, icon } = getItemAppearance(item);
  return (
    <View className={clsx(CIRCLE_CLASS, tones[tone].backgroundClass)}>
      <Icon icon={icon} color={tones[tone].color} size={22} strokeWidth={2.5} />
    </View>
  );
}
