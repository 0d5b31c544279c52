import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { formatCount } from '../../domain/frenchFormat';
import type { EquipmentOverview } from '../../services/selectors/temperatures';
import NamedReadingRow from './NamedReadingRow';
import { STATUS_BADGES } from './statusBadges';

interface RoundSummaryProps {
  title: string;
  items: EquipmentOverview[];
  onResume: () => void;
}

function getOutcome(
  items: EquipmentOverview[],
  unreadCount: number,
): ComponentProps<typeof EmptyState> {
  if (items.length === 0) {
    return {
      icon: Moon,
      tone: 'neutral',
      title: 'Aucune tournée en cours',
      message: 'Aucun relevé n’est attendu pour le moment.',
    };
  }
  if (unreadCount > 0) {
    return {
      icon: Clock,
      tone: 'warning',
      title: 'Tournée incomplète',
      message: `Il reste ${formatCount(unreadCount, 'équipement')} à relever.`,
    };
  }
  const title = 'Tournée terminée';
  const readLabel = formatCount(items.length, 'relevé');
  const alertCount = items.filter(item => item.status === 'alert').length;
  return alertCount > 0
    ? {
        icon: TriangleAlert,
        tone: 'danger',
        title,
        message: `${readLabel}, ${formatCount(alertCount, 'alerte')}.`,
      }
    : { icon: CircleCheck, tone: 'success', title, message: `${readLabel}, aucune alerte.` };
}

export default function RoundSummary({ title, items, onResume }: RoundSummaryProps) {
  const navigation = useNavigation();
  const unreadItems = items.filter(item => !item.currentReading);
  const readings = items.flatMap(item => item.currentReading ?? []);
  const isComplete = unreadItems.length === 0;
  return (
    <Screen
      header={<StackHeader isForm title={title} />}
      footer={
        <>
          {!isComplete && <Button label="Reprendre la tournée" onPress={onResume} />}
          <Button
            label={isComplete ? 'Terminer' : 'Finir plus tard'}
            variant={isComplete ? 'primary' : 'secondary'}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <View className={items.length === 0 ? 'grow' : '-mb-5 -mt-7'}>
        <EmptyState {...getOutcome(items, unreadItems.length)} />
      </View>
      <RowGroup>
        {unreadItems.map(({ equipment }) => (
          <ListRow
            key={equipment.id}
            title={equipment.name}
            trailing={<Badge {...STATUS_BADGES.due} />}
          />
        ))}
        {readings.map(reading => (
          <NamedReadingRow key={reading.id} reading={reading} />
        ))}
      </RowGroup>
    </Screen>
  );
}
