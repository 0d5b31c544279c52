import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_HEIGHT = 800;

/** Returns true when the keypad and its display must shrink to fit without scrolling. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < REGULAR_MIN_HEIGHT;
}
