import type { AppServices } from './createAppServices';

/** Resolves once the phone has synced, shown the new alerts and rescheduled its reminders. It needs no screen. */
export async function syncInBackground({ session, sessionRestored }: AppServices): Promise<void> {
  await sessionRestored;
  const state = session.store.getState();
  if (state.status === 'signedIn') {
    await state.userServices.sync.restartSync();
    await state.userServices.notifications.flushUpdates();
  }
}
