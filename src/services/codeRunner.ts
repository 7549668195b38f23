import type { RunResult, TraceResult } from '@/interpreter/types';

export type RunRequest = { source: string; stdin: string };

/**
 * Runs C++ away from the UI and main JavaScript threads, one request at a time. Aborting `signal`
 * resolves the request with a `cancelled` error.
 */
export type CodeRunner = {
  run(request: RunRequest, signal?: AbortSignal): Promise<RunResult>;
  trace(request: RunRequest, signal?: AbortSignal): Promise<TraceResult>;
};
