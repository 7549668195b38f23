import { createRandom, pickInteger, shuffleValues } from '@/domain/random';
import { createRange } from '@/domain/range';

import type { StarRule } from '../../stars';

export type Level = {
  codeLength: number;
  shapeCount: number;
  /** Whether a shape can occur more than once in the secret. */
  hasRepeats: boolean;
  /** The three-star limit. Deduction alone finds every secret within it. */
  guessLimit: number;
};

/** Indexes into `SHAPES`. */
export type Code = number[];

export type Feedback = { exactCount: number; nearCount: number };

export function createSecret(level: Level, seed: string): Code {
  const random = createRandom(seed);
  return level.hasRepeats
    ? createRange(level.codeLength).map(() => pickInteger(random, 0, level.shapeCount - 1))
    : shuffleValues(random, createRange(level.shapeCount)).slice(0, level.codeLength);
}

/** Each shape of `secret` matches at most one shape of `guess`, and exact matches come first. */
export function scoreGuess(secret: Code, guess: Code): Feedback {
  const exactCount = guess.filter((shape, index) => shape === secret[index]).length;
  const unmatchedShapes = [...secret];
  for (const shape of guess) {
    const matchIndex = unmatchedShapes.indexOf(shape);
    if (matchIndex !== -1) unmatchedShapes.splice(matchIndex, 1);
  }
  return { exactCount, nearCount: secret.length - unmatchedShapes.length - exactCount };
}

export function getStarRule({ guessLimit }: Level): StarRule {
  return {
    costName: { singular: 'guess', plural: 'guesses' },
    threeStarLimit: guessLimit,
    twoStarLimit: guessLimit + 3,
  };
}
