/** Copies live values into plain data. */
import { UNKNOWN_LINE } from '../diagnostics/programError';
import { Bitset } from '../runtime/containers/bitset';
import { ByteString } from '../runtime/containers/byteString';
import type { ListNode } from '../runtime/containers/nodes';
import { decodeUtf8 } from '../runtime/io';
import { NULL, type Pointer, type Storage, type Value } from '../runtime/storage';
import type { ClassType } from '../typedTree/symbols';
import {
  getLeafCount,
  isLibraryClass,
  isObjectType,
  listAllFields,
} from '../typedTree/typeQueries';
import type { ArrayType, LibraryType, Type } from '../typedTree/types';
import type { TraceValue } from '../types';
import { listContainerElements } from './containers';
import {
  ArrayView,
  followStoredReference,
  isUnassigned,
  readElement,
  type Elements,
  type VisibleVariable,
} from './liveValues';
import { findTargetName } from './pointerTargets';
import { formatByte, formatScalar } from './scalars';
import { share, shareList } from './sharing';

/** How many elements are shown at each level of nesting. */
const ELEMENT_LIMITS = [64, 16, 6, 3];
const MAX_GRID_SIDE = 16;
const MAX_STRING_LENGTH = 64;

const UNASSIGNED: TraceValue = { kind: 'unassigned' };

export class Snapshot {
  constructor(private readonly variables: VisibleVariable[]) {}

  /** Returns `previous`, or parts of it, wherever the value is unchanged. */
  capture(value: Value, type: Type, previous: TraceValue | undefined, depth = 0): TraceValue {
    if (isUnassigned(value, type)) return UNASSIGNED;
    switch (type.kind) {
      case 'integer':
      case 'float':
      case 'enum':
        return captureText(formatScalar(value as number, type), previous);
      case 'pointer':
        return this.capturePointer(value as Pointer, type.target, previous, depth);
      case 'array':
        return this.captureSequence(
          this.listArrayElements(value, type),
          type.element,
          previous,
          depth
        );
      case 'class':
        return this.captureStruct(value as Record<string, Value>, type, previous, depth);
      case 'library':
        return this.captureLibraryValue(value, type, previous, depth);
      default:
        return captureText(value ? 'function' : 'nullptr', previous);
    }
  }

  private listArrayElements(value: Value, type: ArrayType): Elements {
    const { storage, offset } =
      value instanceof ArrayView ? value : new ArrayView(value as Storage, 0);
    const stride = this.countLeaves(type.element, storage);
    const length =
      typeof type.length === 'number'
        ? type.length
        : (this.findLength(type) ?? storage.length / stride);
    const isNested = type.element.kind === 'array';
    return {
      length,
      getValue: index =>
        isNested
          ? new ArrayView(storage, offset + index * stride)
          : readElement(storage, offset + index),
    };
  }

  private findLength({ length }: ArrayType): number | undefined {
    return typeof length === 'number'
      ? length
      : (this.variables.filter(({ variable }) => variable === length).pop()?.value as
          number | undefined);
  }

  private countLeaves(type: Type, storage: Storage): number {
    if (type.kind !== 'array') return 1;
    return (
      getLeafCount(type) ??
      (this.findLength(type) ?? storage.length) * this.countLeaves(type.element, storage)
    );
  }

  private captureElements(
    { length, getValue }: Elements,
    type: Type,
    previous: TraceValue[] | undefined,
    depth: number,
    limit = ELEMENT_LIMITS[depth] ?? 0
  ) {
    const elements: TraceValue[] = [];
    for (let index = 0; index < length && index < limit; index++)
      elements.push(this.capture(getValue(index), type, previous?.[index], depth + 1));
    return shareList(elements, previous);
  }

  private captureSequence(
    elements: Elements,
    type: Type,
    previous: TraceValue | undefined,
    depth: number
  ): TraceValue {
    const isVector = isLibraryClass(type, 'vector') || isLibraryClass(type, 'array');
    if (depth > 1 || (type.kind !== 'array' && !isVector)) {
      const captured = this.captureElements(
        elements,
        type,
        previous?.kind === 'array' ? previous.elements : undefined,
        depth
      );
      return share({ kind: 'array', elements: captured, length: elements.length }, previous);
    }
    const previousRows = previous?.kind === 'grid' ? previous.rows : undefined;
    const cellType = type.kind === 'array' ? type.element : (type as LibraryType).typeArguments[0];
    const side =
      depth === 0 && cellType.kind !== 'array' && !isObjectType(cellType)
        ? MAX_GRID_SIDE
        : ELEMENT_LIMITS[2];
    const rows: TraceValue[][] = [];
    let columnCount = 0;
    for (let index = 0; index < elements.length && index < side; index++) {
      const row = elements.getValue(index);
      const cells =
        type.kind === 'array'
          ? this.listArrayElements(row, type)
          : listContainerElements(row, side);
      columnCount = Math.max(columnCount, cells.length);
      rows.push(this.captureElements(cells, cellType, previousRows?.[index], depth + 1, side));
    }
    return share(
      { kind: 'grid', rows: shareList(rows, previousRows), rowCount: elements.length, columnCount },
      previous
    );
  }

  private captureStruct(
    object: Record<string, Value>,
    type: ClassType,
    previous: TraceValue | undefined,
    depth: number
  ): TraceValue {
    const previousFields = previous?.kind === 'struct' ? previous.fields : undefined;
    const fields = listAllFields(type).map((field, index) => {
      const stored = object[field.property];
      const before = previousFields?.[index];
      const value =
        field.isReference && depth >= ELEMENT_LIMITS.length
          ? captureText('…', before?.value)
          : this.capture(
              field.isReference ? followStoredReference(stored, field.type) : stored,
              field.type,
              before?.value,
              depth + Number(field.isReference)
            );
      return share({ name: field.name, value }, before);
    });
    return share({ kind: 'struct', fields: shareList(fields, previousFields) }, previous);
  }

  private captureTarget(
    target: Value,
    type: Type,
    targetName: string | undefined,
    previous: TraceValue | undefined,
    depth: number
  ): TraceValue {
    if (target === undefined) return share({ kind: 'pointer', state: 'invalid' }, previous);
    const previousTarget = previous?.kind === 'pointer' ? previous.target : undefined;
    const isShown = depth < ELEMENT_LIMITS.length && type.kind !== 'void';
    const pointer: TraceValue = { kind: 'pointer', state: 'valid' };
    if (targetName) pointer.targetName = targetName;
    if (isShown) pointer.target = this.capture(target, type, previousTarget, depth + 1);
    return previous?.kind === 'pointer' && previous.targetName === targetName
      ? share(pointer, previous)
      : pointer;
  }

  private capturePointer(
    pointer: Pointer,
    type: Type,
    previous: TraceValue | undefined,
    depth: number
  ): TraceValue {
    if (pointer === NULL) return share({ kind: 'pointer', state: 'null' }, previous);
    const { storage, index } = pointer;
    const element = storage.heapSize === -1 ? undefined : readElement(storage, index);
    const target =
      type.kind === 'array' && element !== undefined ? new ArrayView(storage, index) : element;
    return this.captureTarget(
      target,
      type,
      findTargetName(this.variables, pointer, type),
      previous,
      depth
    );
  }

  private captureLibraryValue(
    value: Value,
    type: LibraryType,
    previous: TraceValue | undefined,
    depth: number
  ): TraceValue {
    const {
      className,
      typeArguments: [elementType, mappedType],
    } = type;
    if (value instanceof ByteString) return captureString(value, previous);
    if (value instanceof Bitset)
      return captureText(value.size <= MAX_STRING_LENGTH ? value.getText() : type.name, previous);
    if (className.endsWith('iterator')) {
      const isReverse = className.startsWith('reverse');
      const { storage, index } = value as Pointer;
      const node = value as ListNode;
      const target = node.owner ? (isReverse ? node.previous : node).value : storage?.[index - 1];
      return this.captureTarget(target, elementType, undefined, previous, depth);
    }
    if (type.isHandle || !elementType) return captureText(type.name, previous);
    const limit = ELEMENT_LIMITS[depth] ?? 0;
    const elements = listContainerElements(value, limit);
    if (className === 'vector' || className === 'array' || className === 'deque')
      return this.captureSequence(elements, elementType, previous, depth);
    if (!mappedType) {
      const captured = this.captureElements(
        elements,
        elementType,
        previous?.kind === 'container' ? previous.elements : undefined,
        depth
      );
      return share(
        {
          kind: 'container',
          containerName: className,
          elements: captured,
          length: elements.length,
        },
        previous
      );
    }
    const previousEntries = previous?.kind === 'map' ? previous.entries : undefined;
    const entries = Array.from({ length: Math.min(elements.length, limit) }, (_, index) => {
      const { first, second } = elements.getValue(index) as Record<string, Value>;
      const before = previousEntries?.[index];
      return share(
        {
          key: this.capture(first, elementType, before?.key, depth + 1),
          value: this.capture(second, mappedType, before?.value, depth + 1),
        },
        before
      );
    });
    return share(
      { kind: 'map', entries: shareList(entries, previousEntries), length: elements.length },
      previous
    );
  }
}

function captureText(text: string, previous: TraceValue | undefined): TraceValue {
  return previous?.kind === 'scalar' && previous.text === text
    ? previous
    : { kind: 'scalar', text };
}

function captureString(string: ByteString, previous: TraceValue | undefined): TraceValue {
  const bytes = string.substring(0, MAX_STRING_LENGTH, UNKNOWN_LINE);
  const text = decodeUtf8(bytes);
  if (previous?.kind === 'string' && previous.text === text && previous.length === string.size)
    return previous;
  return {
    kind: 'string',
    text,
    characters: Array.from(bytes, byte => formatByte(byte.charCodeAt(0))),
    length: string.size,
  };
}
