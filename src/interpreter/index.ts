/** A C++ interpreter for learners. Both functions are synchronous and never throw. */
import { Execution } from './execute';
import type { RunOptions, RunResult, TraceResult } from './types';

export type * from './types';

export function runProgram(source: string, stdin: string, options: RunOptions = {}): RunResult {
  return new Execution(options).run(source, stdin, false);
}

/** Runs the program and records its state after each statement. */
export function traceProgram(source: string, stdin: string, options: RunOptions = {}): TraceResult {
  const execution = new Execution(options);
  const result = execution.run(source, stdin, true);
  const { steps = [], isCapped = false } = execution.recorder ?? {};
  return { ...result, steps, isTraceCapped: isCapped };
}
