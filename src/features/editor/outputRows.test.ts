import { MAX_ROW_LENGTH, splitOutputRows } from './outputRows';

test('splitOutputRows keeps blank lines but not the final newline', () => {
  expect(splitOutputRows('a\n\nb\n')).toEqual(['a', '', 'b']);
});

test('splitOutputRows continues a long line without splitting a surrogate pair', () => {
  const row = `${'a'.repeat(MAX_ROW_LENGTH - 1)}😀`;
  expect(splitOutputRows(`${row}b`)).toEqual([row, 'b']);
});
