import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import type {
  BindingNode,
  DeclarationNode,
  Specifier,
  TemplateParameterNode,
  TypeNode,
  VariablesNode,
} from './ast';
import { parseInitializer, parsePointerOperators } from './declarators';
import { parseArguments, parseInitializerValue } from './expressions';
import { parseFunctionTail, parseSpecialFunctionHead, type FunctionHead } from './functions';
import { createName } from './names';
import { Parser } from './parser';
import {
  acceptSpecifier,
  isAtTypeKeyword,
  parseTypeId,
  parseTypeSpecifier,
} from './typeSpecifiers';

/** In a `header` (of `if`, `for` and the like), the caller consumes the terminator. */
export type DeclarationContext = 'namespace' | 'class' | 'block' | 'header';

const STATEMENT_KEYWORDS = /^(if|else|for|while|do|switch|return|break|continue)$/;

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
    const name = parser.parseName(true);
    if (!isNamespace && name.qualifiers.length === 0) reject(line, messages.malformedUsing());
    declarations.push({ kind: 'using', line, name, isNamespace });
  } while (!isNamespace && parser.accept(','));
  parser.expect(';');
  return { kind: 'group', line, declarations };
}

/** namespace: 'namespace' identifier? '{' declaration* '}' */
function parseNamespace(parser: Parser): DeclarationNode {
  const { line } = parser.advance();
  const name = parser.isAt('{') ? undefined : parser.expectIdentifier();
  if (parser.isAt('=')) rejectUnsupported(line, 'namespace aliases');
  if (name === 'std' && parser.isAt(';')) reject(line, messages.malformedUsing());
  if (name) parser.declareName(name, 'namespace');
  const opening = parser.expect('{');
  const declarations = parser.parseNested(parseDeclarations);
  parser.expectClosing(opening);
  return { kind: 'namespace', line, name, declarations };
}

/** template-parameter: ('typename' | 'class') '...'? identifier ('=' type-id)? | type identifier */
function parseTemplateParameter(parser: Parser): TemplateParameterNode & { isPack: boolean } {
  const isType = parser.accept('typename') || parser.accept('class');
  const valueType = isType ? undefined : parseTypeSpecifier(parser);
  const isPack = isType && parser.accept('...');
  const name = parser.expectIdentifier();
  parser.declareName(name, isType ? 'type' : 'value');
  if (!isType && parser.isAt('=')) rejectUnsupported(parser.token.line, 'default template values');
  return {
    name,
    valueType,
    isPack,
    defaultType: parser.accept('=') ? parseTypeId(parser) : undefined,
  };
}

/** template: 'template' '<' template-parameter,+ '>' (function | 'using' identifier '=' type-id ';') */
function parseTemplate(parser: Parser, context: DeclarationContext): DeclarationNode {
  const { line } = parser.advance();
  const parameters: ReturnType<typeof parseTemplateParameter>[] = [];
  parser.expect('<');
  if (parser.isAt('>')) rejectUnsupported(line, 'template specializations');
  const declaration = parser.parseInScope(() => {
    do parameters.push(parseTemplateParameter(parser));
    while (parser.accept(','));
    parser.expect('>');
    if (parser.isAt('struct') || parser.isAt('class')) rejectUnsupported(line, 'class templates');
    if (context === 'class') rejectUnsupported(line, 'member templates');
    return parser.parseNested(() => parseDeclaration(parser, context));
  });
  const isVariadic = parameters[parameters.length - 1].isPack;
  if (
    declaration.kind === 'variables' &&
    declaration.specifiers.includes('typedef') &&
    !isVariadic
  ) {
    const [{ name, type }] = declaration.declarators;
    parser.declareName(name.identifier, 'typeTemplate');
    return { kind: 'aliasTemplate', line, name: name.identifier, parameters, type };
  }
  if (declaration.kind !== 'function' || (isVariadic && declaration.type.parameters.length === 0)) {
    return rejectUnsupported(line, 'this kind of template');
  }
  parser.declareName(declaration.name.identifier, 'template');
  return { kind: 'template', line, parameters, isVariadic, function: declaration };
}

/** binding: 'auto' '&'? '[' identifier,+ ']' ('=' initializer-value)? */
function parseBinding(parser: Parser, baseType: TypeNode, line: number): BindingNode {
  const type = parsePointerOperators(parser, baseType);
  const names = parser.parseList(parser.advance(), () => parser.expectIdentifier());
  for (const name of names) parser.declareName(name, 'value');
  const value = parser.accept('=') ? parseInitializerValue(parser) : undefined;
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
  const isTerminated = /^[{:=]$/.test(parser.token.text);
  const node = parseFunctionTail(parser, head);
  const declaration: DeclarationNode = node ?? { kind: 'group', line, declarations: [] };
  return { declaration, isTerminated: isTerminated || !!node?.body || !!node?.isPure };
}

/** declarators: declarator (initializer | function-tail)? (',' …)* ';' */
function parseDeclarators(parser: Parser, node: VariablesNode, context: DeclarationContext) {
  const { specifiers, baseType, declarators, line } = node;
  const declarations: DeclarationNode[] = [];
  const isTypedef = specifiers.includes('typedef');
  do {
    const declarator = parser.parseDeclarator(baseType, 'named');
    const { type, name = parser.rejectUnexpected() } = declarator;
    if (type.kind === 'function' && !isTypedef) {
      const parsed = parseFunction(parser, { name, role: 'ordinary', specifiers, type }, context);
      if (parsed.isTerminated) return parsed.declaration;
      declarations.push(parsed.declaration);
    } else {
      if (context === 'class' && parser.isAt(':')) rejectUnsupported(line, 'bit fields');
      if (context === 'class' && parser.isAt('(')) reject(line, messages.memberParentheses());
      parser.declareName(name.identifier, isTypedef ? 'type' : 'value');
      declarators.push({ line: name.line, name, type, initializer: parseInitializer(parser) });
    }
  } while (parser.accept(','));
  if (context !== 'header') parser.expect(';');
  if (declarators.length > 0) declarations.push(node);
  const group: DeclarationNode = { kind: 'group', line, declarations };
  return declarations.length === 1 ? declarations[0] : group;
}

function rejectMisplacedStatement(parser: Parser): void {
  const { text, line } = parser.token;
  if (STATEMENT_KEYWORDS.test(text)) reject(line, messages.statementOutsideFunction());
  if (parser.isAt('{')) reject(line, messages.blockOutsideFunction());
  if (parser.isAt('include') || parser.isAt('define')) reject(line, messages.missingHash(text));
  if (!parser.isAtKind('identifier') || isAtTypeKeyword(parser) || parser.isAtTypeName()) return;
  const next = parser.peek(1);
  if (next.text === 'namespace') reject(line, messages.malformedUsing());
  if (next.text === '(' && !parser.findNameKind(text))
    reject(line, messages.missingReturnType(text));
  if (/^(=|<<|>>|\(|\[|\.|\+\+|--|\+=)$/.test(next.text)) {
    reject(line, messages.statementOutsideFunction());
  }
}

/**
 * declaration: using | namespace | template | static-assert | special-function
 *            | type-specifier (binding | declarators)? ';'
 */
export function parseDeclaration(
  parser: Parser,
  context: DeclarationContext,
  className?: string
): DeclarationNode {
  const line = parser.token.line;
  if (parser.isAt('using')) return parseUsing(parser);
  if (parser.isAt('namespace')) return parseNamespace(parser);
  if (parser.isAt('template')) return parseTemplate(parser, context);
  if (parser.accept('static_assert')) {
    const [condition = parser.rejectUnexpected()] = parseArguments(parser);
    parser.expect(';');
    return { kind: 'staticAssert', line, condition };
  }
  const specifiers: Specifier[] = [];
  while (acceptSpecifier(parser, specifiers));
  if (parser.isAtKind('string')) parser.rejectUnexpected();
  if (context === 'class' || context === 'namespace') {
    const head = parseSpecialFunctionHead(parser, specifiers, className);
    if (head) {
      const { declaration, isTerminated } = parseFunction(parser, head, context);
      if (!isTerminated) parser.expect(';');
      return declaration;
    }
    rejectMisplacedStatement(parser);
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
