/**
 * The checker marks a variable as soon as its address is taken, but some addresses leave no trace
 * in the tree, such as that in `scanf("%d", &n)`. Such a variable needs no storage of its own.
 */
import { getBody, visitExpressions } from '../../typedTree/statements';
import type { FunctionSymbol, Variable } from '../../typedTree/symbols';

export function unboxVariables(functions: FunctionSymbol[]): void {
  const marked = new Set<Variable>();
  const addressed = new Set<Variable>();
  for (const symbol of functions) {
    visitExpressions(getBody(symbol), node => {
      const location = node.kind === 'address' ? node.operands[0] : node;
      if (location.kind !== 'variable' || !location.variable.isAddressTaken) return;
      (location === node ? marked : addressed).add(location.variable);
    });
  }
  for (const variable of marked) variable.isAddressTaken = addressed.has(variable);
}
