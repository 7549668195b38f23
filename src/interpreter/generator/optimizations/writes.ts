/** Finds everything that a program stores in each variable, array and function result. */
import type { Expression } from '../../typedTree/expressions';
import { getBody, visitExpressions, visitStatements } from '../../typedTree/statements';
import type { FunctionSymbol, Variable } from '../../typedTree/symbols';
import { findCountedLoop, findCounterStep, type CountedLoop } from './countedLoops';

/** A variable, all the elements of an array variable, or a function's result. */
export type Cell = Variable | FunctionSymbol;

export type Write =
  | { kind: 'value'; value: Expression }
  /** Adds `direction * stride`. A `for` loop's step is taken not to overflow. */
  | { kind: 'step'; direction: 1 | -1; stride: Expression; isLoopStep: boolean; loop?: CountedLoop }
  | { kind: 'unknown' };

const UNKNOWN: Write = { kind: 'unknown' };

/** Returns the variable that is the location, or the array variable that it is an element of. */
export function findCellVariable(location: Expression): Variable | undefined {
  const { operands } = location;
  if (location.kind === 'variable') return location.variable;
  if (location.kind === 'sequence') return findCellVariable(operands[operands.length - 1]);
  return location.kind === 'element' ? findCellVariable(operands[0]) : undefined;
}

/** The variables that this node itself writes to, with the value if there is a single one. */
export function listOwnWrites(node: Expression): [Variable | undefined, Expression?][] {
  const { operands } = node;
  if (node.kind === 'initialize') return [[node.variable, operands[0]]];
  if (node.kind === 'assign' || node.kind === 'update')
    return [[findCellVariable(operands[0]), operands[1]]];
  if (node.kind !== 'intrinsic' || !node.locationIndices) return [];
  return node.locationIndices.map(index => [findCellVariable(operands[index])]);
}

/** True when every call of the function is a `call` node, which shows its arguments. */
function hasOnlyDirectCalls({ role, isAddressTaken, virtualSlot }: FunctionSymbol): boolean {
  return role === 'ordinary' && !isAddressTaken && virtualSlot === undefined;
}

function isZeroFill(node: Expression): boolean {
  const byte = node.operands[1];
  const isFill = node.kind === 'intrinsic' && node.template.code.startsWith('bytes.fill(');
  return isFill && byte.kind === 'constant' && byte.value === 0;
}

export class Writes {
  readonly byCell = new Map<Cell, Write[]>();
  /** The location that each `current` node reads. */
  readonly currentTargets = new Map<Expression, Expression>();
  private readonly loopSteps = new Map<Expression, Write>();
  /** The addresses that `memset` only stores zero through. Every array's range includes zero. */
  private readonly harmlessAddresses = new Set<Expression>();

  constructor(functions: FunctionSymbol[]) {
    for (const symbol of functions) this.collect(symbol);
  }

  private note(cell: Cell | undefined, write: Write): void {
    if (!cell) return;
    const writes = this.byCell.get(cell);
    if (writes) writes.push(write);
    else this.byCell.set(cell, [write]);
  }

  private collect(symbol: FunctionSymbol): void {
    if (!hasOnlyDirectCalls(symbol))
      for (const parameter of symbol.parameters) this.note(parameter, UNKNOWN);
    visitStatements(getBody(symbol), statement => {
      if (statement.kind === 'declaration')
        this.note(statement.variable, { kind: 'value', value: statement.value });
      else if (statement.kind === 'return' && statement.value)
        this.note(symbol, { kind: 'value', value: statement.value });
      else if (statement.kind === 'try')
        for (const { thrown } of statement.handlers) this.note(thrown, UNKNOWN);
      const step = statement.kind === 'loop' ? findCounterStep(statement) : undefined;
      if (statement.kind !== 'loop' || !step) return;
      const { direction, stride } = step;
      const loop = findCountedLoop(statement);
      this.loopSteps.set(step.update, { kind: 'step', direction, stride, isLoopStep: true, loop });
    });
    const updates: Expression[] = [];
    visitExpressions(getBody(symbol), node => {
      if (node.kind === 'update') updates.push(node);
      this.collectNode(node);
    });
    for (const { operands } of updates) this.findCurrentNodes(operands[1], operands[0]);
  }

  private findCurrentNodes(node: Expression, target: Expression): void {
    if (node.kind === 'current') this.currentTargets.set(node, target);
    else if (node.kind !== 'update')
      for (const operand of node.operands) this.findCurrentNodes(operand, target);
  }

  private collectNode(node: Expression): void {
    const { operands } = node;
    if (node.kind !== 'element' && !this.harmlessAddresses.has(node)) {
      for (const operand of operands) {
        const escapes = node.kind === 'address' || operand.type.kind === 'array';
        if (escapes) this.note(findCellVariable(operand), UNKNOWN);
      }
    }
    if (node.kind === 'lambda')
      for (const { variable } of node.closure.captures) this.note(variable, UNKNOWN);
    else if (node.kind === 'call') {
      const { parameters } = node.callee;
      const values = operands.slice(operands.length - parameters.length);
      values.forEach((value, index) => this.note(parameters[index], { kind: 'value', value }));
    } else if (node.hasSideEffects) {
      if (isZeroFill(node) && operands[0].operands[0]?.type.kind === 'array')
        this.harmlessAddresses.add(operands[0]);
      for (const [variable, value] of listOwnWrites(node))
        this.note(variable, this.loopSteps.get(node) ?? describeWrite(value));
    }
  }
}

function describeWrite(value: Expression | undefined): Write {
  if (!value) return UNKNOWN;
  const isStep =
    value.kind === 'arithmetic' &&
    (value.operator === '+' || value.operator === '-') &&
    value.operands[0].kind === 'current';
  if (!isStep) return { kind: 'value', value };
  const direction = value.operator === '+' ? 1 : -1;
  return { kind: 'step', direction, stride: value.operands[1], isLoopStep: false };
}
