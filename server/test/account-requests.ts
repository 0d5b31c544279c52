import { TestClient } from './test-client';
import { TEST_PASSWORD, type TestServer } from './test-server';

export function requestSignIn(server: TestServer, email: string | null, password = TEST_PASSWORD) {
  return server.http.post('/auth/login').send({ email, password });
}

export function requestRefresh(server: TestServer, refreshToken: string) {
  return server.http.post('/auth/refresh').send({ refreshToken });
}

export function requestSignOut(server: TestServer, { session }: TestClient) {
  return server.http.post('/auth/logout').send({ refreshToken: session.refreshToken }).expect(204);
}

export function requestPasswordChange(client: TestClient, fields: object = {}) {
  return client.http
    .post('/account/password')
    .send({ currentPassword: TEST_PASSWORD, newPassword: 'new-password', ...fields });
}

export function requestResetCode(issuer: TestClient, member: TestClient) {
  return issuer.http.post('/auth/reset-codes').send({ userId: member.user.id });
}

export function requestReset(
  server: TestServer,
  { user }: TestClient,
  code: string,
  newPassword = 'new-password',
) {
  return server.http.post('/auth/reset-password').send({ email: user.email, code, newPassword });
}

/** Pulls with the client's current access token, without renewing it. */
export function requestPull(client: TestClient) {
  return client.http.get('/sync').query({ since: 0 });
}

export async function startSecondSession(server: TestServer, client: TestClient) {
  return new TestClient(server, (await requestSignIn(server, client.user.email).expect(200)).body);
}

export function editMember(
  sender: TestClient,
  member: TestClient,
  fields: object,
  createdAt?: string,
) {
  return sender.pushRow('users', { ...member.user, ...fields }, createdAt);
}
