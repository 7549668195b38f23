import { filterMistakes, pickReviewBatch } from './mistakeFilter';

const mistakes = [
  { itemId: 'output-first-program.q1', source: 'quiz', state: 'active' },
  { itemId: 'loops-for.q1', source: 'exercise', state: 'active' },
  { itemId: 'loops-for.q2', source: 'exercise', state: 'mastered' },
];

test('filterMistakes keeps the chosen source', () => {
  expect(filterMistakes(mistakes, { state: 'active', source: 'quiz' })).toEqual([mistakes[0]]);
});

test('filterMistakes keeps the chosen topic', () => {
  expect(filterMistakes(mistakes, { state: 'active', topicId: 'loops' })).toEqual([mistakes[1]]);
});

test('pickReviewBatch takes the ten least recently reviewed', () => {
  const reviewTimes = [11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, null];
  const batch = pickReviewBatch(
    reviewTimes.map(lastReviewedAt => ({ lastReviewedAt, addedAt: 0 }))
  );
  expect(batch.map(mistake => mistake.lastReviewedAt)).toEqual([null, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
});
