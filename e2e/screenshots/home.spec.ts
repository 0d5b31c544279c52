import { buildCalendar, buildClosure } from '../../test-utils/factories/establishment';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pushRows } from '../support/TestEnvironment';

test('the demo kitchen', async ({ environment }) => {
  const phone = await environment.openDemoKitchen({ imageCount: 8 });
  await captureScreen(phone, 'home-manager');
  await phone.getButton(/^Dossier d’inspection/).evaluate(element => element.scrollIntoView());
  await captureScreen(phone, 'home-manager-scrolled');
  for (const [tab, name] of Object.entries({
    Températures: 'temperatures',
    Huiles: 'oil',
    Nettoyage: 'cleaning',
    Plus: 'more',
  })) {
    await phone.openTab(tab);
    await captureScreen(phone, `demo-${name}`);
  }
  await phone.pressButton(/^Bilan/);
  await phone.selectRadio('30 jours');
  await captureScreen(phone, 'summary');
});

test('a new establishment', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await pushRows(manager, 'calendars', [buildCalendar()]);
  await captureScreen(
    await environment.openPhone(staff),
    'home-staff-first-use',
    'pas encore configurée',
  );
  const phone = await environment.openPhone(manager);
  await phone.setOnline(false);
  await phone.pressButton('Passer l’étape Fournisseurs');
  await captureScreen(phone, 'home-onboarding-offline', 'Préparez votre cuisine');
  await phone.openTab('Plus');
  await phone.pressButton(/^Bilan/);
  await captureScreen(phone, 'summary-empty', 'Aucune anomalie sur la période.');
});

test('an overdue, a finished and a closed day', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const fridge = buildEquipment({
    name: 'Chambre froide positive des fruits et légumes du sous-sol nord',
  });
  await pushRows(manager, 'equipment', [fridge]);
  await pushRows(manager, 'closures', [
    buildClosure({ startDate: '2027-01-09', endDate: '2027-01-09' }),
  ]);
  await environment.setNow('2027-01-08T10:40:00.000Z');
  const phone = await environment.openPhone(staff);
  await captureScreen(phone, 'home-overdue');

  await environment.setNow('2027-01-08T18:00:00.000Z');
  await pushRows(staff, 'tempReadings', [
    buildReading(fridge),
    buildReading(fridge, { takenAt: '2027-01-08T17:00:00.000Z' }),
  ]);
  await captureScreen(phone, 'home-all-done', 'Tout est fait');

  await environment.setNow('2027-01-09T09:00:00.000Z');
  await captureScreen(phone, 'home-closed');
  await pushRows(staff, 'tempReadings', [
    buildReading(fridge, { tempC: 9, takenAt: '2027-01-09T08:00:00.000Z' }),
  ]);
  await captureScreen(phone, 'home-closed-alert');
});
