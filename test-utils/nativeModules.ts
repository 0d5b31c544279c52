// Importing this file installs fakes of the native modules only. Each library's JavaScript stays real.
import memoize from 'lodash/memoize';
import { AppState, NativeModules } from 'react-native';
import { FakeStorage } from './FakeStorage';
import { FakeXMLHttpRequest } from './FakeXMLHttpRequest';

const eventEmitter = { addListener() {}, removeListeners() {} };
const openDatabase = memoize((_name: string) => new FakeStorage());

export const nativeModules = {
  BugsnagReactNative: {},
  HtmlToPdf: {},
  ImagePicker: {},
  ImageResizer: {},
  NotifeeApiModule: {
    ...eventEmitter,
    ANDROID_API_LEVEL: 36,
    cancelAllNotificationsWithIds: async () => {},
    cancelTriggerNotificationsWithIds: async () => {},
    createChannel: async () => {},
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: async () => null,
    getNotificationSettings: async () => ({ android: { alarm: 1 } }),
    getTriggerNotificationIds: async () => [],
  },
  ReactNativeBlobUtil: {
    ...eventEmitter,
    fetchBlob() {},
    fetchBlobForm() {},
    getConstants: () => ({ CacheDir: '/cache', DocumentDir: '/documents' }),
    lstat: (_path: string, callback: (error: null, files: []) => void) => callback(null, []),
  },
  RNAsyncStorage: {
    getKeys: (name: string) => openDatabase(name).getAllKeys(),
    getValues: async (name: string, keys: string[]) =>
      Object.entries(await openDatabase(name).getMany(keys)).map(([key, value]) => ({
        key,
        value,
      })),
    setValues: (name: string, entries: { key: string; value: string }[]) =>
      openDatabase(name).setMany(Object.fromEntries(entries.map(({ key, value }) => [key, value]))),
    removeValues: (name: string, keys: string[]) => openDatabase(name).removeMany(keys),
  },
  RNBackgroundFetch: {
    ...eventEmitter,
    status: async () => 2,
    configure: async () => 2,
    finish: jest.fn(),
  },
  RNBootSplash: { hide: jest.fn(async () => true) },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: {
    ...eventEmitter,
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNCTimePicker: {},
  RNHapticFeedback: { trigger() {} },
  RNKeychainManager: { getGenericPasswordForOptions: jest.fn() },
  RNPermissions: {
    check: async () => 'granted',
    checkNotifications: async () => ({ status: 'granted', settings: {} }),
  },
  RNShare: { getConstants: () => ({}) },
};

Object.assign(NativeModules, nativeModules);
Object.assign(AppState, { currentState: 'active' });
Object.assign(globalThis, { XMLHttpRequest: FakeXMLHttpRequest });
