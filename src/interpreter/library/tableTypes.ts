/**
 * The library table describes each class and function once. The checker reads its signatures, and
 * the generator its code.
 *
 * A signature is `result name(parameters)`, ending in `const` if the operation changes nothing. A
 * `?` marks an optional parameter, whose operand is `undefined` when it is left out. Besides
 * built-in and library type names, these words stand for types:
 *
 *   T, K, V     the class's type arguments; in a free function, `T` comes from the first argument
 *   Scalar      a number, deduced like `T`; `Scalar&` is any lvalue that is not an object
 *   Self        the class; as the result, `Self&` yields the object that the call was made on
 *   Element     `T`, or `pair<K, V>` in a map
 *   Elements    a `{ }` list or a pair of iterators, passed as a temporary Vector
 *   Vector      `vector<T>`
 *   iterator, reverse_iterator
 *   index       any integer, passed as a JavaScript number; `npos` is -1
 *   size_t      a count that fits a container
 *   text        a string or C string, passed as a byte string; as the result, a new `string`
 *   Less, Predicate   a callback on two elements, or one
 *   exact T     the argument must already have type `T`
 *
 * An object parameter `T` is a copy that the code may keep, and `const T&` is only borrowed. A
 * member named `create` is a constructor: its `$0` is a default-constructed object.
 *
 * In code, `$0` is the object or first argument. `$T`, `$K` and `$V` are the traits of those types,
 * `$less` and `$equals` compare two elements, and `$N` is the class's constant argument. Other
 * names are those of `runtime/createRuntime.ts`.
 */
import type { CodeTemplate, Constant } from '../typedTree/expressions';

export type Operation = string | CodeTemplate;

export type OperationTable = Readonly<Record<string, Operation>>;

export type LibraryClass = {
  /** Absent for a class that the source cannot name. */
  header?: string;
  displayName?: string;
  parameters?: readonly ('T' | 'K' | 'V' | 'N' | 'T?' | 'Container?' | 'Compare?')[];
  size: number | ((count: number, elementSize: number) => number);
  /** Code for a default-constructed object. A class without it is an immutable handle. */
  create?: string;
  members: OperationTable;
  /** Members that exist in C++ but not here, separated by spaces. */
  unsupportedMembers?: string;
  bases?: readonly string[];
  /** The class of its iterators, when they are not pointers. */
  iteratorClass?: string;
  isHashed?: boolean;
  /** For a function object such as `greater<T>`, the operator that it applies. */
  operator?: string;
};

export type LibraryClasses = Readonly<Record<string, LibraryClass>>;

/** `value` is a number, or the code that yields the value. */
export type LibraryConstant = { header: string; word: string; value: Constant | string };

export type PreludeEntry = { header: string; source: string };
