import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { showToast, type ToastOptions } from '../../components/ToastHost';
import type { RootStackParamList } from '../../navigation/types';
import { useDevice } from '../useServices';

/** Returns the responses to a save: a haptic, then a toast or the corrective action sheet. */
export function useSaveFeedback() {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { haptics } = useDevice();

  /** Omit message when the screen itself shows the result. */
  function showSuccess(message?: string, options?: ToastOptions): void {
    haptics.triggerFeedback('success');
    if (message) {
      showToast(message, options);
    }
  }

  function showAnomaly(anomalyId: string): void {
    haptics.triggerFeedback('alert');
    navigation.navigate('CorrectiveAction', { anomalyIds: [anomalyId] });
  }

  function closeWithSuccess(message: string): void {
    showSuccess(message);
    navigation.goBack();
  }

  function closeWithAnomaly(anomalyId: string): void {
    haptics.triggerFeedback('alert');
    navigation.replace('CorrectiveAction', { anomalyIds: [anomalyId] });
  }

  return { showSuccess, showAnomaly, closeWithSuccess, closeWithAnomaly };
}
