import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();

describe('establishments operations', () => {
  it('stores a manager’s edit, with the SIRET as 14 digits', async () => {
    const { manager, staff, establishment } = await server.createTeam();

    await manager.pushRow('establishments', {
      ...establishment,
      siret: '732 829 320 00074',
      chilledMaxC: 3,
    });

    expect(await staff.pullRows('establishments')).toMatchObject([
      { siret: '73282932000074', chilledMaxC: 3 },
    ]);
  });

  it('keeps the fields that the payload omits', async () => {
    const { manager, establishment } = await server.createTeam();
    await manager.pushRow('establishments', {
      ...establishment,
      address: '4 rue Mercière',
      chilledMaxC: 3,
    });

    await manager.pushRow('establishments', {
      id: establishment.id,
      name: 'Chez Camille',
      timezone: 'Indian/Reunion',
    });

    expect(await manager.pullRows('establishments')).toMatchObject([
      {
        name: 'Chez Camille',
        timezone: 'Indian/Reunion',
        address: '4 rue Mercière',
        chilledMaxC: 3,
      },
    ]);
  });

  it.each([{ name: 'Chez Yanis' }, { coldServiceMaxC: 20 }])(
    'rejects %j from staff',
    async fields => {
      const { staff, establishment } = await server.createTeam();

      const result = await staff.pushRow('establishments', { ...establishment, ...fields });

      expect(result.errorCode).toBe('MANAGER_REQUIRED');
    },
  );

  it.each([{ siret: '732 829' }, { timezone: 'Europe/Lyon' }, { name: ' ' }, { id: 'not-a-uuid' }])(
    'rejects %j',
    async fields => {
      const { manager, establishment } = await server.createTeam();

      const result = await manager.pushRow('establishments', { ...establishment, ...fields });

      expect(result.errorCode).toBe('INVALID_INPUT');
    },
  );

  it('rejects an edit of another establishment', async () => {
    const { manager } = await server.createTeam();
    const { establishment } = await server.createTeam();

    expect((await manager.pushRow('establishments', establishment)).errorCode).toBe(
      'OPERATION_NOT_ALLOWED',
    );
  });
});

describe('invite code', () => {
  it('has 6 characters', async () => {
    expect((await server.createTeam()).establishment.inviteCode).toHaveLength(6);
  });

  it('appears nowhere in the pull of a staff member', async () => {
    const { manager, staff, establishment } = await server.createTeam();
    await manager.pushRow('establishments', { ...establishment, name: 'Chez Camille' });

    expect(JSON.stringify(await staff.pullPage())).not.toContain(`"${establishment.inviteCode}"`);
  });

  it('is replaced by a renewal', async () => {
    const { manager, establishment } = await server.createTeam();

    const { body } = await manager.http.post('/establishment/invite-code');

    await expect(server.signUp({ inviteCode: establishment.inviteCode })).rejects.toThrow(
      'got 400',
    );
    expect((await server.signUp({ inviteCode: body.inviteCode })).user.establishmentId).toBe(
      establishment.id,
    );
  });

  it('is not restored by an edit that carries the former code', async () => {
    const { manager, establishment } = await server.createTeam();
    const { body } = await manager.http.post('/establishment/invite-code');

    await manager.pushRow('establishments', establishment);

    expect(await manager.pullRows('establishments')).toMatchObject([
      { inviteCode: body.inviteCode },
    ]);
  });
});
