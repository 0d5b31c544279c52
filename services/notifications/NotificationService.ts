import { Mutex } from 'async-mutex';
import type { UserContext } from '../../bootstrap/loadUserContext';
import { StorageError } from '../storage/JsonStorage';
import { AnomalyNotifier } from './AnomalyNotifier';
import { scheduleReminders } from './scheduleReminders';

/** Lets a save render its confirmation first, and merges a burst of changes into one update. */
const REMINDER_UPDATE_DELAY_MS = 300;

/** Keeps the phone's notifications consistent with the records of the signed-in user. */
export class NotificationService {
  private readonly mutex = new Mutex();
  private readonly anomalyNotifier: AnomalyNotifier;
  private readonly unsubscribeFunctions: (() => void)[];
  private cancelReminderUpdate?: () => void;
  private isStopped = false;

  constructor(private readonly context: UserContext) {
    const { device, recordsStore, preferencesStore, syncStore } = context;
    this.anomalyNotifier = new AnomalyNotifier(context);
    this.unsubscribeFunctions = [
      syncStore.subscribe(() => this.updateAlerts()),
      // A sync runs at start-up and every few minutes, which also covers a change of business day.
      syncStore.subscribe(() => this.requestReminderUpdate()),
      recordsStore.subscribe(() => this.requestReminderUpdate()),
      preferencesStore.subscribe(() => this.requestReminderUpdate()),
      device.lifecycle.addForegroundListener(() => this.requestReminderUpdate()),
    ];
  }

  /** Updates the alerts and the reminders without delay. It never rejects. */
  async flushUpdates(): Promise<void> {
    await this.updateAlerts();
    await this.updateReminders();
  }

  /** Also removes this user's scheduled and displayed notifications. */
  stopService(): void {
    this.unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    this.cancelReminderUpdate?.();
    this.enqueueTask(() => this.context.device.notifications.cancelAllNotifications());
    this.isStopped = true;
  }

  private requestReminderUpdate(): void {
    const { clock, lifecycle } = this.context.device;
    this.cancelReminderUpdate?.();
    if (lifecycle.isInForeground()) {
      this.cancelReminderUpdate = clock.startTimer(
        () => this.updateReminders(),
        REMINDER_UPDATE_DELAY_MS,
      );
    } else {
      // Android pauses timers in the background.
      this.updateReminders();
    }
  }

  private updateAlerts(): Promise<void> {
    return this.enqueueTask(() => this.anomalyNotifier.notifyNewAnomalies());
  }

  private updateReminders(): Promise<void> {
    return this.enqueueTask(() => scheduleReminders(this.context));
  }

  /** A failed task needs no retry of its own, because the next sync runs it again. */
  private async enqueueTask(task: () => Promise<void>): Promise<void> {
    if (this.isStopped) {
      return;
    }
    try {
      await this.mutex.runExclusive(task);
    } catch (error) {
      if (!(error instanceof StorageError)) {
        this.context.device.crashReports.reportError(error);
      }
    }
  }
}
