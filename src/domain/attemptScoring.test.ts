import { computeAttemptScore, estimatePartialCreditScore, getOutcome } from './attemptScoring';

const questionsEntry = { item: { points: 50 }, isCorrect: true, verdicts: null };

function createProgramEntry(passedCount) {
  const verdicts = Array.from({ length: 10 }, (_, index) =>
    index < passedCount ? 'passed' : 'wrongOutput'
  );
  return { item: { points: 25 }, isCorrect: passedCount === 10, verdicts };
}

test('a program that fails one test earns no points', () => {
  expect(computeAttemptScore([questionsEntry, createProgramEntry(10), createProgramEntry(9)])).toBe(
    75
  );
});

test('the estimate gives a failed program a share of its points per passed test', () => {
  const entries = [questionsEntry, createProgramEntry(10), createProgramEntry(4)];
  expect(estimatePartialCreditScore(entries)).toBe(85);
});

test('there is no estimate when each program passed every test or none', () => {
  const entries = [questionsEntry, createProgramEntry(10), createProgramEntry(0)];
  expect(estimatePartialCreditScore(entries)).toBeUndefined();
});

test.each([
  ['unanswered', { answer: '', isCorrect: null, isRevealed: false }],
  ['answered', { answer: 'A', isCorrect: null, isRevealed: false }],
  ['revealed', { answer: '', isCorrect: null, isRevealed: true }],
  ['correct', { answer: 'A', isCorrect: true, isRevealed: true }],
  ['wrong', { answer: 'A', isCorrect: false, isRevealed: false }],
])('getOutcome returns %s', (expectedOutcome, answer) => {
  expect(getOutcome(answer)).toBe(expectedOutcome);
});
