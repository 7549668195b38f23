import { rejectUnsupported } from '../diagnostics/programError';
import type { CStrings } from './cstrings';
import {
  CHARACTERS,
  EOF,
  EOF_BIT,
  formatPrintf,
  InputBuffer,
  parsePrintfFormat,
  parseScanfFormat,
  scanFormatted,
  type InputStream,
  type PrintfArgument,
  type PrintfFormat,
  type ScanfFormat,
  type ScannedValue,
  type ScanResult,
} from './io';
import { read } from './pointers';
import type { StandardStreams } from './standardStreams';
import { NULL, type Pointer } from './storage';
import { OpenMode, type Stream, type Streams } from './streams';

const OPEN_MODES: Record<string, number> = {
  r: OpenMode.read,
  w: OpenMode.write,
  a: OpenMode.append,
};

/** Formats built at run time could otherwise fill the cache without end. */
const MAX_CACHED_FORMAT_COUNT = 1000;

function pointTo(stream: Stream): Pointer {
  return { storage: [stream], index: 0 };
}

function getStream(file: Pointer, line: number): Stream {
  return (file.storage[0] ?? read(file, 0, line)) as Stream;
}

function parseCached<Format>(
  cache: Map<string, Format>,
  text: string,
  parse: (text: string) => Format
): Format {
  const cached = cache.get(text);
  if (cached) return cached;
  const format = parse(text);
  if (cache.size < MAX_CACHED_FORMAT_COUNT) cache.set(text, format);
  return format;
}

/** `<cstdio>`. A `FILE*` points to a Stream. */
export class Stdio {
  readonly stdin: Pointer;
  readonly stdout: Pointer;
  readonly stderr: Pointer;
  /** What the last call of `scanInteger` that missed the fast path gave. */
  lastScan?: ScanResult;
  private readonly stdinInput: InputStream;
  private readonly printfFormats = new Map<string, PrintfFormat>();
  private readonly scanfFormats = new Map<string, ScanfFormat>();

  constructor(
    private readonly standardStreams: StandardStreams,
    private readonly streams: Streams,
    private readonly cstrings: CStrings
  ) {
    this.stdinInput = standardStreams.stdin.input;
    this.stdin = pointTo(standardStreams.stdin);
    this.stdout = pointTo(standardStreams.stdout);
    this.stderr = pointTo(standardStreams.cerr);
  }

  write(text: string, file: Pointer, line: number): number {
    getStream(file, line).output.sink.write(text);
    return text.length;
  }

  writeByte(code: number, file: Pointer, line: number): number {
    const stream = file === this.stdout ? this.standardStreams.stdout : getStream(file, line);
    stream.output.sink.write(CHARACTERS[code & 0xff]);
    return code & 0xff;
  }

  print(text: string): number {
    this.standardStreams.stdout.output.sink.write(text);
    return text.length;
  }

  printf(format: string, values: PrintfArgument[]): number {
    return this.print(this.format(format, values));
  }

  fprintf(file: Pointer, format: string, values: PrintfArgument[], line: number): number {
    return this.write(this.format(format, values), file, line);
  }

  sprintf(target: Pointer, format: string, values: PrintfArgument[], line: number): number {
    return this.snprintf(target, Infinity, format, values, line);
  }

  snprintf(
    target: Pointer,
    capacity: number,
    format: string,
    values: PrintfArgument[],
    line: number
  ): number {
    const text = this.format(format, values);
    if (capacity !== 0) this.cstrings.write(target, text.slice(0, capacity - 1), line);
    return text.length;
  }

  scanf(format: string, line: number): ScanResult {
    return this.fscanf(this.stdin, format, line);
  }

  /** One `%d` or `%lld` of `scanf`. Returns undefined if the input holds no integer there. */
  scanInteger(bitCount: number, line: number): ScannedValue | undefined {
    const { standardStreams, stdinInput } = this;
    if (!standardStreams.isSynchronized) standardStreams.claimInput(stdinInput, line);
    return (
      stdinInput.buffer.integerBatch.read(bitCount) ??
      (this.lastScan = this.scanf(bitCount === 32 ? '%d' : '%lld', line)).values[0]
    );
  }

  fscanf(file: Pointer, format: string, line: number): ScanResult {
    const buffer = this.getBuffer(file, line);
    const result = scanFormatted(buffer, parseCached(this.scanfFormats, format, parseScanfFormat));
    if (buffer.position >= buffer.bytes.length) getStream(file, line).state.errorBits |= EOF_BIT;
    return result;
  }

  sscanf(text: string, format: string): ScanResult {
    return scanFormatted(
      new InputBuffer(text),
      parseCached(this.scanfFormats, format, parseScanfFormat)
    );
  }

  readByte(file: Pointer, line: number): number {
    const { buffer } = this.stdinInput;
    const isReady =
      file === this.stdin && this.standardStreams.isSynchronized && !buffer.integerBatch.isActive;
    return (isReady ? buffer : this.getBuffer(file, line)).readByte();
  }

  unreadByte(code: number, file: Pointer, line: number): number {
    this.getBuffer(file, line).unreadByte(code);
    return code;
  }

  /** `fgets`, or without a `capacity`, `gets`, which drops the newline. */
  readLine(target: Pointer, capacity: number | undefined, file: Pointer, line: number): Pointer {
    const text = this.getBuffer(file, line).readLineWithNewline(capacity ?? Infinity);
    if (text === null) return NULL;
    return this.cstrings.write(
      target,
      capacity === undefined ? text.replace(/\n$/, '') : text,
      line
    );
  }

  readBlock(target: Pointer, size: number, count: number, file: Pointer, line: number): number {
    const bytes = this.getBuffer(file, line).readBytes(size * count);
    this.cstrings.writeBytes(target, bytes, line);
    return size === 0 ? 0 : Math.floor(bytes.length / size);
  }

  hasReachedEnd(file: Pointer, line: number): number {
    const { state, input } = getStream(file, line);
    return Number(state.hasReachedEnd() || input.buffer.hasRunOut);
  }

  open(name: string, mode: string): Pointer {
    const stream = this.streams.open(
      this.streams.create(),
      name,
      OPEN_MODES[mode[0]] ?? OpenMode.read
    );
    return stream.isOpen ? pointTo(stream) : NULL;
  }

  /** The standard streams stay with the input box and the output pane. */
  reopen(file: Pointer, line: number): Pointer {
    return [this.stdin, this.stdout, this.stderr].includes(file)
      ? file
      : rejectUnsupported(line, '`freopen` on another file');
  }

  flush(file: Pointer): number {
    if (file === this.stdout || file === NULL) this.standardStreams.stdout.flush();
    return 0;
  }

  close(file: Pointer, line: number): number {
    const stream = getStream(file, line);
    stream.flush();
    if (file === this.stdout) this.standardStreams.closeOutput();
    const wasOpen = stream.isOpen;
    stream.close();
    return wasOpen ? 0 : EOF;
  }

  private format(format: string, values: PrintfArgument[]): string {
    return formatPrintf(parseCached(this.printfFormats, format, parsePrintfFormat), values);
  }

  private getBuffer(file: Pointer, line: number): InputBuffer {
    if (file !== this.stdin) return getStream(file, line).input.buffer.settle();
    const { standardStreams, stdinInput } = this;
    if (!standardStreams.isSynchronized) standardStreams.claimInput(stdinInput, line);
    return stdinInput.buffer.settle();
  }
}
