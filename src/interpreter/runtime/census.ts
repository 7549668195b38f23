import { isTypedStorage, type Storage, type Value } from './storage';

/** Estimates for a small JavaScript object and an array slot, on Hermes and V8 alike. */
export const HOST_OBJECT_BYTES = 72;
export const HOST_SLOT_BYTES = 8;
export const HOST_BIGINT_BYTES = 32;

/** What a property adds beyond those that a small object has room for, with spare capacity. */
const HOST_PROPERTY_BYTES = 12;
const SMALL_PROPERTY_COUNT = 4;

export function estimateObjectBytes(propertyCount: number): number {
  return (
    HOST_OBJECT_BYTES + Math.max(propertyCount - SMALL_PROPERTY_COUNT, 0) * HOST_PROPERTY_BYTES
  );
}

/** The elements of one array are alike, so a long array is measured from this many of them. */
const MAX_SAMPLE_COUNT = 4096;

/** A library object that owns memory beyond its `sizeof`. */
export type Container = { measure: (census: Census) => void };

function isContainer(value: object): value is Container {
  return 'measure' in value;
}

/** Adds up the memory that values own, in C++ terms and in the host's. */
export class Census {
  /** Slots that share one BigInt, as after `memset`, each count. */
  bigIntCount = 0;

  constructor(
    public bytes: number,
    public hostBytes: number,
    /** Searching arrays of numbers takes long, and is needless while few BigInts exist. */
    private readonly seeksBigInts = false
  ) {}

  /** Pointers and iterators own nothing, so they are not followed. */
  visit(value: Value): void {
    if (typeof value === 'bigint') this.bigIntCount++;
    if (typeof value !== 'object' || value === null) return;
    const isStorage = Array.isArray(value) || isTypedStorage(value);
    const isStruct = !isStorage && !isContainer(value) && !('storage' in value || 'owner' in value);
    const fields = isStruct ? Object.values(value) : [];
    this.hostBytes += estimateObjectBytes(fields.length);
    if (isStorage) this.visitStorage(value, value.length);
    else if (isContainer(value)) value.measure(this);
    for (const field of fields) this.visit(field);
  }

  /** Visits `storage` and the elements before `end`. */
  visitStorage(storage: Storage, end: number): void {
    if (isTypedStorage(storage)) {
      this.hostBytes += storage.byteLength;
      return;
    }
    this.hostBytes += storage.length * HOST_SLOT_BYTES;
    if (typeof storage[0] === 'number' && !this.seeksBigInts) return;
    // An odd stride avoids falling into step with the rows of a table.
    const stride = Math.floor(end / MAX_SAMPLE_COUNT) | 1;
    const sample = new Census(0, 0, this.seeksBigInts);
    for (let index = 0; index < end; index += stride) sample.visit(storage[index]);
    this.bytes += sample.bytes * stride;
    this.hostBytes += sample.hostBytes * stride;
    this.bigIntCount += sample.bigIntCount * stride;
  }
}
