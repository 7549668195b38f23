import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 740;

/** True when a player must use its compact layout to fit the window without scrolling. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
}
