import clsx from 'clsx';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import type { DisplayedItem } from '../../services/selectors/cleaningResults';
import { tones } from '../../theme/tones';
import CheckCircle from './CheckCircle';
import { getItemAppearance } from './cleaningAppearance';

export default function StatusCircle({ item }: { item: DisplayedItem }) {
  if (item.isPending || item.status === 'done') {
    return <CheckCircle isChecked={item.status === 'done'} />;
  }
  const { tone, icon } = getItemAppearance(item);
  return (
    <View
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        tones[tone].backgroundClass,
      )}
    >
      <Icon icon={icon} color={tones[tone].color} size={22} strokeWidth={2.5} />
    </View>
  );
}
