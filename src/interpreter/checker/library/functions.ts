/** Calls to the library's free functions. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import { LIBRARY_FUNCTIONS } from '../../library/functions';
import { findLibraryName, getLibraryNameKind } from '../../library/names';
import type { ExpressionNode, NameNode } from '../../parser/ast';
import { createConstant, type Expression } from '../../typedTree/expressions';
import {
  isArithmetic,
  isLibraryClass,
  isObjectType,
  isSameType,
} from '../../typedTree/typeQueries';
import { INT, type Type } from '../../typedTree/types';
import { callFunction, listFunctionCandidates } from '../calls/functionCalls';
import { findBestMatch, rejectCall } from '../calls/overloads';
import type { Checker } from '../checker';
import { foldMathCall } from '../constantFolding';
import { rejectConflictingValues } from '../expressions/unsequenced';
import { isInStd, requireLibraryName } from '../names';
import { getDecayedType } from '../values';
import { callStaticMember } from './constants';
import { findPreludeFunctions } from './prelude';
import {
  createCandidate,
  getSignatures,
  matchCandidates,
  type LibraryCandidate,
  type LibraryMatch,
  type Signature,
} from './signatures';
import { findSpecialForm } from './specialForms';
import { hasTypeQualifier } from './types';

const NUMERIC_TEMPLATE_NAMES = /^(min|max|minmax|swap|__gcd)$/;
const REFERENCE_TAKING_NAMES = /^(min|max|swap|make_pair|make_tuple)$/;

/** Deduces `T` from the first argument. Returns null if the signature has a `T` that it cannot be. */
function deduceElementType(
  { parameterWords }: Signature,
  first: Expression | undefined
): Type | null | undefined {
  const word = parameterWords[0]?.replace('exact ', '');
  if (!/^(T\*|Scalar&?|reverse_iterator)$/.test(word ?? '')) return undefined;
  const type = first && getDecayedType(first);
  if (word === 'T*')
    return type?.kind === 'pointer' && type.target.kind !== 'array' && type.target.kind !== 'void'
      ? type.target
      : null;
  if (word === 'reverse_iterator')
    return type?.kind === 'library' ? (type.typeArguments[0] ?? null) : null;
  const isScalar =
    word === 'Scalar'
      ? type && isArithmetic(type)
      : first && !isObjectType(first.type) && first.type.kind !== 'array';
  return isScalar && type ? type : null;
}

/** Outside `std`, C has only `int abs(int)` and the `double` forms, unless `<math.h>` exports the rest. */
function seesOverloads(checker: Checker, name: NameNode): boolean {
  return (
    isInStd(name) ||
    checker.scope.isLibraryNameUsed(name.identifier) ||
    checker.headers.has('global overloads') ||
    !findLibraryName(name.identifier)?.isGlobal
  );
}

function isUnsignedAfterPromotion(type: Type): boolean {
  return type.kind === 'integer' && !type.isSigned && type.rank >= INT.rank;
}

/** An argument of such a type makes the functions of `std` visible without `std::`. */
function belongsToStd(type: Type): boolean {
  if (type.kind === 'array') return belongsToStd(type.element);
  if (type.kind === 'pointer') return type.isIterator || belongsToStd(type.target);
  return type.kind === 'library' || (type.kind === 'class' && type.tupleKind !== undefined);
}

function listTableCandidates(
  checker: Checker,
  name: NameNode,
  values: Expression[],
  line: number
): LibraryCandidate[] {
  const signatures = name.templateArguments
    ? []
    : (getSignatures(LIBRARY_FUNCTIONS).get(name.identifier) ?? []);
  const cSignatures = name.identifier === 'abs' ? signatures.slice(0, 1) : signatures.slice(-1);
  return (seesOverloads(checker, name) ? signatures : cSignatures).flatMap((signature, index) => {
    const deduced = deduceElementType(signature, values[0]);
    return deduced === null ? [] : createCandidate(checker, signature, { deduced, line }, index);
  });
}

function listPreludeCandidates(checker: Checker, name: NameNode, values: Expression[]) {
  const functions = findPreludeFunctions(checker, name.identifier);
  return functions
    ? listFunctionCandidates(checker, functions, values, name.templateArguments)
    : [];
}

/** Lowers `min({a, b, c})` on numbers to `min(min(a, b), c)`, which builds no list. */
function matchExtremumOfList(
  checker: Checker,
  name: NameNode,
  values: Expression[],
  line: number
): LibraryMatch | undefined {
  const items = values.length === 1 && values[0].kind === 'list' ? values[0].operands : [];
  const isUniform = items.every(
    ({ type }) => isArithmetic(type) && isSameType(type, items[0].type)
  );
  if (!/^(min|max)$/.test(name.identifier) || items.length < 2 || items.length > 16 || !isUniform)
    return undefined;
  const apply = () =>
    items.reduce((best, item) => applyLibraryFunction(checker, name, [best, item], line));
  return { isExact: true, apply };
}

/** Tries the table's native code first, then the general C++ version. */
export function matchLibraryFunction(
  checker: Checker,
  name: NameNode,
  values: Expression[],
  line: number
): LibraryMatch | undefined {
  const listMatch = matchExtremumOfList(checker, name, values, line);
  if (listMatch) return listMatch;
  const tableMatch = matchCandidates(
    checker,
    listTableCandidates(checker, name, values, line),
    undefined,
    values,
    line
  );
  // `<cmath>` has templates that take any numbers exactly, so they beat a learner's converting overload.
  const isMathTemplate =
    findLibraryName(name.identifier)?.header === 'cmath' &&
    seesOverloads(checker, name) &&
    values.every(({ type }) => isArithmetic(type));
  if (tableMatch) return isMathTemplate ? { ...tableMatch, isExact: true } : tableMatch;
  const match = findBestMatch(checker, listPreludeCandidates(checker, name, values), values, line);
  // A number is no iterator or container, so the learner's own `next(int)` has no rival.
  const isExact =
    !values[0] || !isArithmetic(values[0].type) || NUMERIC_TEMPLATE_NAMES.test(name.identifier);
  return match && { isExact, apply: () => callFunction(checker, match, line) };
}

/** The table's `text` accepts a `string`, which C's own functions do not. */
function rejectStringArgument(identifier: string, values: Expression[], line: number): void {
  const header = findLibraryName(identifier)?.header;
  if (header !== 'cstring' && header !== 'cstdio' && !/^(ato|system)/.test(identifier)) return;
  const fixedValues = /(printf|scanf)$/.test(identifier) ? values.slice(0, 1) : values;
  if (fixedValues.some(({ type }) => isLibraryClass(type, 'string')))
    reject(line, messages.stringAsCString(identifier));
}

export function applyLibraryFunction(
  checker: Checker,
  name: NameNode,
  values: Expression[],
  line: number
): Expression {
  const { identifier } = name;
  if (REFERENCE_TAKING_NAMES.test(identifier)) rejectConflictingValues(values, () => true);
  rejectStringArgument(identifier, values, line);
  const specialForm = findSpecialForm(identifier);
  if (specialForm) return specialForm(checker, values, line, name);
  const [first, second] = values;
  const isAmbiguous = identifier === 'abs' && first && isUnsignedAfterPromotion(first.type);
  if (isAmbiguous && seesOverloads(checker, name)) reject(line, messages.unsignedAbsolute());
  // g++ compares two literals while it compiles, and then gives only the sign.
  if (
    identifier === 'strcmp' &&
    first?.kind === 'bytes' &&
    second?.kind === 'bytes' &&
    values.length === 2
  ) {
    return createConstant(
      Number(first.bytes > second.bytes) - Number(first.bytes < second.bytes),
      INT,
      line
    );
  }
  const match = matchLibraryFunction(checker, name, values, line);
  if (match) return foldMathCall(identifier, match.apply());
  if (
    /^(min|max|swap|__gcd)$/.test(identifier) &&
    values.length === 2 &&
    !isSameType(first.type, second.type)
  ) {
    reject(line, messages.mismatchedArguments(identifier, first.type.name, second.type.name));
  }
  const candidates = [
    ...listTableCandidates(checker, name, values, line),
    ...listPreludeCandidates(checker, name, values),
  ];
  if (
    !getSignatures(LIBRARY_FUNCTIONS).has(identifier) &&
    !findPreludeFunctions(checker, identifier)
  ) {
    if (/^(cin|cout)$/.test(identifier))
      reject(line, messages.streamWithoutArrows(identifier === 'cin' ? '>>' : '<<'));
    if (getLibraryNameKind(identifier) === 'typeTemplate' && values.length === 0)
      reject(line, messages.missingTemplateArguments(identifier));
    if (findLibraryName(identifier)?.header === 'ios')
      rejectUnsupported(line, `calling \`${identifier}\``);
    reject(line, messages.notCallable(identifier));
  }
  return rejectCall(checker, identifier, candidates, values, line);
}

export function callLibraryFunction(
  checker: Checker,
  name: NameNode,
  nodes: ExpressionNode[],
  line: number
): Expression {
  if (hasTypeQualifier(name))
    return callStaticMember(checker, name, checker.checkExpressions(nodes), line);
  const isFunction = getLibraryNameKind(name.identifier) === 'function';
  if (!isFunction) requireLibraryName(checker, name);
  const values = checker.checkExpressions(nodes);
  const hasLibraryArgument = values.some(({ type }) => belongsToStd(type));
  requireLibraryName(
    checker,
    hasLibraryArgument ? { ...name, qualifiers: [{ identifier: 'std' }] } : name
  );
  return applyLibraryFunction(checker, name, values, line);
}
