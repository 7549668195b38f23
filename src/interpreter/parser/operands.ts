import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import type { ExpressionNode, NewNode, TypeNode } from './ast';
import { parseDeclaratorSuffixes, parseInitializer, parsePointerOperators } from './declarators';
import { parseArguments, parseBracedList, parseExpression } from './expressions';
import { parseLambda } from './functions';
import { decodeQuotedText, parseCharacterLiteral, parseNumberLiteral } from './literals';
import { createName, isTypeName } from './names';
import type { Parser } from './parser';
import { isAtTypeId, isBuiltinWord, parseTypeId, parseTypeSpecifier } from './typeSpecifiers';

const PREFIX_OPERATORS = new Set('+ - ! ~ * & ++ --'.split(' '));

function isAtParenthesizedType(parser: Parser): boolean {
  return (
    parser.isAt('(') && parser.lookAhead(() => parser.advance() && isAtTypeId(parser, 'abstract'))
  );
}

function parseParenthesized<Result>(parser: Parser, parse: (parser: Parser) => Result): Result {
  const opening = parser.expect('(');
  const result = parse(parser);
  parser.expectClosing(opening);
  return result;
}

/** construction: type ('(' arguments ')' | braced-list) */
function parseConstruction(parser: Parser, type: TypeNode, line: number): ExpressionNode {
  if (!parser.isAt('{') && !parser.isAt('(')) reject(line, messages.typeAsValue());
  const values = parser.isAt('{') ? [parseBracedList(parser)] : parseArguments(parser);
  return { kind: 'construct', line, type, values };
}

function parseKeywordPrimary(parser: Parser): ExpressionNode | undefined {
  const { text, line } = parser.token;
  if (parser.accept('true') || parser.accept('false')) {
    return { kind: 'number', line, value: Number(text === 'true'), typeName: 'bool' };
  }
  if (parser.accept('nullptr')) return { kind: 'nullptr', line };
  if (parser.accept('this')) return { kind: 'this', line };
  if (parser.accept('static_cast') || parser.accept('const_cast')) {
    parser.expect('<');
    const type = parseTypeId(parser);
    parser.expectTemplateEnd();
    return { kind: 'cast', line, type, operand: parseParenthesized(parser, parseExpression) };
  }
  return isBuiltinWord(text) || text === 'decltype' || text === 'typename'
    ? parseConstruction(parser, parseTypeSpecifier(parser), line)
    : undefined;
}

/** string-literal: ('u8'? string)+ 's'? */
function parseStringLiteral(parser: Parser): ExpressionNode {
  const { line } = parser.token;
  let bytes = '';
  while (parser.isAtKind('string') || (parser.peek(1).kind === 'string' && parser.accept('u8'))) {
    bytes += decodeQuotedText(parser.advance());
  }
  const literal: ExpressionNode = { kind: 'string', line, bytes };
  if (parser.token.hasLeadingSpace) return literal;
  if (parser.isAt('sv')) rejectUnsupported(line, '`string_view`');
  if (!parser.accept('s')) return literal;
  const name = { ...createName('string', line), qualifiers: [{ identifier: 'std' }] };
  return { kind: 'construct', line, type: { kind: 'named', name }, values: [literal] };
}

/** primary: literal | name | construction | lambda | named-cast | '(' expression ')' */
function parsePrimary(parser: Parser): ExpressionNode {
  const { kind, text, line } = parser.token;
  if (kind === 'number') return parseNumberLiteral(parser.advance());
  if (kind === 'character') return parseCharacterLiteral(parser.advance());
  if (kind === 'string' || (text === 'u8' && parser.peek(1).kind === 'string'))
    return parseStringLiteral(parser);
  if (text === '[') {
    const isLambda = /^([({]|mutable|->)$/.test(parser.peek(parser.findGroupEnd(0) ?? 0).text);
    return isLambda ? parseLambda(parser) : reject(line, messages.squareBracketsAsValue());
  }
  if (text === '(') {
    if (parser.peek(1).text === '{') rejectUnsupported(line, 'a block inside an expression');
    const inner = parseParenthesized(parser, parseExpression);
    return inner.kind === 'binary' ? { ...inner, isParenthesized: true } : inner;
  }
  const primary =
    kind === 'keyword' || text === '__int128' ? parseKeywordPrimary(parser) : undefined;
  if (primary) return primary;
  parser.rejectIfUnsupported();
  if (kind === 'identifier' || text === '::' || text === 'operator') {
    const next = parser.peek(1);
    const isPrefix = (next.kind === 'string' || next.kind === 'character') && !next.hasLeadingSpace;
    if (isPrefix && /^(L|u|U|u8)$/.test(text)) {
      rejectUnsupported(line, 'wide characters');
    }
    const name = parser.parseName();
    const isConstruction = (parser.isAt('(') || parser.isAt('{')) && isTypeName(parser, name);
    if (isConstruction) return parseConstruction(parser, { kind: 'named', name }, line);
    return { kind: 'name', line, name };
  }
  const previous = parser.peek(-1);
  if (text === '&&' && previous.text === '=' && parser.peek(1).kind === 'identifier') {
    rejectUnsupported(line, 'the address of a label');
  }
  if (previous.text + text === '*/') reject(line, messages.unopenedComment());
  if (/^[;{}]?$/.test(previous.text)) parser.rejectUnexpected();
  return reject(previous.line, messages.expectedValue(previous.text));
}

/** postfix: primary ('[' expression ']' | arguments | ('.' | '->') name | '++' | '--')* */
function parsePostfix(parser: Parser, primary: ExpressionNode): ExpressionNode {
  let operand = primary;
  for (;;) {
    const { text, line } = parser.token;
    if (text === '(') {
      operand = { kind: 'call', line, callee: operand, values: parseArguments(parser) };
    } else if (text === '[') {
      const opening = parser.advance();
      const index = parser.isAt('{') ? parseBracedList(parser) : parseExpression(parser);
      parser.expectClosing(opening);
      operand = { kind: 'subscript', line, object: operand, index };
    } else if (text === '.' || text === '->') {
      parser.advance();
      if (parser.isAt('*') && !parser.token.hasLeadingSpace)
        rejectUnsupported(line, 'pointers to members');
      parser.accept('template');
      const name = parser.parseName(true);
      operand = { kind: 'member', line, object: operand, name, isArrow: text === '->' };
    } else if (text === '++' || text === '--') {
      parser.advance();
      operand = { kind: 'postfix', line, operator: text, operand };
    } else {
      return operand;
    }
    parser.deepen();
  }
}

/** new-type: type-specifier pointer-operators ('[' expression ']')* */
function parseNewType(parser: Parser): TypeNode {
  if (parser.isAt('(')) rejectUnsupported(parser.token.line, '`new` followed by brackets');
  let type = parseTypeSpecifier(parser);
  if (parser.isAt('*')) type = parsePointerOperators(parser, type);
  return parser.isAt('[') ? parseDeclaratorSuffixes(parser, type, 'named') : type;
}

/** new: 'new' (new-type | '(' type-id ')') initializer? */
function parseNew(parser: Parser): NewNode {
  const { line } = parser.advance();
  const type = isAtParenthesizedType(parser)
    ? parseParenthesized(parser, parseTypeId)
    : parseNewType(parser);
  const initializer = parser.isAt('=') ? undefined : parseInitializer(parser);
  if (type.kind !== 'array') return { kind: 'new', line, type, initializer };
  const length = type.length ?? reject(line, messages.missingArraySize());
  return { kind: 'new', line, type: type.element, length, initializer };
}

function parseOperand(parser: Parser): ExpressionNode {
  return parser.parseNested(parseUnary);
}

/**
 * unary: prefix-operator unary | '(' type-id ')' (unary | braced-list)
 *      | 'sizeof' ('(' type-id ')' | unary) | new | 'delete' '[]'? unary | postfix
 */
export function parseUnary(parser: Parser): ExpressionNode {
  const { kind, text, line } = parser.token;
  if (PREFIX_OPERATORS.has(text)) {
    parser.advance();
    return { kind: 'unary', line, operator: text, operand: parseOperand(parser) };
  }
  if (text === '(' && isAtParenthesizedType(parser)) {
    const type = parseParenthesized(parser, parseTypeId);
    if (parser.isAt('{')) return parsePostfix(parser, parseConstruction(parser, type, line));
    return { kind: 'cast', line, type, operand: parseOperand(parser) };
  }
  if (text === '::' && /^(new|delete)$/.test(parser.peek(1).text)) {
    parser.advance();
    return parseUnary(parser);
  }
  if (kind !== 'keyword') return parsePostfix(parser, parsePrimary(parser));
  if (parser.accept('sizeof')) {
    const operand = isAtParenthesizedType(parser)
      ? { type: parseParenthesized(parser, parseTypeId) }
      : { value: parseOperand(parser) };
    return { kind: 'sizeof', line, operand };
  }
  if (parser.accept('delete')) {
    if (parser.accept('[')) parser.expect(']');
    return { kind: 'delete', line, operand: parseOperand(parser) };
  }
  return text === 'new' ? parseNew(parser) : parsePostfix(parser, parsePrimary(parser));
}
