import { screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { fillField, pressButton } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { openSettings, submitDisplayName } from '../../test-utils/steps/settings';

async function submitPasswordChange(currentPassword: string) {
  await openSettings(/Mon compte/, 'Changer de mot de passe');
  await fillField('Mot de passe actuel', currentPassword);
  await fillField('Nouveau mot de passe', 'new-password');
  await pressButton('Enregistrer');
}

it('changes the display name', async () => {
  const { server } = await renderApp({ role: 'staff' });
  await openSettings(/Mon compte/);

  await submitDisplayName(' Yanis B. ');

  expect(server.findRow('users', 'staff')?.displayName).toBe('Yanis B.');
});

describe('password change', () => {
  it('confirms the change', async () => {
    await renderApp();

    await submitPasswordChange(TEST_PASSWORD);

    expect(screen.getByText('Mot de passe modifié')).toBeOnTheScreen();
  });

  it('names a wrong current password', async () => {
    await renderApp();

    await submitPasswordChange('wrong-password');

    expect(screen.getByRole('alert')).toHaveTextContent('Le mot de passe actuel est incorrect.');
  });
});

describe('account deletion', () => {
  it('leaves no data of the account on the phone', async () => {
    const { device } = await renderApp({ role: 'staff' });
    await openSettings(/Mon compte/);
    await submitDisplayName('Yanis B.');

    await pressButton('Supprimer mon compte');
    await fillField('Mot de passe actuel', TEST_PASSWORD);
    await pressButton('Supprimer définitivement');

    const usedDatabases = [...device.storages].filter(([, storage]) => storage.values.size > 0);
    expect(usedDatabases.map(([name]) => name)).toEqual(['app']);
    expect(device.secret).toBeNull();
  });

  it('deletes the exported reports', async () => {
    const { device } = await renderApp({ role: 'staff' });
    await device.documents.writeTextFile('releves.csv', 'Yanis');
    await openSettings(/Mon compte/, 'Supprimer mon compte');

    await fillField('Mot de passe actuel', TEST_PASSWORD);
    await pressButton('Supprimer définitivement');

    expect(device.documents.contentsByName.size).toBe(0);
  });

  it('asks the last manager to promote someone first', async () => {
    await renderApp();

    await openSettings(/Mon compte/, 'Supprimer mon compte');

    expect(screen.getByText('Nommez d’abord un autre responsable')).toBeOnTheScreen();
  });
});
