import { messages } from '../diagnostics/catalogue';
import { MAX_TRACE_STEP_COUNT } from '../limits';
import type { Deadline } from '../runtime/deadline';
import type { OutputBuffer } from '../runtime/io';
import { decodeUtf8 } from '../runtime/io';
import type { Value } from '../runtime/storage';
import { getQualifiedName } from '../typedTree/types';
import type { TraceFrame, TraceStep, TraceVariable } from '../types';
import { readVariable, UNASSIGNED_MARKERS, type VisibleVariable } from './liveValues';
import { share, shareList } from './sharing';
import { Snapshot } from './snapshot';
import type { TraceMap, TraceSlot } from './traceMap';

/** Deep recursion shows its innermost calls. */
const MAX_FRAME_COUNT = 24;

/** Recording may take this long on top of the program's own time; then the trace is capped. */
const MAX_RECORDING_MS = 6000;

/** Generated code sets `site` before each statement. */
type LiveFrame = { callId: number; site: number; readValues: () => Value[]; shown?: TraceFrame };

/** Receives the probes of a traced program, and builds its steps. */
export class TraceRecorder {
  readonly steps: TraceStep[] = [];
  readonly markers = UNASSIGNED_MARKERS;
  isCapped = false;
  private readonly frames: LiveFrame[] = [];
  private readGlobals: () => Value[] = () => [];
  private callCount = 0;
  private overflowNote?: string;
  private recordingMs = 0;
  private decodedByteCount = 0;
  private stdoutLength = 0;
  /** The state where the latest error was raised, before the stack unwound. */
  private failure?: { error: unknown; step: TraceStep };

  constructor(
    private readonly traceMap: TraceMap,
    private readonly output: OutputBuffer,
    private readonly deadline: Deadline
  ) {}

  setGlobalReader(readValues: () => Value[]): void {
    this.readGlobals = readValues;
  }

  enter(readValues: () => Value[]): LiveFrame {
    const frame = { callId: ++this.callCount, site: 0, readValues };
    this.frames.push(frame);
    return frame;
  }

  leave(): void {
    this.frames.pop();
  }

  /** Records a step, and returns `value` so that a condition can pass through. */
  record(value?: Value): Value {
    if (this.isCapped) return value;
    this.isCapped =
      this.steps.length >= MAX_TRACE_STEP_COUNT || this.recordingMs > MAX_RECORDING_MS;
    if (this.isCapped) return value;
    const startTime = Date.now();
    this.steps.push(this.captureStep());
    const durationMs = Date.now() - startTime;
    this.recordingMs += durationMs;
    this.deadline.extend(durationMs);
    this.deadline.spend(1000, 0);
    return value;
  }

  /** `int` arithmetic that may overflow. */
  computeInt(operator: string, left: number, right: number): number {
    const exact = operator === '+' ? left + right : operator === '-' ? left - right : left * right;
    const result = operator === '*' ? Math.imul(left, right) : exact | 0;
    if (result !== exact && !this.isCapped)
      this.overflowNote ??= messages.overflow(`${left} ${operator} ${right}`, result).message;
    return result;
  }

  noteError(error: unknown): unknown {
    if (!this.isCapped && this.failure?.error !== error)
      this.failure = { error, step: this.captureStep() };
    return error;
  }

  /** Ends the trace on the line of the error that stopped the program. */
  recordFailure(line: number): void {
    if (this.isCapped) return;
    const step = this.failure?.step ?? this.captureStep();
    const frames = step.frames.map((frame, index) =>
      index === step.frames.length - 1 ? { ...frame, line } : frame
    );
    this.steps.push({ ...step, line, frames });
  }

  private captureStep(): TraceStep {
    const { sites, globals: globalSlots } = this.traceMap;
    const shownFrames = this.frames.slice(-MAX_FRAME_COUNT);
    const globals = readSlots(globalSlots, this.readGlobals());
    const frameVariables = shownFrames.map(({ site, readValues }) =>
      readSlots(sites[site].slots, readValues())
    );
    const snapshot = new Snapshot([...globals, ...frameVariables.flat()]);
    const frames = shownFrames.map((frame, index) => {
      const { line, functionName } = sites[frame.site];
      const variables = captureVariables(snapshot, frameVariables[index], frame.shown?.variables);
      return (frame.shown = share(
        { callId: frame.callId, functionName, line, variables },
        frame.shown
      ));
    });
    const step: TraceStep = {
      line: frames[frames.length - 1]?.line ?? 1,
      frames,
      callDepth: this.frames.length,
      globals: captureVariables(snapshot, globals, this.steps[this.steps.length - 1]?.globals),
      stdoutLength: this.measureOutput(),
    };
    if (this.overflowNote) step.overflowNote = this.overflowNote;
    this.overflowNote = undefined;
    return step;
  }

  /** The length of the output as text, leaving out a character whose bytes are not all written. */
  private measureOutput(): number {
    const newBytes = this.output.getBytes().slice(this.decodedByteCount);
    const completeBytes = newBytes.replace(
      /([\xc0-\xdf]|[\xe0-\xef][\x80-\xbf]?|[\xf0-\xf7][\x80-\xbf]{0,2})$/,
      ''
    );
    this.decodedByteCount += completeBytes.length;
    return (this.stdoutLength += decodeUtf8(completeBytes).length);
  }
}

function readSlots(slots: TraceSlot[], values: Value[]): VisibleVariable[] {
  return slots.map(slot => readVariable(slot, values[slot.index]));
}

function captureVariables(
  snapshot: Snapshot,
  visible: VisibleVariable[],
  previous: TraceVariable[] = []
): TraceVariable[] {
  const variables = visible
    .filter(({ variable }) => variable.name)
    .map(({ variable, value }) => {
      const { name, type } = variable;
      const before = previous.find(candidate => candidate.name === name);
      return share(
        {
          name,
          typeName: getQualifiedName(variable),
          value: snapshot.capture(value, type, before?.value),
        },
        before
      );
    });
  return shareList(variables, previous);
}
