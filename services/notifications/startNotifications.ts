import type { UserContext } from '../../bootstrap/loadUserContext';
import { NotificationService } from './NotificationService';

/** Returns the stop function. */
export async function startNotifications(context: UserContext): Promise<() => void> {
  const service = new NotificationService(context);
  return () => service.stopService();
}
