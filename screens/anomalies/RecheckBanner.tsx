import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import type { Instant } from '../../domain/businessDay';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { formatRelativeTime } from '../../utils/dateLabels';

interface RecheckBannerProps {
  equipmentId: string;
  dueAt: Instant;
}

export default function RecheckBanner({ equipmentId, dueAt }: RecheckBannerProps) {
  const navigation = useNavigation();
  const now = useNow();
  const dueTime = formatRelativeTime(dueAt, now, useTimeZone());
  const isDue = now >= dueAt;
  return (
    <Banner
      tone={isDue ? 'warning' : 'info'}
      icon={Bell}
      title={isDue ? 'Recontrôle à faire.' : 'Recontrôle à venir.'}
      message={isDue ? `Il était prévu ${dueTime}.` : `Il est prévu ${dueTime}.`}
    >
      <Button
        isCompact
        variant="secondary"
        icon={Thermometer}
        label="Recontrôler"
        onPress={() => navigation.navigate('ReadingEntry', { equipmentId })}
      />
    </Banner>
  );
}
