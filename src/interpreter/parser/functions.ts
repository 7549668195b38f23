import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import type {
  BlockNode,
  CaptureNode,
  ExpressionNode,
  FunctionNode,
  FunctionTypeNode,
  InitializerNode,
  LambdaNode,
  MemberInitializerNode,
  NameNode,
  Specifier,
  TypeNode,
} from './ast';
import {
  parseFunctionSuffix,
  parseInitializer,
  parsePointerOperators,
  skipExceptionSpecification,
} from './declarators';
import { parseArguments, parseBracedList } from './expressions';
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
    const name = parser.parseName(parser.peek(1).text !== '<');
    const values = parser.isAt('{') ? [parseBracedList(parser)] : parseArguments(parser);
    initializers.push({ name, values });
  } while (parser.accept(','));
  return initializers;
}

/**
 * function-tail: ('override' | 'final')* ('=' ('0' | 'default') | member-initializers? block)?
 *
 * `node` is absent for a defaulted copy operation, which equals the implicit one. `isTerminated` is
 * false when the declaration still needs its `;`.
 */
export function parseFunctionTail(
  parser: Parser,
  head: FunctionHead
): { node?: FunctionNode; isTerminated: boolean } {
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
    if (parser.isAt(',')) rejectUnsupported(line, 'several `= 0` functions in one declaration');
    parser.expect(';');
    if (node.isPure) return { node, isTerminated: true };
    const body: BlockNode = { kind: 'block', line, endLine: line, body: [] };
    return {
      node: head.type.parameters.length === 0 ? { ...node, body } : undefined,
      isTerminated: true,
    };
  }
  if (parser.isAt('try')) rejectUnsupported(line, '`try` around a whole function');
  if (!parser.isAt('{') && !parser.isAt(':')) return { node, isTerminated: false };
  if (head.role === 'constructor') {
    node.memberInitializers = parseInParameterScope(parser, head.type, () =>
      parseMemberInitializers(parser)
    );
  }
  parser.parseWhenClassIsComplete(() => {
    node.body = parseInParameterScope(parser, head.type, () => parseBlock(parser));
  });
  return { node, isTerminated: true };
}

function isAtConstructorOrDestructor(parser: Parser, className: string | undefined): boolean {
  if (parser.isAt('~')) return className !== undefined;
  const { text } = parser.token;
  if (text === className && parser.peek(1).text === '(') return true;
  if (parser.peek(1).text === '<' && parser.findNameKind(text) === 'typeTemplate') {
    const { identifier, qualifiers } = parser.lookAhead(() => parser.parseName(true));
    return qualifiers.length > 0 && (identifier === text || identifier[0] === '~');
  }
  let offset = 0;
  while (parser.peek(offset + 1).text === '::' && parser.peek(offset + 3).text === '::')
    offset += 2;
  const lastName = parser.peek(offset + 2).text;
  return (
    parser.peek(offset + 1).text === '::' &&
    (lastName === parser.peek(offset).text || lastName === '~')
  );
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

/** Returns the `x` of `= x`, `(x)` or `{x}`. */
export function getSoleValue(parser: Parser, initializer: InitializerNode): ExpressionNode {
  if (initializer.style === 'copy') return initializer.value;
  const [first] = initializer.values;
  const values = first?.kind === 'list' ? first.values : initializer.values;
  return values.length === 1 ? values[0] : reject(parser.token.line, messages.cannotDeduce());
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
    else if (parser.isAt('*')) rejectUnsupported(opening.line, '`*this` in a capture list');
    else if (!parser.accept('this')) {
      const name = parser.expectIdentifier();
      const initializer = parseInitializer(parser);
      const value = initializer && getSoleValue(parser, initializer);
      captures.push({ name, isReference, value });
    }
  });
  const returnType: TypeNode = { kind: 'auto', line: opening.line };
  const type: FunctionTypeNode = parser.isAt('(')
    ? parseFunctionSuffix(parser, returnType)
    : { kind: 'function', returnType, parameters: [], isConstMethod: false };
  const isMutable = parser.accept('mutable');
  parser.accept('constexpr');
  skipExceptionSpecification(parser);
  if (parser.accept('->')) type.returnType = parseTypeId(parser);
  const body = parseInParameterScope(parser, type, () => parseBlock(parser));
  return { kind: 'lambda', line: opening.line, defaultCapture, captures, isMutable, type, body };
}
