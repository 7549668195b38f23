import { extendLocation, type Location } from '../problems';
import type { ItemEntry } from '../source/entries';
import type { ProgramSource } from '../source/schema';
import { generateInput } from './generateInput';

export type TestEntry = Location & { input: string; expected?: string };

/** Returns the samples followed by the hidden tests. Throws on an invalid `generate` template. */
export function listTests(entry: ItemEntry, program: ProgramSource): TestEntry[] {
  return (['samples', 'tests'] as const).flatMap(key =>
    program[key].map(({ input, generate = '', expected }, index) => ({
      ...extendLocation(entry, key, index),
      input: input ?? generateInput(generate, `${entry.id}:${key}:${index}`),
      expected,
    }))
  );
}
