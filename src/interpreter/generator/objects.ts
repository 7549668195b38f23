/** Creates, copies, assigns and destroys values. A struct is a JavaScript object with its bases' fields too. */
import { getLibraryClass } from '../library/classes';
import type { Expression } from '../typedTree/expressions';
import type { ClassType, Field } from '../typedTree/symbols';
import {
  getLeafType,
  hasObservableCopy,
  isLibraryClass,
  isObjectType,
  listAllFields,
} from '../typedTree/typeQueries';
import type { LibraryType, Type } from '../typedTree/types';
import { getFunctionName, isAtomic, type Emitter } from './emitter';

export function emitZero(type: Type): string {
  return type.kind === 'pointer' || (type.kind === 'library' && type.isHandle) ? 'NULL' : '0';
}

/** In a trace, a scalar without a value holds a marker that behaves as zero. */
export function emitUnassignedMarker({ traceMap }: Emitter, type: Type): string | undefined {
  const isMarked =
    type.kind === 'integer' ||
    type.kind === 'enum' ||
    type.kind === 'float' ||
    type.kind === 'pointer';
  return traceMap && isMarked ? `trace.markers.${type.kind}` : undefined;
}

export function emitVirtualTable(emitter: Emitter, type: Type): string {
  const entries = type.kind === 'class' ? [...type.virtualFunctions] : [];
  const slots = entries.map(
    ([slot, symbol]) => `s${slot}:${symbol.body ? getFunctionName(symbol) : 'fail.pureVirtualCall'}`
  );
  return emitter.defineHelper(`vtable ${type.key}`, name => `var ${name}={${slots.join()}};`);
}

function emitLiteral(
  emitter: Emitter,
  type: ClassType,
  emitField: (field: Field, index: number) => string
): string {
  const properties = listAllFields(type).map(
    (field, index) => `${field.property}:${emitField(field, index)}`
  );
  if (type.virtualFunctions.size > 0) properties.push(`vtable:${emitVirtualTable(emitter, type)}`);
  return `({${properties.join()}})`;
}

/** An object for a constructor to fill in. It has every property, so that its shape never changes. */
export function emitShell(emitter: Emitter, type: Type): string {
  return type.kind === 'class' ? emitLiteral(emitter, type, field => emitZero(field.type)) : '0';
}

export function emitAggregate(emitter: Emitter, { type, operands }: Expression): string {
  return type.kind === 'class'
    ? emitLiteral(emitter, type, (_, index) => emitter.emitOwned(operands[index]))
    : '0';
}

function emitLibraryCreation(
  emitter: Emitter,
  { className, typeArguments, count, ordering }: LibraryType
): string {
  const code = getLibraryClass(className).create?.replace(/\$(\w+)/g, (_, name: string) => {
    if (name === 'N') return String(count);
    if (name === 'line') return '0';
    if (name === 'less') return ordering ? emitter.emitValue(ordering) : '';
    return emitter.emitTraits(typeArguments[name === 'V' ? 1 : 0]);
  });
  return `(${code})`;
}

/** A default-constructed value. */
export function emitCreation(emitter: Emitter, type: Type, isZeroed = true): string {
  if (type.kind === 'array') return emitter.emitNewArray(type, 0, isZeroed);
  if (!isObjectType(type))
    return (isZeroed ? undefined : emitUnassignedMarker(emitter, type)) ?? emitZero(type);
  if (type.kind === 'library') return emitLibraryCreation(emitter, type);
  if (type.kind !== 'class') return '0';
  const { defaultConstructor } = type;
  const isMarked = !isZeroed && emitter.traceMap !== undefined;
  const emitBody = () =>
    defaultConstructor
      ? `var object=${emitShell(emitter, type)};${getFunctionName(defaultConstructor)}(object,0);return object`
      : `return ${emitLiteral(emitter, type, field => (field.isReference ? '0' : emitCreation(emitter, field.type, !isMarked)))}`;
  return `${emitter.defineHelper(`create ${type.key} ${isMarked}`, name => `function ${name}(){${emitBody()}}`)}()`;
}

function emitFieldCopy(emitter: Emitter, field: Field, source: string): string {
  const code = `${source}.${field.property}`;
  return field.isReference ? code : emitCopy(emitter, field.type, code);
}

/** Statements that copy the `type` part of `source` into the shell `object`. */
function emitPartCopy(emitter: Emitter, type: ClassType): string {
  if (type.copyConstructor) return `${getFunctionName(type.copyConstructor)}(object,source,0);`;
  const fields = type.fields.map(
    field => `object.${field.property}=${emitFieldCopy(emitter, field, 'source')};`
  );
  const virtualTable =
    type.virtualFunctions.size > 0 ? `object.vtable=${emitVirtualTable(emitter, type)};` : '';
  return (
    type.bases.map(base => emitPartCopy(emitter, base)).join('') + virtualTable + fields.join('')
  );
}

export function isCopiedInline(type: Type): boolean {
  return (
    type.kind === 'class' &&
    type.fields.length <= 4 &&
    type.bases.length === 0 &&
    type.fields.every(field => field.type.kind !== 'class') &&
    !hasObservableCopy(type)
  );
}

export function emitCopy(emitter: Emitter, type: Type, source: string): string {
  if (type.kind === 'array')
    return `memory.copyArray(${source},${emitter.emitTraits(getLeafType(type))})`;
  if (!isObjectType(type)) return source;
  if (type.kind !== 'class') {
    emitter.frame.callsRuntime = true;
    return `${source}.clone()`;
  }
  const emitMemberwise = (code: string) =>
    emitLiteral(emitter, type, field => emitFieldCopy(emitter, field, code));
  if (isCopiedInline(type) && isAtomic(source)) return emitMemberwise(source);
  const emitBody = () =>
    hasObservableCopy(type)
      ? `var object=${emitShell(emitter, type)};${emitPartCopy(emitter, type)}return object`
      : `return ${emitMemberwise('source')}`;
  return `${emitter.defineHelper(`copy ${type.key}`, name => `function ${name}(source){${emitBody()}}`)}(${source})`;
}

function emitPartAssignment(emitter: Emitter, type: ClassType): string {
  const { copyAssignment } = type;
  if (copyAssignment) {
    const isCopied = !copyAssignment.parameterTypes[0].isReference && hasObservableCopy(type);
    return `${getFunctionName(copyAssignment)}(target,${isCopied ? emitCopy(emitter, type, 'source') : 'source'},0);`;
  }
  const fields = type.fields.map(({ property, type: fieldType }) => {
    const [target, source] = [`target.${property}`, `source.${property}`];
    if (fieldType.kind === 'array')
      return `memory.assignArray(${target},${source},${emitter.emitTraits(getLeafType(fieldType))});`;
    return isObjectType(fieldType)
      ? `${emitObjectAssignment(emitter, fieldType, target, source, false)};`
      : `${target}=${source};`;
  });
  return type.bases.map(base => emitPartAssignment(emitter, base)).join('') + fields.join('');
}

/** Changes the object in place, so that references to it stay right. Evaluates to the target. */
export function emitObjectAssignment(
  emitter: Emitter,
  type: Type,
  target: string,
  source: string,
  isSourceNew: boolean
): string {
  if (type.kind === 'class') {
    const emitDeclaration = (name: string) =>
      `function ${name}(target,source){${emitPartAssignment(emitter, type)}return target}`;
    return `${emitter.defineHelper(`assign ${type.key}`, emitDeclaration)}(${target},${source})`;
  }
  emitter.frame.callsRuntime = true;
  return `${target}.${isSourceNew && isLibraryClass(type, 'vector') ? 'assignElements' : 'assign'}(${source})`;
}

export function getDestructorName(type: Type): string {
  const leafType = getLeafType(type);
  return leafType.kind === 'class' && leafType.destructor
    ? getFunctionName(leafType.destructor)
    : '';
}

export function emitDestruction(type: Type, code: string): string {
  return type.kind === 'array'
    ? `destroyArray(${code},${getDestructorName(type)})`
    : `${getDestructorName(type)}(${code},0)`;
}
