import { HOST_OBJECT_BYTES, HOST_SLOT_BYTES, type Census } from '../census';
import { fail } from '../failures';
import { createInstance } from '../instances';
import { checkSpan, subtract } from '../pointers';
import {
  createFilledArray,
  extendArray,
  isTypedStorage,
  type Pointer,
  type Storage,
  type Traits,
  type TypedStorage,
  type Value,
} from '../storage';
import { checkLength, Sequence } from './sequence';

/** From this length, a vector that is created at its full size gets a typed array. */
const MIN_TYPED_LENGTH = 256;

/** Shared by every vector without capacity, so nothing is ever stored in it. */
const NO_STORAGE: Value[] = [];

/** Moves the elements from `start` to `end` by `distance`, natively where the engine does that well. */
function moveElements(data: Storage, start: number, end: number, distance: number): void {
  if (isTypedStorage(data)) {
    data.copyWithin(start + distance, start, end);
  } else if (Array.isArray(data) && Math.abs(distance) === 1 && end - start > 64) {
    // The slot past the size is spare, so the length can be kept.
    const { length } = data;
    if (distance > 0) data.splice(start, 0, undefined);
    else data.splice(start - 1, 1);
    data.length = length;
  } else if (distance > 0) {
    for (let from = end - 1; from >= start; from--) data[from + distance] = data[from];
  } else {
    for (let from = start; from < end; from++) data[from + distance] = data[from];
  }
}

/**
 * `vector`, and also `stack`, `array` and `initializer_list`. The capacity grows as libstdc++'s
 * does, so iterators stay valid exactly as long. Slots past `size` hold `undefined`, except in a
 * typed array, which cannot: there they keep their old values, as in C++.
 */
export class Vector extends Sequence {
  data: Storage = NO_STORAGE;
  capacity = 0;

  pushBack(value: Value): void {
    if (this.size < this.capacity) this.data[this.size++] = value;
    else this.growAndPush(value);
  }

  growAndPush(value: Value): void {
    const { data, size } = this;
    if (size > 2) {
      this.reallocate(size * 2);
      this.data[this.size++] = value;
      return;
    }
    // Most adjacency lists stay this short, and a literal is the quickest array to create.
    const capacity = size * 2 || 1;
    this.reserveSlots(capacity - size, capacity);
    if (size === 2) this.data = [data[0], data[1], value, undefined];
    else this.data = size === 1 ? [data[0], value] : [value];
    this.capacity = capacity;
    this.size = size + 1;
  }

  popBack(operation: string, line: number): void {
    if (this.size === 0) fail.emptyContainer(operation, line);
    const size = --this.size;
    if (this.capacity < MIN_TYPED_LENGTH || !isTypedStorage(this.data)) this.data[size] = undefined;
  }

  clear(): void {
    if (this.size > 16) this.data = createFilledArray(this.capacity, undefined);
    else while (this.size > 0) this.data[--this.size] = undefined;
    this.traits.memory.deadline.spend(this.size, 0);
    this.size = 0;
  }

  reserve(capacity: number, line: number): void {
    checkLength(capacity, line);
    if (capacity > this.capacity) this.reallocate(capacity);
  }

  shrinkToFit(): void {
    if (this.size < this.capacity) this.reallocate(this.size);
  }

  override resize(count: number, value: Value, line: number): void {
    checkLength(count, line);
    const { traits, size, capacity } = this;
    if (size > 0 || count <= capacity || traits.isObject) {
      if (count > capacity) this.reallocate(Math.max(count, size * 2));
      super.resize(count, value, line);
      return;
    }
    const element = value ?? traits.create();
    const isTyped = traits.TypedArray && count >= MIN_TYPED_LENGTH;
    const slotBytes = isTyped ? traits.size : HOST_SLOT_BYTES + traits.hostSize;
    traits.memory.reserve(count * traits.size, count * slotBytes);
    const storage =
      isTyped && traits.TypedArray
        ? new traits.TypedArray(count)
        : createFilledArray(count, element);
    if (isTyped && !Object.is(element, 0)) (storage as TypedStorage).fill(Number(element));
    this.data = storage;
    this.size = this.capacity = count;
  }

  override assignCopies(count: number, value: Value, line: number): this {
    // Refilling in bulk is much quicker than element by element, and no iterator survives it.
    if (this.traits.isObject || count < this.capacity) {
      this.clear();
    } else {
      this.data = NO_STORAGE;
      this.size = this.capacity = 0;
    }
    this.resize(count, value, line);
    return this;
  }

  override assign(source: this): this {
    if (source === this) return this;
    const { traits, size, data } = this;
    if (source.size === size) {
      traits.memory.deadline.spend(size, 0);
      if (isTypedStorage(data) && isTypedStorage(source.data))
        data.set(source.data.subarray(0, size));
      else
        for (let index = 0; index < size; index++)
          data[index] = traits.assign(data[index], source.data[index]);
      return this;
    }
    const isFull = source.size === source.capacity;
    return this.adoptStorage(
      traits.memory.copyArray(isFull ? source.data : source.toArray(), traits)
    );
  }

  override assignElements(elements: Vector): this {
    return this.adoptStorage(
      elements.size === elements.capacity ? elements.data : elements.toArray()
    );
  }

  assignRange(first: Pointer, last: Pointer, line: number): this {
    const count = subtract(last, first, line);
    checkSpan(first, count, line);
    const values = Array.prototype.slice.call(first.storage, first.index, last.index);
    return this.adoptStorage(this.traits.memory.copyArray(values, this.traits));
  }

  adoptStorage(storage: Storage): this {
    if (this.traits.isObject && storage.lazyTraits) {
      checkSpan({ storage, index: 0 }, storage.length, 0);
      storage.lazyTraits = undefined;
    }
    this.data = storage;
    this.size = this.capacity = storage.length;
    return this;
  }

  insert(position: Pointer, values: Value[], line: number): Pointer {
    const index = this.getIndex(position, line);
    const { size } = this;
    const count = values.length;
    if (size + count > this.capacity) this.reallocate(size + Math.max(size, count));
    const { data } = this;
    this.traits.memory.deadline.spend(size - index + count, line);
    moveElements(data, index, size, count);
    for (let offset = 0; offset < count; offset++) data[index + offset] = values[offset];
    this.size += count;
    return { storage: data, index };
  }

  erase(first: Pointer, last: Pointer | undefined, line: number): Pointer {
    const { data, size } = this;
    const start = this.getIndex(first, line);
    const end = last ? this.getIndex(last, line) : start + 1;
    if (end > size || end < start) fail.iterator(line);
    const count = end - start;
    this.traits.memory.deadline.spend(size - start, line);
    moveElements(data, end, size, -count);
    if (Array.isArray(data)) data.fill(undefined, size - count, size);
    this.size -= count;
    return first;
  }

  toArray(): Value[] {
    this.traits.memory.deadline.spend(this.size, 0);
    return Array.prototype.slice.call(this.data, 0, this.size);
  }

  measure(census: Census): void {
    census.bytes += this.capacity * this.traits.size;
    if (this.capacity > 0) census.hostBytes += HOST_OBJECT_BYTES;
    census.visitStorage(this.data, this.size);
  }

  protected createEmpty(): this {
    return createVector(this.traits) as this;
  }

  private getIndex({ storage, index }: Pointer, line: number): number {
    return storage === this.data && index >= 0 && index <= this.size ? index : fail.iterator(line);
  }

  private reallocate(capacity: number): void {
    const { data, size } = this;
    this.reserveSlots(capacity - this.capacity, capacity);
    const values = Array.isArray(data) && size === this.capacity ? data : this.toArray();
    this.data = extendArray(values, capacity - size);
    this.capacity = capacity;
  }
}

export function createVector(traits: Traits): Vector {
  return createInstance(Vector.prototype, { traits, size: 0, data: NO_STORAGE, capacity: 0 });
}
