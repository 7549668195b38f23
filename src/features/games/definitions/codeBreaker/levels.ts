import type { Level } from './rules';

export const LEVELS: Level[] = [
  { codeLength: 2, shapeCount: 2, hasRepeats: false, guessLimit: 2 },
  { codeLength: 2, shapeCount: 3, hasRepeats: false, guessLimit: 4 },
  { codeLength: 3, shapeCount: 3, hasRepeats: false, guessLimit: 5 },
  { codeLength: 2, shapeCount: 4, hasRepeats: true, guessLimit: 5 },
  { codeLength: 3, shapeCount: 4, hasRepeats: false, guessLimit: 5 },
  { codeLength: 3, shapeCount: 3, hasRepeats: true, guessLimit: 5 },
  { codeLength: 3, shapeCount: 5, hasRepeats: false, guessLimit: 6 },
  { codeLength: 4, shapeCount: 4, hasRepeats: false, guessLimit: 6 },
  { codeLength: 3, shapeCount: 5, hasRepeats: true, guessLimit: 6 },
  { codeLength: 4, shapeCount: 5, hasRepeats: false, guessLimit: 6 },
  { codeLength: 4, shapeCount: 4, hasRepeats: true, guessLimit: 6 },
  { codeLength: 4, shapeCount: 6, hasRepeats: false, guessLimit: 6 },
  { codeLength: 4, shapeCount: 6, hasRepeats: true, guessLimit: 7 },
  { codeLength: 5, shapeCount: 6, hasRepeats: false, guessLimit: 8 },
  { codeLength: 5, shapeCount: 6, hasRepeats: true, guessLimit: 8 },
];
