import type { Expression } from '../typedTree/expressions';
import type { Statement } from '../typedTree/statements';
import type { ArrayType, Type } from '../typedTree/types';
import type { Intrinsic } from './intrinsics';
import type { Location } from './locations';

/**
 * The functions through which the generator's modules recurse into each other. Importing them would
 * form a cycle, so `createEmitter` binds each as a method. Each is documented at its definition.
 */
export type EmitterEntryPoints = {
  emitStatement(statement: Statement): string;
  emitFullExpression(emit: () => string): string;
  emitValue(expression: Expression): string;
  emitOwned(expression: Expression): string;
  emitCondition(expression: Expression): string;
  emitEffect(expression: Expression): string;
  emitOperands(operands: Expression[]): string[];
  emitNewArray(type: ArrayType, line: number, isZeroed: boolean): string;
  emitElementLocation(element: Expression, setup: string[], isReused: boolean): Location;
  emitElementAddress(lvalue: Expression): string;
  emitIntrinsicLocation(intrinsic: Intrinsic, setup: string[]): Location;
  emitIntrinsicSlot(intrinsic: Intrinsic, setup: string[]): [string, string] | undefined;
  emitTraits(type: Type): string;
};
