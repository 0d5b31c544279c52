import { AppState } from 'react-native';

export interface Lifecycle {
  isInForeground(): boolean;
  /** Returns the unsubscribe function. */
  addForegroundListener(listener: () => void): () => void;
}

export const lifecycle: Lifecycle = {
  isInForeground: () => AppState.currentState === 'active',
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
