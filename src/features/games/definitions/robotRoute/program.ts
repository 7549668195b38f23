import { replaceAt } from '../../arrays';

export const DIRECTIONS = ['left', 'up', 'down', 'right'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export type Block =
  { kind: 'move'; direction: Direction } | { kind: 'repeat'; count: number } | { kind: 'end' };

/** A `repeat` applies up to its matching `end`, or else to the rest of the program. */
export type Program = Block[];

export const MIN_REPEAT_COUNT = 2;
export const MAX_REPEAT_COUNT = 6;
export const MAX_NESTING_DEPTH = 2;
export const MAX_BLOCK_COUNT = 40;

const DIRECTIONS_BY_LETTER: Record<string, Direction> = {
  L: 'left',
  U: 'up',
  D: 'down',
  R: 'right',
};

/** Parses the notation of the level data, such as `U3(RD)`. */
export function parseProgram(text: string): Program {
  return [...text.replaceAll('(', '')].map(character => {
    if (character === ')') return { kind: 'end' };
    const direction = DIRECTIONS_BY_LETTER[character];
    return direction ? { kind: 'move', direction } : { kind: 'repeat', count: Number(character) };
  });
}

/** An `end` is free. */
export function countBlocks(program: Program): number {
  return program.filter(block => block.kind !== 'end').length;
}

/** The number of repeats that are still open after the last block. */
export function getOpenDepth(program: Program): number {
  const countKind = (kind: Block['kind']) => program.filter(block => block.kind === kind).length;
  return countKind('repeat') - countKind('end');
}

export function canAppendBlock(program: Program, block: Block): boolean {
  if (block.kind === 'end') return getOpenDepth(program) > 0 && program.at(-1)?.kind !== 'repeat';
  if (countBlocks(program) >= MAX_BLOCK_COUNT) return false;
  return block.kind === 'move' || getOpenDepth(program) < MAX_NESTING_DEPTH;
}

/** Removes a move, or steps a repeat's count, wrapping round after `MAX_REPEAT_COUNT`. */
export function editBlock(program: Program, blockIndex: number): Program {
  const block = program[blockIndex];
  if (block.kind === 'end') return program;
  if (block.kind === 'move') return program.filter((_, index) => index !== blockIndex);
  const count = block.count === MAX_REPEAT_COUNT ? MIN_REPEAT_COUNT : block.count + 1;
  return replaceAt(program, blockIndex, { kind: 'repeat', count });
}

export type Move = { direction: Direction; blockIndex: number };

/** Unrolls the repeats of `program`. */
export function listMoves(program: Program): Move[] {
  let blockIndex = 0;

  function readSequence(): Move[] {
    const moves: Move[] = [];
    while (blockIndex < program.length) {
      const block = program[blockIndex++];
      if (block.kind === 'end') break;
      if (block.kind === 'move') {
        moves.push({ direction: block.direction, blockIndex: blockIndex - 1 });
      } else {
        const body = readSequence();
        for (let pass = 0; pass < block.count; pass++) moves.push(...body);
      }
    }
    return moves;
  }

  return readSequence();
}

/** The blocks of `solution` that `program` already starts with, and the next one. */
export function extendWithHint(program: Program, solution: Program): Program {
  const differenceIndex = solution.findIndex(
    (block, index) => JSON.stringify(block) !== JSON.stringify(program[index])
  );
  return differenceIndex === -1 ? solution : solution.slice(0, differenceIndex + 1);
}
