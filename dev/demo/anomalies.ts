import { randomUUID } from 'node:crypto';
import { addMinutesToInstant } from '../../domain/businessDay';
import type { AnomalySourceType } from '../../domain/enums';
import type { Anomaly } from '../../services/api/types';
import type { DemoOperation } from './DemoDay';

const ACTION_DELAY_MINUTES = 15;
const CLOSING_DELAY_MINUTES = 32 * 60;

/** An oil anomaly gets its action from the next oil change. */
const ACTIONS: Partial<Record<AnomalySourceType, object>> = {
  temperature: { type: 'adjusted', description: 'Porte refermée, thermostat réglé plus froid.' },
  cooling: { type: 'discarded', description: 'Préparation jetée.' },
  cleaning: { type: 'recleaned', description: 'Nettoyé et désinfecté.' },
  reception: { type: 'returned', description: 'Marchandise reprise par le livreur.' },
};

export function generateResolution(anomaly: Anomaly): DemoOperation[] {
  const at = addMinutesToInstant(anomaly.openedAt, ACTION_DELAY_MINUTES);
  const closedAt = addMinutesToInstant(anomaly.openedAt, CLOSING_DELAY_MINUTES);
  const closing: DemoOperation = {
    author: 'manager',
    table: 'anomalies',
    createdAt: closedAt,
    payload: { ...anomaly, status: 'closed', closedAt },
  };
  const action = ACTIONS[anomaly.sourceType];
  return action
    ? [
        {
          author: 'staff',
          table: 'correctiveActions',
          createdAt: at,
          payload: { id: randomUUID(), anomalyId: anomaly.id, at, ...action },
        },
        closing,
      ]
    : [closing];
}
