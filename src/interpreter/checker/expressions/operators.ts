/** The built-in binary operators on numbers and pointers. Operands are already values. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import { createConstant, createExpression, type Expression } from '../../typedTree/expressions';
import { getLeafCount, isArithmetic, isIntegral, isSameType } from '../../typedTree/typeQueries';
import { BOOL, LONG, OFFSET, VOID } from '../../typedTree/types';
import type { Checker } from '../checker';
import { foldArithmetic, foldComparison, isComparisonOperator } from '../constantFolding';
import { convertArithmetic, findCommonType, promoteType } from '../conversions/arithmetic';
import { findConversion } from '../conversions/implicit';

const INTEGER_OPERATORS = new Set(['%', '&', '|', '^', '<<', '>>']);

/** `left` has the type of the result. */
export function createArithmetic(
  operator: string,
  left: Expression,
  right: Expression,
  line: number
) {
  const { type } = left;
  const isConstant = left.kind === 'constant' && right.kind === 'constant';
  const folded = isConstant ? foldArithmetic(operator, left.value, right.value, type) : undefined;
  if (folded !== undefined) return createConstant(folded, type, line);
  return createExpression({ kind: 'arithmetic', operator }, type, line, [left, right]);
}

export function createComparison(
  operator: string,
  left: Expression,
  right: Expression,
  line: number
) {
  if (left.kind === 'constant' && right.kind === 'constant') {
    return createConstant(foldComparison(operator, left.value, right.value), BOOL, line);
  }
  return createExpression({ kind: 'comparison', operator }, BOOL, line, [left, right]);
}

/** Both operands are `bool`. */
export function createLogical(operator: string, left: Expression, right: Expression): Expression {
  if (left.kind !== 'constant') {
    return createExpression({ kind: 'logical', operator }, BOOL, left.line, [left, right]);
  }
  return (left.value === 1) === (operator === '&&') ? { ...right, isLvalue: false } : left;
}

export function createNot(condition: Expression): Expression {
  const { line } = condition;
  if (condition.kind === 'constant')
    return createConstant(Number(condition.value === 0), BOOL, line);
  return createExpression({ kind: 'unary', operator: '!' }, BOOL, line, [condition]);
}

function applyToNumbers(
  operator: string,
  left: Expression,
  right: Expression,
  line: number
): Expression {
  if (INTEGER_OPERATORS.has(operator) && !(isIntegral(left.type) && isIntegral(right.type))) {
    const typeName = (isIntegral(left.type) ? right : left).type.name;
    reject(
      line,
      operator === '%'
        ? messages.floatRemainder(typeName)
        : messages.floatBitwise(operator, typeName)
    );
  }
  if (operator === '<<' || operator === '>>') {
    const shifted = convertArithmetic(left, promoteType(left.type));
    return createArithmetic(operator, shifted, convertArithmetic(right, OFFSET), line);
  }
  const type = findCommonType(left.type, right.type);
  const create = isComparisonOperator(operator) ? createComparison : createArithmetic;
  return create(operator, convertArithmetic(left, type), convertArithmetic(right, type), line);
}

function offsetPointer(operator: string, pointer: Expression, count: Expression, line: number) {
  const offset = convertArithmetic(count, OFFSET);
  const signedOffset =
    operator === '+'
      ? offset
      : createArithmetic('-', createConstant(0, OFFSET, line), offset, line);
  return createExpression({ kind: 'pointerOffset' }, pointer.type, line, [pointer, signedOffset]);
}

function subtractPointers(left: Expression, right: Expression, line: number): Expression {
  const stride = left.type.kind === 'pointer' ? getLeafCount(left.type.target) : 1;
  if (!stride) rejectUnsupported(line, 'subtracting pointers to rows of variable size');
  const code = `pointers.subtract($0,$1,$line)${stride === 1 ? '' : `/${stride}|0`}`;
  const template = { code: `(${code})`, range: [-(2 ** 30), 2 ** 30] } as const;
  return createExpression({ kind: 'intrinsic', template, isPure: true }, LONG, line, [left, right]);
}

function applyToPointers(
  checker: Checker,
  operator: string,
  left: Expression,
  right: Expression,
  line: number
) {
  const isOffset = (pointer: Expression, count: Expression) =>
    pointer.type.kind === 'pointer' && pointer.type.target !== VOID && isIntegral(count.type);
  if ((operator === '+' || operator === '-') && isOffset(left, right))
    return offsetPointer(operator, left, right, line);
  if (operator === '+' && isOffset(right, left)) return offsetPointer(operator, right, left, line);
  const convertedRight = findConversion(checker, right, left.type, false);
  const convertedLeft = convertedRight
    ? undefined
    : findConversion(checker, left, right.type, false);
  if (!convertedRight && !convertedLeft) return undefined;
  const first = convertedLeft?.apply() ?? left;
  const second = convertedRight?.apply() ?? right;
  if (first.type.kind !== 'pointer' && first.type.kind !== 'function') return undefined;
  if (isComparisonOperator(operator)) return createComparison(operator, first, second, line);
  return operator === '-' && first.type.kind === 'pointer'
    ? subtractPointers(first, second, line)
    : undefined;
}

export function findBuiltinOperation(
  checker: Checker,
  operator: string,
  left: Expression,
  right: Expression,
  line: number
) {
  if (isArithmetic(left.type) && isArithmetic(right.type))
    return applyToNumbers(operator, left, right, line);
  if (
    left.type.kind === 'enum' &&
    isSameType(left.type, right.type) &&
    isComparisonOperator(operator)
  ) {
    return createComparison(operator, left, right, line);
  }
  const hasPointer = [left, right].some(
    ({ type }) => type.kind === 'pointer' || type.kind === 'function'
  );
  return hasPointer ? applyToPointers(checker, operator, left, right, line) : undefined;
}
