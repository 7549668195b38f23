import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import type { Expression } from '../../typedTree/expressions';
import type { Statement, StatementOf } from '../../typedTree/statements';
import type { Variable } from '../../typedTree/symbols';
import { hasObservableCopy } from '../../typedTree/typeQueries';
import { byValue, VOID } from '../../typedTree/types';
import { UNDEDUCED, type Checker, type FunctionContext } from '../checker';
import { convertForStorage } from '../conversions/implicit';
import { getDecayedType } from '../values';

export function checkReturn(
  checker: Checker,
  operand: Expression | undefined,
  line: number
): Statement {
  const { symbol, returns } = checker.context;
  if (symbol.result === UNDEDUCED) {
    if (operand?.kind === 'list') reject(line, messages.cannotDeduce());
    symbol.result = byValue(operand ? getDecayedType(operand) : VOID);
  }
  const { result, name } = symbol;
  const isVoid = result.type === VOID;
  if (isVoid && operand && operand.type !== VOID) reject(line, messages.returnValueInVoid(name));
  if (!isVoid && !operand) reject(line, messages.returnWithoutValue(name, result.type.name));
  const value = operand && !isVoid ? convertForStorage(checker, operand, result) : operand;
  const statement: StatementOf<'return'> = { kind: 'return', line, value };
  returns.push(statement);
  return statement;
}

function findCopiedLocal(
  { value }: StatementOf<'return'>,
  { symbol }: FunctionContext
): Variable | undefined {
  const source = value?.kind === 'copy' ? value.operands[0] : undefined;
  if (source?.kind !== 'variable') return undefined;
  const { variable } = source;
  const isLocal =
    variable.owner === symbol && !variable.isReference && !symbol.parameters.includes(variable);
  const isCapture = symbol.role === 'lambda' && variable.isCaptured;
  return isLocal && !isCapture ? variable : undefined;
}

/**
 * `return local;` hands over the object instead of copying it. Where the copy would show, this
 * follows g++: every `return` must name the same variable of the function's outermost block.
 */
export function elideReturnCopies(context: FunctionContext, body: Statement[]): void {
  const locals = context.returns.map(statement => findCopiedLocal(statement, context));
  context.returns.forEach((statement, index) => {
    const variable = locals[index];
    if (!variable) return;
    const isElidedByGcc =
      locals.every(local => local === variable) &&
      body.some(child => child.kind === 'declaration' && child.variable === variable);
    if (hasObservableCopy(variable.type) && !isElidedByGcc) return;
    variable.isReturned = true;
    statement.value = statement.value?.operands[0];
  });
}
