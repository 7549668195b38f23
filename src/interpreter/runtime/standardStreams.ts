import { rejectUnsupported, UNKNOWN_LINE } from '../diagnostics/programError';
import { createStdinBuffer, InputBuffer, OutputBuffer, type InputStream } from './io';
import { Stream } from './streams';

/** The buffer sizes of glibc's stdout on a pipe, and of libstdc++'s own stream buffers. */
const STDIO_BUFFER_LENGTH = 4096;
const IOSTREAM_BUFFER_LENGTH = 8191;

/** Holds the stream's bytes back until they fill `capacity` or it is flushed. */
function bufferOutput(stream: Stream, capacity: number): void {
  const target = stream.output.sink;
  let pending = '';
  stream.flush = () => {
    target.write(pending);
    pending = '';
  };
  stream.output.sink = { write: bytes => (pending += bytes).length > capacity && stream.flush() };
}

/** `cin` and `cout`, and C's `stdin` and `stdout`, which share their buffers until told not to. */
export class StandardStreams {
  readonly outputBuffer = new OutputBuffer();
  readonly inputBuffer: InputBuffer;
  readonly cin: Stream;
  readonly cout = new Stream(new InputBuffer(''), this.outputBuffer);
  readonly cerr = new Stream(new InputBuffer(''));
  readonly stdin: Stream;
  readonly stdout = new Stream(new InputBuffer(''), this.outputBuffer);
  isSynchronized = true;
  private inputReader?: InputStream;
  /** True for a program that also uses `<cstdio>`; otherwise synchronization makes no difference. */
  mixesStdio = false;

  constructor(input: string) {
    this.inputBuffer = createStdinBuffer(input);
    this.cin = new Stream(this.inputBuffer);
    this.stdin = new Stream(this.inputBuffer);
    this.cin.state.isPlain = this.cout.state.isPlain = true;
  }

  /**
   * After `sync_with_stdio(false)`, `cout` and `printf` fill separate buffers, so their text comes
   * out in the order in which the buffers are flushed. `cin` and `scanf` each read ahead, so only
   * the first of them to read sees the input.
   */
  unsynchronize(): void {
    if (!this.isSynchronized || !this.mixesStdio) return;
    this.isSynchronized = this.cin.state.isPlain = this.cout.state.isPlain = false;
    bufferOutput(this.cout, IOSTREAM_BUFFER_LENGTH);
    bufferOutput(this.stdout, STDIO_BUFFER_LENGTH);
    const { input } = this.cin;
    const getInput = () => {
      if (this.cin.isTied) this.cout.flush();
      this.claimInput(input, UNKNOWN_LINE);
      return input;
    };
    Object.defineProperty(this.cin, 'input', { get: getInput });
  }

  /** `fclose(stdout)` also loses whatever `cout` has not yet written. */
  closeOutput(): void {
    this.cout.close().flush = () => undefined;
  }

  /** At exit, `cout` is flushed before `stdout`. */
  flushAll(): void {
    this.cout.flush();
    this.stdout.flush();
  }

  /** Call this before `input` reads while the streams are not synchronized. */
  claimInput(input: InputStream, line: number): void {
    this.inputReader ??= input;
    if (this.inputReader === input) return;
    // The first reader has buffered all of a short input, so this one finds nothing.
    if (this.inputBuffer.bytes.length > STDIO_BUFFER_LENGTH) {
      rejectUnsupported(line, 'reading with both `cin` and `scanf` after `sync_with_stdio(false)`');
    }
    input.buffer = new InputBuffer('');
  }
}
