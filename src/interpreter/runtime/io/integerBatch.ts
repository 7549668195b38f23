const MIN_BATCH_LENGTH = 128;
const MAX_BATCH_LENGTH = 16384;
const PLAIN_PREFIX = /^[\d \n-]*/;

/** How many integers are left to the ordinary scanner at first, and after a batch is cut short. */
const BACKOFF_READ_COUNT = 100;

type Source = { bytes: string; position: number };

/**
 * The fast path for reading many decimal integers. Hermes pays a native call for each
 * `charCodeAt`, so a stretch of input that holds only numbers is consumed and split at once.
 */
export class IntegerBatch {
  /** While this is true, any other use of the source must call `release` first. */
  isActive = false;
  /** Generated code takes words as `read` does. */
  words: string[] = [];
  index = 0;
  /** The source's position before the batch. */
  private start = 0;
  /** Doubles while only integers are read, so that mixed input wastes little. */
  private length = MIN_BATCH_LENGTH;
  private remainingBackoffCount = BACKOFF_READ_COUNT;

  constructor(private readonly source: Source) {}

  /** Consumes whitespace and a signed `bitCount`-bit integer that whitespace follows, or nothing. */
  read(bitCount: number): number | undefined {
    const { index } = this;
    const word = this.words[index];
    if (word === undefined) return this.refill() ? this.read(bitCount) : undefined;
    const value = +word;
    const limit = bitCount === 32 ? 0x7fffffff : 0x1fffffffffffff;
    if (!(value <= limit && value >= -limit)) {
      this.release();
      return undefined;
    }
    this.index = index + 1;
    // Adding zero turns the -0 of "-0" into 0.
    return value + 0;
  }

  /** Gives the source back the integers that were not read. */
  release(): void {
    const { source, index } = this;
    if (index < this.words.length) {
      const word = /[-\d]+/g;
      const batch = source.bytes.slice(this.start, source.position);
      for (let count = 0; count < index; count++) word.test(batch);
      source.position = this.start + word.lastIndex;
    }
    this.isActive = false;
    this.words = [];
    this.index = 0;
    this.length = MIN_BATCH_LENGTH;
    this.remainingBackoffCount = BACKOFF_READ_COUNT;
  }

  private refill(): boolean {
    if (this.remainingBackoffCount > 0) {
      this.remainingBackoffCount--;
      return false;
    }
    const { source } = this;
    const { position } = source;
    const prefix = PLAIN_PREFIX.exec(source.bytes.slice(position, position + this.length));
    const text = prefix?.[0].replaceAll('\n', ' ') ?? '';
    // The last word may continue past the batch.
    const batch = text.slice(0, text.lastIndexOf(' ') + 1).trimEnd();
    if (batch === '') {
      this.release();
      return false;
    }
    let list = batch.trimStart();
    while (list.includes('  ')) list = list.replaceAll('  ', ' ');
    this.words = list.split(' ');
    this.index = 0;
    this.isActive = true;
    this.start = position;
    this.length = Math.min(this.length * 2, MAX_BATCH_LENGTH);
    source.position = position + batch.length;
    return true;
  }
}
