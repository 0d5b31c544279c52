import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import type { WritableTable } from '../../domain/tables';
import { useRowOperation } from '../../hooks/useRows';
import { ERROR_MESSAGES } from '../../utils/errorMessages';

interface UnsentChangeBannerProps {
  table: WritableTable;
  rowId: string;
}

/** Says that the row on screen is not the server's version. It renders nothing once the row is synced. */
export default function UnsentChangeBanner({ table, rowId }: UnsentChangeBannerProps) {
  const navigation = useNavigation();
  const operation = useRowOperation(table, rowId);
  if (!operation) {
    return null;
  }
  if (operation.errorCode === null) {
    return (
      <Banner
        tone="info"
        icon={CloudUpload}
        title="En attente d’envoi."
        message="Ce changement ne s’applique pas encore aux autres téléphones."
      />
    );
  }
  return (
    <Banner
      tone="danger"
      icon={CloudAlert}
      title="Envoi refusé."
      message={ERROR_MESSAGES[operation.errorCode]}
    >
      <Button
        label="Ouvrir la file d’attente"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('SyncQueue')}
      />
    </Banner>
  );
}
