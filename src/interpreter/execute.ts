import { compile } from './compile';
import { messages } from './diagnostics/catalogue';
import { ProgramError, UNKNOWN_LINE } from './diagnostics/programError';
import { generateProgram, type LoadedProgram } from './generator/generateProgram';
import { DEFAULT_TIMEOUT_MS, MAX_INPUT_LENGTH } from './limits';
import { createRuntime } from './runtime/createRuntime';
import { Deadline } from './runtime/deadline';
import { ThrownException } from './runtime/exceptions';
import { StandardStreams } from './runtime/standardStreams';
import { TraceRecorder } from './tracing/recorder';
import type { TraceMap } from './tracing/traceMap';
import type { Diagnostic, RunError, RunOptions, RunResult } from './types';

/** The host's parser and stack have limits of their own, which differ between engines. */
const HOST_LIMIT_MESSAGE = /stack|too many nested|too much recursion/i;

function toRunError(error: unknown, currentLine: number, hasStarted: boolean): RunError {
  if (error instanceof ProgramError) {
    return {
      kind: error.kind,
      line: error.line === UNKNOWN_LINE ? currentLine : error.line,
      ...error.details,
    };
  }
  if (error instanceof ThrownException)
    return { kind: 'runtime', line: error.line || currentLine, ...error.describe() };
  const description = error instanceof Error ? error.message : String(error);
  if (!HOST_LIMIT_MESSAGE.test(description))
    return { kind: 'internal', line: currentLine, ...messages.internal(description) };
  return hasStarted
    ? {
        kind: 'unsupported',
        line: currentLine,
        ...messages.unsupported('recursion this deep through copies or destructors'),
      }
    : { kind: 'compile', line: currentLine, ...messages.tooDeep() };
}

/** One compilation and run of a program. */
export class Execution {
  recorder?: TraceRecorder;
  private readonly warnings: Diagnostic[] = [];
  private readonly deadline: Deadline;
  private standardStreams?: StandardStreams;
  private loadedProgram?: LoadedProgram;

  constructor({ timeoutMs = DEFAULT_TIMEOUT_MS, isCancelled = () => false }: RunOptions) {
    this.deadline = new Deadline(timeoutMs, isCancelled);
  }

  /** Never throws. With `isTraced`, `recorder` holds the steps afterwards. */
  run(source: string, stdin: string, isTraced: boolean): RunResult {
    let error: RunError | undefined;
    try {
      this.compileAndRun(source, stdin, isTraced ? { sites: [], globals: [] } : undefined);
    } catch (thrown) {
      error = toRunError(
        thrown,
        this.loadedProgram?.getLine() ?? 1,
        this.loadedProgram !== undefined
      );
      if (this.loadedProgram && error.kind !== 'internal') this.recorder?.recordFailure(error.line);
    }
    const { standardStreams, warnings } = this;
    standardStreams?.flushAll();
    const result: RunResult = {
      stdout: standardStreams?.outputBuffer.getText() ?? '',
      isTruncated: standardStreams?.outputBuffer.isTruncated ?? false,
      isInputExhausted: standardStreams?.inputBuffer.hasRunOut ?? false,
      warnings: warnings.sort((left, right) => left.line - right.line),
    };
    return error ? { ...result, error } : result;
  }

  private compileAndRun(source: string, stdin: string, traceMap: TraceMap | undefined): void {
    const { deadline } = this;
    if (stdin.length > MAX_INPUT_LENGTH)
      throw new ProgramError('memoryLimit', 1, messages.inputTooLong(MAX_INPUT_LENGTH));
    const program = compile(source, deadline, this.warnings);
    const standardStreams = new StandardStreams(stdin);
    this.standardStreams = standardStreams;
    this.recorder = traceMap && new TraceRecorder(traceMap, standardStreams.outputBuffer, deadline);
    const runtime = { ...createRuntime(deadline, standardStreams), trace: this.recorder };
    const { code, constants } = generateProgram(program, Object.keys(runtime), traceMap);
    standardStreams.mixesStdio = code.includes('stdio.');
    this.loadedProgram = new Function('runtime', 'constants', code)(
      runtime,
      constants
    ) as LoadedProgram;
    deadline.restart();
    deadline.poll(1);
    runtime.process.run(this.loadedProgram.run);
  }
}
