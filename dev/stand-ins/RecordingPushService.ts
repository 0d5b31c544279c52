import type { LocalNotification } from '../../device/notifications';
import type { PushMessage, PushService } from '../../device/pushService';

export class RecordingPushService implements PushService {
  readonly registeredTokens: string[] = [];
  readonly shownAlerts: LocalNotification[] = [];
  private readonly handlers = new Set<(message: PushMessage) => void>();

  register(token: string): () => void {
    this.registeredTokens.push(token);
    return () => undefined;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async showLocal(alert: LocalNotification): Promise<void> {
    this.shownAlerts.push(alert);
  }

  fireMessage(message: PushMessage): void {
    this.handlers.forEach(handler => handler(message));
  }
}
