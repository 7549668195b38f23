import { messages } from '../diagnostics/catalogue';
import { failAtRuntime } from '../diagnostics/programError';
import { ThrownException } from './exceptions';
import type { Memory } from './memory';
import type { Value } from './storage';

/** A recursive function's generator form, which yields the frame of each recursive call it makes. */
type Frame = Generator<Frame, Value, Value>;

type FunctionValue = ((...values: Value[]) => Value) & {
  resumable?: (...values: Value[]) => Frame;
};

/** What one suspended call is charged, in C++ terms and in the host's. Large locals count separately. */
const FRAME_BYTES = 48;
const HOST_FRAME_BYTES = 400;

/** Deeper recursion counts as endless. Its frames would take most of the host's memory. */
const MAX_DEPTH = 300_000;

/** Runs deep recursion on the heap, because a phone's stack holds only about 5,000 calls. */
export class CallStack {
  private depth = 0;

  constructor(private readonly memory: Memory) {}

  run(firstFrame: Frame, line: number): Value {
    const callers: Frame[] = [];
    let frame = firstFrame;
    let result: Value;
    let error: { thrown: unknown } | undefined;
    for (;;) {
      try {
        const step = error ? frame.throw(error.thrown) : frame.next(result);
        error = undefined;
        result = step.value;
        if (!step.done) {
          this.pushFrame(line);
          callers.push(frame);
          frame = step.value;
          continue;
        }
      } catch (thrown) {
        // Only a C++ exception can be caught by a caller; anything else ends the program at once.
        if (!(thrown instanceof ThrownException)) throw thrown;
        error = { thrown };
      }
      const caller = callers.pop();
      if (!caller) break;
      this.countFrames(-1);
      frame = caller;
    }
    if (error) throw error.thrown;
    return result;
  }

  /** Starts a call through a function value, which has a generator form only if it is recursive. */
  startCall(callee: FunctionValue, values: Value[]): Frame {
    return callee.resumable ? callee.resumable(...values) : callDirectly(callee, values);
  }

  private pushFrame(line: number): void {
    if (this.depth >= MAX_DEPTH) failAtRuntime(line, messages.endlessRecursion(this.depth));
    this.memory.reserve(FRAME_BYTES, HOST_FRAME_BYTES);
    this.countFrames(1);
  }

  private countFrames(count: number): void {
    this.depth += count;
    this.memory.countedBytes += count * FRAME_BYTES;
    this.memory.countedHostBytes += count * HOST_FRAME_BYTES;
  }
}

function* callDirectly(callee: FunctionValue, values: Value[]): Frame {
  return callee(...values);
}
