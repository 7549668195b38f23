import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import type { ExpressionNode } from '../../parser/ast';
import { isAssignmentOperator } from '../../parser/expressions';
import { createSequence, type Expression } from '../../typedTree/expressions';
import { isArithmetic, isLibraryClass } from '../../typedTree/typeQueries';
import { VOID } from '../../typedTree/types';
import { findMethods } from '../calls/methods';
import type { Checker } from '../checker';
import { isComparisonOperator } from '../constantFolding';
import { convertTo, convertToCondition } from '../conversions/implicit';
import { hasLibraryMember } from '../library/members';
import { findLibraryOperation } from '../library/operators';
import { findTieAssignment } from '../library/tuples';
import { toValue } from '../values';
import { createLogical, findBuiltinOperation } from './operators';
import { findUserOperation } from './overloadedOperators';
import { orderOperands } from './unsequenced';

export function rejectOperands(
  operator: string,
  left: Expression,
  right: Expression,
  line: number
): never {
  const [leftType, rightType] = [left.type, right.type];
  const isInput = hasLibraryMember(leftType, 'peek');
  const isOutput = hasLibraryMember(leftType, 'put');
  if (operator === '<<' && isInput && !isOutput) reject(line, messages.cinWithOutputArrows());
  if (operator === '>>' && isOutput && !isInput) reject(line, messages.coutWithInputArrows());
  if (leftType === VOID || rightType === VOID) reject(line, messages.voidValue());
  if (operator === '<<' && isOutput) reject(line, messages.cannotPrint(rightType.name));
  if (isInput && isLibraryClass(rightType, 'output_manipulator'))
    reject(line, messages.endlInInput());
  if (operator === '>>' && isInput && right.isConst) reject(line, messages.constArgument('cin'));
  if (operator === '>>' && isInput && !right.isLvalue) reject(line, messages.inputIntoValue());
  if (operator === '>>' && isInput) reject(line, messages.cannotRead(rightType.name));
  if (
    (isInput || isOutput || isLibraryClass(rightType, 'output_manipulator')) &&
    !operator.endsWith('>>')
  ) {
    reject(line, messages.operatorInStream(operator));
  }
  if (isComparisonOperator(operator) && right.kind === 'bytes' && isArithmetic(leftType)) {
    reject(line, messages.stringAsNumber(leftType.name));
  }
  return reject(line, messages.invalidOperands(operator, leftType.name, rightType.name));
}

/** Lets an object with an `operator int()` or the like take part in built-in arithmetic. */
export function toBuiltinOperand(checker: Checker, operand: Expression): Expression {
  const overloads = findMethods(checker, operand.type, 'operator type')?.functions.overloads;
  const conversion = overloads?.find(({ isExplicit }) => !isExplicit);
  return conversion
    ? convertTo(checker, operand, conversion.symbol.result.type)
    : toValue(checker, operand);
}

/** Applies any binary operator except assignment, `&&`, `||` and the comma. */
export function applyBinary(
  checker: Checker,
  operator: string,
  left: Expression,
  right: Expression,
  line: number
): Expression {
  return (
    findUserOperation(checker, operator, [left, right], line) ??
    findLibraryOperation(checker, operator, left, right, line) ??
    findBuiltinOperation(
      checker,
      operator,
      toBuiltinOperand(checker, left),
      toBuiltinOperand(checker, right),
      line
    ) ??
    rejectOperands(operator, left, right, line)
  );
}

/** Checks a value used as true or false, and warns when it is a bare `=`. */
export function checkCondition(checker: Checker, node: ExpressionNode): Expression {
  const value = checker.checkExpression(node);
  if (node.kind === 'binary' && node.operator === '=' && !node.isParenthesized) {
    checker.warn(node.line, messages.assignmentInCondition());
  }
  return convertToCondition(checker, value);
}

export function checkBinary(
  checker: Checker,
  node: ExpressionNode & { kind: 'binary' }
): Expression {
  const { operator, line } = node;
  if (operator === '&&' || operator === '||') {
    const condition = checkCondition(checker, node.left);
    const right = checker.unassignedReads.checkBranch(() => checkCondition(checker, node.right));
    return createLogical(operator, condition, right);
  }
  const tieAssignment =
    operator === '=' ? findTieAssignment(checker, node.left, node.right) : undefined;
  if (tieAssignment) return tieAssignment;
  const left = checker.checkExpression(node.left);
  const right = checker.checkExpression(node.right);
  if (operator === ',') return createSequence([left], right);
  if (isAssignmentOperator(operator)) return checker.checkAssignment(operator, left, right, line);
  return orderOperands(checker, left, right, (first, second) =>
    applyBinary(checker, operator, first, second, line)
  );
}
