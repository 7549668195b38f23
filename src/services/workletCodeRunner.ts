import {
  createSynchronizable,
  createWorkletRuntime,
  runOnRuntimeAsync,
  type Synchronizable,
  type WorkletRuntime,
} from 'react-native-worklets';

import type { CodeRunner } from './codeRunner';
import { createQueuedCodeRunner } from './queuedCodeRunner';
// This path must stay relative: only relative imports are forwarded to the worklet.
import { executeJob, type RunnerJob } from './runnerJob';

function executeJobInWorklet(job: RunnerJob, cancelFlag: Synchronizable<boolean>): string {
  'worklet';
  return executeJob(job, () => cancelFlag.getBlocking());
}

/** Runs C++ in a worklet runtime of its own, which the first request creates. */
export function createWorkletCodeRunner(): CodeRunner {
  let runtime: WorkletRuntime | undefined;

  return createQueuedCodeRunner(async (job, signal) => {
    runtime ??= createWorkletRuntime({ name: 'codeRunner', enableNetworking: false });
    const cancelFlag = createSynchronizable(false);
    const cancelJob = () => cancelFlag.setBlocking(true);
    signal?.addEventListener('abort', cancelJob);
    try {
      return await runOnRuntimeAsync(runtime, executeJobInWorklet, job, cancelFlag);
    } finally {
      signal?.removeEventListener('abort', cancelJob);
    }
  });
}
