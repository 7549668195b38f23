import { ByteString } from '../runtime/containers/byteString';
import { Vector } from '../runtime/containers/vector';
import type { Pointer } from '../runtime/storage';
import { getLeafCount, isObjectType, listAllFields } from '../typedTree/typeQueries';
import type { Type } from '../typedTree/types';
import type { VisibleVariable } from './liveValues';

/** Turns an offset in flat storage into `[row][column]`, stopping at the pointer's own type. */
function formatIndices(type: Type, offset: number, target: Type): string {
  if (type.kind !== 'array' || type.key === target.key) return '';
  const stride = getLeafCount(type.element) || 1;
  return `[${Math.floor(offset / stride)}]${formatIndices(type.element, offset % stride, target)}`;
}

function nameTargetIn(
  { variable, value, box }: VisibleVariable,
  { storage, index }: Pointer,
  target: Type
): string | undefined {
  const { name, type, isReference } = variable;
  if (box === storage || (isObjectType(type) && !isReference && value === storage[index]))
    return name;
  if ((value instanceof Vector || value instanceof ByteString) && value.data === storage)
    return `${name}[${index}]`;
  if (value !== storage) return undefined;
  const field =
    type.kind === 'class'
      ? listAllFields(type).find(({ property }) => property === String(index))
      : undefined;
  return field ? `${name}.${field.name}` : name + formatIndices(type, index, target);
}

/** Names what `pointer` points to, such as `x`, `a[2]` or `p.age`, if a visible variable holds it. */
export function findTargetName(
  variables: VisibleVariable[],
  pointer: Pointer,
  target: Type
): string | undefined {
  for (const visible of variables) {
    const name = visible.variable.name && nameTargetIn(visible, pointer, target);
    if (name) return name;
  }
  return undefined;
}
