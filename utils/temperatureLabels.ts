import type { EquipmentKind, ServiceType } from '../domain/enums';
import { formatLimits, formatTemperature, pluralizeNoun } from '../domain/frenchFormat';
import { EQUIPMENT_KIND_LABELS, SERVICE_TYPE_LABELS } from '../domain/frenchLabels';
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

/** Formats `Limites : 0 à 4 °C`, `Limite : −18 °C max` or `Sans limite`. */
export function formatLimitsCaption(limits: TemperatureLimits): string {
  const limitCount = [limits.minC, limits.maxC].filter(limit => limit !== null).length;
  return limitCount === 0
    ? 'Sans limite'
    : `${pluralizeNoun(limitCount, 'Limite')} : ${formatLimits(limits)}`;
}

/** Returns the complement of « Tournée » or « Relevés »: `du matin`, or a quoted name of unknown gender. */
export function formatRoundName(name: string): string {
  return ['matin', 'midi', 'soir'].includes(name.toLowerCase())
    ? `du ${name.toLowerCase()}`
    : `« ${name} »`;
}

/** Formats `Frigo · 0 à 4 °C`. */
export function formatEquipmentSummary(
  equipment: TemperatureLimits & { kind: EquipmentKind },
): string {
  return `${EQUIPMENT_KIND_LABELS[equipment.kind]} · ${formatLimits(equipment)}`;
}

export function formatServiceType(serviceType: ServiceType): string {
  return `Service ${SERVICE_TYPE_LABELS[serviceType].toLowerCase()}`;
}
