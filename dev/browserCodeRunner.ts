import type { CodeRunner } from '@/services/codeRunner';
import { createQueuedCodeRunner } from '@/services/queuedCodeRunner';

/** Runs C++ in a Web Worker. A busy worker reads no messages, so an abort terminates it. */
export function createBrowserCodeRunner(): CodeRunner {
  let idleWorker: Worker | undefined;

  return createQueuedCodeRunner((job, signal) => {
    const worker = idleWorker ?? new Worker(new URL('./codeWorker', window.location.href));
    idleWorker = undefined;

    return new Promise((resolve, reject) => {
      function terminateWorker() {
        worker.terminate();
        resolve(undefined);
      }
      signal?.addEventListener('abort', terminateWorker);
      worker.onerror = reject;
      worker.onmessage = ({ data }: MessageEvent<string>) => {
        signal?.removeEventListener('abort', terminateWorker);
        idleWorker = worker;
        resolve(data);
      };
      worker.postMessage(job);
    });
  });
}
