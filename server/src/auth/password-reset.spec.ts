import {
  editMember,
  requestPull,
  requestRefresh,
  requestReset,
  requestSignIn,
} from '../../test/account-requests';
import { openEventStream } from '../../test/event-stream';
import type { TestClient } from '../../test/test-client';
import { setUpTestServer } from '../../test/test-server';
import { ResetCodesService } from './reset-codes.service';

const server = setUpTestServer();

function requestCode(issuer: TestClient, member: TestClient) {
  return issuer.http.post('/auth/reset-codes').send({ userId: member.user.id });
}

async function createTeamWithCode() {
  const team = await server.createTeam();
  const response = await requestCode(team.manager, team.staff).expect(201);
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

  it('accepts a code once, even from concurrent requests', async () => {
    const { staff, code } = await createTeamWithCode();

    const responses = await Promise.all([
      requestReset(server, staff, code),
      requestReset(server, staff, code),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
  });

  it('rejects a code after one hour', async () => {
    const { staff, code } = await createTeamWithCode();

    server.clock.setNow('2027-01-08T09:01:00.000Z');

    expect((await requestReset(server, staff, code)).body.errorCode).toBe('INVALID_RESET_CODE');
  });

  it('rejects a code that a newer one has replaced', async () => {
    const { manager, staff, code } = await createTeamWithCode();

    await requestCode(manager, staff);

    expect((await requestReset(server, staff, code)).body.errorCode).toBe('INVALID_RESET_CODE');
  });

  it('rejects the code of another account', async () => {
    const { manager, code } = await createTeamWithCode();

    expect((await requestReset(server, manager, code)).body.errorCode).toBe('INVALID_RESET_CODE');
  });
});

describe('POST /auth/reset-codes', () => {
  it('rejects a staff member as the issuer', async () => {
    const { staff } = await server.createTeam();

    expect((await requestCode(staff, staff)).body.errorCode).toBe('MANAGER_REQUIRED');
  });

  it('issues no code for another manager', async () => {
    const { manager, staff } = await server.createTeam();
    await editMember(manager, staff, { role: 'manager' });

    expect((await requestCode(manager, staff)).body.errorCode).toBe('OPERATION_NOT_ALLOWED');
  });

  it('issues no code for a member of another establishment', async () => {
    const { manager } = await server.createTeam();
    const { staff } = await server.createTeam();

    expect((await requestCode(manager, staff)).body.errorCode).toBe('OPERATION_NOT_ALLOWED');
  });
});

describe('POST /auth/reset-mail', () => {
  it('reports that SMTP_URL is unset', async () => {
    const response = await server.http.post('/auth/reset-mail').send({ email: 'lea@example.com' });

    expect(response.body).toEqual({ isMailEnabled: false });
  });
});

describe('issueAsOperator', () => {
  it('names an address that matches no account', async () => {
    await expect(
      server.app.get(ResetCodesService).issueAsOperator('unknown@example.com'),
    ).rejects.toThrow('email unknown@example.com matches no active account');
  });

  it('issues a code for a manager', async () => {
    const manager = await server.signUp({
      email: 'owner@example.com',
      establishmentName: 'Le Comptoir',
    });

    const { code } = await server.app.get(ResetCodesService).issueAsOperator('owner@example.com');

    expect((await requestReset(server, manager, code)).status).toBe(200);
  });
});
