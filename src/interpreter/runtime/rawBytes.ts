/** `memset` and `memcpy` on typed storage. */
import { rejectUnsupported } from '../diagnostics/programError';
import { convertInteger } from './integerArithmetic';
import type { IntegerValue } from './io';
import { checkSpan, locate, read } from './pointers';
import {
  isTypedStorage,
  NULL,
  type Pointer,
  type Storage,
  type Traits,
  type Value,
} from './storage';

const view = new DataView(new ArrayBuffer(8));

function repeatByte(byte: number, count: number): bigint {
  return BigInt(`0x0${(0x100 | byte).toString(16).slice(1).repeat(count)}`);
}

function checkWholeElements(byteCount: number, { size }: Traits, name: string, line: number): void {
  if (byteCount % size !== 0) rejectUnsupported(line, `\`${name}\` on part of a value`);
}

/** Overwrites the low `byteCount` bytes of an integer, as `memset(a, 0, n)` does when `n` is not a multiple. */
function fillPartially(
  value: IntegerValue,
  byte: number,
  byteCount: number,
  traits: Traits
): Value {
  const mask = repeatByte(0xff, byteCount);
  const isSigned = Number(traits.fillBytes(0, 0xff)) < 0;
  return convertInteger(
    (BigInt(value) & ~mask) | repeatByte(byte, byteCount),
    traits.size * 8,
    isSigned
  );
}

function fillStorage(
  storage: Storage,
  start: number,
  count: number,
  byte: number,
  traits: Traits
): void {
  const end = start + count;
  traits.memory.deadline.spend(count / 4, 0);
  if (!traits.isObject) {
    const value = traits.fillBytes(0, byte);
    if (isTypedStorage(storage)) storage.fill(Number(value), start, end);
    else for (let index = start; index < end; index++) storage[index] = value;
    return;
  }
  for (let index = start; index < end; index++) {
    if (storage[index] === undefined && byte === 0 && traits.isZeroed) continue;
    traits.fillBytes(storage[index] ?? traits.memory.materialize(storage, index), byte);
  }
}

export const bytes = {
  toInteger(byte: number, size: number, isSigned: boolean): IntegerValue {
    const bits = byte === 0 || size <= 4 ? byte * 0x01010101 : repeatByte(byte, size);
    return convertInteger(bits, size * 8, isSigned);
  },

  toFloat(byte: number, size: number): number {
    view.setUint32(0, byte * 0x01010101);
    view.setUint32(4, byte * 0x01010101);
    return size === 4 ? view.getFloat32(0) : view.getFloat64(0);
  },

  toPointer: (byte: number) => (byte === 0 ? NULL : rejectUnsupported(0, '`memset` of a pointer')),

  fillArray: (storage: Storage, byte: number, traits: Traits) =>
    fillStorage(storage, 0, storage.length, byte, traits),

  fill(target: Pointer, value: number, byteCount: number, traits: Traits, line: number): void {
    if (byteCount === 0) return;
    const { storage, index } = target;
    const byte = value & 0xff;
    const count = Math.floor(byteCount / traits.size);
    const remainder = byteCount % traits.size;
    locate(target, 0, line);
    const lastIndex = locate(target, remainder > 0 ? count : count - 1, line);
    if (remainder > 0) {
      const last = storage[lastIndex];
      // Only an integer is whole and not zero when each of its bytes is 1.
      const ones = traits.isObject ? undefined : traits.fillBytes(0, 1);
      const isInteger = typeof ones === 'bigint' || (Number.isInteger(ones) && ones !== 0);
      if (!isInteger) checkWholeElements(byteCount, traits, 'memset', line);
      storage[lastIndex] = fillPartially(last as IntegerValue, byte, remainder, traits);
    }
    if (count === 1) storage[index] = traits.fillBytes(storage[index], byte);
    else fillStorage(storage, index, count, byte, traits);
  },

  /** Compares integers byte by byte, lowest byte first. */
  compare(left: Pointer, right: Pointer, byteCount: number, traits: Traits, line: number): number {
    checkWholeElements(byteCount, traits, 'memcmp', line);
    traits.memory.deadline.spend(byteCount, line);
    for (let offset = 0; offset < byteCount / traits.size; offset++) {
      const [first, second] = [left, right].map(
        pointer => read(pointer, offset, line) as IntegerValue
      );
      for (let shift = 0n; first !== second; shift += 8n) {
        const difference = ((BigInt(first) >> shift) & 0xffn) - ((BigInt(second) >> shift) & 0xffn);
        if (difference !== 0n) return Number(difference);
      }
    }
    return 0;
  },

  copy(target: Pointer, source: Pointer, byteCount: number, traits: Traits, line: number): void {
    checkWholeElements(byteCount, traits, 'memcpy', line);
    const count = byteCount / traits.size;
    checkSpan(target, count, line);
    checkSpan(source, count, line);
    traits.memory.deadline.spend(count, line);
    const { storage: to, index: toIndex } = target;
    const { storage: from, index: fromIndex } = source;
    if (isTypedStorage(to) && isTypedStorage(from))
      return to.set(from.subarray(fromIndex, fromIndex + count), toIndex);
    for (let step = 0; step < count; step++) {
      const offset = to === from && toIndex > fromIndex ? count - 1 - step : step;
      const index = locate(target, offset, line);
      to[index] = traits.assign(to[index], from[locate(source, offset, line)]);
    }
  },
};
