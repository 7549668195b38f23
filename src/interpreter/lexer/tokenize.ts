import { isKeyword } from './keywords';
import { scanLexeme, type Lexeme } from './scanner';
import { TranslatedSource } from './translation';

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
  /** The line of the `#define` whose body the token was copied from. */
  definitionLine?: number;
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
    '<%': '{',
    '%>': '}',
    '<:': '[',
    ':>': ']',
    '%:': '#',
    '%:%:': '##',
  })
);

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
  const translated = new TranslatedSource(rawSource);
  const { text: source, spliceIndices } = translated;
  const tokens: Token[] = [];
  let newlineCount = 0;
  let spliceCount = 0;
  let isLineStart = true;
  let hasLeadingSpace = false;
  let index = 0;
  while (index < source.length) {
    // Most gaps are one space, which does not justify a call to the scanner.
    if (source[index] === ' ' && source[index + 1] !== ' ') {
      hasLeadingSpace = true;
      index++;
      continue;
    }
    const lexeme = scanLexeme(source, index);
    const text = source.slice(index, lexeme.end);
    const kind = classifyLexeme(lexeme, text);
    if (kind) {
      while (spliceCount < spliceIndices.length && spliceIndices[spliceCount] <= index)
        spliceCount++;
      let spelling = text;
      if (kind === 'punctuation') spelling = ALTERNATIVE_OPERATORS.get(text) ?? text;
      else if (kind === 'string' && text[0] === 'R') {
        spelling = `R${translated.sliceOriginal(index + 1, lexeme.end)}`;
      }
      const line = 1 + newlineCount + spliceCount;
      tokens.push({ kind, text: spelling, line, isLineStart, hasLeadingSpace });
      isLineStart = false;
    }
    hasLeadingSpace = !kind;
    if (lexeme.kind === 'newline') {
      isLineStart = true;
      newlineCount++;
    } else if (lexeme.kind === 'comment' || lexeme.kind === 'string') {
      newlineCount += text.split('\n').length - 1;
    }
    index = lexeme.end;
  }
  return tokens;
}
