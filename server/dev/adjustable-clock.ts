import { Clock } from '../src/common/clock';

/** Runs at normal speed from the last instant passed to setNow. */
export class AdjustableClock extends Clock {
  private offsetMs = 0;

  override getTime(): number {
    return Date.now() + this.offsetMs;
  }

  /** Omit now to return to the system time. */
  setNow(now?: string): void {
    this.offsetMs = now ? Date.parse(now) - Date.now() : 0;
  }
}
