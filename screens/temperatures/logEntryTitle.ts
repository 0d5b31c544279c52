import type { LogEntry } from '../../services/selectors/temperatureLog';
import { formatRoundName } from '../../utils/temperatureLabels';

const TITLES = { closed: 'Cuisine fermée', other: 'Relevés hors tournée', service: 'Plats servis' };

export function formatLogEntryTitle(entry: LogEntry): string {
  return entry.kind === 'round'
    ? `Tournée ${formatRoundName(entry.round.name)}`
    : TITLES[entry.kind];
}
