import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  createConnectivity('https://api.test').addListener(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(isOnline);
});

it('replaces the third-party reachability URL', () => {
  createConnectivity('https://api.test');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.test/health');
});
