import { code, count, say } from './wording';

export const WARNING_MESSAGES = {
  unassignedRead: (name: string) =>
    say(
      `${code(name)} is used before it has a value.`,
      `Give it one first, like ${code(`${name} = 0`)}.`
    ),
  assignmentInCondition: () =>
    say('This condition uses `=`, which changes the variable.', 'To compare, write `==`.'),
  commaInStream: () =>
    say(
      'The value after the comma is not read or printed.',
      'Join the values with `>>` for `cin`, or with `<<` for `cout`.'
    ),
  functionNotCalled: (name: string) =>
    say(`${code(name)} does nothing without round brackets.`, `Write ${code(`${name}(…)`)}.`),
  labelInSwitch: (label: string) =>
    say(
      `${code(`${label}:`)} is not a case of this ${code('switch')}, so nothing jumps to it.`,
      'Write `case 1:` with a space, or `default:`.'
    ),
  emptyBody: (keyword: string) =>
    say(
      `The ${code(';')} straight after ${code(keyword)} ends it, so it controls nothing.`,
      'Remove that `;`.'
    ),
  missingReturn: (name: string) =>
    say(
      `${code(name)} can reach its end without returning a value.`,
      'Add a `return` at the end, or make the function `void`.'
    ),
  formatMismatch: (directive: string, type: string) =>
    say(
      `The format ${code(directive)} does not match a ${code(type)}.`,
      'Use `%d` for `int`, `%lld` for `long long`, `%lf` for `double` and `%c` for `char`.'
    ),
  formatCount: (expected: number, given: number) =>
    say(
      `The format asks for ${count(expected, 'value')}, but got ${given}.`,
      'Give one value for each `%`.'
    ),
  invalidDirective: (directive: string) =>
    say(
      `${code(directive)} is not a format that works here.`,
      'Check the letter after `%`, and write `%%` for a percent sign.'
    ),
  scanfWithoutAddress: () =>
    say(
      '`scanf` needs the address of each variable.',
      'Put `&` before the name, like `scanf("%d", &n)`.'
    ),
};
