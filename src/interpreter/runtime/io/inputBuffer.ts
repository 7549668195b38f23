import { IntegerBatch } from './integerBatch';
import { encodeUtf8 } from './utf8';

export const EOF = -1;

/** `isspace` in the C locale. */
export function isWhitespace(code: number): boolean {
  return code === 32 || (code >= 9 && code <= 13);
}

/**
 * A byte string and a read position. `cin`, `scanf` and `getchar` share the one for stdin. The
 * position may be ahead by a batch of integers, so each other read begins with `settle`.
 */
export class InputBuffer {
  bytes: string;
  position = 0;
  /** True once a read has failed because no input was left. */
  hasRunOut = false;
  readonly integerBatch = new IntegerBatch(this);

  constructor(bytes: string) {
    this.bytes = bytes;
  }

  settle(): this {
    if (this.integerBatch.isActive) this.integerBatch.release();
    return this;
  }

  isAtEnd(): boolean {
    return this.position >= this.bytes.length;
  }

  /** Returns the next byte (0 to 255) without consuming it, or EOF. */
  peekByte(): number {
    return this.position < this.bytes.length ? this.bytes.charCodeAt(this.position) : EOF;
  }

  /** `getchar`: returns the next byte (0 to 255), or EOF. */
  readByte(): number {
    if (this.position < this.bytes.length) return this.bytes.charCodeAt(this.position++);
    this.hasRunOut = true;
    return EOF;
  }

  /** `ungetc`: makes `code` the next byte. */
  unreadByte(code: number): void {
    if (code === EOF) return;
    const byte = String.fromCharCode(code & 0xff);
    if (this.bytes[this.position - 1] === byte) {
      this.position--;
    } else {
      this.bytes = byte + this.bytes.slice(this.position);
      this.position = 0;
    }
  }

  /** Consumes and returns up to `maxLength` bytes. */
  readBytes(maxLength: number): string {
    const bytes = this.bytes.slice(this.position, this.position + maxLength);
    this.position += bytes.length;
    return bytes;
  }

  /** Consumes and returns up to `maxLength` bytes, stopping before the byte `delimiter`. */
  readUntil(delimiter: number, maxLength: number): string {
    const index = this.bytes.indexOf(String.fromCharCode(delimiter & 0xff), this.position);
    return this.readBytes(index < 0 ? maxLength : Math.min(maxLength, index - this.position));
  }

  /** Consumes and returns up to `maxLength` bytes, stopping before whitespace. */
  readWord(maxLength: number): string {
    const { bytes, position: start } = this;
    const limit = start + maxLength < bytes.length ? start + maxLength : bytes.length;
    let end = start;
    for (; end < limit; end++) {
      const code = bytes.charCodeAt(end);
      if (code <= 32 && isWhitespace(code)) break;
    }
    this.position = end;
    return bytes.slice(start, end);
  }

  /** `fgets` into an array of `capacity` bytes: keeps the newline, and returns null at the end. */
  readLineWithNewline(capacity: number): string | null {
    if (this.isAtEnd()) {
      this.hasRunOut = true;
      return null;
    }
    const maxLength = Math.max(0, capacity - 1);
    const line = this.readUntil(10, maxLength);
    return line.length < maxLength ? line + this.readBytes(1) : line;
  }

  /** Returns whether a byte follows the whitespace. */
  skipWhitespace(): boolean {
    const bytes = this.bytes;
    const length = bytes.length;
    let position = this.position;
    for (; position < length; position++) {
      const code = bytes.charCodeAt(position);
      // isWhitespace, inlined: Hermes pays for every call, and this runs before every value.
      if (code !== 32 && (code < 9 || code > 13)) break;
    }
    this.position = position;
    return position < length;
  }
}

/** Returns the buffer for the input box's `text`, without a BOM and with Unix line endings. */
export function createStdinBuffer(text: string): InputBuffer {
  const unixText = text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
  return new InputBuffer(encodeUtf8(unixText[0] === '\ufeff' ? unixText.slice(1) : unixText));
}
