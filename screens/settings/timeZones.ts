import union from 'lodash/union';
import type { Choice } from '../../components/ChoiceChips';

const TIME_ZONE_LABELS: Record<string, string> = {
  'Europe/Paris': 'Paris, Bruxelles, Genève',
  'America/Guadeloupe': 'Guadeloupe',
  'America/Martinique': 'Martinique',
  'America/Cayenne': 'Guyane',
  'Indian/Reunion': 'La Réunion',
  'Indian/Mayotte': 'Mayotte',
  'Pacific/Tahiti': 'Tahiti',
  'Pacific/Noumea': 'Nouméa',
  'Pacific/Wallis': 'Wallis-et-Futuna',
  'America/Miquelon': 'Saint-Pierre-et-Miquelon',
  'America/Toronto': 'Montréal',
};

export function formatTimeZone(timeZone: string): string {
  return TIME_ZONE_LABELS[timeZone] ?? timeZone;
}

/** The API accepts any IANA time zone, so currentTimeZone is offered even when it has no label. */
export function listTimeZoneChoices(currentTimeZone: string): Choice<string>[] {
  return union(Object.keys(TIME_ZONE_LABELS), [currentTimeZone]).map(value => ({
    value,
    label: formatTimeZone(value),
  }));
}
