/** Built-in arrays. All dimensions share one flat storage, and each index is checked on its own. */
import { rejectUnsupported } from '../diagnostics/programError';
import type { Expression, ExpressionOf } from '../typedTree/expressions';
import { getLeafCount, getLeafType, isObjectType } from '../typedTree/typeQueries';
import type { ArrayType, Type } from '../typedTree/types';
import { getRange, isAtomic, isRepeatable, joinCode, type Emitter } from './emitter';
import { emitPointer, emitPointerLocation, emitPointerRead, type Location } from './locations';
import { emitUnassignedMarker } from './objects';
import { emitUnwrappedIndex } from './optimizations/deferredWrapping';
import { isSafe } from './optimizations/intervals';
import { getVariableName } from './variables';

/** `offset` counts leaves from the start of `base`, which is a storage or, with `isPointer`, a pointer. */
export type ArrayPosition = { base: string; isPointer: boolean; offset: string };

export function emitLength({ length = 0 }: ArrayType): string {
  return typeof length === 'number' ? String(length) : getVariableName(length);
}

export function emitLeafCount(type: Type): string {
  const count = getLeafCount(type);
  if (count !== undefined || type.kind !== 'array') return String(count);
  return type.element.kind === 'array'
    ? `(${emitLength(type)}*${emitLeafCount(type.element)})`
    : emitLength(type);
}

function addOffset(offset: string, index: string, element: Type): string {
  const scaled = element.kind === 'array' ? `${index}*${emitLeafCount(element)}` : index;
  return offset === '0' ? scaled : `${offset}+${scaled}`;
}

function emitErrorSite(emitter: Emitter, { line, arrayName }: ExpressionOf<'element'>): string {
  return `${emitter.emitErrorArgument(line)},${emitter.emitErrorArgument(arrayName)}`;
}

/** The comparisons that the index of `element` has to pass, as far as its range leaves them open. */
function listIndexLimits(emitter: Emitter, { operands: [{ type }, index] }: Expression): string[] {
  if (type.kind !== 'array') return [];
  const [min, max] = getRange(emitter, index);
  return [
    ...(min < 0 ? ['>=0'] : []),
    ...(typeof type.length === 'number' && max < type.length ? [] : [`<${emitLength(type)}`]),
  ];
}

/** Emits the index of `element`, with whichever bounds checks its range leaves necessary. */
function emitCheckedIndex(
  emitter: Emitter,
  element: ExpressionOf<'element'>,
  code: string
): string {
  const { type } = element.operands[0];
  const limits = listIndexLimits(emitter, element);
  if (type.kind !== 'array' || limits.length === 0) return code;
  const length = emitLength(type);
  const value = isAtomic(code) ? code : emitter.createTemporary();
  const tests = limits.map(
    (limit, position) => (position === 0 && value !== code ? `(${value}=${code})` : value) + limit
  );
  return `(${tests.join('&&')}?${value}:fail.index(${value},${length},${emitErrorSite(emitter, element)}))`;
}

/** An index that overflows fails its check, so it needs no wrapping unless the check is left out. */
function emitIndexValue(emitter: Emitter, element: Expression): string {
  const index = element.operands[1];
  const isChecked = listIndexLimits(emitter, element).length === 2;
  return (isChecked && emitUnwrappedIndex(emitter, index)) || emitter.emitValue(index);
}

function emitOffset(emitter: Emitter, index: Expression): string {
  const code = emitter.emitValue(index);
  return isSafe(getRange(emitter, index)) ? code : `integers.convertToOffset(${code})`;
}

/** Locates an array, or the element of one. The last index is left unchecked unless `isChecked`. */
function emitPosition(
  emitter: Emitter,
  lvalue: Expression,
  setup: string[],
  isChecked = true
): ArrayPosition {
  const { operands, type } = lvalue;
  const hoistedRow = emitter.frame.hoistedRows.get(lvalue);
  if (hoistedRow) return hoistedRow;
  if (lvalue.kind === 'sequence') {
    setup.push(...operands.slice(0, -1).map(operand => emitter.emitEffect(operand)));
    return emitPosition(emitter, operands[operands.length - 1], setup, isChecked);
  }
  if (lvalue.kind === 'dereference') {
    const base = emitter.reuse(emitter.emitValue(operands[0]), setup);
    return {
      base,
      isPointer: true,
      offset: operands[1] ? addOffset('0', emitter.emitValue(operands[1]), type) : '0',
    };
  }
  if (lvalue.kind !== 'element') {
    const storage = emitter.emitValue(lvalue);
    return {
      base: isRepeatable(storage, lvalue) ? storage : emitter.store(storage, setup),
      isPointer: false,
      offset: '0',
    };
  }
  const position = emitPosition(emitter, operands[0], setup);
  const index = isChecked
    ? emitCheckedIndex(emitter, lvalue, emitIndexValue(emitter, lvalue))
    : emitOffset(emitter, operands[1]);
  return { ...position, offset: addOffset(position.offset, index, type) };
}

export function emitElementRead(emitter: Emitter, element: ExpressionOf<'element'>): string {
  const { operands, type, line } = element;
  if (type.kind === 'array') rejectUnsupported(line, 'using a row of an array as a value');
  const setup: string[] = [];
  // An object is truthy, and `||` is the cheaper test.
  const emitFallback = (base: string, index: string) =>
    `${isObjectType(type) ? '||' : '??'}fail.element(${base},${index},${emitErrorSite(emitter, element)})`;
  const isWholeArray = operands[0].kind === 'variable' || operands[0].kind === 'field';
  if (isWholeArray) {
    // A read out of bounds gives `undefined`, which is cheaper to test than the index.
    const { base } = emitPosition(emitter, operands[0], setup);
    const code = emitIndexValue(emitter, element);
    if (!isObjectType(type) && listIndexLimits(emitter, element).length === 0)
      return joinCode(setup, `${base}[${code}]`);
    const index = isRepeatable(code, operands[1]) ? code : emitter.createTemporary();
    return joinCode(
      setup,
      `(${base}[${index === code ? code : `${index}=${code}`}]${emitFallback(base, index)})`
    );
  }
  const { base, isPointer, offset } = emitPosition(emitter, element, setup);
  if (!isPointer && !isObjectType(type)) return joinCode(setup, `${base}[${offset}]`);
  const index = emitter.reuse(offset, setup);
  return joinCode(
    setup,
    isPointer
      ? emitPointerRead(emitter, base, index, element)
      : `(${base}[${index}]${emitFallback(base, index)})`
  );
}

export function emitElementLocation(
  emitter: Emitter,
  element: Expression,
  setup: string[],
  isReused: boolean
): Location {
  const { base, isPointer, offset } = emitPosition(emitter, element, setup);
  const index = isReused || isPointer ? emitter.reuse(offset, setup) : offset;
  if (isPointer) return emitPointerLocation(emitter, base, index, element.line);
  return { write: `${base}[${index}]`, read: `${base}[${index}]` };
}

/** `&a[n]` is a valid pointer, so the last index is checked only when the pointer is used. */
export function emitElementAddress(emitter: Emitter, lvalue: Expression): string {
  const setup: string[] = [];
  const { base, isPointer, offset } = emitPosition(emitter, lvalue, setup, false);
  return joinCode(
    setup,
    isPointer
      ? emitPointer(`${base}.storage`, `${base}.index+${offset}`)
      : emitPointer(base, offset)
  );
}

export function emitPointerOffset(
  emitter: Emitter,
  { operands: [pointer, count] }: Expression
): string {
  const setup: string[] = [];
  const target = pointer.type.kind === 'pointer' ? pointer.type.target : pointer.type;
  // `a + n` needs no pointer object for `a` itself.
  const isArray = pointer.kind === 'address' && pointer.operands[0].type.kind === 'array';
  const { base, isPointer, offset } = isArray
    ? emitPosition(emitter, pointer.operands[0], setup)
    : { base: emitter.reuse(emitter.emitValue(pointer), setup), isPointer: true, offset: '0' };
  const index = addOffset(offset, emitter.emitValue(count), target);
  return joinCode(
    setup,
    isPointer ? emitPointer(`${base}.storage`, `${base}.index+${index}`) : emitPointer(base, index)
  );
}

export function emitNewArray(
  emitter: Emitter,
  type: ArrayType,
  line: number,
  isZeroed: boolean
): string {
  const leafType = getLeafType(type);
  const operands = `${emitter.emitTraits(leafType)},${emitLeafCount(type)}`;
  const marker = isZeroed ? undefined : emitUnassignedMarker(emitter, leafType);
  emitter.frame.callsRuntime = true;
  return marker
    ? `memory.allocateUnassigned(${operands},${marker},${line})`
    : `memory.allocate(${operands},${line})`;
}

export function emitArrayValue(
  emitter: Emitter,
  { type, operands, leafIndices, line }: ExpressionOf<'arrayValue'>
): string {
  const isZero = (value: Expression) => value.kind === 'constant' && Object.is(value.value, 0);
  // `= {0}` only asks for zeros, if the array is known to have room for that one.
  if (
    type.kind === 'array' &&
    operands.length < (getLeafCount(type) ?? 0) &&
    operands.every(isZero) &&
    !isObjectType(getLeafType(type))
  )
    return emitNewArray(emitter, type, line, true);
  const values = `[${operands.map(operand => emitter.emitOwned(operand)).join()}]`;
  if (leafIndices.length === getLeafCount(type)) return values;
  emitter.frame.callsRuntime = true;
  const traits = emitter.emitTraits(getLeafType(type));
  return `memory.initialize(${traits},${emitLeafCount(type)},${emitter.defineConstant(leafIndices)},${values},${line})`;
}

export function emitArrayCopy(emitter: Emitter, array: Expression): string {
  if (array.kind !== 'variable' && array.kind !== 'field')
    rejectUnsupported(array.line, 'copying part of an array');
  return `memory.copyArray(${emitter.emitValue(array)},${emitter.emitTraits(getLeafType(array.type))})`;
}
