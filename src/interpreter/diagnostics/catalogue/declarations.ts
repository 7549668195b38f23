import { code, count, say, suggest } from './wording';

export const DECLARATION_MESSAGES = {
  undeclaredName: (name: string, suggestion?: string) =>
    say(
      `${code(name)} has not been declared.`,
      suggest(suggestion, 'Declare it before this line, and check the spelling.')
    ),
  windowsName: (name: string) =>
    say(
      `${code(name)} exists only on Windows, and the exam's compiler does not have it.`,
      'Use a standard name instead, or write the function yourself.'
    ),
  outOfScope: (name: string) =>
    say(
      `${code(name)} does not exist here, only inside the ${code('{ }')} or loop where it was declared.`,
      'Declare it earlier, outside that block.'
    ),
  missingInclude: (name: string, header: string) =>
    say(
      `${code(name)} needs a header that is not included.`,
      `Add ${code(`#include <${header}>`)} at the top.`
    ),
  missingUsingNamespace: (name: string) =>
    say(
      `C++ cannot find ${code(name)} without ${code('std')}.`,
      `Add ${code('using namespace std;')} after the includes, or write ${code(`std::${name}`)}.`
    ),
  libraryNameClash: (name: string) =>
    say(
      `The C++ library already uses the name ${code(name)}.`,
      'Give your global variable another name.'
    ),
  redeclaration: (name: string) =>
    say(
      `${code(name)} has already been declared here.`,
      'Leave out the type to reuse it, or choose another name.'
    ),
  redefinition: (name: string) =>
    say(`${code(name)} is defined twice.`, 'Remove or rename one of them.'),
  notType: (name: string) =>
    say(
      `${code(name)} is not a type here.`,
      'Check that no variable has the same name as the type.'
    ),
  missingMain: (misspelling?: string) =>
    say(
      'The program has no `main` function to start from.',
      misspelling
        ? `Rename ${code(misspelling)} to ${code('main')}.`
        : 'Put your code inside `int main() { … }`.'
    ),
  mainResultType: () =>
    say(
      '`main` must return `int`.',
      'Write `int main()`, or `signed main()` after `#define int long long`.'
    ),
  missingBody: (name: string) =>
    say(
      `${code(name)} is declared, but its body is missing.`,
      'Write the function, with the same name and parameter types.'
    ),
  undefinedVariable: (name: string) =>
    say(
      `${code(name)} is declared, but never defined.`,
      'Define it once outside the class, like `int Counter::total = 0;`.'
    ),
  conflictingResult: (name: string) =>
    say(
      `${code(name)} was declared before with another result type.`,
      'Make the two result types the same.'
    ),
  defaultArgumentOrder: () =>
    say(
      'A parameter without a default value comes after one that has one.',
      'Move the parameters with default values to the end.'
    ),
  constOnFunction: () =>
    say('Only a member function can have `const` after its brackets.', 'Remove that `const`.'),

  voidVariable: () =>
    say('A variable cannot have the type `void`.', 'Use a type such as `int` or `double`.'),
  constWithoutValue: (name: string) =>
    say(
      `The constant ${code(name)} has no value.`,
      `Give it one straight away, like ${code(`const int ${name} = 10;`)}.`
    ),
  referenceNeedsVariable: () =>
    say(
      'A reference (`&`) needs a variable that it may change.',
      'Give it a variable that is not `const`, or make it a `const` reference.'
    ),
  cannotDeduce: () =>
    say(
      'C++ cannot work out the type here.',
      'Write the type yourself, or give a value that has one.'
    ),
  undeducedResult: (name: string) =>
    say(
      `${code(name)} is called before its result type is known.`,
      'Write its result type instead of `auto`.'
    ),
  bindingCount: (amount: number, type: string) =>
    say(
      `A ${code(type)} cannot be split into ${count(amount, 'part')}.`,
      'Write one name for each of its parts.'
    ),
  notConstant: () =>
    say(
      'This value must be a constant.',
      'Use a number, or a `const` variable with a fixed value.'
    ),
  staticAssertion: () => say('This `static_assert` is false.', 'Check its condition.'),

  missingArraySize: () =>
    say('This array has no size.', 'Write the size between the brackets, like `int a[100];`.'),
  missingInnerSize: () =>
    say(
      'Only the first size of an array can be left out.',
      'Write the number of columns, like `int a[][100]`.'
    ),
  nonIntegerSize: (type: string) =>
    say(
      `The size of an array must be a whole number, not a ${code(type)}.`,
      'Store the size in a `const int` first.'
    ),
  negativeArraySize: (size: string) =>
    say(
      `The size is ${size}, but a size cannot be negative.`,
      'Work out or read the size before you use it.'
    ),
  arrayOfReferences: () =>
    say(
      'An array cannot hold references.',
      'Remove the `&`: an array parameter already shares the original.'
    ),
  arrayInitializer: () =>
    say('An array gets its first values from `{ }`.', 'Write it like `int a[3] = {1, 2, 3};`.'),
  arrayResult: () =>
    say(
      'A function cannot return an array.',
      'Return a `vector`, or fill an array that is passed in.'
    ),
  tooManyValues: (type: string) =>
    say(
      `There are more values than a ${code(type)} can hold.`,
      'Remove some values, or make the array bigger.'
    ),
  stringTooLong: (length: number, capacity: number) =>
    say(
      `This text needs ${length + 1} places with its ending ${code('\\0')}, but the array has ${capacity}.`,
      'Make the array bigger, or use a `string`.'
    ),
  narrowing: (value: string, type: string) =>
    say(
      `${value} does not fit exactly in a ${code(type)}.`,
      'Use a value that fits, or a bigger type.'
    ),
  missingTemplateArguments: (name: string) =>
    say(
      `${code(name)} needs to know what it holds.`,
      'Write the types between `<` and `>`, like `vector<int>` or `map<string, int>`.'
    ),
  constElement: (container: string) =>
    say(
      `The elements of a ${code(container)} cannot be ${code('const')}.`,
      'Remove the `const` between `<` and `>`.'
    ),
  unhashableKey: (container: string, type: string) =>
    say(`${code(container)} cannot use a ${code(type)} as its key.`, 'Use `map` or `set` instead.'),

  incompleteType: (name: string) =>
    say(
      `${code(name)} is not completely defined yet.`,
      `Define it first, or use a pointer: ${code(`${name}*`)}.`
    ),
  abstractClass: (name: string) =>
    say(
      `${code(name)} has a pure virtual function, so you cannot create one.`,
      'Create a derived class that defines every `= 0` function.'
    ),
  noDefaultConstructor: (name: string) =>
    say(
      `${code(name)} has no constructor that works without values.`,
      `Pass the values, or add ${code(`${name}() {}`)}.`
    ),
  copyConstructorByValue: (name: string) =>
    say(
      'A copy constructor must take a reference.',
      `Write ${code(`${name}(const ${name}& other)`)}.`
    ),
  constructorDecoration: (name: string) =>
    say(
      `The constructor ${code(name)} cannot have a return type or be ${code('virtual')}.`,
      `Start it with just ${code(`${name}(`)}.`
    ),
  destructorParameters: () => say('A destructor cannot have parameters.', 'Leave its `( )` empty.'),
  memberOperatorParameters: (name: string) =>
    say(
      `Inside a class, ${code(name)} takes only its right side: the object itself is the left.`,
      'Remove the first parameter, or put `friend` in front.'
    ),
  builtinOperator: (name: string) =>
    say(
      `${code(name)} cannot be redefined for built-in types.`,
      'Write a function with a name instead.'
    ),
  repeatedDefaultArgument: (name: string) =>
    say(
      `The default values of ${code(name)} are given twice.`,
      'Keep them only in the first declaration.'
    ),
  nothingToOverride: (name: string) =>
    say(
      `${code(name)} does not override a virtual function.`,
      'Make it match a `virtual` function of the base class exactly.'
    ),
  staticMemberInitializer: (name: string) =>
    say(
      `The static member ${code(name)} cannot get its value inside the class.`,
      'Give it its value outside the class, or make it `const`.'
    ),

  returnValueInVoid: (name: string) =>
    say(
      `${code(name)} is ${code('void')}, so it cannot return a value.`,
      'Write `return;`, or change the result type.'
    ),
  returnWithoutValue: (name: string, type: string) =>
    say(`${code(name)} must return a ${code(type)}.`, 'Write the value after `return`.'),
  jumpOutsideLoop: (keyword: string) =>
    say(
      `${code(keyword)} only works inside a loop.`,
      'Check that it is between the `{ }` of the loop.'
    ),
  caseOutsideSwitch: () =>
    say('This `case` is not inside a `switch`.', 'Check the `{ }` of the `switch`.'),
  duplicateCase: (label: string) =>
    say(
      `This ${code('switch')} already has a case for ${label}.`,
      'Give each case a different value.'
    ),
  switchType: (type: string) =>
    say(
      `${code('switch')} cannot test a ${code(type)}.`,
      'Use a whole number or a `char`, or use `if` instead.'
    ),
  skippedInitialization: (name: string) =>
    say(
      `Jumping here would skip giving ${code(name)} its value.`,
      `Put ${code('{ }')} around the lines that use ${code(name)}.`
    ),
  unknownLabel: (label: string) =>
    say(`There is no label called ${code(label)}.`, 'Check the spelling of the label.'),
  notIterable: (type: string) =>
    say(
      `This kind of ${code('for')} cannot go through a ${code(type)}.`,
      'Use it on an array, a `string` or a container such as `vector`.'
    ),
};
