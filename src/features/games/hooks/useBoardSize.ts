import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, spacing } from '@/theme';

/** The padding of a `BoardPanel`. */
export const BOARD_PADDING = spacing.md;

/** The header, status lines, footer and padding of `BoardLayout` at the default text size. */
const LAYOUT_HEIGHT = 250;

const MAX_CELL_SIZE = 120;

/** The space inside a `BoardPanel` that shows without scrolling, less `reservedHeight`. */
export function useBoardSize(reservedHeight = 0) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - LAYOUT_HEIGHT - reservedHeight;
  return {
    width: Math.min(width, MAX_CONTENT_WIDTH) - 2 * (spacing.lg + BOARD_PADDING),
    height: freeHeight - 2 * BOARD_PADDING,
  };
}

type Grid = {
  columnCount: number;
  rowCount: number;
  gap: number;
  reservedHeight?: number;
  /** Below this size the board scrolls vertically instead of shrinking. */
  minCellSize?: number;
};

/** The side of the largest square cell at which the grid fits a `BoardPanel`. */
export function useCellSize({ gap, minCellSize = MIN_TARGET_SIZE, ...grid }: Grid): number {
  const { width, height } = useBoardSize(grid.reservedHeight);
  const divideLength = (length: number, count: number) => (length - gap * (count - 1)) / count;
  const heightLimit = Math.max(minCellSize, divideLength(height, grid.rowCount));
  return Math.floor(Math.min(MAX_CELL_SIZE, divideLength(width, grid.columnCount), heightLimit));
}
