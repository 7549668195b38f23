import { createRange } from '@/domain/range';

import { listLevelCases } from '../../../../../tests/games/levelCases';
import { runStatements } from '../../../../../tests/games/runStatements';
import { LEVELS } from './levels';
import { JUMP_KEYWORDS, tokenizeLevel, VALUE_KEYWORDS } from './rules';

/** Tokens that can stand in for each other. Variables form one more group in each level. */
const TOKEN_GROUPS = [
  createRange(10).map(String),
  ['+', '-', '*', '/', '%', '<', '<=', '>', '>=', '==', '!=', '&&', '||'],
  ['+=', '-=', '*=', '/=', '%='],
  ['++', '--'],
  VALUE_KEYWORDS,
  JUMP_KEYWORDS,
];

/** Stops a looping program by poll count, which does not depend on the machine's speed. */
const MAX_POLL_COUNT = 2;

function runWithReplacement(lines, replacedToken, text) {
  const code = lines
    .map(tokens => tokens.map(token => (token === replacedToken ? text : token.text)).join(''))
    .join('\n');
  let pollCount = 0;
  const { stdout, error } = runStatements(code, {
    isCancelled: () => ++pollCount > MAX_POLL_COUNT,
  });
  return error ? error.kind : stdout.trimEnd();
}

function listReplacements(token, selectableTokens) {
  if (token.kind === 'number') return TOKEN_GROUPS[0];
  if (token.kind !== 'identifier') return TOKEN_GROUPS.find(group => group.includes(token.text));
  return [
    ...new Set(
      selectableTokens.filter(other => other.kind === 'identifier').map(other => other.text)
    ),
  ];
}

describe.each(listLevelCases(LEVELS))('level %i', (_, level) => {
  const lines = tokenizeLevel(level);
  const selectableTokens = lines.flat().filter(token => token.isSelectable);
  const bugToken = selectableTokens.find(token => token.isBug);

  test('the program as shown prints actualOutput', () => {
    expect(runWithReplacement(lines, bugToken, bugToken.text)).toBe(level.actualOutput);
  });

  test('the fixed program prints expectedOutput', () => {
    expect(runWithReplacement(lines, bugToken, level.fix)).toBe(level.expectedOutput);
  });

  test('the solver finds a fix for the marked token and for no other', () => {
    const fixableTokens = selectableTokens.filter(token =>
      listReplacements(token, selectableTokens).some(
        text => runWithReplacement(lines, token, text) === level.expectedOutput
      )
    );
    expect(fixableTokens).toEqual([bugToken]);
  });
});
