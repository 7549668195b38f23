import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import type { ExpressionNode } from './ast';
import { buildChain, type ChainLink } from './chains';
import type { Parser } from './parser';

const PRECEDENCE_LEVELS = [
  '||',
  '&&',
  '|',
  '^',
  '&',
  '== !=',
  '< > <= >=',
  '<< >>',
  '+ -',
  '* / %',
];

const PRECEDENCES = new Map(
  PRECEDENCE_LEVELS.flatMap((level, index) =>
    level.split(' ').map(operator => [operator, index + 1] as const)
  )
);

const ADDITIVE_PRECEDENCE = PRECEDENCE_LEVELS.indexOf('+ -') + 1;

const ASSIGNMENT_OPERATORS = new Set('= += -= *= /= %= &= |= ^= <<= >>='.split(' '));

export function isAssignmentOperator(operator: string): boolean {
  return ASSIGNMENT_OPERATORS.has(operator);
}

/** binary: unary (binary-operator unary)*, grouped by precedence and from the left */
function parseBinary(parser: Parser, minPrecedence: number): ExpressionNode {
  let left = parser.parseUnary();
  for (;;) {
    const precedence = PRECEDENCES.get(parser.token.text) ?? 0;
    if (precedence < minPrecedence) return left;
    const links: ChainLink[] = [];
    const parseRight = () => parseBinary(parser, precedence + 1);
    do {
      const { text: operator, line } = parser.advance();
      links.push({ operator, line, right: parser.parseNested(parseRight) });
    } while (PRECEDENCES.get(parser.token.text) === precedence);
    left = buildChain(parser, left, links);
  }
}

/** A constant template argument, which ends at the first `>`. */
export function parseTemplateValue(parser: Parser): ExpressionNode {
  const first = parseBinary(parser, ADDITIVE_PRECEDENCE);
  const links: ChainLink[] = [];
  while (parser.isAt('<<')) {
    const { text: operator, line } = parser.advance();
    links.push({ operator, line, right: parseBinary(parser, ADDITIVE_PRECEDENCE) });
  }
  const { text, line } = parser.token;
  if (/^([?&|^]|&&|\|\||[=!<]=)$/.test(text))
    rejectUnsupported(line, `\`${text}\` between \`< >\``);
  return buildChain(parser, first, links);
}

function parseAssignmentOperands(parser: Parser): ExpressionNode {
  if (parser.isAt('throw')) {
    const { line } = parser.advance();
    const isRethrow = /^[;:,)]$/.test(parser.token.text);
    return { kind: 'throw', line, operand: isRethrow ? undefined : parseAssignment(parser) };
  }
  const left = parseBinary(parser, 1);
  const { text: operator, line } = parser.token;
  if (parser.accept('?')) {
    if (parser.isAt(':')) rejectUnsupported(line, '`?:` with nothing in the middle');
    const whenTrue = parseExpression(parser);
    parser.expect(':');
    const whenFalse = parseAssignment(parser);
    return { kind: 'conditional', line, condition: left, whenTrue, whenFalse };
  }
  if (!ASSIGNMENT_OPERATORS.has(operator)) return left;
  parser.advance();
  if (operator === '=' && (parser.isAt('<') || parser.isAt('>'))) {
    reject(line, messages.reversedComparison(parser.token.text));
  }
  return { kind: 'binary', line, operator, left, right: parseInitializerValue(parser) };
}

/**
 * assignment: binary ('?' expression ':' assignment | assignment-operator initializer-value)?
 *           | 'throw' assignment?
 */
export function parseAssignment(parser: Parser): ExpressionNode {
  return parser.parseNested(parseAssignmentOperands);
}

/** expression: assignment (',' assignment)* */
export function parseExpression(parser: Parser): ExpressionNode {
  const first = parseAssignment(parser);
  if (!parser.isAt(',')) return first;
  const links: ChainLink[] = [];
  while (parser.isAt(',')) {
    links.push({ operator: ',', line: parser.advance().line, right: parseAssignment(parser) });
  }
  return parser.parseNested(() => buildChain(parser, first, links));
}

/** item: initializer-value '...'? */
function parseListItem(parser: Parser): ExpressionNode {
  const value = parseInitializerValue(parser);
  return parser.accept('...') ? { kind: 'packExpansion', line: value.line, pattern: value } : value;
}

/** designator: '.' identifier '=' | identifier ':' */
function parseDesignator(parser: Parser): string | undefined {
  if (parser.isAt('[') && parser.peek(2).text === ']' && parser.peek(3).text === '=') {
    rejectUnsupported(parser.token.line, '`[index] =` in a list');
  }
  const isDotted = parser.accept('.');
  if (!isDotted && !(parser.isAtKind('identifier') && parser.peek(1).text === ':'))
    return undefined;
  const name = parser.expectIdentifier();
  parser.expect(isDotted ? '=' : ':');
  return name;
}

/** braced-list: '{' (designator? item),* ','? '}' */
export function parseBracedList(parser: Parser): ExpressionNode {
  const opening = parser.expect('{');
  const designators: (string | undefined)[] = [];
  const parseItem = () => {
    designators.push(parseDesignator(parser));
    return parseListItem(parser);
  };
  const values = parser.parseNested(() => parser.parseList(opening, parseItem));
  return {
    kind: 'list',
    line: opening.line,
    values,
    designators: designators.some(Boolean) ? designators : undefined,
  };
}

/** initializer-value: braced-list | assignment */
export function parseInitializerValue(parser: Parser): ExpressionNode {
  return parser.isAt('{') ? parseBracedList(parser) : parseAssignment(parser);
}

/** arguments: '(' (item (',' item)*)? ')' */
export function parseArguments(parser: Parser): ExpressionNode[] {
  return parser.parseList(parser.expect('('), () => parseListItem(parser));
}
