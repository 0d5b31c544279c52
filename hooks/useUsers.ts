import { useCallback } from 'react';
import type { User } from '../services/api/types';
import { getUserName } from '../services/selectors/establishment';
import { useRows } from './useRows';
import { useUserServices } from './useServices';

export function useCurrentUser(): User {
  const { userId, api } = useUserServices();
  return useRows('users').find(user => user.id === userId) ?? api.session.user;
}

export function useIsManager(): boolean {
  return useCurrentUser().role === 'manager';
}

/** Returns a function from a user id to a display name. */
export function useUserNames(): (userId: string | null) => string {
  const users = useRows('users');
  return useCallback(userId => getUserName(users, userId), [users]);
}
