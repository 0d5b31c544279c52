import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { formatCount } from '../../domain/frenchFormat';
import { useAppServices } from '../../hooks/useServices';
import { usePullToRefresh, useSyncState } from '../../hooks/useSyncStatus';
import { colors } from '../../theme/tokens';
import { getErrorMessage } from '../../utils/errorMessages';

export default function FirstSyncScreen() {
  const { session } = useAppServices();
  const { isRefreshing, onRefresh } = usePullToRefresh();
  const pulledRowCount = useSyncState(state => state.pulledRowCount);
  const hasUnreadableRows = useSyncState(state => state.hasUnreadableRows);
  const lastError = useSyncState(state => state.lastError);

  return (
    <Screen>
      {hasUnreadableRows && (
        <View className="mt-4">
          <Banner
            tone="warning"
            icon={TriangleAlert}
            message="Des données de ce téléphone sont illisibles et doivent être téléchargées à nouveau. Vos saisies en attente sont conservées."
          />
        </View>
      )}
      {lastError ? (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title="Téléchargement interrompu"
          message={`${getErrorMessage(lastError)} Le téléchargement reprendra là où il s’est arrêté.`}
        >
          <Button label="Reprendre" isLoading={isRefreshing} onPress={onRefresh} />
          <Button label="Se déconnecter" variant="text" onPress={() => session.signOut()} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={CloudDownload}
          title="Préparation de vos registres"
          message="Tout l’historique est copié sur ce téléphone pour rester consultable sans réseau."
        >
          <ActivityIndicator
            aria-label="Téléchargement en cours"
            size="large"
            color={colors.primary}
          />
          {pulledRowCount > 0 && (
            <AppText variant="strong" color="primary" className="text-center">
              {formatCount(pulledRowCount, 'saisie reçue', 'saisies reçues')}
            </AppText>
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
