import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import type { ExpressionNode } from '../../parser/ast';
import { markLvalue, type Expression } from '../../typedTree/expressions';
import { isArithmetic, isSameType } from '../../typedTree/typeQueries';
import { VOID, type Type } from '../../typedTree/types';
import type { Checker } from '../checker';
import { findCommonType } from '../conversions/arithmetic';
import { convertTo, findConversion } from '../conversions/implicit';
import { createConditional, getDecayedType, reinterpret, toOwned } from '../values';
import { checkCondition } from './binary';

function findResultType(checker: Checker, whenTrue: Expression, whenFalse: Expression): Type {
  const trueType = getDecayedType(whenTrue);
  const falseType = getDecayedType(whenFalse);
  if (isSameType(trueType, falseType)) return trueType;
  if (isArithmetic(trueType) && isArithmetic(falseType)) return findCommonType(trueType, falseType);
  if (!isArithmetic(trueType) && findConversion(checker, whenFalse, trueType)) return trueType;
  if (!isArithmetic(falseType) && findConversion(checker, whenTrue, falseType)) return falseType;
  return reject(whenTrue.line, messages.mismatchedBranches(trueType.name, falseType.name));
}

export function checkConditional(
  checker: Checker,
  node: ExpressionNode & { kind: 'conditional' }
): Expression {
  const condition = checkCondition(checker, node.condition);
  const branchNodes = [node.whenTrue, node.whenFalse];
  const branches = checker.unassignedReads.checkBranch(() =>
    branchNodes.map(branch => checker.checkExpression(branch))
  );
  const throwIndex = branchNodes.findIndex(branch => branch.kind === 'throw');
  if (throwIndex >= 0)
    branches[throwIndex] = reinterpret(branches[throwIndex], branches[1 - throwIndex].type);
  if (branches.every(({ type }) => type === VOID))
    return createConditional(condition, branches[0], branches[1]);
  const type = findResultType(checker, branches[0], branches[1]);
  const [whenTrue, whenFalse] = checker.unassignedReads.checkBranch(() =>
    branches.map(branch => convertTo(checker, branch, type))
  );
  if (condition.kind === 'constant') return condition.value === 1 ? whenTrue : whenFalse;
  if (!whenTrue.isLvalue || !whenFalse.isLvalue)
    return createConditional(condition, toOwned(whenTrue), toOwned(whenFalse));
  return markLvalue(
    createConditional(condition, whenTrue, whenFalse),
    whenTrue.isConst || whenFalse.isConst
  );
}
