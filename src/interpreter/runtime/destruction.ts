import type { Storage, Value } from './storage';

type Destructor = (object: Value) => void;

export function destroyArray(storage: Storage, destroy: Destructor): void {
  for (let index = storage.length - 1; index >= 0; index--) destroy(storage[index]);
}

/** The temporary objects with destructors, which live until their full expression ends. */
export class Temporaries {
  readonly pending: (() => void)[] = [];

  add(object: Value, destroy: Destructor): Value {
    this.pending.push(() => destroy(object));
    return object;
  }

  /** Destroys all but the first `count`, newest first, and passes on the expression's `result`. */
  release(count: number, result: Value): Value {
    while (this.pending.length > count) this.pending.pop()?.();
    return result;
  }
}
