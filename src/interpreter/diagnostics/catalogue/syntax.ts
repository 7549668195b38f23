import type { Message } from '../programError';
import { code, say, suggest } from './wording';

export const SYNTAX_MESSAGES = {
  unsupported: (feature: string) =>
    say(
      "This feature isn't supported in the practice runner",
      `Try writing it without ${feature}.`
    ),
  sourceTooLong: (limit: number) =>
    say('This program is too long to run here.', `Keep it under ${limit} characters.`),
  tooDeep: () =>
    say('This code is nested too deeply.', 'Split it into smaller steps or functions.'),
  chainTooLong: (operator: string) =>
    say(
      `This expression has too many ${code(operator)} in a row.`,
      'Split it into several statements, or use a loop.'
    ),

  markdownFence: () =>
    say(
      'This line of backticks is not C++, it only marks code on a web page.',
      'Delete this line, and the one like it at the other end of the program.'
    ),
  htmlEntity: () =>
    say(
      'Copying from a web page has turned symbols into codes like `&lt;`.',
      'Change `&lt;` to `<`, `&gt;` to `>` and `&amp;` to `&`.'
    ),
  numberOutsideFunction: () =>
    say(
      'This line starts with a number, which is not code.',
      'Remove any line numbers that you copied, and type input in the input box.'
    ),
  textOutsideComment: () =>
    say('C++ tries to read these words as code.', 'To make them a comment, start them with `//`.'),
  lookalikeCharacter: (from: string, to: string): Message => ({
    ...say(
      `${code(from)} looks like ${code(to)}, but C++ only knows the English one.`,
      `Switch to the English keyboard and type ${code(to)} instead.`
    ),
    fix: { from, to },
  }),
  invisibleCharacter: (from: string, to: string): Message => ({
    ...say(
      'This line has a full-width or invisible space that C++ cannot read.',
      'Replace it with an ordinary space from the English keyboard.'
    ),
    fix: { from, to },
  }),
  strayCharacter: (character: string) =>
    say(
      `C++ does not understand ${character === '`' ? 'a backtick' : code(character)} here.`,
      'Remove it, or put it inside "double quotes" to print it.'
    ),
  unclosedString: () =>
    say(
      'This text is missing its closing `"`.',
      'Add a `"` where the text ends, on the same line.'
    ),
  escapedClosingQuote: () =>
    say(
      'The `\\` before `"` keeps this text from ending.',
      'To print a backslash, write two: `\\\\`.'
    ),
  invalidEscape: (escape: string) =>
    say(
      `${code(escape)} starts a character code, but its digits are missing.`,
      'To print a backslash, write two: `\\\\`.'
    ),
  unclosedCharacter: () =>
    say(
      "This character is missing its closing `'`.",
      "Write one character between two single quotes, like `'a'`."
    ),
  unclosedComment: () =>
    say('This comment starts with `/*` but never ends.', 'Add `*/` where the comment should stop.'),
  unopenedComment: () =>
    say(
      'This `*/` has no comment to end.',
      'Add the `/*`, and do not put one `/* */` inside another.'
    ),
  emptyCharacter: () =>
    say(
      'There is no character between these single quotes.',
      "Put one character inside, like `'a'`, or `' '` for a space."
    ),
  invalidNumber: (text: string) =>
    say(
      `${code(text)} is not a number or a name.`,
      'A name cannot start with a digit, and multiplying needs a `*`.'
    ),
  invalidOctal: (text: string) =>
    say(
      `${code(text)} starts with 0, so C++ reads it in base 8, which has no 8 or 9.`,
      'Remove the 0 at the front.'
    ),

  unknownDirective: (name: string, suggestion?: string) =>
    say(
      `C++ does not know ${code(`#${name}`)}.`,
      suggest(suggestion && `#${suggestion}`, 'To write a comment, start it with `//`.')
    ),
  incompleteDirective: (name: string) =>
    say(`${code(`#${name}`)} needs a name after it.`, 'Write the name on the same line.'),
  malformedDirective: (name: string) =>
    say(
      `C++ cannot work out this ${code(`#${name}`)}.`,
      'Use only whole numbers, macros and operators in it.'
    ),
  malformedMacroParameters: () =>
    say(
      "This macro's parameters must be different names with commas between them.",
      'Write it like `#define ADD(a, b) ((a) + (b))`.'
    ),
  malformedInclude: () =>
    say(
      '`#include` needs a header name between `<` and `>`.',
      'Write it like `#include <iostream>`.'
    ),
  includeInFunction: () =>
    say('This `#include` is inside a function.', 'Move it to the top of the program.'),
  misspeltHeader: (header: string, suggestion?: string) =>
    say(
      `There is no header called ${code(header)}.`,
      suggest(suggestion, 'Name one header on each line, like `#include <iostream>`.')
    ),
  missingHash: (name: string) =>
    say(`${code(name)} is missing its ${code('#')}.`, `Write ${code(`#${name}`)}.`),
  missingEndif: () => say('This `#if` is never closed.', 'Add `#endif` where it should end.'),
  missingIf: (name: string) =>
    say(
      `This ${code(`#${name}`)} has no ${code('#if')} before it.`,
      'Remove it, or add the `#if` that it belongs to.'
    ),
  errorDirective: (text: string) =>
    say(
      `The program stops itself with ${code(`#error ${text}`)}.`,
      'Fix what that message asks for, or remove the line.'
    ),
  macroTooLarge: () =>
    say('This macro grows into too much code.', 'Use a function or a loop instead.'),

  missingSemicolon: () =>
    say('This line is missing a `;` at the end.', 'Every statement ends with a semicolon.'),
  missingSemicolonAfterType: () =>
    say('A `;` is missing after this `}`.', 'A struct, class or enum ends with `};`.'),
  missingOperator: (left: string, right: string) =>
    say(
      `Something is missing between ${code(left)} and ${code(right)}.`,
      'Add the `;`, `,` or operator (such as `<<`) that belongs there.'
    ),
  expectedToken: (token: string, previous: string) =>
    say(`A ${code(token)} is missing after ${code(previous)}.`, `Add the ${code(token)}.`),
  expectedName: (previous: string) =>
    say(
      `A name is missing after ${code(previous)}.`,
      'A name uses letters, digits and `_`, and starts with a letter.'
    ),
  expectedValue: (previous: string) =>
    say(
      `A value is missing after ${code(previous)}.`,
      'Add a number or a variable there, or remove the extra symbol.'
    ),
  expectedType: (found: string) =>
    say(
      `C++ expected a type here, but found ${code(found || 'nothing')}.`,
      'Start with a type such as `int`, and check the `{ }` above.'
    ),
  unexpected: (text: string) =>
    say(`${code(text)} does not belong here.`, 'Remove it, or check the code just before it.'),
  unexpectedEnd: () =>
    say(
      'The program ends in the middle of something.',
      'Finish the last line, and close every `{` with a `}`.'
    ),
  unclosedBracket: (opening: string, closing: string) =>
    say(
      `A ${code(opening)} on this line is missing its ${code(closing)}.`,
      `Every ${code(opening)} needs a matching ${code(closing)}.`
    ),
  extraBracket: (bracket: string) =>
    say(
      `This ${code(bracket)} has no opening bracket to match.`,
      'Remove it, or add the opening bracket that is missing.'
    ),
  keywordAsName: (word: string) =>
    say(
      `${code(word)} is a C++ keyword, so it cannot be a name.`,
      'Choose another name. In a list like `int a, b;` the type comes only once.'
    ),
  nameStartsWithDigit: (text: string) =>
    say(
      `${code(text)} cannot be a name, because it starts with a digit.`,
      'Start the name with a letter.'
    ),
  invalidTypeWords: (words: string) =>
    say(`${code(words)} is not a type.`, 'Use one type, such as `int`, `long long` or `double`.'),
  typeAsValue: () =>
    say(
      'This is a type, but a value is needed here.',
      'Leave out the type when you use a variable or call a function.'
    ),
  reversedComparison: (sign: string) =>
    say(`${code(`=${sign}`)} is the wrong way round.`, `Write ${code(`${sign}=`)}.`),
  missingParentheses: (keyword: string) =>
    say(
      `${code(keyword)} needs round brackets after it.`,
      `Write it like ${code(`${keyword} (…)`)}.`
    ),
  malformedFor: () =>
    say(
      'A `for` needs three parts with two `;` between them.',
      'Write it like `for (int i = 0; i < n; i++)`.'
    ),
  malformedUsing: () =>
    say('This `using` line is not quite right.', 'Write `using namespace std;`.'),
  conditionOutsideParentheses: (operator: string) =>
    say(
      `The round brackets of the condition end before ${code(operator)}.`,
      'Put one pair of `( )` around the whole condition.'
    ),
  severalCaseValues: () =>
    say('A `case` takes only one value.', 'Write a `case` for each, like `case 1: case 2:`.'),
  labelWithoutStatement: () =>
    say('A statement must come after this `:`.', 'Add one, such as `break;` in a `switch`.'),
  squareBracketsAsValue: () =>
    say(
      '`[ ]` can only come after the name of an array.',
      'Use `( )` to group a calculation, and `{ }` for a list of values.'
    ),
  commaBetweenSizes: () =>
    say('Each size of an array needs its own `[ ]`.', 'Write it like `int a[3][4];`.'),
  updateInDeclaration: (operator: string) =>
    say(
      `A new variable has no value yet for ${code(operator)} to change.`,
      'Leave out the type if the variable already exists, or use `=`.'
    ),
  bracketsBeforeName: () =>
    say("The `[ ]` go after an array's name.", 'Write it like `int a[10];`.'),
  missingType: (name: string) =>
    say(`${code(name)} has no type in front of it.`, `Give it one, like ${code(`int ${name}`)}.`),
  statementInClass: () =>
    say(
      'This statement is inside a struct or class, but outside its functions.',
      'Move it into a function, and check for a missing `};` above it.'
    ),
  elseWithoutIf: () =>
    say(
      'This `else` has no `if` right before it.',
      'Put `{ }` around the lines of the `if`, and remove any `;` straight after `if (…)`.'
    ),
  statementOutsideFunction: () =>
    say(
      'This statement is outside every function.',
      'Move it inside `main`, and check for an extra `}` above it.'
    ),
  blockOutsideFunction: () =>
    say(
      'This `{` does not belong to a function.',
      "Remove the `;` after the function's round brackets."
    ),
  nestedFunction: (name: string) =>
    say(
      `The function ${code(name)} is inside another function.`,
      'Move it outside, or add the `}` that is missing above it.'
    ),
  parameterWithoutType: (name: string) =>
    say(
      `The parameter ${code(name)} has no type.`,
      `Give each parameter its own type, like ${code(`int ${name}`)}.`
    ),
  missingReturnType: (name: string) =>
    say(
      `${code(name)} has no type in front of it.`,
      'Start a function with its result type, such as `int` or `void`.'
    ),
  memberParentheses: () =>
    say(
      'A member cannot get its value from round brackets.',
      'Use `=` or `{ }`, or set it in a constructor.'
    ),
};
