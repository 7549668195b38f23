import { isTypedStorage, type Storage, type Value } from './storage';

/** Estimates for a small JavaScript object and an array slot, on Hermes and V8 alike. */
export const HOST_OBJECT_BYTES = 72;
export const HOST_SLOT_BYTES = 8;

/** The elements of one array are alike, so a long array is measured from this many of them. */
const MAX_SAMPLE_COUNT = 4096;

/** A library object that owns memory beyond its `sizeof`. */
export type Container = { measure: (census: Census) => void };

function isContainer(value: object): value is Container {
  return 'measure' in value;
}

/** Adds up the memory that values own, in C++ terms and in the host's. */
export class Census {
  constructor(
    public bytes: number,
    public hostBytes: number
  ) {}

  /** Pointers and iterators own nothing, so they are not followed. */
  visit(value: Value): void {
    if (typeof value !== 'object' || value === null) return;
    this.hostBytes += HOST_OBJECT_BYTES;
    if (isContainer(value)) value.measure(this);
    else if (Array.isArray(value) || isTypedStorage(value)) this.visitStorage(value, value.length);
    else if (!('storage' in value) && !('owner' in value))
      for (const field of Object.values(value)) this.visit(field);
  }

  /** Visits `storage` and the elements before `end`. */
  visitStorage(storage: Storage, end: number): void {
    this.hostBytes += isTypedStorage(storage)
      ? storage.byteLength
      : storage.length * HOST_SLOT_BYTES;
    if (typeof storage[0] === 'number') return;
    // An odd stride avoids falling into step with the rows of a table.
    const stride = Math.floor(end / MAX_SAMPLE_COUNT) | 1;
    const sample = new Census(0, 0);
    for (let index = 0; index < end; index += stride) sample.visit(storage[index]);
    this.bytes += sample.bytes * stride;
    this.hostBytes += sample.hostBytes * stride;
  }
}
