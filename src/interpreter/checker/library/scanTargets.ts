/** C evaluates every argument of `scanf` before it stores any value, and also if it stores none. */
import type { Expression } from '../../typedTree/expressions';
import { visitOperands } from '../../typedTree/statements';
import type { Variable } from '../../typedTree/symbols';
import type { Checker } from '../checker';
import { bindOnce, toValue } from '../values';

/** `&table[row].cells[column]` has the root `table` and the subscripts `row` and `column`. */
type AccessPath = { root?: Variable; subscripts: Expression[] };

function findAccessPath(expression: Expression): AccessPath {
  if (expression.kind === 'variable') return { root: expression.variable, subscripts: [] };
  const [base, ...subscripts] = expression.operands;
  if (!base) return { subscripts };
  const path = findAccessPath(base);
  return { root: path.root, subscripts: [...path.subscripts, ...subscripts] };
}

/** True when storing through one of `pointers` can change a later one, as in `&n, &a[n]`. */
function hasDependentPointer(pointers: Expression[]): boolean {
  const storedVariables = new Set<Variable | undefined>();
  let isDependent = false;
  for (const { root, subscripts } of pointers.map(findAccessPath)) {
    for (const subscript of subscripts)
      visitOperands(subscript, node => {
        isDependent ||= node.kind === 'variable' && storedVariables.has(node.variable);
      });
    storedVariables.add(root);
  }
  return isDependent;
}

/** Where the order can show, evaluates `pointers` in `effects`, from right to left as g++ does. */
export function bindScanTargets(
  checker: Checker,
  pointers: Expression[],
  effects: Expression[]
): Expression[] {
  if (!pointers.some(pointer => pointer.hasSideEffects) && !hasDependentPointer(pointers))
    return pointers;
  const bind = (pointer: Expression) =>
    pointer.kind === 'address' && pointer.operands[0].kind === 'variable'
      ? pointer
      : bindOnce(checker, toValue(checker, pointer), effects);
  return [...pointers].reverse().map(bind).reverse();
}
