import { createRandom, shuffleValues, type Random } from '@/domain/random';
import { createRange } from '@/domain/range';

import { replaceAt } from '../../arrays';
import type { StarRule } from '../../stars';

export type Level = {
  boxCount: number;
  statementCount: number;
  /** How many of the statements are copies. The others are swaps. */
  copyCount: number;
  /** How long each statement is shown. */
  statementMs: number;
};

/** `target` and `source` are box indexes. */
export type Statement = { kind: 'swap' | 'copy'; target: number; source: number };

export type Puzzle = { initialValues: number[]; statements: Statement[] };

export function getBoxName(boxIndex: number): string {
  return 'abcde'[boxIndex];
}

export function formatStatement({ kind, target, source }: Statement): string {
  const [targetName, sourceName] = [getBoxName(target), getBoxName(source)];
  return kind === 'swap' ? `swap(${targetName}, ${sourceName});` : `${targetName} = ${sourceName};`;
}

function applyStatement(values: number[], { kind, target, source }: Statement): number[] {
  const copiedValues = replaceAt(values, target, values[source]);
  return kind === 'copy' ? copiedValues : replaceAt(copiedValues, source, values[target]);
}

/** The values after the first `statementCount` statements, or after all of them. */
export function computeValues(puzzle: Puzzle, statementCount?: number): number[] {
  return puzzle.statements.slice(0, statementCount).reduce(applyStatement, puzzle.initialValues);
}

/** A statement that leads to values that the boxes have not held before. */
function pickStatement(random: Random, kind: Statement['kind'], history: number[][]): Statement {
  const values = history[history.length - 1];
  const boxIndexes = createRange(values.length);
  const candidates = boxIndexes.flatMap(target =>
    boxIndexes.map(source => ({ kind, target, source }))
  );
  const [statement] = shuffleValues(random, candidates).filter(candidate => {
    const nextValues = String(applyStatement(values, candidate));
    // Only recent states are excluded, because three boxes have few states.
    return ![history[0], ...history.slice(-2)].some(earlier => String(earlier) === nextValues);
  });
  return statement;
}

export function createPuzzle(level: Level, seed: string): Puzzle {
  const random = createRandom(seed);
  const initialValues = shuffleValues(random, [1, 2, 3, 4, 5, 6, 7, 8, 9]).slice(0, level.boxCount);
  const kinds = createRange(level.statementCount).map(index =>
    index < level.copyCount ? 'copy' : 'swap'
  );
  const history = [initialValues];
  const statements = shuffleValues(random, kinds).map(kind => {
    const statement = pickStatement(random, kind, history);
    history.push(applyStatement(history[history.length - 1], statement));
    return statement;
  });
  return { initialValues, statements };
}

export type Answer = {
  /** The learner's value for each box. */
  values: (number | undefined)[];
  /** The boxes that a check found right. */
  confirmedIndexes: number[];
  wrongCheckCount: number;
};

export function createAnswer(puzzle: Puzzle): Answer {
  return {
    values: puzzle.initialValues.map(() => undefined),
    confirmedIndexes: [],
    wrongCheckCount: 0,
  };
}

/** Confirms the right boxes and empties the others. */
export function checkAnswer(puzzle: Puzzle, answer: Answer): Answer {
  const finalValues = computeValues(puzzle);
  const values = answer.values.map((value, index) =>
    value === finalValues[index] ? value : undefined
  );
  return {
    values,
    confirmedIndexes: createRange(values.length).filter(index => values[index] !== undefined),
    wrongCheckCount: answer.wrongCheckCount + (values.includes(undefined) ? 1 : 0),
  };
}

export const STAR_RULE: StarRule = {
  costName: { singular: 'wrong check', plural: 'wrong checks' },
  threeStarLimit: 0,
  twoStarLimit: 1,
};
