import { compareOutputs } from './excerpts';

const getDifferingLine = excerpt => excerpt.lines.find(line => line.isDiffering);

test('compareOutputs ignores trailing whitespace and blank lines', () => {
  expect(compareOutputs('1\n2\n', '1 \n2\n\n').differingLine).toBeUndefined();
});

test('compareOutputs shows a difference far down a long output', () => {
  const { actual } = compareOutputs('1\n'.repeat(500), `${'1\n'.repeat(299)}2\n`);
  expect(getDifferingLine(actual)).toMatchObject({ number: 300, text: '2' });
});

test('compareOutputs shows a difference far along a long line', () => {
  const { expected } = compareOutputs(`${'1 '.repeat(500)}7`, `${'1 '.repeat(500)}8`);
  expect(getDifferingLine(expected).text).toMatch(/^…(1 ){10}7$/);
});

test('compareOutputs marks the expected line that the output lacks', () => {
  const { expected, actual } = compareOutputs('1\n2\n', '1\n');
  expect(getDifferingLine(expected)).toMatchObject({ number: 2, text: '2' });
  expect(getDifferingLine(actual)).toBeUndefined();
});
