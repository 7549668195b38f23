/** Calls to member functions that the learner declared. */
import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import type { NameNode, TemplateArgumentNode } from '../../parser/ast';
import type { Expression } from '../../typedTree/expressions';
import { BOOL, type Type } from '../../typedTree/types';
import { checkAccess, checkBaseAccess } from '../access';
import type { Checker } from '../checker';
import { findConversion } from '../conversions/implicit';
import { Rank, type Conversion } from '../conversions/ranks';
import { callLibraryMember, hasLibraryMember } from '../library/members';
import type { FunctionSet, Overload, Scope } from '../scope';
import { createDefault } from '../values';
import {
  createArguments,
  createCall,
  getMatchedOverload,
  noteCall,
  type FunctionMatch,
} from './functionCalls';
import { findBestMatch, listCandidates, rejectCall } from './overloads';

export type Methods = { functions: FunctionSet; scope: Scope };

export function findMethods(checker: Checker, type: Type, name: string): Methods | undefined {
  const lookup =
    type.kind === 'class' ? checker.getClassDetails(type).scope.findMember(name) : undefined;
  if (name === 'operator=' && lookup?.scope.ownerClass !== type) return undefined;
  return lookup?.entity.kind === 'functions'
    ? { functions: lookup.entity, scope: lookup.scope }
    : undefined;
}

/** The overload whose `const` agrees with the object's wins a tie. */
function listMethodCandidates(
  checker: Checker,
  { overloads, templates }: FunctionSet,
  object: Expression | undefined,
  values: Expression[],
  templateArguments?: TemplateArgumentNode[]
) {
  const isConst = object?.isConst ?? false;
  return [
    ...(templateArguments ? [] : overloads).flatMap(overload =>
      listCandidates([overload], Number(overload.symbol.isConst === isConst))
    ),
    ...checker.listTemplateCandidates(templates, values, templateArguments ?? []),
  ];
}

export function matchMethod(
  checker: Checker,
  { functions }: Methods,
  object: Expression,
  values: Expression[],
  line: number
) {
  const candidates = listMethodCandidates(checker, functions, object, values);
  return findBestMatch(checker, candidates, values, line);
}

/** `isQualified` marks `Base::f()`, which bypasses virtual dispatch. */
export function applyMethod(
  checker: Checker,
  match: FunctionMatch,
  object: Expression | undefined,
  line: number,
  isQualified = false
): Expression {
  const overload = getMatchedOverload(match, line);
  const { symbol } = overload;
  checkAccess(checker, overload.scope, overload.access, symbol.name, line);
  const isVirtual = symbol.virtualSlot !== undefined && !isQualified;
  if (!isVirtual || !checker.pureFunctions.has(symbol)) noteCall(checker, symbol, line);
  const operands = createArguments(checker, overload, match.conversions);
  if (symbol.isStatic) return createCall(symbol, operands, line);
  if (!object) reject(line, messages.memberWithoutObject(symbol.name));
  checkBaseAccess(checker, object.type, symbol.ownerClass, line);
  if (object.isConst && !symbol.isConst) reject(line, messages.nonConstMethod(symbol.name));
  return createCall(symbol, [object, ...operands], line, isVirtual);
}

/** `name` is given when the source names the function. */
export function callMethod(
  checker: Checker,
  functions: FunctionSet,
  object: Expression | undefined,
  values: Expression[],
  line: number,
  name?: NameNode
): Expression {
  const candidates = listMethodCandidates(
    checker,
    functions,
    object,
    values,
    name?.templateArguments
  );
  const displayName = name?.identifier ?? candidates[0]?.name ?? 'this operator';
  const match =
    findBestMatch(checker, candidates, values, line) ??
    rejectCall(checker, displayName, candidates, values, line);
  return applyMethod(checker, match, object, line, !!name?.qualifiers.length);
}

/** Finds an `operator T()` whose result converts to `to`. */
export function findConversionOperator(
  checker: Checker,
  object: Expression,
  to: Type,
  allowsExplicit: boolean
): Conversion | undefined {
  const { type, line } = object;
  if (allowsExplicit && to === BOOL && hasLibraryMember(type, 'toBool')) {
    return {
      rank: Rank.userDefined,
      apply: () => callLibraryMember(checker, object, 'toBool', [], line),
    };
  }
  let best: { rank: number; overload: Overload } | undefined;
  for (const overload of findMethods(checker, type, 'operator type')?.functions.overloads ?? []) {
    if (overload.isExplicit && !allowsExplicit) continue;
    const rank = findConversion(
      checker,
      createDefault(overload.symbol.result.type, line),
      to,
      false
    )?.rank;
    if (rank !== undefined && rank < (best?.rank ?? Infinity)) best = { rank, overload };
  }
  if (!best) return undefined;
  const match = { candidate: listCandidates([best.overload])[0], conversions: [] };
  const apply = () => {
    const result = applyMethod(checker, match, object, line);
    return findConversion(checker, result, to, false)?.apply() ?? result;
  };
  return { rank: Rank.userDefined, apply };
}
