/**
 * Some addresses leave no trace in the tree, such as those of `scanf("%d", &n)` and `cin >> n`. Only
 * a variable whose address does remain needs storage of its own.
 */
import { getBody, visitExpressions } from '../../typedTree/statements';
import type { FunctionSymbol } from '../../typedTree/symbols';

export function markPointerTargets(functions: FunctionSymbol[]): void {
  for (const symbol of functions) {
    visitExpressions(getBody(symbol), ({ kind, operands: [location] }) => {
      if (kind === 'address' && location.kind === 'variable') location.variable.hasPointer = true;
    });
  }
}
