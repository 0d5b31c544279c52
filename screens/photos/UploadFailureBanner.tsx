import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import { useCommand } from '../../hooks/useCommand';
import { usePhotoUploads, type PhotoUpload } from '../../hooks/photos/usePhotoUploads';

export default function UploadFailureBanner({ upload }: { upload: PhotoUpload }) {
  const { runCommand, errorMessage } = useCommand(usePhotoUploads().retryUpload);
  if (!upload.cause) {
    return <ErrorBanner message={errorMessage} />;
  }
  return (
    <Banner tone="danger" icon={CloudAlert} title="L’envoi a échoué." message={upload.cause}>
      <Button
        label="Renvoyer la photo"
        variant="secondary"
        isCompact
        onPress={() => runCommand(upload.photoKey)}
      />
    </Banner>
  );
}
