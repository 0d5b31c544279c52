import { ANOMALY_SOURCE_TYPES, type AnomalySourceType } from '../../domain/enums';
import type { LocalNotification } from '../../device/notifications';
import type { Anomaly } from '../api/types';
import { summarizeItems } from './notificationText';

const TITLES: Record<AnomalySourceType, { single: string; plural: string }> = {
  temperature: { single: 'Température hors limites', plural: 'températures hors limites' },
  cooling: { single: 'Refroidissement non conforme', plural: 'refroidissements non conformes' },
  oil: { single: 'Huile à changer', plural: 'contrôles d’huile non conformes' },
  cleaning: { single: 'Nettoyage manqué', plural: 'nettoyages manqués' },
  reception: { single: 'Réception non conforme', plural: 'réceptions non conformes' },
  manual: { single: 'Anomalie signalée', plural: 'anomalies signalées' },
};

/** Returns one alert per source type, so a power cut or a missed evening gives a single notification. */
export function listAnomalyAlerts(anomalies: Anomaly[]): LocalNotification[] {
  return ANOMALY_SOURCE_TYPES.flatMap<LocalNotification>(sourceType => {
    const group = anomalies.filter(anomaly => anomaly.sourceType === sourceType);
    const [first] = group;
    if (!first) {
      return [];
    }
    if (group.length === 1) {
      return {
        id: first.id,
        // A generated description repeats its title; that of a manual report does not.
        title:
          sourceType === 'manual'
            ? `${TITLES.manual.single} : ${first.title}`
            : TITLES[sourceType].single,
        body: first.description,
        target: { name: 'AnomalyDetail', params: { anomalyId: first.id } },
      };
    }
    const repeatedPrefix = `${TITLES[sourceType].single} : `;
    return {
      id: first.id,
      title: `${group.length} ${TITLES[sourceType].plural}`,
      body: summarizeItems(group.map(anomaly => anomaly.title.replace(repeatedPrefix, ''))),
      target: { name: 'AnomalyList', params: { sourceType } },
    };
  });
}
