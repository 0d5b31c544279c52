import { editMember, requestPull, requestSignIn } from '../../test/account-requests';
import { openEventStream } from '../../test/event-stream';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();

describe('roles', () => {
  it('rejects a staff member’s own promotion', async () => {
    const { staff } = await server.createTeam();

    expect((await editMember(staff, staff, { role: 'manager' })).errorCode).toBe(
      'MANAGER_REQUIRED',
    );
  });

  it('rejects a staff member’s change to a colleague', async () => {
    const { manager, staff } = await server.createTeam();

    expect((await editMember(staff, manager, { active: false })).errorCode).toBe(
      'MANAGER_REQUIRED',
    );
  });

  it('sends the invite code in the next pull of a promoted member', async () => {
    const { manager, staff, establishment } = await server.createTeam();
    const { cursor } = await staff.pullPage();

    await editMember(manager, staff, { role: 'manager' });

    expect((await staff.pullPage(cursor)).changes.establishments).toMatchObject([
      { inviteCode: establishment.inviteCode },
    ]);
  });

  it('clears the invite code in the next pull of a demoted member', async () => {
    const { manager, staff } = await server.createTeam();
    await editMember(manager, staff, { role: 'manager' });
    const { cursor } = await staff.pullPage();

    await editMember(manager, staff, { role: 'staff' });

    expect((await staff.pullPage(cursor)).changes.establishments).toMatchObject([
      { inviteCode: null },
    ]);
  });

  it('keeps an edit of the establishment that precedes a role change in one batch', async () => {
    const { manager, staff, establishment } = await server.createTeam();

    await manager.pushOperations([
      manager.buildOperation('establishments', { ...establishment, name: 'Chez Camille' }),
      manager.buildOperation('users', { ...staff.user, role: 'manager' }),
    ]);

    expect(await manager.pullRows('establishments')).toMatchObject([{ name: 'Chez Camille' }]);
  });

  it.each([{ role: 'staff' }, { active: false }])(
    'rejects %j for the last manager',
    async fields => {
      const { manager } = await server.createTeam();

      expect((await editMember(manager, manager, fields)).errorCode).toBe('LAST_MANAGER');
    },
  );

  it('does not count a deactivated manager as a successor', async () => {
    const { manager, staff } = await server.createTeam();
    await editMember(manager, staff, { role: 'manager', active: false });

    expect((await editMember(manager, manager, { role: 'staff' })).errorCode).toBe('LAST_MANAGER');
  });

  it('lets a manager promote a successor and step down in one batch', async () => {
    const { manager, staff } = await server.createTeam();

    const results = await manager.pushOperations([
      manager.buildOperation('users', { ...staff.user, role: 'manager' }),
      manager.buildOperation('users', { ...manager.user, role: 'staff' }),
    ]);

    expect(results).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
  });

  it('leaves one manager when two demote each other at once', async () => {
    const { manager, staff } = await server.createTeam();
    await editMember(manager, staff, { role: 'manager' });

    await Promise.all([
      editMember(manager, staff, { role: 'staff' }),
      editMember(staff, manager, { role: 'staff' }),
    ]);

    expect((await manager.pullRows('users')).map(user => user.role).sort()).toEqual([
      'manager',
      'staff',
    ]);
  });

  it('leaves one manager when one batch demotes both', async () => {
    const { manager, staff } = await server.createTeam();
    await editMember(manager, staff, { role: 'manager' });

    const results = await manager.pushOperations(
      [manager, staff].map(({ user }) =>
        manager.buildOperation('users', { ...user, role: 'staff' }),
      ),
    );

    expect(results.map(result => result.status)).toEqual(['applied', 'rejected']);
  });
});

describe('deactivation', () => {
  it('ends access at once', async () => {
    const { manager, staff } = await server.createTeam();
    const stream = await openEventStream(server, staff);

    await editMember(manager, staff, { active: false });

    expect((await requestPull(staff)).body.errorCode).toBe('ACCOUNT_DEACTIVATED');
    expect((await requestSignIn(server, staff.user.email)).body.errorCode).toBe(
      'ACCOUNT_DEACTIVATED',
    );
    expect(await stream.readRemainingEvents()).toContain('close');
  });

  it('is undone by a reactivation', async () => {
    const { manager, staff } = await server.createTeam();
    await editMember(manager, staff, { active: false });

    await editMember(manager, staff, { active: true });

    expect((await requestSignIn(server, staff.user.email)).status).toBe(200);
  });

  it('is not undone by a reactivation made offline before it', async () => {
    const { manager, staff } = await server.createTeam();
    await editMember(manager, staff, { active: false });

    const result = await editMember(manager, staff, { active: true }, '2027-01-08T07:00:00.000Z');

    expect(result.status).toBe('superseded');
  });

  it('is not undone by a promotion made on a stale row', async () => {
    const { manager, staff } = await server.createTeam();
    await editMember(manager, staff, { active: false });

    await editMember(manager, staff, { role: 'manager', active: true });

    expect((await requestPull(staff)).status).toBe(401);
  });

  it('applies when made offline before a rename', async () => {
    const { manager, staff } = await server.createTeam();
    await editMember(staff, staff, { displayName: 'Yanis B.' });

    await editMember(manager, staff, { active: false }, '2027-01-08T07:00:00.000Z');

    expect((await manager.pullRows('users')).at(-1)).toMatchObject({
      displayName: 'Yanis B.',
      active: false,
    });
  });

  it('is rejected for the sender’s own account', async () => {
    const { manager, staff } = await server.createTeam();
    await editMember(manager, staff, { role: 'manager' });

    expect((await editMember(manager, manager, { active: false })).errorCode).toBe(
      'OPERATION_NOT_ALLOWED',
    );
  });
});

describe('e-mail addresses', () => {
  it('gives staff their own address only', async () => {
    const { staff } = await server.createTeam();

    expect(await staff.pullRows('users')).toMatchObject([
      { email: null },
      { email: staff.user.email },
    ]);
  });

  it('sends the addresses in the next pull of a promoted member', async () => {
    const { manager, staff } = await server.createTeam();
    const { cursor } = await staff.pullPage();

    await editMember(manager, staff, { role: 'manager' });

    const { changes } = await staff.pullPage(cursor);
    expect(changes.users).toMatchObject([
      { email: manager.user.email },
      { email: staff.user.email },
    ]);
  });

  it('cannot be used for a new account while its member is deactivated', async () => {
    const { manager, staff, establishment } = await server.createTeam();
    await editMember(manager, staff, { active: false });
    const { email, displayName } = staff.user;

    const response = await server.http.post('/auth/signup').send({
      email,
      displayName,
      password: 'other-password',
      inviteCode: establishment.inviteCode,
    });

    expect(response.body.errorCode).toBe('EMAIL_ALREADY_USED');
  });
});

describe('rename', () => {
  it('applies when made offline before a promotion', async () => {
    const { manager, staff } = await server.createTeam();
    await editMember(manager, staff, { role: 'manager' });

    await editMember(staff, staff, { displayName: 'Yanis B.' }, '2027-01-08T07:00:00.000Z');

    expect((await staff.pullRows('users')).at(-1)).toMatchObject({
      displayName: 'Yanis B.',
      role: 'manager',
    });
  });

  it('does not cancel an earlier demotion made offline', async () => {
    const { manager, staff } = await server.createTeam();
    await editMember(manager, staff, { role: 'manager' }, '2027-01-08T06:00:00.000Z');
    await editMember(staff, staff, { displayName: 'Yanis B.' });

    await editMember(manager, staff, { role: 'staff' }, '2027-01-08T07:00:00.000Z');

    expect((await staff.pullRows('users')).at(-1).role).toBe('staff');
  });

  it('is accepted when a second phone of the member sends the same name', async () => {
    const { staff } = await server.createTeam();
    await editMember(staff, staff, { displayName: 'Yanis B.' });

    expect((await editMember(staff, staff, { displayName: 'Yanis B.' })).status).toBe('applied');
  });

  it('changes the name and no other field', async () => {
    const { staff } = await server.createTeam();

    await editMember(staff, staff, {
      displayName: ' Yanis B. ',
      role: 'manager',
      email: 'other@example.com',
    });

    expect((await staff.pullRows('users')).at(-1)).toMatchObject({
      displayName: 'Yanis B.',
      role: 'staff',
      email: staff.user.email,
    });
  });
});

it.each([{ id: 'new-user' }, { deletedAt: '2027-01-08T08:00:00.000Z' }])(
  'rejects a users operation with %j',
  async fields => {
    const { manager, staff } = await server.createTeam();

    expect((await editMember(manager, staff, fields)).errorCode).toBe('OPERATION_NOT_ALLOWED');
  },
);

describe('GET /users/sync-times', () => {
  it('returns the last pull of each member of the establishment', async () => {
    const { manager, staff } = await server.createTeam();

    const response = await manager.http.get('/users/sync-times');

    expect(new Set(response.body)).toEqual(
      new Set([
        { userId: manager.user.id, lastSyncAt: expect.stringContaining('2027-01-08T08:00') },
        { userId: staff.user.id, lastSyncAt: null },
      ]),
    );
  });
});
