import type { Expression } from '../../typedTree/expressions';
import { createBlock, createEffect } from '../../typedTree/statements';
import type { FunctionSymbol } from '../../typedTree/symbols';
import { BOOL, VOID } from '../../typedTree/types';
import { createFunctionContext, type Checker } from '../checker';
import { convertForStorage, convertToCondition } from '../conversions/implicit';
import { referToVariable } from '../values';

/** Gives `symbol` a body that returns what `buildResult` computes from its parameters. */
export function synthesizeBody(
  checker: Checker,
  symbol: FunctionSymbol,
  buildResult: (parameters: Expression[]) => Expression
): void {
  const { line, result, parameterTypes } = symbol;
  checker.checkInContext(createFunctionContext(symbol), () => {
    symbol.parameters = parameterTypes.map(parameter => checker.createVariable('', parameter));
    const value = buildResult(symbol.parameters.map(parameter => referToVariable(parameter, line)));
    if (result.type === VOID) {
      symbol.body = createBlock([createEffect(value)], line);
      return;
    }
    const isCondition = result.type === BOOL && !result.isReference;
    const stored = isCondition
      ? convertToCondition(checker, value)
      : convertForStorage(checker, value, result);
    symbol.body = createBlock([{ kind: 'return', line, value: stored }], line);
  });
}
