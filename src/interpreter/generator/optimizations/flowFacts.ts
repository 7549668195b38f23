/**
 * What the code before a read has established about a local variable: the value last assigned to
 * it, the conditions that it met, and the bounds checks that it passed as an index.
 */
import { collectEffects } from '../../typedTree/effects';
import type { Expression } from '../../typedTree/expressions';
import {
  getBody,
  listChildStatements,
  visitOperands,
  visitStatements,
  type Statement,
  type StatementOf,
} from '../../typedTree/statements';
import type { FunctionSymbol, Variable } from '../../typedTree/symbols';
import { isPrivateVariable } from '../variables';
import { getTypeRange, isWithin } from './intervals';
import { listOwnWrites } from './writes';

export type Fact =
  /** Ends the earlier facts about these variables, which may have changed. */
  | { kind: 'reset'; variables: Set<Variable | undefined> }
  | { kind: 'comparison'; variable: Variable; operator: string; bound: Expression }
  | { kind: 'index'; variable: Variable; length: number };

/** Newest first. Lists share their tails. */
export type FactList = { fact: Fact; previous: FactList } | undefined;

const FLIPPED: Record<string, string> = { '<': '>', '<=': '>=', '>': '<', '>=': '<=', '==': '==' };
const NEGATED: Record<string, string> = { '<': '>=', '<=': '>', '>': '<=', '>=': '<', '!=': '==' };

/** The nodes that evaluate all their operands. */
const STRICT_KINDS = new Set<Expression['kind']>([
  'arithmetic',
  'assign',
  'call',
  'comparison',
  'convert',
  'element',
  'field',
  'unary',
  'update',
]);

/** Keeps the work on a long chain of `&&` linear. */
const MAX_CONDITION_DEPTH = 10;

/** Sees through a conversion that keeps every value. */
function findReadVariable(expression: Expression): Variable | undefined {
  const [operand] = expression.operands;
  if (expression.type.kind !== 'integer') return undefined;
  if (expression.kind === 'variable') return expression.variable;
  const keepsValue =
    expression.kind === 'convert' &&
    isWithin(getTypeRange(operand.type), getTypeRange(expression.type));
  return keepsValue ? findReadVariable(operand) : undefined;
}

/** Adds what holds once `node` is evaluated and, if `truth` is given, has that truth value. */
function assume(
  node: Expression,
  truth: boolean | undefined,
  facts: FactList,
  depth = 0
): FactList {
  const { operands } = node;
  if (depth > MAX_CONDITION_DEPTH || operands.length === 0) return facts;
  if (node.kind === 'logical') {
    if (truth !== (node.operator === '&&')) return assume(operands[0], undefined, facts, depth + 1);
    return assume(operands[1], truth, assume(operands[0], truth, facts, depth + 1), depth + 1);
  }
  if (node.kind === 'conditional') return assume(operands[0], undefined, facts, depth + 1);
  if (!STRICT_KINDS.has(node.kind)) return facts;
  const isNot = node.kind === 'unary' && node.operator === '!' && truth !== undefined;
  let result = facts;
  for (const operand of operands)
    result = assume(operand, isNot ? !truth : undefined, result, depth + 1);
  const add = (fact: Fact) => (result = { fact, previous: result });
  const { type } = operands[0];
  if (node.kind === 'element' && type.kind === 'array' && typeof type.length === 'number') {
    const variable = findReadVariable(operands[1]);
    if (variable) add({ kind: 'index', variable, length: type.length });
  } else if (node.kind === 'comparison' && truth !== undefined) {
    const operator = truth ? node.operator : NEGATED[node.operator];
    const [left, right] = operator in FLIPPED ? operands.map(findReadVariable) : [];
    if (left) add({ kind: 'comparison', variable: left, operator, bound: operands[1] });
    if (right)
      add({ kind: 'comparison', variable: right, operator: FLIPPED[operator], bound: operands[0] });
  }
  return result;
}

function addReset(variables: Set<Variable | undefined>, facts: FactList): FactList {
  return variables.size === 0 ? facts : { fact: { kind: 'reset', variables }, previous: facts };
}

function addValue(variable: Variable, value: Expression, facts: FactList): FactList {
  const previous = addReset(new Set([variable]), facts);
  if (variable.type.kind !== 'integer') return previous;
  return { fact: { kind: 'comparison', variable, operator: '==', bound: value }, previous };
}

function endsInJump(statement: Statement | undefined): boolean {
  if (statement?.kind === 'block') return endsInJump(statement.body[statement.body.length - 1]);
  return ['break', 'continue', 'return'].includes(statement?.kind ?? '');
}

/** Each variable that an expression writes, with the node that does, or null if several do. */
type Writers = Map<Variable | undefined, Expression | null>;

const NO_WRITERS: Writers = new Map();

function findWriters(root: Expression): Writers {
  if (!root.hasSideEffects) return NO_WRITERS;
  const writers: Writers = new Map();
  visitOperands(root, node => {
    for (const [variable] of node.hasSideEffects ? listOwnWrites(node) : [])
      writers.set(variable, writers.has(variable) ? null : node);
  });
  return writers;
}

export class FlowFacts {
  /** The facts that hold at each read of a private integer variable. */
  readonly byRead = new Map<Expression, FactList>();

  constructor(symbol: FunctionSymbol) {
    let hasLabel = false;
    visitStatements(getBody(symbol), ({ kind }) => (hasLabel ||= kind === 'label'));
    if (!hasLabel) this.visitStatement(getBody(symbol), undefined);
  }

  /** Returns the facts that hold if the statement completes normally. */
  private visitStatement(statement: Statement, facts: FactList): FactList {
    switch (statement.kind) {
      case 'declaration':
        return addValue(statement.variable, statement.value, this.visit(statement.value, facts)());
      case 'expression':
      case 'return':
        return statement.value ? this.visitEffect(statement.value, facts) : facts;
      case 'block': {
        let known = facts;
        for (const child of statement.body) known = this.visitStatement(child, known);
        return known;
      }
      case 'if':
        return this.visitIf(statement, facts);
      case 'loop':
        return this.visitLoop(statement, facts);
      case 'switch':
      case 'try': {
        const unchanged = addReset(collectEffects(statement).writtenVariables, facts);
        if (statement.kind === 'switch') this.visit(statement.value, facts);
        for (const child of listChildStatements(statement)) this.visitStatement(child, unchanged);
        return unchanged;
      }
      default:
        return facts;
    }
  }

  private visitEffect(root: Expression, facts: FactList): FactList {
    const after = this.visit(root, facts)();
    const [target, value] = root.operands;
    const isAssignment = root.kind === 'assign' || root.kind === 'update';
    return isAssignment && target.kind === 'variable'
      ? addValue(target.variable, value, after)
      : after;
  }

  private visitIf({ condition, whenTrue, whenFalse }: StatementOf<'if'>, facts: FactList) {
    const getFacts = this.visit(condition, facts);
    const afterTrue = this.visitStatement(whenTrue, getFacts(true));
    const afterFalse = whenFalse
      ? this.visitStatement(whenFalse, getFacts(false))
      : getFacts(false);
    if (endsInJump(whenTrue)) return afterFalse;
    if (endsInJump(whenFalse)) return afterTrue;
    const written = new Set<Variable | undefined>();
    for (const branchEnd of [afterTrue, afterFalse]) {
      for (let list = branchEnd; list && list !== facts; list = list.previous) {
        if (list.fact.kind === 'reset') list.fact.variables.forEach(item => written.add(item));
      }
    }
    return addReset(written, getFacts());
  }

  private visitLoop(loop: StatementOf<'loop'>, facts: FactList): FactList {
    const { condition, body, step, isDoWhile } = loop;
    const unchanged = addReset(collectEffects(loop).writtenVariables, facts);
    const afterTest = condition ? this.visit(condition, unchanged)(true) : unchanged;
    this.visitStatement(body, isDoWhile ? unchanged : afterTest);
    if (step) this.visit(step, addReset(collectEffects(body).writtenVariables, afterTest));
    return unchanged;
  }

  /** Notes the facts at each read in a full expression, and returns a getter for those after it. */
  private visit(root: Expression, facts: FactList): (truth?: boolean) => FactList {
    const writers = findWriters(root);
    this.noteReads(root, facts, writers, []);
    // A row of an array, such as `table[i];`, is not checked until an element is used.
    const getChecked = (truth?: boolean) =>
      root.type.kind === 'array' ? facts : assume(root, truth, facts);
    return truth => addReset(new Set(writers.keys()), getChecked(truth));
  }

  /** A variable that the expression writes keeps its old value only inside its one writer. */
  private noteReads(node: Expression, facts: FactList, writers: Writers, outer: Expression[]) {
    const { operands } = node;
    if (node.kind === 'variable') {
      if (node.type.kind !== 'integer' || !isPrivateVariable(node.variable)) return;
      const writer = writers.get(node.variable);
      const isKnown = writer === undefined || (writer !== null && outer.includes(writer));
      // The checker may use one node in several places.
      this.byRead.set(node, isKnown && !this.byRead.has(node) ? facts : undefined);
      return;
    }
    const isWriter = node.kind === 'assign' || node.kind === 'update';
    const enclosing = isWriter ? [...outer, node] : outer;
    const isBranching = node.kind === 'logical' || node.kind === 'conditional';
    const children =
      node.kind === 'lambda' ? node.closure.captures.map(item => item.value) : operands;
    for (let index = 0; index < children.length; index++) {
      const truth = index === 1 && !(node.kind === 'logical' && node.operator === '||');
      const known = isBranching && index > 0 ? assume(operands[0], truth, facts) : facts;
      this.noteReads(children[index], known, writers, enclosing);
    }
  }
}
