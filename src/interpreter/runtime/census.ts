import { isTypedStorage, type Storage, type Value } from './storage';

/** Estimates for a small JavaScript object and an array slot, on Hermes and V8 alike. */
export const HOST_OBJECT_BYTES = 72;
export const HOST_SLOT_BYTES = 8;
export const HOST_BIGINT_BYTES = 40;
/** A field that holds a fraction, or an integer past 32 bits, may point to a number of its own. */
export const HOST_BOXED_NUMBER_BYTES = 16;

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
  /** May count one BigInt several times, if slots that are far apart share it. */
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
    for (const field of fields) {
      if (typeof field !== 'number') this.visit(field);
      else if ((field | 0) !== field) this.hostBytes += HOST_BOXED_NUMBER_BYTES;
    }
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
    for (let index = 0; index < end; index += stride) {
      const value = storage[index];
      // Equal neighbours share one BigInt, as after `memset`.
      if (typeof value !== 'bigint' || value !== storage[index + 1]) sample.visit(value);
    }
    this.bytes += sample.bytes * stride;
    this.hostBytes += sample.hostBytes * stride;
    this.bigIntCount += sample.bigIntCount * stride;
  }
}
