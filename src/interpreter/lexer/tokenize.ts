import { isKeyword } from './keywords';
import { scanLexeme, type Lexeme } from './scanner';

export type TokenKind =
  | 'identifier'
  | 'keyword'
  | 'number'
  | 'string'
  | 'character'
  | 'punctuation'
  /** A stray character or unclosed literal. It is an error only if preprocessing keeps it. */
  | 'invalid'
  | 'end';

export type Token = {
  kind: TokenKind;
  text: string;
  line: number;
  isLineStart: boolean;
  hasLeadingSpace: boolean;
};

const ALTERNATIVE_OPERATORS = new Map(
  Object.entries({
    and: '&&',
    or: '||',
    not: '!',
    xor: '^',
    bitand: '&',
    bitor: '|',
    compl: '~',
    not_eq: '!=',
    and_eq: '&=',
    or_eq: '|=',
    xor_eq: '^=',
  })
);

const LINE_CONTINUATION = /\\[ \t]*\n/y;

function classifyLexeme(lexeme: Lexeme, text: string): TokenKind | undefined {
  if (lexeme.isUnterminated) return 'invalid';
  switch (lexeme.kind) {
    case 'word':
      if (!isKeyword(text)) return 'identifier';
      return ALTERNATIVE_OPERATORS.has(text) ? 'punctuation' : 'keyword';
    case 'unknown':
      return 'invalid';
    case 'whitespace':
    case 'newline':
    case 'comment':
      return undefined;
    default:
      return lexeme.kind;
  }
}

export function tokenize(rawSource: string): Token[] {
  const source = rawSource.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const tokens: Token[] = [];
  let line = 1;
  let isLineStart = true;
  let hasLeadingSpace = false;
  let index = 0;
  while (index < source.length) {
    if (source[index] === '\\') {
      LINE_CONTINUATION.lastIndex = index;
      if (LINE_CONTINUATION.test(source)) {
        index = LINE_CONTINUATION.lastIndex;
        line++;
        continue;
      }
    }
    const lexeme = scanLexeme(source, index);
    const text = source.slice(index, lexeme.end);
    const kind = classifyLexeme(lexeme, text);
    if (kind) {
      const spelling = kind === 'punctuation' ? (ALTERNATIVE_OPERATORS.get(text) ?? text) : text;
      tokens.push({ kind, text: spelling, line, isLineStart, hasLeadingSpace });
      isLineStart = false;
    }
    hasLeadingSpace = !kind;
    if (lexeme.kind === 'newline') {
      isLineStart = true;
      line++;
    } else if (lexeme.kind === 'comment' || lexeme.kind === 'string') {
      line += text.split('\n').length - 1;
    }
    index = lexeme.end;
  }
  return tokens;
}
