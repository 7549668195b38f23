/**
 * Moves work out of an innermost loop: arithmetic that does not change, the lookup of array rows,
 * and the bounds checks of indices that follow the counter. A guard before the loop computes those
 * values and tests each such index at both ends of the counter's range.
 */
import type { Expression } from '../../typedTree/expressions';
import { listChildStatements, visitStatements, type Statement } from '../../typedTree/statements';
import { getIntegerType, isObjectType } from '../../typedTree/typeQueries';
import { emitLeafCount, emitLength, type ArrayPosition } from '../arrays';
import { getRange, isAtomic, type Emitter } from '../emitter';
import { getVariableName } from '../variables';
import { listRangeTests } from '../wideArithmetic';
import type { CountedLoop } from './countedLoops';
import { addCode, evaluateAt, multiplyCode, type LinearIndex } from './linearIndices';
import { isStringSubscript, isVectorSubscript, type LoopInvariants } from './loopInvariants';
import { isSafe, SMALL_RANGE, UNBOUNDED } from './intervals';

/**
 * The counter values with which some code runs lie between `low` and `high`. Unless `isCertain`, it
 * may not run at those ends, so its indices may be out of range there.
 */
type Span = { low: string; high: string; isCertain: boolean };

const FLIPPED_COMPARISONS: Record<string, string> = { '<': '>', '<=': '>=', '>': '<', '>=': '<=' };

function containsJump(statement: Statement): boolean {
  let hasJump = false;
  visitStatements(
    statement,
    ({ kind }) => (hasJump ||= kind === 'break' || kind === 'continue' || kind === 'return')
  );
  return hasJump;
}

/** True for a test of stored values only, as in `a[i] == b[j]`, which keeps no index in range. */
function testsOnlyElements(condition: Expression): boolean {
  if (condition.kind === 'element' || isVectorSubscript(condition) || isStringSubscript(condition))
    return true;
  return condition.kind !== 'variable' && condition.operands.every(testsOnlyElements);
}

export class LoopGuard {
  /** Evaluated in order. Each is a condition, and some also assign a hoisted value. */
  readonly tests = new Set<string>();
  readonly hoisted = new Map<Expression, string>();
  readonly hoistedRows = new Map<Expression, ArrayPosition>();
  readonly provenSmall = new Set<Expression>();
  private readonly namesByCode = new Map<string, string>();
  private readonly counter: string;
  private readonly fullSpan: Span;

  /** `last` is code for the counter's furthest value. */
  constructor(
    private readonly emitter: Emitter,
    private readonly loop: CountedLoop,
    private readonly invariants: LoopInvariants,
    last: string
  ) {
    this.counter = getVariableName(loop.counter);
    const [low, high] = loop.direction > 0 ? [this.counter, last] : [last, this.counter];
    this.fullSpan = { low, high, isCertain: true };
  }

  visitStatement(statement: Statement, span = this.fullSpan): void {
    if ('value' in statement && statement.value) this.visitExpression(statement.value, span);
    if (statement.kind === 'if') {
      this.visitExpression(statement.condition, span);
      this.visitStatement(statement.whenTrue, this.narrow(span, statement.condition));
      if (statement.whenFalse)
        this.visitStatement(statement.whenFalse, this.narrow(span, statement.condition, true));
      return;
    }
    let isCertain = span.isCertain && statement.kind === 'block';
    for (const child of listChildStatements(statement)) {
      this.visitStatement(child, { ...span, isCertain });
      isCertain &&= !containsJump(child);
    }
  }

  /** The span where `condition` holds, or fails. `j >= weight` raises the lower end, for example. */
  private narrow(span: Span, condition: Expression, isNegated = false): Span {
    const { operands } = condition;
    if (condition.kind === 'logical' && condition.operator === '&&' && !isNegated) {
      return this.narrow(this.narrow(span, operands[0]), operands[1]);
    }
    if (testsOnlyElements(condition)) return span;
    const uncertain = { ...span, isCertain: false };
    if (condition.kind !== 'comparison' || !(condition.operator in FLIPPED_COMPARISONS))
      return uncertain;
    const isCounter = (operand: Expression) =>
      operand.kind === 'variable' && operand.variable === this.loop.counter;
    const [counter, limit] = isCounter(operands[1]) ? [operands[1], operands[0]] : operands;
    const limitIndex = isCounter(counter) && this.findLinearIndex(limit);
    if (!limitIndex || limitIndex.factor !== '0') return uncertain;
    const operator =
      counter === operands[0] ? condition.operator : FLIPPED_COMPARISONS[condition.operator];
    const isLowerLimit = (operator[0] === '>') !== isNegated;
    const gap = operator.endsWith('=') !== isNegated ? '0' : '1';
    const end = addCode(limitIndex.offset, isLowerLimit ? '+' : '-', gap);
    return isLowerLimit
      ? { ...span, low: this.define(`(${end}>${span.low}?${end}:${span.low})`) }
      : { ...span, high: this.define(`(${end}<${span.high}?${end}:${span.high})`) };
  }

  private visitExpression(expression: Expression, span: Span): void {
    const { kind, operands } = expression;
    if (this.hoist(expression, span)) return;
    // An address needs the location itself, so only what leads to it is hoisted.
    const children = kind === 'address' ? operands[0].operands : operands;
    children.forEach((child, index) => {
      const isBranch = index > 0 && (kind === 'logical' || kind === 'conditional');
      const isNegated =
        index === 2 || (expression.kind === 'logical' && expression.operator === '||');
      this.visitExpression(child, isBranch ? this.narrow(span, operands[0], isNegated) : span);
    });
  }

  private hoist(expression: Expression, span: Span): boolean {
    if (expression.type.kind !== 'array') {
      const code = this.findHoistedCode(expression, span);
      if (code) this.hoisted.set(expression, code);
      return code !== undefined;
    }
    const row = expression.kind === 'element' ? this.locateElement(expression, span) : undefined;
    if (row)
      this.hoistedRows.set(expression, {
        base: row.storage,
        isPointer: false,
        offset: this.emitIndex(row.index),
      });
    return row !== undefined;
  }

  private findHoistedCode(expression: Expression, span: Span): string | undefined {
    const { kind, type } = expression;
    if (kind === 'variable' || kind === 'constant') return undefined;
    if (isObjectType(type) && this.invariants.isSameObject(expression))
      return this.hoistObject(expression);
    if (this.isHoistable(expression)) return this.define(this.emitter.emitValue(expression));
    // Objects in a built-in array may not exist yet, so reading one keeps its check.
    if (isObjectType(type) && !isVectorSubscript(expression)) return undefined;
    const location =
      kind === 'element'
        ? this.locateElement(expression, span)
        : this.locateIndirectly(expression, span);
    const code = location && `${location.storage}[${this.emitIndex(location.index)}]`;
    return code && this.invariants.isUnchangedElement(expression)
      ? this.hoistValue(expression, code)
      : code;
  }

  /** The guard also shows that a 64-bit value is small, which saves testing it in each iteration. */
  private hoistValue(expression: Expression, code: string): string {
    const name = this.define(code);
    if (expression.type.kind === 'integer' && !isSafe(getRange(this.emitter, expression))) {
      for (const test of listRangeTests(name, UNBOUNDED, SMALL_RANGE)) this.tests.add(test);
      this.provenSmall.add(expression);
    }
    return name;
  }

  /** True for invariant arithmetic that cannot fail. */
  private isHoistable(expression: Expression): boolean {
    const canFail = (node: Expression): boolean => {
      const isDivision =
        node.kind === 'arithmetic' && '/%'.includes(node.operator) && node.type.kind !== 'float';
      if (isDivision && getRange(this.emitter, node.operands[1])[0] <= 0) return true;
      return node.kind === 'intrinsic'
        ? node.operands[0].kind !== 'variable'
        : node.operands.some(canFail);
    };
    return this.invariants.isInvariant(expression) && !canFail(expression);
  }

  private hoistObject(object: Expression): string | undefined {
    const { operands } = object;
    if (object.kind === 'variable') return getVariableName(object.variable);
    if (object.kind === 'field') {
      const owner = this.hoistObject(operands[0]);
      return owner && this.define(`${owner}.${object.field.property}`);
    }
    const location =
      object.kind === 'element'
        ? this.locateElement(object, this.fullSpan)
        : this.locateIndirectly(object, this.fullSpan);
    const name = location && this.define(`${location.storage}[${location.index.offset}]`);
    if (name) this.tests.add(`${name}!==undefined`);
    return name;
  }

  /** Locates an element or row of a built-in array, each of whose indices the guard can test. */
  private locateElement(
    element: Expression,
    span: Span
  ): { storage: string; index: LinearIndex } | undefined {
    const [array, indexExpression] = element.operands;
    if (array.type.kind !== 'array') return undefined;
    const storage =
      array.kind !== 'element' && this.invariants.isSameObject(array) && this.hoistObject(array);
    const row =
      array.kind === 'element'
        ? this.locateElement(array, span)
        : storage && { storage, index: { factor: '0', offset: '0' } };
    const index = row && this.findLinearIndex(indexExpression);
    if (!row || !index) return undefined;
    const length = emitLength(array.type);
    if (!this.require(index, span, position => `${position}>=0&&${position}<${length}`))
      return undefined;
    const stride = emitLeafCount(element.type);
    const combine = (key: keyof LinearIndex) =>
      addCode(row.index[key], '+', multiplyCode(index[key], stride));
    return {
      storage: row.storage,
      index: { factor: combine('factor'), offset: combine('offset') },
    };
  }

  /** Locates `vector[index]`, `string[index]` or `pointer[index]`, whose storage reads as `undefined` outside its bounds. */
  private locateIndirectly(
    expression: Expression,
    span: Span
  ): { storage: string; index: LinearIndex } | undefined {
    const { invariants, emitter } = this;
    const [base, indexExpression] = expression.operands;
    const isPointer =
      expression.kind === 'dereference' &&
      indexExpression &&
      base.kind === 'variable' &&
      invariants.isInvariant(base);
    const dataCall =
      isStringSubscript(expression) &&
      invariants.stringDataMethod &&
      `${invariants.stringDataMethod}()`;
    const isVector = (dataCall || isVectorSubscript(expression)) && invariants.isSameObject(base);
    if (!invariants.keepsStorage || !(isPointer || isVector)) return undefined;
    const owner = isPointer ? emitter.emitValue(base) : this.hoistObject(base);
    const ownIndex = owner && this.findLinearIndex(indexExpression);
    if (!ownIndex) return undefined;
    const storage = this.define(`${owner}.${isPointer ? 'storage' : dataCall || 'data'}`);
    const index = isPointer
      ? { ...ownIndex, offset: this.define(addCode(`${owner}.index`, '+', ownIndex.offset)) }
      : ownIndex;
    // A vector that has shrunk may still have values past its size.
    const test = (position: string) =>
      isPointer
        ? `${storage}[${position}]!==undefined`
        : `${position}>=0&&${position}<${owner}.size`;
    return this.require(index, span, test) ? { storage, index } : undefined;
  }

  /** Adds the tests for both ends of the index's range, unless the access may be skipped there. */
  private require(index: LinearIndex, span: Span, test: (position: string) => string): boolean {
    const listTests = ({ low, high }: Span) =>
      [low, high].map(counter => test(evaluateAt(index, counter)));
    const isTested = (candidate: Span) => listTests(candidate).every(code => this.tests.has(code));
    if (isTested(this.fullSpan) || isTested(span)) return true;
    if (!span.isCertain && index.factor !== '0') return false;
    for (const code of listTests(span)) this.tests.add(code);
    return true;
  }

  private findLinearIndex(expression: Expression): LinearIndex | undefined {
    const { operands, type } = expression;
    if (expression.kind === 'variable' && expression.variable === this.loop.counter)
      return { factor: '1', offset: '0' };
    if (this.isHoistable(expression)) {
      const offset = this.define(this.emitter.emitValue(expression));
      if (!isSafe(getRange(this.emitter, expression)))
        this.tests.add(`typeof ${offset}==="number"`);
      return { factor: '0', offset };
    }
    // An index that lands in range is the same with or without wrapping, except through a narrow type.
    const { size, isSigned } = getIntegerType(type);
    if (type.kind !== 'integer' || size < 4 || (size === 4 && !isSigned)) return undefined;
    if (expression.kind === 'convert')
      return operands[0].type.kind === 'integer' ? this.findLinearIndex(operands[0]) : undefined;
    if (expression.kind !== 'arithmetic' || !'+-'.includes(expression.operator)) return undefined;
    const left = this.findLinearIndex(operands[0]);
    const right = left && this.findLinearIndex(operands[1]);
    const { operator } = expression;
    return (
      left &&
      right && {
        factor: addCode(left.factor, operator, right.factor),
        offset: addCode(left.offset, operator, right.offset),
      }
    );
  }

  private emitIndex({ factor, offset }: LinearIndex): string {
    return evaluateAt({ factor, offset: this.define(offset) }, this.counter);
  }

  /** Returns a name for the value of `code`, which the guard computes once. */
  private define(code: string): string {
    if (isAtomic(code) || /^\(0-\d+\)$/.test(code)) return code;
    const name = this.namesByCode.get(code) ?? this.emitter.createLocal();
    this.namesByCode.set(code, name);
    this.tests.add(`(${name}=${code},true)`);
    return name;
  }
}
