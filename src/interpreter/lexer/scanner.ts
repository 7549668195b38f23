/** Finds token boundaries. The compiler's lexer and the editor's colouring both use it. */

export type LexemeKind =
  | 'whitespace'
  | 'newline'
  | 'comment'
  | 'word'
  | 'number'
  | 'string'
  | 'character'
  | 'punctuation'
  | 'unknown';

export type Lexeme = {
  kind: LexemeKind;
  /** The index after the last character. */
  end: number;
  /** True for a literal or block comment that lacks its closing delimiter. */
  isUnterminated: boolean;
};

// Sticky patterns run natively, which on Hermes is faster than a loop over character codes.
const WHITESPACE = /[ \t\r\f\v]+/y;
const WORD = /[\w$\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+/y;
const NUMBER = /\.?\d(?:[eEpP][+-]|'\w|[\w.])*/y;
const LINE_COMMENT = /\/\/[^\n]*/y;
const PUNCTUATION = /<<=|>>=|\.\.\.|->|\+\+|--|<<|>>|&&|\|\||::|##|[-+*/%&|^<>=!]=?|[~?:.#]/y;
/** `<::` is `<` and `::`, as in `vector<::Point>`. */
const DIGRAPH = /<%|%>|<:(?!:[^:>])|:>|%:%:|%:/y;
const RAW_STRING_PREFIX = /^(u8|[LuU])R$/;
const SINGLE_PUNCTUATION = '(){}[];,';

function matchEnd(pattern: RegExp, text: string, start: number): number {
  pattern.lastIndex = start;
  return pattern.test(text) ? pattern.lastIndex : start;
}

function createLexeme(kind: LexemeKind, end: number, isUnterminated = false): Lexeme {
  return { kind, end, isUnterminated };
}

/** Scans the rest of a block comment whose opening delimiter ends before `start`. */
export function scanBlockComment(text: string, start: number): Lexeme {
  const closeIndex = text.indexOf('*/', start);
  return createLexeme('comment', closeIndex < 0 ? text.length : closeIndex + 2, closeIndex < 0);
}

function scanQuoted(text: string, start: number): Lexeme {
  const quote = text[start];
  const kind = quote === '"' ? 'string' : 'character';
  let index = start + 1;
  while (index < text.length && text[index] !== '\n') {
    if (text[index] === quote) return createLexeme(kind, index + 1);
    index += text[index] === '\\' ? 2 : 1;
  }
  return createLexeme(kind, Math.min(index, text.length), true);
}

function scanRawString(text: string, start: number): Lexeme {
  const openIndex = text.indexOf('(', start);
  const terminator = `)${text.slice(start + 2, openIndex)}"`;
  const closeIndex = openIndex < 0 ? -1 : text.indexOf(terminator, openIndex);
  if (closeIndex < 0) return createLexeme('string', text.length, true);
  return createLexeme('string', closeIndex + terminator.length);
}

/** Scans the lexeme at `start`, which must be inside `text`. Always consumes a character. */
export function scanLexeme(text: string, start: number): Lexeme {
  const first = text[start];
  if (first === '\n') return createLexeme('newline', start + 1);
  if (SINGLE_PUNCTUATION.includes(first)) return createLexeme('punctuation', start + 1);
  if (first <= ' ') {
    const end = matchEnd(WHITESPACE, text, start);
    return end > start ? createLexeme('whitespace', end) : createLexeme('unknown', start + 1);
  }
  const second = text[start + 1];
  if (first === '"' || first === "'") return scanQuoted(text, start);
  if (first === 'R' && second === '"') return scanRawString(text, start);
  if (first === '/' && second === '*') return scanBlockComment(text, start + 2);
  if (first === '/' && second === '/') {
    return createLexeme('comment', matchEnd(LINE_COMMENT, text, start));
  }
  if (first <= '9' && first >= '.') {
    const end = matchEnd(NUMBER, text, start);
    if (end > start) return createLexeme('number', end);
  }
  const wordEnd = matchEnd(WORD, text, start);
  if (wordEnd > start) {
    // The `R` of `u8R"(…)"` starts the next lexeme.
    const isPrefix = text[wordEnd] === '"' && RAW_STRING_PREFIX.test(text.slice(start, wordEnd));
    return createLexeme('word', isPrefix ? wordEnd - 1 : wordEnd);
  }
  const mayBeDigraph = second === '%' || second === ':' || second === '>';
  const digraphEnd = mayBeDigraph ? matchEnd(DIGRAPH, text, start) : start;
  const punctuationEnd = digraphEnd > start ? digraphEnd : matchEnd(PUNCTUATION, text, start);
  if (punctuationEnd > start) return createLexeme('punctuation', punctuationEnd);
  const isSurrogatePair = (text.codePointAt(start) ?? 0) > 0xffff;
  return createLexeme('unknown', start + (isSurrogatePair ? 2 : 1));
}
