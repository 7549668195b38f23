import { createQueuedCodeRunner } from './queuedCodeRunner';
import { executeJob } from './runnerJob';

const request = {
  source:
    '#include <iostream>\nint main() {\nint a[3] = {1, 2, 3};\nint b = 0;\nb++;\nstd::cout << a[b];\n}',
  stdin: '',
};

test('a trace keeps the identity of a value that a step did not change', async () => {
  const trace = await createQueuedCodeRunner(async job => executeJob(job)).trace(request);
  const steps = Array.from({ length: trace.stepCount }, (_, index) => trace.getStep(index));
  const [before, after] = [4, 5].map(
    line => steps.find(step => step.line === line).frames[0].variables[0].value
  );
  expect(before).toMatchObject({ kind: 'array', length: 3 });
  expect(after).toBe(before);
});

test('a request that is aborted while it waits never reaches the worker', async () => {
  const sendJob = jest.fn(async job => executeJob(job));
  const runner = createQueuedCodeRunner(sendJob);
  const controller = new AbortController();
  const results = Promise.all([runner.run(request), runner.run(request, controller.signal)]);
  controller.abort();
  expect(await results).toMatchObject([{ stdout: '2' }, { error: { kind: 'cancelled' } }]);
  expect(sendJob).toHaveBeenCalledTimes(1);
});

test('a worker fault gives an internal error, and the next request still runs', async () => {
  const sendJob = jest.fn(async job => executeJob(job)).mockRejectedValueOnce(new Error('fault'));
  const runner = createQueuedCodeRunner(sendJob);
  const results = await Promise.all([runner.run(request), runner.run(request)]);
  expect(results).toMatchObject([{ error: { kind: 'internal' } }, { stdout: '2' }]);
});

test('a worker fault during a trace gives an internal error and no steps', async () => {
  const runner = createQueuedCodeRunner(() => Promise.reject(new Error('fault')));
  expect(await runner.trace(request)).toMatchObject({ error: { kind: 'internal' }, stepCount: 0 });
});
