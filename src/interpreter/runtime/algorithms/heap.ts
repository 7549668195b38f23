/** Binary heaps that move elements as libstdc++'s do, so that ties come out in the same order. */
import type { Comparison, Storage, Value } from '../storage';

/** Puts `value` at `hole` or above it, but not above `top`. Positions count from `start`. */
export function siftUp(
  data: Storage,
  start: number,
  hole: number,
  top: number,
  value: Value,
  isLess: Comparison
): void {
  let position = hole;
  while (position > top) {
    const parent = (position - 1) >> 1;
    const parentValue = data[start + parent];
    if (!isLess(parentValue, value)) break;
    data[start + position] = parentValue;
    position = parent;
  }
  data[start + position] = value;
}

/** Sinks the hole at `top` to a leaf, then lets `value` rise from there. */
export function adjustHeap(
  data: Storage,
  start: number,
  top: number,
  length: number,
  value: Value,
  isLess: Comparison
): void {
  let hole = top;
  for (let child = 2 * hole + 2; child <= length; child = 2 * hole + 2) {
    if (child === length || isLess(data[start + child], data[start + child - 1])) child--;
    data[start + hole] = data[start + child];
    hole = child;
  }
  siftUp(data, start, hole, top, value, isLess);
}

export function makeHeap(data: Storage, start: number, end: number, isLess: Comparison): void {
  const length = end - start;
  for (let parent = (length >> 1) - 1; parent >= 0; parent--)
    adjustHeap(data, start, parent, length, data[start + parent], isLess);
}

/** Moves the top of the heap to `end - 1`. */
export function popHeap(data: Storage, start: number, end: number, isLess: Comparison): void {
  if (end - start < 2) return;
  const value = data[end - 1];
  data[end - 1] = data[start];
  adjustHeap(data, start, 0, end - 1 - start, value, isLess);
}
