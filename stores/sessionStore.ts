import { createStore, type StoreApi } from 'zustand/vanilla';
import type { UserServices } from '../bootstrap/startUserServices';
import type { ErrorCode } from '../services/api/types';

/** Operations and photos that wait on this phone for their author's next sign-in. */
export interface UnsentQueue {
  userId: string;
  displayName: string;
  operationCount: number;
  photoCount: number;
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'error'; error: unknown }
  | { status: 'signedOut'; revocationCode: ErrorCode | null; unsentQueues: UnsentQueue[] }
  | { status: 'signedIn'; userServices: UserServices };

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'loading' }));
}
