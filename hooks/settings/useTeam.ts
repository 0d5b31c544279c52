import { useQuery } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Schemas, User } from '../../services/api/types';
import { buildEdit } from '../../services/sync/pendingOp';
import { normalizeSearchText } from '../../utils/text';
import { useRows } from '../useRows';
import { useUserServices } from '../useServices';

/** Returns the members by name, managers first, deactivated members included. */
export function useMembers(): User[] {
  const users = useRows('users');
  return useMemo(
    () =>
      sortBy(users, [
        user => user.role !== 'manager',
        user => normalizeSearchText(user.displayName),
      ]),
    [users],
  );
}

/** Reads the server's row, because an unsent edit of the establishment carries a former code. */
export function useInviteCode(): string | null {
  const { recordsStore } = useUserServices();
  return useStore(recordsStore, state => state.serverRows.establishments[0]?.inviteCode ?? null);
}

/** Requests the time of a member's last sync, which is null when there was none. Managers only. */
export function useLastSyncTime(memberId: string) {
  const { api } = useUserServices();
  return useQuery({
    queryKey: ['lastSyncTime', memberId],
    async queryFn() {
      const syncTimes = await api.sendRequest<Schemas['SyncTimeDto'][]>({
        url: '/users/sync-times',
      });
      return syncTimes.find(({ userId }) => userId === memberId)?.lastSyncAt ?? null;
    },
    gcTime: 0,
  });
}

export function useTeamCommands() {
  const { api, sync, writer } = useUserServices();

  function editMember(
    member: User,
    fields: Partial<Pick<User, 'displayName' | 'role' | 'active'>>,
  ): Promise<void> {
    return writer.saveChanges([buildEdit('users', member, fields)]);
  }

  /** The new code reaches the phone in the establishment's row. */
  async function renewInviteCode(): Promise<void> {
    await api.sendRequest({ method: 'POST', url: '/establishment/invite-code' });
    await sync.restartSync();
  }

  function issueResetCode(data: Schemas['MemberDto']): Promise<Schemas['ResetCodeDto']> {
    return api.sendRequest({ method: 'POST', url: '/auth/reset-codes', data });
  }

  return { editMember, renewInviteCode, issueResetCode };
}
