import assert from 'node:assert/strict';

import { MIN_TARGET_SIZE } from '../../../src/theme/metrics';
import type { AppDriver, Scenario } from '../scenario';

const EASY_LEVEL = 2;
const HARD_LEVEL = 15;

type Board = {
  id: string;
  title: string;
  /** The controls to tap before each level's screenshot. */
  easyTaps: (string | RegExp)[];
  hardTaps: (string | RegExp)[];
  /** Matches the label of a cell whose size is checked against `MIN_TARGET_SIZE`. */
  cellLabel?: RegExp;
};

const BOARDS: Board[] = [
  {
    id: 'robot-route',
    title: 'Robot Route',
    easyTaps: ['Move right', 'Move up', 'Go'],
    hardTaps: ['Repeat', 'Repeat', 'Move up', 'Move right', 'End repeat', 'Move down'],
  },
  {
    id: 'logic-gates',
    title: 'Logic Gates',
    easyTaps: ['Switch A'],
    hardTaps: ['Switch A', 'Switch D', 'Hint'],
  },
  { id: 'bug-hunt', title: 'Bug Hunt', easyTaps: [], hardTaps: ['Line 3: 2', 'Hint'] },
  { id: 'odd-one-out', title: 'Odd One Out', easyTaps: [], hardTaps: ['Hint'] },
  {
    id: 'card-pairs',
    title: 'Card Pairs',
    easyTaps: [/^Card 1:/],
    hardTaps: ['Hint', 'Hint', /^Card 19:/, /^Card 20:/],
  },
  { id: 'track-the-variable', title: 'Track the Variable', easyTaps: [], hardTaps: ['Ready'] },
  {
    id: 'code-breaker',
    title: 'Code Breaker',
    easyTaps: ['Add circle'],
    hardTaps: [
      'Add circle',
      'Add star',
      'Add heart',
      'Add square',
      'Add diamond',
      'Try it',
      'Hint',
      'Add triangle',
    ],
  },
  {
    id: 'number-grid',
    title: 'Number Grid',
    easyTaps: ['Hint'],
    hardTaps: ['Number 1', /^Row 6, column \d: empty/, 'Notes off', 'Number 2', 'Number 6'],
    cellLabel: /^Row 1, column 1:/,
  },
];

/** Opens the easy and the hard level of every game by winning the level before each. */
const UNLOCK_STATEMENTS = BOARDS.flatMap(({ id }) =>
  [EASY_LEVEL, HARD_LEVEL].map(
    level => `INSERT INTO game_progress VALUES ('${id}', ${level - 1}, 3, 20);`
  )
).join('');

async function tapAll(app: AppDriver, labels: (string | RegExp)[]) {
  for (const label of labels) await app.tap(label);
}

async function checkTargetSize(app: AppDriver, label: RegExp) {
  const box = await app.page.getByLabel(label).boundingBox();
  assert(
    box && Math.min(box.width, box.height) >= MIN_TARGET_SIZE,
    `${label} measures ${box?.width} × ${box?.height}; expected at least ${MIN_TARGET_SIZE}`
  );
}

/** Returns to the game list. Only a board with progress asks first. */
async function leaveLevel(app: AppDriver) {
  await app.tap('Back');
  if (await app.page.getByText('Leave this level?').isVisible()) await app.tap('Leave');
  await app.tap('Back');
}

function createBoardScenario(difficulty: 'easy' | 'hard'): Scenario {
  const isHard = difficulty === 'hard';
  return {
    name: `games-${difficulty}`,
    path: '/games',
    setup: { statements: UNLOCK_STATEMENTS },
    isMain: isHard,
    async run(app) {
      for (const { id, title, easyTaps, hardTaps, cellLabel } of BOARDS) {
        await app.tap(new RegExp(`^${title}, `));
        await tapAll(app, [`Level ${isHard ? HARD_LEVEL : EASY_LEVEL}, available`, 'Start']);
        await tapAll(app, isHard ? hardTaps : easyTaps);
        await app.capture(id, difficulty);
        if (cellLabel) await checkTargetSize(app, cellLabel);
        await leaveLevel(app);
      }
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'games-list',
    path: '/games',
    setup: { hasSampleProfile: true },
    async run(app) {
      await app.waitForText('Robot Route');
      await app.capture('games', 'list');
      await app.page.getByText('Number Grid').scrollIntoViewIfNeeded();
      await app.capture('games', 'list-end');
      await app.tap(/^Robot Route, /);
      await app.capture('games', 'levels');
      await app.tap('How to play');
      await app.capture('games', 'how-to');
      await tapAll(app, ['Got it', 'Back', /^Bug Hunt, /, 'Play level 5']);
      await app.capture('games', 'introduction');
      await tapAll(app, ['Start', 'Line 1: 17', 'Line 5: /']);
      await app.waitForLabel('Next level');
      await app.capture('games', 'win');
    },
  },
  {
    name: 'games-first-visit',
    path: '/games/track-the-variable/9',
    async run(app) {
      await app.waitForText('still locked');
      await app.capture('games', 'locked');
      await app.tap('Play level 1');
      await app.capture('games', 'first-visit');
      await tapAll(app, ['Start', 'Ready', /^Value /]);
      await app.capture('track-the-variable', 'answer');
      await app.tap('Restart');
      await app.capture('games', 'restart');
    },
  },
  createBoardScenario('easy'),
  createBoardScenario('hard'),
];
