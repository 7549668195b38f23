import { listLevelCases } from '../../../../../tests/games/levelCases';
import { solveRoute } from '../../../../../tests/games/robotRouteSolver';
import { LEVELS } from './levels';
import {
  canAppendBlock,
  countBlocks,
  editBlock,
  extendWithHint,
  listMoves,
  parseProgram,
} from './program';
import { getStarRule, runRoute } from './rules';

describe.each(listLevelCases(LEVELS))('level %i', (_, level) => {
  test('the solver wins within the three-star limit', () => {
    const { threeStarLimit } = getStarRule(level);
    const program = parseProgram(solveRoute(level, threeStarLimit));
    expect(runRoute(level, program).outcome).toBe('won');
    expect(countBlocks(program)).toBeLessThanOrEqual(threeStarLimit);
  });

  test('hints alone build a winning program', () => {
    const solution = parseProgram(level.solution);
    const program = solution.reduce(blocks => extendWithHint(blocks, solution), []);
    expect(runRoute(level, program).outcome).toBe('won');
  });
});

test.each(listLevelCases(LEVELS).slice(2))(
  'the solver cannot beat the limit of level %i',
  (_, level) => {
    expect(solveRoute(level, getStarRule(level).threeStarLimit - 1)).toBeUndefined();
  }
);

const runText = (rows, text) => runRoute({ rows }, parseProgram(text));
const listDirections = text =>
  listMoves(parseProgram(text))
    .map(move => move.direction[0])
    .join('');

test('listMoves unrolls nested repeats', () => {
  expect(listDirections('2(3(R)U)L')).toBe('rrrurrrul');
});

test('a repeat without an end applies to the rest of the program', () => {
  expect(listDirections('U2(RD')).toBe('urdrd');
});

test('a wall ends the run on the block that hit it', () => {
  expect(runText(['S.#F'], 'RRR')).toMatchObject({
    outcome: 'crashed',
    steps: [{ cellIndex: 1 }, { cellIndex: 1, blockIndex: 1 }],
  });
});

test('the edge does not wrap to the next row', () => {
  expect(runText(['.S', 'F#'], 'R').outcome).toBe('crashed');
});

test('the flag does not win while a gem remains', () => {
  expect(runText(['*SF'], 'R').outcome).toBe('stopped');
});

test('the run ends at the goal, before later blocks', () => {
  expect(runText(['SF'], '6(R)').outcome).toBe('won');
});

test('editBlock wraps the highest repeat count to the lowest', () => {
  expect(editBlock(parseProgram('6(R)'), 0)).toEqual(parseProgram('2(R)'));
});

test.each([
  ['R', { kind: 'end' }],
  ['2(', { kind: 'end' }],
  ['2(2(R', { kind: 'repeat', count: 2 }],
  ['R'.repeat(40), { kind: 'move', direction: 'up' }],
])('canAppendBlock refuses to extend %s with %j', (text, block) => {
  expect(canAppendBlock(parseProgram(text), block)).toBe(false);
});

test('a hint replaces the program from its first wrong block', () => {
  expect(extendWithHint(parseProgram('RLL'), parseProgram('RUUR'))).toEqual(parseProgram('RU'));
});
