import { editMember, requestReset } from '../../test/account-requests';
import { setUpTestServer } from '../../test/test-server';
import { runResetCodeCommand } from './reset-code-command';

const server = setUpTestServer();

// The command reads the process environment and the system clock.
beforeEach(() => {
  process.env.JWT_SECRET = 'x'.repeat(32);
  server.clock.setNow();
});

it('issues a code that resets the password of a manager', async () => {
  const manager = await server.signUp({
    email: 'owner@example.com',
    establishmentName: 'Le Comptoir',
  });

  const { code } = await runResetCodeCommand('Owner@Example.com');

  expect((await requestReset(server, manager, code)).status).toBe(200);
});

it('names an address that matches no active account', async () => {
  const { manager, establishment } = await server.createTeam();
  const member = await server.signUp({
    email: 'former@example.com',
    inviteCode: establishment.inviteCode,
  });
  await editMember(manager, member, { active: false });

  await expect(runResetCodeCommand('former@example.com')).rejects.toThrow(
    'email former@example.com matches no active account',
  );
});
