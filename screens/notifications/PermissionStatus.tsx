import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useNotificationPermissions } from '../../hooks/notifications/useNotificationPermissions';
import { useDevice } from '../../hooks/useServices';
import PermissionRequestCard from './PermissionRequestCard';

export default function PermissionStatus() {
  const device = useDevice();
  const { permission, hasExactAlarms, request } = useNotificationPermissions();

  if (permission === undefined) {
    return null;
  }
  if (permission === 'requestable') {
    return <PermissionRequestCard request={request} />;
  }
  if (permission === 'blocked') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title="Notifications bloquées sur ce téléphone."
        message="Toutes les alertes restent visibles sur l’accueil."
      >
        <Button
          label="Ouvrir les réglages du téléphone"
          variant="secondary"
          isCompact
          onPress={() => device.openSystemSettings()}
        />
      </Banner>
    );
  }
  if (!hasExactAlarms) {
    return (
      <Banner
        tone="warning"
        icon={AlarmClock}
        title="Les rappels peuvent arriver en retard."
        message="Autorisez les alarmes pour les recevoir à l’heure."
      >
        <Button
          label="Autoriser les alarmes"
          variant="secondary"
          isCompact
          onPress={() => device.notifications.openAlarmSettings()}
        />
      </Banner>
    );
  }
  return <Banner tone="success" icon={BellRing} message="Notifications autorisées" />;
}
