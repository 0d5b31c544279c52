import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from '../services/storage/JsonStorage';

/** One user's choices on this phone. They are not synced. */
export interface Preferences {
  mutedNotificationKinds: string[];
  isNotificationPromptDismissed: boolean;
  skippedOnboardingSteps: string[];
}

interface PreferencesState {
  preferences: Preferences;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export type PreferencesStore = StoreApi<PreferencesState>;

const PREFERENCES_KEY = 'preferences';
const DEFAULT_PREFERENCES: Preferences = {
  mutedNotificationKinds: [],
  isNotificationPromptDismissed: false,
  skippedOnboardingSteps: [],
};

export async function loadPreferencesStore(storage: JsonStorage): Promise<PreferencesStore> {
  const storedPreferences = await storage.readValue<Preferences>(PREFERENCES_KEY);
  return createStore<PreferencesState>((set, get) => ({
    preferences: { ...DEFAULT_PREFERENCES, ...storedPreferences },
    updatePreferences(changes) {
      set({ preferences: { ...get().preferences, ...changes } });
      return storage.writeValues({ [PREFERENCES_KEY]: get().preferences });
    },
  }));
}
