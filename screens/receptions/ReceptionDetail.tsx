import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import { getAnomalyId } from '../../domain/anomaly';
import { formatDateTime } from '../../domain/frenchFormat';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useSupplierName } from '../../hooks/traceability/useSuppliers';
import { useUserNames } from '../../hooks/useUsers';
import type { Reception } from '../../services/api/types';
import AnomalyLink from '../anomalies/AnomalyLink';
import PhotoPreview from '../photos/PhotoPreview';
import RecordDetail from '../records/RecordDetail';
import ReceivedItems from './ReceivedItems';
import ReceptionSummaryCard from './ReceptionSummaryCard';

export default function ReceptionDetail({ reception }: { reception: Reception }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const getUserName = useUserNames();
  const { id, supplierId, packagingOk, vehicleOk, notePhotoKey } = reception;
  const supplierName = useSupplierName(supplierId);
  return (
    <RecordDetail
      table="receptions"
      record={reception}
      title="Réception"
      subtitle={formatDateTime(reception.receivedAt, timeZone)}
      onEdit={editReason => navigation.navigate('ReceptionForm', { receptionId: id, editReason })}
    >
      <ReceptionSummaryCard reception={reception} />
      <AnomalyLink anomalyId={getAnomalyId('reception', id)} />
      <RowGroup>
        <ListRow
          icon={Store}
          tone="warning"
          title={supplierName}
          subtitle="Fournisseur"
          onPress={() => navigation.navigate('SupplierDetail', { supplierId })}
        />
        <DetailRow
          label="Emballage"
          value={packagingOk ? 'Intact' : 'Abîmé'}
          valueColor={packagingOk ? 'ink' : 'danger'}
        />
        <DetailRow
          label="Véhicule"
          value={vehicleOk ? 'Propre' : 'Sale'}
          valueColor={vehicleOk ? 'ink' : 'danger'}
        />
        <DetailRow label="Contrôlée par" value={getUserName(reception.userId)} />
      </RowGroup>
      <SectionHeader title="Produits" />
      <ReceivedItems reception={reception} />
      {notePhotoKey !== null && (
        <>
          <SectionHeader title="Bon de livraison" />
          <PhotoPreview photoKey={notePhotoKey} label="Photo du bon de livraison" />
        </>
      )}
    </RecordDetail>
  );
}
