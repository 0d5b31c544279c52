import { getAnomalyId } from '../../domain/anomaly';
import { formatTemperature } from '../../domain/frenchFormat';
import type { TempReading } from '../../services/api/types';
import { useSaveFeedback } from '../form/useSaveFeedback';

/** Returns a function that leaves the keypad after a save. A new alert asks for its corrective action. */
export function useCloseReadingForm() {
  const { closeWithAnomaly, closeWithSuccess } = useSaveFeedback();
  return (reading: TempReading, previousVersion?: TempReading): void => {
    if (reading.status === 'alert' && previousVersion?.status !== 'alert') {
      closeWithAnomaly(getAnomalyId('temperature', reading.id));
    } else {
      closeWithSuccess(`Relevé enregistré : ${formatTemperature(reading.tempC)}`);
    }
  };
}
