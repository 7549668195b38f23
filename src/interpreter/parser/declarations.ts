import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import type { BindingNode, DeclarationNode, Specifier, TypeNode, VariablesNode } from './ast';
import { parseInitializer, parsePointerOperators } from './declarators';
import { parseArguments } from './expressions';
import {
  getSoleValue,
  parseFunctionTail,
  parseSpecialFunctionHead,
  type FunctionHead,
} from './functions';
import { rejectMisplacedStatement } from './misplacedCode';
import { createName } from './names';
import type { Parser } from './parser';
import { parseTemplate } from './templates';
import { acceptSpecifier, parseTypeId, parseTypeSpecifier } from './typeSpecifiers';

/** In a `header` (of `if`, `for` and the like), the caller consumes the terminator. */
export type DeclarationContext = 'namespace' | 'class' | 'block' | 'header';

/** using: 'using' ('namespace' name | identifier '=' type-id | name,+) ';' */
function parseUsing(parser: Parser): DeclarationNode {
  const { line } = parser.advance();
  if (parser.isAtKind('identifier') && parser.peek(1).text === '=') {
    const name = createName(parser.advance().text, line);
    parser.advance();
    const type = parseTypeId(parser);
    parser.expect(';');
    parser.declareName(name.identifier, 'type');
    const declarators = [{ line, name, type }];
    return { kind: 'variables', line, specifiers: ['typedef'], baseType: type, declarators };
  }
  const isNamespace = parser.accept('namespace');
  const declarations: DeclarationNode[] = [];
  do {
    parser.accept('typename');
    const name = parser.parseName(true);
    if (!isNamespace && name.qualifiers.length === 0) reject(line, messages.malformedUsing());
    declarations.push({ kind: 'using', line, name, isNamespace });
  } while (!isNamespace && parser.accept(','));
  parser.expect(';');
  return { kind: 'group', line, declarations };
}

/** declaration-block: '{' declaration* '}' */
function parseDeclarationBlock(parser: Parser): DeclarationNode[] {
  const opening = parser.expect('{');
  const declarations = parser.parseNested(parseDeclarations);
  parser.expectClosing(opening);
  return declarations;
}

/** namespace: 'namespace' (identifier ('::' identifier)*)? declaration-block */
function parseNamespace(parser: Parser): DeclarationNode {
  const { line } = parser.advance();
  const name = parser.isAt('{') ? undefined : parser.expectIdentifier();
  if (parser.isAt('=')) rejectUnsupported(line, 'namespace aliases');
  if (name === 'std' && parser.isAt(';')) reject(line, messages.malformedUsing());
  if (name) parser.declareName(name, 'namespace');
  const declarations = parser.isAt('::')
    ? [parser.parseNested(parseNamespace)]
    : parseDeclarationBlock(parser);
  return { kind: 'namespace', line, name, declarations };
}

/** linkage: 'extern' string ('{' declaration* '}' | declaration), which changes nothing here */
function parseLinkage(parser: Parser): DeclarationNode {
  const { line } = parser.advance();
  parser.advance();
  if (!parser.isAt('{')) return parser.parseNested(() => parseDeclaration(parser, 'namespace'));
  return { kind: 'group', line, declarations: parseDeclarationBlock(parser) };
}

/** binding: 'auto' '&'? '[' identifier,+ ']' initializer? */
function parseBinding(parser: Parser, baseType: TypeNode, line: number): BindingNode {
  const type = parsePointerOperators(parser, baseType);
  const names = parser.parseList(parser.advance(), () => parser.expectIdentifier());
  for (const name of names) parser.declareName(name, 'value');
  const initializer = parseInitializer(parser);
  const value = initializer && getSoleValue(parser, initializer);
  return { kind: 'binding', line, names, type, value };
}

function isAtBinding(parser: Parser, baseType: TypeNode): boolean {
  const isAuto = (baseType.kind === 'const' ? baseType.target : baseType).kind === 'auto';
  return isAuto && parser.peek(/^&&?$/.test(parser.token.text) ? 1 : 0).text === '[';
}

function parseFunction(parser: Parser, head: FunctionHead, context: DeclarationContext) {
  const { identifier, line } = head.name;
  if (context !== 'class' && context !== 'namespace' && parser.isAt('{')) {
    reject(line, messages.nestedFunction(identifier));
  }
  if (head.role === 'ordinary' && parser.findNameKind(identifier) !== 'template') {
    parser.declareName(identifier, 'value');
  }
  const { node, isTerminated } = parseFunctionTail(parser, head);
  const declaration: DeclarationNode = node ?? { kind: 'group', line, declarations: [] };
  return { declaration, isTerminated };
}

function rejectBitField(parser: Parser): void {
  const { text, line } = parser.token;
  const width = parser.peek(1);
  const hasWidth = width.line === line && width.kind !== 'keyword' && width.text !== '}';
  if (text === ':' && hasWidth) rejectUnsupported(line, 'bit fields');
}

/** declarators: declarator (initializer | function-tail)? (',' …)* ';' */
function parseDeclarators(parser: Parser, node: VariablesNode, context: DeclarationContext) {
  const { specifiers, baseType, declarators, line } = node;
  const declarations: DeclarationNode[] = [];
  const isTypedef = specifiers.includes('typedef');
  do {
    if (context === 'class') rejectBitField(parser);
    const declarator = parser.parseDeclarator(baseType, 'named');
    const { type, name = parser.rejectUnexpected() } = declarator;
    if (type.kind === 'function' && !isTypedef) {
      const parsed = parseFunction(parser, { name, role: 'ordinary', specifiers, type }, context);
      if (parsed.isTerminated) return parsed.declaration;
      declarations.push(parsed.declaration);
    } else {
      if (context === 'class') rejectBitField(parser);
      if (context === 'class' && parser.isAt('(')) reject(line, messages.memberParentheses());
      if (/^([-+*/%]=|\+\+|--)$/.test(parser.token.text)) {
        reject(line, messages.updateInDeclaration(parser.token.text));
      }
      parser.declareName(name.identifier, isTypedef ? 'type' : 'value');
      declarators.push({ line: name.line, name, type, initializer: parseInitializer(parser) });
    }
  } while (parser.accept(','));
  if (context !== 'header') parser.expect(';');
  if (declarators.length > 0) declarations.push(node);
  const group: DeclarationNode = { kind: 'group', line, declarations };
  return declarations.length === 1 ? declarations[0] : group;
}

/**
 * declaration: using | namespace | linkage | template | static-assert | special-function
 *            | type-specifier (binding | declarators)? ';'
 */
export function parseDeclaration(
  parser: Parser,
  context: DeclarationContext,
  className?: string
): DeclarationNode {
  const line = parser.token.line;
  if (context === 'class' && parser.peek(1).text === 'namespace') parser.rejectUnexpected();
  if (parser.isAt('using')) return parseUsing(parser);
  if (parser.isAt('namespace')) return parseNamespace(parser);
  if (parser.isAt('extern') && parser.peek(1).kind === 'string') return parseLinkage(parser);
  if (parser.isAt('template'))
    return parseTemplate(parser, context === 'class' ? context : 'namespace', className);
  if (parser.accept('static_assert')) {
    const [condition = parser.rejectUnexpected()] = parseArguments(parser);
    parser.expect(';');
    return { kind: 'staticAssert', line, condition };
  }
  const specifiers: Specifier[] = [];
  while (acceptSpecifier(parser, specifiers));
  if (parser.isAt('namespace') || parser.isAt('template')) {
    rejectUnsupported(line, `\`${specifiers.join(' ')} ${parser.token.text}\``);
  }
  if (context === 'class' || context === 'namespace') {
    const head = parseSpecialFunctionHead(parser, specifiers, className);
    if (head) {
      const { declaration, isTerminated } = parseFunction(parser, head, context);
      if (!isTerminated) parser.expect(';');
      return declaration;
    }
    if (specifiers.length === 0) rejectMisplacedStatement(parser, context === 'class');
  }
  const baseType = parseTypeSpecifier(parser, specifiers);
  if (isAtBinding(parser, baseType)) {
    const binding = parseBinding(parser, baseType, line);
    if (context !== 'header') parser.expect(';');
    return binding;
  }
  const node: VariablesNode = { kind: 'variables', line, specifiers, baseType, declarators: [] };
  const mayStandAlone = baseType.kind !== 'builtin' && context !== 'header';
  return mayStandAlone && parser.accept(';') ? node : parseDeclarators(parser, node, context);
}

export function parseDeclarations(parser: Parser): DeclarationNode[] {
  const declarations: DeclarationNode[] = [];
  while (!parser.isAtKind('end') && !parser.isAt('}')) {
    if (!parser.accept(';')) declarations.push(parseDeclaration(parser, 'namespace'));
  }
  return declarations;
}
