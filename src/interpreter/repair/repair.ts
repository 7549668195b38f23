import type { Message } from '../diagnostics/programError';
import { tokenize, type Token } from '../lexer/tokenize';

/** A guess at the learner's mistake, with the edit that would undo it. */
export type Repair = {
  /** The line to change. */
  line: number;
  details: Message;
  apply: () => Token[];
};

export type Edit = { index: number; deleteCount: number; text: string };

/** Replaces `deleteCount` tokens at `index` with `text`. An insertion joins the previous token's line. */
export function createRepair(
  tokens: Token[],
  { index, deleteCount, text }: Edit,
  details: Message
): Repair {
  const { line } = tokens[deleteCount > 0 ? index : Math.max(index - 1, 0)];
  const apply = () =>
    tokens.slice(0, index).concat(
      tokenize(text).map(token => ({ ...token, line, isLineStart: false })),
      tokens.slice(index + deleteCount)
    );
  const definitionLine = deleteCount > 0 ? tokens[index].definitionLine : undefined;
  return { line: definitionLine ?? line, details, apply };
}
