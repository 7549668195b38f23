import { type Container, HOST_OBJECT_BYTES, HOST_SLOT_BYTES, type Census } from '../census';
import { throwLibraryException } from '../exceptions';
import { fail } from '../failures';
import { createInstance } from '../instances';
import { CHARACTERS } from '../io';
import type { Memory } from '../memory';
import { extendArray, type Pointer, type Value } from '../storage';
import { checkPosition, convertToText } from '../strings';

type Contents = Pick<ByteString, 'text' | 'data' | 'size' | 'capacity' | 'isPinned'>;

/** Shared by every string that has only its text, so nothing is ever stored in it. */
const NO_DATA: Value[] = [];

/** libstdc++ keeps this many bytes inside the string object. */
const INLINE_CAPACITY = 15;

/**
 * `std::string`, in two forms. `text`, a JavaScript byte string, is quick to copy, compare and
 * print. `data`, an array of signed `char` values, is quick to index and change. Either is built
 * from the other on demand; a change to `data` sets `text` to null.
 */
export class ByteString implements Container {
  text!: string | null;
  data!: Value[];
  size!: number;
  /** The length of `data`. Its slots past `size` hold `undefined`. */
  capacity!: number;
  readonly memory!: Memory;
  /** True once a pointer into `data` exists, which can change it at any time. */
  isPinned!: boolean;
  /** The work done for want of the other form. Past the cost of building that, it is built. */
  detourCost!: number;

  getText(): string {
    if (this.text !== null) return this.text;
    this.memory.reserve(0, this.size * HOST_SLOT_BYTES);
    const text = convertToText(this.data, 0, this.size);
    if (!this.isPinned) this.text = text;
    this.detourCost = 0;
    return text;
  }

  setText(text: string): this {
    if (text.length > INLINE_CAPACITY) this.memory.reserve(text.length, text.length);
    this.text = text;
    this.size = text.length;
    this.data = NO_DATA;
    this.capacity = this.detourCost = 0;
    this.isPinned = false;
    return this;
  }

  /** Reads a character that is not in `data`. Building `data` pays off only after several reads. */
  read(index: number, line: number, name?: string): Value {
    const { size, text } = this;
    if (!(index >= 0 && index < size))
      return index === size ? 0 : fail.index(index, size, line, name);
    if (text === null) return this.data[index];
    if (++this.detourCost > size / 8 + 12) this.buildData();
    return (text.charCodeAt(index) << 24) >> 24;
  }

  getReadableData(): Value[] {
    this.buildData();
    return this.data;
  }

  getWritableData(): Value[] {
    this.buildData();
    this.text = null;
    return this.data;
  }

  pin(): Value[] {
    if (!this.isPinned) this.getWritableData();
    this.isPinned = true;
    // A pointer may be read as a C string.
    if (this.size >= this.capacity) this.ensureCapacity(this.size + 1);
    this.data[this.size] = 0;
    return this.data;
  }

  pushBack(code: number): void {
    // A short string that is built and then used whole, such as a word, is quicker as text.
    if (this.data === NO_DATA && this.size < 2 * INLINE_CAPACITY) {
      if (this.size++ === INLINE_CAPACITY) this.memory.reserve(this.size * 2, this.size * 2);
      this.text += CHARACTERS[code & 0xff];
      return;
    }
    this.getWritableData();
    this.ensureCapacity(this.size + 1);
    this.data[this.size++] = code;
  }

  popBack(line: number): void {
    if (this.size === 0) fail.emptyContainer('pop_back', line);
    if (this.size > 2 * INLINE_CAPACITY) this.getWritableData();
    this.splice(this.size - 1, 1, '');
  }

  append(text: string): void {
    if (this.data !== NO_DATA) return this.splice(this.size, 0, text);
    const size = this.size + text.length;
    if (size > INLINE_CAPACITY) this.memory.reserve(text.length, text.length);
    this.text += text;
    this.size = size;
  }

  substring(position: number, count: number, line: number): string {
    const { size, text } = this;
    if (position < 0 || position > size) checkPosition(position, size, 'substr', line);
    const length = count < 0 || position + count > size ? size - position : count;
    if (length > INLINE_CAPACITY) this.memory.reserve(length, length);
    if (text !== null) return text.slice(position, position + length);
    return this.isPinned || (this.detourCost += length + 4) < size
      ? convertToText(this.data, position, position + length)
      : this.getText().slice(position, position + length);
  }

  replace(position: number, count: number, text: string, line: number): void {
    checkPosition(position, this.size, count === 0 ? 'insert' : 'erase', line);
    const rest = this.size - position;
    this.splice(position, count < 0 ? rest : Math.min(count, rest), text);
  }

  /** Replaces from `first` to `last`, or the one character at `first`. */
  replaceRange(first: Pointer, last: Pointer | undefined, text: string, line: number): Pointer {
    const { index } = first;
    const end = last ? last.index : index + 1;
    if (first.storage !== this.data || index < 0 || end < index || end > this.size)
      fail.iterator(line);
    this.splice(index, end - index, text);
    return { storage: this.data, index };
  }

  resize(length: number, code = 0, line = 0): void {
    if (length < 0)
      throwLibraryException('length_error', 'basic_string::_M_replace_aux', line, { length });
    if (length <= this.size) return this.splice(length, this.size - length, '');
    this.memory.reserve(length, length);
    this.append(String.fromCharCode(code & 0xff).repeat(length - this.size));
  }

  clone(): ByteString {
    if (this.size > INLINE_CAPACITY) this.memory.reserve(this.size, 0);
    return createString(this.memory, this.text ?? this.getText());
  }

  assign(source: ByteString): this {
    if (source !== this) this.setText(source.getText());
    return this;
  }

  swap(other: this): void {
    const { text, data, size, capacity, isPinned } = this;
    this.takeContents(other);
    other.takeContents({ text, data, size, capacity, isPinned });
  }

  measure(census: Census): void {
    if (this.size > INLINE_CAPACITY) census.bytes += this.size;
    census.hostBytes += HOST_OBJECT_BYTES + (this.text?.length ?? 0);
    if (this.capacity > 0) census.hostBytes += HOST_OBJECT_BYTES + this.capacity * HOST_SLOT_BYTES;
  }

  private takeContents(source: Contents): void {
    this.text = source.text;
    this.data = source.data;
    this.size = source.size;
    this.capacity = source.capacity;
    this.isPinned = source.isPinned;
  }

  private buildData(): void {
    const { text, size } = this;
    if (this.data !== NO_DATA || text === null) return;
    this.ensureCapacity(size + 1);
    const { data } = this;
    for (let index = 0; index < size; index++) data[index] = (text.charCodeAt(index) << 24) >> 24;
  }

  private ensureCapacity(length: number): void {
    if (length <= this.capacity) return;
    const capacity = Math.max(length, this.capacity * 2, INLINE_CAPACITY);
    this.memory.reserve(capacity - this.capacity, capacity * HOST_SLOT_BYTES);
    this.data = extendArray(this.data, capacity - this.data.length);
    this.capacity = capacity;
  }

  /** Changes `data` in place if it exists, so that iterators before `position` stay valid. */
  private splice(position: number, count: number, text: string): void {
    const { size, text: oldText } = this;
    const newSize = size - count + text.length;
    if (oldText !== null && (this.data === NO_DATA || position + count < size)) {
      this.memory.reserve(text.length, text.length + size / 4);
      this.text = oldText.slice(0, position) + text + oldText.slice(position + count);
      this.data = NO_DATA;
      this.capacity = 0;
      this.size = newSize;
      return;
    }
    this.text = null;
    this.ensureCapacity(newSize);
    this.memory.deadline.spend(newSize - position, 0);
    const { data } = this;
    if (position + count < size) data.copyWithin(position + text.length, position + count, size);
    for (let index = 0; index < text.length; index++)
      data[position + index] = (text.charCodeAt(index) << 24) >> 24;
    for (let index = newSize; index <= size && index < this.capacity; index++)
      data[index] = undefined;
    this.size = newSize;
  }
}

export function createString(memory: Memory, text: string): ByteString {
  return createInstance(ByteString.prototype, {
    text,
    data: NO_DATA,
    size: text.length,
    capacity: 0,
    memory,
    isPinned: false,
    detourCost: 0,
  });
}
