import { type Container, type Census } from './census';
import type { Memory } from './memory';
import {
  FAIL_BIT,
  InputBuffer,
  InputStream,
  OutputStream,
  StreamState,
  StringBuffer,
  type ByteSink,
} from './io';
import type { StandardStreams } from './standardStreams';
import { NULL, type Pointer } from './storage';

/** The bits of `ios::openmode`. */
export const OpenMode = { append: 1, read: 8, write: 16, truncate: 32 } as const;

const DISCARD: ByteSink = { write: () => undefined };

/** Every stream class, and `FILE`. The checker decides which directions a program may use. */
export class Stream implements Container {
  readonly state = new StreamState();
  readonly input: InputStream;
  readonly output: OutputStream;
  isOpen = true;
  isTied = true;
  flush: () => void = () => undefined;

  constructor(buffer: InputBuffer, sink: ByteSink = DISCARD) {
    this.input = new InputStream(buffer, this.state);
    this.output = new OutputStream(sink, this.state);
  }

  setContents(bytes: string): this {
    const { buffer } = this.input;
    if (buffer instanceof StringBuffer) buffer.replaceContents(bytes);
    return this;
  }

  tie(stream: Pointer): Pointer {
    this.isTied = stream !== NULL;
    return { storage: [this], index: 0 };
  }

  close(): this {
    this.isOpen = this.state.isPlain = false;
    this.input.buffer = new InputBuffer('');
    this.output.sink = DISCARD;
    return this;
  }

  measure(census: Census): void {
    const { buffer } = this.input;
    if (!(buffer instanceof StringBuffer)) return;
    census.bytes += buffer.bytes.length;
    census.hostBytes += buffer.bytes.length;
  }
}

type Manipulator = (stream: Stream) => void;

export const manipulators = {
  endLine(stream: Stream): void {
    stream.output.writeUnformatted('\n');
    stream.flush();
  },
  endString: (stream: Stream) => stream.output.writeUnformatted('\0'),
  flush: (stream: Stream) => stream.flush(),
  skipWhitespace: (stream: Stream) => stream.input.skipWhitespace(),
  setFlags:
    (flags: number, mask: number): Manipulator =>
    ({ state }) =>
      state.setFlags(flags, mask),
  setWidth:
    (width: number): Manipulator =>
    ({ state }) =>
      state.setWidth(width),
  setPrecision:
    (precision: number): Manipulator =>
    ({ state }) =>
      (state.precision = precision),
  setFill:
    (code: number): Manipulator =>
    ({ state }) =>
      (state.fill = String.fromCharCode(code & 0xff)),
  setRadix:
    (radix: number): Manipulator =>
    ({ state }) =>
      state.setRadix(radix),
};

/** Creates string streams, and opens files, which exist only in memory and only for one run. */
export class Streams {
  private readonly files = new Map<string, Stream>();

  constructor(
    private readonly memory: Memory,
    private readonly standardStreams: StandardStreams
  ) {}

  create(): Stream {
    const buffer = new StringBuffer('');
    const write = (bytes: string) => {
      this.memory.reserve(bytes.length, bytes.length);
      buffer.write(bytes);
    };
    return new Stream(buffer, { write });
  }

  open(stream: Stream, name: string, mode: number): Stream {
    const isTruncated = mode & OpenMode.truncate || !(mode & (OpenMode.read | OpenMode.append));
    if (isTruncated || (mode & OpenMode.append && !this.files.has(name)))
      this.files.set(name, this.create());
    const file = this.files.get(name);
    stream.isOpen = file !== undefined;
    stream.state.errorBits = file ? 0 : FAIL_BIT;
    if (!file) return stream;
    const { buffer } = file.input;
    if (buffer instanceof StringBuffer)
      buffer.writePosition = mode & OpenMode.append ? buffer.bytes.length : 0;
    const write = (bytes: string) => {
      this.memory.countedBytes += bytes.length;
      file.output.sink.write(bytes);
    };
    stream.input.buffer = new InputBuffer(buffer.bytes);
    stream.output.sink = mode & (OpenMode.write | OpenMode.append) ? { write } : DISCARD;
    return stream;
  }

  setSynchronized(isSynchronized = 1): boolean {
    if (!isSynchronized) this.standardStreams.unsynchronize();
    return true;
  }
}
