import BackgroundFetch from 'react-native-background-fetch';

/** The shortest interval that Android and iOS accept. The system decides the actual one. */
const FETCH_INTERVAL_MINUTES = 15;

/** Runs task periodically while the app is not in the foreground. Call it while the entry module loads. */
export async function registerBackgroundFetch(task: () => Promise<void>): Promise<void> {
  async function runTask(taskId: string): Promise<void> {
    try {
      await task();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  // Android calls the headless task after the app has been terminated or the phone restarted.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: hasTimedOut }) =>
    hasTimedOut ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );

  // On iOS, configure rejects when the user has turned background refresh off.
  if ((await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE) {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      runTask,
      taskId => BackgroundFetch.finish(taskId),
    );
  }
}
