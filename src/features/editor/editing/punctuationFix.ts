import { straightenPunctuation } from '@/domain/punctuation';
import { tokenizeLine, type LineToken } from '@/interpreter/lexer/tokenizeLine';
import type { Diagnostic } from '@/interpreter/types';

import { findLineRange, replaceRange, type TextBuffer } from './buffer';

type Fix = NonNullable<Diagnostic['fix']>;

const CURLY_QUOTE_PAIRS = ['“”', '‘’'];

function fixToken({ kind, text }: LineToken, { from, to }: Fix): string {
  // Both quotes of a pair are fixed together, so that one tap closes the literal.
  const quotePair = CURLY_QUOTE_PAIRS.find(pair => pair.includes(from));
  if (!quotePair) return kind === 'unknown' && text === from ? to : text;

  const isUnclosedLiteral = kind === 'string' && !/^(["']).*\1$/.test(text);
  if (kind !== 'unknown' && !isUnclosedLiteral) return text;
  return text.replace(new RegExp(`[${quotePair}]`, 'g'), straightenPunctuation);
}

/** Applies `fix` to the 1-based `line`, except inside comments and well-formed literals. */
export function applyPunctuationFix(code: string, line: number, fix: Fix): TextBuffer {
  const range = findLineRange(code, line);
  const { tokens } = tokenizeLine(code.slice(range.start, range.end), false);
  return replaceRange(code, range, tokens.map(token => fixToken(token, fix)).join(''));
}
