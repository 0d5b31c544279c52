import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('on a change to %s, calls the foreground listener %i times', (state, callCount) => {
  const listener = jest.fn();
  lifecycle.addForegroundListener(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledTimes(callCount);
});
