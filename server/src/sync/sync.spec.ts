import { buildEquipment, buildReading } from '../../test/payloads/temperatures';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });

async function createTeamWithFridge() {
  const team = await server.createTeam();
  const fridge = buildEquipment();
  await team.manager.pushRow('equipment', fridge);
  return { ...team, fridge };
}

describe('POST /ops', () => {
  it('changes nothing when a batch is replayed', async () => {
    const { staff, fridge } = await createTeamWithFridge();
    const batch = [staff.buildOperation('tempReadings', buildReading(fridge.id, { tempC: 6.5 }))];
    await staff.pushOperations(batch);
    const { cursor } = await staff.pullPage();

    const results = await staff.pushOperations(batch);

    expect(results).toEqual([{ id: batch[0].id, status: 'applied' }]);
    expect((await staff.pullPage()).cursor).toBe(cursor);
  });

  it('applies the valid operations around an invalid one', async () => {
    const { staff, fridge } = await createTeamWithFridge();

    const results = await staff.pushOperations(
      [2, 300.1, 3].map(tempC =>
        staff.buildOperation('tempReadings', buildReading(fridge.id, { tempC })),
      ),
    );

    expect(results.map(result => result.status)).toEqual(['applied', 'rejected', 'applied']);
    expect(await staff.pullRows('tempReadings')).toMatchObject([{ tempC: 2 }, { tempC: 3 }]);
  });

  it('keeps the later of two edits and audits the superseded one', async () => {
    const { manager, staff, fridge } = await createTeamWithFridge();
    const reading = buildReading(fridge.id);
    await staff.pushRow('tempReadings', reading, '2027-01-08T07:00:00.000Z');
    await manager.pushRow('tempReadings', { ...reading, tempC: 2 }, '2027-01-08T07:20:00.000Z');

    const result = await staff.pushRow(
      'tempReadings',
      { ...reading, tempC: 1 },
      '2027-01-08T07:10:00.000Z',
    );

    expect(result.status).toBe('superseded');
    expect(await staff.pullRows('tempReadings')).toMatchObject([{ tempC: 2 }]);
    expect((await staff.pullRows('auditEntries'))[1]).toMatchObject({
      isSuperseded: true,
      before: { tempC: 2 },
      after: { tempC: 1 },
    });
  });

  it('does not restore a deleted row on a later edit', async () => {
    const { manager, fridge } = await createTeamWithFridge();
    const reading = buildReading(fridge.id);
    await manager.pushRow('tempReadings', reading);
    await manager.pushRow('tempReadings', { ...reading, deletedAt: server.clock.getNow() });

    await manager.pushRow('tempReadings', { ...reading, tempC: 1 });

    expect(await manager.pullRows('tempReadings')).toMatchObject([
      { tempC: 3, deletedAt: expect.any(String) },
    ]);
  });

  it('rejects only the operation whose value the database refuses', async () => {
    const { staff, fridge } = await createTeamWithFridge();
    await server.dataSource.query(
      `ALTER TABLE temp_readings ADD CHECK (comment <> 'check-violation')`,
    );

    const results = await staff.pushOperations(
      ['first', 'check-violation', 'last'].map(comment =>
        staff.buildOperation('tempReadings', buildReading(fridge.id, { comment })),
      ),
    );

    expect(results.map(result => result.status)).toEqual(['applied', 'rejected', 'applied']);
  });

  it('creates no row from the edit of a pulled row that a restore has removed', async () => {
    const { manager, fridge } = await createTeamWithFridge();

    const result = await manager.pushRow('tempReadings', buildReading(fridge.id, { revision: 1 }));

    expect(result).toMatchObject({ status: 'rejected', errorCode: 'NOT_FOUND' });
  });

  it('gives an edited row a later revision than the audit entries of its batch', async () => {
    const { staff, fridge } = await createTeamWithFridge();
    const reading = buildReading(fridge.id);

    await staff.pushOperations(
      [1, 2, 3].map(tempC => staff.buildOperation('tempReadings', { ...reading, tempC })),
    );

    const { tempReadings, auditEntries } = (await staff.pullPage()).changes;
    expect(tempReadings[0].revision).toBeGreaterThan(auditEntries.at(-1).revision);
  });

  it('leaves a row unchanged when another establishment writes the same id', async () => {
    const { manager, fridge } = await createTeamWithFridge();
    const otherTeam = await server.createTeam();

    await otherTeam.manager.pushRow('equipment', {
      ...fridge,
      maxC: 20,
      establishmentId: manager.user.establishmentId,
    });

    expect(await manager.pullRows('equipment')).toMatchObject([{ maxC: 4 }]);
  });

  it('rejects a reference to a row of another establishment', async () => {
    const { fridge } = await createTeamWithFridge();
    const otherTeam = await server.createTeam();

    const result = await otherTeam.staff.pushRow('tempReadings', buildReading(fridge.id));

    expect(result).toMatchObject({ status: 'rejected', errorCode: 'UNKNOWN_REFERENCE' });
  });
});

describe('GET /sync', () => {
  it('returns no row of another establishment', async () => {
    await createTeamWithFridge();
    const otherTeam = await server.createTeam();

    expect(await otherTeam.manager.pullRows('equipment')).toEqual([]);
  });

  it('returns each row once, in order, across a page boundary', async () => {
    const { staff, fridge } = await createTeamWithFridge();
    const pushedIds = [];
    for (let batchCount = 0; batchCount < 11; batchCount++) {
      const readings = Array.from({ length: 500 }, () => buildReading(fridge.id));
      await staff.pushOperations(
        readings.map(reading => staff.buildOperation('tempReadings', reading)),
      );
      pushedIds.push(...readings.map(reading => reading.id));
    }

    const firstPage = await staff.pullPage();
    const secondPage = await staff.pullPage(firstPage.cursor);

    const pages = [firstPage, secondPage];
    expect(pages.map(page => page.hasMore)).toEqual([true, false]);
    expect(pages.flatMap(page => page.changes.tempReadings).map(row => row.id)).toEqual(pushedIds);
  });

  it('misses no row written by concurrent writers', async () => {
    const { manager, staff, fridge } = await createTeamWithFridge();
    const pulledIds = new Set();
    let cursor = 0;
    let activeWriterCount = 8;
    async function writeReadings() {
      for (let index = 0; index < 10; index++) {
        await staff.pushRow('tempReadings', buildReading(fridge.id));
      }
    }
    async function pullNextPage() {
      const page = await manager.pullPage(cursor);
      page.changes.tempReadings.forEach(reading => pulledIds.add(reading.id));
      cursor = page.cursor;
    }

    const writers = Array.from({ length: activeWriterCount }, () =>
      writeReadings().finally(() => activeWriterCount--),
    );
    while (activeWriterCount > 0) {
      await pullNextPage();
    }
    await Promise.all(writers);
    await pullNextPage();

    expect(pulledIds.size).toBe(80);
  });
});
