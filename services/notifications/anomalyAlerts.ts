import { ANOMALY_SOURCE_TYPES, type AnomalySourceType } from '../../domain/enums';
import type { LocalNotification } from '../../device/notifications';
import type { Anomaly } from '../api/types';
import { summarizeItems } from './notificationText';

const GROUP_LABELS: Record<AnomalySourceType, string> = {
  temperature: 'températures hors limites',
  cooling: 'refroidissements non conformes',
  oil: 'contrôles d’huile non conformes',
  cleaning: 'nettoyages manqués',
  reception: 'réceptions non conformes',
  manual: 'anomalies signalées',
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
        title: first.title,
        body: first.description,
        target: { name: 'AnomalyDetail', params: { anomalyId: first.id } },
      };
    }
    return {
      id: first.id,
      title: `${group.length} ${GROUP_LABELS[sourceType]}`,
      body: summarizeItems(group.map(anomaly => anomaly.title)),
      target: { name: 'AnomalyList', params: { sourceType } },
    };
  });
}
