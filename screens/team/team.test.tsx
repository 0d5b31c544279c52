import { screen } from '@testing-library/react-native';
import { buildUser } from '../../test-utils/factories/establishment';
import { renderApp } from '../../test-utils/renderApp';
import { openSettings } from '../../test-utils/steps/settings';

const TEAM_ROW = /^Équipe(?!ments)/;

describe('invite code', () => {
  it('goes to the share sheet', async () => {
    const { device } = await renderApp();

    await openSettings(TEAM_ROW, 'Partager');

    expect(device.sharing.sharedTexts).toEqual([expect.stringContaining('K7M2QX')]);
  });

  it('is replaced on screen by a renewal', async () => {
    await renderApp();

    await openSettings(TEAM_ROW, 'Renouveler');

    expect(screen.getByText('P4TW9B')).toBeOnTheScreen();
  });

  it('cannot be renewed offline', async () => {
    const app = await renderApp();
    await app.setOnline(false);

    await openSettings(TEAM_ROW, 'Renouveler');

    expect(screen.getByRole('alert')).toHaveTextContent(/serveur est injoignable/);
  });

  it('is hidden from staff', async () => {
    await renderApp({ role: 'staff' });

    await openSettings(TEAM_ROW);

    expect(screen.getByText('Lecture seule.')).toBeOnTheScreen();
    expect(screen.queryByText('Code d’invitation')).toBeNull();
  });
});

describe('member', () => {
  it.each([
    ['Nommer responsable', {}, { role: 'manager' }],
    ['Retirer le rôle de responsable', { role: 'manager' }, { role: 'staff' }],
    ['Désactiver le compte', {}, { active: false }],
    ['Réactiver le compte', { active: false }, { active: true }],
  ] as const)('applies « %s »', async (action, fields, expected) => {
    const { server } = await renderApp({
      users: [buildUser('manager'), buildUser('staff', fields)],
    });

    await openSettings(TEAM_ROW, /Yanis/, action);

    expect(server.findRow('users', 'staff')).toMatchObject(expected);
  });

  it('gives the last sync time before a deactivation', async () => {
    const { device } = await renderApp();

    await openSettings(TEAM_ROW, /Yanis/, 'Désactiver le compte');

    expect(device.confirmations[0]?.message).toMatch(/synchronisation\s: aujourd’hui à 9\sh\./);
  });

  it('offers no demotion to the last manager', async () => {
    await renderApp();

    await openSettings(TEAM_ROW, /Camille/);

    expect(
      screen.getByText('L’établissement doit garder au moins un responsable actif.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Retirer le rôle de responsable')).toBeNull();
  });

  it('shows a reset code with its expiry', async () => {
    await renderApp();

    await openSettings(TEAM_ROW, /Yanis/, /^Mot de passe oublié/, 'Créer un code');

    expect(screen.getByText('H6RD-3ZNA')).toBeOnTheScreen();
    expect(screen.getByText('Valable jusqu’à 10 h')).toBeOnTheScreen();
  });
});
