import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconSquare from '../../components/IconSquare';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { useSyncState, useSyncStatus } from '../../hooks/useSyncStatus';
import { formatRelativeTime } from '../../utils/dateLabels';
import { getErrorMessage } from '../../utils/errorMessages';
import { SYNC_STATUS_STYLES } from './syncStatusStyles';

const OFFLINE_MESSAGE =
  'Vos saisies sont gardées sur ce téléphone et partiront au retour du réseau.';

export default function SyncStatusCard() {
  const { icon, tone, label } = SYNC_STATUS_STYLES[useSyncStatus().status];
  const isOnline = useSyncState(state => state.isOnline);
  const lastError = useSyncState(state => state.lastError);
  const lastSyncAt = useSyncState(state => state.lastSyncAt);
  const now = useNow();
  const timeZone = useTimeZone();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconSquare icon={icon} tone={tone} />
        <View className="flex-1">
          <AppText variant="heading">{label}</AppText>
          {lastSyncAt !== null && (
            <AppText variant="caption" color="muted">
              {`Dernière synchronisation ${formatRelativeTime(lastSyncAt, now, timeZone)}`}
            </AppText>
          )}
        </View>
      </View>
      {(!isOnline || lastError !== null) && (
        <AppText color="muted">{isOnline ? getErrorMessage(lastError) : OFFLINE_MESSAGE}</AppText>
      )}
    </Card>
  );
}
