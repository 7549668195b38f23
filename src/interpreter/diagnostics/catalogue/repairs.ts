import { code, say } from './wording';

/** Messages for an edit that has been tried, and is known to get past the error. */
export const REPAIR_MESSAGES = {
  missingSemicolonAfter: (previous: string) =>
    say(
      `A ${code(';')} is missing after ${code(previous)}.`,
      'Every statement ends with a semicolon.'
    ),
  missingArrows: (arrows: string, left: string, right: string) =>
    say(
      `${code(arrows)} is missing between ${code(left)} and ${code(right)}.`,
      `Put ${code(arrows)} in front of each thing that you ${arrows === '<<' ? 'print' : 'read'}.`
    ),
  wordsWithoutQuotes: () =>
    say('The text after `<<` has no quotes around it.', 'Put it inside "double quotes".'),
  missingComma: (left: string, right: string, mayBeOneName: boolean) =>
    say(
      `A ${code(',')} is missing between ${code(left)} and ${code(right)}.`,
      mayBeOneName ? 'Add the comma, or remove the space if this is one name.' : 'Add the comma.'
    ),
  missingSpace: (word: string, words: string) =>
    say(`${code(word)} is missing a space.`, `Write ${code(words)}.`),
  missingEmptyParentheses: (name: string) =>
    say(`The function ${code(name)} is missing its round brackets.`, `Write ${code(`${name}()`)}.`),
  missingBracket: (bracket: string, previous: string) =>
    say(
      `This line is missing a ${code(bracket)}.`,
      `Brackets come in pairs, and this one may belong after ${code(previous)}.`
    ),
  missingOpeningBrace: (closingLine: number) =>
    say(
      'This line is missing a `{` at the end.',
      `Add it, to match the ${code('}')} on line ${closingLine}.`
    ),
  missingClosingBrace: (lastLine: number) =>
    say('A `{` on this line is missing its `}`.', `Add a ${code('}')} after line ${lastLine}.`),
  unmatchedBracket: (bracket: string, partner: string) =>
    say(
      `A ${code(bracket)} on this line has no ${code(partner)} to match.`,
      `Remove it, or add the ${code(partner)} that is missing.`
    ),
  extraToken: (text: string, previous: string) =>
    say(
      `The ${code(text)} after ${code(previous)} does not belong there.`,
      'Remove it, or add what is missing after it.'
    ),
  repeatedToken: (text: string) => say(`${code(text)} is written twice.`, 'Remove one of them.'),
  wrongToken: (text: string, replacement: string, previous: string) =>
    say(
      `The ${code(text)} after ${code(previous)} should be a ${code(replacement)}.`,
      `Change it to ${code(replacement)}.`
    ),
  wrongSpelling: (text: string, replacement: string) =>
    say(`C++ does not know ${code(text)}.`, `Did you mean ${code(replacement)}?`),
  splitOperator: (operator: string) =>
    say(`${code(operator)} cannot have a space inside it.`, `Write ${code(operator)}.`),
  semicolonAfterHeader: (keyword: string) =>
    say(
      `The ${code(';')} straight after ${code(`${keyword} (…)`)} ends it too early.`,
      'Remove that `;`.'
    ),
  elseWithCondition: () =>
    say(
      '`else` cannot have a condition of its own.',
      'Write `else if (…)`, or remove the condition.'
    ),
  punctuationInMacro: (text: string) =>
    say(
      `A ${code('#define')} copies its ${code(text)} into every line that uses it.`,
      `Remove the ${code(text)}, as in ${code('#define N 100')}.`
    ),
};
