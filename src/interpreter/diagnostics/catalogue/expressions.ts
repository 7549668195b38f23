import { code, count, listTypes, say, suggest } from './wording';

export const EXPRESSION_MESSAGES = {
  cinWithOutputArrows: () =>
    say('`cin` uses `>>`, not `<<`.', 'Turn the arrows round: `cin >> x`.'),
  coutWithInputArrows: () =>
    say('`cout` uses `<<`, not `>>`.', 'Turn the arrows round: `cout << x`.'),
  endlAlone: () =>
    say('`endl` is not joined to a `cout`.', 'Put `<<` before it, like `cout << x << endl;`.'),
  endlInInput: () =>
    say('`endl` only works with `cout`.', 'Remove `>> endl`: `cin` skips line breaks by itself.'),
  cannotPrint: (type: string) =>
    say(`${code('cout')} cannot print a whole ${code(type)}.`, 'Print its parts one at a time.'),
  cannotRead: (type: string) =>
    say(
      `${code('cin')} cannot read into this ${code(type)}.`,
      'Read into variables, one number, character or word at a time.'
    ),
  operatorInStream: (operator: string) =>
    say(
      `${code(operator)} cannot be used directly with ${code('cin')} or ${code('cout')}.`,
      'Check that the arrows are doubled, and put a comparison inside `( )`.'
    ),
  streamWithoutArrows: (arrows: string) =>
    say(
      `This needs ${code(arrows)}, not ${code('=')} or round brackets.`,
      `Write it like ${code(arrows === '<<' ? 'cout << x;' : 'cin >> x;')}.`
    ),
  inputIntoValue: () =>
    say(
      '`cin` can only read into a variable.',
      'Read each variable by itself, like `cin >> a >> b`.'
    ),
  streamCopy: () => say('A stream cannot be copied.', 'Use a reference, like `ostream& out`.'),

  floatRemainder: (type: string) =>
    say(
      `${code('%')} only works on whole numbers, not on a ${code(type)}.`,
      'Use `int` values, or `fmod(a, b)` for decimals.'
    ),
  floatBitwise: (operator: string, type: string) =>
    say(
      `${code(operator)} only works on whole numbers, not on a ${code(type)}.`,
      operator === '^' ? 'For a power, use `pow(a, b)`.' : 'Use `int` values.'
    ),
  invalidOperands: (operator: string, left: string, right: string) =>
    say(
      `${code(operator)} does not work between a ${code(left)} and a ${code(right)}.`,
      'Make both sides a type that this operator understands.'
    ),
  invalidOperand: (operator: string, type: string) =>
    say(`${code(operator)} does not work on a ${code(type)}.`, 'Use it on a number.'),
  missingComparison: (type: string, operator: string) =>
    say(
      `C++ does not know how to compare two ${code(type)} values.`,
      `Pass a compare function, or define ${code(`operator${operator}`)} for it.`
    ),
  nonConstComparison: (type: string, operator: string) =>
    say(
      `The ${code(`operator${operator}`)} of ${code(type)} must work on ${code('const')} values.`,
      `Write ${code(`bool operator${operator}(const ${type}& other) const`)}.`
    ),
  notAssignable: () =>
    say(
      'Only a variable can be given a new value.',
      'Put the variable on the left of `=`, or use `==` to compare.'
    ),
  constAssignment: (name: string) =>
    say(
      `${name ? code(name) : 'This value'} is ${code('const')}, so it cannot change.`,
      'Remove `const`, or change a copy instead.'
    ),
  keyAssignment: () =>
    say(
      'A key of a `map` or an element of a `set` cannot change.',
      'Erase it, then insert the new one.'
    ),
  arrayAssignment: () =>
    say(
      'A whole array cannot be changed with `=`.',
      'Set its elements one at a time, or use a `string` or `vector`.'
    ),
  addressOfValue: () =>
    say('`&` only gives the address of a variable.', 'Store the value in a variable first.'),
  notPointer: (type: string) =>
    say(
      `This needs a pointer, but it is a ${code(type)}.`,
      'Use `*` and `delete` only on pointers.'
    ),
  notIndexable: (type: string) =>
    say(
      `${code('[ ]')} does not work on a ${code(type)}.`,
      'Check that the variable is an array, and has that many dimensions.'
    ),
  nonIntegerIndex: (type: string) =>
    say(`An index must be a whole number, not a ${code(type)}.`, 'Use an `int` between the `[ ]`.'),

  cannotConvert: (from: string, to: string) =>
    say(`A ${code(from)} cannot be used as a ${code(to)}.`, 'Make the two types match.'),
  stringAsNumber: (type: string) =>
    say(
      `Text in double quotes cannot be used as a ${code(type)}.`,
      type === 'char'
        ? "Put one character in single quotes, like `'a'`."
        : 'Remove the quotes, or use a `string`.'
    ),
  textInSingleQuotes: () =>
    say('Single quotes hold exactly one character.', 'Put text in double quotes, like `"hello"`.'),
  textWithoutQuotes: (text: string) =>
    say(`${code(text)} has not been declared.`, `If it is text, write ${code(`"${text}"`)}.`),
  voidValue: () =>
    say(
      'A `void` function gives no value to use.',
      'Call it on a line of its own, or make it return something.'
    ),
  listMismatch: (type: string) =>
    say(
      `The values in ${code('{ }')} do not fit a ${code(type)}.`,
      'Check how many values there are, and their order.'
    ),
  notCondition: (type: string) =>
    say(
      `A ${code(type)} is not true or false.`,
      'Compare it with something, for example with `==`.'
    ),
  mismatchedBranches: (left: string, right: string) =>
    say(
      `One side of ${code(':')} is a ${code(left)} and the other is a ${code(right)}.`,
      'Give both sides the same type, or use `if`.'
    ),

  notCallable: (name: string) =>
    say(
      `${code(name)} is not a function.`,
      'Use `[ ]` for an array and `*` to multiply, and check that no variable has the name of a function.'
    ),
  missingMultiplication: () =>
    say(
      'A number stands right before round brackets.',
      'To multiply, write `*`, like `2 * (a + b)`.'
    ),
  wrongArgumentCount: (name: string, expected: number, given: number) =>
    say(
      `${code(name)} needs ${count(expected, 'value')}, but got ${given}.`,
      'Give it one value for each parameter.'
    ),
  wrongArgumentType: (name: string, position: number, expected: string, given: string) =>
    say(
      `Value ${position} for ${code(name)} should be a ${code(expected)}, but it is a ${code(given)}.`,
      'Check the order and types of the values.'
    ),
  mismatchedArguments: (name: string, left: string, right: string) =>
    say(
      `${code(name)} needs two values of the same type, but got a ${code(left)} and a ${code(right)}.`,
      'Give both the same type, for example by writing `0LL` or `0.0`.'
    ),
  noMatchingCall: (name: string, types: string[]) =>
    say(
      `${code(name)} cannot be called with ${listTypes(types)}.`,
      'Check how many values it needs, and their types.'
    ),
  noMatchingConstructor: (name: string, types: string[]) =>
    say(
      `A ${code(name)} cannot be made from ${listTypes(types)}.`,
      'Check the constructor, or use `{ }` for a plain struct.'
    ),
  stringAsCString: (name: string) =>
    say(
      `${code(name)} works on a ${code('char')} array, not on a ${code('string')}.`,
      'Pass `s.c_str()` if it only reads the text, or use what `string` offers.'
    ),
  unsignedAbsolute: () =>
    say(
      '`abs` does not take an unsigned value, such as a difference of two sizes.',
      'Turn each value into an `int` first, like `abs((int)a.size() - (int)b.size())`.'
    ),
  ambiguousCall: (name: string) =>
    say(
      `More than one ${code(name)} fits these values equally well.`,
      'Make the types match one of them exactly.'
    ),

  unknownMember: (owner: string, name: string, suggestion?: string) =>
    say(
      `${code(owner)} has no member called ${code(name)}.`,
      suggest(suggestion, 'Check the spelling, and what the type offers.')
    ),
  noMembers: (type: string, name: string) =>
    say(
      `A ${code(type)} has no members, so ${code(`.${name}`)} does not work.`,
      'Use `.` on a struct, a `string` or a container.'
    ),
  dotOnPointer: (name: string) =>
    say('This is a pointer, so `.` does not work on it.', `Write ${code(`->${name}`)} instead.`),
  arrowOnObject: (name: string) =>
    say(
      'This is not a pointer, so `->` does not work on it.',
      `Write ${code(`.${name}`)} instead.`
    ),
  methodNotCalled: (name: string) =>
    say(`${code(name)} is a function, so it needs round brackets.`, `Write ${code(`${name}()`)}.`),
  inaccessibleMember: (name: string, owner: string, access: string) =>
    say(
      `${code(name)} is ${access} in ${code(owner)}.`,
      'Move it under `public:`, or use a public function.'
    ),
  inaccessibleBase: (derived: string, base: string, access: string) =>
    say(
      `${code(derived)} inherits from ${code(base)} as ${access}, so that part is hidden here.`,
      `Write ${code(`class ${derived} : public ${base}`)}.`
    ),
  ambiguousMember: (name: string) =>
    say(
      `More than one base class has a member called ${code(name)}.`,
      `Name the class, like ${code(`Base::${name}`)}.`
    ),
  memberWithoutObject: (name: string) =>
    say(
      `${code(name)} belongs to an object, but there is none here.`,
      `Write it like ${code(`object.${name}`)}.`
    ),
  nonConstMethod: (name: string) =>
    say(
      `${code(name)} may change the object, but the object is ${code('const')}.`,
      "Add `const` after the function's brackets, or use an object that can change."
    ),
  constArgument: (name: string) =>
    say(
      `${code(name)} would change a value that is ${code('const')}.`,
      'Remove `const`, or pass a copy instead.'
    ),
  thisOutsideMethod: () =>
    say('`this` only exists inside a member function.', "Use the object's name instead."),
  notCaptured: (name: string) =>
    say(`This lambda cannot see ${code(name)}.`, 'Start the lambda with `[&]`.'),
};
