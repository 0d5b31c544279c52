import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';

/** A decorative square for a row. The row supplies the label and the press. */
export default function PhotoThumbnail({ photoKey }: { photoKey: string }) {
  const { uri, error } = usePhotoUri(photoKey, 'thumbnail');
  return (
    <View
      aria-hidden
      className="h-14 w-14 items-center justify-center overflow-hidden rounded-input bg-subtle"
    >
      {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
      {error && <Icon icon={ImageOff} color="outline" size={22} />}
    </View>
  );
}
