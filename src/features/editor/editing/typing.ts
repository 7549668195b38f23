import { tokenizeLine } from '@/interpreter/lexer/tokenizeLine';

import {
  createCaret,
  findLineEnd,
  findLineStart,
  getLinePrefix,
  INDENT,
  replaceRange,
  type TextBuffer,
} from './buffer';

const CLOSERS = new Map(Object.entries({ '(': ')', '[': ']', '{': '}', '"': '"', "'": "'" }));
const CLOSING_CHARACTERS = new Set(CLOSERS.values());

/** An opener gets its closer only before one of these, or at the end of the code. */
const CLOSABLE_FOLLOWER = /^[\s)\]};,]?$/;

type LexicalContext = 'code' | 'comment' | 'literal' | 'escape';

/** What a character typed after `linePrefix` becomes part of. */
export function getLexicalContext(linePrefix: string): LexicalContext {
  // An appended space joins the last token only when that token is still open.
  const { tokens } = tokenizeLine(`${linePrefix} `, false);
  const { kind } = tokens[tokens.length - 1];
  if (kind === 'comment') return 'comment';
  if (kind !== 'string') return 'code';
  return /(^|[^\\])(\\\\)*\\$/.test(linePrefix) ? 'escape' : 'literal';
}

function getIndentation(line: string): string {
  return line.slice(0, line.search(/[^ \t]|$/));
}

function insertNewline({ code, selection }: TextBuffer): TextBuffer {
  const linePrefix = getLinePrefix(code, selection.start);
  const lineBreak = `\n${getIndentation(linePrefix)}`;
  const opensBlock = linePrefix.trimEnd().endsWith('{') && getLexicalContext(linePrefix) === 'code';
  if (!opensBlock) return replaceRange(code, selection, lineBreak);

  const bodyLine = lineBreak + INDENT;
  const closingLine = code[selection.end] === '}' ? lineBreak : '';
  return replaceRange(code, selection, bodyLine + closingLine, bodyLine.length);
}

/** Types `text` at the selection, with auto-indent and paired brackets and quotes. */
export function typeText(buffer: TextBuffer, text: string): TextBuffer {
  if (text === '\n') return insertNewline(buffer);

  const { code, selection } = buffer;
  const linePrefix = getLinePrefix(code, selection.start);
  const context = getLexicalContext(linePrefix);
  const nextCharacter = code.charAt(selection.end);
  const isQuote = text === '"' || text === "'";

  const isAtCloser = text === nextCharacter && CLOSING_CHARACTERS.has(text);
  if (isAtCloser && selection.start === selection.end) {
    if (context === (isQuote ? 'literal' : 'code')) {
      return { code, selection: createCaret(selection.end + 1) };
    }
  }
  if (context !== 'code') return replaceRange(code, selection, text);

  if (text === '}' && linePrefix.trim() === '' && linePrefix.endsWith(INDENT)) {
    return replaceRange(code, { ...selection, start: selection.start - INDENT.length }, text);
  }
  const closer = CLOSERS.get(text);
  const endsWord = isQuote && /\w$/.test(linePrefix);
  if (closer && CLOSABLE_FOLLOWER.test(nextCharacter) && !endsWord) {
    return replaceRange(code, selection, text + closer, 1);
  }
  return replaceRange(code, selection, text);
}

/** Deletes the character at `offset` and, when it opens an empty pair, its closer. */
export function deleteCharacter(code: string, offset: number): TextBuffer {
  const closer = CLOSERS.get(code[offset]);
  const isEmptyPair =
    closer !== undefined &&
    closer === code[offset + 1] &&
    getLexicalContext(getLinePrefix(code, offset)) === 'code';
  return replaceRange(code, { start: offset, end: offset + (isEmptyPair ? 2 : 1) }, '');
}

/** Inserts one indent at a caret, or indents every line of a selection. */
export function insertIndent({ code, selection }: TextBuffer): TextBuffer {
  if (selection.start === selection.end) return replaceRange(code, selection, INDENT);

  const start = findLineStart(code, selection.start);
  const end = findLineEnd(code, selection.end - 1);
  const indentedLines = code.slice(start, end).replace(/^(?=.)/gm, INDENT);
  return {
    code: replaceRange(code, { start, end }, indentedLines).code,
    selection: { start, end: start + indentedLines.length },
  };
}
