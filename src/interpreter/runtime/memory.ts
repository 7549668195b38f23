import { messages } from '../diagnostics/catalogue';
import { failAtRuntime, ProgramError, UNKNOWN_LINE } from '../diagnostics/programError';
import { HOST_MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES } from '../limits';
import { Census, HOST_BIGINT_BYTES, HOST_SLOT_BYTES } from './census';
import type { Deadline } from './deadline';
import {
  createFilledArray,
  isTypedStorage,
  type Storage,
  type Traits,
  type Value,
} from './storage';

/** Below this length a plain array is quicker to create than a typed one. */
const MIN_TYPED_LENGTH = 32;

/** Keeps a program that hovers at the limit from spending all its time being measured. */
const MIN_BYTES_BETWEEN_CENSUSES = 1024 * 1024;

/** Allocating takes time too, so the deadline is polled after this much of it. */
const BYTES_BETWEEN_POLLS = 256 * 1024;

/** A marker needs a plain array, which is too large for the host beyond this length. */
const MAX_MARKED_LENGTH = 2_000_000;

const MAX_IGNORED_BIGINT_COUNT = 250_000;

const HOST_BYTES_PER_BYTE = HOST_MEMORY_LIMIT_BYTES / MEMORY_LIMIT_BYTES;

/**
 * Enforces the memory limit without destructors. Allocations only count down a budget; when it runs
 * out, a census measures what is still reachable from the variables in scope and from `new`.
 */
export class Memory {
  /** Generated code restores this on leaving a scope, which releases what the scope held. */
  rootCount = 0;
  /** The C++ size of static variables, the call stack and `new` blocks, counted as they change. */
  countedBytes = 0;
  countedHostBytes = 0;
  /** Static variables, and the blocks made by `new` whose elements own further memory. */
  readonly lastingRoots = new Set<Value>();
  private readonly roots: Value[] = [];
  private readonly rootSizes: number[] = [];
  private budget = MEMORY_LIMIT_BYTES;
  /** The deadline is polled when `budget` falls below this, which is never negative. */
  private pollThreshold = MEMORY_LIMIT_BYTES - BYTES_BETWEEN_POLLS;
  /** No more BigInts can be alive than arithmetic has created. */
  private createdBigIntCount = 0;

  constructor(readonly deadline: Deadline) {}

  /** Counts `value`, whose `sizeof` is `size`, until `rootCount` is restored. */
  hold<Held>(value: Held, size: number): Held {
    const index = this.rootCount++;
    this.roots[index] = value;
    this.rootSizes[index] = size;
    return value;
  }

  holdStatic<Held>(value: Held, size: number): Held {
    this.lastingRoots.add(value);
    this.countedBytes += size;
    return value;
  }

  /** Call this before allocating `bytes` in C++ terms, which take `hostBytes` in JavaScript. */
  reserve(bytes: number, hostBytes: number): void {
    const hostShare = hostBytes / HOST_BYTES_PER_BYTE;
    if ((this.budget -= bytes > hostShare ? bytes : hostShare) >= this.pollThreshold) return;
    if (this.budget < 0) this.takeCensus(bytes, hostBytes);
    this.pollThreshold = Math.max(this.budget - BYTES_BETWEEN_POLLS, 0);
    this.deadline.poll(UNKNOWN_LINE);
  }

  reserveBigInts(count: number): void {
    this.createdBigIntCount += count;
    this.reserve(0, count * HOST_BIGINT_BYTES);
  }

  /** Creates `length` zeroed or default-constructed elements. */
  allocate(traits: Traits, length: number, line: number): Storage {
    if (length < 0) failAtRuntime(line, messages.negativeArraySize(String(length)));
    const { TypedArray, size, isLazy } = traits;
    const isTyped = TypedArray !== undefined && length >= MIN_TYPED_LENGTH;
    // Objects are reserved as they are created. Storing a pointer reserves nothing, so it counts now.
    const slotBytes = HOST_SLOT_BYTES + (traits.isObject ? 0 : traits.hostSize);
    this.reserve(length * size, length * (isTyped ? size : slotBytes));
    if (isTyped) return new TypedArray(length);
    if (!traits.isObject) return createFilledArray(length, traits.create());
    const storage: Storage = createFilledArray(length, undefined);
    storage.lazyTraits = traits;
    if (isLazy) return storage;
    const rootCount = this.rootCount;
    this.hold(storage, length * size);
    for (let index = 0; index < length; index++) this.materialize(storage, index);
    this.rootCount = rootCount;
    return storage;
  }

  /** Creates the object at `index` of an array with `lazyTraits`. */
  materialize(storage: Storage, index: number): Value {
    const { hostSize, create } = storage.lazyTraits as Traits;
    this.reserve(0, hostSize);
    return (storage[index] = create());
  }

  /** Stores `values` at `indices` of `storage`, and creates the other objects in order. */
  initialize(
    traits: Traits,
    length: number,
    indices: number[],
    values: Value[],
    line: number
  ): Storage {
    const storage = this.allocate(
      traits.isObject ? { ...traits, isLazy: true } : traits,
      length,
      line
    );
    const lastIndex = indices[indices.length - 1];
    if (lastIndex >= length)
      failAtRuntime(line, messages.indexOutOfRange('', String(lastIndex), length));
    indices.forEach((index, position) => (storage[index] = values[position]));
    for (let index = 0; traits.isObject && !traits.isLazy && index < length; index++) {
      if (storage[index] === undefined) this.materialize(storage, index);
    }
    return storage;
  }

  /** Storage for an array without an initializer, when the trace must tell which cells are set. */
  allocateUnassigned(traits: Traits, length: number, marker: number, line: number): Storage {
    const storage = this.allocate(traits, length, line);
    return length <= MAX_MARKED_LENGTH ? createFilledArray(length, marker) : storage;
  }

  copyArray(source: Storage, traits: Traits): Storage {
    const { length } = source;
    this.reserve(length * traits.size, length * HOST_SLOT_BYTES);
    if (isTypedStorage(source)) return source.slice();
    const storage: Storage = ([] as Value[]).concat(source);
    if (!traits.isObject) return storage;
    storage.lazyTraits = source.lazyTraits;
    for (let index = 0; index < length; index++) {
      if (storage[index] === undefined) continue;
      this.reserve(0, traits.hostSize);
      storage[index] = traits.copy(storage[index]);
    }
    return storage;
  }

  assignArray(target: Storage, source: Storage, traits: Traits): void {
    const { length } = target;
    this.deadline.spend(length, UNKNOWN_LINE);
    if (isTypedStorage(target) && isTypedStorage(source)) return target.set(source);
    for (let index = 0; index < length; index++) {
      if (target[index] === undefined && source[index] === undefined) continue;
      target[index] = traits.assign(
        target[index] ?? this.materialize(target, index),
        source[index] ?? this.materialize(source, index)
      );
    }
  }

  private takeCensus(newBytes: number, newHostBytes: number): void {
    const census = new Census(
      this.countedBytes + newBytes,
      this.countedHostBytes + newHostBytes,
      this.createdBigIntCount > MAX_IGNORED_BIGINT_COUNT
    );
    this.roots.length = this.rootCount;
    this.roots.forEach((root, index) => {
      census.bytes += this.rootSizes[index];
      census.visit(root);
    });
    this.lastingRoots.forEach(root => census.visit(root));
    census.hostBytes += Math.min(census.bigIntCount, this.createdBigIntCount) * HOST_BIGINT_BYTES;
    if (census.bytes > MEMORY_LIMIT_BYTES)
      throw new ProgramError('memoryLimit', UNKNOWN_LINE, messages.memoryLimit(MEMORY_LIMIT_BYTES));
    if (census.hostBytes > HOST_MEMORY_LIMIT_BYTES)
      throw new ProgramError('memoryLimit', UNKNOWN_LINE, messages.hostMemoryLimit());
    const hostHeadroom = (HOST_MEMORY_LIMIT_BYTES - census.hostBytes) / HOST_BYTES_PER_BYTE;
    this.budget = Math.max(
      Math.min(MEMORY_LIMIT_BYTES - census.bytes, hostHeadroom),
      MIN_BYTES_BETWEEN_CENSUSES
    );
  }
}
