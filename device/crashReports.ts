import Bugsnag from '@bugsnag/react-native';

export interface CrashReports {
  setUser(user: { id: string; role: string } | null): void;
  reportError(error: unknown): void;
}

/** isEnabled must match the native start, which sets every other option (CrashReports.kt and .swift). */
export function startCrashReports(isEnabled: boolean): CrashReports {
  if (!isEnabled) {
    return { setUser: () => undefined, reportError: error => console.error(error) };
  }
  Bugsnag.start();
  return {
    setUser(user) {
      Bugsnag.setUser(user?.id);
      Bugsnag.addMetadata('account', { role: user?.role ?? null });
    },
    reportError: error => Bugsnag.notify(error instanceof Error ? error : new Error(String(error))),
  };
}
