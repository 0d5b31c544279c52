import { JwtService } from '@nestjs/jwt';
import { openEventStream } from '../../test/event-stream';
import { buildEquipment } from '../../test/payloads/temperatures';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

it('ends the stream of a user who is deactivated', async () => {
  const { manager, staff } = await server.createTeam();
  const stream = await openEventStream(server, staff);

  await manager.pushRow('users', { ...staff.user, active: false });

  expect([await stream.readEvent(), await stream.readEvent()]).toEqual(['close', undefined]);
});

it('keeps the stream of the other users', async () => {
  const { manager, staff } = await server.createTeam();
  const stream = await openEventStream(server, manager);

  await manager.pushRow('users', { ...staff.user, active: false });

  expect(await stream.readEvent()).toBe('changed');
});

it('sends no event for a change in another establishment', async () => {
  const { manager, staff } = await server.createTeam();
  const otherTeam = await server.createTeam();
  const stream = await openEventStream(server, staff);

  await otherTeam.manager.pushRow('equipment', buildEquipment());
  await manager.pushRow('users', { ...staff.user, active: false });

  expect(await stream.readEvent()).toBe('close');
});

it('ends the stream when its access token expires', async () => {
  const manager = await server.signUp({ establishmentName: 'Le Comptoir' });
  const { exp } = server.app.get(JwtService).decode(manager.session.accessToken);
  jest.spyOn(server.clock, 'getTime').mockReturnValue(exp * 1000 - 200);

  const stream = await openEventStream(server, manager);

  expect(await stream.readEvent()).toBe('close');
});
