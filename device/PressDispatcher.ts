import type { NotificationTarget } from './notifications';

type PressListener = (target: NotificationTarget) => void;

/** Passes notification presses to one listener. Without a listener, it holds the last press for the next one. */
export class PressDispatcher {
  private listener: PressListener | null = null;
  private pendingTarget: NotificationTarget | null = null;

  dispatchPress(target: NotificationTarget): void {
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
