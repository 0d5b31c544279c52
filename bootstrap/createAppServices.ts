import type { AppConfig } from '../config';
import type { Device } from '../device/Device';
import { HttpClient } from '../services/api/HttpClient';
import { AppClock } from '../services/AppClock';
import { JsonStorage } from '../services/storage/JsonStorage';
import { createClockStore, type ClockStore } from '../stores/clockStore';
import { SessionManager } from './SessionManager';

export interface AppServices {
  device: Device;
  http: HttpClient;
  clock: AppClock;
  clockStore: ClockStore;
  session: SessionManager;
  /** Resolves once the stored session has been opened or found absent. */
  sessionRestored: Promise<void>;
}

/** Builds all of the app's state from device. An entry point calls it once. */
export function createAppServices(device: Device, config: Pick<AppConfig, 'apiUrl'>): AppServices {
  const appStorage = new JsonStorage(device.openStorage('app'));
  const clockStore = createClockStore(new Date(device.clock.getTime()).toISOString());
  const clock = new AppClock(device.clock, appStorage, clockStore);
  const http = new HttpClient(config.apiUrl, device.httpAdapter);
  const session = new SessionManager(device, http, clock, appStorage);
  // Android pauses timers in the background.
  device.lifecycle.addForegroundListener(() => clock.publishNow());
  return { device, http, clock, clockStore, session, sessionRestored: session.restoreSession() };
}
