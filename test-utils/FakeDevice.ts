import { AxiosError, type AxiosAdapter } from 'axios';
import { RecordingPushService } from '../dev/stand-ins/RecordingPushService';
import type { Device } from '../device/Device';
import type { Confirmation } from '../device/dialogs';
import type { FakeClock } from './FakeClock';
import { FakeExports } from './FakeExports';
import { FakeNotifications } from './FakeNotifications';
import { FakePhotoFiles } from './FakePhotoFiles';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePhotoTransfers } from './FakePhotoTransfers';
import { FakeStorage } from './FakeStorage';

/** One phone. Its storage and keychain outlive a restart of the app. It imports no React Native module. */
export class FakeDevice implements Device {
  isOnline = true;
  isInForeground = true;
  isDiskFull = false;
  /** The answer given to each confirmation dialog. */
  confirmationAnswer = true;
  secret: string | null = null;
  readonly confirmations: Confirmation[] = [];
  readonly hapticFeedbacks: string[] = [];
  readonly openedUrls: string[] = [];
  readonly reportedErrors: unknown[] = [];
  readonly storages = new Map<string, FakeStorage>();
  private readonly connectivityListeners = new Set<(isOnline: boolean) => void>();
  private readonly foregroundListeners = new Set<() => void>();

  constructor(
    readonly clock: FakeClock,
    private readonly serverAdapter: AxiosAdapter,
  ) {}

  DateTimePicker: Device['DateTimePicker'] = () => null;
  readonly documents = new FakeExports();
  readonly sharing = this.documents;
  readonly notifications = new FakeNotifications();
  readonly push = new RecordingPushService();
  readonly haptics = { triggerFeedback: (kind: string) => this.hapticFeedbacks.push(kind) };
  readonly crashReports = {
    setUser: () => undefined,
    reportError: (error: unknown) => this.reportedErrors.push(error),
  };

  readonly httpAdapter: AxiosAdapter = config =>
    this.isOnline ? this.serverAdapter(config) : Promise.reject(new AxiosError('Network Error'));

  readonly photoPicker = new FakePhotoPicker();
  readonly photoFiles = new FakePhotoFiles(() => this.isDiskFull);
  readonly photoTransfers = new FakePhotoTransfers(this.photoFiles, this.httpAdapter);

  readonly connectivity = {
    addListener: (listener: (isOnline: boolean) => void) => {
      this.connectivityListeners.add(listener);
      listener(this.isOnline);
      return () => this.connectivityListeners.delete(listener);
    },
  };

  readonly lifecycle = {
    isInForeground: () => this.isInForeground,
    addForegroundListener: (listener: () => void) => {
      this.foregroundListeners.add(listener);
      return () => this.foregroundListeners.delete(listener);
    },
  };

  readonly dialogs = {
    requestConfirmation: async (confirmation: Confirmation) => {
      this.confirmations.push(confirmation);
      return this.confirmationAnswer;
    },
  };

  readonly keychain = {
    readSecret: async () => this.secret,
    writeSecret: async (secret: string) => {
      this.secret = secret;
    },
    deleteSecret: async () => {
      this.secret = null;
    },
  };

  async hideSplash() {}

  systemSettingsOpenCount = 0;

  async openSystemSettings() {
    this.systemSettingsOpenCount += 1;
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  openStorage(name: string) {
    const storage = this.storages.get(name) ?? new FakeStorage(() => this.isDiskFull);
    this.storages.set(name, storage);
    return storage;
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.connectivityListeners.forEach(listener => listener(isOnline));
  }

  enterForeground() {
    this.isInForeground = true;
    this.foregroundListeners.forEach(listener => listener());
  }
}
