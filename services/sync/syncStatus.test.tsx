import { act, screen } from '@testing-library/react-native';
import { syncRoutes } from '../../dev/stand-ins/syncRoutes';
import { failRoute } from '../../test-utils/failRoute';
import { flushUpdates, pressButton } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';

async function renderWithFailedAttempts(attemptCount: number) {
  const app = await renderApp();
  const repairRoute = failRoute(app.server, 'GET /sync');
  const pullRoute = jest.spyOn(app.server.routes, 'GET /sync');
  await app.receiveRows({});
  while (pullRoute.mock.calls.length < attemptCount) {
    await app.advanceMinutes(1);
  }
  return { ...app, repairRoute };
}

describe('sync badge', () => {
  it('shows no sync error after 9 failed attempts', async () => {
    await renderWithFailedAttempts(9);

    expect(screen.queryByText('Erreur de synchronisation')).not.toBeOnTheScreen();
  });

  it('shows the sync error after 10 failed attempts, then recovers', async () => {
    const { device, repairRoute } = await renderWithFailedAttempts(10);
    expect(screen.getByText('Erreur de synchronisation')).toBeOnTheScreen();

    repairRoute();
    await act(async () => device.enterForeground());
    await flushUpdates();

    expect(screen.getByText('À jour')).toBeOnTheScreen();
  });
});

describe('interrupted first sync', () => {
  async function renderAfterFirstPage() {
    const app = await renderApp({
      configureDevice(device, server) {
        server.routes['GET /sync'] = request => {
          device.isOnline = false;
          return { ...syncRoutes['GET /sync'](request), hasMore: true };
        };
      },
    });
    const pullRoute = jest.fn(syncRoutes['GET /sync']);
    app.server.routes['GET /sync'] = pullRoute;
    return { ...app, pullRoute };
  }

  it('shows no partial data, even after a restart', async () => {
    const { restartApp } = await renderAfterFirstPage();

    await restartApp();

    expect(screen.getByText('Téléchargement interrompu')).toBeOnTheScreen();
  });

  it('resumes from the stored cursor', async () => {
    const { device, restartApp, pullRoute } = await renderAfterFirstPage();
    await restartApp();
    device.isOnline = true;

    await pressButton('Reprendre');

    expect(pullRoute.mock.calls[0][0].query).toEqual({ since: 4 });
    expect(screen.getByRole('tab', { name: 'Accueil' })).toBeOnTheScreen();
  });
});

it('asks for an update when a newer app has written the storage', async () => {
  await renderApp({
    configureDevice: device =>
      device.openStorage('user-manager').values.set('storageVersion', '999'),
  });

  expect(screen.getByText(/Mettez l’application à jour/)).toBeOnTheScreen();
});
