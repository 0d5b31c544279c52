import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { showToast } from '../components/ToastHost';
import type { RootStackParamList } from '../navigation/types';
import { useDevice } from './useServices';

/** The two ways in which a record's form closes after its save. */
export function useSaveFeedback() {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { haptics } = useDevice();

  function closeWithSuccess(message: string): void {
    haptics.triggerFeedback('success');
    showToast(message);
    navigation.goBack();
  }

  function closeWithAnomaly(anomalyId: string): void {
    haptics.triggerFeedback('alert');
    navigation.replace('CorrectiveAction', { anomalyIds: [anomalyId] });
  }

  return { closeWithSuccess, closeWithAnomaly };
}
