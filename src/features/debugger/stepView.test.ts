import { traceProgram } from '@/interpreter';
import { CHUNK_STEP_COUNT, decodeTrace, encodeTrace } from '@/services/traceTransfer';

import { createStepView } from './stepView';

/** Traces `body` as the body of `main`, with `declarations` before it. */
function traceBody(body, declarations = '') {
  const source = `#include <bits/stdc++.h>\nusing namespace std;\n${declarations}\nint main() {\n${body}\n}`;
  const trace = traceProgram(source, '');
  expect(trace.error).toBeUndefined();
  const getLine = text => source.split('\n').findIndex(line => line.includes(text)) + 1;
  /** The view after the last step on the line that contains `text`. */
  const viewAfter = (text, callId) =>
    createStepView(
      decodeTrace(encodeTrace(trace)),
      trace.steps.findLastIndex(step => step.line === getLine(text)),
      callId
    );
  return { trace, viewAfter };
}

const getTexts = cells => cells.map(cell => cell.text);
const getChangedNames = cells => cells.filter(cell => cell.isChanged).map(cell => cell.name);

test('only the variable that a step assigns is marked as changed', () => {
  const { viewAfter } = traceBody('int a = 1, b = 2;\nb = 5;');

  expect(getChangedNames(viewAfter('b = 5').locals)).toEqual(['b']);
});

test('an unassigned variable shows a question mark', () => {
  const { viewAfter } = traceBody('int a;\nint b = 1;');

  expect(getTexts(viewAfter('int b').locals)).toEqual(['?', '1']);
});

test('only the array element that a step assigns is marked as changed', () => {
  const { viewAfter } = traceBody('int a[3] = {1, 2, 3};\na[1] = 7;');

  expect(getChangedNames(viewAfter('a[1] = 7').locals[0].cells)).toEqual(['a[1]']);
});

test('a string has one cell for each character', () => {
  const { viewAfter } = traceBody('string s = "cat";');

  expect(getTexts(viewAfter('string s').locals[0].cells)).toEqual(['c', 'a', 't']);
});

test('a 2D array is a grid with its changed cell marked', () => {
  const { viewAfter } = traceBody('int g[2][3] = {};\ng[1][2] = 4;');

  expect(getChangedNames(viewAfter('g[1][2] = 4').locals[0].rows.flat())).toEqual(['g[1][2]']);
});

test('a struct marks its changed field', () => {
  const { viewAfter } = traceBody('P p = {1, 2};\np.y++;', 'struct P { int x, y; };');

  expect(getChangedNames(viewAfter('p.y++').locals[0].children)).toEqual(['p.y']);
});

test('a pop does not mark the elements that stay in a queue', () => {
  const { viewAfter } = traceBody('queue<int> q;\nq.push(1); q.push(2); q.push(3);\nq.pop();');

  expect(viewAfter('q.pop').locals[0].cells).toMatchObject([
    { text: '2', label: 'front', isChanged: false },
    { text: '3', label: 'back', isChanged: false },
  ]);
});

test('a map marks a new entry by its key, not its position', () => {
  const { viewAfter } = traceBody('map<int, int> m;\nm[5] = 1;\nm[2] = 9;');

  expect(getChangedNames(viewAfter('m[2]').locals[0].cells)).toEqual(['m[2]']);
});

test('a pointer shows the name and value of its target', () => {
  const { viewAfter } = traceBody('int x = 3;\nint *p = &x, *q = nullptr;');

  expect(getTexts(viewAfter('int *p').locals)).toEqual(['3', '→ x = 3', 'nullptr']);
});

test('a million-element array says that only its first elements are shown', () => {
  const { viewAfter } = traceBody('big[0] = 1;', 'int big[1000000];');

  expect(viewAfter('big[0] = 1').globals[0].note).toMatch(/^first \d{1,3} of 1,000,000$/);
});

test('a selected caller shows its own variables', () => {
  const { trace, viewAfter } = traceBody(
    'int outer = 1;\nf(2);',
    'void f(int inner) {\ninner++;\n}'
  );
  const mainCallId = trace.steps.at(-1).frames[0].callId;

  expect(viewAfter('inner++').locals[0].name).toBe('inner');
  expect(viewAfter('inner++', mainCallId).locals[0].name).toBe('outer');
});

test('the output holds only what has been printed so far', () => {
  const { viewAfter } = traceBody('cout << "你好";\ncout << "later";');

  expect(viewAfter('你好')).toMatchObject({ output: '你好', isOutputCut: false });
});

test('long output is cut to its last lines', () => {
  const { viewAfter } = traceBody('for (int i = 0; i < 50; i++)\ncout << i << endl;');

  expect(viewAfter('cout << i')).toMatchObject({
    output: expect.stringMatching(/^39\n[\d\n]*49\n$/),
    isOutputCut: true,
  });
});

test('the first step of a chunk marks only the variable that it assigns', () => {
  const { trace } = traceBody(`int a[2] = {1, 2}, b = 0;\n${'b++;\n'.repeat(CHUNK_STEP_COUNT)}`);

  const { locals } = createStepView(decodeTrace(encodeTrace(trace)), CHUNK_STEP_COUNT);

  expect(getChangedNames([...locals[0].cells, locals[1]])).toEqual(['b']);
});
