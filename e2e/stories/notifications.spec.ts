import { buildCoolingCycle } from '../../test-utils/factories/cooling';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { expect, test } from '../support/fixtures';
import { pushRows } from '../support/TestEnvironment';

test('a power cut gives the manager one notification, which opens the anomalies', async ({
  environment,
}) => {
  const { manager, staff } = await environment.createTeam();
  const fridges = ['Frigo viandes', 'Frigo desserts'].map(name => buildEquipment({ name }));
  await pushRows(manager, 'equipment', fridges);
  const phone = await environment.openPhone(manager);
  const notification = phone.page.getByRole('status', { name: 'Notification' });

  await pushRows(
    staff,
    'tempReadings',
    fridges.map(fridge => buildReading(fridge, { tempC: 9 })),
  );
  await expect(notification).toContainText('2 températures hors limites');
  await notification.click();

  await expect(phone.getHeading('Anomalies')).toBeVisible();
});

test('a cooling reminder arrives offline and opens the cycle', async ({ environment }) => {
  const { staff } = await environment.createTeam();
  await pushRows(staff, 'coolingCycles', [buildCoolingCycle()]);
  const phone = await environment.openPhone(staff);
  await phone.setOnline(false);

  await environment.setNow('2027-01-08T09:29:52.000Z');
  await phone.page.getByRole('status', { name: 'Notification' }).click();

  await expect(phone.getText('Température à cœur à la fin')).toBeVisible();
});
