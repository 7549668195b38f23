import { runProgram } from '@/interpreter';

import { BODY_LINE, createProgram } from './createProgram';

const SOURCE = createProgram(
  '    string name; getline(cin, name);\n    cout << GREETING << name << name.size();',
  '#define GREETING \\\n    "你好，"'
);
const STDIN = '小明\n';
const EXPECTED_STDOUT = '你好，小明6';

const TEXT_VARIANTS = [
  ['Unix line endings', text => text],
  ['a BOM', text => `\ufeff${text}`],
  ['CRLF', text => text.replaceAll('\n', '\r\n')],
  ['tabs', text => text.replaceAll('    ', '\t')],
  ['no final newline', text => text.trimEnd()],
];

describe.each(TEXT_VARIANTS)('text with %s', (_name, convertText) => {
  test('runs as source', () => {
    expect(runProgram(convertText(SOURCE), STDIN).stdout).toBe(EXPECTED_STDOUT);
  });

  test('is read as stdin', () => {
    expect(runProgram(SOURCE, convertText(STDIN)).stdout).toBe(EXPECTED_STDOUT);
  });

  test('keeps the line number of an error', () => {
    const source = convertText(createProgram('    /* 注释\n */ missing = 1;'));
    expect(runProgram(source, '').error).toMatchObject({ kind: 'compile', line: BODY_LINE + 1 });
  });
});

test('full-width punctuation is accepted in comments and strings', () => {
  const source = createProgram('cout << "“好”；（😀）"; // 输出；“结果”');
  expect(runProgram(source, '').stdout).toBe('“好”；（😀）');
});

test('Chinese identifiers are accepted', () => {
  expect(runProgram(createProgram('int 总数 = 3; cout << 总数;'), '').stdout).toBe('3');
});

test('empty source is a compile error', () => {
  expect(runProgram('', '').error?.kind).toBe('compile');
});

test('freopen keeps stdin and stdout on the input box and output pane', () => {
  const body =
    'freopen("a.in", "r", stdin); freopen("a.out", "w", stdout); int n; cin >> n; cout << n;';
  expect(runProgram(createProgram(body), '7').stdout).toBe('7');
});

test.each(['#define\u00a0N 5', '#\u00a0define N 5'])(
  'a no-break space in %j is reported with its replacement',
  directive => {
    const { error } = runProgram(`${directive}\nint main() {}`, '');
    expect(error).toMatchObject({ kind: 'compile', line: 1, fix: { from: '\u00a0', to: ' ' } });
  }
);

test.each([
  ['\u2009', ' '],
  ['\u200e', ''],
  ['\u2060', ''],
])('the invisible character %j is reported with the replacement %j', (from, to) => {
  const { error } = runProgram(createProgram(`int ${from}count;`), '');
  expect(error).toMatchObject({ kind: 'compile', line: BODY_LINE, fix: { from, to } });
});
