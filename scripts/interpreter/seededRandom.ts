/** A reproducible source of choices for generated tests: the Park-Miller generator. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
  }

  /** Returns an integer from 0 to `count` - 1. */
  pickIndex(count: number): number {
    this.state = (this.state * 48271) % 2147483647;
    return this.state % count;
  }

  pickElement<Element>(elements: readonly Element[]): Element {
    return elements[this.pickIndex(elements.length)];
  }
}
