import type { Device } from '../../device/Device';
import type { PushMessage } from '../../device/pushService';
import { getBackoffDelayMs } from './backoff';

/** The server sends a heartbeat every 25 seconds. */
const HEARTBEAT_TIMEOUT_MS = 60_000;

/** Keeps the event stream open and requests a sync whenever the server may hold new rows. */
export class EventConnection {
  private unregister: (() => void) | null = null;
  private cancelTimer?: () => void;
  private hasReceivedMessage = false;
  private failureCount = 0;
  private isStopped = false;
  private readonly removeHandler: () => void;

  constructor(
    private readonly device: Pick<Device, 'push' | 'clock'>,
    private readonly requestSync: () => void,
  ) {
    this.removeHandler = device.push.onMessage(message => this.handleMessage(message));
  }

  /** Call after a successful sync, when accessToken is known to be valid. Does nothing if the stream is open. */
  openStream(accessToken: string): void {
    if (!this.unregister && !this.isStopped) {
      this.hasReceivedMessage = false;
      this.unregister = this.device.push.register(accessToken);
      this.replaceTimer(() => this.handleDisconnection(), HEARTBEAT_TIMEOUT_MS);
    }
  }

  closeStream(): void {
    this.cancelTimer?.();
    this.unregister?.();
    this.unregister = null;
  }

  stopConnection(): void {
    this.isStopped = true;
    this.closeStream();
    this.removeHandler();
  }

  private handleMessage(message: PushMessage): void {
    if (message === 'disconnected') {
      this.handleDisconnection();
      return;
    }
    // The first message also syncs, to cover the changes made while the stream was opening.
    if (message === 'changed' || !this.hasReceivedMessage) {
      this.requestSync();
    }
    this.hasReceivedMessage = true;
    this.failureCount = 0;
    this.replaceTimer(() => this.handleDisconnection(), HEARTBEAT_TIMEOUT_MS);
  }

  /** The sync that follows renews the token if needed, then calls openStream. */
  private handleDisconnection(): void {
    this.closeStream();
    this.failureCount += 1;
    this.replaceTimer(this.requestSync, getBackoffDelayMs(this.failureCount));
  }

  private replaceTimer(callback: () => void, delayMs: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.device.clock.startTimer(callback, delayMs);
  }
}
