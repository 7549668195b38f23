/**
 * Rearranging an array here moves its objects between slots, whereas C++ moves their values. That
 * shows only through a reference to an element, so where one exists, the objects are put back.
 */
import { swapContents } from '../containers/sequence';
import { checkSpan } from '../pointers';
import type { Pointer, Storage, Value } from '../storage';

type Slots = { storage: Storage; start: number; objects: object[] };

function exchange(left: object, right: object): void {
  if ('swap' in left && typeof left.swap === 'function') left.swap(right);
  else swapContents(left, right);
}

/** Notes which object is in each slot of the range that `bounds` span. */
export function saveSlots(bounds: Pointer[], line: number): Slots {
  const { storage } = bounds[0];
  const start = Math.min(...bounds.map(({ index }) => index));
  const end = Math.max(...bounds.map(({ index }) => index));
  checkSpan({ storage, index: start }, end - start, line);
  return { storage, start, objects: Array.prototype.slice.call(storage, start, end) };
}

/** Returns each object to its slot, with the value that is there now. Passes `result` on. */
export function restoreSlots({ storage, start, objects }: Slots, result: Value): Value {
  const positions = new Map(objects.map((_, offset) => [storage[start + offset], start + offset]));
  objects.forEach((object, offset) => {
    const occupant = storage[start + offset] as object;
    const position = positions.get(object) ?? start + offset;
    if (occupant === object) return;
    exchange(object, occupant);
    storage[start + offset] = object;
    storage[position] = occupant;
    positions.set(occupant, position);
  });
  return result;
}
