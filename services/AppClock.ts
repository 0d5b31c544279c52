import { millisecondsInMinute } from 'date-fns/constants';
import type { DeviceClock } from '../device/clock';
import type { Instant } from '../domain/businessDay';
import type { ClockStore } from '../stores/clockStore';
import type { JsonStorage } from './storage/JsonStorage';

const OFFSET_KEY = 'clockOffsetMs';
const OFFSET_TOLERANCE_MS = 1000;

/** The phone's clock, corrected by its offset from the server's. */
export class AppClock {
  private offsetMs = 0;
  private cancelTick?: () => void;

  constructor(
    private readonly deviceClock: DeviceClock,
    private readonly storage: JsonStorage,
    private readonly store: ClockStore,
  ) {}

  getNow(): Instant {
    return new Date(this.deviceClock.getTime() + this.offsetMs).toISOString();
  }

  async loadOffset(): Promise<void> {
    this.offsetMs = (await this.storage.readValue<number>(OFFSET_KEY)) ?? 0;
    this.publishNow();
  }

  /** Adjusts the offset unless serverTime lies between requestedAt and now, as it does on a correct clock. */
  async correctOffset(serverTime: Instant, requestedAt: Instant): Promise<void> {
    const serverMs = Date.parse(serverTime);
    if (
      serverMs < Date.parse(requestedAt) - OFFSET_TOLERANCE_MS ||
      serverMs > Date.parse(this.getNow()) + OFFSET_TOLERANCE_MS
    ) {
      this.offsetMs = serverMs - this.deviceClock.getTime();
      this.publishNow();
      await this.storage.writeValues({ [OFFSET_KEY]: this.offsetMs });
    }
  }

  /** Writes the time to the clock store, now and at the start of each following minute. */
  publishNow(): void {
    const now = this.getNow();
    this.store.setState({ now });
    this.cancelTick?.();
    this.cancelTick = this.deviceClock.startTimer(
      () => this.publishNow(),
      millisecondsInMinute - (Date.parse(now) % millisecondsInMinute),
    );
  }
}
