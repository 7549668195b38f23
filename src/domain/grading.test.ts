import { computeScore, gradeAnswer } from './grading';

describe('gradeAnswer', () => {
  test('compares a choice exactly', () => {
    expect(gradeAnswer({ type: 'choice', answer: 'B' }, 'B')).toBe(true);
    expect(gradeAnswer({ type: 'choice', answer: 'B' }, 'b')).toBe(false);
  });

  test.each([
    ['surrounding whitespace', '  cout << "3"; \r\n'],
    ['internal whitespace', 'cout \t <<   "3";'],
    ['a byte order mark', '\uFEFFcout << "3";'],
    ['curly quotes', 'cout << “3”;'],
    ['full-width characters', 'cout\u3000＜＜ "３"；'],
  ])('accepts a blank answer with %s', (_, answer) => {
    expect(gradeAnswer({ type: 'blank', answer: 'cout << "3";' }, answer)).toBe(true);
  });

  test.each(['A B', 'ab'])('rejects %s for the blank key "a b"', answer => {
    expect(gradeAnswer({ type: 'blank', answer: 'a b' }, answer)).toBe(false);
  });
});

test('computeScore rounds the share of points earned', () => {
  const results = [
    { points: 2, isCorrect: true },
    { points: 1, isCorrect: false },
  ];
  expect(computeScore(results)).toBe(67);
});
