import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['success', 'notificationSuccess'],
  ['alert', 'notificationError'],
])('maps %s to %s', (kind, expectedType) => {
  haptics.triggerFeedback(kind);

  expect(trigger.mock.lastCall[0]).toBe(expectedType);
});
