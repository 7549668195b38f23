import { createRange } from '@/domain/range';

import { getCentre, getPointBelow, layOutRow, type RowLayout } from './layout';
import {
  drawBox,
  drawLabel,
  drawLine,
  drawMovingBox,
  SCENE_WIDTH,
  type MarkerShape,
  type Shape,
  type ShapeTone,
} from './shapes';

/** A value that keeps its identity as it moves, so that equal values can be told apart. */
export type Item = Readonly<{ id: string; value: number }>;

export type ToneSelector = (index: number) => ShapeTone;

/** Variable names and the indices that they hold. An undefined index hides the pointer. */
export type Pointers = Record<string, number | undefined>;

export function createItems(values: number[]): Item[] {
  return values.map((value, index) => ({ id: `item-${index}`, value }));
}

export function swapItems(items: Item[], firstIndex: number, secondIndex: number): void {
  [items[firstIndex], items[secondIndex]] = [items[secondIndex], items[firstIndex]];
}

export function formatItems(items: Item[]): string {
  return items.map(item => item.value).join(' ');
}

export function drawIndices(id: string, row: RowLayout, count: number, firstIndex = 0): Shape[] {
  return createRange(count).map(index =>
    drawLabel(`${id}-index-${index}`, getPointBelow(row(index), 9), index + firstIndex, {
      fontSize: 10,
    })
  );
}

/** Empty cells for items to move between. */
export function drawSlots(id: string, row: RowLayout, count: number): Shape[] {
  return createRange(count).map(index => drawBox(`${id}-slot-${index}`, row(index), '', 'empty'));
}

/** Moving cells. An undefined entry leaves a gap. */
export function drawItems(row: RowLayout, items: (Item | undefined)[], getTone: ToneSelector) {
  return items.flatMap((item, index) =>
    item ? drawMovingBox(item.id, row(index), item.value, getTone(index)) : []
  );
}

/** Fixed cells. */
export function drawCells(id: string, row: RowLayout, values: number[], getTone: ToneSelector) {
  return values.map((value, index) => drawBox(`${id}-${index}`, row(index), value, getTone(index)));
}

/** The name of a row, to the left of its first cell. */
export function drawRowName(name: string, row: RowLayout): Shape {
  const point = { x: row(0).x - 6, y: getCentre(row(0)).y };
  return drawLabel(`name-${name}`, point, name, { anchor: 'end', fontSize: 12 });
}

const POINTER_PATH = 'l5 7 h-10 z';

/** Arrows beneath a row's indices. The names of pointers at one index are stacked. */
export function drawPointers(row: RowLayout, pointers: Pointers): MarkerShape[] {
  const indices = Object.values(pointers);
  return Object.entries(pointers).flatMap(([name, index], position) => {
    if (index === undefined) return [];
    const level = indices.slice(0, position).filter(other => other === index).length;
    return {
      kind: 'marker',
      id: `pointer-${name}`,
      ...getPointBelow(row(index), 17),
      path: POINTER_PATH,
      text: name,
      textOffset: 14 + 11 * level,
      tone: 'plain',
    };
  });
}

/** A thin moving bar at height `y` that spans the cells from `first` to `last`. */
export function drawSpan(
  id: string,
  row: RowLayout,
  { first, last, y }: { first: number; last: number; y: number },
  tone: ShapeTone
): Shape {
  const { x } = row(first);
  return drawMovingBox(id, { x, y, width: row(last).x + row(last).width - x, height: 5 }, '', tone);
}

const BAR_AREA = { y: 16, height: 144 };
const MIN_BAR_HEIGHT = 5;

/** A whole scene of bars with indices and pointers. Negative values hang below the baseline. */
export function drawBars(items: Item[], getTone: ToneSelector, pointers: Pointers = {}): Shape[] {
  const row = layOutRow(items.length, BAR_AREA.y, { height: BAR_AREA.height });
  const values = items.map(item => item.value);
  const lowest = Math.min(0, ...values);
  const highest = Math.max(1, ...values);
  const reservedHeight = MIN_BAR_HEIGHT * (lowest < 0 ? 2 : 1);
  const scale = (BAR_AREA.height - reservedHeight) / (highest - lowest);
  const y = BAR_AREA.y + MIN_BAR_HEIGHT + highest * scale;

  const baseline = drawLine('baseline', { x: 0, y }, { x: SCENE_WIDTH, y }, 'empty', {
    thickness: 1,
  });
  const bars = items.map(({ id, value }, index) => {
    const height = MIN_BAR_HEIGHT + Math.abs(value) * scale;
    const rect = { ...row(index), y: value < 0 ? y : y - height, height };
    return drawMovingBox(id, rect, value, getTone(index), { isTextAbove: true });
  });
  return [
    baseline,
    ...bars,
    ...drawIndices('a', row, items.length),
    ...drawPointers(row, pointers),
  ];
}
