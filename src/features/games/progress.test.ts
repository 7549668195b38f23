import { countStars, getLevelStatuses } from './progress';

const createWin = (level, gameId = 'bug-hunt') => ({ gameId, level, stars: 2, bestTimeSec: 30 });

function listOpenLevels(progress) {
  return getLevelStatuses(progress, 'bug-hunt')
    .filter(status => !status.isLocked)
    .map(status => status.levelNumber);
}

test('only level 1 is open without progress', () => {
  expect(listOpenLevels([])).toEqual([1]);
});

test('a win opens the next level', () => {
  expect(listOpenLevels([createWin(1), createWin(2)])).toEqual([1, 2, 3]);
});

test('a win in another game opens nothing', () => {
  expect(listOpenLevels([createWin(1, 'card-pairs')])).toEqual([1]);
});

test('countStars skips a row whose level does not exist', () => {
  expect(countStars(getLevelStatuses([createWin(1), createWin(99)], 'bug-hunt'))).toBe(2);
});
