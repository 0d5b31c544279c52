import { AppState } from 'react-native';

export interface Lifecycle {
  /** Returns the unsubscribe function. */
  addForegroundListener(listener: () => void): () => void;
}

export const lifecycle: Lifecycle = {
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
