import { HOST_SLOT_BYTES } from '../census';
import { throwLibraryException } from '../exceptions';
import type { Traits, Value } from '../storage';
import type { Vector } from './vector';

/** Exchanges the contents of two objects of one class, leaving each its own address. */
export function swapContents<Target extends object>(left: Target, right: Target): void {
  for (const key of Object.keys(left) as (keyof Target)[]) {
    if (key === 'address' || key === 'vtable') continue;
    const value = left[key];
    left[key] = right[key];
    right[key] = value;
  }
}

export function checkLength(length: number, line: number): void {
  if (length < 0)
    throwLibraryException(
      'length_error',
      'cannot create std::vector larger than max_size()',
      line,
      { length }
    );
}

/** What `vector`, `deque` and `list` share, written in terms of their two ends. */
export abstract class Sequence {
  size = 0;

  constructor(readonly traits: Traits) {}

  abstract clear(): void;
  abstract pushBack(value: Value): void;
  abstract popBack(operation: string, line: number): void;
  abstract toArray(): Value[];
  protected abstract createEmpty(): this;

  clone(): this {
    return this.createEmpty().assign(this);
  }

  assign(source: this): this {
    if (source === this) return this;
    const values = source.toArray();
    this.clear();
    for (const value of values) this.pushBack(this.copyElement(value));
    return this;
  }

  /** Takes over the elements of a temporary list. */
  assignElements(elements: Vector): this {
    this.clear();
    for (let index = 0; index < elements.size; index++) this.pushBack(elements.data[index]);
    return this;
  }

  assignCopies(count: number, value: Value, line: number): this {
    this.clear();
    this.resize(count, value, line);
    return this;
  }

  /** New elements are copies of `value`, or default-constructed if it is undefined. */
  resize(count: number, value: Value, line: number): void {
    checkLength(count, line);
    const { memory } = this.traits;
    while (this.size > count) this.popBack('resize', line);
    memory.reserve((count - this.size) * this.traits.size, 0);
    // The container may not be in a variable yet, and its elements may own much more memory.
    const { rootCount } = memory;
    if (this.size === 0) memory.hold(this, 0);
    while (this.size < count) this.pushBack(this.copyElement(value));
    memory.rootCount = rootCount;
  }

  swap(other: this): void {
    swapContents(this, other);
  }

  /** Accounts for new storage of `slotCount` slots, with room for `elementCount` more elements. */
  protected reserveSlots(elementCount: number, slotCount: number): void {
    const { memory, size, hostSize } = this.traits;
    memory.reserve(elementCount * size, slotCount * HOST_SLOT_BYTES + elementCount * hostSize);
  }

  protected copyElement(value: Value): Value {
    const { traits } = this;
    traits.memory.reserve(0, traits.hostSize + HOST_SLOT_BYTES);
    return value === undefined ? traits.create() : traits.copy(value);
  }
}
