/** The type names that the library table's signatures use. `library/tableTypes.ts` lists them. */
import { getLibraryClass } from '../../library/classes';
import { isObjectType } from '../../typedTree/typeQueries';
import {
  BOOL,
  BUILTIN_TYPES,
  byReference,
  byValue,
  CHAR,
  createFunctionType,
  createPointerType,
  OFFSET,
  TEXT,
  UNSIGNED_LONG,
  type FunctionType,
  type LibraryType,
  type Type,
} from '../../typedTree/types';
import type { Checker } from '../checker';
import { getTupleType } from './tuples';

/** `self` is the class of a member; `deduced` is the `T` of a free function. */
export type TypeBindings = { self?: LibraryType; deduced?: Type; line: number };

const FIXED_TYPES = new Map<string, Type>([
  ...BUILTIN_TYPES,
  ['text', TEXT],
  ['index', OFFSET],
  ['size_t', UNSIGNED_LONG],
]);

/** The runtime passes numbers by value and objects by reference. */
export function createPredicateType(element: Type, arity: number): FunctionType {
  const parameter = isObjectType(element) ? byReference(element) : byValue(element);
  return createFunctionType(byValue(BOOL), new Array(arity).fill(parameter), true);
}

function getElementType(checker: Checker, { self, deduced }: TypeBindings): Type {
  if (!self) return deduced ?? CHAR;
  const [first = CHAR, second] = self.typeArguments;
  return second ? getTupleType(checker, 'pair', [first, second], true) : first;
}

function getIteratorType(checker: Checker, bindings: TypeBindings, isReverse: boolean): Type {
  const { self, line } = bindings;
  const element = getElementType(checker, bindings);
  const iteratorClass = self && getLibraryClass(self.className).iteratorClass;
  if (iteratorClass)
    return checker.getLibraryType(
      `${isReverse ? 'reverse_' : ''}${iteratorClass}`,
      [element],
      line
    );
  if (isReverse) return checker.getLibraryType('reverse_iterator', [element], line);
  return { ...createPointerType(element), name: 'iterator', isIterator: true };
}

export function resolveTypeWord(checker: Checker, word: string, bindings: TypeBindings): Type {
  const fixedType = FIXED_TYPES.get(word);
  if (fixedType) return fixedType;
  const { self, deduced, line } = bindings;
  const resolve = (inner: string) => resolveTypeWord(checker, inner, bindings);
  if (word.endsWith('*'))
    return createPointerType(resolve(word.replace(/^const |\*$/g, '')), word.startsWith('const '));
  const pairMatch = /^pair<(\w+),(\w+)>$/.exec(word);
  if (pairMatch) return getTupleType(checker, 'pair', pairMatch.slice(1).map(resolve));
  switch (word) {
    case 'T':
    case 'K':
    case 'Scalar':
      return deduced ?? self?.typeArguments[0] ?? CHAR;
    case 'V':
      return self?.typeArguments[1] ?? CHAR;
    case 'Self':
      return self ?? CHAR;
    case 'Element':
      return getElementType(checker, bindings);
    case 'Elements':
      return checker.getLibraryType('initializer_list', [resolve('Element')], line);
    case 'Vector':
      return checker.getLibraryType('vector', [resolve('T')], line);
    case 'iterator':
    case 'reverse_iterator':
      return getIteratorType(checker, bindings, word !== 'iterator');
    case 'Less':
    case 'Predicate':
      return createPredicateType(resolve('T'), word === 'Less' ? 2 : 1);
    default:
      return checker.getLibraryType(word, [], line);
  }
}
