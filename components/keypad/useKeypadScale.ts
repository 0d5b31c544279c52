import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

const REFERENCE_WINDOW_HEIGHT = 844;
/** Keeps a key at least 48 points high. */
const MIN_SCALE = 0.8;
const MAX_SCALE = 1.5;

/** Returns the factor that fits the keys and the typed value to the height of the window. */
export function useKeypadScale(): number {
  return clamp(useWindowDimensions().height / REFERENCE_WINDOW_HEIGHT, MIN_SCALE, MAX_SCALE);
}
