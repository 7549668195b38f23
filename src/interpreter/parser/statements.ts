import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import { findNearestName } from '../diagnostics/spelling';
import { KEYWORDS } from '../lexer/keywords';
import type { Token } from '../lexer/tokenize';
import { getLibraryNameKind } from '../library/names';
import type { BlockNode, ConditionNode, StatementNode, TryNode } from './ast';
import { CHAIN_LINK_DEPTH } from './chains';
import { parseParameter } from './declarators';
import { parseAssignment, parseExpression, parseInitializerValue } from './expressions';
import type { Parser } from './parser';
import { isAtSpecifier, isAtTypeId } from './typeSpecifiers';

function isAtDeclaration(parser: Parser, isStatementStart = false): boolean {
  const { kind, text, line } = parser.token;
  if (isAtSpecifier(parser) || text === 'using' || text === 'static_assert') return true;
  if (text === 'namespace' && parser.peek(2).text === '=') return true;
  if (isAtTypeId(parser, isStatementStart ? 'named' : 'optional')) return true;
  // Two names in a row can only be a declaration, whose unknown type the checker reports.
  const next = parser.peek(1);
  if (kind !== 'identifier' || next.kind !== 'identifier' || next.line !== line) return false;
  const libraryKind = getLibraryNameKind(text);
  return !parser.findNameKind(text) && (!libraryKind || libraryKind === 'typeTemplate');
}

/** header-clause: declaration | expression, without its terminator */
function parseHeaderClause(parser: Parser, isStatementStart = false): StatementNode {
  const line = parser.token.line;
  return isAtDeclaration(parser, isStatementStart)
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

/** `if (a) && (b)` would otherwise be reported as a missing value. */
function expectConditionEnd(parser: Parser, opening: Token): void {
  parser.expectClosing(opening);
  const { text, line } = parser.token;
  if (/^(&&|\|\||[=!<>]=|[<>%])$/.test(text))
    reject(line, messages.conditionOutsideParentheses(text));
}

/** condition: '(' header-clause ')' */
function parseCondition(parser: Parser, keyword: Token): ConditionNode {
  const opening = expectHeaderStart(parser, keyword);
  const condition = toCondition(parseHeaderClause(parser));
  expectConditionEnd(parser, opening);
  return condition;
}

/** selection-header: '(' (header-clause? ';')? header-clause ')' */
function parseSelectionHeader(parser: Parser, keyword: Token) {
  const opening = expectHeaderStart(parser, keyword);
  const hasEmptyInitializer = parser.accept(';');
  const firstClause = parseHeaderClause(parser);
  const initializer = !hasEmptyInitializer && parser.accept(';') ? firstClause : undefined;
  const condition = toCondition(initializer ? parseHeaderClause(parser) : firstClause);
  expectConditionEnd(parser, opening);
  return { initializer, condition };
}

/** if: 'if' selection-header statement ('else' statement)? */
function parseIfStatement(parser: Parser, keyword: Token): StatementNode {
  if (parser.isAt('constexpr')) rejectUnsupported(keyword.line, '`if constexpr`');
  const { initializer, condition } = parseSelectionHeader(parser, keyword);
  const whenTrue = parseStatement(parser);
  const whenFalse = parser.accept('else')
    ? parser.parseNested(parseUnnestedStatement, parser.isAt('if') ? CHAIN_LINK_DEPTH : 1)
    : undefined;
  return { kind: 'if', line: keyword.line, initializer, condition, whenTrue, whenFalse };
}

/** `openingIndex` is the token index of the header's `(`. */
function expectForSeparator(parser: Parser, openingIndex: number): void {
  if (parser.accept(';')) return;
  const start = openingIndex - parser.index;
  let separatorCount = 0;
  for (let offset = start, end = parser.findGroupEnd(start) ?? start; offset < end; offset++) {
    if (parser.peek(offset).text === ';') separatorCount++;
  }
  if (separatorCount !== 2) reject(parser.peek(-1).line, messages.malformedFor());
  parser.expect(';');
}

/**
 * for: 'for' '(' header-clause? ';' header-clause? ';' expression? ')' statement
 *    | 'for' '(' declaration ':' initializer-value ')' statement
 */
function parseForStatement(parser: Parser, keyword: Token): StatementNode {
  const { line } = keyword;
  const openingIndex = parser.index;
  const opening = expectHeaderStart(parser, keyword);
  const initializer = parser.isAt(';') ? undefined : parseHeaderClause(parser, true);
  if (initializer?.kind === 'declaration' && parser.accept(':')) {
    const { declaration } = initializer;
    if (declaration.kind !== 'variables' && declaration.kind !== 'binding') {
      reject(line, messages.malformedFor());
    }
    const range = parseInitializerValue(parser);
    parser.expectClosing(opening);
    return { kind: 'rangeFor', line, declaration, range, body: parseStatement(parser) };
  }
  expectForSeparator(parser, openingIndex);
  const condition = parser.isAt(';') ? undefined : toCondition(parseHeaderClause(parser));
  expectForSeparator(parser, openingIndex);
  const step = parser.isAt(')') ? undefined : parseExpression(parser);
  if (parser.isAt(';') && parser.peek(1).line === line) reject(line, messages.malformedFor());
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

/** switch: 'switch' selection-header statement */
function parseSwitchStatement(parser: Parser, keyword: Token): StatementNode {
  const { line } = keyword;
  const { initializer, condition: value } = parseSelectionHeader(parser, keyword);
  if (parser.isAt('case') || parser.isAt('default'))
    rejectUnsupported(line, '`switch` without `{ }`');
  const createBlock = (body: StatementNode[]): BlockNode => ({
    kind: 'block',
    line,
    endLine: parser.peek(-1).line,
    body,
  });
  const body = parser.isAt('{') ? parseBlock(parser) : createBlock([parseStatement(parser)]);
  const statement: StatementNode = { kind: 'switch', line, value, body };
  return initializer ? createBlock([initializer, statement]) : statement;
}

function expectLabelEnd(parser: Parser): void {
  const { line } = parser.expect(':');
  if (parser.isAt('}')) reject(line, messages.labelWithoutStatement());
}

/** case: ('case' assignment ('...' assignment)? | 'default') ':' */
function parseCaseLabel(parser: Parser, { text, line }: Token): StatementNode {
  const value = text === 'case' ? parseAssignment(parser) : undefined;
  const lastValue = value && parser.accept('...') ? parseAssignment(parser) : undefined;
  if (parser.isAt(',')) reject(line, messages.severalCaseValues());
  expectLabelEnd(parser);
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
  if (text === 'goto' && parser.isAt('*')) rejectUnsupported(line, 'the address of a label');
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
    expectLabelEnd(parser);
    return { kind: 'label', line, label: text };
  }
  if (isAtDeclaration(parser, true)) {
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
