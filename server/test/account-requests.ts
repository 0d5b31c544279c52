import { TestClient } from './test-client';
import { TEST_PASSWORD, type TestServer } from './test-server';

export function requestSignIn(server: TestServer, email: string | null, password = TEST_PASSWORD) {
  return server.http.post('/auth/login').send({ email, password });
}

export function requestRefresh(server: TestServer, refreshToken: string) {
  return server.http.post('/auth/refresh').send({ refreshToken });
}

export function requestReset(server: TestServer, { user }: TestClient, code: string) {
  return server.http
    .post('/auth/reset-password')
    .send({ email: user.email, code, newPassword: 'new-password' });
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
