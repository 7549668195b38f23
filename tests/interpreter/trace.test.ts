import { runProgram, traceProgram } from '@/interpreter';
import { MAX_TRACE_STEP_COUNT } from '@/interpreter/limits';

import { loadPrograms } from '../../scripts/interpreter/corpus';
import { BODY_LINE, createProgram, DECLARATION_LINE } from './createProgram';

const LONG_TIMEOUT = { timeoutMs: 60_000 };
const UNASSIGNED = { kind: 'unassigned' };

function createScalar(value) {
  return { kind: 'scalar', text: String(value) };
}

function trace(body, declarations = '') {
  return traceProgram(createProgram(body, declarations), '', LONG_TIMEOUT);
}

function findVariable({ frames, globals }, name) {
  return [...frames.at(-1).variables, ...globals].find(variable => variable.name === name);
}

function getFinalValue(name, body, declarations = '') {
  return findVariable(trace(body, declarations).steps.at(-1), name).value;
}

describe('steps', () => {
  test('each statement and condition is a step on its line', () => {
    const { steps } = trace('int a = 1, b = 2;\nif (a > b)\na = b;\nelse\nb = a;');
    expect(steps.slice(0, 3).map(({ line }) => line - BODY_LINE)).toEqual([0, 1, 4]);
  });

  test('stdoutLength counts characters, not bytes', () => {
    const { steps, stdout } = trace('cout << "你";\ncout << "好!";');
    const outputs = steps.slice(0, 2).map(({ stdoutLength }) => stdout.slice(0, stdoutLength));
    expect(outputs).toEqual(['你', '你好!']);
  });

  test('a recursive call has its own frame and variables', () => {
    const { steps } = trace('f(2);', 'void f(int n) { if (n > 0) f(n - 1); }');
    const { frames } = steps.find(({ callDepth }) => callDepth === 4);
    expect(frames.map(({ variables }) => variables[0]?.value.text)).toEqual([
      undefined,
      '2',
      '1',
      '0',
    ]);
    expect(frames.map(({ line }) => line)).toEqual([
      BODY_LINE,
      DECLARATION_LINE,
      DECLARATION_LINE,
      DECLARATION_LINE,
    ]);
  });

  test('a variable is gone once its scope ends', () => {
    const { steps } = trace('{ int inner = 1; }\nint outer = 2;');
    expect(steps.at(-1).frames[0].variables.map(({ name }) => name)).toEqual(['outer']);
  });

  test('the step that overflows an int has a note', () => {
    const { steps } = trace('int a = 2000000000;\na += a;\na = 1;');
    expect(steps.filter(step => step.overflowNote).map(({ line }) => line)).toEqual([
      BODY_LINE + 1,
    ]);
  });

  test('a runtime error ends the trace on the failing line, inside the call', () => {
    const { steps, error } = trace('divide(0);', 'int divide(int d) { return 1 / d; }');
    expect(error.kind).toBe('runtime');
    expect(steps.at(-1)).toMatchObject({ line: DECLARATION_LINE, callDepth: 2 });
  });

  test('a compile error gives no steps', () => {
    expect(trace('missing = 1;').steps).toEqual([]);
  });

  test('a long run is capped but still finishes', () => {
    const result = trace('int total = 0; for (int i = 0; i < 9000; i++) total++; cout << total;');
    expect([result.steps.length, result.isTraceCapped, result.stdout]).toEqual([
      MAX_TRACE_STEP_COUNT,
      true,
      '9000',
    ]);
  });

  test('an unchanged value is shared with the previous step', () => {
    const { steps } = trace('int a[3] = {1, 2, 3};\nint b = 0;');
    expect(findVariable(steps[1], 'a')).toBe(findVariable(steps[0], 'a'));
  });
});

describe('values', () => {
  test.each(['int', 'double', 'char', 'int*'])(
    'a local %s without a value is unassigned',
    typeName => {
      expect(getFinalValue('x', `${typeName} x;`)).toEqual(UNASSIGNED);
    }
  );

  test('only the assigned cells of a local array have values', () => {
    expect(getFinalValue('a', 'int a[2]; a[1] = 0;').elements).toEqual([
      UNASSIGNED,
      createScalar(0),
    ]);
  });

  test('a million-element array keeps its length and few elements', () => {
    const { elements, length } = getFinalValue('a', 'a[0] = 1;', 'int a[1000000];');
    expect([elements.length, length]).toEqual([64, 1_000_000]);
  });

  test.each([
    ['a 2D array', 'int g[2][3] = {};'],
    ['a variable-length 2D array', 'int n = 2, m = 3; int g[n][m] = {};'],
    ['a nested vector', 'vector<vector<int>> g(2, vector<int>(3));'],
  ])('%s is a grid', (_name, declaration) => {
    const grid = getFinalValue('g', `${declaration} g[1][2] = 7;`);
    expect(grid).toMatchObject({ kind: 'grid', rowCount: 2, columnCount: 3 });
    expect(grid.rows[1][2]).toEqual(createScalar(7));
  });

  test('a string has one cell for each byte', () => {
    expect(getFinalValue('s', 'string s = "a\\n";').characters).toEqual(['a', '\\n']);
  });

  test('a struct lists its fields', () => {
    expect(getFinalValue('p', 'P p; p.x = 1;', 'struct P { int x, y; };').fields).toEqual([
      { name: 'x', value: createScalar(1) },
      { name: 'y', value: UNASSIGNED },
    ]);
  });

  test('a map lists its entries in key order', () => {
    const { entries } = getFinalValue('m', 'map<int, int> m; m[2] = 20; m[1] = 10;');
    expect(entries.map(({ key, value }) => `${key.text}:${value.text}`)).toEqual(['1:10', '2:20']);
  });

  test('a queue starts at its front', () => {
    const { elements } = getFinalValue('q', 'queue<int> q; q.push(1); q.push(2); q.pop();');
    expect(elements).toEqual([createScalar(2)]);
  });

  test('a reference shows the value that it refers to', () => {
    expect(getFinalValue('r', 'int x = 1; int& r = x; x = 5;')).toEqual(createScalar(5));
  });

  test.each([
    ['int x = 5; int* p = &x;', { state: 'valid', targetName: 'x', target: createScalar(5) }],
    ['int a[3] = {4, 5, 6}; int* p = a + 1;', { targetName: 'a[1]', target: createScalar(5) }],
    ['int* p = nullptr;', { state: 'null' }],
    ['int* p = new int; delete p;', { state: 'invalid' }],
  ])('the pointer in `%s` shows its target', (body, expected) => {
    expect(getFinalValue('p', body)).toMatchObject(expected);
  });

  test('a circular list ends at the nesting cap', () => {
    const head = getFinalValue(
      'head',
      'N* head = new N; head->next = head;',
      'struct N { N* next; };'
    );
    expect(JSON.stringify(head).match(/"valid"/g).length).toBeLessThan(10);
  });
});

test.each(loadPrograms())(
  'tracing $name gives the result of running it',
  ({ source, stdin = '' }) => {
    const {
      steps: _steps,
      isTraceCapped: _isCapped,
      ...result
    } = traceProgram(source, stdin, LONG_TIMEOUT);
    expect(result).toEqual(runProgram(source, stdin, LONG_TIMEOUT));
  }
);
