import {
  requestPull,
  requestRefresh,
  requestSignIn,
  startSecondSession,
} from '../../test/account-requests';
import { openEventStream } from '../../test/event-stream';
import { setUpTestServer, TEST_PASSWORD } from '../../test/test-server';

const server = setUpTestServer();

function requestSignUp(fields: object) {
  return server.http
    .post('/auth/signup')
    .send({ email: 'unused@example.com', password: TEST_PASSWORD, displayName: 'Léa', ...fields });
}

function signUpManager(fields: object = {}) {
  return server.signUp({ establishmentName: 'Le Comptoir', ...fields });
}

describe('POST /auth/signup', () => {
  it('makes the creator of an establishment its manager', async () => {
    expect((await signUpManager()).user.role).toBe('manager');
  });

  it('joins as staff whatever the case and spacing of the invite code', async () => {
    const { establishment } = await server.createTeam();

    const { user } = await server.signUp({
      inviteCode: ` ${establishment.inviteCode.toLowerCase()} `,
    });

    expect(user).toMatchObject({ role: 'staff', establishmentId: establishment.id });
  });

  it('rejects an e-mail address that is already used in another case', async () => {
    await signUpManager({ email: 'duplicate@example.com' });

    const response = await requestSignUp({
      email: ' Duplicate@Example.com ',
      establishmentName: 'Chez Léa',
    });

    expect(response.body).toMatchObject({ statusCode: 409, errorCode: 'EMAIL_ALREADY_USED' });
  });

  it.each([
    [{ inviteCode: '000000' }, 'UNKNOWN_INVITE_CODE'],
    [{}, 'INVALID_INPUT'],
    [{ establishmentName: 'Chez Léa', inviteCode: 'K7M2QX' }, 'INVALID_INPUT'],
    [{ establishmentName: 'Chez Léa', password: '1234567' }, 'INVALID_INPUT'],
    [{ establishmentName: 'Chez Léa', timezone: 'Europe/Lyon' }, 'INVALID_INPUT'],
  ])('rejects %j with %s', async (fields, errorCode) => {
    expect((await requestSignUp(fields)).body).toMatchObject({ statusCode: 400, errorCode });
  });
});

describe('POST /auth/login', () => {
  it('ignores the case and spacing of the e-mail address', async () => {
    const { user } = await signUpManager({ email: 'mixed-case@example.com' });

    const response = await requestSignIn(server, ' Mixed-Case@EXAMPLE.com ');

    expect(response.body.user.id).toBe(user.id);
  });

  it('gives the same error for a wrong password and an unknown address', async () => {
    const { user } = await signUpManager();

    const wrongPassword = await requestSignIn(server, user.email, 'wrong-password');
    const unknownAddress = await requestSignIn(server, 'unknown@example.com');

    expect(wrongPassword.body.errorCode).toBe('INVALID_CREDENTIALS');
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  it('issues an access token that expires after 15 minutes', async () => {
    const manager = await startSecondSession(server, await signUpManager());

    server.clock.setNow('2027-01-08T08:16:00.000Z');

    expect((await requestPull(manager)).status).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('accepts the same token again after a lost response', async () => {
    const { session } = await signUpManager();
    await requestRefresh(server, session.refreshToken);

    expect((await requestRefresh(server, session.refreshToken)).status).toBe(200);
  });

  it('rejects a token once its successor has been used', async () => {
    const { session } = await signUpManager();
    const successor = await requestRefresh(server, session.refreshToken);
    await requestRefresh(server, successor.body.refreshToken).expect(200);

    expect((await requestRefresh(server, session.refreshToken)).status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  function requestSignOut({ refreshToken }: { refreshToken: string }) {
    return server.http.post('/auth/logout').send({ refreshToken }).expect(204);
  }

  it('invalidates both tokens at once', async () => {
    const manager = await signUpManager();

    await requestSignOut(manager.session);

    expect((await requestPull(manager)).status).toBe(401);
    expect((await requestRefresh(server, manager.session.refreshToken)).status).toBe(401);
  });

  it('ends a session that concurrent requests are renewing', async () => {
    const manager = await signUpManager();
    const renewals = Array.from({ length: 8 }, () =>
      requestRefresh(server, manager.session.refreshToken),
    );

    await Promise.all([requestSignOut(manager.session), ...renewals]);

    expect((await requestPull(manager)).status).toBe(401);
  });

  it('closes the event stream', async () => {
    const manager = await signUpManager();
    const stream = await openEventStream(server, manager);

    await requestSignOut(manager.session);

    expect(await stream.readRemainingEvents()).toContain('close');
  });

  it('keeps the other sessions of the user', async () => {
    const manager = await signUpManager();
    const secondSession = await startSecondSession(server, manager);

    await requestSignOut(manager.session);

    expect((await requestPull(secondSession)).status).toBe(200);
  });
});

describe('with AUTH_REQUESTS_PER_MINUTE set to 2', () => {
  const throttledServer = setUpTestServer({ AUTH_REQUESTS_PER_MINUTE: 2 });

  it.each([
    ['/auth/signup', 'TOO_MANY_REQUESTS'],
    ['/auth/login', 'TOO_MANY_REQUESTS'],
    ['/auth/reset-mail', 'TOO_MANY_REQUESTS'],
    ['/auth/reset-password', 'TOO_MANY_REQUESTS'],
    ['/auth/refresh', 'INVALID_INPUT'],
  ])('answers the third empty request to %s with %s', async (path, errorCode) => {
    await throttledServer.http.post(path).send({}).expect(400);
    await throttledServer.http.post(path).send({}).expect(400);

    expect((await throttledServer.http.post(path).send({})).body.errorCode).toBe(errorCode);
  });
});
