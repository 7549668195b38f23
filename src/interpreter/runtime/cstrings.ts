/** C strings: `char` storage that ends at a zero byte. */
import { messages } from '../diagnostics/catalogue';
import { failAtRuntime } from '../diagnostics/programError';
import type { Memory } from './memory';
import { checkSpan, locate } from './pointers';
import { NULL, type Pointer, type Storage, isTypedStorage } from './storage';
import { convertToText } from './strings';

export function createCharacterStorage(text: string): Storage {
  const storage = new Int8Array(text.length + 1);
  for (let index = 0; index < text.length; index++) storage[index] = text.charCodeAt(index);
  return storage;
}

function offsetPointer({ storage, index }: Pointer, offset: number): Pointer {
  return { storage, index: index + offset };
}

export class CStrings {
  /** Where `strtok` continues. */
  private tokenStart = NULL;

  constructor(private readonly memory: Memory) {}

  create(text: string): Pointer {
    this.memory.reserve(text.length, text.length * 8);
    return { storage: createCharacterStorage(text), index: 0 };
  }

  measure(pointer: Pointer, line: number): number {
    const { storage } = pointer;
    const start = locate(pointer, 0, line);
    let end = start;
    if (isTypedStorage(storage)) end = storage.indexOf(0, start);
    else while (storage[end]) end++;
    if (storage[end] === undefined) failAtRuntime(line, messages.unterminatedString());
    this.memory.deadline.spend((end - start) / 4, line);
    return end === start ? 0 : end - start;
  }

  read(pointer: Pointer, line: number): string {
    return this.readBytes(pointer, this.measure(pointer, line), line);
  }

  /** Reads up to a zero byte or `maxLength` bytes, so the array need not hold a terminator. */
  readPrefix(pointer: Pointer, maxLength: number, line: number): string {
    if (maxLength < 0) return this.read(pointer, line);
    const { storage, index } = pointer;
    let length = 0;
    while (length < maxLength && storage[index + length]) length++;
    if (length < maxLength) locate(pointer, length, line);
    this.memory.deadline.spend(length, line);
    return this.readBytes(pointer, length, line);
  }

  readBytes(pointer: Pointer, count: number, line: number): string {
    checkSpan(pointer, count, line);
    return convertToText(pointer.storage, pointer.index, pointer.index + count);
  }

  writeBytes(pointer: Pointer, text: string, line: number): Pointer {
    const { storage, index: start } = pointer;
    if (text.length === 0) return pointer;
    locate(pointer, 0, line);
    if (storage[start + text.length - 1] === undefined) {
      failAtRuntime(line, messages.stringTooLong(text.length - 1, (storage.length ?? 1) - start));
    }
    this.memory.deadline.spend(text.length, line);
    for (let index = 0; index < text.length; index++)
      storage[start + index] = (text.charCodeAt(index) << 24) >> 24;
    return pointer;
  }

  write(pointer: Pointer, text: string, line: number): Pointer {
    return this.writeBytes(pointer, `${text}\0`, line);
  }

  /** `strncpy` */
  writePadded(pointer: Pointer, text: string, count: number, line: number): Pointer {
    checkSpan(pointer, count, line);
    return this.writeBytes(pointer, text.padEnd(count, '\0'), line);
  }

  append(pointer: Pointer, text: string, line: number): Pointer {
    this.write(offsetPointer(pointer, this.measure(pointer, line)), text, line);
    return pointer;
  }

  /** Like glibc, returns the difference of the first bytes that differ. */
  compare(left: string, right: string): number {
    if (left === right) return 0;
    let index = 0;
    while (left[index] === right[index]) index++;
    return (left.charCodeAt(index) || 0) - (right.charCodeAt(index) || 0);
  }

  /** `strcmp`, which reads no further than the first difference. */
  compareInPlace(left: Pointer, right: Pointer, line: number): number {
    const { storage: leftStorage } = left;
    const { storage: rightStorage } = right;
    const start = locate(left, 0, line);
    let leftIndex = start;
    let rightIndex = locate(right, 0, line);
    let byte = leftStorage[leftIndex];
    while (byte && byte === rightStorage[rightIndex]) {
      byte = leftStorage[++leftIndex];
      rightIndex++;
    }
    const rightByte = rightStorage[rightIndex];
    if (byte === undefined || rightByte === undefined)
      failAtRuntime(line, messages.unterminatedString());
    this.memory.deadline.spend((leftIndex - start) / 4 || 0, line);
    return (Number(byte) & 0xff) - (Number(rightByte) & 0xff);
  }

  compareIgnoringCase(left: string, right: string): number {
    const toLower = (text: string) => text.replace(/[A-Z]+/g, letters => letters.toLowerCase());
    return this.compare(toLower(left), toLower(right));
  }

  find(pointer: Pointer, needle: string, isLast: boolean, line: number): Pointer {
    const text = `${this.read(pointer, line)}\0`;
    const offset = isLast ? text.lastIndexOf(needle) : text.indexOf(needle);
    return offset < 0 ? NULL : offsetPointer(pointer, offset);
  }

  /** `strtok` */
  nextToken(pointer: Pointer, delimiters: string, line: number): Pointer {
    const start = pointer === NULL ? this.tokenStart : pointer;
    const text = this.read(start, line);
    let first = 0;
    while (first < text.length && delimiters.includes(text[first])) first++;
    let end = first;
    while (end < text.length && !delimiters.includes(text[end])) end++;
    this.tokenStart = offsetPointer(start, Math.min(end + 1, text.length));
    start.storage[start.index + end] = 0;
    return first === end ? NULL : offsetPointer(start, first);
  }
}
