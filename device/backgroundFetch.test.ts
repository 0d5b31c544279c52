import BackgroundFetch from 'react-native-background-fetch';
import { registerBackgroundFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  status: jest.fn(async () => 2),
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

async function registerCallbacks(task) {
  await registerBackgroundFetch(task);
  const [, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [runHeadlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { onEvent, onTimeout, runHeadlessTask };
}

beforeEach(() => jest.clearAllMocks());

it('runs the task for a headless event', async () => {
  const task = jest.fn();
  const { runHeadlessTask } = await registerCallbacks(task);

  await runHeadlessTask({ taskId: 'fetch', timeout: false });

  expect(task).toHaveBeenCalledTimes(1);
});

it('finishes a task that fails', async () => {
  const { onEvent } = await registerCallbacks(() => Promise.reject(new Error('Sync failed')));

  await expect(onEvent('fetch')).rejects.toThrow('Sync failed');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('finishes at once on a timeout', async () => {
  const { onTimeout, runHeadlessTask } = await registerCallbacks(() => new Promise(() => {}));

  onTimeout('fetch');
  runHeadlessTask({ taskId: 'headless', timeout: true });

  expect(BackgroundFetch.finish.mock.calls).toEqual([['fetch'], ['headless']]);
});

it('does not configure when background refresh is off', async () => {
  BackgroundFetch.status.mockResolvedValueOnce(BackgroundFetch.STATUS_DENIED);

  await registerBackgroundFetch(jest.fn());

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});
