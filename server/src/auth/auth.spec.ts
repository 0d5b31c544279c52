import { JwtService } from '@nestjs/jwt';
import {
  requestPull,
  requestRefresh,
  requestSignIn,
  requestSignOut,
  startSecondSession,
} from '../../test/account-requests';
import { openEventStream } from '../../test/event-stream';
import { TestClient } from '../../test/test-client';
import { setUpTestServer, TEST_PASSWORD } from '../../test/test-server';
import { RefreshToken } from './entities/refresh-token.entity';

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

  it.each([
    [7, 400],
    [8, 201],
    [128, 201],
    [129, 400],
  ])('answers a password of %d characters with %d', async (length, expectedStatus) => {
    const response = await requestSignUp({
      email: `length-${length}@example.com`,
      password: 'x'.repeat(length),
      establishmentName: 'Chez Léa',
    });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [254, 201],
    [255, 400],
  ])('answers an e-mail address of %d characters with %d', async (length, expectedStatus) => {
    const email = `@${'subdomain.'.repeat(20)}example.com`.padStart(length, 'x');

    expect((await requestSignUp({ email, establishmentName: 'Chez Léa' })).status).toBe(
      expectedStatus,
    );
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
});

describe('an access token', () => {
  it.each([
    ['2027-01-08T08:14:01.000Z', 200],
    ['2027-01-08T08:15:59.000Z', 401],
  ])('lasts 15 minutes: at %s it gets %d', async (now, expectedStatus) => {
    const manager = await signUpManager();

    server.clock.setNow(now);

    expect((await requestPull(manager)).status).toBe(expectedStatus);
  });

  it.each([
    [{}, 200],
    [{ secret: 'another-secret' }, 401],
    [{ algorithm: 'HS512' }, 401],
  ] as const)('that is signed again with %j gets %d', async (options, expectedStatus) => {
    const manager = await signUpManager();
    const jwt = server.app.get(JwtService);
    const { sub, sid, iat } = jwt.decode(manager.session.accessToken);

    manager.session.accessToken = jwt.sign({ sub, sid, iat }, options);

    expect((await requestPull(manager)).status).toBe(expectedStatus);
  });
});

describe('POST /auth/refresh', () => {
  it('accepts the same token again after a lost response', async () => {
    const { session } = await signUpManager();
    await requestRefresh(server, session.refreshToken);

    expect((await requestRefresh(server, session.refreshToken)).status).toBe(200);
  });

  it('keeps the other sessions of the user', async () => {
    const manager = await signUpManager();
    const secondSession = await startSecondSession(server, manager);
    const successor = await requestRefresh(server, manager.session.refreshToken);

    await requestRefresh(server, successor.body.refreshToken).expect(200);

    expect((await requestPull(secondSession)).status).toBe(200);
  });

  it('rejects the value that the database holds for a token', async () => {
    const { user } = await signUpManager();
    const { tokenHash } = await server.dataSource.manager.findOneByOrFail(RefreshToken, {
      userId: user.id,
    });

    expect((await requestRefresh(server, tokenHash)).status).toBe(401);
  });

  it('rejects a token once its successor has been used', async () => {
    const { session } = await signUpManager();
    const successor = await requestRefresh(server, session.refreshToken);
    await requestRefresh(server, successor.body.refreshToken).expect(200);

    expect((await requestRefresh(server, session.refreshToken)).status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it('invalidates both tokens at once', async () => {
    const manager = await signUpManager();

    await requestSignOut(server, manager);

    expect((await requestPull(manager)).status).toBe(401);
    expect((await requestRefresh(server, manager.session.refreshToken)).status).toBe(401);
  });

  it('closes the event stream', async () => {
    const manager = await signUpManager();
    const stream = await openEventStream(server, manager);

    await requestSignOut(server, manager);

    expect(await stream.readRemainingEvents()).toContain('close');
  });

  it('keeps the other sessions of the user', async () => {
    const manager = await signUpManager();
    const secondSession = await startSecondSession(server, manager);

    await requestSignOut(server, manager);

    expect((await requestPull(secondSession)).status).toBe(200);
  });
});

describe('with AUTH_REQUESTS_PER_MINUTE set to 2', () => {
  const throttledServer = setUpTestServer({ AUTH_REQUESTS_PER_MINUTE: 2 });

  it.each(['/account/password', '/account/deletion'])(
    'refuses the third request to %s',
    async path => {
      const { session } = await signUpManager();
      const { http } = new TestClient(throttledServer, session);
      await http.post(path).send({}).expect(400);
      await http.post(path).send({}).expect(400);

      expect((await http.post(path).send({})).body.errorCode).toBe('TOO_MANY_REQUESTS');
    },
  );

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
