/** libstdc++'s `sort` and `nth_element`, step for step, so that ties end in the same order. */
import { messages } from '../../diagnostics/catalogue';
import { failAtRuntime } from '../../diagnostics/programError';
import type { Deadline } from '../deadline';
import type { Comparison, Storage } from '../storage';
import { adjustHeap, makeHeap, popHeap } from './heap';

const INSERTION_SORT_LENGTH = 16;

export class Sorter {
  constructor(
    private readonly data: Storage,
    private readonly start: number,
    private readonly end: number,
    private readonly isLess: Comparison,
    private readonly deadline: Deadline,
    private readonly line: number
  ) {}

  sort(): void {
    this.partitionRecursively(this.start, this.end, this.getDepthLimit());
    this.sortByInsertion(this.start, this.end);
  }

  selectNth(nth: number): void {
    let { start, end } = this;
    for (let depthLimit = this.getDepthLimit(); end - start > 3 && nth < end; depthLimit--) {
      if (depthLimit === 0) return this.sortByHeap(start, nth + 1, end);
      const cut = this.partition(start, end);
      if (cut <= nth) start = cut;
      else end = cut;
    }
    if (nth < end) this.sortByInsertion(start, end);
  }

  /** Leaves the smallest elements sorted from `start` to `middle`. */
  sortByHeap(start: number, middle: number, end: number): void {
    const { data, isLess } = this;
    makeHeap(data, start, middle, isLess);
    for (let index = middle; index < end && middle > start; index++) {
      this.deadline.spend(10, this.line);
      const value = data[index];
      if (!isLess(value, data[start])) continue;
      data[index] = data[start];
      adjustHeap(data, start, 0, middle - start, value, isLess);
    }
    for (let last = middle; last > start + 1; last--) {
      this.deadline.spend(10, this.line);
      popHeap(data, start, last, isLess);
    }
  }

  private getDepthLimit(): number {
    return 2 * (31 - Math.clz32(this.end - this.start));
  }

  private partitionRecursively(start: number, rangeEnd: number, initialDepthLimit: number): void {
    for (let end = rangeEnd, depthLimit = initialDepthLimit; end - start > INSERTION_SORT_LENGTH;) {
      if (depthLimit-- === 0) return this.sortByHeap(start, end, end);
      const cut = this.partition(start, end);
      this.partitionRecursively(cut, end, depthLimit);
      end = cut;
    }
  }

  private findMedian(a: number, b: number, c: number): number {
    const { data, isLess } = this;
    if (isLess(data[a], data[b]))
      return isLess(data[b], data[c]) ? b : isLess(data[a], data[c]) ? c : a;
    return isLess(data[a], data[c]) ? a : isLess(data[b], data[c]) ? c : b;
  }

  private partition(start: number, end: number): number {
    const { data, isLess, start: lowest, end: limit } = this;
    this.deadline.spend(end - start, this.line);
    const median = this.findMedian(start + 1, start + ((end - start) >> 1), end - 1);
    const pivot = data[median];
    data[median] = data[start];
    data[start] = pivot;
    for (let left = start + 1, right = end - 1; ; left++, right--) {
      while (isLess(data[left], pivot)) if (++left >= limit) this.rejectComparator();
      while (isLess(pivot, data[right])) if (--right < lowest) this.rejectComparator();
      if (left >= right) return left;
      const value = data[left];
      data[left] = data[right];
      data[right] = value;
    }
  }

  private sortByInsertion(start: number, end: number): void {
    const { data, isLess } = this;
    for (let index = start + 1; index < end; index++) {
      if ((index & 0xff) === 0) this.deadline.spend(1024, this.line);
      const value = data[index];
      const isFirst = index - start < INSERTION_SORT_LENGTH && isLess(value, data[start]);
      let hole = index;
      for (; hole > start && (isFirst || isLess(value, data[hole - 1])); hole--)
        data[hole] = data[hole - 1];
      data[hole] = value;
      if (index - hole > INSERTION_SORT_LENGTH) this.deadline.spend(index - hole, this.line);
    }
  }

  /** With a comparator such as `<=`, C++ runs off the end of the array here. */
  private rejectComparator(): never {
    return failAtRuntime(this.line, messages.invalidComparator());
  }
}
