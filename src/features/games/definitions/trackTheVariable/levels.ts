import type { Level } from './rules';

export const LEVELS: Level[] = [
  { boxCount: 2, statementCount: 1, copyCount: 0, statementMs: 2000 },
  { boxCount: 3, statementCount: 1, copyCount: 0, statementMs: 2000 },
  { boxCount: 3, statementCount: 2, copyCount: 0, statementMs: 2000 },
  { boxCount: 3, statementCount: 3, copyCount: 0, statementMs: 1900 },
  { boxCount: 3, statementCount: 2, copyCount: 1, statementMs: 2000 },
  { boxCount: 3, statementCount: 4, copyCount: 1, statementMs: 1800 },
  { boxCount: 4, statementCount: 3, copyCount: 0, statementMs: 1800 },
  { boxCount: 4, statementCount: 4, copyCount: 0, statementMs: 1700 },
  { boxCount: 4, statementCount: 4, copyCount: 1, statementMs: 1700 },
  { boxCount: 4, statementCount: 6, copyCount: 1, statementMs: 1600 },
  { boxCount: 5, statementCount: 4, copyCount: 0, statementMs: 1600 },
  { boxCount: 5, statementCount: 5, copyCount: 1, statementMs: 1500 },
  { boxCount: 5, statementCount: 7, copyCount: 1, statementMs: 1400 },
  { boxCount: 5, statementCount: 8, copyCount: 2, statementMs: 1300 },
  { boxCount: 5, statementCount: 10, copyCount: 2, statementMs: 1200 },
];
