import type { Variable } from '../typedTree/symbols';
import { isObjectType } from '../typedTree/typeQueries';

/** A scalar whose address is taken lives in an array of one element. */
export function isBoxed({ isAddressTaken, isReference, type }: Variable): boolean {
  return isAddressTaken && !isReference && type.kind !== 'array' && !isObjectType(type);
}

/** True when only the statements of its own function can change the variable. */
export function isPrivateVariable(variable: Variable): boolean {
  return variable.owner !== undefined && !variable.isCaptured && !isBoxed(variable);
}

export function getVariableName(variable: Variable): string {
  return `v${variable.id}`;
}
