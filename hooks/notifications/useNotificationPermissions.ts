import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCommand } from '../useCommand';
import { usePreferences } from '../usePreferences';
import { useDevice, useUserServices } from '../useServices';

/** Reads the phone's permissions, again on each foreground. Both are undefined while they load. */
export function useNotificationPermissions() {
  const { notifications, lifecycle } = useDevice();
  const notificationService = useUserServices().notifications;
  const { updatePreferences } = usePreferences();
  const { data, refetch } = useQuery({
    queryKey: ['notificationPermissions'],
    queryFn: async () => ({
      permission: await notifications.getPermission(),
      hasExactAlarms: await notifications.canScheduleExactAlarms(),
    }),
    staleTime: 0,
  });
  const request = useCommand(async () => {
    await notifications.requestPermission();
    await Promise.all([refetch(), notificationService.flushUpdates()]);
    // Android still reports 'requestable' after a refusal, so Home would ask again.
    await updatePreferences({ isNotificationPromptDismissed: true });
  });

  useEffect(() => lifecycle.addForegroundListener(refetch), [lifecycle, refetch]);

  return { permission: data?.permission, hasExactAlarms: data?.hasExactAlarms, request };
}
