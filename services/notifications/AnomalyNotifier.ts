import xor from 'lodash/xor';
import type { UserContext } from '../../bootstrap/loadUserContext';
import { listAnomalyAlerts } from './anomalyAlerts';
import { getNotificationPreferences } from './notificationPreferences';

const KNOWN_IDS_KEY = 'knownAnomalyIds';

/** Notifies a manager once of each anomaly that someone else opens after the first sync. */
export class AnomalyNotifier {
  /** The anomalies that were open at the last complete pull; undefined before the first one. */
  private knownIds?: string[];

  constructor(private readonly context: UserContext) {}

  async notifyNewAnomalies(): Promise<void> {
    const { device, userId, userStorage, recordsStore, syncStore } = this.context;
    this.knownIds ??= await userStorage.readValue<string[]>(KNOWN_IDS_KEY);
    const { lastSyncAt, isHistoryComplete } = syncStore.getState();
    if (lastSyncAt === null || !isHistoryComplete) {
      return;
    }
    const { anomalies } = recordsStore.getState().serverRows;
    const openAnomalies = anomalies.filter(
      anomaly => anomaly.status === 'open' && anomaly.deletedAt === null,
    );
    const openIds = openAnomalies.map(anomaly => anomaly.id);
    if (this.knownIds && xor(this.knownIds, openIds).length === 0) {
      return;
    }

    const knownIds = new Set(this.knownIds ?? openIds);
    const alerts = listAnomalyAlerts(
      openAnomalies.filter(anomaly => !knownIds.has(anomaly.id) && anomaly.userId !== userId),
    );
    const { isManager, mutedKinds } = getNotificationPreferences(this.context);
    if (alerts.length > 0 && isManager && !mutedKinds.includes('anomaly')) {
      await Promise.all(alerts.map(alert => device.push.showLocal(alert)));
      device.haptics.triggerFeedback('alert');
    }
    // Recorded after the display, so a failed display is retried at the next sync.
    this.knownIds = openIds;
    await userStorage.writeValues({ [KNOWN_IDS_KEY]: openIds });
  }
}
