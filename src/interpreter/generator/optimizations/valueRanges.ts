/**
 * Bounds on integer values. Where they show that a result cannot overflow, that a `long long`
 * cannot be a BigInt or that an index is in range, the generator leaves the check out.
 */
import type { Expression, ExpressionOf } from '../../typedTree/expressions';
import type { FunctionSymbol, Variable } from '../../typedTree/symbols';
import { getLeafType } from '../../typedTree/typeQueries';
import { FlowFacts, type Fact } from './flowFacts';
import {
  computeExactRange,
  getTypeRange,
  intersect,
  isSafe,
  isWithin,
  SMALL_RANGE,
  UNBOUNDED,
  unite,
  type Range,
} from './intervals';
import { findCellVariable, Writes, type Cell, type Write } from './writes';

/** No run executes this many statements within any time limit. */
const MAX_EXECUTION_COUNT = 2 ** 40;

/** These keep the analysis linear in the size of the program, and within a phone's stack. */
const MAX_FACT_COUNT = 40;
const MAX_INFERENCE_DEPTH = 24;

/** What holds only in the code that is being emitted. */
export type RangeContext = {
  /** Narrower ranges of loop counters. */
  assumptions: ReadonlyMap<Variable, Range>;
  /** The 64-bit values that a loop's guard has tested to be within SMALL_RANGE. */
  provenSmall: ReadonlySet<Expression>;
  /** False for code that is moved in front of the branches that its facts come from. */
  usesFacts: boolean;
};

type Step = Write & { kind: 'step' };

export class ValueRanges {
  context: RangeContext;
  private cache = new Map<Expression, Range>();
  private readonly base: { context: RangeContext; cache: Map<Expression, Range> };
  private readonly writes: Writes;
  private readonly inferred = new Map<Cell | Fact, Range>();
  private readonly flowFacts = new Map<FunctionSymbol, FlowFacts>();
  private inferenceDepth = 0;

  constructor(functions: FunctionSymbol[], usesFacts: boolean) {
    this.writes = new Writes(functions);
    this.context = { assumptions: new Map(), provenSmall: new Set(), usesFacts };
    this.base = { context: this.context, cache: this.cache };
  }

  runInContext<Result>(changes: Partial<RangeContext>, run: () => Result): Result {
    return this.runWith({ context: { ...this.context, ...changes }, cache: new Map() }, run);
  }

  getRange(expression: Expression): Range {
    const typeRange = getTypeRange(expression.type);
    if (typeRange === UNBOUNDED) return typeRange;
    const cached = this.cache.get(expression);
    if (cached) return cached;
    const exact = this.computeRange(expression);
    // A bound past 2^53 is too coarse to show that a result did not wrap.
    const mayWrap =
      expression.kind === 'convert' ||
      (expression.kind === 'arithmetic' && !'/%>>'.includes(expression.operator));
    const isKept = isWithin(exact, typeRange) && (isSafe(exact) || !mayWrap);
    const known = isKept ? exact : typeRange;
    const range = this.context.provenSmall.has(expression) ? intersect(known, SMALL_RANGE) : known;
    this.cache.set(expression, range);
    return range;
  }

  /** The range of every value that the variable ever has. */
  getVariableRange(variable: Variable): Range {
    return intersect(this.getCellRange(variable), getTypeRange(variable.type));
  }

  /** True when the step moves the counter one way, so that it is taken not to overflow. */
  isMonotonic({ stride }: { stride: Expression }): boolean {
    const range = this.getRange(stride);
    return range[0] >= 1 && isSafe(range);
  }

  private runWith<Result>(state: ValueRanges['base'], run: () => Result): Result {
    const { context, cache } = this;
    this.context = state.context;
    this.cache = state.cache;
    const result = run();
    this.context = context;
    this.cache = cache;
    return result;
  }

  /** Computes the range for `key` once. A value that depends on itself sees itself as unbounded. */
  private infer(key: Cell | Fact, compute: () => Range): Range {
    const known = this.inferred.get(key);
    if (known || this.inferenceDepth >= MAX_INFERENCE_DEPTH) return known ?? UNBOUNDED;
    this.inferred.set(key, UNBOUNDED);
    this.inferenceDepth++;
    const range = this.runWith(this.base, compute);
    this.inferenceDepth--;
    this.inferred.set(key, range);
    return range;
  }

  private computeRange(expression: Expression): Range {
    const { operands } = expression;
    switch (expression.kind) {
      case 'constant': {
        const { value } = expression;
        const number = typeof value === 'number' ? value : Number(String(value));
        return [number, number];
      }
      case 'default':
        return [0, 0];
      case 'variable':
        return this.getReadRange(expression);
      case 'element':
        return this.getCellRange(findCellVariable(expression));
      case 'call':
        return expression.isVirtual ? UNBOUNDED : this.getCellRange(expression.callee);
      case 'current': {
        const target = this.writes.currentTargets.get(expression);
        return target ? this.getRange(target) : UNBOUNDED;
      }
      case 'convert':
        return this.getRange(operands[0]);
      case 'update':
        return this.getRange(operands[expression.isPostfix ? 0 : 1]);
      case 'assign':
      case 'sequence':
        return this.getRange(operands[operands.length - 1]);
      case 'conditional':
        return unite([this.getRange(operands[1]), this.getRange(operands[2])]);
      case 'arithmetic':
        return computeExactRange(
          expression.operator,
          this.getRange(operands[0]),
          this.getRange(operands[1])
        );
      case 'intrinsic':
        if (!expression.template.selectsSecondIf) return expression.template.range ?? UNBOUNDED;
        return unite([this.getRange(operands[0]), this.getRange(operands[1])]);
      default:
        return UNBOUNDED;
    }
  }

  private getReadRange(read: ExpressionOf<'variable'>): Range {
    const { variable } = read;
    const assigned = this.getVariableRange(variable);
    let range = intersect(assigned, this.context.assumptions.get(variable) ?? UNBOUNDED);
    let list = this.context.usesFacts ? this.getFlowFacts(variable)?.byRead.get(read) : undefined;
    for (let count = 0; list && count < MAX_FACT_COUNT; count++, list = list.previous) {
      const { fact } = list;
      if (fact.kind === 'reset') {
        if (fact.variables.has(variable)) break;
      } else if (fact.variable === variable) {
        range = intersect(range, this.getFactRange(fact));
      }
    }
    // Facts contradict each other only in code that never runs.
    return range[0] <= range[1] ? range : assigned;
  }

  private getFlowFacts({ owner }: Variable): FlowFacts | undefined {
    if (owner && !this.flowFacts.has(owner)) this.flowFacts.set(owner, new FlowFacts(owner));
    return owner && this.flowFacts.get(owner);
  }

  private getFactRange(fact: Exclude<Fact, { kind: 'reset' }>): Range {
    if (fact.kind === 'index') return [0, fact.length - 1];
    const { operator, bound } = fact;
    const [min, max] = this.infer(fact, () => this.getRange(bound));
    const gap = operator.endsWith('=') ? 0 : 1;
    return [
      operator[0] === '<' ? -Infinity : min + gap,
      operator[0] === '>' ? Infinity : max - gap,
    ];
  }

  /** The union of everything stored in the cell, wherever that happens. */
  private getCellRange(cell: Cell | undefined): Range {
    const writes = cell && this.writes.byCell.get(cell);
    if (!cell || !writes) return UNBOUNDED;
    return this.infer(cell, () => {
      if (writes.some(({ kind }) => kind === 'unknown')) return UNBOUNDED;
      const values = writes.flatMap(write => (write.kind === 'value' ? write.value : []));
      const ranges = values.map(value => this.getStoredRange(value));
      if (!('type' in cell)) return unite(ranges);
      // A static variable is zero until its initializer runs.
      const isZeroFirst = !cell.owner || cell.type.kind === 'array' || values.length === 0;
      const steps = writes.filter(write => write.kind === 'step');
      const typeRange = getTypeRange(getLeafType(cell.type));
      return this.applySteps(unite(isZeroFirst ? [...ranges, [0, 0]] : ranges), steps, typeRange);
    });
  }

  private getStoredRange(value: Expression): Range {
    if (value.kind === 'default') return [0, 0];
    if (value.kind !== 'arrayValue') return this.getRange(value);
    return unite(value.operands.map(operand => this.getRange(operand)));
  }

  /** Widens the range of the `assigned` values by how far `steps` can take them. */
  private applySteps(assigned: Range, steps: Step[], typeRange: Range): Range {
    const isBounded = steps.every(step => step.loop && this.isMonotonic(step));
    const reached = steps.map(({ direction, stride, loop }): Range => {
      const change = computeExactRange('*', this.getRange(stride), [direction, direction]);
      const reach = computeExactRange('*', change, [0, MAX_EXECUTION_COUNT]);
      const range = computeExactRange('+', assigned, reach);
      if (!loop || !isBounded) return range;
      const [min, max] = this.getRange(loop.bound);
      const gap = loop.isInclusive ? 0 : 1;
      const limit: Range =
        direction > 0 ? [-Infinity, max + change[1] - gap] : [min + change[0] + gap, Infinity];
      return intersect(range, limit);
    });
    const range = unite([assigned, ...reached]);
    const mayWrap = steps.some(step => !step.isLoopStep || !this.isMonotonic(step));
    const isExact = isSafe(range) && isWithin(range, typeRange);
    return isExact || !mayWrap ? intersect(range, typeRange) : typeRange;
  }
}
