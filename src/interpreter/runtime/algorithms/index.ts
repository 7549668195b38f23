/** The algorithms that run natively on contiguous storage. */
import type { Deadline } from '../deadline';
import { checkSpan, read, subtract } from '../pointers';
import {
  isTypedStorage,
  type Comparison,
  type Pointer,
  type Storage,
  type Traits,
  type Value,
} from '../storage';
import { makeHeap, popHeap, siftUp } from './heap';
import { Sorter } from './introsort';
import { mergeSort } from './mergeSort';

function reverseStorage(data: Storage, start: number, end: number): void {
  for (let left = start, right = end - 1; left < right; left++, right--) {
    const value = data[left];
    data[left] = data[right];
    data[right] = value;
  }
}

export class Algorithms {
  constructor(private readonly deadline: Deadline) {}

  sort(first: Pointer, last: Pointer, isLess: Comparison, line: number): void {
    this.createSorter(first, last, isLess, line).sort();
  }

  /** Sorts through reverse iterators. */
  sortBackward(first: Pointer, last: Pointer, isLess: Comparison, line: number): void {
    this.reverse(first, last, line);
    this.sort(first, last, isLess, line);
    this.reverse(first, last, line);
  }

  stableSort(first: Pointer, last: Pointer, isLess: Comparison, line: number): void {
    mergeSort(this.checkRange(first, last, line), first.index, last.index, isLess, this.deadline);
  }

  partialSort(
    first: Pointer,
    middle: Pointer,
    last: Pointer,
    isLess: Comparison,
    line: number
  ): void {
    this.checkRange(middle, last, line);
    this.checkRange(first, middle, line);
    this.createSorter(first, last, isLess, line).sortByHeap(first.index, middle.index, last.index);
  }

  selectNth(first: Pointer, nth: Pointer, last: Pointer, isLess: Comparison, line: number): void {
    this.checkRange(first, nth, line);
    this.createSorter(first, last, isLess, line).selectNth(nth.index);
  }

  reverse(first: Pointer, last: Pointer, line: number): void {
    // Like libstdc++, this does nothing when the ends are the wrong way round.
    if (subtract(last, first, line) > 0)
      reverseStorage(this.checkRange(first, last, line), first.index, last.index);
  }

  fill(first: Pointer, last: Pointer, value: Value, traits: Traits, line: number): void {
    const data = this.checkRange(first, last, line);
    const end = last.index;
    if (isTypedStorage(data)) data.fill(Number(value), first.index, end);
    else if (traits.isObject)
      for (let index = first.index; index < end; index++) traits.assign(data[index], value);
    else for (let index = first.index; index < end; index++) data[index] = value;
  }

  lowerBound(
    first: Pointer,
    last: Pointer,
    value: Value,
    isLess: Comparison,
    line: number
  ): Pointer {
    return this.findBound(first, last, value, isLess, false, line);
  }

  upperBound(
    first: Pointer,
    last: Pointer,
    value: Value,
    isLess: Comparison,
    line: number
  ): Pointer {
    return this.findBound(first, last, value, isLess, true, line);
  }

  /** `next_permutation`, or with `isNext` false, `prev_permutation`. */
  permute(
    first: Pointer,
    last: Pointer,
    isNext: boolean,
    isLess: Comparison,
    line: number
  ): boolean {
    const data = this.checkRange(first, last, line);
    const isBefore: Comparison = isNext ? isLess : (left, right) => isLess(right, left);
    const { index: start } = first;
    const { index: end } = last;
    let pivot = end - 2;
    while (pivot >= start && !isBefore(data[pivot], data[pivot + 1])) pivot--;
    if (pivot >= start) {
      const value = data[pivot];
      let successor = end - 1;
      while (successor > pivot + 1 && !isBefore(value, data[successor])) successor--;
      data[pivot] = data[successor];
      data[successor] = value;
    }
    reverseStorage(data, Math.max(pivot + 1, start), end);
    return pivot >= start;
  }

  makeHeap(first: Pointer, last: Pointer, isLess: Comparison, line: number): void {
    makeHeap(this.checkRange(first, last, line), first.index, last.index, isLess);
  }

  pushHeap(first: Pointer, last: Pointer, isLess: Comparison, line: number): void {
    const length = subtract(last, first, line);
    checkSpan(first, length, line);
    if (length > 0)
      siftUp(first.storage, first.index, length - 1, 0, first.storage[last.index - 1], isLess);
  }

  popHeap(first: Pointer, last: Pointer, isLess: Comparison, line: number): void {
    checkSpan(first, subtract(last, first, line), line);
    popHeap(first.storage, first.index, last.index, isLess);
  }

  private findBound(
    first: Pointer,
    last: Pointer,
    value: Value,
    isLess: Comparison,
    isUpper: boolean,
    line: number
  ): Pointer {
    const { storage } = first;
    let offset = 0;
    for (let count = subtract(last, first, line); count > 0;) {
      const half = count >> 1;
      const element = storage[first.index + offset + half] ?? read(first, offset + half, line);
      const isPast = isUpper ? !isLess(value, element) : isLess(element, value);
      if (isPast) offset += half + 1;
      count = isPast ? count - half - 1 : half;
    }
    return { storage, index: first.index + offset };
  }

  private checkRange(first: Pointer, last: Pointer, line: number): Storage {
    const length = subtract(last, first, line);
    checkSpan(first, length, line);
    this.deadline.spend(length, line);
    return first.storage;
  }

  private createSorter(first: Pointer, last: Pointer, isLess: Comparison, line: number): Sorter {
    return new Sorter(
      this.checkRange(first, last, line),
      first.index,
      last.index,
      isLess,
      this.deadline,
      line
    );
  }
}
