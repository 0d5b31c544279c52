import type { Device } from '../../device/Device';
import type { SyncStore } from '../../stores/syncStore';
import { isExpectedError } from '../../utils/errorMessages';
import type { SessionClient } from '../api/SessionClient';
import { EventConnection } from './EventConnection';
import { RetryingWorker } from './RetryingWorker';
import type { SyncEngine } from './SyncEngine';

/** Lets an untouched phone recover after its attempts are exhausted. */
const IDLE_SYNC_INTERVAL_MS = 5 * 60_000;

export interface SyncControl {
  requestSync(): Promise<void>;
  /** Syncs with a new series of attempts. Resolves when done or after one failure. */
  restartSync(): Promise<void>;
  stopSync(): void;
}

/** Runs engine now, on reconnection, on foreground, on a server event and on the backoff timer. */
export function startSync(
  engine: SyncEngine,
  device: Device,
  api: SessionClient,
  syncStore: SyncStore,
): SyncControl {
  const events = new EventConnection(device, () => worker.requestRun());
  const worker: RetryingWorker = new RetryingWorker({
    clock: device.clock,
    runStep: () => engine.runStep(),
    isOnline: () => syncStore.getState().isOnline,
    onAttempt(attemptCount, error) {
      syncStore.setState({ attemptCount, lastError: error });
      if (error === null) {
        events.openStream(api.session.accessToken);
      } else if (!isExpectedError(error)) {
        device.crashReports.reportError(error);
      }
    },
  });

  let cancelIdleSync: () => void;
  function runIdleSync(): void {
    worker.requestRun();
    cancelIdleSync = device.clock.startTimer(runIdleSync, IDLE_SYNC_INTERVAL_MS);
  }

  /** A suspended or interrupted socket can look open while delivering nothing. */
  function reconnectAndSync(): void {
    events.closeStream();
    worker.restartAttempts();
  }

  const removeForegroundListener = device.lifecycle.addForegroundListener(reconnectAndSync);
  const removeConnectivityListener = device.connectivity.addListener(isOnline => {
    const isReconnection = isOnline && !syncStore.getState().isOnline;
    syncStore.setState({ isOnline });
    if (isReconnection) {
      reconnectAndSync();
    }
  });
  const removeReadErrorListener = syncStore.subscribe((state, previousState) => {
    if (state.hasUnreadableRows && !previousState.hasUnreadableRows) {
      worker.requestRun();
    }
  });
  runIdleSync();

  return {
    requestSync: () => worker.requestRun(),
    restartSync: () => worker.restartAttempts(),
    stopSync() {
      cancelIdleSync();
      removeForegroundListener();
      removeConnectivityListener();
      removeReadErrorListener();
      events.stopConnection();
      worker.stopWorker();
      engine.stopEngine();
    },
  };
}
