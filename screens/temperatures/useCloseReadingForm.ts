import { StackActions, useNavigation } from '@react-navigation/native';
import { showToast } from '../../components/ToastHost';
import { getAnomalyId } from '../../domain/anomaly';
import { formatTemperature } from '../../domain/frenchFormat';
import type { TempReading } from '../../services/api/types';

/** Returns a function that leaves the keypad after a save. A new alert asks for its corrective action. */
export function useCloseReadingForm(): (
  reading: TempReading,
  previousVersion?: TempReading,
) => void {
  const navigation = useNavigation();
  return (reading, previousVersion) => {
    if (reading.status === 'alert' && previousVersion?.status !== 'alert') {
      const anomalyIds = [getAnomalyId('temperature', reading.id)];
      navigation.dispatch(StackActions.replace('CorrectiveAction', { anomalyIds }));
    } else {
      showToast(`Relevé enregistré : ${formatTemperature(reading.tempC)}`);
      navigation.goBack();
    }
  };
}
