import { applyPunctuationFix } from './punctuationFix';

test.each([
  ['a full-width semicolon outside a string', 'cout << "好；"；', '；', ';', 'cout << "好；";'],
  ['both curly quotes of a literal', 'cout << “Hi”;', '“', '"', 'cout << "Hi";'],
  ['the curly closer of a straight quote', 'cout << "Hi”;', '”', '"', 'cout << "Hi";'],
  ['no quote in a closed string or a comment', '"“" ‘a’ // ‘', '‘', "'", '"“" \'a\' // ‘'],
  ['every invisible character', 'int\u00a0a\u00a0;', '\u00a0', ' ', 'int a ;'],
])('applyPunctuationFix replaces %s', (_title, line, from, to, expected) => {
  expect(applyPunctuationFix(`${from}\n${line}\n`, 2, { from, to }).code).toBe(
    `${from}\n${expected}\n`
  );
});
