import type { AxiosAdapter } from 'axios';
import type { DeviceClock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReports } from './crashReports';
import type { DateTimePickerComponent } from './DateTimePicker';
import type { Dialogs } from './dialogs';
import type { Documents } from './documents';
import type { Haptics } from './haptics';
import type { Keychain } from './keychain';
import type { Lifecycle } from './lifecycle';
import type { Notifications } from './notifications';
import type { PhotoFiles } from './photoFiles';
import type { PhotoPicker } from './photoPicker';
import type { PhotoTransfers } from './photoTransfers';
import type { PushService } from './pushService';
import type { Sharing } from './sharing';
import type { KeyValueStorage } from './storage';

/** Every native capability. Each entry point supplies its own implementation. */
export interface Device {
  clock: DeviceClock;
  connectivity: Connectivity;
  crashReports: CrashReports;
  DateTimePicker: DateTimePickerComponent;
  dialogs: Dialogs;
  documents: Documents;
  haptics: Haptics;
  httpAdapter: AxiosAdapter;
  keychain: Keychain;
  lifecycle: Lifecycle;
  notifications: Notifications;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  photoTransfers: PhotoTransfers;
  push: PushService;
  sharing: Sharing;
  hideSplash(): Promise<void>;
  openStorage(name: string): KeyValueStorage;
  openSystemSettings(): Promise<void>;
  /** Rejects when no app handles url. */
  openUrl(url: string): Promise<void>;
}
