import { areAllTestsPassed, findDifferingLineIndex, judgeProgram } from './judging';

describe('findDifferingLineIndex', () => {
  test.each([
    ['trailing spaces', '1 2 \n3\t\n'],
    ['trailing blank lines', '1 2\n3\n\n\n'],
    ['a missing final newline', '1 2\n3'],
    ['CRLF', '1 2\r\n3\r\n'],
  ])('ignores %s', (_, actual) => {
    expect(findDifferingLineIndex('1 2\n3\n', actual)).toBeUndefined();
  });

  test.each([
    ['a leading space', ' 1 2\n3\n', 0],
    ['a missing line', '1 2\n', 1],
    ['an extra line', '1 2\n3\n4\n', 2],
  ])('finds %s', (_, actual, expectedIndex) => {
    expect(findDifferingLineIndex('1 2\n3\n', actual)).toBe(expectedIndex);
  });
});

test.each([
  ['passed', { stdout: '1\n' }],
  ['wrongOutput', { stdout: '2\n' }],
  ['wrongOutput', { stdout: '1\n', isTruncated: true }],
  ['runtime', { stdout: '1\n', error: { kind: 'runtime' } }],
])('judgeProgram gives the verdict %s to the run %j', async (verdict, run) => {
  const [result] = await judgeProgram({ run: async () => run }, '', [{ input: '', expected: '1' }]);
  expect(result.verdict).toBe(verdict);
});

test('areAllTestsPassed is false when no test ran', () => {
  expect(areAllTestsPassed([])).toBe(false);
});
