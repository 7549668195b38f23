import { applyRetry, applyWrongAnswer } from './mastery';

const wrongAnswer = { itemId: 'lesson.q1', source: 'quiz', sourceId: 'lesson', answer: 'A' };

function retryMistake(results) {
  return results.reduce(
    (mistake, isCorrect) => applyRetry(mistake, { answer: 'C', isCorrect }, 2),
    applyWrongAnswer(undefined, wrongAnswer, 1)
  );
}

test('two correct retries in a row master a mistake', () => {
  expect(retryMistake([true, true]).state).toBe('mastered');
});

test('a wrong retry resets consecutiveCorrectCount', () => {
  expect(retryMistake([true, false, true])).toMatchObject({
    state: 'active',
    consecutiveCorrectCount: 1,
  });
});

test('a wrong retry is counted and becomes the last answer', () => {
  expect(retryMistake([false])).toMatchObject({
    wrongCount: 2,
    lastAnswer: 'C',
    lastReviewedAt: 2,
  });
});

test('a wrong answer reactivates a mastered mistake', () => {
  expect(applyWrongAnswer(retryMistake([true, true]), wrongAnswer, 3)).toMatchObject({
    state: 'active',
    wrongCount: 2,
    consecutiveCorrectCount: 0,
    addedAt: 1,
  });
});
