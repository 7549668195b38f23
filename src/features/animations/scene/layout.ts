import { SCENE_WIDTH, type Point, type Rect } from './shapes';

export function getCentre({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getPointAbove(rect: Rect, distance = 0): Point {
  return { x: rect.x + rect.width / 2, y: rect.y - distance };
}

export function getPointBelow(rect: Rect, distance = 0): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height + distance };
}

export function createRect(centre: Point, width: number, height: number): Rect {
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

/** Maps an index to its cell. */
export type RowLayout = (index: number) => Rect;

type RowOptions = { height?: number; left?: number; right?: number; maxPitch?: number };

/** `count` cells with their tops at `y`, centred between `left` and `right`. */
export function layOutRow(count: number, y: number, options: RowOptions = {}): RowLayout {
  const { height = 38, left = 0, right = SCENE_WIDTH, maxPitch = 48 } = options;
  const pitch = Math.min(maxPitch, (right - left) / count);
  const gap = pitch > 30 ? 5 : 2.5;
  const firstX = (left + right - pitch * count + gap) / 2;
  return index => ({ x: firstX + index * pitch, y, width: pitch - gap, height });
}

export type Cell = Readonly<{ row: number; column: number }>;
export type GridLayout = (cell: Cell) => Rect;

/** A grid centred in `area`. Its cells are at most 1.4 times as wide as they are tall. */
export function layOutGrid(rowCount: number, columnCount: number, area: Rect): GridLayout {
  const gap = 2.5;
  const rowPitch = Math.min(48, area.height / rowCount, (1.15 * area.width) / columnCount);
  const columnPitch = Math.min(1.4 * rowPitch, area.width / columnCount);
  const left = area.x + (area.width - columnPitch * columnCount + gap) / 2;
  const top = area.y + (area.height - rowPitch * rowCount + gap) / 2;
  return ({ row, column }) => ({
    x: left + column * columnPitch,
    y: top + row * rowPitch,
    width: columnPitch - gap,
    height: rowPitch - gap,
  });
}

export function isSameCell(first: Cell, second: Cell | undefined): boolean {
  return first.row === second?.row && first.column === second.column;
}
