import { getAdapter } from 'axios';
import type { Device } from '../../device/Device';
import { lifecycle } from '../../device/lifecycle';
import { createPushService } from '../../device/pushService';
import { openStorage } from '../../device/storage';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import { browserClock } from './clock';
import { browserDialogs } from './dialogs';
import { createBrowserExports } from './exports';
import { createBrowserNotifications } from './notifications';
import { browserPhotoFiles, browserPhotoTransfers } from './photoFiles';
import { browserPhotoPicker } from './photoPicker';

function addConnectivityListener(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: controller.signal });
  window.addEventListener('offline', () => listener(false), { signal: controller.signal });
  listener(navigator.onLine);
  return () => controller.abort();
}

export function createBrowserDevice(apiUrl: string): Device {
  const notifications = createBrowserNotifications();
  return {
    ...createBrowserExports(),
    clock: browserClock,
    connectivity: { addListener: addConnectivityListener },
    crashReports: { setUser: () => undefined, reportError: error => console.error(error) },
    DateTimePicker: BrowserDateTimePicker,
    dialogs: browserDialogs,
    haptics: { triggerFeedback: () => undefined },
    httpAdapter: getAdapter('xhr'),
    keychain: {
      readSecret: async () => localStorage.getItem('keychain'),
      writeSecret: async secret => localStorage.setItem('keychain', secret),
      deleteSecret: async () => localStorage.removeItem('keychain'),
    },
    lifecycle,
    notifications,
    photoFiles: browserPhotoFiles,
    photoPicker: browserPhotoPicker,
    photoTransfers: browserPhotoTransfers,
    push: createPushService(apiUrl, notifications),
    hideSplash: async () => undefined,
    openStorage,
    openUrl: async url => location.assign(url),
    async openSystemSettings() {
      await browserDialogs.requestConfirmation({
        title: 'Réglages du téléphone',
        message: 'Sur un téléphone, les réglages d’Impec s’ouvrent ici.',
        confirmLabel: 'OK',
      });
    },
  };
}
