import FileX from 'lucide-react-native/icons/file-x';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { formatCount } from '../../domain/frenchFormat';
import { useQueueCommands } from '../../hooks/settings/useSyncQueue';
import { useSyncState } from '../../hooks/useSyncStatus';
import type { Discardable } from './QueueRow';

interface CorruptOperationsBannerProps {
  onDiscard: (item: Discardable) => void;
}

export default function CorruptOperationsBanner({ onDiscard }: CorruptOperationsBannerProps) {
  const corruptCount = useSyncState(state => state.corruptOperationIds.length);
  const { discardCorruptOperations } = useQueueCommands();
  if (corruptCount === 0) {
    return null;
  }
  const corruptOperations: Discardable = {
    getDiscardWarning: () => 'Les données illisibles seront effacées de ce téléphone.',
    discardItem: discardCorruptOperations,
  };
  return (
    <Banner
      tone="danger"
      icon={FileX}
      title={`${formatCount(corruptCount, 'saisie illisible', 'saisies illisibles')} sur ce téléphone.`}
      message="L’envoi est impossible. Vérifiez vos dernières saisies."
    >
      <Button
        label="Abandonner"
        variant="secondary"
        isCompact
        onPress={() => onDiscard(corruptOperations)}
      />
    </Banner>
  );
}
