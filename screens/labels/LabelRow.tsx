import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import { formatDate, NBSP } from '../../domain/frenchFormat';
import { usePhotoUpload } from '../../hooks/photos/usePhotoUploads';
import { useRowOperation } from '../../hooks/useRows';
import type { LabelPhoto } from '../../services/api/types';
import PhotoThumbnail from '../photos/PhotoThumbnail';
import UploadBadge from '../photos/UploadBadge';
import RecordMarks from '../records/RecordMarks';

function LabelRow({ label }: { label: LabelPhoto }) {
  const navigation = useNavigation();
  const uploadState = usePhotoUpload(label.photoKey)?.state ?? label.uploadState;
  const isRowUnsent = useRowOperation('labelPhotos', label.id) !== undefined;
  // The mark of an unsent row also stands for its pending photo.
  const hasUploadBadge = uploadState === 'failed' || (uploadState === 'pending' && !isRowUnsent);
  return (
    <ListRow
      leading={<PhotoThumbnail photoKey={label.photoKey} />}
      title={label.product}
      subtitle={`Produit le ${formatDate(label.producedOn)}`}
      onPress={() => navigation.navigate('LabelDetail', { labelId: label.id })}
    >
      {/* Separate texts, so that a lot moves to the next line whole and not at its hyphen. */}
      <View className="flex-row flex-wrap gap-x-2">
        <AppText variant="caption" font="medium">{`DLC${NBSP}${formatDate(label.useBy)}`}</AppText>
        {label.lot ? (
          <AppText variant="caption" font="medium">{`Lot${NBSP}${label.lot}`}</AppText>
        ) : null}
      </View>
      {hasUploadBadge && <UploadBadge state={uploadState} className="mt-1 self-start" />}
      <RecordMarks table="labelPhotos" record={label} />
    </ListRow>
  );
}

export default memo(LabelRow);
