import { createRandom, pickInteger, type Random } from '../../src/domain/random';

/** A reproducible source of choices for generated tests. */
export class SeededRandom {
  private readonly random: Random;

  constructor(seed: number) {
    this.random = createRandom(String(seed));
  }

  /** Returns an integer from 0 to `count` - 1. */
  pickIndex(count: number): number {
    return pickInteger(this.random, 0, count - 1);
  }

  pickElement<Element>(elements: readonly Element[]): Element {
    return elements[this.pickIndex(elements.length)];
  }
}
