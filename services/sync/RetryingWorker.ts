import type { DeviceClock } from '../../device/clock';
import { getBackoffDelayMs, MAX_ATTEMPT_COUNT } from './backoff';

interface WorkerOptions {
  clock: DeviceClock;
  /** Resolves true when work remains. A rejection is a failed attempt. */
  runStep: () => Promise<boolean>;
  isOnline: () => boolean;
  /** attemptCount is the number of consecutive failures while online; error is null after a success. */
  onAttempt: (attemptCount: number, error: unknown) => void;
}

/** Runs one step at a time and retries failures with backoff, up to MAX_ATTEMPT_COUNT. */
export class RetryingWorker {
  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private isStopped = false;
  private attemptCount = 0;
  private cancelRetry?: () => void;

  constructor(private readonly options: WorkerOptions) {}

  /** Resolves when the work is done or an attempt has failed. It never rejects. */
  requestRun(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= Promise.resolve().then(() => this.runSteps());
    return this.activeRun;
  }

  /** Same as requestRun, with a new series of attempts. */
  restartAttempts(): Promise<void> {
    this.attemptCount = 0;
    return this.requestRun();
  }

  stopWorker(): void {
    this.isStopped = true;
    this.cancelRetry?.();
  }

  private async runSteps(): Promise<void> {
    while (this.isRunRequested && !this.isStopped) {
      this.isRunRequested = false;
      this.cancelRetry?.();
      try {
        const hasMoreWork = await this.options.runStep();
        this.isRunRequested ||= hasMoreWork;
        this.attemptCount = 0;
        this.options.onAttempt(0, null);
      } catch (error) {
        this.scheduleRetry();
        this.options.onAttempt(this.attemptCount, error);
      }
    }
    this.activeRun = null;
  }

  /** A failure while offline uses no attempt, because the reconnection restarts the worker. */
  private scheduleRetry(): void {
    if (this.isStopped || !this.options.isOnline()) {
      return;
    }
    this.attemptCount += 1;
    if (this.attemptCount < MAX_ATTEMPT_COUNT) {
      this.cancelRetry = this.options.clock.startTimer(
        () => this.requestRun(),
        getBackoffDelayMs(this.attemptCount),
      );
    }
  }
}
