import type { Variable } from '../typedTree/symbols';
import { isObjectType } from '../typedTree/typeQueries';

/** A scalar that a pointer refers to lives in an array of one element. */
export function isBoxed({ hasPointer, isReference, type }: Variable): boolean {
  return !!hasPointer && !isReference && type.kind !== 'array' && !isObjectType(type);
}

/** True when only the statements of its own function can change the variable. */
export function isPrivateVariable(variable: Variable): boolean {
  return variable.owner !== undefined && !variable.isCaptured && !isBoxed(variable);
}

/** True when g++ keeps the variable in a register, and so reads it as late as it can. */
export function isRegisterVariable(variable: Variable): boolean {
  return isPrivateVariable(variable) && !variable.isAddressTaken;
}

export function getVariableName(variable: Variable): string {
  return `v${variable.id}`;
}
