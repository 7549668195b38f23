/**
 * Bounds on integer values. Where they show that a result cannot overflow, that a `long long`
 * cannot be a BigInt or that an index cannot be negative, the generator leaves the check out.
 */
import type { Expression } from '../../typedTree/expressions';
import { getBody, visitExpressions, visitStatements } from '../../typedTree/statements';
import type { FunctionSymbol, Variable } from '../../typedTree/symbols';
import { getIntegerType } from '../../typedTree/typeQueries';
import { BOOL, OFFSET, type Type } from '../../typedTree/types';
import { findCountedLoop, type CountedLoop } from './countedLoops';

export type Range = readonly [min: number, max: number];

export const SAFE_RANGE: Range = [-Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER];

const UNBOUNDED: Range = [-Infinity, Infinity];

/** No loop gets through this many iterations within any time limit. */
const MAX_ITERATION_COUNT = 2 ** 40;

export function getTypeRange(type: Type): Range {
  if (type === BOOL) return [0, 1];
  if (type === OFFSET) return SAFE_RANGE;
  if (type.kind !== 'integer' && type.kind !== 'enum') return UNBOUNDED;
  const { size, isSigned } = getIntegerType(type);
  const count = 2 ** (size * 8);
  return isSigned ? [-count / 2, count / 2 - 1] : [0, count - 1];
}

export function isWithin(inner: Range, outer: Range): boolean {
  return inner[0] >= outer[0] && inner[1] <= outer[1];
}

/** True when the value is certainly an exact JavaScript number. */
export function isSafe(range: Range): boolean {
  return isWithin(range, SAFE_RANGE);
}

function getMagnitude([min, max]: Range): number {
  return Math.max(-min, max);
}

export function intersect(left: Range, right: Range): Range {
  return [Math.max(left[0], right[0]), Math.min(left[1], right[1])];
}

function unite(ranges: Range[]): Range {
  return ranges.reduce(
    (union, [min, max]) => [Math.min(union[0], min), Math.max(union[1], max)],
    [Infinity, -Infinity]
  );
}

/** The range of the mathematical result, before any wrapping. */
export function computeExactRange(operator: string, left: Range, right: Range): Range {
  const isNonNegative = left[0] >= 0;
  switch (operator) {
    case '+':
      return [left[0] + right[0], left[1] + right[1]];
    case '-':
      return [left[0] - right[1], left[1] - right[0]];
    case '*': {
      const products = [
        left[0] * right[0],
        left[0] * right[1],
        left[1] * right[0],
        left[1] * right[1],
      ];
      return [Math.min(...products), Math.max(...products)];
    }
    case '/': {
      const limit = Math.ceil(getMagnitude(left) / Math.max(right[0], 1));
      return [isNonNegative && right[0] >= 0 ? 0 : -limit, limit];
    }
    case '%': {
      const limit = Math.min(getMagnitude(left), getMagnitude(right) - 1);
      return [isNonNegative ? 0 : -limit, limit];
    }
    case '&':
      return isNonNegative || right[0] >= 0
        ? [0, Math.min(isNonNegative ? left[1] : Infinity, right[0] >= 0 ? right[1] : Infinity)]
        : UNBOUNDED;
    case '>>':
      return [Math.min(left[0], 0), Math.max(left[1], 0)];
    default:
      return UNBOUNDED;
  }
}

export class ValueRanges {
  /** What each variable is ever given. Undefined stands for a value that cannot be seen. */
  private readonly writes = new Map<Variable, (Expression | CountedLoop | undefined)[]>();
  private readonly variableRanges = new Map<Variable, Range>();
  /** Narrower ranges that hold in the code being emitted, because a guard has just tested them. */
  assumptions = new Map<Variable, Range>();
  provenNumbers = new Set<Expression>();
  private isInferring = false;

  constructor(functions: FunctionSymbol[]) {
    for (const symbol of functions) this.collectWrites(symbol);
  }

  /** `current` is the target that a `current` node reads. */
  getRange(expression: Expression, current?: Expression): Range {
    const typeRange = getTypeRange(expression.type);
    if (typeRange === UNBOUNDED) return typeRange;
    if (!this.isInferring && this.provenNumbers.has(expression))
      return intersect(typeRange, SAFE_RANGE);
    const range = this.computeRange(expression, current);
    return isWithin(range, typeRange) && (isSafe(range) || expression.kind === 'constant')
      ? range
      : typeRange;
  }

  /** True when the step moves the counter towards the bound, so that it is taken not to overflow. */
  isMonotonic({ stride }: CountedLoop): boolean {
    const range = this.getRange(stride);
    return range[0] >= 1 && isSafe(range);
  }

  private computeRange(expression: Expression, current: Expression | undefined): Range {
    const { operands } = expression;
    const getOperandRange = (operand: Expression) => this.getRange(operand, current);
    switch (expression.kind) {
      case 'constant': {
        const value = Number(String(expression.value));
        return [value, value];
      }
      case 'default':
        return [0, 0];
      case 'variable':
        return (
          (!this.isInferring && this.assumptions.get(expression.variable)) ||
          this.getVariableRange(expression.variable)
        );
      case 'current':
        return current ? this.getRange(current) : UNBOUNDED;
      case 'convert':
        return getOperandRange(operands[0]);
      case 'sequence':
        return getOperandRange(operands[operands.length - 1]);
      case 'conditional':
        return unite(operands.slice(1).map(getOperandRange));
      case 'arithmetic':
        return computeExactRange(
          expression.operator,
          getOperandRange(operands[0]),
          getOperandRange(operands[1])
        );
      case 'intrinsic':
        return expression.template.range ?? UNBOUNDED;
      default:
        return UNBOUNDED;
    }
  }

  /** The union of everything assigned to the variable, wherever that happens. */
  private getVariableRange(variable: Variable): Range {
    const known = this.variableRanges.get(variable);
    if (known) return known;
    // A value that depends on the variable itself sees it as unbounded.
    this.variableRanges.set(variable, UNBOUNDED);
    const writes = this.writes.get(variable);
    if (!writes || variable.isAddressTaken || writes.includes(undefined)) return UNBOUNDED;
    const { isInferring } = this;
    this.isInferring = true;
    const values = writes.flatMap(write =>
      write && 'kind' in write ? [this.getRange(write)] : []
    );
    const loops = writes.flatMap(write => (write && 'counter' in write ? write : []));
    // A static variable is zero until its initializer runs.
    const assigned = unite(variable.owner ? values : [...values, [0, 0]]);
    const range = unite([assigned, ...loops.map(loop => this.getCounterRange(loop, assigned))]);
    this.isInferring = isInferring;
    this.variableRanges.set(variable, range);
    return range;
  }

  private getCounterRange(loop: CountedLoop, assigned: Range): Range {
    if (!this.isMonotonic(loop)) return UNBOUNDED;
    const [min, max] = getTypeRange(loop.counter.type);
    const bound = this.getRange(loop.bound);
    const stride = this.getRange(loop.stride)[1];
    const overshoot = stride - (loop.isInclusive ? 0 : 1);
    const reach = stride * MAX_ITERATION_COUNT;
    return loop.direction > 0
      ? [assigned[0], Math.min(max, bound[1] + overshoot, assigned[1] + reach)]
      : [Math.max(min, bound[0] - overshoot, assigned[0] - reach), assigned[1]];
  }

  private collectWrites(symbol: FunctionSymbol): void {
    const note = (variable: Variable, write: Expression | CountedLoop | undefined) => {
      const writes = this.writes.get(variable) ?? [];
      this.writes.set(variable, writes);
      writes.push(write);
    };
    const noteTarget = (target: Expression, write: Expression | CountedLoop | undefined) => {
      if (target.kind === 'variable') note(target.variable, write);
      else if (target.kind === 'sequence')
        noteTarget(target.operands[target.operands.length - 1], undefined);
    };
    const steps = new Map<Expression, CountedLoop>();
    for (const parameter of symbol.parameters) note(parameter, undefined);
    visitStatements(getBody(symbol), statement => {
      if (statement.kind === 'declaration') note(statement.variable, statement.value);
      const loop = statement.kind === 'loop' ? findCountedLoop(statement) : undefined;
      if (loop) steps.set(loop.update, loop);
    });
    visitExpressions(getBody(symbol), expression => {
      const { operands } = expression;
      if (expression.kind === 'initialize') note(expression.variable, operands[0]);
      else if (expression.kind === 'assign' || expression.kind === 'update')
        noteTarget(operands[0], steps.get(expression) ?? operands[1]);
      else if (expression.kind === 'intrinsic')
        expression.locationIndices?.forEach(index => noteTarget(operands[index], undefined));
      else if (expression.kind === 'lambda')
        expression.closure.captures.forEach(({ variable }) => note(variable, undefined));
    });
  }
}
