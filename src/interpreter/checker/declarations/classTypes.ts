/** Creates and lays out class types, for the learner's classes and for tuples. */
import type { ClassType } from '../../typedTree/symbols';
import { getAlignment, getSize, listAllFields } from '../../typedTree/typeQueries';
import { createPointerType } from '../../typedTree/types';
import type { Checker } from '../checker';
import { Scope } from '../scope';

const VIRTUAL_TABLE_POINTER_SIZE = 8;

export function createClass(checker: Checker, name: string, enclosingScope: Scope): ClassType {
  const id = checker.createId();
  const type: ClassType = {
    kind: 'class',
    name,
    key: `class ${id}`,
    id,
    isComplete: false,
    size: 0,
    alignment: 1,
    bases: [],
    baseAccesses: [],
    fields: [],
    constructors: [],
    virtualFunctions: new Map(),
  };
  const scope = new Scope(enclosingScope, type);
  checker.classDetails.set(type, {
    scope,
    constructors: [],
    friendNames: new Set(),
    isAggregate: false,
    isAbstract: false,
  });
  return type;
}

/** Computes `sizeof` by the x86-64 rules, and makes the type usable. */
export function completeLayout(type: ClassType): void {
  const isPolymorphic = (part: ClassType) => part.virtualFunctions.size > 0;
  const alignUp = (offset: number, alignment: number) => Math.ceil(offset / alignment) * alignment;
  let offset = isPolymorphic(type) ? VIRTUAL_TABLE_POINTER_SIZE : 0;
  type.alignment = Math.max(offset, 1);
  // Fields follow on directly from a base's fields, in its tail padding.
  for (const field of type.tupleKind === 'tuple'
    ? type.fields.slice().reverse()
    : listAllFields(type)) {
    const storedType = field.isReference ? createPointerType(field.type) : field.type;
    offset = alignUp(offset, getAlignment(storedType)) + getSize(storedType);
    type.alignment = Math.max(type.alignment, getAlignment(storedType));
  }
  type.size = Math.max(1, alignUp(offset, type.alignment));
  type.isComplete = true;
}
