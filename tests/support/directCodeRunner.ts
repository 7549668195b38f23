import { createQueuedCodeRunner } from '@/services/queuedCodeRunner';
import { executeJob } from '@/services/runnerJob';

/** Calls the interpreter on the test's own thread. */
export function createDirectCodeRunner() {
  return createQueuedCodeRunner(async job => {
    // Fake timers freeze Date.now, and the interpreter's deadline would never pass.
    const { now } = Date;
    Date.now = jest.getRealSystemTime;
    try {
      return executeJob(job);
    } finally {
      Date.now = now;
    }
  });
}
