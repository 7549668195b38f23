import { rejectUnsupported } from '../diagnostics/programError';
import { getLibraryNameKind } from '../library/names';
import type { DeclarationNode, TemplateParameterNode } from './ast';
import type { Parser } from './parser';
import { isAtTypeId, parseTypeId, parseTypeSpecifier } from './typeSpecifiers';

/** template-parameter: ('typename' | 'class') '...'? identifier ('=' type-id)? | type identifier */
function parseTemplateParameter(parser: Parser): TemplateParameterNode & { isPack: boolean } {
  const { line } = parser.token;
  if (parser.isAt('template')) rejectUnsupported(line, 'a template as a template parameter');
  const isType = parser.accept('typename') || parser.accept('class');
  const valueType = isType ? undefined : parseTypeSpecifier(parser);
  const isPack = isType && parser.accept('...');
  if (/^[,>=*&]$/.test(parser.token.text))
    rejectUnsupported(line, 'this kind of template parameter');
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

/** Declares the name before the first `(` as a template, so that the body can call `name<T>(…)`. */
function declareRecursiveName(parser: Parser): void {
  let offset = 0;
  while (!/^[(;{]?$/.test(parser.peek(offset + 1).text)) offset++;
  const { kind, text } = parser.peek(offset);
  const isNewName =
    kind === 'identifier' && !parser.findNameKind(text) && !getLibraryNameKind(text);
  if (isNewName && parser.peek(offset + 1).text === '(') parser.declareName(text, 'template');
}

/** template: 'template' '<' template-parameter,+ '>' (function | 'using' identifier '=' type-id ';') */
export function parseTemplate(parser: Parser, context: 'namespace' | 'class'): DeclarationNode {
  const { line } = parser.advance();
  const parameters: ReturnType<typeof parseTemplateParameter>[] = [];
  if (isAtTypeId(parser)) rejectUnsupported(line, 'explicit template instantiation');
  parser.expect('<');
  if (parser.isAt('>')) rejectUnsupported(line, 'template specializations');
  const declaration = parser.parseInScope(() => {
    do parameters.push(parseTemplateParameter(parser));
    while (parser.accept(','));
    parser.expect('>');
    if (parser.isAt('struct') || parser.isAt('class')) rejectUnsupported(line, 'class templates');
    if (context === 'class') rejectUnsupported(line, 'member templates');
    declareRecursiveName(parser);
    return parser.parseNested(() => parser.parseDeclaration(context));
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
