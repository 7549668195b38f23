import type { InputBuffer } from './inputBuffer';

const MIN_BATCH_LENGTH = 24;
const MAX_BATCH_LENGTH = 8192;
const PLAIN_PREFIX = /^[\d \n-]*/;

/**
 * The fast path for reading many decimal integers. Hermes pays a native call for each
 * `charCodeAt`, so a stretch of input that holds only numbers is split into words at once.
 */
export class IntegerBatch {
  private words: string[] = [];
  private wordIndex = 0;
  /** Where the buffer must be for `words` to apply. */
  private position = -1;
  /** Doubles while only integers are read, so that mixed input wastes little. */
  private length = MIN_BATCH_LENGTH;

  /** Call this when the buffer's bytes change. */
  reset(): void {
    this.position = -1;
  }

  /** Consumes whitespace and an `int` that whitespace follows, or else nothing. */
  read(buffer: InputBuffer): number | undefined {
    if (buffer.position !== this.position || this.wordIndex >= this.words.length)
      this.split(buffer);
    const { words } = this;
    // Each word but the first follows one separator.
    let position = this.wordIndex === 0 ? buffer.position - 1 : buffer.position;
    for (let index = this.wordIndex; index < words.length; index++) {
      const word = words[index];
      position += word.length + 1;
      if (word === '') continue;
      const parsed = +word;
      const value = parsed | 0;
      if (value !== parsed) break;
      this.wordIndex = index + 1;
      buffer.position = this.position = position;
      return value;
    }
    this.position = -1;
    return undefined;
  }

  private split({ bytes, position }: InputBuffer): void {
    this.length =
      position === this.position ? Math.min(this.length * 2, MAX_BATCH_LENGTH) : MIN_BATCH_LENGTH;
    const text = PLAIN_PREFIX.exec(bytes.slice(position, position + this.length))?.[0] ?? '';
    this.words = text.split('\n').join(' ').split(' ');
    // The last word may continue past the batch.
    this.words.pop();
    this.wordIndex = 0;
  }
}
