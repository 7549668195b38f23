import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import type { FunctionTypeNode, InitializerNode, NameNode, ParameterNode, TypeNode } from './ast';
import {
  parseArguments,
  parseAssignment,
  parseBracedList,
  parseInitializerValue,
} from './expressions';
import type { Parser } from './parser';
import {
  isAtSpecifier,
  isAtTypeId,
  parseTypeId,
  parseTypeSpecifier,
  type NameMode,
} from './typeSpecifiers';

type TypeWrapper = (type: TypeNode) => TypeNode;

/** pointer-operators: ('*' ('const' | 'volatile')* | '&' | '&&')* */
export function parsePointerOperators(parser: Parser, baseType: TypeNode): TypeNode {
  let type = baseType;
  for (;;) {
    if (type.kind === 'reference' && /^(\*|&&?)$/.test(parser.token.text))
      parser.rejectUnexpected();
    if (parser.accept('*')) type = { kind: 'pointer', target: type };
    else if (parser.accept('const')) type = { kind: 'const', target: type };
    else if (parser.accept('&')) type = { kind: 'reference', target: type, isRvalue: false };
    else if (parser.accept('&&')) type = { kind: 'reference', target: type, isRvalue: true };
    else if (!parser.accept('volatile')) return type;
    parser.deepen();
  }
}

/** parameter: type-specifier declarator? ('=' initializer-value)? */
export function parseParameter(parser: Parser): ParameterNode {
  const { line, text } = parser.token;
  const isBareName = parser.isAtKind('identifier') && /^[,)]$/.test(parser.peek(1).text);
  if (isBareName && !isAtTypeId(parser)) reject(line, messages.parameterWithoutType(text));
  const { name, type } = parseDeclarator(parser, parseTypeSpecifier(parser), 'optional');
  const defaultValue = parser.accept('=') ? parseInitializerValue(parser) : undefined;
  return { line, name: name?.identifier, type, defaultValue };
}

/** exception-specification: ('noexcept' | 'throw') ('(' … ')')? */
export function skipExceptionSpecification(parser: Parser): void {
  const isThrowList = parser.isAt('throw') && parser.peek(1).text === '(';
  if (!isThrowList && !parser.isAt('noexcept')) return;
  parser.advance();
  if (parser.isAt('(')) parser.skip(parser.findGroupEnd(0) ?? parser.rejectUnexpected());
}

/** function-suffix: '(' parameters ')' 'const'? exception-specification? ('->' type-id)? */
export function parseFunctionSuffix(parser: Parser, returnType: TypeNode): FunctionTypeNode {
  const opening = parser.expect('(');
  if (parser.isAt('void') && parser.peek(1).text === ')') parser.advance();
  const parameters = parser.parseList(opening, () => parser.parseNested(parseParameter));
  const isConstMethod = parser.accept('const');
  parser.accept('volatile');
  if (/^&&?$/.test(parser.token.text) && /^[{;]$/.test(parser.peek(1).text)) {
    rejectUnsupported(opening.line, "`&` after a function's brackets");
  }
  skipExceptionSpecification(parser);
  const declaredReturnType = parser.accept('->') ? parseTypeId(parser) : returnType;
  return { kind: 'function', returnType: declaredReturnType, parameters, isConstMethod };
}

/** Tells `int f(int a)` from the variable `int x(5)`. */
function isAtParameterList(parser: Parser): boolean {
  const end = parser.findGroupEnd(0);
  if (end && parser.peek(end).text === '{') return true;
  return parser.lookAhead(() => {
    parser.advance();
    if (parser.isAt(')') || parser.isAt('...') || isAtSpecifier(parser)) return true;
    if (isAtTypeId(parser)) return true;
    return parser.isAtKind('identifier') && parser.peek(1).kind === 'identifier';
  });
}

/** declarator-suffixes: ('[' expression? ']')* | function-suffix */
export function parseDeclaratorSuffixes(parser: Parser, type: TypeNode, mode: NameMode): TypeNode {
  if (parser.isAt('(') && (mode !== 'named' || isAtParameterList(parser))) {
    return parseFunctionSuffix(parser, type);
  }
  if (!parser.isAt('[')) return type;
  const opening = parser.advance();
  const length = parser.isAt(']') ? undefined : parseAssignment(parser);
  if (parser.isAt(',') && parser.peek(2).text === ']')
    reject(opening.line, messages.commaBetweenSizes());
  parser.expectClosing(opening);
  const element = parser.isAt('[')
    ? parser.parseNested(() => parseDeclaratorSuffixes(parser, type, mode))
    : type;
  return { kind: 'array', line: opening.line, element, length };
}

/** Rebuilds `inner`, which was parsed around `placeholder`, around another type. */
function createWrapper(inner: TypeNode, placeholder: TypeNode): TypeWrapper {
  const wrap = (node: TypeNode, type: TypeNode): TypeNode => {
    if (node === placeholder) return type;
    if (node.kind === 'array') return { ...node, element: wrap(node.element, type) };
    if (node.kind === 'function') return { ...node, returnType: wrap(node.returnType, type) };
    return 'target' in node ? { ...node, target: wrap(node.target, type) } : node;
  };
  return type => wrap(inner, type);
}

/** Tells the brackets of `int (*f)(int)` and `int (x)` from the parameter list of `int (int)`. */
function isAtNestedDeclarator(parser: Parser, mode: NameMode): boolean {
  if (!parser.isAt('(')) return false;
  return parser.lookAhead(() => {
    parser.advance();
    if (parser.isAt('*') || parser.isAt('&')) return true;
    if (mode === 'abstract') return false;
    if (parser.isAt('(') || parser.isAt('operator')) return true;
    return (
      parser.isAtKind('identifier') &&
      (mode === 'named' || !parser.isAtTypeName()) &&
      parser.peek(1).kind !== 'identifier'
    );
  });
}

/** declarator: pointer-operators (name | '(' declarator ')')? declarator-suffixes */
export function parseDeclarator(
  parser: Parser,
  baseType: TypeNode,
  mode: NameMode
): { name?: NameNode; type: TypeNode } {
  return parser.parseNested(() => {
    const type = parsePointerOperators(parser, baseType);
    if (isAtNestedDeclarator(parser, mode)) {
      const opening = parser.advance();
      const placeholder: TypeNode = { kind: 'auto', line: opening.line };
      const inner = parseDeclarator(parser, placeholder, mode);
      parser.expectClosing(opening);
      const wrap = createWrapper(inner.type, placeholder);
      return { name: inner.name, type: wrap(parseDeclaratorSuffixes(parser, type, 'optional')) };
    }
    if (mode === 'optional' && parser.peek(1).kind === 'identifier') parser.accept('...');
    const hasName = mode === 'named' || (mode === 'optional' && parser.isAtKind('identifier'));
    const name = hasName ? parser.parseName(true) : undefined;
    return { name, type: parseDeclaratorSuffixes(parser, type, mode) };
  });
}

/** initializer: '=' initializer-value | '(' arguments ')' | braced-list */
export function parseInitializer(parser: Parser): InitializerNode | undefined {
  if (parser.accept('=')) return { style: 'copy', value: parseInitializerValue(parser) };
  if (parser.isAt('(')) return { style: 'direct', values: parseArguments(parser) };
  if (parser.isAt('{')) return { style: 'direct', values: [parseBracedList(parser)] };
  return undefined;
}
