import xor from 'lodash/xor';
import type { NotificationKind } from '../../services/notifications/Reminder';
import { useCommand } from '../useCommand';
import { usePreferences } from '../usePreferences';

/** Reads and toggles the kinds of notification that this user receives on this phone. */
export function useNotificationKinds() {
  const { preferences, updatePreferences } = usePreferences();
  const mutedKinds = preferences.mutedNotificationKinds;
  const { runCommand, errorMessage } = useCommand((kind: NotificationKind) =>
    updatePreferences({ mutedNotificationKinds: xor(mutedKinds, [kind]) }),
  );
  return {
    isKindEnabled: (kind: NotificationKind) => !mutedKinds.includes(kind),
    toggleKind: runCommand,
    errorMessage,
  };
}
