import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '../domain/businessDay';

export type ClockStore = StoreApi<{ now: Instant }>;

export function createClockStore(now: Instant): ClockStore {
  return createStore(() => ({ now }));
}
