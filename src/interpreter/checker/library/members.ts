/** Member functions and constructors of library classes. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import { findNearestName } from '../../diagnostics/spelling';
import { getLibraryClass } from '../../library/classes';
import {
  createConstant,
  createExpression,
  createIntrinsic,
  createPureIntrinsic,
  type Expression,
} from '../../typedTree/expressions';
import { isLibraryClass, isSameType } from '../../typedTree/typeQueries';
import {
  createArrayType,
  createPointerType,
  type LibraryType,
  type Type,
} from '../../typedTree/types';
import { rejectCall } from '../calls/overloads';
import type { Checker } from '../checker';
import { findListElementConversion, type ConstructionStyle } from '../conversions/construction';
import { Rank, type Conversion } from '../conversions/ranks';
import { createTraits, getDecayedType, reinterpret, toOwned, toValue } from '../values';
import { callPreludeFunction } from './prelude';
import {
  createCandidate,
  getMemberSignatures,
  getSignatures,
  matchCandidates,
  type LibraryCandidate,
  type LibraryMatch,
} from './signatures';
import { resolveTypeWord } from './typeWords';

const EMPLACE_TARGETS = new Map([
  ['emplace_back', ['push_back']],
  ['emplace_front', ['push_front']],
  ['emplace', ['push', 'insert']],
]);

const candidateCache = new WeakMap<LibraryType, Map<string, LibraryCandidate[]>>();

export function hasLibraryMember(type: Type, name: string): boolean {
  return getMemberSignatures(type, name).length > 0;
}

function listMemberCandidates(
  checker: Checker,
  self: LibraryType,
  name: string,
  line: number
): LibraryCandidate[] {
  const cache = candidateCache.get(self) ?? new Map<string, LibraryCandidate[]>();
  const candidates =
    cache.get(name) ??
    getMemberSignatures(self, name).map((signature, index) =>
      createCandidate(checker, signature, { self, line }, index)
    );
  candidateCache.set(self, cache.set(name, candidates));
  return candidates;
}

function isIterator(value: Expression): boolean {
  return (
    value.kind !== 'bytes' &&
    (getDecayedType(value).kind === 'pointer' || hasLibraryMember(value.type, 'operator*'))
  );
}

/** Copies the elements from `first` to `last` into a temporary list. */
function collectRange(
  checker: Checker,
  first: Expression,
  last: Expression,
  listType: LibraryType
): Expression {
  const { line } = first;
  const [element] = listType.typeArguments;
  const iteratorType = getDecayedType(first);
  if (iteratorType.kind === 'pointer' && isSameType(iteratorType.target, element)) {
    const operands = [createTraits(element, line), toValue(checker, first), toValue(checker, last)];
    return createIntrinsic('createVector($0).assignRange($1,$2,$line)', listType, line, operands);
  }
  const tag = createConstant(0, createPointerType(element), line);
  return reinterpret(callPreludeFunction(checker, '__collect', [first, last, tag], line), listType);
}

/** Wherever a member takes a list of elements, it also takes a pair of iterators. */
function matchMembers(
  checker: Checker,
  self: LibraryType,
  receiver: Expression | undefined,
  name: string,
  values: Expression[],
  line: number,
  allowsUserDefined = true
) {
  const candidates = listMemberCandidates(checker, self, name, line);
  const match = matchCandidates(checker, candidates, receiver, values, line, allowsUserDefined);
  const [first, last] = values.slice(-2);
  const listType = candidates
    .flatMap(({ parameterTypes }) => parameterTypes)
    .find(({ type }) => isLibraryClass(type, 'initializer_list'))?.type;
  if (match || listType?.kind !== 'library' || !last || !isIterator(first) || !isIterator(last))
    return match;
  return matchCandidates(
    checker,
    candidates,
    receiver,
    [...values.slice(0, -2), collectRange(checker, first, last, listType)],
    line
  );
}

export function matchLibraryMember(
  checker: Checker,
  object: Expression,
  name: string,
  values: Expression[],
  line: number
): LibraryMatch | undefined {
  const { type } = object;
  return type.kind === 'library'
    ? matchMembers(checker, type, object, name, values, line)
    : undefined;
}

export function rejectUnknownMember(type: LibraryType, name: string, line: number): never {
  const { members, unsupportedMembers = '' } = getLibraryClass(type.className);
  if ([...unsupportedMembers.split(' '), 'max_size', 'get_allocator'].includes(name))
    rejectUnsupported(line, `\`${type.className}::${name}\``);
  const suggestion = findNearestName(name, [...getSignatures(members).keys()]);
  return reject(line, messages.unknownMember(type.name, name, suggestion));
}

/** `emplace` builds the element from its arguments, then adds it like `push` or `insert`. */
function findEmplacement(
  checker: Checker,
  object: Expression,
  self: LibraryType,
  name: string,
  values: Expression[],
  line: number
) {
  const target = EMPLACE_TARGETS.get(name)?.find(candidate => hasLibraryMember(self, candidate));
  if (!target) return undefined;
  const positions =
    target === 'insert' && hasLibraryMember(self, 'push_back') ? values.slice(0, 1) : [];
  const elementType = resolveTypeWord(checker, 'Element', { self, line });
  const element = checker.construct(elementType, values.slice(positions.length), line);
  return callLibraryMember(checker, object, target, [...positions, element], line);
}

export function callLibraryMember(
  checker: Checker,
  object: Expression,
  name: string,
  values: Expression[],
  line: number
): Expression {
  const { type } = object;
  if (type.kind !== 'library')
    throw new Error(`object has type ${type.name}, which is not a library class`);
  const result =
    matchLibraryMember(checker, object, name, values, line)?.apply() ??
    findEmplacement(checker, object, type, name, values, line);
  if (result) return result;
  if (!hasLibraryMember(type, name)) rejectUnknownMember(type, name, line);
  const displayName = name === 'operator[]' ? '[ ]' : name;
  return rejectCall(
    checker,
    displayName,
    listMemberCandidates(checker, type, name, line),
    values,
    line
  );
}

function findListConversion(
  checker: Checker,
  type: LibraryType,
  items: Expression[],
  line: number
): Conversion | undefined {
  const [element] = type.typeArguments;
  const conversions = items.flatMap(
    item => findListElementConversion(checker, item, element) ?? []
  );
  if (conversions.length < items.length) return undefined;
  const apply = () => {
    const leafIndices = items.map((_, index) => index);
    const elements = conversions.map(conversion => toOwned(conversion.apply()));
    return wrapStorage(
      createExpression(
        { kind: 'arrayValue', leafIndices },
        createArrayType(element, items.length),
        line,
        elements
      ),
      type
    );
  };
  return { rank: conversions.reduce((worst, { rank }) => Math.max(worst, rank), 0) - 0.01, apply };
}

function wrapStorage(storage: Expression, type: LibraryType): Expression {
  const { line } = storage;
  return createPureIntrinsic('createVector($1).adoptStorage($0)', type, line, [
    storage,
    createTraits(type.typeArguments[0], line),
  ]);
}

/** `std::array` is a struct around a built-in array, so it takes one or two levels of braces. */
function findArrayInitialization(
  checker: Checker,
  type: LibraryType,
  list: Expression
): Conversion | undefined {
  const arrayType = createArrayType(type.typeArguments[0], type.count);
  const [first] = list.operands;
  const inner = list.operands.length === 1 && first.kind === 'list' ? first : list;
  const conversion = checker.findAggregateInitialization(arrayType, inner);
  return (
    conversion && { rank: Rank.userDefined, apply: () => wrapStorage(conversion.apply(), type) }
  );
}

/** `list` is given when `items` were written in braces, where a list of elements takes priority. */
export function findLibraryConstruction(
  checker: Checker,
  type: LibraryType,
  items: Expression[],
  line: number,
  list: Expression | undefined,
  style: ConstructionStyle
): Conversion | undefined {
  if (type.className === 'initializer_list')
    return list && findListConversion(checker, type, items, line);
  if (type.className === 'array') return list && findArrayInitialization(checker, type, list);
  const takesElements = getMemberSignatures(type, 'create').some(
    ({ parameterWords }) => parameterWords.join() === 'Elements'
  );
  const elementsType = takesElements
    ? resolveTypeWord(checker, 'Elements', { self: type, line })
    : undefined;
  const elements =
    list &&
    elementsType?.kind === 'library' &&
    findListConversion(checker, elementsType, items, line);

  // The constructor that takes a size is `explicit`.
  if (
    !elements &&
    list &&
    style === 'implicit' &&
    items.length === 1 &&
    type.className !== 'string' &&
    takesElements
  )
    return undefined;
  const object = createExpression({ kind: 'default', isZeroed: true }, type, line);
  if (elements)
    return {
      rank: Rank.userDefined,
      apply: () => callLibraryMember(checker, object, 'create', [elements.apply()], line),
    };
  const match = matchMembers(
    checker,
    type,
    object,
    'create',
    items,
    line,
    style === 'explicit' || list !== undefined
  );
  return match && { rank: Rank.userDefined, apply: match.apply };
}
