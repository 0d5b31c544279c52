import { useStore } from 'zustand';
import { useUserServices } from './useServices';

export function usePreferences() {
  return useStore(useUserServices().preferencesStore);
}
