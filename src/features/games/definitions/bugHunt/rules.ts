import { tokenizeLine, type LineToken } from '@/interpreter/lexer/tokenizeLine';

import type { StarRule } from '../../stars';

export type Level = {
  /** What the program is meant to do. */
  purpose: string;
  /** The body of `main`, with the faulty token between `«` and `»`. */
  lines: string[];
  /** The token that belongs there. */
  fix: string;
  expectedOutput: string;
  actualOutput: string;
  explanation: string;
};

export type Token = LineToken & { id: string; isSelectable: boolean; isBug: boolean };

const LIBRARY_NAMES = ['cout', 'string', 'swap'];
export const VALUE_KEYWORDS = ['true', 'false'];
export const JUMP_KEYWORDS = ['break', 'continue'];
const STRUCTURAL_PUNCTUATION = ['(', ')', '[', ']', '{', '}', ';', ',', ':', '<<', '='];

/** Variables, numbers, operators and a few keywords can be the bug. */
function isSelectable({ kind, text }: LineToken): boolean {
  if (kind === 'identifier') return !LIBRARY_NAMES.includes(text);
  if (kind === 'keyword') return VALUE_KEYWORDS.includes(text) || JUMP_KEYWORDS.includes(text);
  if (kind === 'punctuation') return !STRUCTURAL_PUNCTUATION.includes(text);
  return kind === 'number';
}

export function tokenizeLevel(level: Level): Token[][] {
  return level.lines.map((line, lineIndex) =>
    line.split(/[«»]/).flatMap((part, partIndex) =>
      tokenizeLine(part, false).tokens.map((token, tokenIndex) => ({
        ...token,
        id: `${lineIndex}:${partIndex}:${tokenIndex}`,
        isSelectable: isSelectable(token),
        isBug: partIndex === 1,
      }))
    )
  );
}

export const STAR_RULE: StarRule = {
  costName: { singular: 'wrong tap', plural: 'wrong taps' },
  threeStarLimit: 0,
  twoStarLimit: 2,
};
