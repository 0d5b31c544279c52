import type { UserContext } from '../../bootstrap/loadUserContext';

const NOTIFIED_IDS_KEY = 'notifiedAnomalyIds';

/** Notifies a manager once of each anomaly that opens after the first sync. Returns the stop function. */
export async function startNotifications({
  device,
  userId,
  userStorage,
  recordsStore,
  syncStore,
}: UserContext): Promise<() => void> {
  let notifiedIds = await userStorage.readValue<string[]>(NOTIFIED_IDS_KEY);

  async function notifyNewAnomalies(): Promise<void> {
    const { anomalies, users } = recordsStore.getState().serverRows;
    const openAnomalies = anomalies.filter(anomaly => anomaly.status === 'open');
    const newAnomalies = openAnomalies.filter(
      anomaly => notifiedIds && !notifiedIds.includes(anomaly.id) && anomaly.userId !== userId,
    );
    notifiedIds = openAnomalies.map(anomaly => anomaly.id);
    if (users.some(user => user.id === userId && user.role === 'manager')) {
      await Promise.all(
        newAnomalies.map(({ id, title, description }) =>
          device.push.showLocal({ id, title, body: description }),
        ),
      );
    }
    await userStorage.writeValues({ [NOTIFIED_IDS_KEY]: notifiedIds });
  }

  return syncStore.subscribe(state => {
    if (state.isHistoryComplete) {
      notifyNewAnomalies().catch(device.crashReports.reportError);
    }
  });
}
