import { addMinutesToInstant } from '../../domain/businessDay';
import { buildCoolingCycle, buildEndedCoolingCycle } from '../../test-utils/factories/cooling';
import { TEST_NOW } from '../../test-utils/factories/establishment';
import { openCoolingSection } from '../steps/cooling';
import { pushDeletion, refuseUnsentRecord } from '../steps/recordStates';
import { typeOnKeypad } from '../steps/temperatures';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pushRows } from '../support/TestEnvironment';

const LONG_NAME = 'Joue de bœuf braisée au vin rouge, carottes et petits navets';

function getPastTime(minuteCount: number) {
  return addMinutesToInstant(TEST_NOW, -minuteCount);
}

const ENDED_CYCLES = [
  buildEndedCoolingCycle({ product: 'Ratatouille', startAt: getPastTime(1100) }),
  buildEndedCoolingCycle({ product: 'Fond de veau', startAt: getPastTime(1300), endTempC: 14 }),
  buildEndedCoolingCycle({ product: 'Crème pâtissière', startAt: getPastTime(2700) }),
];

const RUNNING_CYCLES = [
  buildCoolingCycle({ startAt: getPastTime(95) }),
  buildCoolingCycle({ product: LONG_NAME, startAt: getPastTime(35), startTempC: 82.5 }),
  buildCoolingCycle({ product: 'Riz pilaf', startAt: getPastTime(140) }),
];

test('rapid cooling', async ({ environment }) => {
  const { staff } = await environment.createTeam();
  const phone = await environment.openPhone(staff);
  await openCoolingSection(phone);
  await captureScreen(phone, 'cooling-empty', 'Lancez votre premier refroidissement');
  await phone.pressButton('Historique des refroidissements');
  await captureScreen(phone, 'cooling-history-empty', 'Aucun refroidissement');
  await phone.pressButton('Retour');

  const starts = ENDED_CYCLES.map(cycle => ({ ...cycle, endAt: null, endTempC: null }));
  await pushRows(staff, 'coolingCycles', [...starts, ...RUNNING_CYCLES]);
  await pushRows(
    staff,
    'coolingCycles',
    ENDED_CYCLES.map(cycle => ({ ...cycle, createdAt: cycle.endAt ?? TEST_NOW })),
  );
  await phone
    .getText(/^Conforme$/)
    .first()
    .waitFor();
  await captureScreen(phone, 'cooling-list');
  await phone.getButton('Voir tous les refroidissements').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'cooling-list-end', 'Voir tous les refroidissements');
  await phone.pressButton('Voir tous les refroidissements');
  await captureScreen(phone, 'cooling-history');
  await phone.pressButton(/^Riz pilaf/);
  await captureScreen(phone, 'cooling-expired');
  await phone.pressButton('Retour');
  await phone.pressButton('Retour');

  await phone.pressButton('Relever la fin, Blanquette de veau');
  await typeOnKeypad(phone, '12');
  await captureScreen(phone, 'cooling-end-too-warm');
  await phone.pressButton('Terminer le cycle');
  await phone.pressButton('Plus tard');
  await captureScreen(phone, 'cooling-result');
  await phone.pressButton('Modifier');
  await phone.pressButton('Erreur de saisie');
  await captureScreen(phone, 'cooling-edit');
  await phone.pressButton('Fermer');
  await phone.pressButton('Retour');

  await phone.pressButton('Lancer un cycle');
  await captureScreen(phone, 'cooling-start-product');
  await phone.pressButton('Ratatouille');
  await typeOnKeypad(phone, '58');
  await captureScreen(phone, 'cooling-start-too-cold');
  await phone.pressButton('Autre heure');
  await captureScreen(phone, 'cooling-time-sheet');
});

test('states of a cooling cycle', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const managerCycle = buildCoolingCycle({ startAt: getPastTime(20), startTempC: 58 });
  await pushRows(manager, 'coolingCycles', [managerCycle]);
  await pushRows(staff, 'coolingCycles', [
    buildCoolingCycle({ product: LONG_NAME, startAt: getPastTime(95) }),
  ]);
  const phone = await environment.openPhone(staff);
  await openCoolingSection(phone);
  await phone.pressButton(/^Blanquette de veau/);
  await captureScreen(phone, 'cooling-running-read-only');
  await pushDeletion(manager, 'coolingCycles', managerCycle, environment.getNow());
  await captureScreen(phone, 'cooling-deleted-elsewhere', 'Cette saisie a été supprimée');
  await phone.pressButton('Retour');

  await phone.setOnline(false);
  await phone.pressButton(`Relever la fin, ${LONG_NAME}`);
  await typeOnKeypad(phone, '8,5');
  await captureScreen(phone, 'cooling-end-long-name');
  await phone.pressButton('Terminer le cycle');
  await captureScreen(phone, 'cooling-result-offline');
  await refuseUnsentRecord(phone);
  await captureScreen(phone, 'cooling-result-refused');
});
