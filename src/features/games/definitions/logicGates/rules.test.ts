import { createRange } from '@/domain/range';

import { listLevelCases } from '../../../../../tests/games/levelCases';
import { LEVELS } from './levels';
import {
  computeSignals,
  createState,
  findHintSwitch,
  flipSwitch,
  getStarRule,
  isWon,
} from './rules';

/** The state after each subset of the switches is flipped. */
function listStates(level) {
  return createRange(level.solution.length).reduce(
    (states, switchIndex) => states.flatMap(state => [state, flipSwitch(state, switchIndex)]),
    [createState(level)]
  );
}

describe.each(listLevelCases(LEVELS))('level %i', (_, level) => {
  test('the three-star limit is the fewest flips that win', () => {
    const flipCounts = listStates(level)
      .filter(state => isWon(level, state))
      .map(state => state.flipCount);
    expect(Math.min(...flipCounts)).toBe(getStarRule(level).threeStarLimit);
  });

  test('the lamps are not all lit at the start', () => {
    expect(isWon(level, createState(level))).toBe(false);
  });

  test('hints lead to a win from every setting', () => {
    const followHint = state =>
      isWon(level, state) ? state : flipSwitch(state, findHintSwitch(level, state));
    const finalStates = listStates(level).map(state => state.switches.reduce(followHint, state));
    expect(finalStates.filter(state => !isWon(level, state))).toEqual([]);
  });
});

test.each([
  ['AND', [false, false, false, true]],
  ['OR', [false, true, true, true]],
  ['XOR', [false, true, true, false]],
  ['NOT', [true, true, false, false]],
])('%s follows its truth table', (kind, expectedOutputs) => {
  const level = { layers: [[[kind, 0, 1]]], solution: '00' };
  const outputs = listStates(level).map(state => computeSignals(level, state.switches)[1][0]);
  expect(outputs).toEqual(expectedOutputs);
});
