import { ANIMATIONS } from '../groups';
import { createListField } from './fields';
import { sortListText } from './presets';

const { parseText } = createListField([1]);

function findErrors(id, texts) {
  const animation = ANIMATIONS.find(candidate => candidate.id === id);
  return animation.findErrors({ ...animation.defaultTexts, ...texts });
}

test.each([
  ['commas', '5,-3,1'],
  ['spaces and a trailing comma', ' 5  -3, 1, '],
  ['full-width characters', '５，－３\u3000１'],
  ['enumeration commas', '5、-3、1'],
  ['a typographic minus sign', '5 −3 1'],
  ['a BOM, a tab and CRLF', '\uFEFF5\t-3\r\n+1'],
])('a list accepts %s', (_description, text) => {
  expect(parseText(text)).toEqual([5, -3, 1]);
});

test.each([
  ['1, 100', '“100” is too big. Use −99 to 99.'],
  ['-100', '“-100” is too small. Use −99 to 99.'],
  ['1, 2.5', '“2.5” isn’t a whole number.'],
  ['1 三 2', '“三” isn’t a whole number.'],
  ['1e1', '“1e1” isn’t a whole number.'],
  ['9'.repeat(400), '“9999999999999999…” is too big. Use −99 to 99.'],
  ['1 2 3 4 5 6 7 8 9 10 11 12 13', 'There is room for 12 numbers, so “13” doesn’t fit.'],
  [' , ', 'Type at least one number.'],
])('a list names the offending value (%#)', (text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});

test('negative zero is parsed as zero', () => {
  expect(parseText('-0')).toEqual([0]);
});

test.each([
  ['ascending', '-3, 9, 10'],
  ['descending', '10, 9, -3'],
])('sortListText sorts numerically in %s order', (order, expectedText) => {
  expect(sortListText('10，-3 9', order)).toBe(expectedText);
});

test.each([
  ['lcs', { s: 'CAT5' }, { s: '“5” isn’t a letter from A to Z.' }],
  ['lcs', { t: 'elephant' }, { t: '“elephant” has more than 7 letters.' }],
  ['sieve', { n: '' }, { n: 'Type a number.' }],
  [
    'interval-scheduling',
    { intervals: '1 - 3, 5-5' },
    { intervals: '“5-5” must end after it starts.' },
  ],
  [
    'interval-scheduling',
    { intervals: '4' },
    { intervals: '“4” isn’t a start and an end, like 2-5.' },
  ],
  [
    'knapsack',
    { weights: '1 2', values: '3' },
    { values: 'Give one value for each weight: 2, not 1.' },
  ],
  ['insert-delete', { values: '1 2', p: '3' }, { p: '“3” is past the end. Use 0 to 2.' }],
  ['prefix-sums', { l: '4', r: '2' }, { l: '“4” comes after 2. Use 1 to 2.' }],
])('%s reports %j beside its field', (id, texts, expectedErrors) => {
  expect(findErrors(id, texts)).toEqual(expectedErrors);
});
