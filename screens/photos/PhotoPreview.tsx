import { useNavigation } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { ActivityIndicator, Image, Pressable, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import { usePhotoUpload } from '../../hooks/photos/usePhotoUploads';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import { colors, shadows } from '../../theme/tokens';
import PhotoUnavailable from './PhotoUnavailable';
import UploadBadge from './UploadBadge';
import UploadFailureBanner from './UploadFailureBanner';

interface PhotoPreviewProps {
  photoKey: string;
  /** Describes the photo to screen readers. */
  label: string;
}

/** The full-size photo of a saved record, with its upload state. A tap opens the viewer. */
export default function PhotoPreview({ photoKey, label }: PhotoPreviewProps) {
  const navigation = useNavigation();
  const { uri, error, refetch } = usePhotoUri(photoKey, 'full');
  const upload = usePhotoUpload(photoKey);

  if (error) {
    return <PhotoUnavailable error={error} onRetry={refetch} />;
  }
  if (!uri) {
    return (
      <View className="aspect-[4/3] justify-center rounded-card bg-subtle">
        <ActivityIndicator aria-label="Chargement de la photo" color={colors.primary} />
      </View>
    );
  }
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint="Agrandit la photo"
        onPress={() => navigation.navigate('PhotoViewer', { photoKey })}
        style={shadows.card}
        className="rounded-card bg-surface active:opacity-70"
      >
        <View className="aspect-[4/3] overflow-hidden rounded-t-card bg-subtle">
          <Image
            source={{ uri }}
            alt={label}
            aria-label={label}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View className="flex-row items-center justify-between px-4 py-3">
          <UploadBadge state={upload?.state ?? 'uploaded'} />
          <Icon icon={Maximize} color="muted" size={18} />
        </View>
      </Pressable>
      {upload && <UploadFailureBanner upload={upload} />}
    </>
  );
}
