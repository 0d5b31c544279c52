import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import IconButton from '../../components/IconButton';
import type { FormDraft } from '../../hooks/form/useFormDraft';
import { usePhotoCapture } from '../../hooks/photos/usePhotoCapture';
import AttachedPhoto from './AttachedPhoto';
import CaptureFailureBanner from './CaptureFailureBanner';

interface PhotoFieldProps {
  photoKey: string | null;
  onChange: (photoKey: string | null) => void;
  /** The result of useFormDraft for the enclosing form. */
  draft?: FormDraft;
  /** Opens the camera without a tap, when it becomes true. */
  opensCamera?: boolean;
}

/** Takes or chooses a photo. The upload starts by itself once a record with its photoKey is saved. */
export default function PhotoField({ photoKey, onChange, draft, opensCamera }: PhotoFieldProps) {
  const { capturePhoto, isPending, failure, errorMessage } = usePhotoCapture(onChange, draft);
  const openCamera = () => capturePhoto('camera');
  const openGallery = () => capturePhoto('gallery');

  const handleCameraRequest = useEffectEvent(openCamera);
  useEffect(() => {
    if (opensCamera) {
      handleCameraRequest();
    }
  }, [opensCamera]);

  return (
    <View className="gap-2">
      {/* Under the button, a banner could be out of view. */}
      {failure && <CaptureFailureBanner failure={failure} onOpenGallery={openGallery} />}
      <ErrorBanner message={errorMessage} />
      {photoKey ? (
        <AttachedPhoto photoKey={photoKey} onRetake={openCamera} onRemove={() => onChange(null)} />
      ) : (
        <View className="flex-row items-center gap-2">
          <Button
            label="Ajouter une photo"
            icon={Camera}
            variant="dashed"
            isCompact
            isLoading={isPending}
            className="flex-1"
            onPress={openCamera}
          />
          <IconButton icon={Images} label="Choisir dans la galerie" onPress={openGallery} />
        </View>
      )}
    </View>
  );
}
