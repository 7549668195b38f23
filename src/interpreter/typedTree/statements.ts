import type { Constant, Expression } from './expressions';
import type { FunctionSymbol, Variable } from './symbols';
import type { Type } from './types';

export type Handler = {
  /** Absent in `catch (...)`. */
  caughtType?: Type;
  /** Holds the thrown value while `body` runs. */
  thrown: Variable;
  body: Statement;
};

export type StatementDetails =
  | { kind: 'expression'; value: Expression }
  /** `value` is new, or for a reference, what it binds to. */
  | { kind: 'declaration'; variable: Variable; value: Expression }
  /** A scope. `body` may hold `label` statements, which a `goto` inside the block can reach. */
  | { kind: 'block'; body: Statement[] }
  | { kind: 'if'; condition: Expression; whenTrue: Statement; whenFalse?: Statement }
  | { kind: 'loop'; condition?: Expression; step?: Expression; body: Statement; isDoWhile: boolean }
  /** `body` holds the `case` statements. */
  | { kind: 'switch'; value: Expression; body: Statement[] }
  | { kind: 'case'; constant?: Constant }
  | { kind: 'try'; body: Statement; handlers: Handler[] }
  | { kind: 'return'; value?: Expression }
  | { kind: 'goto' | 'label'; label: string }
  | { kind: 'break' | 'continue' };

/** A synthetic statement has no text of its own, so the trace does not stop on it. */
export type Statement = StatementDetails & { line: number; isSynthetic?: boolean };

export type StatementOf<Kind extends Statement['kind']> = Statement & { kind: Kind };

export function createBlock(body: Statement[], line: number): Statement {
  return { kind: 'block', line, body };
}

export function createEffect(value: Expression): Statement {
  return { kind: 'expression', line: value.line, value, isSynthetic: true };
}

export function listChildStatements(statement: Statement): Statement[] {
  switch (statement.kind) {
    case 'block':
    case 'switch':
      return statement.body;
    case 'if':
      return statement.whenFalse ? [statement.whenTrue, statement.whenFalse] : [statement.whenTrue];
    case 'loop':
      return [statement.body];
    case 'try':
      return [statement.body, ...statement.handlers.map(handler => handler.body)];
    default:
      return [];
  }
}

export function visitStatements(root: Statement, visit: (statement: Statement) => void): void {
  visit(root);
  for (const child of listChildStatements(root)) visitStatements(child, visit);
}

/** Visits `root` and its operands, but not the body of a lambda. */
export function visitOperands(root: Expression, visit: (expression: Expression) => void): void {
  visit(root);
  for (const operand of root.operands) visitOperands(operand, visit);
  if (root.kind !== 'lambda') return;
  for (const { value } of root.closure.captures) visitOperands(value, visit);
}

export function visitExpressions(root: Statement, visit: (expression: Expression) => void): void {
  visitStatements(root, statement => {
    if ('value' in statement && statement.value) visitOperands(statement.value, visit);
    if ('condition' in statement && statement.condition) visitOperands(statement.condition, visit);
    if ('step' in statement && statement.step) visitOperands(statement.step, visit);
  });
}

export function getBody(symbol: FunctionSymbol): Statement {
  return symbol.body ?? createBlock([], symbol.line);
}
