import { runProgram } from '@/interpreter';

import { loadPrograms } from '../../scripts/interpreter/corpus';
import { SeededRandom } from '../../scripts/interpreter/seededRandom';

const MUTANTS_PER_PROGRAM = 6;
const TOKEN_PATTERN = /\s*(?:"(?:\\.|[^"\\\n])*"|\w+|<<|>>|\+\+|--|->|::|\S)/g;
const FOREIGN_TOKENS = [
  ...'(){}[];,.*&<>=?:#"\'\\0；',
  ...['-1', '1e99', '99999999999999999999', 'int', 'void', 'auto', 'const', 'struct', 'return'],
  ...['new', 'delete', 'this', 'nullptr', 'operator', 'template', 'string', 'main', '__proto__'],
];

/** Deletes, duplicates, replaces or inserts one token after the include lines. */
function mutateSource(source, random) {
  const [includeLines] = source.match(/^(?:#include.*\n)*/);
  const tokens = source.slice(includeLines.length).match(TOKEN_PATTERN);
  const index = random.pickIndex(tokens.length);
  const replacement = random.pickElement([
    [],
    [tokens[index], ' ', tokens[index]],
    [' ', random.pickElement(tokens)],
    [' ', random.pickElement(FOREIGN_TOKENS)],
    [' ', random.pickElement(FOREIGN_TOKENS), ' ', tokens[index]],
  ]);
  return includeLines + tokens.toSpliced(index, 1, ...replacement).join('');
}

/** Derives the seed from the name, so that adding a program leaves the other mutants unchanged. */
function computeSeed(name) {
  return [...name].reduce((seed, character) => (seed * 31 + character.charCodeAt(0)) % 1e9, 0) + 1;
}

test.each(loadPrograms())('mutants of $name cause no internal error', ({ name, source, stdin }) => {
  const random = new SeededRandom(computeSeed(name));
  const internalErrors = Array.from({ length: MUTANTS_PER_PROGRAM }, () =>
    mutateSource(source, random)
  )
    .map(mutant => ({ mutant, error: runProgram(mutant, stdin ?? '', { timeoutMs: 100 }).error }))
    .filter(({ error }) => error?.kind === 'internal');
  expect(internalErrors).toEqual([]);
});

test('a deleted line-end semicolon is reported on its own line', () => {
  const misreported = loadPrograms('algorithms/').flatMap(({ name, source }) => {
    const lines = source.split('\n');
    const lineIndices = [...lines.keys()].filter(index => /^[^#]*[^;\s].*;$/.test(lines[index]));
    const index = new SeededRandom(computeSeed(name)).pickElement(lineIndices);
    const { error } = runProgram(lines.with(index, lines[index].slice(0, -1)).join('\n'), '');
    const isCorrect = error?.line === index + 1 && error.message.includes('`;`');
    return isCorrect ? [] : [{ name, line: index + 1, error }];
  });
  expect(misreported).toEqual([]);
});

test('a compile error is still reported when the deadline ends the search for a repair', () => {
  const { error } = runProgram('int main() { return 0 }', '', { timeoutMs: -1 });
  expect(error).toMatchObject({ kind: 'compile', line: 1 });
});
