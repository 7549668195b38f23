/** Decides what a call expression calls. */
import { findLibraryName } from '../../library/names';
import type { CallNode, MemberNode, NameNode } from '../../parser/ast';
import type { Expression } from '../../typedTree/expressions';
import { BOOL } from '../../typedTree/types';
import type { Checker } from '../checker';
import { Rank } from '../conversions/ranks';
import { createUpdate } from '../expressions/assignment';
import { checkMemberObject, findClassMember, referToMember } from '../expressions/members';
import { createNot } from '../expressions/operators';
import { findSelf } from '../expressions/variables';
import { callLibraryFunction, matchLibraryFunction } from '../library/functions';
import { callLibraryMember } from '../library/members';
import { findSpecialForm } from '../library/specialForms';
import { callTupleMember } from '../library/tuples';
import { isLibraryNameVisible, lookUpName } from '../names';
import type { FunctionSet } from '../scope';
import { callFunction, listFunctionCandidates } from './functionCalls';
import { callMethod } from './methods';
import { findBestMatch, rejectCall } from './overloads';

/** The learner's own `max` or `abs` competes with the library's, and wins unless it fits worse. */
export function callNamedFunction(
  checker: Checker,
  name: NameNode,
  functions: FunctionSet,
  values: Expression[],
  line: number
): Expression {
  const candidates = listFunctionCandidates(checker, functions, values, name.templateArguments);
  const match = findBestMatch(checker, candidates, values, line);
  const isExact = match?.conversions.every(({ rank }) => rank < Rank.promotion);
  const entry = findLibraryName(name.identifier);
  // C++11 has no `gcd` or `lcm`, so there the learner's has no rival.
  const hasRival = !match || entry?.isInCpp11;
  if (!isExact && hasRival && isLibraryNameVisible(checker, name)) {
    const meansLibrary = !match && (entry?.isGlobal || name.templateArguments);
    if (meansLibrary && findSpecialForm(name.identifier))
      return checker.applyLibraryFunction(name, values, line);
    const libraryMatch = matchLibraryFunction(checker, name, values, line);
    if (libraryMatch && (!match || libraryMatch.isExact)) return libraryMatch.apply();
  }
  return callFunction(
    checker,
    match ?? rejectCall(checker, name.identifier, candidates, values, line),
    line
  );
}

function checkMemberCall(checker: Checker, callee: MemberNode, node: CallNode): Expression {
  const { name } = callee;
  const object = checkMemberObject(checker, callee);
  const values = checker.checkExpressions(node.values);
  const { type } = object;
  if (name.identifier === 'flip' && type === BOOL && object.kind === 'intrinsic')
    return createUpdate(checker, object, false, createNot);
  if (type.kind === 'library')
    return callLibraryMember(checker, object, name.identifier, values, node.line);
  if (type.kind === 'class' && type.tupleKind && name.identifier === 'swap') {
    return callTupleMember(checker, object, values, node.line);
  }
  const lookup = findClassMember(checker, object, name);
  if (lookup.entity.kind !== 'functions') {
    return checker.callValue(referToMember(checker, object, lookup, name), values, node.line);
  }
  return callMethod(checker, lookup.entity, object, values, node.line, name);
}

export function checkCall(checker: Checker, node: CallNode): Expression {
  const { callee, line } = node;
  if (callee.kind === 'member') return checkMemberCall(checker, callee, node);
  if (callee.kind === 'name') {
    const { name } = callee;
    const lookup = lookUpName(checker, name);
    if (!lookup) return callLibraryFunction(checker, name, node.values, line);
    if (lookup.entity.kind === 'functions') {
      const values = checker.checkExpressions(node.values);
      const ownerClass = lookup.scope.ownerClass;
      if (!ownerClass) return callNamedFunction(checker, name, lookup.entity, values, line);
      const self = findSelf(checker, line, ownerClass);
      return callMethod(checker, lookup.entity, self, values, line, name);
    }
  }
  return checker.callValue(
    checker.checkExpression(callee),
    checker.checkExpressions(node.values),
    line
  );
}
