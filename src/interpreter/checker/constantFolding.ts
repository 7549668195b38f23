/** Evaluates operators on constants, as array sizes and `case` labels require. */
import {
  createWideArithmetic,
  convertInteger,
  convertToDouble,
  WIDE_OPERATION_NAMES,
} from '../runtime/integerArithmetic';
import { math } from '../runtime/math';
import { createConstant, type Constant, type Expression } from '../typedTree/expressions';
import { getIntegerType } from '../typedTree/typeQueries';
import { BOOL, DOUBLE, FLOAT, OFFSET, type IntegerType, type Type } from '../typedTree/types';

const FLOAT_OPERATIONS: Record<string, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
};

const COMPARISONS: Record<string, (left: Constant, right: Constant) => boolean> = {
  '<': (left, right) => left < right,
  '>': (left, right) => left > right,
  '<=': (left, right) => left <= right,
  '>=': (left, right) => left >= right,
  '==': (left, right) => left === right,
  '!=': (left, right) => left !== right,
};

/** Holds the exact result of any operation on narrower types, which is then wrapped. */
const SIGNED_ARITHMETIC = createWideArithmetic(128, true);
const UNSIGNED_ARITHMETIC = createWideArithmetic(128, false);

export function isComparisonOperator(operator: string): boolean {
  return operator in COMPARISONS;
}

/** g++ clamps a constant that is out of range, although the same conversion at run time does not. */
function truncateFloat(value: number, { size, isSigned }: IntegerType): Constant {
  const limit = 2 ** (size * 8 - Number(isSigned));
  if (value >= limit) return SIGNED_ARITHMETIC.subtract(SIGNED_ARITHMETIC.fromDouble(limit), 1, 0);
  return SIGNED_ARITHMETIC.fromDouble(Math.max(value || 0, isSigned ? -limit : 0));
}

export function foldConversion(value: Constant, from: Type, to: Type): Constant {
  if (to === BOOL) return value === 0 ? 0 : 1;
  if (to.kind === 'float') {
    return to === FLOAT ? Math.fround(convertToDouble(value)) : convertToDouble(value);
  }
  const type = getIntegerType(to);
  const integer = from.kind === 'float' ? truncateFloat(Number(value), type) : value;
  const converted = convertInteger(integer, type.size * 8, type.isSigned);
  return to === OFFSET ? convertToDouble(converted) : converted;
}

/** Returns undefined for a division by zero, which is left to fail at run time. */
export function foldArithmetic(operator: string, left: Constant, right: Constant, type: Type) {
  if (type.kind === 'float') {
    return foldConversion(FLOAT_OPERATIONS[operator](Number(left), Number(right)), type, type);
  }
  if (right === 0 && (operator === '/' || operator === '%')) return undefined;
  const arithmetic = getIntegerType(type).isSigned ? SIGNED_ARITHMETIC : UNSIGNED_ARITHMETIC;
  return foldConversion(arithmetic[WIDE_OPERATION_NAMES[operator]](left, right, 0), type, type);
}

export function foldComparison(operator: string, left: Constant, right: Constant): Constant {
  return Number(COMPARISONS[operator](left, right));
}

/** Unlike the run-time `cbrt`, the compiler's is exact on perfect cubes. */
function computeExactCubeRoot(value: number): number {
  const root = Math.cbrt(value);
  const nearest = Math.round(root);
  return nearest * nearest * nearest === value ? nearest : root;
}

/** g++ computes these while it compiles, so `const int SIDE = sqrt(100);` can size an array. */
const MATH_FUNCTIONS = new Map<string, (first: number, second: number) => number>([
  ['ceil', Math.ceil],
  ['floor', Math.floor],
  ['log2', math.log2],
  ['log10', math.log10],
  ['pow', math.pow],
  ['round', math.round],
  ['sqrt', Math.sqrt],
  ['cbrt', computeExactCubeRoot],
]);

/** Returns `call`, which is to the library function `name`, or its value if that is a constant. */
export function foldMathCall(name: string, call: Expression): Expression {
  const compute = MATH_FUNCTIONS.get(name);
  if (!compute || call.type !== DOUBLE) return call;
  const values = call.operands.map(operand =>
    operand.kind === 'constant' ? Number(operand.value) : NaN
  );
  const result = values.some(Number.isNaN) ? NaN : compute(values[0], values[1]);
  return Number.isFinite(result) ? createConstant(result, DOUBLE, call.line) : call;
}
