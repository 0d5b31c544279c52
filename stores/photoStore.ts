import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '../domain/businessDay';
import type { ErrorCode } from '../services/api/types';

export type PhotoStatus =
  /** No saved record refers to a draft, so it is not uploaded. */
  | { state: 'draft' }
  | { state: 'pending' }
  | { state: 'failed'; errorCode: ErrorCode }
  /** restoreId is the one that the server had when it received the photo. */
  | { state: 'uploaded'; uploadedAt: Instant; restoreId: string | null };

export type CapturedPhoto = { photoKey: string; capturedAt: Instant } & PhotoStatus;

interface PhotoState {
  /** The photos taken on this phone whose file it keeps, oldest first. */
  photos: CapturedPhoto[];
  /** Consecutive upload failures while online. */
  attemptCount: number;
  lastError: unknown;
}

export type PhotoStore = StoreApi<PhotoState>;

export function createPhotoStore(): PhotoStore {
  return createStore<PhotoState>(() => ({ photos: [], attemptCount: 0, lastError: null }));
}
