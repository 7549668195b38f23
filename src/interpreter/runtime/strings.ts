/** Operations on byte strings. A negative count or position stands for `npos`. */
import type { Vector } from './containers/vector';
import { throwLibraryException } from './exceptions';
import { CHARACTERS, type IntegerValue } from './io';
import type { Memory } from './memory';
import { isTypedStorage, type Storage } from './storage';

const NPOS = 0xffffffffffffffffn;

/** `apply` puts its arguments on the stack, so long text is converted in pieces. */
const CHUNK_LENGTH = 2048;

/** Up to this length, concatenating characters is quicker than the native conversion. */
const MAX_SHORT_LENGTH = 12;

/** `fromCharCode` turns a negative `char` into one of these. */
const WIDE_CHARACTERS = /[\u0100-\uffff]/g;

/** Returns the byte string for the signed `char` values from `start` to `end`. */
export function convertToText(storage: Storage, start: number, end: number): string {
  let text = '';
  if (end - start <= MAX_SHORT_LENGTH) {
    for (let index = start; index < end; index++)
      text += CHARACTERS[(storage[index] as number) & 0xff];
    return text;
  }
  for (let index = start; index < end; index += CHUNK_LENGTH) {
    const chunkEnd = Math.min(end, index + CHUNK_LENGTH);
    const codes = isTypedStorage(storage)
      ? storage.subarray(index, chunkEnd)
      : Array.prototype.slice.call(storage, index, chunkEnd);
    text += String.fromCharCode.apply(null, codes as number[]);
  }
  return text.replace(WIDE_CHARACTERS, negative => CHARACTERS[negative.charCodeAt(0) & 0xff]);
}

export function checkPosition(
  position: number,
  length: number,
  operation: string,
  line: number
): void {
  if (position >= 0 && position <= length) return;
  const shown = position < 0 ? BigInt(position) + NPOS + 1n : position;
  const what = `basic_string::${operation}: __pos (which is ${shown}) > this->size() (which is ${length})`;
  throwLibraryException('out_of_range', what, line, { index: position, length });
}

function toPosition(index: number): IntegerValue {
  return index < 0 ? NPOS : index;
}

function scan(
  text: string,
  set: string,
  isMember: boolean,
  start: number,
  step: number
): IntegerValue {
  for (let index = start; index >= 0 && index < text.length; index += step) {
    if (set.includes(text[index]) === isMember) return index;
  }
  return NPOS;
}

function getLastIndex(text: string, position: number): number {
  return position < 0 ? text.length - 1 : Math.min(position, text.length - 1);
}

export function createStrings(memory: Memory) {
  const spend = (text: string) => memory.deadline.spend(text.length / 8, 0);
  return {
    fromChar: (code: number) => CHARACTERS[code & 0xff],

    cutAtZero: (text: string) => (text.includes('\0') ? text.slice(0, text.indexOf('\0')) : text),

    fromElements: (elements: Vector) => convertToText(elements.data, 0, elements.size),

    concat(left: string, right: string): string {
      const length = left.length + right.length;
      if (length > 64) memory.reserve(length, length);
      return left + right;
    },

    repeat(count: number, code: number, line: number): string {
      if (count < 0)
        throwLibraryException('length_error', 'basic_string::_M_create', line, { length: count });
      memory.reserve(count, count);
      return CHARACTERS[code & 0xff].repeat(count);
    },

    slice(text: string, position = 0, count = -1, line = 0): string {
      checkPosition(position, text.length, 'substr', line);
      return count < 0 ? text.slice(position) : text.slice(position, position + count);
    },

    /** Like libstdc++: the difference of the first bytes that differ, or else of the lengths. */
    compare(left: string, right: string): number {
      spend(left);
      for (let index = 0; index < left.length && index < right.length; index++) {
        if (left[index] !== right[index]) return left.charCodeAt(index) - right.charCodeAt(index);
      }
      return left.length - right.length;
    },

    find(text: string, needle: string, position = 0): IntegerValue {
      spend(text);
      return position < 0 || position > text.length
        ? NPOS
        : toPosition(text.indexOf(needle, position));
    },

    findLast(text: string, needle: string, position = -1): IntegerValue {
      spend(text);
      return toPosition(text.lastIndexOf(needle, position < 0 ? text.length : position));
    },

    findFirstOf: (text: string, set: string, position = 0) => (
      spend(text),
      scan(text, set, true, position, 1)
    ),
    findFirstNotOf: (text: string, set: string, position = 0) => (
      spend(text),
      scan(text, set, false, position, 1)
    ),
    findLastOf: (text: string, set: string, position = -1) => (
      spend(text),
      scan(text, set, true, getLastIndex(text, position), -1)
    ),
    findLastNotOf: (text: string, set: string, position = -1) => (
      spend(text),
      scan(text, set, false, getLastIndex(text, position), -1)
    ),
  };
}
