import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import { createConstant, createExpression, type Expression } from '../../typedTree/expressions';
import { isArithmetic, isIntegral } from '../../typedTree/typeQueries';
import { BOOL, INT } from '../../typedTree/types';
import type { Checker } from '../checker';
import { convertArithmetic, promoteType } from '../conversions/arithmetic';
import { convertToCondition } from '../conversions/implicit';
import { callLibraryMember, hasLibraryMember } from '../library/members';
import { createDereference, takeAddress, toValue } from '../values';
import { createUpdate } from './assignment';
import { toBuiltinOperand } from './binary';
import { createArithmetic, createNot } from './operators';
import { findUserOperation } from './overloadedOperators';

function checkIncrement(
  checker: Checker,
  operator: string,
  operand: Expression,
  line: number,
  isPostfix: boolean
) {
  const { type } = operand;
  const isIterator = hasLibraryMember(type, `operator${operator}`);
  const isSteppable =
    type.kind === 'pointer' || type.kind === 'float' || (type.kind === 'integer' && type !== BOOL);
  const isIncrementedBool = type === BOOL && operator === '++';
  if (!isIterator && !isSteppable && !isIncrementedBool)
    reject(line, messages.invalidOperand(operator, type.name));
  const step = (current: Expression) =>
    isIterator
      ? callLibraryMember(checker, current, `operator${operator}`, [], line)
      : checker.applyBinary(operator[0], current, createConstant(1, INT, line), line);
  // An iterator is a class in C++, so `--s.end()` is valid although it changes no variable.
  const isTemporaryIterator =
    !operand.isLvalue && (isIterator || (type.kind === 'pointer' && type.isIterator));
  if (isTemporaryIterator) return isPostfix ? operand : step(operand);
  return createUpdate(checker, operand, isPostfix, step);
}

function checkArithmeticUnary(
  checker: Checker,
  operator: string,
  operand: Expression,
  line: number
) {
  const value = toBuiltinOperand(checker, operand);
  if (!(operator === '~' ? isIntegral : isArithmetic)(value.type)) {
    reject(line, messages.invalidOperand(operator, value.type.name));
  }
  const type = promoteType(value.type);
  const promoted = convertArithmetic(value, type);
  if (operator === '+') return { ...promoted, isLvalue: false };
  if (operator === '~')
    return createArithmetic(
      '^',
      promoted,
      convertArithmetic(createConstant(-1, INT, line), type),
      line
    );
  if (type.kind !== 'float')
    return createArithmetic('-', createConstant(0, type, line), promoted, line);
  if (promoted.kind === 'constant') return createConstant(-promoted.value, type, line);
  return createExpression({ kind: 'unary', operator }, type, line, [promoted]);
}

export function checkUnary(
  checker: Checker,
  operator: string,
  operand: Expression,
  line: number,
  isPostfix = false
): Expression {
  const { type } = operand;
  const operands = isPostfix ? [operand, createConstant(0, INT, line)] : [operand];
  const overloaded = findUserOperation(checker, operator, operands, line);
  if (overloaded) return overloaded;
  if (operator === '++' || operator === '--')
    return checkIncrement(checker, operator, operand, line, isPostfix);
  if (operator === '!') return createNot(convertToCondition(checker, operand));
  if ((operator === '*' || operator === '~') && hasLibraryMember(type, `operator${operator}`)) {
    return callLibraryMember(checker, operand, `operator${operator}`, [], line);
  }
  if (operator === '*')
    return type.kind === 'function'
      ? operand
      : createDereference({ ...toValue(checker, operand), line });
  if (operator !== '&') return checkArithmeticUnary(checker, operator, operand, line);
  if (operand.kind === 'function' || type.kind === 'overloadSet') return operand;
  return operand.isLvalue ? takeAddress(checker, operand) : reject(line, messages.addressOfValue());
}
