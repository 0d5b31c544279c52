import { addMinutesToInstant } from '../../domain/businessDay';
import type { Equipment, OilLog } from '../../services/api/types';
import { buildClosure, TEST_NOW } from '../../test-utils/factories/establishment';
import { buildFryer, buildOilChange, buildOilCheck } from '../../test-utils/factories/oil';
import { fillOilCheck } from '../steps/oil';
import { pushDeletion, refuseUnsentRecord } from '../steps/recordStates';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pushRows, type TestEnvironment } from '../support/TestEnvironment';

const LONG_NAME = 'Friteuse double bac du poste beignets et desserts, côté cour';

function getPastTime(dayCount: number) {
  return addMinutesToInstant(TEST_NOW, -dayCount * 24 * 60 - 25);
}

/** Builds a change dayCount days ago, then one check a day. */
function buildBath(fryer: Equipment, dayCount: number, percentages: number[]): OilLog[] {
  const changedAt = addMinutesToInstant(getPastTime(dayCount), 15);
  return [
    buildOilChange(fryer, { loggedAt: changedAt, volumeLitres: 15 }),
    ...percentages.map((polarPct, index) =>
      buildOilCheck(fryer, {
        loggedAt: getPastTime(dayCount - index - 1),
        polarPct,
        visual: polarPct < 20 ? 'good' : 'fair',
        tempC: polarPct === 27 ? 184 : 172,
        isFiltered: index % 2 === 1,
      }),
    ),
  ];
}

async function openFryers(environment: TestEnvironment) {
  const { manager, staff } = await environment.createTeam();
  const [fries, fish, fritters, spare] = [
    'Friteuse frites',
    'Friteuse poissons',
    LONG_NAME,
    'Friteuse d’appoint',
  ].map((name, sortOrder) => buildFryer({ name, sortOrder, createdAt: getPastTime(40) }));
  await pushRows(manager, 'equipment', [fries, fish, fritters, spare]);
  await pushRows(manager, 'closures', [buildClosure({ equipmentId: spare.id, endDate: null })]);
  await pushRows(staff, 'oilLogs', [
    ...buildBath(fries, 27, [7, 10, 12, 15, 18, 21, 23]),
    ...buildBath(fries, 20, [6, 9, 11, 14, 16, 19]),
    ...buildBath(fries, 14, [6, 8, 11, 13, 16, 19, 22, 24.5]),
    ...buildBath(fries, 6, [8, 12, 15, 19, 23, 27]),
    ...buildBath(fish, 3, [7, 10, 14]),
    ...[10, 5].map(day => buildOilChange(fritters, { loggedAt: getPastTime(day) })),
    ...[9, 8, 4, 3, 2].map(day => buildOilCheck(fritters, { loggedAt: getPastTime(day) })),
    ...[7, 6, 1].map(day =>
      buildOilCheck(fritters, { loggedAt: getPastTime(day), visual: 'fair' }),
    ),
  ]);
  const phone = await environment.openPhone(manager);
  await phone.openTab('Huiles');
  return phone;
}

test('oil first use', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const staffPhone = await environment.openPhone(staff);
  await staffPhone.openTab('Huiles');
  await captureScreen(staffPhone, 'oil-empty-staff', 'Aucune friteuse à suivre');
  const phone = await environment.openPhone(manager);
  await phone.openTab('Huiles');
  await captureScreen(phone, 'oil-empty', 'Ajoutez votre première friteuse');
  await phone.pressButton('Historique des huiles');
  await captureScreen(phone, 'oil-history-empty', 'Aucune saisie');
  await phone.pressButton('Retour');
  await pushRows(manager, 'equipment', [buildFryer()]);
  await phone.pressButton(/^Friteuse frites/);
  await captureScreen(phone, 'oil-fryer-empty', 'Aucune saisie sur');
});

test('fryers and their history', async ({ environment }) => {
  const phone = await openFryers(environment);
  await captureScreen(phone, 'oil-list');
  await phone.scrollToText('à ce rythme');
  await captureScreen(phone, 'oil-list-estimate', 'à ce rythme');
  await phone.scrollToText(LONG_NAME);
  await captureScreen(phone, 'oil-list-end', LONG_NAME);
  await phone.pressButton(/^Friteuse double bac/);
  await captureScreen(phone, 'oil-fryer-by-sight');
  await phone.pressButton('Retour');
  await phone.pressButton(/^Friteuse d’appoint/);
  await captureScreen(phone, 'oil-fryer-out-of-service');
  await phone.pressButton('Retour');
  await phone.pressButton(/^Friteuse frites/);
  await captureScreen(phone, 'oil-fryer');
  await phone.scrollToText('Bains précédents');
  await captureScreen(phone, 'oil-fryer-baths');
  await phone.pressButton('Retour');
  await phone.pressButton('Historique des huiles');
  await captureScreen(phone, 'oil-history');
  await phone.pressButton(/^Friteuse frites\s*27/);
  await captureScreen(phone, 'oil-check-detail', 'Bain trop chaud.');
  await phone.pressButton('Modifier');
  await phone.pressButton('Erreur de saisie');
  await captureScreen(phone, 'oil-check-edit');
  await phone.pressButton('Fermer');
  await phone.pressButton('Retour');
  await phone.selectRadio('Changements');
  await phone
    .getButton(/^Friteuse frites/)
    .first()
    .click();
  await captureScreen(phone, 'oil-change-detail');
  await phone.pressButton('Modifier');
  await phone.pressButton('Erreur de saisie');
  await captureScreen(phone, 'oil-change-edit');
});

test('oil forms', async ({ environment }) => {
  const phone = await openFryers(environment);
  await phone.pressButton('Contrôler, Friteuse poissons');
  await captureScreen(phone, 'oil-check');
  await phone.fillField('Composés polaires', '45');
  await phone.fillField('Température du bain', '190');
  await phone.pressButton('Enregistrer');
  await captureScreen(phone, 'oil-check-errors');
  await phone.selectRadio('Moyen');
  await phone.fillField('Température du bain', '172');
  await phone.fillField('Composés polaires', '24,5');
  await captureScreen(phone, 'oil-check-warning');
  await phone.fillField('Composés polaires', '27');
  await captureScreen(phone, 'oil-check-failing', 'Cette huile doit être changée.');
  await phone.pressButton('Fermer');
  await phone.answerDialog('Abandonner');
  await phone.pressButton('Changer l’huile, Friteuse frites');
  await captureScreen(phone, 'oil-change', 'Nouveau bain.');
  await phone.setOnline(false);
  await phone.pressButton('J’ai changé l’huile');
  await captureScreen(phone, 'oil-list-changed-offline', 'Huile neuve');
});

test('states of an oil check', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const fryer = buildFryer({ name: LONG_NAME, createdAt: getPastTime(40) });
  const oldCheck = buildOilCheck(fryer, { loggedAt: getPastTime(2), polarPct: 18 });
  await pushRows(manager, 'equipment', [fryer]);
  await pushRows(manager, 'closures', [buildClosure()]);
  await pushRows(staff, 'oilLogs', [
    oldCheck,
    buildOilCheck(fryer, { loggedAt: getPastTime(1), visual: 'bad' }),
  ]);
  const phone = await environment.openPhone(staff);
  await phone.openTab('Huiles');
  await captureScreen(phone, 'oil-list-closed');
  await phone.pressButton('Historique des huiles');
  await phone.pressButton(/18\s%/);
  await captureScreen(phone, 'oil-check-read-only');
  await pushDeletion(manager, 'oilLogs', oldCheck, environment.getNow());
  await captureScreen(phone, 'oil-check-deleted-elsewhere', 'Cette saisie a été supprimée');
  await phone.pressButton('Retour');
  await phone.pressButton('Retour');

  await phone.setOnline(false);
  await fillOilCheck(phone, LONG_NAME, 'Bon', '19');
  await captureScreen(phone, 'oil-check-change-pending', 'Cette huile reste à changer');
  await phone.pressButton('Enregistrer');
  await phone.waitUntilToastCloses('Contrôle enregistré');
  await phone.pressButton('Historique des huiles');
  await phone.pressButton(/19\s%/);
  await refuseUnsentRecord(phone);
  await captureScreen(phone, 'oil-check-refused');
});
