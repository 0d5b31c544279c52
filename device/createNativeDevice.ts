import { getAdapter } from 'axios';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { openSettings } from 'react-native-permissions';
import type { AppConfig } from '../config';
import { systemClock } from './clock';
import { createConnectivity } from './connectivity';
import { startCrashReports } from './crashReports';
import DateTimePicker from './DateTimePicker';
import type { Device } from './Device';
import { dialogs } from './dialogs';
import { documents } from './documents';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { createNotifications } from './notifications';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { photoTransfers } from './photoTransfers';
import { createPushService } from './pushService';
import { sharing } from './sharing';
import { openStorage } from './storage';

export function createNativeDevice(config: AppConfig): Device {
  const notifications = createNotifications();
  return {
    crashReports: startCrashReports(config.isCrashReportingEnabled),
    clock: systemClock,
    connectivity: createConnectivity(config.apiUrl),
    DateTimePicker,
    dialogs,
    documents,
    haptics,
    httpAdapter: getAdapter('xhr'),
    keychain,
    lifecycle,
    notifications,
    photoFiles,
    photoPicker,
    photoTransfers,
    push: createPushService(config.apiUrl, notifications),
    sharing,
    hideSplash: () => BootSplash.hide({ fade: true }),
    openStorage,
    openSystemSettings: () => openSettings('application'),
    openUrl: url => Linking.openURL(url),
  };
}
