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

export const TIME_ZONES = Object.keys(TIME_ZONE_LABELS);

export function formatTimeZone(timeZone: string): string {
  return TIME_ZONE_LABELS[timeZone] ?? timeZone;
}
