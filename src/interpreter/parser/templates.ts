import { rejectUnsupported } from '../diagnostics/programError';
import { getLibraryNameKind } from '../library/names';
import type { DeclarationNode, TemplateParameterNode } from './ast';
import { parseTemplateArgument } from './names';
import type { Parser } from './parser';
import { isAtTypeId, parseTypeSpecifier } from './typeSpecifiers';

/** template-parameter: ('typename' | 'class') '...'? identifier | type identifier, then ('=' template-argument)? */
function parseTemplateParameter(parser: Parser): TemplateParameterNode & { isPack: boolean } {
  const { line } = parser.token;
  if (parser.isAt('template')) rejectUnsupported(line, 'a template as a template parameter');
  const isType = parser.accept('typename') || parser.accept('class');
  const valueType = isType ? undefined : parseTypeSpecifier(parser);
  const isPack = isType && parser.accept('...');
  if (/^[,>=*&(]$/.test(parser.token.text))
    rejectUnsupported(line, 'this kind of template parameter');
  const name = parser.expectIdentifier();
  parser.declareName(name, isType ? 'type' : 'value');
  return {
    name,
    valueType,
    isPack,
    defaultArgument: parser.accept('=') ? parseTemplateArgument(parser) : undefined,
  };
}

/** Declares the name before the first `(` as a template, so that the body can call `name<T>(…)`. */
function declareRecursiveName(parser: Parser): void {
  let offset = 0;
  while (!/^[(;{]?$/.test(parser.peek(offset + 1).text)) offset++;
  const { kind, text } = parser.peek(offset);
  const isNewName =
    kind === 'identifier' && !parser.findNameKind(text) && !getLibraryNameKind(text);
  const isQualified = parser.peek(offset - 1).text === '::';
  if (isNewName && !isQualified && parser.peek(offset + 1).text === '(')
    parser.declareName(text, 'template');
}

/** Declares the name after `struct`, so that the body can use `Name<T>`. */
function declareClassTemplateName(parser: Parser): void {
  const { text, line } = parser.peek(1);
  if (parser.peek(2).text === '<') rejectUnsupported(line, 'template specializations');
  parser.declareName(text, 'typeTemplate');
}

/** Returns the `Stack` of a declaration of `Stack<T>::member`. */
function findOwnerName(declaration: DeclarationNode): string | undefined {
  if (declaration.kind === 'function') return declaration.name.qualifiers[0]?.identifier;
  if (declaration.kind !== 'variables') return undefined;
  return declaration.declarators[0]?.name.qualifiers[0]?.identifier;
}

/** template: 'template' '<' template-parameter,+ '>' (function | class | 'using' identifier '=' type-id ';') */
export function parseTemplate(
  parser: Parser,
  context: 'namespace' | 'class',
  className?: string
): DeclarationNode {
  const { line } = parser.advance();
  const parameters: ReturnType<typeof parseTemplateParameter>[] = [];
  if (isAtTypeId(parser)) rejectUnsupported(line, 'explicit template instantiation');
  parser.expect('<');
  if (parser.isAt('>')) rejectUnsupported(line, 'template specializations');
  const declaration = parser.parseInScope(() => {
    do parameters.push(parseTemplateParameter(parser));
    while (parser.accept(','));
    parser.expect('>');
    if (parser.isAt('template')) rejectUnsupported(line, 'a member template outside its class');
    if (parser.isAt('struct') || parser.isAt('class')) declareClassTemplateName(parser);
    else declareRecursiveName(parser);
    return parser.parseNested(() => parser.parseDeclaration(context, className));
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
  if (declaration.kind === 'variables' && declaration.declarators.length === 0 && !isVariadic) {
    const { baseType: definition, specifiers } = declaration;
    if (specifiers.includes('friend')) return declaration;
    if (definition.kind === 'class' && definition.name) {
      parser.declareName(definition.name, 'typeTemplate');
      return { kind: 'classTemplate', line, name: definition.name, parameters, definition };
    }
  }
  const owner = findOwnerName(declaration);
  if (owner && !isVariadic)
    return { kind: 'templateMember', line, className: owner, parameters, member: declaration };
  if (
    declaration.kind !== 'function' ||
    owner ||
    (isVariadic && declaration.type.parameters.length === 0)
  ) {
    return rejectUnsupported(line, 'this kind of template');
  }
  parser.declareName(declaration.name.identifier, 'template');
  return { kind: 'template', line, parameters, isVariadic, function: declaration };
}
