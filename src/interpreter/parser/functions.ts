import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import type {
  BlockNode,
  CaptureNode,
  FunctionNode,
  FunctionTypeNode,
  LambdaNode,
  MemberInitializerNode,
  NameNode,
  Specifier,
  TypeNode,
} from './ast';
import { parseFunctionSuffix, parsePointerOperators } from './declarators';
import { parseArguments, parseAssignment, parseBracedList } from './expressions';
import { createName } from './names';
import type { Parser } from './parser';
import { parseBlock } from './statements';
import { parseTypeId, parseTypeSpecifier } from './typeSpecifiers';

export type FunctionHead = Pick<FunctionNode, 'name' | 'role' | 'specifiers' | 'type'>;

function parseInParameterScope<Result>(
  parser: Parser,
  type: FunctionTypeNode,
  parse: () => Result
) {
  return parser.parseInScope(() => {
    for (const { name } of type.parameters) if (name) parser.declareName(name, 'value');
    return parse();
  });
}

/** member-initializers: ':' name ('(' arguments ')' | braced-list) (',' …)* */
function parseMemberInitializers(parser: Parser): MemberInitializerNode[] {
  const initializers: MemberInitializerNode[] = [];
  if (!parser.accept(':')) return initializers;
  do {
    const name = parser.parseName(true);
    const values = parser.isAt('{') ? [parseBracedList(parser)] : parseArguments(parser);
    initializers.push({ name, values });
  } while (parser.accept(','));
  return initializers;
}

/**
 * function-tail: ('override' | 'final')* ('=' ('0' | 'default') | member-initializers? block)?
 *
 * Returns undefined for a defaulted copy operation, which equals the implicit one.
 */
export function parseFunctionTail(parser: Parser, head: FunctionHead): FunctionNode | undefined {
  const line = head.name.line;
  let isOverride = false;
  while (parser.isAt('override') || parser.isAt('final')) {
    isOverride = parser.advance().text === 'override' || isOverride;
  }
  const node: FunctionNode = {
    ...head,
    kind: 'function',
    line,
    memberInitializers: [],
    isPure: false,
    isOverride,
  };
  if (parser.accept('=')) {
    if (parser.isAt('delete')) rejectUnsupported(line, '`= delete`');
    node.isPure = !parser.accept('default') && parser.expect('0').text === '0';
    parser.expect(';');
    if (node.isPure) return node;
    const body: BlockNode = { kind: 'block', line, endLine: line, body: [] };
    return head.type.parameters.length === 0 ? { ...node, body } : undefined;
  }
  if (parser.isAt('try')) rejectUnsupported(line, '`try` around a whole function');
  if (!parser.isAt('{') && !parser.isAt(':')) return node;
  return parseInParameterScope(parser, head.type, () => {
    if (head.role === 'constructor') node.memberInitializers = parseMemberInitializers(parser);
    return { ...node, body: parseBlock(parser) };
  });
}

function isAtConstructorOrDestructor(parser: Parser, className: string | undefined): boolean {
  if (parser.isAt('~')) return className !== undefined;
  const { text } = parser.token;
  if (text === className && parser.peek(1).text === '(') return true;
  return parser.peek(1).text === '::' && [text, '~'].includes(parser.peek(2).text);
}

/**
 * special-function-head: (class-name | '~' class-name | 'operator' type) function-suffix
 *
 * These are the functions declared without a return type.
 */
export function parseSpecialFunctionHead(
  parser: Parser,
  specifiers: Specifier[],
  className: string | undefined
): FunctionHead | undefined {
  const line = parser.token.line;
  let name: NameNode;
  let role: FunctionHead['role'] = 'ordinary';
  let returnType: TypeNode = { kind: 'builtin', name: 'void' };
  if (isAtConstructorOrDestructor(parser, className)) {
    name = parser.parseName(true);
    role = name.identifier[0] === '~' ? 'destructor' : 'constructor';
  } else if (className && parser.accept('operator')) {
    if (parser.isAtKind('punctuation')) reject(line, messages.missingReturnType('operator'));
    name = createName('operator type', line);
    role = 'conversion';
    returnType = parsePointerOperators(parser, parseTypeSpecifier(parser));
  } else if (parser.isAt('main') && parser.peek(1).text === '(') {
    // g++ accepts `main()` without a type, and learners who `#define int long long` rely on it.
    name = parser.parseName(true);
    returnType = { kind: 'builtin', name: 'int' };
  } else {
    return undefined;
  }
  return { name, role, specifiers, type: parseFunctionSuffix(parser, returnType) };
}

/** lambda: '[' captures ']' function-suffix? 'mutable'? ('->' type-id)? block */
export function parseLambda(parser: Parser): LambdaNode {
  const opening = parser.advance();
  const captures: CaptureNode[] = [];
  let defaultCapture: LambdaNode['defaultCapture'];
  parser.parseList(opening, () => {
    const isReference = parser.accept('&');
    if (isReference && !parser.isAtKind('identifier')) defaultCapture = '&';
    else if (parser.accept('=')) defaultCapture = '=';
    else if (!parser.accept('this')) {
      const name = parser.expectIdentifier();
      const value = parser.accept('=') ? parseAssignment(parser) : undefined;
      captures.push({ name, isReference, value });
    }
  });
  const returnType: TypeNode = { kind: 'auto', line: opening.line };
  const type: FunctionTypeNode = parser.isAt('(')
    ? parseFunctionSuffix(parser, returnType)
    : { kind: 'function', returnType, parameters: [], isConstMethod: false };
  const isMutable = parser.accept('mutable');
  if (parser.accept('->')) type.returnType = parseTypeId(parser);
  const body = parseInParameterScope(parser, type, () => parseBlock(parser));
  return { kind: 'lambda', line: opening.line, defaultCapture, captures, isMutable, type, body };
}
