import { formatTemperature } from '../../domain/frenchFormat';
import { isLikelyTypo, type TemperatureLimits } from '../../domain/temperature';
import { formatDeviation } from '../../utils/temperatureLabels';
import { useDevice } from '../useServices';

/** Returns a function that resolves whether to save tempC. It asks only about a likely typo. */
export function useTypoConfirmation(limits: TemperatureLimits) {
  const { dialogs } = useDevice();
  return async (tempC: number): Promise<boolean> =>
    !isLikelyTypo(tempC, limits) ||
    dialogs.requestConfirmation({
      title: `Confirmer ${formatTemperature(tempC)} ?`,
      message: `Cette valeur est ${formatDeviation(tempC, limits)}. Vérifiez la virgule et le signe.`,
      confirmLabel: 'Confirmer',
      cancelLabel: 'Corriger',
    });
}
