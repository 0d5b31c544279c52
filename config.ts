import { Platform } from 'react-native';
import release from './release.json';

export interface AppConfig {
  apiUrl: string;
  isCrashReportingEnabled: boolean;
}

/** The Android emulator reaches its host at 10.0.2.2. */
const DEVELOPMENT_API_URL = Platform.select({
  android: 'http://10.0.2.2:3000',
  default: 'http://localhost:3000',
});

export const config: AppConfig = {
  apiUrl: __DEV__ ? DEVELOPMENT_API_URL : release.apiUrl,
  isCrashReportingEnabled: release.bugsnagApiKey !== '',
};
