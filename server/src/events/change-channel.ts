import type { EntityManager } from 'typeorm';

export const CHANGE_CHANNEL = 'establishment_changed';

export interface ChangeNotification {
  establishmentId: string;
  revokedUserIds: string[];
}

/** PostgreSQL delivers the notification to every instance when manager's transaction commits. */
export async function publishChange(
  manager: EntityManager,
  notification: ChangeNotification,
): Promise<void> {
  await manager.query('SELECT pg_notify($1, $2)', [CHANGE_CHANNEL, JSON.stringify(notification)]);
}
