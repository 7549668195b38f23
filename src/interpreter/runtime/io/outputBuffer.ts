import { decodeUtf8 } from './utf8';

/** The specification's cap on kept output. */
export const MAX_OUTPUT_LINES = 10_000;
/** Bounds output that has few or no newlines. */
export const MAX_OUTPUT_BYTES = 1024 * 1024;
/** Lines are counted once per chunk, so that `write` costs one concatenation. */
export const OUTPUT_CHUNK_BYTES = 65536;

/** A destination for byte strings. */
export interface ByteSink {
  write(bytes: string): void;
}

/** Collects stdout and discards whatever follows the line or byte limit. */
export class OutputBuffer implements ByteSink {
  /** Generated code appends to this as `write` does. */
  pendingBytes = '';
  private keptBytes = '';
  private lineCount = 0;
  private hasDiscardedBytes = false;

  write(bytes: string): void {
    if ((this.pendingBytes += bytes).length > OUTPUT_CHUNK_BYTES) this.flushPendingBytes();
  }

  get isTruncated(): boolean {
    this.flushPendingBytes();
    return this.hasDiscardedBytes;
  }

  /** Returns the kept output as a byte string. */
  getBytes(): string {
    this.flushPendingBytes();
    return this.keptBytes;
  }

  /** Returns the kept output as text. */
  getText(): string {
    const text = decodeUtf8(this.getBytes());
    // The byte limit can fall inside a multi-byte character.
    return this.hasDiscardedBytes && text.endsWith('\ufffd') ? text.slice(0, -1) : text;
  }

  flushPendingBytes(): void {
    const chunk = this.pendingBytes;
    this.pendingBytes = '';
    if (this.hasDiscardedBytes) return;

    let lineEnd = 0;
    while (this.lineCount < MAX_OUTPUT_LINES) {
      const newlineIndex = chunk.indexOf('\n', lineEnd);
      if (newlineIndex < 0) break;
      lineEnd = newlineIndex + 1;
      this.lineCount++;
    }
    const keptLength = Math.min(
      this.lineCount < MAX_OUTPUT_LINES ? chunk.length : lineEnd,
      MAX_OUTPUT_BYTES - this.keptBytes.length
    );
    this.keptBytes += chunk.slice(0, keptLength);
    this.hasDiscardedBytes = keptLength < chunk.length;
  }
}
