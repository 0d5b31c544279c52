import './test-utils/hermesIntl';
import { nativeModules } from './test-utils/nativeModules';
import { render } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter } from 'react-native';
import { createFixedSession } from './dev/stand-ins/authRoutes';
import { InMemoryServer } from './dev/stand-ins/InMemoryServer';
import { buildAnomaly } from './test-utils/factories/anomalies';
import { buildEstablishment, buildUser, TEST_NOW } from './test-utils/factories/establishment';
import { buildEquipment } from './test-utils/factories/temperatures';
import { FakeXMLHttpRequest } from './test-utils/FakeXMLHttpRequest';
import { flushUpdates } from './test-utils/interactions';
import { submitReading } from './test-utils/steps/temperatures';

// Jest runs this file once for iOS and once for Android.

jest.mock('./global.css', () => ({}));

const server = new InMemoryServer(() => new Date().toISOString());
let PhoneApp;

/** Leaves the event stream open and silent. */
async function answerRequest(request, body) {
  const { pathname, searchParams } = new URL(request.url);
  if (pathname !== '/events') {
    const { status, data } = await server.httpAdapter({
      method: request.method,
      url: pathname,
      params: { since: Number(searchParams.get('since')) },
      headers: request.headers,
      data: body,
    });
    request.receiveResponse(status, data);
  }
}

beforeAll(async () => {
  jest.setSystemTime(Date.parse(TEST_NOW));
  const manager = buildUser('manager');
  server.putRows({
    establishments: [buildEstablishment()],
    users: [manager],
    equipment: [buildEquipment({ name: 'Frigo viandes' })],
  });
  FakeXMLHttpRequest.onSend = answerRequest;
  nativeModules.RNKeychainManager.getGenericPasswordForOptions.mockResolvedValue({
    password: JSON.stringify(createFixedSession(manager)),
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('./index');

  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'Impec');
  PhoneApp = getComponent();
  await jest.advanceTimersByTimeAsync(1000);
});

it('hides the splash screen', async () => {
  render(<PhoneApp />);
  await flushUpdates();

  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalled();
});

it('saves a reading and sends it to the server', async () => {
  render(<PhoneApp />);

  await submitReading('Frigo viandes', '3,5');

  expect(server.rows.tempReadings).toMatchObject([{ tempC: 3.5, status: 'ok' }]);
});

it('schedules the reminder of the morning round for 11:00 in Paris', () => {
  const [[, trigger]] = nativeModules.NotifeeApiModule.createTriggerNotification.mock.calls;

  expect(new Date(trigger.timestamp).toISOString()).toBe('2027-01-08T10:00:00.000Z');
});

it('displays a new anomaly before a background fetch finishes', async () => {
  const { displayNotification } = nativeModules.NotifeeApiModule;
  let bodiesAtFinish;
  nativeModules.RNBackgroundFetch.finish.mockImplementation(() => {
    bodiesAtFinish = displayNotification.mock.calls.map(([notification]) => notification.body);
  });
  server.putRows({ anomalies: [buildAnomaly({ description: 'Fuite sous la plonge' })] });

  DeviceEventEmitter.emit('fetch', { taskId: 'fetch', timeout: false });
  await flushUpdates();

  expect(bodiesAtFinish).toEqual(['Fuite sous la plonge']);
});
