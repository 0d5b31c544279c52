import type { UserContext } from '../../bootstrap/loadUserContext';

/** Reads the role from the synced rows, so a promotion or a demotion applies without a new sign-in. */
export function getNotificationPreferences({
  userId,
  recordsStore,
  preferencesStore,
}: UserContext): { isManager: boolean; mutedKinds: string[] } {
  const { users } = recordsStore.getState().rows;
  return {
    isManager: users.some(user => user.id === userId && user.role === 'manager'),
    mutedKinds: preferencesStore.getState().preferences.mutedNotificationKinds,
  };
}
