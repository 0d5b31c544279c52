import Bugsnag from '@bugsnag/react-native';
import { startCrashReports } from './crashReports';

jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  setUser: jest.fn(),
  addMetadata: jest.fn(),
  notify: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('does not start Bugsnag without a key', () => {
  startCrashReports(false);

  expect(Bugsnag.start).not.toHaveBeenCalled();
});

it('passes only the id and the role of the user', () => {
  startCrashReports(true).setUser({ id: 'user-1', role: 'staff', email: 'yanis@impec.test' });

  expect(Bugsnag.setUser.mock.calls).toEqual([['user-1']]);
  expect(Bugsnag.addMetadata.mock.calls).toEqual([['account', { role: 'staff' }]]);
});

it('clears the user at sign-out', () => {
  startCrashReports(true).setUser(null);

  expect(Bugsnag.setUser.mock.calls).toEqual([[undefined]]);
  expect(Bugsnag.addMetadata.mock.calls).toEqual([['account', { role: null }]]);
});

it('reports a thrown string as an Error', () => {
  startCrashReports(true).reportError('Timeout');

  expect(Bugsnag.notify).toHaveBeenCalledWith(new Error('Timeout'));
});
