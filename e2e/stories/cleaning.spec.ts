import { buildCleaningTask } from '../../test-utils/factories/cleaning';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { pushRows, type TestEnvironment } from '../support/TestEnvironment';

/** 12:01 in Paris. */
const AFTER_DEADLINE = '2027-01-08T11:01:00.000Z';

async function createTeamWithTask(environment: TestEnvironment) {
  const team = await environment.createTeam();
  await pushRows(team.manager, 'cleaningTasks', [buildCleaningTask({ dueTime: '10:00' })]);
  return team;
}

function getTaskRow(phone: Phone) {
  return phone.page.getByRole('checkbox', { name: 'Trancheuse' });
}

async function expectMissWithOneAnomaly(phone: Phone) {
  await phone.openTab('Nettoyage');
  await expect(getTaskRow(phone)).toContainText('Manquée');
  await phone.openTab('Plus');
  await phone.pressButton(/^Anomalies/);
  await expect(phone.getButton(/^Nettoyage manqué.*il y a/)).toHaveCount(1);
}

test('an offline phone detects a missed task', async ({ environment }) => {
  const { staff } = await createTeamWithTask(environment);
  const phone = await environment.openPhone(staff);
  await phone.setOnline(false);

  await environment.setNow(AFTER_DEADLINE);

  await expectMissWithOneAnomaly(phone);
});

test('the server detects a missed task while no phone is on', async ({ environment }) => {
  const { manager } = await createTeamWithTask(environment);

  await environment.setNow(AFTER_DEADLINE);
  await environment.server.runJobs();

  expect(await manager.pullRows('anomalies')).toMatchObject([{ sourceType: 'cleaning' }]);
  await expectMissWithOneAnomaly(await environment.openPhone(manager));
});

test('a task done offline in time withdraws its anomaly', async ({ environment }) => {
  const { manager, staff } = await createTeamWithTask(environment);
  const phone = await environment.openPhone(staff);
  await phone.setOnline(false);
  await phone.openTab('Nettoyage');
  await getTaskRow(phone).click();
  await expect(getTaskRow(phone)).toBeChecked();
  await environment.setNow(AFTER_DEADLINE);
  await environment.server.runJobs();

  await phone.setOnline(true);

  await expect.poll(() => manager.pullRows('anomalies')).toMatchObject([{ status: 'withdrawn' }]);
  await expect(getTaskRow(phone)).toHaveText(/Faite à 9\sh.* par Yanis$/);
});

test('a double tap on an undo does not tick the task under the sheet', async ({ environment }) => {
  const { manager, staff } = await createTeamWithTask(environment);
  const otherTasks = Array.from({ length: 8 }, (_, index) =>
    buildCleaningTask({ name: `Étagère ${index + 1}`, dueTime: '11:00' }),
  );
  await pushRows(manager, 'cleaningTasks', otherTasks);
  const phone = await environment.openPhone(staff);
  await phone.openTab('Nettoyage');
  await getTaskRow(phone).click();
  await phone.pressButton('Détails, Trancheuse');

  // The centre of the button is above a divider, and this position above a row.
  await phone.doubleTapButton('Annuler ma saisie', { x: 250, y: 10 });
  // A trial click waits until the list accepts taps again.
  await getTaskRow(phone).click({ trial: true });

  await expect(phone.page.getByRole('checkbox', { checked: true })).toHaveCount(0);
});
