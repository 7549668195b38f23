import { runProgram } from '@/interpreter';

import { loadDiagnosticCases } from '../../scripts/interpreter/corpus';
import { BODY_LINE, createProgram } from './createProgram';

function expectMentions({ message, hint = '' }, mentions) {
  for (const fragment of mentions) expect(`${message} ${hint}`).toContain(fragment);
}

describe.each(['compile', 'runtime'])('%s errors', kind => {
  test.each(loadDiagnosticCases(kind))('$name', ({ source, line, mentions }) => {
    const { error } = runProgram(source, '');
    expect(error).toMatchObject({ kind, line });
    expectMentions(error, mentions);
  });
});

describe('unsupported features', () => {
  test.each(loadDiagnosticCases('unsupported'))('$name', ({ source, line }) => {
    const { error } = runProgram(source, '');
    expect(error).toMatchObject({ kind: 'unsupported', line });
    expect(error.message).toContain("This feature isn't supported in the practice runner");
  });
});

describe('warnings', () => {
  test.each(loadDiagnosticCases('warning'))('$name', ({ source, line, mentions }) => {
    const { error, warnings } = runProgram(source, '1');
    expect(error).toBeUndefined();
    expect(warnings).toMatchObject([{ line }]);
    expectMentions(warnings[0], mentions);
  });

  test.each([
    ['a variable assigned by cin', 'int n; cin >> n; cout << n;'],
    ['a variable assigned by scanf', 'int n; scanf("%d", &n); cout << n;'],
    ['a variable assigned in both branches', 'int n; if (cin.get()) n = 1; else n = 2; cout << n;'],
    ['a parenthesised assignment in a condition', 'int c; while ((c = getchar()) != EOF) {}'],
    ['a search loop with an empty body', 'char s[] = "ab"; int i; for (i = 0; s[i]; i++);'],
    ['a loop that works in its step', 'int n = 0; for (int x = 25; x > 0; x /= 10, n++);'],
    ['a char passed to %d', `printf("%d", 'a');`],
  ])('%s gives no warning', (_name, body) => {
    const { error, warnings } = runProgram(createProgram(body), '1');
    expect(error).toBeUndefined();
    expect(warnings).toEqual([]);
  });
});

test('only the first compile error is reported', () => {
  const { error } = runProgram(createProgram('first = 1;\nsecond = 2;'), '');
  expect(error).toMatchObject({ kind: 'compile', line: BODY_LINE });
});

test('a program with a compile error does not start', () => {
  expect(runProgram(createProgram('cout << 1; missing = 2;'), '').stdout).toBe('');
});

test('stdout before a runtime error is kept', () => {
  const result = runProgram(createProgram('int zero = 0; cout << "before"; cout << 1 / zero;'), '');
  expect(result).toMatchObject({ stdout: 'before', error: { kind: 'runtime' } });
});

test.each([
  ['1', true],
  ['1 2', false],
])('reading two integers from %j sets isInputExhausted to %p', (stdin, isInputExhausted) => {
  const result = runProgram(createProgram('int a, b; cin >> a >> b;'), stdin);
  expect(result.isInputExhausted).toBe(isInputExhausted);
});
