import fc from 'fast-check';
import { removeTemporaryDirectories } from '../../dev/stand-ins/TemporaryDirectory';
import { buildEquipment } from '../../test-utils/factories/temperatures';
import { assertInvariants } from '../support/faults/invariants';
import { PhoneTeam } from '../support/faults/PhoneTeam';
import { runScenario, scenarios } from '../support/faults/scenarios';
import { test } from '../support/fixtures';
import { pushRows } from '../support/TestEnvironment';

const SCENARIO_COUNT = Number(process.env.SYNC_SCENARIO_COUNT ?? 20);
const SEED = Number(process.env.SYNC_SCENARIO_SEED ?? 1);
const SCENARIO_TIMEOUT_MS = 15_000;

test('three phones lose nothing under network faults, crashes and wrong clocks', async ({
  server,
}) => {
  test.setTimeout(SCENARIO_COUNT * SCENARIO_TIMEOUT_MS);

  const property = fc.asyncProperty(scenarios, async rounds => {
    const { team, manager } = await PhoneTeam.createTeam(server);
    const fridge = buildEquipment();
    await pushRows(manager, 'equipment', [fridge]);

    await runScenario(team, fridge, rounds);

    await assertInvariants(team.phones);
  });

  // The phones run concurrently, so a failure does not always repeat while shrinking.
  await fc.assert(property.afterEach(removeTemporaryDirectories), {
    seed: SEED,
    numRuns: SCENARIO_COUNT,
    endOnFailure: true,
  });
});
