import { makeHeap, popHeap, siftUp } from '../algorithms/heap';
import { fail } from '../failures';
import type { Comparison, Traits, Value } from '../storage';
import { Vector } from './vector';

export class PriorityQueue extends Vector {
  constructor(
    traits: Traits,
    private isLess: Comparison
  ) {
    super(traits);
  }

  setOrdering(isLess: Comparison): this {
    this.isLess = isLess;
    return this;
  }

  push(value: Value): void {
    this.pushBack(value);
    siftUp(this.data, 0, this.size - 1, 0, value, this.isLess);
  }

  pop(line: number): void {
    if (this.size === 0) fail.emptyContainer('pop', line);
    popHeap(this.data, 0, this.size, this.isLess);
    this.data[--this.size] = undefined;
  }

  override assignElements(elements: Vector): this {
    super.assignElements(elements);
    makeHeap(this.data, 0, this.size, this.isLess);
    return this;
  }

  protected override createEmpty(): this {
    return new PriorityQueue(this.traits, this.isLess) as this;
  }
}
