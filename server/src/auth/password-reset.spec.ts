import {
  editMember,
  requestPull,
  requestRefresh,
  requestReset,
  requestResetCode,
  requestSignIn,
} from '../../test/account-requests';
import { openEventStream } from '../../test/event-stream';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();

async function createTeamWithCode() {
  const team = await server.createTeam();
  const response = await requestResetCode(team.manager, team.staff).expect(201);
  return { ...team, code: response.body.code };
}

describe('POST /auth/reset-password', () => {
  it('replaces the password whatever the case and spacing of the code', async () => {
    const { staff, code } = await createTeamWithCode();

    await requestReset(
      server,
      staff,
      ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(),
    ).expect(200);

    expect((await requestSignIn(server, staff.user.email)).status).toBe(401);
    expect((await requestSignIn(server, staff.user.email, 'new-password')).status).toBe(200);
  });

  it('signs out the other devices at once', async () => {
    const { staff, code } = await createTeamWithCode();
    const stream = await openEventStream(server, staff);

    await requestReset(server, staff, code);

    expect((await requestPull(staff)).status).toBe(401);
    expect((await requestRefresh(server, staff.session.refreshToken)).status).toBe(401);
    expect(await stream.readRemainingEvents()).toContain('close');
  });

  it('audits who issued the code and who used it', async () => {
    const { manager, staff, code } = await createTeamWithCode();

    await requestReset(server, staff, code);

    expect(await manager.pullRows('auditEntries')).toMatchObject([
      { recordId: staff.user.id, userId: manager.user.id, reason: 'Code de réinitialisation créé' },
      { recordId: staff.user.id, userId: staff.user.id, reason: 'Mot de passe réinitialisé' },
    ]);
  });

  it('accepts a code once', async () => {
    const { staff, code } = await createTeamWithCode();

    await requestReset(server, staff, code).expect(200);

    expect((await requestReset(server, staff, code)).body.errorCode).toBe('INVALID_RESET_CODE');
  });

  it.each([
    ['2027-01-08T08:59:00.000Z', 200],
    ['2027-01-08T09:01:00.000Z', 400],
  ])('accepts a code for one hour: at %s it answers %d', async (now, expectedStatus) => {
    const { staff, code } = await createTeamWithCode();

    server.clock.setNow(now);

    expect((await requestReset(server, staff, code)).status).toBe(expectedStatus);
  });

  it('rejects a password of 7 characters', async () => {
    const { staff, code } = await createTeamWithCode();

    expect((await requestReset(server, staff, code, '1234567')).body.errorCode).toBe(
      'INVALID_INPUT',
    );
  });

  it('rejects the code of a member who was deactivated since', async () => {
    const { manager, staff, code } = await createTeamWithCode();

    await editMember(manager, staff, { active: false });

    expect((await requestReset(server, staff, code)).body.errorCode).toBe('INVALID_RESET_CODE');
  });

  it('rejects a code that a newer one has replaced', async () => {
    const { manager, staff, code } = await createTeamWithCode();

    await requestResetCode(manager, staff);

    expect((await requestReset(server, staff, code)).body.errorCode).toBe('INVALID_RESET_CODE');
  });

  it('rejects the code of another account', async () => {
    const { manager, code } = await createTeamWithCode();

    expect((await requestReset(server, manager, code)).body.errorCode).toBe('INVALID_RESET_CODE');
  });
});

describe('POST /auth/reset-codes', () => {
  it('issues a code of 8 characters', async () => {
    expect((await createTeamWithCode()).code).toHaveLength(8);
  });

  it('rejects a staff member as the issuer', async () => {
    const { staff } = await server.createTeam();

    expect((await requestResetCode(staff, staff)).body.errorCode).toBe('MANAGER_REQUIRED');
  });

  it.each([{ role: 'manager' }, { active: false }])(
    'issues no code for a member with %j',
    async fields => {
      const { manager, staff } = await server.createTeam();
      await editMember(manager, staff, fields);

      expect((await requestResetCode(manager, staff)).body.errorCode).toBe('OPERATION_NOT_ALLOWED');
    },
  );

  it('issues no code for a member of another establishment', async () => {
    const { manager } = await server.createTeam();
    const { staff } = await server.createTeam();

    expect((await requestResetCode(manager, staff)).body.errorCode).toBe('OPERATION_NOT_ALLOWED');
  });
});

describe('POST /auth/reset-mail', () => {
  it('reports that SMTP_URL is unset', async () => {
    const response = await server.http.post('/auth/reset-mail').send({ email: 'lea@example.com' });

    expect(response.body).toEqual({ isMailEnabled: false });
  });
});
