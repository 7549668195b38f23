import { stringify } from '@ungap/structured-clone/json';

import type { RunRequest } from './codeRunner';
import { encodeTrace } from './traceTransfer';

export type RunnerJob = RunRequest & { mode: 'run' | 'trace' };

/**
 * Runs inside the worker. The result leaves it as one string, because a worklet runtime's own
 * transfer would copy an object that several trace steps share once for every step.
 */
export function executeJob(
  { mode, source, stdin }: RunnerJob,
  isCancelled?: () => boolean
): string {
  // The main thread also loads this file, and would evaluate a top-level import at every launch.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { runProgram, traceProgram }: typeof import('@/interpreter') = require('@/interpreter');
  return mode === 'trace'
    ? encodeTrace(traceProgram(source, stdin, { isCancelled }))
    : stringify(runProgram(source, stdin, { isCancelled }));
}
