import xor from 'lodash/xor';
import type { UserContext } from '../../bootstrap/loadUserContext';
import { listAnomalyAlerts } from './anomalyAlerts';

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
    if (alerts.length > 0 && this.isSubscribed()) {
      await Promise.all(alerts.map(alert => device.push.showLocal(alert)));
      device.haptics.triggerFeedback('alert');
    }
    // Recorded after the display, so a failed display is retried at the next sync.
    this.knownIds = openIds;
    await userStorage.writeValues({ [KNOWN_IDS_KEY]: openIds });
  }

  private isSubscribed(): boolean {
    const { userId, recordsStore, preferencesStore } = this.context;
    const { users } = recordsStore.getState().rows;
    return (
      users.some(user => user.id === userId && user.role === 'manager') &&
      !preferencesStore.getState().preferences.mutedNotificationKinds.includes('anomaly')
    );
  }
}
