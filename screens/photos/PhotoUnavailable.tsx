import ImageOff from 'lucide-react-native/icons/image-off';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import { RequestError } from '../../services/api/RequestError';
import { getErrorMessage } from '../../utils/errorMessages';

interface PhotoUnavailableProps {
  error: unknown;
  onRetry: () => void;
}

export default function PhotoUnavailable({ error, onRetry }: PhotoUnavailableProps) {
  const isNotUploaded = error instanceof RequestError && error.errorCode === 'NOT_FOUND';
  return (
    <View className="items-center gap-2 rounded-card bg-subtle p-6">
      <Icon icon={ImageOff} color="muted" size={32} strokeWidth={1.75} />
      <AppText variant="strong" className="text-center">
        Cette photo n’est pas sur ce téléphone
      </AppText>
      <AppText color="muted" className="text-center">
        {isNotUploaded
          ? 'Le téléphone qui l’a prise ne l’a pas encore envoyée.'
          : getErrorMessage(error)}
      </AppText>
      <Button label="Recharger la photo" variant="secondary" className="mt-1" onPress={onRetry} />
    </View>
  );
}
