import partition from 'lodash/partition';
import CheckCheck from 'lucide-react-native/icons/check-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import ListScreen from '../../components/ListScreen';
import StackHeader from '../../components/StackHeader';
import { useCommand } from '../../hooks/useCommand';
import { useDevice } from '../../hooks/useServices';
import { useQueueCommands, useUnsentSummary } from '../../hooks/settings/useSyncQueue';
import { usePullToRefresh, useSyncState } from '../../hooks/useSyncStatus';
import CorruptOperationsBanner from './CorruptOperationsBanner';
import QueueRow, { type Discardable } from './QueueRow';
import SyncStatusCard from './SyncStatusCard';
import { useQueueItems } from './useQueueItems';

export default function SyncQueueScreen() {
  const { dialogs } = useDevice();
  const unsentSummary = useUnsentSummary();
  const [pendingItems, failedItems] = partition(useQueueItems(), item => item.cause === null);
  const hasCorruptOperations = useSyncState(state => state.corruptOperationIds.length > 0);
  const retry = useCommand(useQueueCommands().retryAll);
  const discard = useCommand(async (item: Discardable) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Abandonner cet envoi ?',
      message: item.getDiscardWarning(),
      confirmLabel: 'Abandonner',
      cancelLabel: 'Conserver',
      isDestructive: true,
    });
    if (isConfirmed) {
      await item.discardItem();
    }
  });

  return (
    <ListScreen
      header={<StackHeader title="File d’attente" subtitle={unsentSummary ?? undefined} />}
      footer={
        <>
          <ErrorBanner message={retry.errorMessage ?? discard.errorMessage} />
          <Button
            label={failedItems.length > 0 ? 'Tout réessayer' : 'Synchroniser'}
            icon={RefreshCw}
            isLoading={retry.isPending}
            onPress={retry.runCommand}
          />
        </>
      }
      refresh={usePullToRefresh()}
      items={[...failedItems, ...pendingItems]}
      getKey={item => item.id}
      getSectionTitle={item => (item.cause === null ? 'À envoyer' : 'En échec')}
      renderRow={item => <QueueRow item={item} onDiscard={discard.runCommand} />}
      placeholder={
        !hasCorruptOperations && (
          <EmptyState
            icon={CheckCheck}
            tone="success"
            title="Tout est envoyé"
            message="Vos saisies et vos photos sont sauvegardées sur le serveur."
          />
        )
      }
    >
      <SyncStatusCard />
      <CorruptOperationsBanner onDiscard={discard.runCommand} />
    </ListScreen>
  );
}
