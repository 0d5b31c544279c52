import { FakeXMLHttpRequest } from '../test-utils/FakeXMLHttpRequest';
import { createPushService } from './pushService';

let request;

function openStream() {
  global.XMLHttpRequest = FakeXMLHttpRequest;
  FakeXMLHttpRequest.onSend = sentRequest => {
    request = sentRequest;
  };
  const push = createPushService('https://api.test', null);
  const messages = [];
  push.onMessage(message => messages.push(message));
  const unregister = push.register('token');
  jest.runOnlyPendingTimers();
  return { messages, unregister };
}

it('authenticates the stream with the token', () => {
  openStream();

  expect(request.headers.Authorization).toBe('Bearer token');
});

it.each([
  ['changed', 'changed'],
  ['heartbeat', 'heartbeat'],
  ['close', 'disconnected'],
])('maps the %s event to %s', (eventName, expectedMessage) => {
  const { messages } = openStream();

  request.receiveResponse(200, `event: ${eventName}\ndata: {}\n\n`);

  expect(messages).toEqual([expectedMessage]);
});

it('maps a refused token to disconnected', () => {
  const { messages } = openStream();

  request.receiveResponse(401, '');

  expect(messages).toEqual(['disconnected']);
});

it('reports no disconnection when the app closes the stream', () => {
  const { messages, unregister } = openStream();

  unregister();

  expect(messages).toEqual([]);
});
