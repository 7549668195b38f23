import { traceProgram } from '@/interpreter';

import { CHUNK_STEP_COUNT, decodeTrace, encodeTrace } from './traceTransfer';

const traceBody = body =>
  traceProgram(`#include <bits/stdc++.h>\nusing namespace std;\nint main() {\n${body}\n}`, '');

const LOOP = `string text = "你好\\n";
for (int i = 0; i < ${CHUNK_STEP_COUNT}; i++) {
  text += 'a';
  cout << text << endl;
}`;

test('decodeTrace restores every step of a trace that has several chunks', () => {
  const result = traceBody(LOOP);

  const { stepCount, getStep } = decodeTrace(encodeTrace(result));

  expect(stepCount).toBeGreaterThan(2 * CHUNK_STEP_COUNT);
  expect(Array.from({ length: stepCount }, (_, index) => getStep(index))).toEqual(result.steps);
});

test('decodeTrace restores output that contains line breaks', () => {
  expect(decodeTrace(encodeTrace(traceBody('cout << "a\\nb\\n";'))).stdout).toBe('a\nb\n');
});

test('getStep decodes a chunk only once', () => {
  const { getStep } = decodeTrace(encodeTrace(traceBody(LOOP)));

  expect(getStep(CHUNK_STEP_COUNT)).toBe(getStep(CHUNK_STEP_COUNT));
});

test('firstOverflowIndex is the index of the first step that overflows', () => {
  const result = traceBody('int a = 2147483647, b;\nb = a + 1;\nb = a + 2;');

  const { firstOverflowIndex, getStep } = decodeTrace(encodeTrace(result));

  expect(getStep(firstOverflowIndex).overflowNote).toContain('2147483647 + 1');
});

test('firstOverflowIndex is -1 when no step overflows', () => {
  expect(decodeTrace(encodeTrace(traceBody(LOOP))).firstOverflowIndex).toBe(-1);
});
