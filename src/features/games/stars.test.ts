import { computeStars, formatLimit } from './stars';

const rule = {
  costName: { singular: 'guess', plural: 'guesses' },
  threeStarLimit: 4,
  twoStarLimit: 7,
};

test.each([
  [4, 3],
  [5, 2],
  [7, 2],
  [8, 1],
])('computeStars gives cost %i a star count of %i', (cost, expectedStars) => {
  expect(computeStars(rule, cost, false)).toBe(expectedStars);
});

test('a hint caps the stars at two', () => {
  expect(computeStars(rule, 0, true)).toBe(2);
});

test('a hint does not raise one star', () => {
  expect(computeStars(rule, 8, true)).toBe(1);
});

test.each([
  [0, 'No guesses'],
  [4, '4 guesses or fewer'],
])('formatLimit formats %i as "%s"', (limit, expectedText) => {
  expect(formatLimit(rule, limit)).toBe(expectedText);
});
