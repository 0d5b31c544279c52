import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** Holds whether the enclosing screen is visible. Outside a screen, it stays true. */
export const VisibilityContext = createContext(createStore<boolean>(() => true));

/** Same as useStore, except that a hidden screen re-renders only once it is visible again. */
export function useScreenStore<State, Value>(
  store: StoreApi<State>,
  selector: (state: State) => Value,
): Value {
  const visibilityStore = useContext(VisibilityContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      function notifyIfVisible(): void {
        if (visibilityStore.getState()) {
          listener();
        }
      }
      const unsubscribeStore = store.subscribe(notifyIfVisible);
      const unsubscribeVisibility = visibilityStore.subscribe(notifyIfVisible);
      return () => {
        unsubscribeStore();
        unsubscribeVisibility();
      };
    },
    [store, visibilityStore],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
