/**
 * A missing `{` or `}` makes the parser fail far from the mistake. The indentation shows where the
 * learner meant each block to start and end.
 */
import { messages } from '../diagnostics/catalogue';
import type { Token } from '../lexer/tokenize';
import { findOpeningIndex } from './brackets';
import { createRepair, type Repair } from './repair';

const TAB_WIDTH = 4;
/** These may be written level with the `{` that encloses them. */
const LABEL_KEYWORD = /^(case|default|public|protected|private)$/;

type OpenBlock = { index: number; indentation: number };

/** Returns the width of the leading space of each line, indexed by line number. */
export function measureIndentation(source: string): number[] {
  const widths = source
    .split(/\r\n?|\n/)
    .map(
      line => line.slice(0, line.search(/[^ \t]|$/)).replace(/\t/g, ' '.repeat(TAB_WIDTH)).length
    );
  return [0, ...widths];
}

/** A `{` after a condition of several lines takes the indentation of the condition's first line. */
function openBlock(tokens: Token[], index: number, indentations: number[]): OpenBlock {
  const followsCondition = tokens[index - 1]?.text === ')' && !tokens[index].isLineStart;
  const head =
    tokens[followsCondition ? findOpeningIndex(tokens, index - 1) : index] ?? tokens[index];
  return { index, indentation: indentations[head.line] };
}

function startsLine(tokens: Token[], index: number): boolean {
  return tokens[index].line !== tokens[index - 1]?.line;
}

/** Proposes a `}` wherever the indentation leaves a block that is still open. */
export function listClosingBraceRepairs(tokens: Token[], indentations: number[]): Repair[] {
  const repairs: Repair[] = [];
  const blocks: OpenBlock[] = [];
  const proposeEnd = (block: OpenBlock, index: number) => {
    const opening = tokens[block.index];
    const lastLine = tokens[index - 1].line;
    const isInline = lastLine === opening.line;
    // A body that is empty or not indented says nothing about where it ends.
    const hasBody = isInline ? block.index < index - 1 : indentations[lastLine] > block.indentation;
    if (!hasBody) return;
    const details = isInline
      ? messages.unclosedBracket('{', '}')
      : messages.missingClosingBrace(lastLine);
    for (const text of tokens[index - 1].text === ',' ? ['},'] : ['}', '};']) {
      repairs.push({
        ...createRepair(tokens, { index, deleteCount: 0, text }, details),
        line: opening.line,
      });
    }
    blocks.pop();
  };
  tokens.forEach(({ text, line }, index) => {
    const block = blocks[blocks.length - 1];
    if (block && startsLine(tokens, index)) {
      const mayBeLevel = text === '}' || LABEL_KEYWORD.test(text);
      // Deleting the `}` of `} else` leaves a space behind.
      const indentation = indentations[line] - (text === 'else' ? 1 : 0);
      if (indentation < block.indentation + (mayBeLevel ? 0 : 1)) proposeEnd(block, index);
    }
    if (text === '{') blocks.push(openBlock(tokens, index, indentations));
    if (text === '}') blocks.pop();
  });
  if (blocks.length > 0) proposeEnd(blocks[blocks.length - 1], tokens.length);
  return repairs;
}

/** Returns the index after the header that is level with the `}` at `closingIndex` and has no `{`. */
function findHeaderEnd(
  tokens: Token[],
  closingIndex: number,
  indentations: number[]
): number | undefined {
  const indentation = indentations[tokens[closingIndex].line];
  let index = closingIndex - 1;
  while (index >= 0 && indentations[tokens[index].line] > indentation) index--;
  if (index < 0 || indentations[tokens[index].line] < indentation) return undefined;
  let depth = 0;
  for (let cursor = index; tokens[cursor]?.line === tokens[index].line; cursor--) {
    depth += Number(tokens[cursor].text === '(') - Number(tokens[cursor].text === ')');
  }
  while (depth > 0 && ++index < closingIndex) {
    depth += Number(tokens[index].text === '(') - Number(tokens[index].text === ')');
  }
  return /^[;{}]$/.test(tokens[index].text) ? undefined : index + 1;
}

/** Proposes a `{` for, or else the removal of, each `}` that is not level with its block. */
export function listOpeningBraceRepairs(tokens: Token[], indentations: number[]): Repair[] {
  const repairs: Repair[] = [];
  const blocks: OpenBlock[] = [];
  tokens.forEach(({ text, line }, index) => {
    if (text === '{') blocks.push(openBlock(tokens, index, indentations));
    if (text !== '}') return;
    const block = blocks[blocks.length - 1];
    if (block && indentations[line] <= block.indentation) {
      blocks.pop();
      return;
    }
    const headerEnd = startsLine(tokens, index)
      ? findHeaderEnd(tokens, index, indentations)
      : undefined;
    repairs.push(
      headerEnd
        ? createRepair(
            tokens,
            { index: headerEnd, deleteCount: 0, text: '{' },
            messages.missingOpeningBrace(line)
          )
        : createRepair(tokens, { index, deleteCount: 1, text: '' }, messages.extraBracket('}'))
    );
    // The last `}` of a list may follow an indented item.
    if (!startsLine(tokens, index) && tokens[index - 1].text !== '}') blocks.pop();
  });
  return repairs;
}
