import { runProgram } from '@/interpreter';
import { MAX_INPUT_LENGTH, MAX_NESTING_DEPTH, MAX_SOURCE_LENGTH } from '@/interpreter/limits';

import { BODY_LINE, createProgram, DECLARATION_LINE } from './createProgram';

const SHORT_TIMEOUT = { timeoutMs: 50 };
/** Long enough that only the limit under test can end the run. */
const LONG_TIMEOUT = { timeoutMs: 60_000 };

const ENDLESS_PROGRAMS = [
  ['an empty while loop', 'while (true) {}', ''],
  ['an empty for loop', 'for (;;);', ''],
  ['a do-while loop with continue', 'do { continue; } while (1);', ''],
  ['a counted loop', 'for (long long i = 0; i < 1000000000000000LL; i++) {}', ''],
  ['nested counted loops', 'for (int i = 0; i < 2e9; i++) for (int j = 0; j < 9999; j++) {}', ''],
  ['a counter that the body resets', 'for (int i = 0; i < 10; i++) i = 0;', ''],
  ['branching recursion', 'f(90);', 'int f(int n) { return n < 2 ? 1 : f(n - 1) + f(n - 2); }'],
  ['a loop inside catch-all', 'for (;;) try { for (;;) {} } catch (...) {}', ''],
  ['a comparator', 'int a[2] = {}; sort(a, a + 2, [](int, int) { for (;;) {} return true; });', ''],
  ['repeated large library calls', 'for (;;) reverse(a, a + 5000000);', 'int a[5000000];'],
  ['repeated wide output fields', 'for (;;) cout << setw(2000000000) << 1;', ''],
  ['a global initializer', '', 'int spin() { for (;;) {} } int value = spin();'],
  ['a destructor', 'Spinner spinner;', 'struct Spinner { ~Spinner() { for (;;) {} } };'],
];

describe('time', () => {
  test.each(ENDLESS_PROGRAMS)('the deadline stops %s', (_name, body, declarations) => {
    const { error } = runProgram(createProgram(body, declarations), '', SHORT_TIMEOUT);
    expect(error?.kind).toBe('timeLimit');
  });

  test.each(ENDLESS_PROGRAMS)('isCancelled stops %s', (_name, body, declarations) => {
    let pollCount = 0;
    const options = { ...LONG_TIMEOUT, isCancelled: () => ++pollCount > 20 };
    expect(runProgram(createProgram(body, declarations), '', options).error?.kind).toBe(
      'cancelled'
    );
  });

  test('a time limit keeps stdout and names the line of the loop', () => {
    const result = runProgram(createProgram('cout << "start";\nwhile (true) {}'), '', {
      timeoutMs: 500,
    });
    expect(result).toMatchObject({
      stdout: 'start',
      error: { kind: 'timeLimit', line: BODY_LINE + 1 },
    });
  });

  test('exponential macro expansion ends with an error', () => {
    const macros = Array.from(
      { length: 60 },
      (_, index) => `#define M${index + 1} M${index} M${index}`
    );
    const { error } = runProgram(createProgram('M60', `#define M0\n${macros.join('\n')}`), '');
    expect(['compile', 'unsupported', 'timeLimit']).toContain(error?.kind);
  });
});

describe('memory', () => {
  test.each([
    ['a global array', 'a[0] = 1;', 'int a[20000000];'],
    ['a matrix', 'a[0][0] = 1;', 'long long a[100000][100000];'],
    ['a variable-length array', 'int n = 1000000000; int a[n]; a[0] = 1;', ''],
    ['a vector', 'vector<int> v(1000000000);', ''],
    ['nested vectors', 'vector<vector<int>> v(10000, vector<int>(10000));', ''],
    ['a doubling string', 'string s = "x"; for (;;) s += s;', ''],
    ['leaked allocations', 'for (;;) new int[100000];', ''],
    ['a growing queue', 'queue<long long> q; for (;;) q.push(1);', ''],
    ['a growing set', 'set<int> s; for (int i = 0; ; i++) s.insert(i);', ''],
  ])('%s past 64 MB is a memory limit', (_name, body, declarations) => {
    const { error } = runProgram(createProgram(body, declarations), '', LONG_TIMEOUT);
    expect(error?.kind).toBe('memoryLimit');
  });

  test.each([
    [
      'distinct values past 2^53',
      'for (int i = 0; i < 7e6; i++) a[i] = (1LL << 60) + i;',
      'long long a[7000000];',
    ],
    ['pointers', 'for (int i = 0; i < 7e6; i++) a[i] = b + i % 2;', 'int *a[7000000], b[2];'],
    ['structs', 'for (int i = 0; i < 7e6; i++) a[i].x = i;', 'struct P { int x, y; } a[7000000];'],
  ])('seven million %s are too many for the host', (_name, body, declarations) => {
    const { error } = runProgram(createProgram(body, declarations), '', LONG_TIMEOUT);
    expect(error).toMatchObject({
      kind: 'memoryLimit',
      message: expect.stringContaining('separate values'),
    });
  });

  test.each([
    [
      'a table that shares one value past 2^53',
      'memset(a, 0x3f, sizeof a); for (int i = 0; i < 5e6; i++) if (a[i] + i < 0) a[i] = 0;',
      'long long a[5000000];',
    ],
    [
      'a vector of two million structs',
      'vector<P> v; for (int i = 0; i < 2e6; i++) v.push_back({i, i});',
      'struct P { int x, y; };',
    ],
    ['a 60 MB array', 'a[14999999] = 1;', 'int a[15000000];'],
    ['60 MB of bool', 'a[59999999] = 1;', 'bool a[60000000];'],
    ['two million small structs', 'a[1999999].y = 1;', 'struct P { int x, y; } a[2000000];'],
    ['vectors that leave scope', 'for (int i = 0; i < 20; i++) { vector<int> v(2000000); }', ''],
    ['arrays freed by delete', 'for (int i = 0; i < 20; i++) delete[] new int[2000000];', ''],
    [
      'a reassigned vector',
      'vector<int> v; for (int i = 0; i < 20; i++) v = vector<int>(2000000);',
      '',
    ],
    [
      'locals freed by an exception',
      'for (int i = 0; i < 20; i++) try { vector<int> v(2000000); throw 1; } catch (int) {}',
      '',
    ],
  ])('a program with %s stays within the limit', (_name, body, declarations) => {
    expect(runProgram(createProgram(body, declarations), '', LONG_TIMEOUT).error).toBeUndefined();
  });
});

describe('output', () => {
  test.each([
    [10_000, false],
    [10_001, true],
  ])('printing %i lines sets isTruncated to %p', (lineCount, isTruncated) => {
    const source = createProgram(`for (int i = 0; i < ${lineCount}; i++) puts("x");`);
    expect(runProgram(source, '', LONG_TIMEOUT)).toMatchObject({
      stdout: 'x\n'.repeat(10_000),
      isTruncated,
    });
  });

  test('one long line is truncated at 1 MB', () => {
    const result = runProgram(createProgram(`cout << string(2000000, 'x');`), '', LONG_TIMEOUT);
    expect([result.stdout.length, result.isTruncated]).toEqual([1024 * 1024, true]);
  });
});

describe('recursion', () => {
  test.each([
    ['direct', 'cout << f(100000);', 'int f(int n) { return n ? f(n - 1) + 1 : 0; }'],
    [
      'mutual',
      'cout << f(100000);',
      'int g(int); int f(int n) { return n ? g(n - 1) + 1 : 0; } int g(int n) { return n ? f(n - 1) + 1 : 0; }',
    ],
    [
      'lambda',
      'function<int(int)> f = [&](int n) { return n ? f(n - 1) + 1 : 0; }; cout << f(100000);',
      '',
    ],
    [
      'method',
      'cout << S().f(100000);',
      'struct S { int f(int n) { return n ? f(n - 1) + 1 : 0; } };',
    ],
    [
      'virtual method',
      'D d; d.next = &d; cout << d.f(100000);',
      'struct B { B *next; virtual int f(int) = 0; }; struct D : B { int f(int n) { return n ? next->f(n - 1) + 1 : 0; } };',
    ],
    [
      'destructor',
      'N *head = 0; for (int i = 0; i < 100000; i++) head = new N{head}; delete head; cout << total;',
      'int total; struct N { N *next; ~N() { total++; delete next; } };',
    ],
    [
      'range-for',
      'for (int i = 0; i < 100000; i++) g[i].push_back(i + 1); visit(0); cout << last;',
      'vector<int> g[100001]; int last; void visit(int u) { last = u; for (int v : g[u]) visit(v); }',
    ],
    [
      'throwing',
      'try { f(0); } catch (int n) { cout << n; }',
      'void f(int n) { if (n == 100000) throw n; f(n + 1); }',
    ],
  ])('%s recursion reaches depth 100,000', (_name, body, declarations) => {
    const { stdout, error } = runProgram(createProgram(body, declarations), '', LONG_TIMEOUT);
    expect({ stdout, error }).toEqual({ stdout: '100000', error: undefined });
  });

  test('deep recursion stays within the 5,000 host frames of a phone', () => {
    const { stackTraceLimit } = Error;
    const frameCounts = [];
    const isCancelled = () => frameCounts.push(new Error().stack.split('\n').length) < 0;
    const declarations = 'int f(int n) { for (int i = 0; i < 200; i++); return n ? f(n - 1) : 0; }';
    Error.stackTraceLimit = Infinity;
    runProgram(createProgram('f(8000);', declarations), '', { ...LONG_TIMEOUT, isCancelled });
    Error.stackTraceLimit = stackTraceLimit;
    expect(Math.max(...frameCounts)).toBeGreaterThan(1000);
    expect(Math.max(...frameCounts)).toBeLessThan(2500);
  });

  test('endless recursion is a runtime error on the line of the function', () => {
    const source = createProgram('f(1);', 'int f(int n) { return f(n + 1) + 1; }');
    const { error } = runProgram(source, '', LONG_TIMEOUT);
    expect(error).toMatchObject({ kind: 'runtime', line: DECLARATION_LINE });
  });
});

describe('size', () => {
  const depth = MAX_NESTING_DEPTH * 20;

  test.each([
    ['source past MAX_SOURCE_LENGTH', `cout << 1; //${'x'.repeat(MAX_SOURCE_LENGTH)}`, ''],
    ['stdin past MAX_INPUT_LENGTH', 'cout << 1;', ' '.repeat(MAX_INPUT_LENGTH + 1)],
    ['deeply nested parentheses', `cout << ${'('.repeat(depth)}1${')'.repeat(depth)};`, ''],
    ['deeply nested blocks', `${'{'.repeat(depth)}cout << 1;${'}'.repeat(depth)}`, ''],
    ['deeply nested unary operators', `cout << ${'!'.repeat(depth)}1;`, ''],
  ])('%s is refused before the run', (_name, body, stdin) => {
    const { stdout, error } = runProgram(createProgram(body), stdin);
    expect(stdout).toBe('');
    expect(['compile', 'unsupported', 'memoryLimit']).toContain(error?.kind);
  });

  test('a chain of 200 output operands runs', () => {
    expect(runProgram(createProgram(`cout${' << 1'.repeat(200)};`), '').stdout).toBe(
      '1'.repeat(200)
    );
  });
});

test.each([
  ['globals', 'cout << ++total;', 'int total;'],
  ['static locals', 'static int total; cout << ++total;', ''],
  ['stream flags', 'cout << 255 << hex;', ''],
  ['the rand state', 'cout << rand();', ''],
  ['files', 'cout << ifstream("a.txt").is_open(); ofstream out("a.txt"); out << 1;', ''],
])('a second run does not inherit %s', (_name, body, declarations) => {
  const source = createProgram(body, declarations);
  const firstResult = runProgram(source, '');
  expect(firstResult.error).toBeUndefined();
  expect(runProgram(source, '')).toEqual(firstResult);
});
