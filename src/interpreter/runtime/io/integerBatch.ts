import type { InputBuffer } from './inputBuffer';

const MIN_BATCH_LENGTH = 96;
const MAX_BATCH_LENGTH = 8192;
const PLAIN_PREFIX = /^[\d \n-]*/;

/** A batch that yields fewer words than this was not worth splitting. */
const MIN_USEFUL_WORD_COUNT = 4;
/** How many integers are left to the ordinary scanner at first, and after such a batch. */
const BACKOFF_READ_COUNT = 100;

/**
 * The fast path for reading many decimal integers. Hermes pays a native call for each
 * `charCodeAt`, so a stretch of input that holds only numbers is split into words at once.
 */
export class IntegerBatch {
  /** Where the buffer must be for `words` to apply. */
  private position = -1;
  /** Each follows one separator, so that a run of separators gives empty words. */
  private words: string[] = [];
  private wordIndex = 0;
  /** Doubles while only integers are read, so that mixed input wastes little. */
  private length = MIN_BATCH_LENGTH;
  private skippedReadCount = 0;

  /** Call this when the buffer's bytes change. */
  reset(): void {
    this.position = -1;
  }

  /** Consumes whitespace and a signed `bitCount`-bit integer that whitespace follows, or nothing. */
  read(buffer: InputBuffer, bitCount: number): number | undefined {
    let { position, wordIndex } = this;
    let word = this.words[wordIndex];
    if (position !== buffer.position || word === undefined) {
      if (!this.split(buffer)) return undefined;
      position = buffer.position - 1;
      word = this.words[(wordIndex = 0)];
    }
    for (; word === ''; word = this.words[++wordIndex]) position++;
    const value = +word;
    const limit = bitCount === 32 ? 0x7fffffff : 0x1fffffffffffff;
    if (!(value <= limit && value >= -limit)) {
      this.position = -1;
      return undefined;
    }
    this.wordIndex = wordIndex + 1;
    buffer.position = this.position = position + word.length + 1;
    // Adding zero turns the -0 of "-0" into 0.
    return value + 0;
  }

  /** Returns false while batches are suspended, because other reads keep interrupting them. */
  private split({ bytes, position }: InputBuffer): boolean {
    const wasUseful = this.wordIndex >= MIN_USEFUL_WORD_COUNT;
    if (!wasUseful && this.skippedReadCount++ < BACKOFF_READ_COUNT) {
      this.position = -1;
      return false;
    }
    const isGrowing = wasUseful && this.wordIndex > this.words.length / 2;
    this.length = isGrowing ? Math.min(this.length * 2, MAX_BATCH_LENGTH) : MIN_BATCH_LENGTH;
    const text = PLAIN_PREFIX.exec(bytes.slice(position, position + this.length))?.[0] ?? '';
    this.words = text.replaceAll('\n', ' ').split(' ');
    // The last word may continue past the batch.
    this.words.pop();
    this.wordIndex = this.skippedReadCount = 0;
    return true;
  }
}
