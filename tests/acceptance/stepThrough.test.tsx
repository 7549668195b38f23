import { fireEvent } from 'expo-router/testing-library';

import { saveDraft, STEP_THROUGH_DRAFT_KEY } from '@/database/drafts';

import { installApp, launchApp, screen, tap } from '../support/app';

/** The first line of `body` is line 4. */
async function installWithProgram(body, stdin = '') {
  const app = await installApp();
  const code = `#include <iostream>\nusing namespace std;\nint main() {\n${body}\n}\n`;
  await saveDraft(app.sql, { key: STEP_THROUGH_DRAFT_KEY, code, stdin }, 0);
  return app;
}

async function launchStepThrough(body, stdin) {
  const app = await installWithProgram(body, stdin);
  await app.launch('/step-through');
}

async function seekToEnd() {
  await fireEvent(screen.getByLabelText('Step'), 'change', Infinity);
}

test('stepping back restores the earlier value of a variable', async () => {
  await launchStepThrough('int x;\ncin >> x;\nx *= 2;', '21');
  expect(screen.getByLabelText(/^x is \?/)).toBeOnTheScreen();

  await tap('Step forward');
  await tap('Step forward');
  expect(screen.getByLabelText('x is 42, changed')).toBeOnTheScreen();
  await tap('Step back');

  expect(screen.getByLabelText('x is 21, changed')).toBeOnTheScreen();
});

test('an overflow is pointed out on its line', async () => {
  await launchStepThrough('int x = 2147483647;\nx = x + 1;');

  await tap(/^Go to the overflow/);

  expect(screen.getByText('Line 5: overflow')).toBeOnTheScreen();
});

test('a runtime error ends the trace on the failing line', async () => {
  await launchStepThrough('int zero = 0;\ncout << 1 / zero;\ncout << "unreached";');

  await seekToEnd();

  expect(screen.getByText(/^Line 5: /)).toBeOnTheScreen();
  expect(screen.getByText('Stopped on line 5')).toBeOnTheScreen();
});

test('a capped trace says so at its last step', async () => {
  await launchStepThrough('int sum = 0;\nfor (int i = 0; i < 9000; i++) sum += i;');

  await seekToEnd();

  expect(screen.getByText(/first 5,000 steps/)).toBeOnTheScreen();
});

test('a compile error is shown instead of the player', async () => {
  await launchStepThrough('int x = 1\ncout << x;');

  expect(screen.getByText(/^Line 4: /)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Play')).toBeNull();
});

test('closing the screen cancels a trace that is still running', async () => {
  const app = await installWithProgram('while (true) {}');
  const trace = jest.spyOn(app.services.codeRunner, 'trace').mockReturnValue(new Promise(() => {}));
  await app.launch('/step-through');
  const [[, signal]] = trace.mock.calls;
  expect(signal.aborted).toBe(false);

  await tap('Close');

  expect(signal.aborted).toBe(true);
});

test('without a draft the screen says where to start', async () => {
  await launchApp('/step-through');

  expect(screen.getByText('Nothing to step through yet')).toBeOnTheScreen();
});
