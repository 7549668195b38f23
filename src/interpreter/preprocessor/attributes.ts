import { rejectUnsupported } from '../diagnostics/programError';
import type { Token } from '../lexer/tokenize';

/** The attributes that change a program's results. */
const SIGNIFICANT_ATTRIBUTE = /packed|aligned|constructor|destructor|vector_size|cleanup/;

/** Returns the index after the bracket that closes the one at `start`. */
function skipBrackets(tokens: Token[], start: number): number {
  let index = start;
  for (let depth = 0; index < tokens.length && (index === start || depth > 0); index++) {
    const { text, line } = tokens[index];
    if (text === '(' || text === '[') depth++;
    if (text === ')' || text === ']') depth--;
    if (SIGNIFICANT_ATTRIBUTE.test(text)) rejectUnsupported(line, `the attribute \`${text}\``);
  }
  return index;
}

function isAtStandardAttribute(tokens: Token[], index: number): boolean {
  if (tokens[index + 1]?.text !== '[') return false;
  return (
    tokens[skipBrackets(tokens, index + 1)]?.text === ']' && tokens[index + 2].kind !== 'number'
  );
}

/** Drops `[[…]]` and `__attribute__((…))`, which only advise the compiler. */
export function removeAttributes(tokens: Token[]): Token[] {
  const kept: Token[] = [];
  for (let index = 0; index < tokens.length;) {
    const { text } = tokens[index];
    if (text === '__attribute__') index = skipBrackets(tokens, index + 1);
    else if (text === '[' && isAtStandardAttribute(tokens, index))
      index = skipBrackets(tokens, index);
    else kept.push(tokens[index++]);
  }
  return kept;
}
