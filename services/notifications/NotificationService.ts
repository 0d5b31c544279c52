import { Mutex } from 'async-mutex';
import type { UserContext } from '../../bootstrap/loadUserContext';
import { AnomalyNotifier } from './AnomalyNotifier';

/** Keeps the phone's notifications consistent with the records of the signed-in user. */
export class NotificationService {
  private readonly mutex = new Mutex();
  private readonly anomalyNotifier: AnomalyNotifier;
  private readonly unsubscribe: () => void;

  constructor(private readonly context: UserContext) {
    this.anomalyNotifier = new AnomalyNotifier(context);
    this.unsubscribe = context.syncStore.subscribe(() => this.flushUpdates());
  }

  flushUpdates(): Promise<void> {
    return this.runTask(() => this.anomalyNotifier.notifyNewAnomalies());
  }

  stopService(): void {
    this.unsubscribe();
    this.runTask(() => this.context.device.notifications.cancelAllNotifications());
  }

  private runTask(task: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(task).catch(this.context.device.crashReports.reportError);
  }
}
