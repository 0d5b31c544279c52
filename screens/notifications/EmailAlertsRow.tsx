import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ActivityIndicator, View } from 'react-native';
import ErrorBanner from '../../components/ErrorBanner';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import SwitchRow from '../../components/SwitchRow';
import { useEmailAlerts } from '../../hooks/notifications/useEmailAlerts';
import { useCurrentUser } from '../../hooks/useUsers';
import { colors } from '../../theme/tokens';
import { getErrorMessage } from '../../utils/errorMessages';

const LABEL = 'Anomalies par e-mail';

export default function EmailAlertsRow() {
  const { email } = useCurrentUser();
  const { query, update } = useEmailAlerts();

  if (query.isError) {
    return (
      <ListRow
        title={LABEL}
        subtitle={getErrorMessage(query.error)}
        subtitleColor="warning"
        trailing={<IconButton icon={RefreshCw} label="Réessayer" isFlat onPress={query.refetch} />}
      />
    );
  }
  if (query.isPending) {
    return (
      <ListRow
        title={LABEL}
        trailing={<ActivityIndicator aria-label="Chargement" color={colors.primary} />}
      />
    );
  }
  const { isEmailAvailable, isEmailEnabled } = query.data;
  return (
    <View className={update.errorMessage ? 'pb-4' : undefined}>
      <SwitchRow
        label={LABEL}
        description={
          isEmailAvailable
            ? `Envoyées à ${email}, même quand Impec est fermé`
            : 'L’envoi d’e-mails n’est pas activé sur votre serveur'
        }
        value={isEmailAvailable && isEmailEnabled}
        isDisabled={!isEmailAvailable || update.isPending}
        onChange={value => update.runCommand({ isEmailEnabled: value })}
      />
      <ErrorBanner message={update.errorMessage} />
    </View>
  );
}
