import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Banner from '../../components/Banner';
import type { WritableTable } from '../../domain/tables';
import { useRowOperation } from '../../hooks/useRows';
import RefusedOperationBanner from '../records/RefusedOperationBanner';

interface UnsentChangeBannerProps {
  table: WritableTable;
  rowId: string;
}

/** Says that the row on screen is not the server's version. It renders nothing once the row is synced. */
export default function UnsentChangeBanner({ table, rowId }: UnsentChangeBannerProps) {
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
  return <RefusedOperationBanner table={table} recordId={rowId} />;
}
