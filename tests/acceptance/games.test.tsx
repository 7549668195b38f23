import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { listGameProgress } from '@/database/gameProgress';
import { LEVELS as CARD_LEVELS } from '@/features/games/definitions/cardPairs/levels';
import { createState } from '@/features/games/definitions/cardPairs/rules';
import { LEVELS as CODE_LEVELS } from '@/features/games/definitions/codeBreaker/levels';
import { createSecret } from '@/features/games/definitions/codeBreaker/rules';
import { LEVELS as GRID_LEVELS } from '@/features/games/definitions/numberGrid/levels';
import { parsePuzzle } from '@/features/games/definitions/numberGrid/rules';
import { LEVELS as TILE_LEVELS } from '@/features/games/definitions/oddOneOut/levels';
import { createRounds } from '@/features/games/definitions/oddOneOut/rules';
import { LEVELS as TRACK_LEVELS } from '@/features/games/definitions/trackTheVariable/levels';
import { computeValues, createPuzzle } from '@/features/games/definitions/trackTheVariable/rules';
import { getLevelSeed } from '@/features/games/progress';
import { SHAPES } from '@/features/games/shapes';

import { advanceTimers, launchApp, screen, tap } from '../support/app';

const ANIMATION_STEP_MS = 500;
const MAX_STEP_COUNT = 20;

/** Advances in steps, because each step of a board's playback schedules the next after a render. */
async function waitForLabel(label) {
  for (let step = 0; step < MAX_STEP_COUNT && !screen.queryByLabelText(label); step++) {
    await advanceTimers(ANIMATION_STEP_MS);
  }
  return screen.getByLabelText(label);
}

async function tapAll(labels) {
  for (const label of labels) {
    await waitForLabel(label);
    await tap(label);
  }
}

async function startLevel(gameId, setup) {
  const app = await launchApp(`/games/${gameId}/1`, setup);
  await tap('Start');
  return app;
}

async function setAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(() => listeners.forEach(([, listener]) => listener(state)));
}

const getEarnedStars = () =>
  waitForLabel(/^You earned/).then(
    element => element.props['aria-label'] ?? element.props.accessibilityLabel
  );

/** The labels to tap for a flawless first attempt at level 1. */
const WINNING_TAPS = {
  'robot-route': () => ['Move right', 'Move right', 'Move right', 'Go'],
  'logic-gates': () => ['Switch A', 'Switch B'],
  'bug-hunt': () => ['Line 1: 3'],
  'card-pairs': seed =>
    createState(CARD_LEVELS[0], seed)
      .cards.map((card, index) => ({ ...card, label: `Card ${index + 1}: face down` }))
      .sort((first, second) => first.pairIndex - second.pairIndex)
      .map(card => card.label),
  'track-the-variable': seed => [
    'Ready',
    ...computeValues(createPuzzle(TRACK_LEVELS[0], seed)).map(value => `Value ${value}`),
    'Check',
  ],
  'code-breaker': seed => [
    ...createSecret(CODE_LEVELS[0], seed).map(index => `Add ${SHAPES[index]}`),
    'Try it',
  ],
  'number-grid': () => {
    const { givens, solution, size } = parsePuzzle(GRID_LEVELS[0]);
    return givens.flatMap((given, index) =>
      given
        ? []
        : [
            `Row ${Math.floor(index / size) + 1}, column ${(index % size) + 1}: empty`,
            `Number ${solution[index]}`,
          ]
    );
  },
};

test.each(Object.keys(WINNING_TAPS))('a flawless game of %s stores three stars', async gameId => {
  const app = await startLevel(gameId);
  await tapAll(WINNING_TAPS[gameId](getLevelSeed(gameId, 1)));

  expect(await getEarnedStars()).toBe('You earned 3 of 3 stars');
  expect(await listGameProgress(app.sql)).toMatchObject([{ gameId, level: 1, stars: 3 }]);
});

test('a flawless game of odd-one-out stores three stars after its last round', async () => {
  const app = await startLevel('odd-one-out');
  for (const round of createRounds(TILE_LEVELS[0], getLevelSeed('odd-one-out', 1))) {
    await tap(new RegExp(`^Tile ${round.oddIndex + 1}:`));
    await advanceTimers(ANIMATION_STEP_MS);
  }

  expect(await listGameProgress(app.sql)).toMatchObject([{ level: 1, stars: 3 }]);
});

test('the star rule shows before play', async () => {
  await launchApp('/games/robot-route/1');
  expect(screen.getByText('3 blocks or fewer')).toBeOnTheScreen();
});

test('Next level opens the level that the win unlocked', async () => {
  await startLevel('bug-hunt');
  await tapAll(['Line 1: 3', 'Next level']);

  expect(screen.getByText('Level 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
});

test('the game list shows the stars of a win on returning to it', async () => {
  await launchApp('/games');
  await tapAll([/^Bug Hunt, /, 'Play level 1', 'Start', 'Line 1: 3', 'Close', 'Back']);

  expect(screen.getByLabelText('Bug Hunt, 3 of 45 stars')).toBeOnTheScreen();
});

test('a deep link does not open a locked level', async () => {
  await launchApp('/games/bug-hunt/3');

  expect(screen.getByText('Level 3 is still locked')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Start')).toBeNull();
});

test.each(['/games/chess', '/games/bug-hunt/16'])('%s is not found', async path => {
  await launchApp(path);
  expect(screen.getByText('Not found')).toBeOnTheScreen();
});

test('a hint caps the stars at two, also after Restart', async () => {
  await startLevel('bug-hunt');
  await tapAll(['Hint', 'Restart', 'Line 1: 3']);

  expect(await getEarnedStars()).toBe('You earned 2 of 3 stars');
});

test('time in the background is not counted', async () => {
  const app = await startLevel('bug-hunt');
  app.services.clock.advanceTime(10_000);
  await setAppState('background');
  app.services.clock.advanceTime(600_000);
  await setAppState('active');
  app.services.clock.advanceTime(5_000);
  await tap('Line 1: 3');

  expect(await listGameProgress(app.sql)).toMatchObject([{ bestTimeSec: 15 }]);
});

test('a win that failed to save can be saved again', async () => {
  const statements = `CREATE TRIGGER fail_insert BEFORE INSERT ON game_progress BEGIN SELECT RAISE(ABORT, 'disk full'); END;`;
  const app = await startLevel('bug-hunt', { statements });
  await tap('Line 1: 3');
  await waitForLabel('Save again');
  await app.sql.execute('DROP TRIGGER fail_insert');
  await tap('Save again');

  expect(await listGameProgress(app.sql)).toMatchObject([{ level: 1, stars: 3 }]);
});

test('leaving a level with progress asks first', async () => {
  await launchApp('/games/logic-gates');
  await tapAll(['Play level 1', 'Start', 'Switch A', 'Back', 'Keep playing']);
  expect(screen.getByLabelText('Switch A')).toBeChecked();

  await tapAll(['Back', 'Leave']);
  expect(screen.getByLabelText('Level 1, available')).toBeOnTheScreen();
});
