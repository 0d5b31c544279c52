import {
  requestPasswordChange,
  requestPull,
  requestSignIn,
  startSecondSession,
} from '../../test/account-requests';
import { buildReading } from '../../test/payloads/temperatures';
import type { TestClient } from '../../test/test-client';
import { setUpTestServer, TEST_PASSWORD } from '../../test/test-server';
import { RefreshToken } from './entities/refresh-token.entity';

const server = setUpTestServer();

describe('POST /account/password', () => {
  it('replaces the password', async () => {
    const { staff } = await server.createTeam();

    await requestPasswordChange(staff).expect(204);

    expect((await requestSignIn(server, staff.user.email)).status).toBe(401);
    expect((await requestSignIn(server, staff.user.email, 'new-password')).status).toBe(200);
  });

  it('ends every session except the one that sent the request', async () => {
    const { staff } = await server.createTeam();
    const secondSession = await startSecondSession(server, staff);

    await requestPasswordChange(staff);

    expect((await requestPull(secondSession)).status).toBe(401);
    expect((await requestPull(staff)).status).toBe(200);
  });

  it('is audited', async () => {
    const { manager, staff } = await server.createTeam();

    await requestPasswordChange(staff);

    expect(await manager.pullRows('auditEntries')).toMatchObject([
      { recordId: staff.user.id, reason: 'Mot de passe modifié' },
    ]);
  });

  it.each([
    [{ currentPassword: 'wrong-password' }, 'WRONG_PASSWORD'],
    [{ newPassword: '1234567' }, 'INVALID_INPUT'],
  ])('rejects %j with %s', async (fields, errorCode) => {
    const { staff } = await server.createTeam();

    expect((await requestPasswordChange(staff, fields)).body.errorCode).toBe(errorCode);
  });
});

describe('POST /account/deletion', () => {
  function requestDeletion(client: TestClient, currentPassword = TEST_PASSWORD) {
    return client.http.post('/account/deletion').send({ currentPassword });
  }

  it('removes the e-mail address and the credentials', async () => {
    const { manager, staff } = await server.createTeam();

    await requestDeletion(staff).expect(204);

    expect((await manager.pullRows('users')).at(-1)).toMatchObject({
      displayName: 'Yanis',
      email: null,
      active: false,
    });
    expect(
      await server.dataSource.query('SELECT 1 FROM credentials WHERE "userId" = $1', [
        staff.user.id,
      ]),
    ).toEqual([]);
  });

  it('leaves no e-mail address in the audit trail', async () => {
    const { staff } = await server.createTeam();

    await requestDeletion(staff);

    const entries = await server.dataSource.query(
      'SELECT * FROM audit_entries WHERE "recordId" = $1',
      [staff.user.id],
    );
    expect(entries).toHaveLength(2);
    expect(JSON.stringify(entries)).not.toContain('@example.com');
  });

  it('leaves no refresh token in the database', async () => {
    const { staff } = await server.createTeam();

    await requestDeletion(staff);

    expect(await server.dataSource.manager.countBy(RefreshToken, { userId: staff.user.id })).toBe(
      0,
    );
  });

  it('keeps the records', async () => {
    const { manager, staff } = await server.createTeam();
    await staff.pushRow(
      'tempReadings',
      buildReading(null, { kind: 'service', product: 'Soupe', tempC: 70 }),
    );

    await requestDeletion(staff);

    expect(await manager.pullRows('tempReadings')).toMatchObject([
      { userId: staff.user.id, deletedAt: null },
    ]);
  });

  it('ends the sessions at once', async () => {
    const { staff } = await server.createTeam();

    await requestDeletion(staff);

    expect((await requestPull(staff)).status).toBe(401);
  });

  it('frees the e-mail address for a separate account', async () => {
    const { staff, establishment } = await server.createTeam();
    await requestDeletion(staff);

    const { user } = await server.signUp({
      email: staff.user.email,
      inviteCode: establishment.inviteCode,
    });

    expect(user.id).not.toBe(staff.user.id);
  });

  it('cannot be undone by a reactivation', async () => {
    const { manager, staff } = await server.createTeam();
    await requestDeletion(staff);

    expect((await manager.pushRow('users', staff.user)).errorCode).toBe('OPERATION_NOT_ALLOWED');
  });

  it('rejects a wrong password', async () => {
    const { staff } = await server.createTeam();

    expect((await requestDeletion(staff, 'wrong-password')).body.errorCode).toBe('WRONG_PASSWORD');
  });

  it('rejects the last manager of an active team', async () => {
    const { manager } = await server.createTeam();

    expect((await requestDeletion(manager)).body.errorCode).toBe('LAST_MANAGER');
  });

  it('invalidates the invite code when the only member leaves', async () => {
    const manager = await server.signUp({ establishmentName: 'Le Comptoir' });
    const [{ inviteCode }] = await manager.pullRows('establishments');

    await requestDeletion(manager).expect(204);

    await expect(server.signUp({ inviteCode })).rejects.toThrow('got 400');
  });
});
