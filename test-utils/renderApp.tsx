import { act, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import App from '../App';
import { createAppServices } from '../bootstrap/createAppServices';
import { createFixedSession } from '../dev/stand-ins/authRoutes';
import { InMemoryServer } from '../dev/stand-ins/InMemoryServer';
import { removeTemporaryDirectories } from '../dev/stand-ins/TemporaryDirectory';
import type { DateTimePickerProps } from '../device/DateTimePicker';
import type { Role } from '../domain/enums';
import type { RowLists } from '../services/api/types';
import { buildEstablishment, buildUser, TEST_NOW } from './factories/establishment';
import { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { flushUpdates } from './interactions';

afterAll(removeTemporaryDirectories);

export interface RenderOptions extends Partial<RowLists> {
  /** null starts signed out. */
  role?: Role | null;
  now?: string;
  /** Runs before the app starts. */
  configureDevice?: (device: FakeDevice, server: InMemoryServer) => void;
}

function FakeDateTimePicker({ value, onConfirm }: DateTimePickerProps) {
  return <TextInput aria-label="Sélecteur" value={value} onChangeText={onConfirm} />;
}

function createDevice(clock: FakeClock, server: InMemoryServer, role: Role | null) {
  const device = new FakeDevice(clock, server.httpAdapter);
  device.DateTimePicker = FakeDateTimePicker;
  device.secret = role && JSON.stringify(createFixedSession(buildUser(role)));
  return device;
}

async function startApp(device: FakeDevice) {
  const services = createAppServices(device, { apiUrl: 'http://in-memory.test' });
  render(<App services={services} />);
  await flushUpdates();
  return services;
}

async function runAndFlush(callback: () => void) {
  await act(async () => callback());
  await flushUpdates();
}

/** Renders the whole app against an in-memory server that holds the given rows, after the first sync. */
export async function renderApp({
  role = 'manager',
  now = TEST_NOW,
  configureDevice,
  ...rows
}: RenderOptions = {}) {
  const clock = new FakeClock(now);
  const server = new InMemoryServer(() => clock.getNow());
  server.putRows({
    establishments: [buildEstablishment()],
    users: [buildUser('manager'), buildUser('staff'), buildUser('secondStaff')],
    ...rows,
  });
  const device = createDevice(clock, server, role);
  configureDevice?.(device, server);
  let currentDevice = device;
  let services = await startApp(device);

  async function replaceApp(nextDevice: FakeDevice) {
    screen.unmount();
    const session = services.session.store.getState();
    if (session.status === 'signedIn') {
      session.userServices.stopServices();
    }
    currentDevice = nextDevice;
    services = await startApp(nextDevice);
  }

  return {
    /** The first phone. The functions below apply to the phone on screen. */
    device,
    server,
    setOnline: (isOnline: boolean) => runAndFlush(() => currentDevice.setOnline(isOnline)),
    setNow: (instant: string) => runAndFlush(() => clock.setNow(instant)),
    advanceMinutes: (minuteCount: number) => runAndFlush(() => clock.advanceMinutes(minuteCount)),
    /** Stores rows on the server as another phone would, and fires the change event. */
    receiveRows: (remoteRows: Partial<RowLists>) =>
      runAndFlush(() => {
        server.putRows(remoteRows);
        currentDevice.push.fireMessage('changed');
      }),
    restartApp: () => replaceApp(currentDevice),
    /** Closes the app and opens it on a new phone of the same server. */
    switchPhone: (otherRole: Role | null) => replaceApp(createDevice(clock, server, otherRole)),
    switchToFirstPhone: () => replaceApp(device),
  };
}
