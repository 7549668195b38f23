import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 370;

/** Whether the window is too narrow, at the system's text size, for the full-width layouts. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
