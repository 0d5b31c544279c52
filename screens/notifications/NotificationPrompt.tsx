import X from 'lucide-react-native/icons/x';
import IconButton from '../../components/IconButton';
import { useCommand } from '../../hooks/useCommand';
import { useNotificationPermissions } from '../../hooks/notifications/useNotificationPermissions';
import { usePreferences } from '../../hooks/usePreferences';
import PermissionRequestCard from './PermissionRequestCard';

/** Explains notifications before the system prompt. Renders nothing once answered or dismissed. */
export default function NotificationPrompt() {
  const { permission, request } = useNotificationPermissions();
  const { preferences, updatePreferences } = usePreferences();
  const dismissal = useCommand(() => updatePreferences({ isNotificationPromptDismissed: true }));

  if (permission !== 'requestable' || preferences.isNotificationPromptDismissed) {
    return null;
  }
  return (
    <PermissionRequestCard
      request={request}
      trailing={
        <IconButton icon={X} label="Masquer ce conseil" isFlat onPress={dismissal.runCommand} />
      }
    />
  );
}
