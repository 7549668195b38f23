import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import { findNearestName } from '../diagnostics/spelling';
import { KEYWORDS } from '../lexer/keywords';
import type { Token } from '../lexer/tokenize';
import { getLibraryNameKind } from '../library/names';
import type { BlockNode, ConditionNode, StatementNode, TryNode } from './ast';
import { parseParameter } from './declarators';
import { parseAssignment, parseExpression, parseInitializerValue } from './expressions';
import type { Parser } from './parser';
import { isAtSpecifier, isAtTypeId } from './typeSpecifiers';

function isAtDeclaration(parser: Parser): boolean {
  const { kind, text, line } = parser.token;
  if (isAtSpecifier(parser) || text === 'using' || text === 'static_assert') return true;
  if (isAtTypeId(parser)) return true;
  // Two names in a row can only be a declaration, whose unknown type the checker reports.
  const next = parser.peek(1);
  if (kind !== 'identifier' || next.kind !== 'identifier' || next.line !== line) return false;
  const libraryKind = getLibraryNameKind(text);
  return !parser.findNameKind(text) && (!libraryKind || libraryKind === 'typeTemplate');
}

/** header-clause: declaration | expression, without its terminator */
function parseHeaderClause(parser: Parser): StatementNode {
  const line = parser.token.line;
  return isAtDeclaration(parser)
    ? { kind: 'declaration', line, declaration: parser.parseDeclaration('header') }
    : { kind: 'expression', line, expression: parseExpression(parser) };
}

function toCondition(clause: StatementNode): ConditionNode {
  if (clause.kind === 'expression') return clause.expression;
  if (clause.kind === 'declaration' && clause.declaration.kind === 'variables') {
    const { declarators } = clause.declaration;
    if (declarators.length === 1 && declarators[0].initializer) return clause.declaration;
  }
  return reject(clause.line, messages.typeAsValue());
}

function expectHeaderStart(parser: Parser, keyword: Token): Token {
  if (!parser.isAt('(')) reject(keyword.line, messages.missingParentheses(keyword.text));
  return parser.advance();
}

/** condition: '(' header-clause ')' */
function parseCondition(parser: Parser, keyword: Token): ConditionNode {
  const opening = expectHeaderStart(parser, keyword);
  const condition = toCondition(parseHeaderClause(parser));
  parser.expectClosing(opening);
  return condition;
}

/** if: 'if' '(' (header-clause ';')? header-clause ')' statement ('else' statement)? */
function parseIfStatement(parser: Parser, keyword: Token): StatementNode {
  if (parser.isAt('constexpr')) rejectUnsupported(keyword.line, '`if constexpr`');
  const opening = expectHeaderStart(parser, keyword);
  const firstClause = parseHeaderClause(parser);
  const initializer =
    firstClause.kind === 'declaration' && parser.accept(';') ? firstClause : undefined;
  const condition = toCondition(initializer ? parseHeaderClause(parser) : firstClause);
  parser.expectClosing(opening);
  const whenTrue = parseStatement(parser);
  const whenFalse = parser.accept('else') ? parseStatement(parser) : undefined;
  return { kind: 'if', line: keyword.line, initializer, condition, whenTrue, whenFalse };
}

function expectForSeparator(parser: Parser): void {
  if (!parser.accept(';')) reject(parser.peek(-1).line, messages.malformedFor());
}

/**
 * for: 'for' '(' header-clause? ';' header-clause? ';' expression? ')' statement
 *    | 'for' '(' declaration ':' initializer-value ')' statement
 */
function parseForStatement(parser: Parser, keyword: Token): StatementNode {
  const { line } = keyword;
  const opening = expectHeaderStart(parser, keyword);
  const initializer = parser.isAt(';') ? undefined : parseHeaderClause(parser);
  if (initializer?.kind === 'declaration' && parser.accept(':')) {
    const { declaration } = initializer;
    if (declaration.kind !== 'variables' && declaration.kind !== 'binding') {
      reject(line, messages.malformedFor());
    }
    const range = parseInitializerValue(parser);
    parser.expectClosing(opening);
    return { kind: 'rangeFor', line, declaration, range, body: parseStatement(parser) };
  }
  expectForSeparator(parser);
  const condition = parser.isAt(';') ? undefined : toCondition(parseHeaderClause(parser));
  expectForSeparator(parser);
  const step = parser.isAt(')') ? undefined : parseExpression(parser);
  if (parser.isAt(';') && parser.peek(1).text === ')') reject(line, messages.malformedFor());
  parser.expectClosing(opening);
  const body = parseStatement(parser);
  return { kind: 'loop', line, keyword: 'for', initializer, condition, step, body };
}

/** while: 'while' condition statement */
function parseWhileStatement(parser: Parser, keyword: Token): StatementNode {
  const condition = parseCondition(parser, keyword);
  const body = parseStatement(parser);
  return { kind: 'loop', line: keyword.line, keyword: 'while', condition, body };
}

/** do: 'do' statement 'while' condition ';' */
function parseDoStatement(parser: Parser, { line }: Token): StatementNode {
  const body = parseStatement(parser);
  const condition = parseCondition(parser, parser.expect('while'));
  parser.expect(';');
  return { kind: 'loop', line, keyword: 'do', condition, body };
}

/** switch: 'switch' condition block */
function parseSwitchStatement(parser: Parser, keyword: Token): StatementNode {
  const value = parseCondition(parser, keyword);
  if (parser.isAt('case')) rejectUnsupported(keyword.line, '`switch` without `{ }`');
  return { kind: 'switch', line: keyword.line, value, body: parseBlock(parser) };
}

/** case: ('case' assignment ('...' assignment)? | 'default') ':' */
function parseCaseLabel(parser: Parser, { text, line }: Token): StatementNode {
  const value = text === 'case' ? parseAssignment(parser) : undefined;
  const lastValue = value && parser.accept('...') ? parseAssignment(parser) : undefined;
  parser.expect(':');
  return { kind: 'case', line, value, lastValue };
}

/** try: 'try' block ('catch' '(' (parameter | '...') ')' block)+ */
function parseTryStatement(parser: Parser, { line }: Token): StatementNode {
  const body = parseBlock(parser);
  const handlers: TryNode['handlers'] = [];
  do {
    const opening = expectHeaderStart(parser, parser.expect('catch'));
    const parameter = parser.accept('...') ? undefined : parseParameter(parser);
    parser.expectClosing(opening);
    handlers.push({ parameter, body: parseBlock(parser) });
  } while (parser.isAt('catch'));
  return { kind: 'try', line, body, handlers };
}

/** jump: ('return' expression? | 'goto' identifier | 'break' | 'continue') ';' */
function parseJumpStatement(parser: Parser, { text, line }: Token): StatementNode {
  let statement: StatementNode;
  if (text === 'goto') statement = { kind: 'goto', line, label: parser.expectIdentifier() };
  else if (text === 'break' || text === 'continue') statement = { kind: text, line };
  else if (parser.isAt(';') || parser.isAt('}')) statement = { kind: 'return', line };
  else {
    const value = parser.isAt('{') ? parseInitializerValue(parser) : parseExpression(parser);
    statement = { kind: 'return', line, value };
  }
  parser.expect(';');
  return statement;
}

const KEYWORD_STATEMENTS = new Map<string, (parser: Parser, keyword: Token) => StatementNode>([
  ['if', parseIfStatement],
  ['for', parseForStatement],
  ['while', parseWhileStatement],
  ['do', parseDoStatement],
  ['switch', parseSwitchStatement],
  ['case', parseCaseLabel],
  ['default', parseCaseLabel],
  ['try', parseTryStatement],
  ['return', parseJumpStatement],
  ['goto', parseJumpStatement],
  ['break', parseJumpStatement],
  ['continue', parseJumpStatement],
  ['else', (_, { line }) => reject(line, messages.elseWithoutIf())],
]);

function parseUnnestedStatement(parser: Parser): StatementNode {
  const { kind, text, line } = parser.token;
  if (text === '{') return parseBlock(parser);
  if (parser.accept(';')) return { kind: 'empty', line };
  const parseKeywordStatement = KEYWORD_STATEMENTS.get(text);
  if (parseKeywordStatement) {
    return parser.parseInScope(() => parseKeywordStatement(parser, parser.advance()));
  }
  if (kind === 'identifier' && parser.peek(1).text === ':') {
    parser.advance();
    parser.advance();
    return { kind: 'label', line, label: text };
  }
  if (isAtDeclaration(parser)) {
    return { kind: 'declaration', line, declaration: parser.parseDeclaration('block') };
  }
  const expression = parseExpression(parser);
  const head = expression.kind === 'call' ? expression.callee : expression;
  const isUnknownName =
    head.kind === 'name' && !parser.findNameKind(text) && !getLibraryNameKind(text);
  // `retrun 0;` and `whlie (x) {` are misspellings rather than missing semicolons.
  const keyword = isUnknownName && !parser.isAt(';') && findNearestName(text, KEYWORDS);
  if (keyword) reject(line, messages.undeclaredName(text, keyword));
  parser.expect(';');
  return { kind: 'expression', line, expression };
}

/** statement: block | keyword-statement | identifier ':' | declaration | expression? ';' */
function parseStatement(parser: Parser): StatementNode {
  return parser.parseNested(parseUnnestedStatement);
}

/** block: '{' statement* '}' */
export function parseBlock(parser: Parser): BlockNode {
  const opening = parser.expect('{');
  const body: StatementNode[] = [];
  parser.parseInScope(() => {
    while (!parser.isAt('}') && !parser.isAtKind('end')) body.push(parseStatement(parser));
  });
  if (parser.isAtKind('end')) reject(opening.line, messages.unclosedBracket('{', '}'));
  return { kind: 'block', line: opening.line, endLine: parser.advance().line, body };
}
