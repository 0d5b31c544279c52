import type { EntityManager } from 'typeorm';
import { ApiError } from '../common/api-error';
import { User } from './entities/user.entity';

export function assertActive(user: User): void {
  if (!user.active) {
    throw new ApiError('ACCOUNT_DEACTIVATED', `user ${user.id} is deactivated`);
  }
}

/** Returns the user's current row, or throws a 401 when the account is unknown or deactivated. */
export async function getActiveUser(manager: EntityManager, userId: string): Promise<User> {
  const user = await manager.findOneBy(User, { id: userId });
  if (!user) {
    throw new ApiError('UNAUTHORIZED', `user ${userId} does not exist`);
  }
  assertActive(user);
  return user;
}
