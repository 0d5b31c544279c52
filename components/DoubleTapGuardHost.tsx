import { createStore, useStore } from 'zustand';
import DoubleTapGuard from './DoubleTapGuard';

const startCountStore = createStore(() => 0);

/** Call it when a tap puts another control under the finger. */
export function startDoubleTapGuard(): void {
  startCountStore.setState(startCount => startCount + 1);
}

/** Covers its parent, the app or a sheet's modal, with a new DoubleTapGuard at each startDoubleTapGuard. */
export default function DoubleTapGuardHost() {
  return <DoubleTapGuard key={useStore(startCountStore)} />;
}
