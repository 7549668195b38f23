import {
  drawIndices,
  drawItems,
  drawPointers,
  type Item,
  type Pointers,
  type ToneSelector,
} from './arrays';
import { layOutRow } from './layout';
import { drawMovingBox, type Shape } from './shapes';

type Search = {
  target: number;
  /** The index that the target is compared with. Without it, the target waits in the middle. */
  probeIndex?: number;
  getTone: ToneSelector;
  pointers?: Pointers;
};

/** A row of cells, with the target hovering over the one that it is compared with. */
export function drawSearch(items: Item[], search: Search): Shape[] {
  const { target, probeIndex = (items.length - 1) / 2, getTone, pointers = {} } = search;
  const row = layOutRow(items.length, 90, { height: 50 });
  const targetRect = { ...row(probeIndex), y: 34, height: 34 };
  const { x, y, width } = targetRect;
  return [
    ...drawItems(row, items, getTone),
    drawMovingBox('target', targetRect, target, 'source'),
    {
      kind: 'marker',
      id: 'target-name',
      x: x + width / 2,
      y: y + 46,
      path: 'l5 -7 h-10 z',
      text: 'x',
      textOffset: -56,
      tone: 'source',
    },
    ...drawIndices('a', row, items.length),
    ...drawPointers(row, pointers),
  ];
}
