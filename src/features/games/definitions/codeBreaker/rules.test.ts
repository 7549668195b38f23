import { createRange } from '@/domain/range';

import { createSeeds, listLevelCases } from '../../../../../tests/games/levelCases';
import { LEVELS } from './levels';
import { createSecret, getStarRule, scoreGuess } from './rules';

/** How many of the remaining candidates the solver compares for each guess. */
const SAMPLE_SIZE = 12;

function listSecrets({ codeLength, shapeCount, hasRepeats }) {
  const extendCodes = codes =>
    codes.flatMap(code => createRange(shapeCount).map(shape => [...code, shape]));
  return createRange(codeLength)
    .reduce(extendCodes, [[]])
    .filter(code => hasRepeats || new Set(code).size === codeLength);
}

/** The candidates other than `guess`, grouped by the feedback that they give to it. */
function partitionCandidates(candidates, guess) {
  const groups = Map.groupBy(
    candidates.filter(candidate => candidate !== guess),
    candidate => {
      const { exactCount, nearCount } = scoreGuess(candidate, guess);
      return 10 * exactCount + nearCount;
    }
  );
  return [...groups.values()];
}

/** The worst-case guess count when each guess is a candidate that splits the rest well. */
function countGuesses(candidates) {
  const stride = Math.ceil(candidates.length / SAMPLE_SIZE);
  const [groups] = candidates
    .filter((_, index) => index % stride === 0)
    .map(guess => partitionCandidates(candidates, guess))
    .sort((first, second) => second.length - first.length);
  return 1 + Math.max(0, ...groups.map(countGuesses));
}

describe.each(listLevelCases(LEVELS))('level %i', (_, level) => {
  const secrets = listSecrets(level);

  test('the solver finds every possible secret within the three-star limit', () => {
    expect(countGuesses(secrets)).toBeLessThanOrEqual(getStarRule(level).threeStarLimit);
  });

  test('createSecret draws only possible secrets', () => {
    const possibleSecrets = new Set(secrets.map(String));
    const drawnSecrets = createSeeds(50).map(seed => String(createSecret(level, seed)));
    expect(drawnSecrets.filter(secret => !possibleSecrets.has(secret))).toEqual([]);
  });
});

test.each([
  [[0, 1, 2], [0, 1, 2], 3, 0],
  [[0, 1, 2], [1, 2, 0], 0, 3],
  [[0, 1, 2], [1, 1, 1], 1, 0],
  [[0, 0, 1], [1, 0, 0], 1, 2],
  [[0, 1, 2], [3, 0, 0], 0, 1],
])('secret %j scores guess %j as %i exact and %i near', (secret, guess, exactCount, nearCount) => {
  expect(scoreGuess(secret, guess)).toEqual({ exactCount, nearCount });
});
