import type { Census } from '../census';
import { fail } from '../failures';
import { createFilledArray, type Pointer, type Value } from '../storage';
import { Sequence } from './sequence';

const MIN_SPARE_LENGTH = 8;

/** `deque` and `queue`: the elements lie in `data` from `head`, with `undefined` on both sides. */
export class Deque extends Sequence {
  data: Value[] = [];
  head = 0;
  /** How far the elements have moved in all relocations. */
  private totalShift = 0;
  /** The range of `data` that references have been taken to. */
  private firstPinned = Infinity;
  private lastPinned = -Infinity;

  /** Called when a reference to `data[index]` is taken. In C++ it survives pushing at either end. */
  pin(index: number): number {
    this.firstPinned = Math.min(this.firstPinned, index);
    this.lastPinned = Math.max(this.lastPinned, index);
    return index;
  }

  pushBack(value: Value): void {
    if (this.head + this.size === this.data.length)
      this.relocate(this.head === 0 ? this.data : this.toArray(), false);
    this.data[this.head + this.size++] = value;
  }

  pushFront(value: Value): void {
    if (this.head === 0) this.relocate(this.toArray(), true);
    this.data[--this.head] = value;
    this.size++;
  }

  popBack(operation: string, line: number): void {
    if (this.size === 0) fail.emptyContainer(operation, line);
    this.data[this.head + --this.size] = undefined;
  }

  popFront(operation: string, line: number): void {
    if (this.size === 0) fail.emptyContainer(operation, line);
    this.data[this.head++] = undefined;
    this.size--;
  }

  clear(): void {
    this.data = [];
    this.head = this.size = 0;
  }

  insert(position: Pointer, values: Value[], line: number): Pointer {
    return this.splice(this.getIndex(position, line), 0, values);
  }

  erase(first: Pointer, last: Pointer | undefined, line: number): Pointer {
    const start = this.getIndex(first, line);
    const end = last ? this.getIndex(last, line) : start + 1;
    return end > this.size || end < start
      ? fail.iterator(line)
      : this.splice(start, end - start, []);
  }

  toArray(): Value[] {
    return this.data.slice(this.head, this.head + this.size);
  }

  measure(census: Census): void {
    census.bytes += this.size * this.traits.size;
    census.visitStorage(this.data, this.head + this.size);
  }

  protected createEmpty(): this {
    return new Deque(this.traits) as this;
  }

  private getIndex({ storage, index }: Pointer, line: number): number {
    const offset = index - this.head;
    return storage === this.data && offset >= 0 && offset <= this.size
      ? offset
      : fail.iterator(line);
  }

  private splice(start: number, removedCount: number, inserted: Value[]): Pointer {
    const values = this.toArray();
    this.relocate(
      values.slice(0, start).concat(inserted, values.slice(start + removedCount)),
      false
    );
    return { storage: this.data, index: this.head + start };
  }

  /** Makes the referenced slots of the storage that is being left read and write the current one. */
  private forwardPinnedSlots(): void {
    const end = Math.min(this.lastPinned + 1, this.head + this.size);
    for (
      let index = Math.max(this.firstPinned, this.head);
      index < end && !this.traits.isObject;
      index++
    ) {
      const position = index - this.totalShift;
      Object.defineProperty(this.data, index, {
        get: () => this.data[position + this.totalShift],
        set: (value: Value) => (this.data[position + this.totalShift] = value),
      });
    }
    this.firstPinned = Infinity;
    this.lastPinned = -Infinity;
  }

  private relocate(values: Value[], needsFrontRoom: boolean): void {
    const spareLength = Math.max(values.length, MIN_SPARE_LENGTH);
    this.reserveSlots(spareLength, values.length + spareLength * (needsFrontRoom ? 2 : 1));
    const spare = createFilledArray(spareLength, undefined);
    const front = needsFrontRoom ? spare : [];
    const data = front.concat(values, spare);
    this.forwardPinnedSlots();
    this.totalShift += front.length - this.head;
    this.data = data;
    this.head = front.length;
    this.size = values.length;
  }
}
