import type { RouteTarget } from '../navigation/types';

type PressListener = (target: RouteTarget) => void;

/** Passes notification presses to one listener. Without a listener, it holds the last press for the next one. */
export class PressDispatcher {
  private listener: PressListener | null = null;
  private pendingTarget: RouteTarget | null = null;

  dispatchPress(target: RouteTarget): void {
    this.pendingTarget = this.listener ? null : target;
    this.listener?.(target);
  }

  /** Returns the function that removes listener. */
  addListener(listener: PressListener): () => void {
    this.listener = listener;
    if (this.pendingTarget) {
      this.dispatchPress(this.pendingTarget);
    }
    return () => {
      this.listener = null;
    };
  }
}
