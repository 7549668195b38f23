import { createHash } from 'node:crypto';

import { getLevelSeed, LEVEL_COUNT } from '../progress';
import { LEVELS as BUG_HUNT_LEVELS } from './bugHunt/levels';
import { LEVELS as CARD_PAIRS_LEVELS } from './cardPairs/levels';
import { createState } from './cardPairs/rules';
import { LEVELS as CODE_BREAKER_LEVELS } from './codeBreaker/levels';
import { createSecret } from './codeBreaker/rules';
import { LEVELS as LOGIC_GATES_LEVELS } from './logicGates/levels';
import { LEVELS as NUMBER_GRID_LEVELS } from './numberGrid/levels';
import { LEVELS as ODD_ONE_OUT_LEVELS } from './oddOneOut/levels';
import { createRounds } from './oddOneOut/rules';
import { LEVELS as ROBOT_ROUTE_LEVELS } from './robotRoute/levels';
import { LEVELS as TRACK_LEVELS } from './trackTheVariable/levels';
import { createPuzzle } from './trackTheVariable/rules';

// Stored stars refer to these levels, so a digest changes only with a deliberate correction.
// `getPuzzle` returns what defines a level's first attempt, without its wording.
const PINNED_GAMES = [
  { id: 'robot-route', digest: '146d8275f04a', levels: ROBOT_ROUTE_LEVELS },
  { id: 'logic-gates', digest: '9f23c4bdeba9', levels: LOGIC_GATES_LEVELS },
  {
    id: 'bug-hunt',
    digest: '06a6d2735b7a',
    levels: BUG_HUNT_LEVELS,
    getPuzzle: level => [level.lines, level.fix],
  },
  {
    id: 'odd-one-out',
    digest: '82906e5b74dd',
    levels: ODD_ONE_OUT_LEVELS,
    getPuzzle: (level, seed) => createRounds(level, seed).map(round => round.tiles),
  },
  {
    id: 'card-pairs',
    digest: '0233a66a3b6f',
    levels: CARD_PAIRS_LEVELS,
    getPuzzle: (level, seed) => createState(level, seed).cards,
  },
  {
    id: 'track-the-variable',
    digest: '0cc2dcc14636',
    levels: TRACK_LEVELS,
    getPuzzle: (level, seed) => [level, createPuzzle(level, seed)],
  },
  {
    id: 'code-breaker',
    digest: '3cdab3fbf914',
    levels: CODE_BREAKER_LEVELS,
    getPuzzle: (level, seed) => [level, createSecret(level, seed)],
  },
  { id: 'number-grid', digest: '4590c24efdf8', levels: NUMBER_GRID_LEVELS },
];

describe.each(PINNED_GAMES)('$id', ({ id, digest, levels, getPuzzle = level => level }) => {
  test(`has ${LEVEL_COUNT} levels`, () => {
    expect(levels).toHaveLength(LEVEL_COUNT);
  });

  test('its levels match the pinned digest', () => {
    const puzzles = levels.map((level, index) => getPuzzle(level, getLevelSeed(id, index + 1)));
    expect(createHash('sha256').update(JSON.stringify(puzzles)).digest('hex').slice(0, 12)).toBe(
      digest
    );
  });
});
