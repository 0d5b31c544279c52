import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import { useDevice } from '../../hooks/useServices';
import type { CaptureFailure } from '../../services/photos/CapturedPhotos';

interface CaptureFailureBannerProps {
  failure: CaptureFailure;
  onOpenGallery: () => void;
}

export default function CaptureFailureBanner({
  failure,
  onOpenGallery,
}: CaptureFailureBannerProps) {
  const device = useDevice();
  if (failure === 'not_stored') {
    return (
      <ErrorBanner message="Photo non enregistrée : ce fichier n’est pas une image, ou le téléphone manque d’espace." />
    );
  }
  const isDenied = failure === 'denied';
  return (
    <Banner
      tone="warning"
      icon={CameraOff}
      title={isDenied ? 'Accès à l’appareil photo refusé.' : 'Appareil photo indisponible.'}
      message={
        isDenied
          ? 'Autorisez-le, ou choisissez une photo déjà prise.'
          : 'Choisissez une photo déjà prise.'
      }
    >
      <Button
        label="Ouvrir la galerie"
        icon={Images}
        variant="secondary"
        isCompact
        onPress={onOpenGallery}
      />
      {isDenied && (
        <Button
          label="Ouvrir les réglages"
          icon={Settings}
          variant="secondary"
          isCompact
          onPress={() => device.openSystemSettings()}
        />
      )}
    </Banner>
  );
}
