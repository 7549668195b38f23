import { isKeyword } from './keywords';
import { scanBlockComment, scanLexeme, type LexemeKind } from './scanner';

export type LineTokenKind =
  | 'keyword'
  | 'identifier'
  | 'number'
  | 'string'
  | 'comment'
  | 'directive'
  | 'punctuation'
  | 'whitespace'
  | 'unknown';

export type LineToken = { kind: LineTokenKind; text: string };

export type TokenizedLine = { tokens: LineToken[]; endsInComment: boolean };

const DIRECTIVE = /^(\s*)(#\s*\w*)(?:(\s*)(<[\w./+]*>?))?/;

function classifyLexeme(kind: LexemeKind, text: string): LineTokenKind {
  if (kind === 'word') return isKeyword(text) ? 'keyword' : 'identifier';
  if (kind === 'character') return 'string';
  return kind === 'newline' ? 'whitespace' : kind;
}

/** Tokenizes a leading `#name`, and the `<header>` after it as a string. */
function tokenizeDirective(text: string): LineToken[] {
  const match = DIRECTIVE.exec(text);
  if (!match) return [];
  const tokens: LineToken[] = [
    { kind: 'whitespace', text: match[1] },
    { kind: 'directive', text: match[2] },
    { kind: 'whitespace', text: match[3] },
    { kind: 'string', text: match[4] },
  ];
  return tokens.filter(token => token.text);
}

/** Splits one line for colouring. Accepts any text; the tokens always concatenate to `text`. */
export function tokenizeLine(text: string, startsInComment: boolean): TokenizedLine {
  const tokens = startsInComment ? [] : tokenizeDirective(text);
  let index = tokens.reduce((length, token) => length + token.text.length, 0);
  let endsInComment = startsInComment;
  while (index < text.length) {
    const lexeme = endsInComment ? scanBlockComment(text, index) : scanLexeme(text, index);
    const tokenText = text.slice(index, lexeme.end);
    tokens.push({ kind: classifyLexeme(lexeme.kind, tokenText), text: tokenText });
    endsInComment = lexeme.kind === 'comment' && lexeme.isUnterminated;
    index = lexeme.end;
  }
  return { tokens, endsInComment };
}
