import { buildOilChange, buildOilCheck, createTeamWithFryer } from '../../test/payloads/oil';
import { buildAnomaly } from '../../test/payloads/anomalies';
import { buildEquipment, buildReading } from '../../test/payloads/temperatures';
import { buildLabel } from '../../test/payloads/traceability';
import { setUpTestServer, TEST_NOW } from '../../test/test-server';

const server = setUpTestServer();

describe('POST /ops with interleaved tables', () => {
  it('keeps the order of the writes to one row', async () => {
    const { manager } = await server.createTeam();
    const fridge = buildEquipment();
    const reading = buildReading(fridge.id, { tempC: 1 });

    await manager.pushOperations([
      manager.buildOperation('equipment', fridge),
      manager.buildOperation('tempReadings', reading, TEST_NOW),
      manager.buildOperation('labelPhotos', buildLabel()),
      manager.buildOperation('tempReadings', { ...reading, tempC: 2 }, TEST_NOW),
    ]);

    expect(await manager.pullRows('auditEntries')).toMatchObject([
      { action: 'edit', before: { tempC: 1 }, after: { tempC: 2 } },
    ]);
  });

  it('judges each reading against the limits that precede it in the batch', async () => {
    const { manager } = await server.createTeam();
    const fridge = buildEquipment({ maxC: 4 });

    await manager.pushOperations([
      manager.buildOperation('equipment', fridge),
      manager.buildOperation('tempReadings', buildReading(fridge.id, { tempC: 3 })),
      manager.buildOperation('equipment', { ...fridge, maxC: 2 }),
      manager.buildOperation('tempReadings', buildReading(fridge.id, { tempC: 3 })),
    ]);

    expect(await manager.pullRows('tempReadings')).toMatchObject([
      { status: 'ok' },
      { status: 'alert' },
    ]);
  });

  it('closes an anomaly only after the oil change that corrects it', async () => {
    const { manager, fryer } = await createTeamWithFryer(server);
    const check = buildOilCheck(fryer.id, { polarPct: 27, loggedAt: '2027-01-08T07:00:00.000Z' });
    const closing = buildAnomaly({
      id: `oil:${check.id}`,
      sourceType: 'oil',
      sourceId: check.id,
      status: 'closed',
    });

    const results = await manager.pushOperations([
      manager.buildOperation('oilLogs', check),
      manager.buildOperation('anomalies', closing),
      manager.buildOperation('oilLogs', buildOilChange(fryer.id)),
      manager.buildOperation('anomalies', closing),
    ]);

    expect(results.map(result => result.status)).toEqual([
      'applied',
      'rejected',
      'applied',
      'applied',
    ]);
  });
});
