import { runProgram } from '@/interpreter';

import { BODY_LINE, createProgram } from './createProgram';

/** Compiling is slow under a loaded test runner, and these tests are not about time. */
const LONG_TIMEOUT = { timeoutMs: 60_000 };

function listNumbers(count) {
  return Array.from({ length: count }, (_, index) => index);
}

function runBody(body, stdin = '') {
  const { stdout, error } = runProgram(createProgram(body), stdin, LONG_TIMEOUT);
  return error ?? stdout;
}

test('an else-if chain of 300 branches reaches its last branch', () => {
  const branches = listNumbers(300).map(index => `if (n == ${index}) cout << ${index};`);
  expect(runBody(`int n; cin >> n; ${branches.join('\nelse ')}`, '299')).toBe('299');
});

test('a cout chain of 2,000 items prints them in order', () => {
  const numbers = listNumbers(2000);
  expect(runBody(`cout << ${numbers.join(' << ')};`)).toBe(numbers.join(''));
});

test('a long cin chain still yields the stream', () => {
  const body = `int n = 0; if (!(cin${' >> n'.repeat(100)})) cout << "end after " << n;`;
  expect(runBody(body, listNumbers(99).join(' '))).toBe('end after 98');
});

test('a chain of 1,000 || operands stops at the first true one', () => {
  const operands = listNumbers(1000).map(() => '++n == 700');
  expect(runBody(`int n = 0; ${operands.join(' || ')}; cout << n;`)).toBe('700');
});

test('a chain of 1,000 comma operands yields the last', () => {
  expect(runBody(`int n = 0; cout << (${'n++, '.repeat(1000)}n);`)).toBe('1000');
});

test('a table of 10,000 elements keeps its last value', () => {
  expect(runBody(`int table[] = {${listNumbers(10_000)}}; cout << table[9999];`)).toBe('9999');
});

test('a sum of 1,000 terms is refused with its operator and line', () => {
  expect(runBody(`int n = 1; cout << n${' + n'.repeat(1000)};`)).toMatchObject({
    kind: 'compile',
    line: BODY_LINE,
    message: expect.stringContaining('too many `+`'),
  });
});
