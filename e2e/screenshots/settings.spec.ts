import { TEST_PASSWORD } from '../../dev/testLogins';
import { buildClosure } from '../../test-utils/factories/establishment';
import { deactivateMember, openSettings, pressButtons, TEAM_ROW } from '../steps/settings';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pushRows } from '../support/TestEnvironment';

const LONG_NAME = 'Marie-Charlotte de La Rochefoucauld-Montmorency Saint-Exupéry';

test('calendar', async ({ environment }) => {
  const { manager } = await environment.createTeam();
  const phone = await environment.openPhone(manager);
  await openSettings(phone, /^Jours et services/);
  for (const name of ['Lundi midi', 'Lundi soir', 'Dimanche soir']) {
    await phone.page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(phone, 'settings-calendar');
  await phone.pickDateTime('Limite de la tournée du soir', '15:00');
  await phone.pressButton('Enregistrer');
  await captureScreen(phone, 'settings-calendar-times');
});

test('closures', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await environment.setRole(manager, staff, 'manager');
  const phone = await environment.openPhone(staff);
  const holidays = buildClosure({
    startDate: '2026-12-24',
    endDate: '2027-01-02',
    reason: 'Fêtes',
  });
  await openSettings(phone, /^Fermetures/);
  await captureScreen(phone, 'settings-closures-empty', 'Ajoutez votre première fermeture');
  await pushRows(manager, 'closures', [
    holidays,
    buildClosure({ startDate: '2027-08-02', endDate: '2027-08-22', reason: 'Congés' }),
    buildClosure({ reason: 'Remplacement de la hotte et mise aux normes du réseau de gaz' }),
  ]);
  await phone.getButton(/^Congés/).waitFor();
  await captureScreen(phone, 'settings-closures');
  await phone.pressButton(/^Fêtes/);
  await captureScreen(phone, 'settings-closure-form');

  const now = environment.getNow();
  await manager.pushOperations([
    { table: 'closures', payload: { ...holidays, deletedAt: now }, createdAt: now },
  ]);
  await captureScreen(
    phone,
    'settings-closure-deleted-elsewhere',
    'Cette fermeture a été supprimée.',
  );
  await pressButtons(phone, 'Fermer', 'Ajouter une fermeture');
  await captureScreen(phone, 'settings-closure-new');
  await phone.pickDateTime('Premier jour fermé', '2027-01-05');
  await captureScreen(phone, 'settings-closure-past-dates', 'Dates passées.');
  await phone.pickDateTime('Premier jour fermé', '2027-01-08');

  await environment.setRole(manager, staff, 'staff');
  await captureScreen(phone, 'settings-closure-demoted', 'Réservé aux responsables');
  await phone.pressButton('Fermer');
  await captureScreen(phone, 'settings-staff-closures');
});

test('team', async ({ environment }) => {
  const { manager, inviteCode } = await environment.createTeam();
  await environment.signUp({ displayName: LONG_NAME, inviteCode });
  const formerMember = await environment.signUp({ displayName: 'Inès', inviteCode });
  await deactivateMember(manager, formerMember, environment.getNow());
  const phone = await environment.openPhone(manager);
  await openSettings(phone, TEAM_ROW);
  await captureScreen(phone, 'settings-team');
  await phone.pressButton(/Camille/);
  await captureScreen(phone, 'settings-member-last-manager', 'Nommez-en un autre');
  await pressButtons(phone, 'Retour', /Inès/);
  await captureScreen(phone, 'settings-member-deactivated');
  await pressButtons(phone, 'Retour', /Marie-Charlotte/);
  await captureScreen(phone, 'settings-member');
  await phone.pressButton(/^Mot de passe oublié/);
  await captureScreen(phone, 'settings-reset-code-request');
  await phone.pressButton('Créer un code');
  await phone.getButton('Partager le code').waitFor();
  await captureScreen(phone, 'settings-reset-code');

  await phone.setOnline(false);
  await pressButtons(phone, 'Fermer le panneau', 'Retour', /Yanis/, 'Nommer responsable');
  await phone.answerDialog('Nommer');
  await phone.waitUntilToastCloses('Changement enregistré');
  await captureScreen(phone, 'settings-member-offline');
  await pressButtons(phone, 'Retour', 'Renouveler');
  await phone.answerDialog('Renouveler');
  await captureScreen(phone, 'settings-team-offline');
});

test('a deleted account, seen by a manager who is then demoted', async ({ environment }) => {
  const { manager, staff, inviteCode } = await environment.createTeam();
  const formerMember = await environment.signUp({ displayName: 'Inès', inviteCode });
  const formerPhone = await environment.openPhone(formerMember);
  await openSettings(formerPhone, /Mon compte/, 'Supprimer mon compte');
  await formerPhone.fillField('Mot de passe actuel', TEST_PASSWORD);
  await formerPhone.pressButton('Supprimer définitivement');
  await formerPhone.answerDialog('Supprimer');

  await environment.setRole(manager, staff, 'manager');
  const phone = await environment.openPhone(staff);
  await openSettings(phone, TEAM_ROW);
  await captureScreen(phone, 'settings-team-deleted-member', 'Compte supprimé');
  await phone.pressButton(/Inès/);
  await captureScreen(phone, 'settings-member-deleted', 'Ses saisies restent dans les registres');
  await environment.setRole(manager, staff, 'staff');
  await captureScreen(phone, 'settings-member-read-only', 'Lecture seule.');
});

test('establishment and account', async ({ environment }) => {
  const { manager } = await environment.createTeam();
  const phone = await environment.openPhone(manager);
  await openSettings(phone);
  await captureScreen(phone, 'settings');
  await phone.pressButton(/^Établissement/);
  await captureScreen(phone, 'settings-establishment');
  await phone.selectRadio(/Réunion/);
  await captureScreen(phone, 'settings-establishment-time-zone', 's’afficheront dans ce fuseau');
  await phone.selectRadio(/^Paris/);
  await pressButtons(phone, 'Fermer', /^Limites/);
  await captureScreen(phone, 'settings-limits');
  await pressButtons(phone, 'Fermer', /Mon compte/);
  await captureScreen(phone, 'settings-account');
  await phone.pressButton('Changer de nom');
  await captureScreen(phone, 'settings-account-name');
  await pressButtons(phone, 'Fermer', 'Changer de mot de passe', 'Enregistrer');
  await captureScreen(phone, 'settings-account-password');
  await pressButtons(phone, 'Fermer', 'Supprimer mon compte');
  await captureScreen(phone, 'settings-account-deletion-blocked', 'Nommez d’abord');
});

test('staff', async ({ environment }) => {
  const { staff } = await environment.createTeam();
  const phone = await environment.openPhone(staff);
  await openSettings(phone, /^Établissement/);
  await captureScreen(phone, 'settings-staff-establishment');
  await pressButtons(phone, 'Retour', /^Jours et services/);
  await captureScreen(phone, 'settings-staff-calendar');
  await pressButtons(phone, 'Retour', /^Fermetures/);
  await captureScreen(phone, 'settings-staff-closures-empty', 'Aucune fermeture prévue');
  await pressButtons(phone, 'Retour', /^Limites/);
  await captureScreen(phone, 'settings-staff-limits');
  await pressButtons(phone, 'Retour', TEAM_ROW);
  await captureScreen(phone, 'settings-staff-team');
  await pressButtons(phone, 'Retour', /Mon compte/, 'Supprimer mon compte');
  await captureScreen(phone, 'settings-account-deletion');
});

test('the only member, with an unsent change', async ({ environment }) => {
  const manager = await environment.signUp({
    displayName: 'Camille',
    establishmentName: 'Le Comptoir',
  });
  const phone = await environment.openPhone(manager);
  await phone.setOnline(false);
  await openSettings(phone, /^Limites/);
  await phone.fillField('Réfrigéré, maximum', '3');
  await pressButtons(phone, 'Enregistrer', /^Limites/);
  await phone.getText('Réglages enregistrés').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'settings-limits-pending', 'En attente d’envoi.');
  await pressButtons(phone, 'Fermer', /Mon compte/, 'Supprimer mon compte');
  await captureScreen(phone, 'settings-account-deletion-last-member', 'sera perdu.');
});

test('queue and sign-out', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await environment.setRole(manager, staff, 'manager');
  const phone = await environment.openPhone(staff);
  await openSettings(phone, /^File d’attente/);
  await captureScreen(phone, 'settings-queue-empty', 'Tout est envoyé');

  await phone.setOnline(false);
  await pressButtons(
    phone,
    'Retour',
    /^Jours et services/,
    'Enregistrer',
    /Mon compte/,
    'Changer de nom',
  );
  await phone.fillField('Votre nom', LONG_NAME);
  await phone.pressButton('Enregistrer');
  await phone.waitUntilToastCloses('Nom enregistré');
  await captureScreen(phone, 'settings-account-pending');
  await pressButtons(phone, 'Retour', /^File d’attente/);
  await captureScreen(phone, 'settings-queue-offline');

  await environment.setRole(manager, staff, 'staff');
  await phone.setOnline(true);
  await captureScreen(phone, 'settings-queue-failed', 'En échec');
  await pressButtons(phone, 'Retour', /^Jours et services/);
  await captureScreen(phone, 'settings-calendar-refused');
  await phone.pressButton('Retour');
  await phone.getButton('Se déconnecter').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-sync-error', 'Se déconnecter');
  await phone.pressButton('Se déconnecter');
  await phone.answerDialog('Se déconnecter');
  await phone.getButton('Se connecter').waitFor();
  await captureScreen(phone, 'auth-sign-in-unsent', 'L’envoi reprendra');
});
