import {
  editMember,
  requestPasswordChange,
  requestRefresh,
  requestReset,
  requestResetCode,
  requestSignIn,
  requestSignOut,
} from '../account-requests';
import { buildEquipment } from '../payloads/temperatures';
import { setUpTestServer } from '../test-server';
import { waitUntil } from '../wait-until';

const server = setUpTestServer();

function waitForBlockedQueries(queryCount: number) {
  return waitUntil(async () => {
    const queries = await server.dataSource.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return queries.length === queryCount;
  });
}

/**
 * Blocks two requests on a row lock of tableName, so both pass the checks that precede the lock,
 * then lets them commit in order. Returns the response to the second.
 */
async function interleaveRequests<Response>(
  tableName: 'credentials' | 'establishments',
  sendFirst: () => PromiseLike<unknown>,
  sendSecond: () => PromiseLike<Response>,
) {
  const pendingResponses = await server.dataSource.transaction(async manager => {
    await manager.query(`SELECT FROM ${tableName} FOR NO KEY UPDATE`);
    const firstResponse = Promise.resolve(sendFirst());
    await waitForBlockedQueries(1);
    const secondResponse = Promise.resolve(sendSecond());
    await waitForBlockedQueries(2);
    return [firstResponse, secondResponse] as const;
  });
  const [, response] = await Promise.all(pendingResponses);
  return response;
}

it('refuses a sign-in whose password is changed after its verification', async () => {
  const { staff } = await server.createTeam();

  const response = await interleaveRequests(
    'credentials',
    () => requestPasswordChange(staff),
    () => requestSignIn(server, staff.user.email),
  );

  expect(response.body.errorCode).toBe('INVALID_CREDENTIALS');
});

it('refuses the renewal of a session that a concurrent request ends', async () => {
  const { staff } = await server.createTeam();

  const response = await interleaveRequests(
    'credentials',
    () => requestSignOut(server, staff),
    () => requestRefresh(server, staff.session.refreshToken),
  );

  expect(response.body.errorCode).toBe('UNAUTHORIZED');
});

it('refuses a password change whose currentPassword a concurrent reset replaces', async () => {
  const { manager, staff } = await server.createTeam();
  const { code } = (await requestResetCode(manager, staff)).body;

  const response = await interleaveRequests(
    'establishments',
    () => requestReset(server, staff, code),
    () => requestPasswordChange(staff),
  );

  expect(response.body.errorCode).toBe('WRONG_PASSWORD');
});

it('refuses a reset code that a concurrent request uses', async () => {
  const { manager, staff } = await server.createTeam();
  const { code } = (await requestResetCode(manager, staff)).body;

  const response = await interleaveRequests(
    'establishments',
    () => requestReset(server, staff, code),
    () => requestReset(server, staff, code),
  );

  expect(response.body.errorCode).toBe('INVALID_RESET_CODE');
});

it('rejects the operation of a manager whom a concurrent request demotes', async () => {
  const { manager, staff: secondManager } = await server.createTeam();
  await editMember(manager, secondManager, { role: 'manager' });

  const result = await interleaveRequests(
    'establishments',
    () => editMember(secondManager, manager, { role: 'staff' }),
    () => manager.pushRow('equipment', buildEquipment()),
  );

  expect(result.errorCode).toBe('MANAGER_REQUIRED');
});
