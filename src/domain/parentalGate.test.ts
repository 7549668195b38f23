import { createGateChallenge, isGateAnswerCorrect } from './parentalGate';
import { createRandom } from './random';

test('createGateChallenge stays outside the 12 times tables and avoids round numbers', () => {
  const random = createRandom('gate');
  for (let index = 0; index < 200; index++) {
    const [first] = createGateChallenge(random).factors;
    expect(first).toBeGreaterThan(12);
    expect(first % 10).not.toBe(0);
  }
});

test.each([
  ['102', true],
  [' 102 ', true],
  ['１０２', true],
  ['103', false],
  ['17*6', false],
  ['', false],
])('isGateAnswerCorrect grades "%s" for 17 × 6 as %s', (answer, expected) => {
  expect(isGateAnswerCorrect({ factors: [17, 6] }, answer)).toBe(expected);
});
