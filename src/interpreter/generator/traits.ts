/** Emits the runtime's description of a type (`Traits` in runtime/storage.ts). */
import { estimateObjectBytes, HOST_BOXED_NUMBER_BYTES, HOST_OBJECT_BYTES } from '../runtime/census';
import { isUnobservable } from '../typedTree/effects';
import type { ClassType, Field, FunctionSymbol } from '../typedTree/symbols';
import {
  containsType,
  getIntegerType,
  getLeafType,
  getSize,
  isArithmetic,
  isObjectType,
  listAllFields,
  needsDestructor,
  ownsMemory,
  isLibraryClass,
} from '../typedTree/typeQueries';
import { BOOL, type Type } from '../typedTree/types';
import type { Emitter } from './emitter';
import { emitCopy, emitCreation, emitObjectAssignment } from './objects';

/** A 64-bit integer may be a BigInt, so it needs a plain array. */
function getTypedArrayName(type: Type): string | undefined {
  if (type.kind === 'float') return 'Float64Array';
  if (type.kind !== 'integer' && type.kind !== 'enum') return undefined;
  const { size, isSigned } = getIntegerType(type);
  return size > 4 ? undefined : `${isSigned ? 'Int' : 'Uint'}${size * 8}Array`;
}

/** An array or a container reserves its own storage. */
function estimateHostSize(type: Type): number {
  if (type.kind === 'pointer') return HOST_OBJECT_BYTES;
  if (type.kind !== 'class') return isObjectType(type) ? 2 * HOST_OBJECT_BYTES : 0;
  const estimateField = (field: Field) => {
    if (field.isReference) return 0;
    const mayBeBoxed =
      isArithmetic(field.type) && (field.type.kind === 'float' || getSize(field.type) > 4);
    return mayBeBoxed ? HOST_BOXED_NUMBER_BYTES : estimateHostSize(field.type);
  };
  const fields = listAllFields(type);
  return fields.reduce(
    (size, field) => size + estimateField(field),
    estimateObjectBytes(fields.length)
  );
}

function emitFieldFills(emitter: Emitter, type: ClassType): string {
  const fills = listAllFields(type).map(({ property, type: fieldType }) => {
    const traits = emitTraits(emitter, getLeafType(fieldType));
    const code = `target.${property}`;
    return fieldType.kind === 'array'
      ? `bytes.fillArray(${code},byte,${traits})`
      : `${code}=${traits}.fillBytes(${code},byte)`;
  });
  return `(${[...fills, 'target'].join()})`;
}

/** `memset` on a `bool` should give 0 or 1; any other byte counts as true. */
function emitByteFill(emitter: Emitter, type: Type): string {
  if (type === BOOL) return 'byte===0?0:1';
  if (type.kind === 'float') return `bytes.toFloat(byte,${type.size})`;
  if (type.kind === 'class') return emitFieldFills(emitter, type);
  if (isLibraryClass(type, 'vector')) return '(bytes.toPointer(byte),target.adoptStorage([]))';
  if (type.kind !== 'integer' && type.kind !== 'enum') return 'bytes.toPointer(byte)';
  const { size, isSigned } = getIntegerType(type);
  return `bytes.toInteger(byte,${size},${isSigned})`;
}

/** A handler catches a class through its public bases only. */
function listTypeKeys(type: Type): string[] {
  if (type.kind !== 'class') return [type.key];
  const publicBases = type.bases.filter((_, index) => type.baseAccesses[index] === 'public');
  return [type.key, ...publicBases.flatMap(listTypeKeys)];
}

export function emitTraits(emitter: Emitter, type: Type): string {
  return emitter.defineHelper(`traits ${type.key}`, name => {
    const hasConstructor = (isCounted: (constructor: FunctionSymbol) => boolean) =>
      containsType(
        type,
        part =>
          part.kind === 'class' && !!part.defaultConstructor && isCounted(part.defaultConstructor)
      );
    const isObject = isObjectType(type);
    const typedArrayName = getTypedArrayName(type);
    const properties = {
      memory: 'memory',
      name: emitter.defineConstant(type.name),
      size: getSize(type),
      hostSize: estimateHostSize(type),
      typeKeys: emitter.defineConstant(listTypeKeys(type)),
      TypedArray: typedArrayName ? `typedArrays.${typedArrayName}` : 'undefined',
      isObject,
      isLazy:
        !needsDestructor(type) && !hasConstructor(constructor => !isUnobservable(constructor)),
      isZeroed: !hasConstructor(() => true),
      ownsMemory: ownsMemory(type),
      create: `function(){return ${emitCreation(emitter, type)}}`,
      copy: `function(source){return ${emitCopy(emitter, type, 'source')}}`,
      assign: `function(target,source){return ${isObject ? emitObjectAssignment(emitter, type, 'target', 'source', false) : 'source'}}`,
      fillBytes: `function(target,byte){return ${emitByteFill(emitter, type)}}`,
    };
    return `var ${name}={${Object.entries(properties)
      .map(([key, value]) => `${key}:${value}`)
      .join()}};`;
  });
}
