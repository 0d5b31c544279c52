import { once } from 'node:events';
import { get } from 'node:http';
import { createInterface } from 'node:readline';
import type { TestClient } from './test-client';

async function* readEventNames(input: NodeJS.ReadableStream) {
  for await (const line of createInterface({ input })) {
    if (line.startsWith('event: ')) {
      yield line.slice('event: '.length);
    }
  }
}

/** Opens GET /events and consumes the first heartbeat. readEvent resolves undefined once the stream ends. */
export async function openEventStream(
  server: { url: string },
  client: Pick<TestClient, 'session'>,
) {
  const headers = { Authorization: `Bearer ${client.session.accessToken}` };
  const [response] = await once(get(`${server.url}/events`, { headers }), 'response');
  const eventNames = readEventNames(response);
  const readEvent = async () => (await eventNames.next()).value;
  async function readRemainingEvents() {
    const remainingNames = [];
    for await (const eventName of eventNames) {
      remainingNames.push(eventName);
    }
    return remainingNames;
  }
  // The notification of an earlier write can precede the first heartbeat.
  let eventName = await readEvent();
  while (eventName === 'changed') {
    eventName = await readEvent();
  }
  expect(eventName).toBe('heartbeat');
  return { readEvent, readRemainingEvents };
}
