import type { RunResult, TraceResult, TraceStep } from '@/interpreter/types';

export type RunRequest = { source: string; stdin: string };

/** A `TraceResult` whose steps are decoded on demand. */
export type Trace = Omit<TraceResult, 'steps'> & {
  stepCount: number;
  /** The index of the first step with an `overflowNote`, or -1. */
  firstOverflowIndex: number;
  /** `stepIndex` must be less than `stepCount`. */
  getStep(stepIndex: number): TraceStep;
};

/**
 * Runs C++ away from the UI and main JavaScript threads, one request at a time. Aborting `signal`
 * resolves the request with a `cancelled` error.
 */
export type CodeRunner = {
  run(request: RunRequest, signal?: AbortSignal): Promise<RunResult>;
  trace(request: RunRequest, signal?: AbortSignal): Promise<Trace>;
};
