import { formatTemperature } from '../domain/frenchFormat';
import { getDeviation, type TemperatureLimits } from '../domain/temperature';

/** Formats `2,5 °C au-dessus de la limite`, or `Conforme` within limits. */
export function formatDeviation(tempC: number, limits: TemperatureLimits): string {
  const deviation = getDeviation(tempC, limits);
  if (deviation === 0) {
    return 'Conforme';
  }
  const side = deviation > 0 ? 'au-dessus' : 'en dessous';
  return `${formatTemperature(Math.abs(deviation))} ${side} de la limite`;
}
