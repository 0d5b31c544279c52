import { addMinutesToInstant } from '../../domain/businessDay';
import { openCoolingSection } from '../steps/cooling';
import { typeOnKeypad } from '../steps/temperatures';
import { expect, test } from '../support/fixtures';
import type { TestEnvironment } from '../support/TestEnvironment';

/** Starts a cycle at 70 °C and ends it 95 minutes later. */
async function runCycle(environment: TestEnvironment, endKeys: string) {
  const { staff } = await environment.createTeam();
  const phone = await environment.openPhone(staff);
  await openCoolingSection(phone);
  await phone.pressButton('Lancer un cycle');
  await phone.fillField('Produit', 'Blanquette de veau');
  await phone.pressButton('Continuer');
  await typeOnKeypad(phone, '70');
  await phone.pressButton('Lancer le cycle');
  await phone.getButton('Relever la fin, Blanquette de veau').waitFor();
  await environment.setNow(addMinutesToInstant(environment.getNow(), 95));
  await phone.pressButton('Relever la fin, Blanquette de veau');
  await typeOnKeypad(phone, endKeys);
  await phone.pressButton('Terminer le cycle');
  return { staff, phone };
}

test('a cycle from 70 °C to 8 °C in 95 minutes passes', async ({ environment }) => {
  const { staff, phone } = await runCycle(environment, '8');

  await expect(phone.getText(/^1\sh\s35$/)).toBeVisible();
  await expect(phone.getText(/^Conforme$/)).toBeVisible();
  await expect.poll(() => staff.pullRows('coolingCycles')).toMatchObject([{ status: 'ok' }]);
  expect(await staff.pullRows('anomalies')).toEqual([]);
});

test('a cycle that ends at 12 °C fails and opens an anomaly', async ({ environment }) => {
  const { staff, phone } = await runCycle(environment, '12');

  await phone.pressButton('Plus tard');
  await expect(phone.getText(/^Non conforme$/)).toBeVisible();
  await expect
    .poll(() => staff.pullRows('anomalies'))
    .toMatchObject([{ sourceType: 'cooling', status: 'open' }]);
});
