import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ListRow from '../../components/ListRow';
import { useNotificationPermissions } from '../../hooks/notifications/useNotificationPermissions';

export default function NotificationSettingsRow() {
  const navigation = useNavigation();
  const { permission } = useNotificationPermissions();
  const isDisabled = permission === 'requestable' || permission === 'blocked';
  return (
    <ListRow
      icon={isDisabled ? BellOff : Bell}
      tone="warning"
      title="Notifications"
      subtitle={isDisabled ? 'Désactivées sur ce téléphone' : 'Alertes et rappels'}
      subtitleColor={isDisabled ? 'warning' : 'muted'}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
