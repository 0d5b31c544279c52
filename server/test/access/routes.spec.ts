import { randomUUID } from 'node:crypto';
import openapi from '../../openapi.json';
import { buildJpeg } from '../payloads/traceability';
import { createTestFixture } from '../test-fixture';
import { setUpTestServer, TEST_PASSWORD } from '../test-server';
import { createCallers, type Callers } from './callers';

const CALLER_NAMES = ['anonymous', 'staff', 'otherStaff', 'manager', 'deactivated', 'outsider'];

/** One status per item of CALLER_NAMES. A request that names an account or a photo names the staff member's. */
const STATUSES_BY_ROUTE = {
  'GET /health': [200, 200, 200, 200, 200, 200],
  'POST /auth/signup': [201, 201, 201, 201, 201, 201],
  'POST /auth/login': [401, 200, 200, 200, 401, 200],
  'POST /auth/refresh': [401, 200, 200, 200, 401, 200],
  'POST /auth/logout': [204, 204, 204, 204, 204, 204],
  'POST /auth/reset-codes': [401, 403, 403, 201, 401, 403],
  'POST /auth/reset-mail': [200, 200, 200, 200, 200, 200],
  'POST /auth/reset-password': [400, 400, 400, 400, 400, 400],
  'POST /account/password': [401, 204, 204, 204, 401, 204],
  'POST /account/deletion': [401, 204, 204, 409, 401, 204],
  'POST /establishment/invite-code': [401, 403, 403, 201, 401, 201],
  'GET /users/sync-times': [401, 403, 403, 200, 401, 200],
  'GET /notification-settings': [401, 200, 200, 200, 401, 200],
  'PUT /notification-settings': [401, 403, 403, 200, 401, 200],
  'POST /ops': [401, 200, 200, 200, 401, 200],
  'GET /sync': [401, 200, 200, 200, 401, 200],
  'GET /events': [401, 200, 200, 200, 401, 200],
  'POST /media': [401, 201, 201, 201, 401, 201],
  'GET /media/{photoKey}': [401, 200, 200, 200, 401, 404],
};

const server = setUpTestServer();
let callers: Callers;
let photoKey: string;

function buildJsonBody(callerName: string, route: string) {
  const { session } = callers[callerName];
  const refreshToken = session?.refreshToken ?? 'unknown';
  const target = callers.staff.user;
  return {
    'POST /auth/signup': {
      email: `${randomUUID()}@example.com`,
      password: TEST_PASSWORD,
      displayName: 'Inès',
      establishmentName: 'Le Zinc',
    },
    'POST /auth/login': {
      email: session?.user.email ?? 'unknown@example.com',
      password: TEST_PASSWORD,
    },
    'POST /auth/refresh': { refreshToken },
    'POST /auth/logout': { refreshToken },
    'POST /auth/reset-codes': { userId: target.id },
    'POST /auth/reset-mail': { email: target.email },
    'POST /auth/reset-password': {
      email: target.email,
      code: 'WRONG',
      newPassword: 'new-password',
    },
    'POST /account/password': { currentPassword: TEST_PASSWORD, newPassword: 'new-password' },
    'POST /account/deletion': { currentPassword: TEST_PASSWORD },
    'PUT /notification-settings': { isEmailEnabled: false },
    'POST /ops': { ops: [] },
  }[route];
}

async function callRoute(callerName: string, route: string) {
  const [method, path] = route.split(' ');
  const url = `${path.replace('{photoKey}', photoKey)}?since=0`;
  const request = callers[callerName].http[method.toLowerCase()](url);
  if (route === 'POST /media') {
    return request.attach('file', buildJpeg(), 'photo.jpg');
  }
  if (route === 'GET /events') {
    // The stream never ends, so only its first chunk is read.
    return request.parse((response, callback) => response.once('data', () => callback(null, {})));
  }
  return request.send(buildJsonBody(callerName, route));
}

/** Lists what no response to callerName may contain. */
function listSecrets(callerName: string) {
  const otherSessions = CALLER_NAMES.filter(name => name !== callerName).flatMap(
    name => callers[name].session ?? [],
  );
  const isMember = ['staff', 'otherStaff', 'manager'].includes(callerName);
  return [
    '$argon2',
    ...otherSessions.flatMap(session => [session.accessToken, session.refreshToken]),
    ...(isMember ? [] : otherSessions.map(session => session.user.email)),
    ...(isMember ? [] : [callers.manager.user.id]),
  ];
}

it('covers every route of the OpenAPI file', () => {
  const routes = Object.entries(openapi.paths).flatMap(([path, operationsByMethod]) =>
    Object.keys(operationsByMethod).map(method => `${method.toUpperCase()} ${path}`),
  );

  expect(Object.keys(STATUSES_BY_ROUTE).sort()).toEqual(routes.sort());
});

describe.each(Object.entries(STATUSES_BY_ROUTE))('%s', (route, statuses) => {
  beforeAll(async () => {
    const fixture = await createTestFixture(server);
    // This member keeps the team active whichever callers delete their account.
    await fixture.addStaffMember();
    callers = await createCallers(server, fixture);
    ({ photoKey } = (await callRoute('staff', 'POST /media')).body);
  });

  it.each(CALLER_NAMES.map((callerName, index) => [callerName, statuses[index]]))(
    'answers %s with %d and no secret',
    async (callerName, expectedStatus) => {
      const { status, text = '' } = await callRoute(callerName, route);

      expect(status).toBe(expectedStatus);
      expect(listSecrets(callerName).filter(secret => text.includes(secret))).toEqual([]);
    },
  );
});
