import { fireEvent } from 'expo-router/testing-library';

import { STEP_DURATION_MS } from '@/components/playback/usePlayback';
import { getDraft } from '@/database/drafts';

import { advanceTimers, fill, launchApp, screen, tap } from '../support/app';

async function launchBubbleSort(numbers) {
  const app = await launchApp('/animations/bubble-sort');
  await tap('Edit input');
  await fill('Numbers', numbers);
  await tap('Use this input');
  return app;
}

/** In steps, since each timer is set by the render that follows the previous one. */
async function advancePlayback(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 200) await advanceTimers(200);
}

test('check 8: three steps forward and one back show the array after step 2', async () => {
  await launchBubbleSort('5,3,1');

  await tap('Step forward');
  await tap('Step forward');
  await tap('Step forward');
  expect(screen.getByLabelText('Diagram: 1, 3, 5')).toBeOnTheScreen();
  await tap('Step back');

  expect(screen.getByLabelText('Diagram: 3, 1, 5')).toBeOnTheScreen();
});

test('a card in the room opens its animation', async () => {
  const app = await launchApp('/animations');

  await tap(/^Selection sort, /);

  expect(app.getPathname()).toBe('/animations/selection-sort');
});

test('an unknown animation id shows the not-found screen', async () => {
  await launchApp('/animations/bogo-sort');

  expect(screen.getByText('We couldn’t find that page')).toBeOnTheScreen();
});

test('the variable panel marks only the variables that the step changed', async () => {
  await launchBubbleSort('5,3,1');

  await tap('Step forward');
  await tap('Step forward');

  expect(screen.getByLabelText('j is 1, changed')).toBeOnTheScreen();
  expect(screen.getByLabelText('i is 0')).toBeOnTheScreen();
});

test('invalid input is named and kept, even after the sheet closes', async () => {
  await launchBubbleSort('5, 300, 1');
  expect(screen.getByText(/“300” is too big/)).toBeOnTheScreen();

  await tap('Close Your input');
  await tap('Edit input');

  expect(screen.getByLabelText('Numbers')).toHaveDisplayValue('5, 300, 1');
});

test('playback stops at the last step', async () => {
  await launchBubbleSort('5,3,1');

  await tap('Play');
  await advancePlayback(4 * STEP_DURATION_MS);

  expect(screen.getByText('4/4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Play')).toBeOnTheScreen();
});

test('a higher speed shortens the step that is already playing', async () => {
  await launchBubbleSort('5,3,1');
  await tap('Play');

  for (let count = 0; count < 4; count++) {
    await fireEvent(screen.getByLabelText('Speed'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
  await advanceTimers(250);

  expect(screen.getByText('2×')).toBeOnTheScreen();
  expect(screen.getByText('2/4')).toBeOnTheScreen();
});

test('Open in Editor hands over the listing with the current input', async () => {
  const app = await launchBubbleSort('5,3,1');

  await tap('Open in Editor');

  expect(await getDraft(app.sql, 'animation:bubble-sort')).toEqual({
    code: expect.stringContaining('swap(a[j], a[j + 1]);\n'),
    stdin: '3\n5 3 1',
  });
});

test('playback pauses while another screen has focus', async () => {
  await launchBubbleSort('5,3,1');
  await tap('Play');

  await tap('Open in Editor');
  await advancePlayback(2 * STEP_DURATION_MS);

  expect(screen.getByText('1/4', { includeHiddenElements: true })).toBeOnTheScreen();
});
