export type RunOptions = {
  /** Defaults to 2000. */
  timeoutMs?: number;
  /** Polled while the program runs; returning true stops it with a `cancelled` error. */
  isCancelled?: () => boolean;
};

/** `message` and `hint` mark code with `backticks`. Neither includes the line number. */
export type Diagnostic = {
  line: number;
  message: string;
  hint?: string;
  /** Replacing `from` with `to` on `line` corrects full-width or curly punctuation. */
  fix?: { from: string; to: string };
};

export type RunErrorKind =
  'compile' | 'unsupported' | 'runtime' | 'timeLimit' | 'memoryLimit' | 'cancelled' | 'internal';

export type RunError = Diagnostic & { kind: RunErrorKind };

export type RunResult = {
  stdout: string;
  isTruncated: boolean;
  /** True when a read failed because stdin had no more input. */
  isInputExhausted: boolean;
  warnings: Diagnostic[];
  error?: RunError;
};

/**
 * A snapshot of one C++ value. Collections hold only their first elements; `length` is the true
 * count. A value that a step did not change is the same object as in the previous step.
 */
export type TraceValue =
  /** A number, `true`, `'a'`, an enumerator, or a summary of an opaque object such as a stream. */
  | { kind: 'scalar'; text: string }
  | { kind: 'unassigned' }
  /** `characters` has one entry per cell; a byte outside printable ASCII is an escape (`\xe4`). */
  | { kind: 'string'; text: string; characters: string[]; length: number }
  /** A built-in array, `vector`, `array` or `deque`: elements have indices. */
  | { kind: 'array'; elements: TraceValue[]; length: number }
  /** A 2D array or nested `vector`. Rows of a nested `vector` may differ in length. */
  | { kind: 'grid'; rows: TraceValue[][]; rowCount: number; columnCount: number }
  /** A struct, class, `pair` or `tuple`. */
  | { kind: 'struct'; fields: TraceField[] }
  /** Elements are in iteration order; a `stack` ends with its top, a `priority_queue` starts with it. */
  | { kind: 'container'; containerName: string; elements: TraceValue[]; length: number }
  | { kind: 'map'; entries: TraceMapEntry[]; length: number }
  /**
   * A pointer or iterator. `targetName` (`x`, `a[2]`) is present when the target is a visible
   * variable; `target` is absent unless `state` is `valid`, and past the nesting cap.
   */
  | {
      kind: 'pointer';
      state: 'null' | 'valid' | 'invalid';
      targetName?: string;
      target?: TraceValue;
    };

export type TraceField = { name: string; value: TraceValue };

export type TraceMapEntry = { key: TraceValue; value: TraceValue };

export type TraceVariable = {
  name: string;
  /** The C++ type as a learner writes it, such as `int`, `int[5]` or `vector<int>&`. */
  typeName: string;
  value: TraceValue;
};

export type TraceFrame = {
  /** Unique for each call, so that two recursive calls of one function can be told apart. */
  callId: number;
  functionName: string;
  /** The line this frame last executed or, for a caller, the line of the pending call. */
  line: number;
  /** Variables in scope, in declaration order. A shadowed variable is omitted. */
  variables: TraceVariable[];
};

/** The complete state after one statement or condition. Steps are independent of each other. */
export type TraceStep = {
  /** The line just executed. */
  line: number;
  /** Outermost call first. Holds only the innermost frames when `callDepth` is larger. */
  frames: TraceFrame[];
  callDepth: number;
  globals: TraceVariable[];
  /** The output so far is `stdout.slice(0, stdoutLength)`. */
  stdoutLength: number;
  /** Present when `int` arithmetic overflowed during this step. */
  overflowNote?: string;
};

/** After a runtime error, the last step is on the failing line, unless the trace was capped. */
export type TraceResult = RunResult & {
  steps: TraceStep[];
  /** True when recording stopped at the step limit. The program still ran to its end. */
  isTraceCapped: boolean;
};
