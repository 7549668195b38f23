import { createRandom, pickInteger } from '@/domain/random';

import { findPosition, highlightCode } from './highlighting';

function getChangedTexts(oldCode, newCode) {
  const oldLines = highlightCode(oldCode);
  return highlightCode(newCode, oldLines)
    .filter(line => !oldLines.includes(line))
    .map(line => line.text);
}

test('a keystroke replaces only its own line', () => {
  expect(getChangedTexts('a;\nb;\nc;', 'a;\nbx;\nc;')).toEqual(['bx;']);
});

test('an inserted line leaves the lines after it as they are', () => {
  expect(getChangedTexts('a;\nb;\nc;', 'a;\nx;\nb;\nc;')).toEqual(['x;']);
});

test('an opened comment recolours the lines up to its end', () => {
  expect(getChangedTexts('a\nb\n*/\nc', '/*a\nb\n*/\nc')).toEqual(['/*a', 'b', '*/']);
});

test('after random edits the lines equal a fresh colouring and have distinct ids', () => {
  const random = createRandom('highlighting');
  const pickIndex = count => pickInteger(random, 0, count - 1);
  const fragments = ['', '\n', '\n\n', '/*', '*/', '"', 'int ', '//', '#include <a>', '中'];
  const omitIds = lines => lines.map(({ id, ...line }) => line);
  let code = '';
  let lines = highlightCode(code);
  for (let editIndex = 0; editIndex < 500; editIndex++) {
    const start = pickIndex(code.length + 1);
    code =
      code.slice(0, start) +
      fragments[pickIndex(fragments.length)] +
      code.slice(start + pickIndex(5));
    lines = highlightCode(code, lines);
    expect(omitIds(lines)).toEqual(omitIds(highlightCode(code)));
    expect(new Set(lines.map(line => line.id)).size).toBe(lines.length);
  }
});

test('findPosition counts a Chinese character as two columns', () => {
  expect(findPosition(highlightCode('a\n中b'), 3)).toEqual({ lineIndex: 1, column: 2 });
});
