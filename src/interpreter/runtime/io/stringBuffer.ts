import { InputBuffer } from './inputBuffer';
import type { ByteSink } from './outputBuffer';

/**
 * `std::stringbuf`, also the contents of an in-memory file. For a stringstream, give one
 * StringBuffer and one StreamState to both an InputStream and an OutputStream.
 */
export class StringBuffer extends InputBuffer implements ByteSink {
  /** As in C++, writing starts at the beginning and overwrites the initial contents. */
  writePosition = 0;

  write(bytes: string): void {
    const start = this.writePosition;
    this.writePosition += bytes.length;
    this.settle();
    if (start === this.bytes.length) this.bytes += bytes;
    else this.bytes = this.bytes.slice(0, start) + bytes + this.bytes.slice(this.writePosition);
  }

  /** `str(bytes)`. */
  replaceContents(bytes: string): void {
    this.settle();
    this.bytes = bytes;
    this.position = 0;
    this.writePosition = 0;
  }
}
