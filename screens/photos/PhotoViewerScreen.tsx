import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/IconButton';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import type { ScreenProps } from '../../navigation/types';
import { colors, layout } from '../../theme/tokens';
import PhotoUnavailable from './PhotoUnavailable';
import ZoomableImage from './ZoomableImage';

export default function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const insets = useSafeAreaInsets();
  const { uri, error, refetch } = usePhotoUri(route.params.photoKey, 'full');
  return (
    <View className="flex-1 items-center justify-center bg-ink p-5">
      <StatusBar barStyle="light-content" />
      {uri ? <ZoomableImage uri={uri} /> : null}
      {error && <PhotoUnavailable error={error} onRetry={refetch} />}
      {!uri && !error && (
        <ActivityIndicator aria-label="Chargement de la photo" color={colors.surface} />
      )}
      <View
        className="absolute"
        style={{ top: insets.top + layout.gap, left: insets.left + layout.gutter }}
      >
        <IconButton icon={X} label="Fermer la photo" onPress={navigation.goBack} />
      </View>
    </View>
  );
}
