import { code, count, say } from './wording';

function describeIndices(length: number): string {
  return length === 0
    ? 'It is empty, so give it elements first.'
    : `Its indexes go from 0 to ${length - 1}.`;
}

export const RUNTIME_MESSAGES = {
  timeLimit: (timeoutMs: number) =>
    say(
      `Time limit exceeded: the program ran for more than ${count(timeoutMs / 1000, 'second')}.`,
      'Check that every loop can end, or find a way with fewer steps.'
    ),
  memoryLimit: (limitBytes: number) =>
    say(
      `Memory limit exceeded: the program needs more than ${limitBytes / 2 ** 20} MB.`,
      'Use smaller arrays, and check for a loop that keeps adding things.'
    ),
  hostMemoryLimit: () =>
    say(
      'Memory limit exceeded: the program keeps more separate values than the practice runner can hold.',
      'Try a smaller input, and check for a loop that keeps adding things.'
    ),
  inputTooLong: (limit: number) =>
    say('The input is too long to run here.', `Keep it under ${limit} characters.`),
  cancelled: () => say('The program was stopped.', 'Run it again when you are ready.'),
  internal: (description: string) =>
    say(
      'The practice runner had a problem of its own. This is not your mistake.',
      `Try writing this part another way. (${description})`
    ),

  indexOutOfRange: (name: string, index: string, length: number) =>
    say(
      `Index ${index} is out of range for ${name ? code(name) : 'this container'}, which has ${count(length, 'element')}.`,
      describeIndices(length)
    ),
  pointerOutOfRange: (index: string, length: number) =>
    say(
      `This reaches index ${index}, which is out of range for an array of ${count(length, 'element')}.`,
      describeIndices(length)
    ),
  divisionByZero: (dividend: string) =>
    say(
      `Division by zero: the program tried to divide ${dividend} by 0.`,
      'Check that the number after `/` or `%` is not 0.'
    ),
  nullPointer: () =>
    say(
      'This pointer is null, so it points to nothing.',
      'Point it at something, or check it against `nullptr` first.'
    ),
  deletedPointer: () =>
    say(
      'This pointer points to something that has been deleted.',
      'Do not use a pointer after `delete`.'
    ),
  doubleDelete: () =>
    say('This memory has already been deleted.', 'Use `delete` only once for each `new`.'),
  invalidDelete: () =>
    say('This pointer did not come from `new`.', 'Only `delete` what `new` gave you.'),
  emptyContainer: (operation: string) =>
    say(`${code(`${operation}()`)} was used on an empty container.`, 'Check `empty()` first.'),
  invalidIterator: () =>
    say(
      'This iterator does not point to an element.',
      'Check it against `end()`, and do not use it after erasing or adding elements.'
    ),
  invalidRange: () =>
    say(
      'These two positions do not make a range.',
      'Both must be in the same array, with the start before the end.'
    ),
  invalidComparator: () =>
    say(
      'The compare function says that a value comes before itself.',
      'Use `<` or `>` in it, not `<=` or `>=`.'
    ),
  unterminatedString: () =>
    say(
      'This `char` array has no `\\0` to mark the end of its text.',
      'Make the array one bigger than the text.'
    ),
  emptyFunction: () =>
    say('This function has not been set, so it cannot be called.', 'Give it a function first.'),
  objectInPrintf: () =>
    say('`printf` can only print numbers and C strings.', 'For a `string`, pass `s.c_str()`.'),
  invalidNumberText: (name: string, text: string) =>
    say(
      `${code(name)} cannot turn "${text}" into a number that fits.`,
      'Check that the text is a number, and not too big.'
    ),
  failedAssertion: () =>
    say(
      'This `assert` failed, because its condition is false.',
      'Check the values that the condition uses.'
    ),
  aborted: () => say('The program called `abort`.', 'Use `return 0;` to end normally.'),
  uncaughtException: (type: string, value: string) =>
    say(
      `An exception was thrown and not caught: ${code(type)}${value ? ` (${value})` : ''}.`,
      'Add a `catch` for this type.'
    ),
  nothingToRethrow: () =>
    say('`throw;` has no exception to throw again.', 'Use it only inside a `catch`.'),
  endlessRecursion: (depth: number) =>
    say(
      `The recursion does not stop: it went more than ${Math.floor(depth / 10000) * 10000} calls deep.`,
      'Add a case that returns without another call, and make each call move towards it.'
    ),
  overflow: (calculation: string, result: number) =>
    say(
      `${code(calculation)} does not fit in an ${code('int')}, so it overflowed to ${result}.`,
      'Use `long long` for bigger numbers.'
    ),
};
