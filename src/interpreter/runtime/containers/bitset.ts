import { countOnes } from '../bits';
import { type Container, type Census } from '../census';
import { throwLibraryException } from '../exceptions';
import { fail } from '../failures';
import { normalizeInteger, type IntegerValue } from '../io/integers';
import type { Memory } from '../memory';
import { swapContents } from './sequence';

/** Stands for `bitset[index]` as something that can be assigned to. */
class BitReference {
  constructor(
    private readonly bitset: Bitset,
    private readonly index: number
  ) {}

  get value(): number {
    return this.bitset.test(this.index, 0);
  }

  set value(bit: number) {
    this.bitset.set(this.index, bit);
  }
}

export class Bitset implements Container {
  private readonly words: Int32Array;

  constructor(
    private readonly memory: Memory,
    readonly size: number
  ) {
    memory.reserve(size / 8, size / 8 + 128);
    this.words = new Int32Array(Math.ceil(size / 32));
  }

  test(index: number, line: number): number {
    return index >= 0 && index < this.size
      ? (this.words[index >> 5] >> index) & 1
      : fail.index(index, this.size, line);
  }

  set(index: number, bit = 1): void {
    if (bit) this.words[index >> 5] |= 1 << index;
    else this.words[index >> 5] &= ~(1 << index);
  }

  getReference(index: number, line: number): BitReference {
    this.test(index, line);
    return new BitReference(this, index);
  }

  fill(word: number): this {
    return this.transform(() => word);
  }

  flip(): this {
    return this.transform(word => ~word);
  }

  and({ words }: Bitset): this {
    return this.transform((word, index) => word & words[index]);
  }

  or({ words }: Bitset): this {
    return this.transform((word, index) => word | words[index]);
  }

  xor({ words }: Bitset): this {
    return this.transform((word, index) => word ^ words[index]);
  }

  shiftLeft(count: number): this {
    return this.shift(count < 0 ? -this.size : -Math.min(count, this.size));
  }

  shiftRight(count: number): this {
    return this.shift(count < 0 ? this.size : Math.min(count, this.size));
  }

  /** Moves each bit down by `distance`, which may be negative. */
  private shift(distance: number): this {
    const source = this.words.slice();
    const wordOffset = distance >> 5;
    const bitOffset = distance & 31;
    return this.transform((_, index) => {
      const low = source[index + wordOffset] ?? 0;
      return bitOffset === 0
        ? low
        : (low >>> bitOffset) | ((source[index + wordOffset + 1] ?? 0) << -bitOffset);
    });
  }

  /** The index of the first one after `previous`, or else the size. */
  findNext(previous: number): number {
    let index = previous + 1;
    while (index < this.size && !this.test(index, 0)) index++;
    this.memory.deadline.spend(index - previous, 0);
    return Math.min(index, this.size);
  }

  count(): number {
    this.memory.deadline.spend(this.size / 8, 0);
    return this.words.reduce((total, word) => total + countOnes(word >>> 0), 0);
  }

  equals({ words }: Bitset): boolean {
    this.memory.deadline.spend(words.length, 0);
    return this.words.every((word, index) => word === words[index]);
  }

  assignInteger(value: IntegerValue): this {
    return this.assignText(value.toString(2).slice(-this.size), 0);
  }

  assignText(text: string, line: number): this {
    const digits = text.slice(0, this.size);
    if (/[^01]/.test(digits))
      throwLibraryException('invalid_argument', 'bitset::_M_copy_from_ptr', line);
    this.fill(0);
    for (let index = 0; index < digits.length; index++)
      this.set(digits.length - 1 - index, Number(digits[index]));
    return this;
  }

  getText(): string {
    this.memory.reserve(this.size, this.size * 8);
    const digits = Array.from(this.words, word => (word >>> 0).toString(2).padStart(32, '0'));
    return digits.reverse().join('').slice(-this.size);
  }

  toInteger(line: number): IntegerValue {
    const value = BigInt(`0b0${this.getText()}`);
    if (value >> 64n !== 0n)
      throwLibraryException('overflow_error', '_Base_bitset::_M_do_to_ulong', line);
    return normalizeInteger(value);
  }

  clone(): Bitset {
    return new Bitset(this.memory, this.size).assign(this);
  }

  assign(source: Bitset): this {
    this.words.set(source.words);
    return this;
  }

  swap(other: this): void {
    swapContents(this, other);
  }

  measure(census: Census): void {
    census.hostBytes += this.words.byteLength + 128;
  }

  private transform(computeWord: (word: number, index: number) => number): this {
    const { words, size } = this;
    const { length } = words;
    this.memory.deadline.spend(length, 0);
    for (let index = 0; index < length; index++) words[index] = computeWord(words[index], index);
    if (size % 32 !== 0) words[length - 1] &= (1 << size) - 1;
    return this;
  }
}
