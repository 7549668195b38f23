/** Reads the running program's values. Nothing here may change its state. */
import { NULL, type Pointer, type Storage, type Value } from '../runtime/storage';
import type { Variable } from '../typedTree/symbols';
import { isObjectType } from '../typedTree/typeQueries';
import type { Type } from '../typedTree/types';
import type { TraceSlot } from './traceMap';

export type VisibleVariable = { variable: Variable; value: Value; box?: Storage };

/** The elements of an array or container: `getValue` takes an index below `length`. */
export type Elements = { length: number; getValue: (index: number) => Value };

/** Each marker acts as zero. No integer is ever -0, and no program needs the smallest `double`. */
export const UNASSIGNED_MARKERS = {
  integer: -0,
  enum: -0,
  float: Number.MIN_VALUE,
  pointer: { storage: NULL.storage, index: 0 },
};

/** A row or a whole array within flat storage. */
export class ArrayView {
  constructor(
    readonly storage: Storage,
    readonly offset: number
  ) {}
}

export function followStoredReference(stored: Value, type: Type): Value {
  if (isObjectType(type) || typeof stored !== 'object') return stored;
  const { storage, index } = stored as Pointer;
  return type.kind === 'array' ? new ArrayView(storage, index) : storage[index];
}

export function readVariable({ variable, isBoxed }: TraceSlot, stored: Value): VisibleVariable {
  if (variable.isReference)
    return { variable, value: followStoredReference(stored, variable.type) };
  const box = isBoxed ? (stored as Storage | undefined) : undefined;
  return { variable, value: box ? box[0] : stored, box };
}

export function isUnassigned(value: Value, type: Type): boolean {
  if (
    value === undefined ||
    ((isObjectType(type) || type.kind === 'array') && typeof value !== 'object')
  )
    return true;
  return type.kind === 'float'
    ? value === UNASSIGNED_MARKERS.float
    : Object.is(value, -0) || value === UNASSIGNED_MARKERS.pointer;
}

/** An object that is not yet created shows as the default one that it would be. */
export function readElement(storage: Storage, index: number): Value {
  const { lazyTraits } = storage;
  return (
    storage[index] ??
    (lazyTraits?.isZeroed && lazyTraits.size <= 1024 && index >= 0 && index < storage.length
      ? lazyTraits.create()
      : undefined)
  );
}
