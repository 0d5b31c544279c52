import type { DeviceClock } from '../device/clock';

/** A clock that stands still until a test moves it. */
export class FakeClock implements DeviceClock {
  private timeMs: number;
  private readonly timers = new Set<{ dueAtMs: number; callback: () => void }>();

  constructor(now: string) {
    this.timeMs = Date.parse(now);
  }

  getTime() {
    return this.timeMs;
  }

  getNow() {
    return new Date(this.timeMs).toISOString();
  }

  startTimer(callback: () => void, delayMs: number) {
    const timer = { dueAtMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Jumps to now and fires the timers that have come due. */
  setNow(now: string) {
    this.timeMs = Date.parse(now);
    for (const timer of [...this.timers]) {
      if (timer.dueAtMs <= this.timeMs && this.timers.delete(timer)) {
        timer.callback();
      }
    }
  }

  advanceMinutes(minuteCount: number) {
    this.setNow(new Date(this.timeMs + minuteCount * 60_000).toISOString());
  }
}
