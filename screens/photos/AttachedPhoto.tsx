import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import PhotoThumbnail from './PhotoThumbnail';

interface AttachedPhotoProps {
  photoKey: string;
  onRetake: () => void;
  onRemove: () => void;
}

export default function AttachedPhoto({ photoKey, onRetake, onRemove }: AttachedPhotoProps) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center rounded-card border border-border bg-surface p-2">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('PhotoViewer', { photoKey })}
        className="flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <PhotoThumbnail photoKey={photoKey} />
        <View className="flex-1">
          <AppText variant="strong">Photo ajoutée</AppText>
          <AppText variant="caption" color="muted">
            Agrandir
          </AppText>
        </View>
      </Pressable>
      <IconButton isFlat icon={Camera} label="Reprendre la photo" onPress={onRetake} />
      <IconButton isFlat icon={Trash} label="Retirer la photo" onPress={onRemove} />
    </View>
  );
}
