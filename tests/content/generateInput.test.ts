import { generateInput } from '../../scripts/content/programs/generateInput';

function generateRows(template) {
  return generateInput(template, 'seed')
    .split('\n')
    .map(line => line.split(' ').map(Number));
}

test('generateInput returns the sequence that committed expected outputs depend on', () => {
  expect(generateInput('3\n{ints 3 1 1000}\n', 'seed')).toMatchInlineSnapshot(`
   "3
   997 695 929
   "
  `);
});

test('generateInput returns different values for different seeds', () => {
  expect(generateInput('{ints 9 1 99}', 'a')).not.toBe(generateInput('{ints 9 1 99}', 'b'));
});

test('ints includes both bounds and nothing outside them', () => {
  expect(new Set(generateRows('{ints 200 -1 1}')[0])).toEqual(new Set([-1, 0, 1]));
});

test('ints is exact beyond 2^53', () => {
  const value = '999999999999999999';
  expect(generateInput(`{ints 1 ${value} ${value}}`, 'seed')).toBe(value);
});

test('sorted orders numerically', () => {
  const [values] = generateRows('{sorted 50 -20 200}');
  expect(values).toEqual(values.toSorted((left, right) => left - right));
});

test('permutation shuffles 1 to n', () => {
  const [values] = generateRows('{permutation 9}');
  expect(values.join('')).not.toBe('123456789');
  expect(values.toSorted().join('')).toBe('123456789');
});

test.each([
  ['{rows 2 1..1 -5..-5}', '1 -5\n1 -5'],
  ['{matrix 2 3 7 7}', '7 7 7\n7 7 7'],
  ['{word 3 x}', 'xxx'],
  ['{grid 2 3 #}', '###\n###'],
  ['{tree 2 9 9}', '1 2 9'],
  ['{[()]}', '{[()]}'],
])('generateInput expands %s', (template, expected) => {
  expect(generateInput(template, 'seed')).toBe(expected);
});

test('intervals yields every pair with a < b and no other', () => {
  const lines = generateInput('{intervals 100 1 3}', 'seed').split('\n');
  expect(new Set(lines)).toEqual(new Set(['1 2', '1 3', '2 3']));
});

test('tree gives each vertex after the root one earlier parent', () => {
  const edges = generateRows('{tree 8}');
  expect(edges.map(([, child]) => child)).toEqual([2, 3, 4, 5, 6, 7, 8]);
  expect(edges.every(([parent, child]) => parent >= 1 && parent < child)).toBe(true);
});

test('graph has no repeated edge or self-loop', () => {
  const lines = generateInput('{graph 4 6}', 'seed').split('\n');
  expect(lines.sort()).toEqual(['1 2', '1 3', '1 4', '2 3', '2 4', '3 4']);
});

test('graph connects every vertex to a lower-numbered one', () => {
  expect(new Set(generateRows('{graph 30 31}').map(([, vertex]) => vertex)).size).toBe(29);
});

test.each([
  ['{numbers 3 1 9}', 'unknown placeholder'],
  ['{ints 3 1}', 'needs 3 arguments'],
  ['{ints 3 1 1e9}', 'argument 1e9 is not an integer'],
  ['{ints 3 9 1}', 'low 9 is greater than high 1'],
  ['{ints 1000000000 1 9}', 'count 1000000000 is outside'],
  ['{graph 3 4}', 'no connected simple graph'],
])('generateInput rejects %s', (template, message) => {
  expect(() => generateInput(template, 'seed')).toThrow(message);
});
