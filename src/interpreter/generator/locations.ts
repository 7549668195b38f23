/** Lvalues: where a value is stored, with the checks that reaching it needs. */
import { rejectUnsupported } from '../diagnostics/programError';
import type { Expression } from '../typedTree/expressions';
import { isObjectType } from '../typedTree/typeQueries';
import { isRepeatable, joinCode, type Emitter } from './emitter';
import { getVariableName } from './variables';

/**
 * After the setup that came with it, `write` is a checked JavaScript assignment target. `read` is
 * the same location, and may omit the checks if it is evaluated after `write`.
 */
export type Location = { write: string; read: string };

export function createLocation(code: string): Location {
  return { write: code, read: code };
}

/** Reads the element `offset` places from a pointer. Both arguments must be repeatable. */
export function emitPointerRead(
  emitter: Emitter,
  pointer: string,
  offset: string,
  { type, line }: Expression
): string {
  const index = offset === '0' ? `${pointer}.index` : `${pointer}.index+${offset}`;
  const fallback = `pointers.read(${pointer},${offset},${emitter.emitErrorArgument(line)})`;
  return `(${pointer}.storage[${index}]${isObjectType(type) ? '||' : '??'}${fallback})`;
}

export function emitPointerLocation(
  emitter: Emitter,
  pointer: string,
  offset: string,
  line: number
): Location {
  const index = emitter.createTemporary();
  const storage = `${pointer}.storage`;
  const sum = offset === '0' ? `${pointer}.index` : `${pointer}.index+${offset}`;
  const check = `${storage}[${index}=${sum}]!==undefined?${index}:${index}=pointers.locate(${pointer},${offset},${emitter.emitErrorArgument(line)})`;
  return { write: `${storage}[${check}]`, read: `${storage}[${index}]` };
}

function emitPointerOperands(
  emitter: Emitter,
  [pointer, offset]: Expression[],
  setup: string[]
): [string, string] {
  const pointerCode = emitter.reuse(emitter.emitValue(pointer), setup);
  const offsetCode = offset ? emitter.emitValue(offset) : '0';
  return [
    pointerCode,
    offset && !isRepeatable(offsetCode, offset) ? emitter.store(offsetCode, setup) : offsetCode,
  ];
}

export function emitDereference(emitter: Emitter, dereference: Expression): string {
  const { operands, type } = dereference;
  const setup: string[] = [];
  const [pointer, offset] = emitPointerOperands(emitter, operands, setup);
  const code = emitPointerRead(emitter, pointer, offset, dereference);
  const pointerType = operands[0].type;
  const isIterator = pointerType.kind === 'pointer' && pointerType.isIterator;
  const mayBeCached = type.kind === 'class' && operands.length === 1 && !isIterator;
  return joinCode(setup, mayBeCached ? `(${pointer}.object||${code})` : code);
}

/** Returns the location of a scalar lvalue. With `isReused`, its code may appear several times. */
export function emitLocation(
  emitter: Emitter,
  lvalue: Expression,
  setup: string[],
  isReused: boolean
): Location {
  const { operands, line } = lvalue;
  const hoisted = emitter.frame.hoisted.get(lvalue);
  if (hoisted) return createLocation(hoisted);
  switch (lvalue.kind) {
    case 'variable':
      return createLocation(emitter.emitValue(lvalue));
    case 'field': {
      const object = emitter.emitValue(operands[0]);
      return createLocation(
        `${isReused ? emitter.reuse(object, setup) : object}.${lvalue.field.property}`
      );
    }
    case 'element':
      return emitter.emitElementLocation(lvalue, setup, isReused);
    case 'dereference': {
      const [pointer, offset] = emitPointerOperands(emitter, operands, setup);
      return emitPointerLocation(emitter, pointer, emitter.reuse(offset, setup), line);
    }
    case 'sequence':
      setup.push(...operands.slice(0, -1).map(operand => emitter.emitEffect(operand)));
      return emitLocation(emitter, operands[operands.length - 1], setup, isReused);
    case 'intrinsic':
      return emitter.emitIntrinsicLocation(lvalue, setup);
    default:
      return rejectUnsupported(line, 'assigning to this expression');
  }
}

export function emitPointer(storage: string, index: string): string {
  return `({storage:${storage},index:${index}})`;
}

export function emitAddress(emitter: Emitter, lvalue: Expression): string {
  const { operands, type, line } = lvalue;
  if (lvalue.kind === 'dereference' && operands.length === 1) return emitter.emitValue(operands[0]);
  if (type.kind === 'array' || lvalue.kind === 'element' || lvalue.kind === 'dereference')
    return emitter.emitElementAddress(lvalue);
  const setup: string[] = [];
  const slot = lvalue.kind === 'intrinsic' ? emitter.emitIntrinsicSlot(lvalue, setup) : undefined;
  if (slot) return joinCode(setup, emitPointer(...slot));
  if (isObjectType(type)) return `pointers.fromObject(${emitter.emitValue(lvalue)})`;
  if (lvalue.kind === 'variable') return emitPointer(getVariableName(lvalue.variable), '0');
  if (lvalue.kind === 'field')
    return emitPointer(emitter.emitValue(operands[0]), `"${lvalue.field.property}"`);
  return rejectUnsupported(line, 'taking the address of this expression');
}
