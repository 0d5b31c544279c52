import { useNavigation } from '@react-navigation/native';
import Barcode from 'lucide-react-native/icons/barcode';
import Tag from 'lucide-react-native/icons/tag';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { countDaysBetween } from '../../domain/businessDay';
import { formatDate, formatDateTime } from '../../domain/frenchFormat';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useUserNames } from '../../hooks/useUsers';
import type { LabelPhoto } from '../../services/api/types';
import PhotoPreview from '../photos/PhotoPreview';
import RecordDetail from '../records/RecordDetail';
import RecordMarks from '../records/RecordMarks';

export default function LabelDetail({ label }: { label: LabelPhoto }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const getUserName = useUserNames();
  const { product, producedOn, useBy, lot } = label;
  return (
    <RecordDetail
      table="labelPhotos"
      record={label}
      title="Étiquette"
      subtitle={formatDateTime(label.createdAt, timeZone)}
      onEdit={editReason => navigation.navigate('LabelForm', { labelId: label.id, editReason })}
    >
      <PhotoPreview photoKey={label.photoKey} label="Photo de l’étiquette" />
      <RowGroup>
        <ListRow icon={Tag} tone="success" title={product}>
          <RecordMarks hasRefusalBanner table="labelPhotos" record={label} />
        </ListRow>
        <DetailRow label="Date de production" value={formatDate(producedOn)} />
        <DetailRow
          label="DLC"
          value={`${formatDate(useBy)} · J+${countDaysBetween(producedOn, useBy)}`}
        />
        <DetailRow label="Saisie par" value={getUserName(label.userId)} />
      </RowGroup>
      {lot ? (
        <RowGroup>
          <ListRow
            icon={Barcode}
            tone="info"
            title={`Lot ${lot}`}
            subtitle="Réceptions et étiquettes de ce lot"
            onPress={() => navigation.navigate('Lot', { lot })}
          />
        </RowGroup>
      ) : null}
    </RecordDetail>
  );
}
