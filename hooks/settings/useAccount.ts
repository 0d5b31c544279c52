import type { Schemas } from '../../services/api/types';
import { useAppServices, useUserServices } from '../useServices';

export function useAccountCommands() {
  const { session } = useAppServices();
  const userServices = useUserServices();
  const { api, sync } = userServices;

  async function changePassword(data: Schemas['PasswordChangeDto']): Promise<void> {
    await api.sendRequest({ method: 'POST', url: '/account/password', data });
  }

  /** Sends the queue first, since nothing can be sent afterwards. */
  async function deleteAccount(data: Schemas['CurrentPasswordDto']): Promise<void> {
    await sync.restartSync();
    await api.sendRequest({ method: 'POST', url: '/account/deletion', data });
    await session.eraseAccount(userServices);
  }

  return { changePassword, deleteAccount };
}

/** Returns a function that asks the server to e-mail a reset code. It needs no session. */
export function useResetMailRequest() {
  const { http } = useAppServices();
  return (data: Schemas['EmailDto']) =>
    http.sendRequest<Schemas['ResetMailDto']>({ method: 'POST', url: '/auth/reset-mail', data });
}
