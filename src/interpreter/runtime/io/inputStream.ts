import { EOF, type InputBuffer } from './inputBuffer';
import {
  convertInteger,
  findExceededLimit,
  type IntegerBitCount,
  type IntegerValue,
} from './integers';
import { DETECT_RADIX, scanFloatText, scanInteger } from './numberScanner';
import { DEFAULT_FLAGS, EOF_BIT, FAIL_BIT, FORMAT_FLAGS, StreamState } from './streamState';

const NEWLINE = 10;
const MAX_FLOAT = 3.4028234663852886e38;

/**
 * `std::istream`, with libstdc++'s error states. Each `>>` method takes the variable's
 * `currentValue` and returns its new value: C++ leaves the variable unchanged when the stream has
 * already failed or has no input left, and stores zero when the input is not a number.
 */
export class InputStream {
  /** `freopen` and `open` replace it. */
  buffer: InputBuffer;
  readonly state: StreamState;
  /** `gcount()`: the bytes that the last unformatted read consumed. */
  lastReadCount = 0;

  constructor(buffer: InputBuffer, state = new StreamState()) {
    this.buffer = buffer;
    this.state = state;
  }

  readInteger(
    currentValue: IntegerValue,
    bitCount: IntegerBitCount,
    isSigned: boolean
  ): IntegerValue {
    const { buffer, state } = this;
    const isPlain =
      isSigned && bitCount >= 32 && state.errorBits === 0 && state.flags === DEFAULT_FLAGS;
    const plainValue = isPlain ? buffer.integerBatch.read(bitCount) : undefined;
    if (plainValue !== undefined) return plainValue;

    if (!this.beginFormattedRead()) return currentValue;
    const radix = state.flags === DEFAULT_FLAGS ? 10 : this.getRadix();
    const value = scanInteger(buffer, radix, Infinity);
    if (buffer.position >= buffer.bytes.length) state.errorBits |= EOF_BIT;
    // Fast path: an `int` or `long long` that is within the range of `int`.
    if (typeof value === 'number' && (value | 0) === value && isSigned && bitCount >= 32) {
      return value;
    }

    if (value === undefined) return this.failWith(0);
    const exceededLimit = findExceededLimit(value, bitCount, isSigned);
    if (exceededLimit !== undefined) return this.failWith(exceededLimit);
    return convertInteger(value, bitCount, isSigned);
  }

  /** Returns 0 or 1. */
  readBool(currentValue: number): number {
    if (!this.beginFormattedRead()) return currentValue;
    if (this.state.flags & FORMAT_FLAGS.boolalpha) return this.readBoolName();
    const value = this.readInteger(0, 64, true);
    return value === 0 || value === 1 ? value : this.failWith(1);
  }

  readDouble(currentValue: number): number {
    if (!this.beginFormattedRead()) return currentValue;
    const text = scanFloatText(this.buffer, Infinity);
    this.updateEofBit();
    const value = text === '' ? NaN : Number(text);
    if (Number.isFinite(value)) return value;
    return this.failWith(Number.isNaN(value) ? 0 : Math.sign(value) * Number.MAX_VALUE);
  }

  readFloat(currentValue: number): number {
    if (!this.beginFormattedRead()) return currentValue;
    const value = Math.fround(this.readDouble(0));
    return Number.isFinite(value) ? value : this.failWith(Math.sign(value) * MAX_FLOAT);
  }

  /** Returns a signed `char`, from -128 to 127. */
  readChar(currentValue: number): number {
    const { buffer } = this;
    // Fast path: a visible character comes next, as in most cells of a grid.
    const isReady = this.state.errorBits === 0 && !buffer.integerBatch.isActive;
    const code = isReady ? buffer.bytes.charCodeAt(buffer.position) : EOF;
    if (code > 32 && code < 128) {
      buffer.position++;
      return code;
    }
    return this.beginFormattedRead() ? (buffer.readByte() << 24) >> 24 : currentValue;
  }

  /** `>> string`. For a `char` array, pass null to learn whether anything is to be stored. */
  readWord<Current extends string | null>(currentValue: Current): string | Current {
    if (!this.beginFormattedRead()) return currentValue;
    const state = this.state;
    const { buffer } = this;
    const word = buffer.readWord(state.width > 0 ? state.width : buffer.bytes.length);
    state.width = 0;
    if (buffer.position >= buffer.bytes.length) state.errorBits |= EOF_BIT;
    return word === '' ? this.failWith(word) : word;
  }

  /** `getline(stream, string, delimiter)`. */
  readLine(currentValue: string, delimiter = NEWLINE): string {
    if (!this.state.isGood()) return this.failWith(currentValue);
    return this.readLineIntoArray(Infinity, delimiter);
  }

  /** `stream.getline(array, capacity, delimiter)`. Returns the bytes to store before the `\0`. */
  readLineIntoArray(capacity: number, delimiter = NEWLINE): string {
    if (!this.beginUnformattedRead() || !this.requireInput()) return '';
    const buffer = this.buffer;
    const line = buffer.readUntil(delimiter, Math.max(0, capacity - 1));
    this.lastReadCount = line.length;
    if (this.updateEofBit()) return line;
    if (buffer.peekByte() !== (delimiter & 0xff)) return this.failWith(line);
    buffer.position++;
    this.lastReadCount++;
    return line;
  }

  /** `stream.get(array, capacity, delimiter)`, which leaves the delimiter unread. */
  readUntilDelimiter(capacity: number, delimiter = NEWLINE): string {
    if (!this.beginUnformattedRead() || !this.requireInput()) return '';
    const bytes = this.buffer.readUntil(delimiter, Math.max(0, capacity - 1));
    this.lastReadCount = bytes.length;
    this.updateEofBit();
    return bytes === '' ? this.failWith(bytes) : bytes;
  }

  /** `get()`: returns a byte from 0 to 255, or EOF. */
  readByte(): number {
    if (!this.beginUnformattedRead() || !this.requireInput()) return EOF;
    this.lastReadCount = 1;
    return this.buffer.readByte();
  }

  /** `read(array, count)`: returns the bytes to store. */
  readBlock(count: number): string {
    if (!this.beginUnformattedRead()) return '';
    const bytes = this.buffer.readBytes(count);
    this.lastReadCount = bytes.length;
    if (bytes.length < count) this.requireInput();
    return bytes;
  }

  /** `peek()`. */
  peekByte(): number {
    if (!this.beginUnformattedRead()) return EOF;
    this.updateEofBit();
    return this.buffer.peekByte();
  }

  /** `ignore(maxCount, delimiter)`. */
  ignoreBytes(maxCount: IntegerValue = 1, delimiter = EOF): void {
    const limit = Number(maxCount);
    if (!this.beginUnformattedRead() || limit <= 0) return;
    const buffer = this.buffer;
    const skipped =
      delimiter === EOF ? buffer.readBytes(limit) : buffer.readUntil(delimiter, limit);
    this.lastReadCount = skipped.length;
    if (skipped.length < limit && !this.updateEofBit()) {
      buffer.position++;
      this.lastReadCount++;
    }
  }

  /** `putback(code)`, or without `code`, `unget()`. */
  unreadByte(code?: number): void {
    this.state.errorBits &= ~EOF_BIT;
    if (!this.beginUnformattedRead()) return;
    if (code !== undefined) this.buffer.unreadByte(code & 0xff);
    else if (this.buffer.position > 0) this.buffer.position--;
    else this.failWith(undefined);
  }

  /** `>> ws`. */
  skipWhitespace(): void {
    if (!this.state.isGood()) this.state.errorBits |= FAIL_BIT;
    else if (!this.buffer.settle().skipWhitespace()) this.state.errorBits |= EOF_BIT;
  }

  /** The sentry of `>>`: skips whitespace, and returns whether a value can be read. */
  private beginFormattedRead(): boolean {
    const { state } = this;
    const buffer = this.buffer.settle();
    if (state.errorBits !== 0) return this.failWith(false);
    if (state.flags & FORMAT_FLAGS.skipws && buffer.skipWhitespace()) return true;
    return this.requireInput();
  }

  private beginUnformattedRead(): boolean {
    this.buffer.settle();
    this.lastReadCount = 0;
    return this.state.errorBits === 0 || this.failWith(false);
  }

  private requireInput(): boolean {
    return !this.updateEofBit() || this.failWith(false);
  }

  /** Sets EOF_BIT if the buffer is at its end, and returns whether it is. */
  private updateEofBit(): boolean {
    const isAtEnd = this.buffer.isAtEnd();
    if (isAtEnd) this.state.errorBits |= EOF_BIT;
    return isAtEnd;
  }

  /** Sets FAIL_BIT and returns `result`. */
  private failWith<Result>(result: Result): Result {
    if (this.state.errorBits === EOF_BIT && this.buffer.isAtEnd()) this.buffer.hasRunOut = true;
    this.state.errorBits |= FAIL_BIT;
    this.state.isPlain = false;
    return result;
  }

  private getRadix(): number {
    return this.state.flags & FORMAT_FLAGS.basefield ? this.state.getRadix() : DETECT_RADIX;
  }

  private readBoolName(): number {
    const buffer = this.buffer;
    const name = buffer.bytes[buffer.position] === 't' ? 'true' : 'false';
    for (let index = 0; index < name.length; index++) {
      if (this.updateEofBit() || buffer.peekByte() !== name.charCodeAt(index)) {
        return this.failWith(0);
      }
      buffer.position++;
    }
    return name === 'true' ? 1 : 0;
  }
}
