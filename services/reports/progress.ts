/** Receives a ratio from 0 to 1. It yields to the UI, and rejects once the export is cancelled. */
export type ProgressListener = (ratio: number) => Promise<void>;

/** Returns the listener of the step at stepIndex, among stepCount steps of equal weight. */
export function getStepListener(
  onProgress: ProgressListener,
  stepIndex: number,
  stepCount: number,
): ProgressListener {
  return ratio => onProgress((stepIndex + ratio) / stepCount);
}

/** Lets pending touches and renders run between two steps of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
