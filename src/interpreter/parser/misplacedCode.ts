import { messages } from '../diagnostics/catalogue';
import { reject } from '../diagnostics/programError';
import { getLibraryNameKind } from '../library/names';
import type { Parser } from './parser';
import { isAtTypeKeyword } from './typeSpecifiers';

const STATEMENT_KEYWORD = /^(if|else|for|while|do|switch|case|return|break|continue|try)$/;
const EXPRESSION_CONTINUATION = /^([=([.]|<<|>>|\+\+|--|->|[-+*/%]=)$/;

/** Explains code that stands where a declaration must, outside every function. */
export function rejectMisplacedStatement(parser: Parser, isInClass: boolean): void {
  const { kind, text, line, isLineStart } = parser.token;
  const describeStatement = isInClass
    ? messages.statementInClass
    : messages.statementOutsideFunction;
  if (STATEMENT_KEYWORD.test(text)) reject(line, describeStatement());
  if (text === '{') reject(line, messages.blockOutsideFunction());
  if (kind === 'number' && isLineStart) reject(line, messages.numberOutsideFunction());
  if (kind !== 'identifier' || isAtTypeKeyword(parser) || parser.isAtTypeName()) return;
  if (/^(include|define)$/i.test(text)) reject(line, messages.missingHash(text.toLowerCase()));
  if (parser.peek(1).text === 'namespace') reject(line, messages.malformedUsing());
  const isLoneWord = isLineStart && parser.peek(1).line > line && parser.peek(1).kind === 'keyword';
  if (isLoneWord) reject(line, messages.textOutsideComment());
  let offset = 1;
  while (parser.peek(offset).text === '::') offset += 2;
  const next = parser.peek(offset).text;
  if (next === '(') {
    const isDefinition = /^([{:]|const)$/.test(parser.peek(parser.findGroupEnd(offset) ?? 0).text);
    const isUnknown = offset === 1 && !parser.findNameKind(text) && !getLibraryNameKind(text);
    if (isDefinition || isUnknown)
      reject(line, messages.missingReturnType(parser.peek(offset - 1).text));
  }
  if (EXPRESSION_CONTINUATION.test(next)) reject(line, describeStatement());
}
