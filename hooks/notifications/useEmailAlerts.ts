import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '../../services/api/types';
import { useCommand } from '../useCommand';
import { useUserServices } from '../useServices';

type NotificationSettings = Schemas['NotificationSettingsDto'];

const SETTINGS_URL = '/notification-settings';

/** Reads and changes a manager's e-mail alerts. The server holds the setting, so both need a connection. */
export function useEmailAlerts() {
  const { api, userId } = useUserServices();
  const queryClient = useQueryClient();
  const queryKey = ['notificationSettings', userId];
  const query = useQuery({
    queryKey,
    queryFn: () => api.sendRequest<NotificationSettings>({ url: SETTINGS_URL }),
    staleTime: 0,
  });
  const update = useCommand(async (data: Schemas['UpdateNotificationSettingsDto']) => {
    const settings = await api.sendRequest<NotificationSettings>({
      method: 'PUT',
      url: SETTINGS_URL,
      data,
    });
    queryClient.setQueryData(queryKey, settings);
  });
  return { query, update };
}
