/** Turns the signatures in the library table into overload candidates, and matches into calls. */
import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import { getLibraryClass } from '../../library/classes';
import type { Operation, OperationTable } from '../../library/tableTypes';
import {
  createConstant,
  createExpression,
  createSequence,
  markLvalue,
  type CodeTemplate,
  type Expression,
} from '../../typedTree/expressions';
import { isObjectType, isSameType } from '../../typedTree/typeQueries';
import {
  byReference,
  byValue,
  OFFSET,
  TEXT,
  type QualifiedType,
  type Type,
} from '../../typedTree/types';
import { findBestMatch, type Candidate } from '../calls/overloads';
import type { Checker } from '../checker';
import { isNullConstant } from '../conversions/implicit';
import { Rank, type Conversion } from '../conversions/ranks';
import type { Entity, Scope } from '../scope';
import {
  bindOnce,
  createTraits,
  findDenotedVariable,
  getDecayedType,
  requireModifiable,
  toOwned,
  toValue,
} from '../values';
import { createString } from './conversions';
import { createEquality, createOrdering } from './orderings';
import { resolveTypeWord, type TypeBindings } from './typeWords';

export type Signature = {
  name: string;
  resultWord: string;
  parameterWords: string[];
  requiredCount: number;
  /** True when the operation changes nothing. */
  isConst: boolean;
  template: CodeTemplate;
};

export type LibraryCandidate = Candidate & { signature: Signature; bindings: TypeBindings };

export type LibraryMatch = { isExact: boolean; apply: () => Expression };

const SIGNATURE = /^(.+?) (operator[^(]+|\w+)\((.*)\)( const)?$/;

/** The parameters that are references in libstdc++. */
const REFERENCE_WORD = /(&|\b(T|Element|Scalar))$/;

/** No container can hold more elements than this within the memory limit. */
const SIZE_RANGE = [0, 2 ** 30] as const;

function parseSignature(text: string, operation: Operation): Signature {
  const [, resultWord, name, parameterList, constSuffix] = SIGNATURE.exec(text) ?? [];
  const words = parameterList ? parameterList.split(', ') : [];
  const template = typeof operation === 'string' ? { code: operation } : operation;
  return {
    name,
    resultWord,
    parameterWords: words.map(word => word.replace('?', '')),
    requiredCount: words.filter(word => !word.endsWith('?')).length,
    isConst: constSuffix !== undefined,
    template: resultWord === 'size_t' ? { ...template, range: SIZE_RANGE } : template,
  };
}

const parsedTables = new WeakMap<OperationTable, Map<string, Signature[]>>();

export function getSignatures(table: OperationTable): Map<string, Signature[]> {
  const parsed = parsedTables.get(table);
  if (parsed) return parsed;
  const signaturesByName = new Map<string, Signature[]>();
  for (const [text, operation] of Object.entries(table)) {
    const signature = parseSignature(text, operation);
    signaturesByName.set(signature.name, [
      ...(signaturesByName.get(signature.name) ?? []),
      signature,
    ]);
  }
  parsedTables.set(table, signaturesByName);
  return signaturesByName;
}

function resolveParameter(checker: Checker, word: string, bindings: TypeBindings): QualifiedType {
  const type = resolveTypeWord(checker, word.replace(/^(exact |const (?=.*&$))|&$/g, ''), bindings);
  return word.endsWith('&') && !word.startsWith('const ') ? byReference(type) : byValue(type);
}

/** Earlier signatures win ties. */
export function createCandidate(
  checker: Checker,
  signature: Signature,
  bindings: TypeBindings,
  index: number
): LibraryCandidate {
  const { name, requiredCount, parameterWords } = signature;
  const parameterTypes = parameterWords.map(word => resolveParameter(checker, word, bindings));
  return { name, requiredCount, parameterTypes, priority: -index, signature, bindings };
}

/** Appends the operands that `$T`, `$less` and the like stand for, and numbers their uses. */
function bindImplicitOperands(
  checker: Checker,
  code: string,
  operands: Expression[],
  bindings: TypeBindings,
  line: number
) {
  return code.replace(/\$(T|K|V|N|less|equals)\b/g, (_, name: string) => {
    const getType = (word: string) => resolveTypeWord(checker, word, bindings);
    if (name === 'less') operands.push(createOrdering(checker, getType('Element'), '<', line));
    else if (name === 'equals') operands.push(createEquality(checker, getType('Element'), line));
    else if (name === 'N') operands.push(createConstant(bindings.self?.count ?? 0, OFFSET, line));
    else operands.push(createTraits(getType(name), line));
    return `$${operands.length - 1}`;
  });
}

function convertOperands(
  checker: Checker,
  { signature, parameterTypes }: LibraryCandidate,
  conversions: Conversion[],
  operands: Expression[]
) {
  const locationIndices: number[] = [];
  conversions.forEach((conversion, index) => {
    const value = conversion.apply();
    const { type, isReference } = parameterTypes[index];
    const isBorrowed = signature.parameterWords[index].endsWith('&');
    const variable = findDenotedVariable(value);
    if (variable && REFERENCE_WORD.test(signature.parameterWords[index]))
      variable.isAddressTaken = true;
    if (isReference && !isObjectType(type)) locationIndices.push(operands.length);
    if (isReference) operands.push(requireModifiable(checker, value));
    else if (isBorrowed)
      operands.push(isObjectType(type) && value.isLvalue ? { ...value, isConst: true } : value);
    else operands.push(toOwned(value));
  });
  return locationIndices;
}

const REARRANGING_NAMES = /sort|^reverse$|permutation|heap|^nth_element$/;

/** Iterators carry no `const`, so this recognises `v.begin()` on a `const` container itself. */
function isIteratorOfConst({ kind, operands: [container] }: Expression): boolean {
  return (
    kind === 'intrinsic' &&
    container?.type.kind === 'library' &&
    container.isConst &&
    isObjectType(container.type)
  );
}

function hasReferenceInScope(scope: Scope | undefined, type: Type): boolean {
  if (!scope) return false;
  const isReference = (entity: Entity) =>
    entity.kind === 'variable' && entity.variable.isReference && entity.variable.type === type;
  return [...scope.entities.values()].some(isReference) || hasReferenceInScope(scope.parent, type);
}

/** Where a reference may name an element, wraps a rearranging algorithm as runtime/algorithms/slots.ts explains. */
function protectReferences(
  checker: Checker,
  { signature, bindings: { deduced } }: LibraryCandidate
): string {
  const { name, parameterWords, template } = signature;
  const isAtRisk =
    deduced &&
    isObjectType(deduced) &&
    REARRANGING_NAMES.test(name) &&
    hasReferenceInScope(checker.scope, deduced);
  if (!isAtRisk) return template.code;
  const bounds = parameterWords.flatMap((word, index) => (word === 'Less' ? [] : `$${index}`));
  return `slots.restoreSlots(slots.saveSlots([${bounds.join()}],$line),${template.code})`;
}

function applyCandidate(
  checker: Checker,
  candidate: LibraryCandidate,
  conversions: Conversion[],
  receiver: Expression | undefined,
  line: number
) {
  const { signature, bindings } = candidate;
  const { resultWord, isConst, template, name } = signature;
  const isContainer = receiver !== undefined && isObjectType(receiver.type);
  if (isContainer && receiver.isConst && !isConst) reject(line, messages.nonConstMethod(name));
  const effects: Expression[] = [];
  const operands = receiver ? [toValue(checker, receiver)] : [];
  const returnsFirstOperand = resultWord === 'Self&';
  const locationIndices = convertOperands(checker, candidate, conversions, operands);
  if (!receiver && REARRANGING_NAMES.test(name) && isIteratorOfConst(operands[0]))
    reject(line, messages.constArgument(name));
  if (returnsFirstOperand) operands[0] = bindOnce(checker, operands[0], effects);
  const operandCount = operands.length;
  const withDefaults = protectReferences(checker, candidate).replace(/\$(\d)/g, (match, index) =>
    Number(index) < operandCount ? match : 'undefined'
  );
  const code = bindImplicitOperands(checker, withDefaults, operands, bindings, line);
  // An algorithm returns the kind of iterator that it was given, which may be a plain pointer.
  const type: Type =
    !receiver && resultWord === 'iterator'
      ? operands[0].type
      : resolveTypeWord(
          checker,
          returnsFirstOperand ? 'void' : resultWord.replace(/^const (?=.*&$)|&$/g, ''),
          bindings
        );
  const details = {
    kind: 'intrinsic',
    template: { ...template, code },
    isPure: isConst,
    locationIndices,
  } as const;
  const result = createExpression(details, type, line, operands);
  if (returnsFirstOperand) return createSequence([...effects, result], operands[0]);
  if (type === TEXT) return createString(checker, result);
  if (!resultWord.endsWith('&')) return result;
  return markLvalue(result, resultWord.startsWith('const ') || (isContainer && receiver.isConst));
}

function hasExactArguments(
  { signature, parameterTypes }: LibraryCandidate,
  values: Expression[]
): boolean {
  return signature.parameterWords.every(
    (word, index) =>
      !word.startsWith('exact ') ||
      index >= values.length ||
      isSameType(getDecayedType(values[index]), parameterTypes[index].type)
  );
}

/** `{}` and `0` convert to an empty function, which the runtime could not call. */
function hasNullCallback({ parameterTypes }: LibraryCandidate, values: Expression[]): boolean {
  return values.some(
    (value, index) =>
      parameterTypes[index]?.type.kind === 'function' &&
      (value.kind === 'list' || isNullConstant(value))
  );
}

export function matchCandidates(
  checker: Checker,
  candidates: LibraryCandidate[],
  receiver: Expression | undefined,
  values: Expression[],
  line: number,
  allowsUserDefined = true
): LibraryMatch | undefined {
  const eligible = candidates.filter(
    candidate => hasExactArguments(candidate, values) && !hasNullCallback(candidate, values)
  );
  const match = findBestMatch(checker, eligible, values, line, allowsUserDefined);
  return (
    match && {
      isExact: match.conversions.every(({ rank }) => rank < Rank.promotion),
      apply: () => applyCandidate(checker, match.candidate, match.conversions, receiver, line),
    }
  );
}

export function getMemberSignatures(type: Type, name: string): Signature[] {
  return (
    (type.kind === 'library' && getSignatures(getLibraryClass(type.className).members).get(name)) ||
    []
  );
}
