import { buildEquipment } from '../../test-utils/factories/temperatures';
import { startHeadlessApp } from '../../test-utils/startHeadlessApp';

async function startWithOpenStream() {
  const context = await startHeadlessApp();
  const { push, clock } = context.device;

  async function fireMessage(message) {
    push.fireMessage(message);
    await jest.advanceTimersByTimeAsync(0);
  }
  async function advanceSeconds(secondCount: number) {
    for (let second = 0; second < secondCount; second++) {
      clock.advanceMinutes(1 / 60);
      await jest.advanceTimersByTimeAsync(0);
    }
  }
  return { ...context, push, fireMessage, advanceSeconds };
}

it('pulls on the first heartbeat, to cover the changes made while connecting', async () => {
  const { app, server, fireMessage } = await startWithOpenStream();
  server.putRow('equipment', buildEquipment());

  await fireMessage('heartbeat');

  expect(app.records.rows.equipment).toHaveLength(1);
});

it.each([
  ['changed', 1],
  ['heartbeat', 0],
])('on a later %s event, pulls %d new row', async (message, expectedRowCount) => {
  const { app, server, fireMessage } = await startWithOpenStream();
  await fireMessage('heartbeat');
  server.putRow('equipment', buildEquipment());

  await fireMessage(message);

  expect(app.records.rows.equipment).toHaveLength(expectedRowCount);
});

it('keeps one stream while heartbeats arrive', async () => {
  const { push, fireMessage, advanceSeconds } = await startWithOpenStream();

  for (let heartbeatCount = 0; heartbeatCount < 4; heartbeatCount++) {
    await advanceSeconds(25);
    await fireMessage('heartbeat');
  }

  expect(push.registeredTokens).toHaveLength(1);
});

it('reopens a stream that stays silent for a minute', async () => {
  const { push, advanceSeconds } = await startWithOpenStream();

  await advanceSeconds(61);

  expect(push.registeredTokens).toHaveLength(2);
});

it('reopens a closed stream with a renewed token', async () => {
  const { app, push, fireMessage, advanceSeconds } = await startWithOpenStream();
  app.user.api.session.accessToken = 'expired';

  await fireMessage('disconnected');
  await advanceSeconds(1);

  expect(push.registeredTokens).toEqual(['token-manager', 'token-manager']);
});

it('opens no stream after a sign-out', async () => {
  const { app, push, fireMessage, advanceSeconds } = await startWithOpenStream();
  await fireMessage('disconnected');

  await app.services.session.signOut();
  await advanceSeconds(120);

  expect(push.registeredTokens).toHaveLength(1);
});
