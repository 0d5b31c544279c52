import Bugsnag from '@bugsnag/react-native';

export interface CrashReports {
  setUser(user: { id: string; role: string } | null): void;
  reportError(error: unknown): void;
}

export function startCrashReports(isEnabled: boolean): CrashReports {
  if (!isEnabled) {
    return { setUser: () => undefined, reportError: error => console.error(error) };
  }
  Bugsnag.start();
  return {
    setUser(user) {
      Bugsnag.setUser(user?.id);
      Bugsnag.addMetadata('user', { role: user?.role ?? null });
    },
    reportError: error => Bugsnag.notify(error instanceof Error ? error : new Error(String(error))),
  };
}
