import { parse, stringify } from '@ungap/structured-clone/json';

import type { RunError, RunResult } from '@/interpreter/types';

import type { CodeRunner } from './codeRunner';
import type { RunnerJob } from './runnerJob';
import { decodeTrace, encodeTrace } from './traceTransfer';

/** Resolves to what `executeJob` returns, or to undefined if `signal` ended the job without it. */
export type JobSender = (job: RunnerJob, signal?: AbortSignal) => Promise<string | undefined>;

const CANCELLED_ERROR: RunError = {
  kind: 'cancelled',
  line: 1,
  message: 'You stopped the program',
};

const WORKER_ERROR: RunError = {
  kind: 'internal',
  line: 1,
  message: 'The practice runner had a problem',
  hint: 'It isn’t your fault, and your code is safe. Please try again.',
};

/** What `executeJob` would return for a job in `mode` that ended with `error` before any output. */
function encodeFailure(mode: RunnerJob['mode'], error: RunError): string {
  const result: RunResult = {
    stdout: '',
    isTruncated: false,
    isInputExhausted: false,
    warnings: [],
    error,
  };
  return mode === 'trace'
    ? encodeTrace({ ...result, steps: [], isTraceCapped: false })
    : stringify(result);
}

/** A runner that sends one job at a time, in call order, and never rejects. */
export function createQueuedCodeRunner(sendJob: JobSender): CodeRunner {
  let lastJob: Promise<unknown> = Promise.resolve();

  async function runJob(job: RunnerJob, signal?: AbortSignal): Promise<string> {
    try {
      const encodedResult = signal?.aborted ? undefined : await sendJob(job, signal);
      return encodedResult ?? encodeFailure(job.mode, CANCELLED_ERROR);
    } catch {
      return encodeFailure(job.mode, WORKER_ERROR);
    }
  }

  function enqueueJob(job: RunnerJob, signal?: AbortSignal) {
    const result = lastJob.then(() => runJob(job, signal));
    lastJob = result;
    return result;
  }

  return {
    run: ({ source, stdin }, signal) =>
      enqueueJob({ mode: 'run', source, stdin }, signal).then(parse),
    trace: ({ source, stdin }, signal) =>
      enqueueJob({ mode: 'trace', source, stdin }, signal).then(decodeTrace),
  };
}
