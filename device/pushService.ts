import EventSource from 'react-native-sse';
import type { LocalNotification, Notifications } from './notifications';

export type PushMessage = 'changed' | 'heartbeat' | 'disconnected';

export interface PushService {
  /** Subscribes to the server's events with an access token. Returns the function that unsubscribes. */
  register(token: string): () => void;
  /** Returns the function that removes handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  showLocal(alert: LocalNotification): Promise<void>;
}

export function createPushService(apiUrl: string, notifications: Notifications): PushService {
  const handlers = new Set<(message: PushMessage) => void>();

  function emitMessage(message: PushMessage): void {
    handlers.forEach(handler => handler(message));
  }

  return {
    register(token) {
      // pollingInterval 0 disables the library's reconnection, which would reuse an expired token.
      const source = new EventSource<'changed' | 'heartbeat'>(`${apiUrl}/events`, {
        headers: { Authorization: `Bearer ${token}` },
        pollingInterval: 0,
        timeoutBeforeConnection: 0,
        lineEndingCharacter: '\n',
      });
      source.addEventListener('changed', () => emitMessage('changed'));
      source.addEventListener('heartbeat', () => emitMessage('heartbeat'));
      source.addEventListener('error', () => emitMessage('disconnected'));
      // The library reports no normal end of a response, so the server sends a last `close` event.
      source.addEventListener('close', () => emitMessage('disconnected'));
      return () => {
        source.removeAllEventListeners();
        source.close();
      };
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    showLocal: alert => notifications.displayNotification(alert),
  };
}
