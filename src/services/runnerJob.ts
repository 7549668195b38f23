import { stringify } from '@ungap/structured-clone/json';

import type { RunRequest } from './codeRunner';

export type RunnerJob = RunRequest & { mode: 'run' | 'trace' };

/**
 * Runs inside the worker. The result leaves it as one string in which an object that several trace
 * steps share is written once; a worklet runtime's own transfer would copy it for every step.
 */
export function executeJob(
  { mode, source, stdin }: RunnerJob,
  isCancelled?: () => boolean
): string {
  // The main thread also loads this file, and would evaluate a top-level import at every launch.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { runProgram, traceProgram }: typeof import('@/interpreter') = require('@/interpreter');
  const execute = mode === 'trace' ? traceProgram : runProgram;
  return stringify(execute(source, stdin, { isCancelled }));
}
