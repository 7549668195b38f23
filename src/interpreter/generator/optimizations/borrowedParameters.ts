/**
 * A struct, string or container passed by value is normally copied by the callee. The copy is
 * skipped when the function neither changes it nor can change the original, as in a comparator.
 */
import { getFunctionEffects, holdsForCallTree, writesOnlyLocals } from '../../typedTree/effects';
import type { FunctionSymbol, Variable } from '../../typedTree/symbols';

export function canBorrowParameter(symbol: FunctionSymbol, parameter: Variable): boolean {
  if (parameter.isCaptured || getFunctionEffects(symbol).writtenVariables.has(parameter))
    return false;
  return holdsForCallTree(symbol, writesOnlyLocals);
}
