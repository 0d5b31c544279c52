import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import type { WritableTable } from '../../domain/tables';
import { useRowOperation } from '../../hooks/useRows';
import { ERROR_MESSAGES } from '../../utils/errorMessages';

interface RefusedOperationBannerProps {
  table: WritableTable;
  recordId: string;
  /** Called before the queue opens, so that an enclosing sheet can close. */
  onOpenQueue?: () => void;
}

/** Says why the server refused a change to the record. It renders nothing otherwise. */
export default function RefusedOperationBanner({
  table,
  recordId,
  onOpenQueue,
}: RefusedOperationBannerProps) {
  const navigation = useNavigation();
  const errorCode = useRowOperation(table, recordId)?.errorCode;

  function openQueue(): void {
    onOpenQueue?.();
    navigation.navigate('SyncQueue');
  }

  if (!errorCode) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={CloudAlert}
      title="Envoi refusé."
      message={ERROR_MESSAGES[errorCode]}
    >
      <Button label="Ouvrir la file d’attente" variant="secondary" isCompact onPress={openQueue} />
    </Banner>
  );
}
