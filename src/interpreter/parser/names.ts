import { rejectUnsupported } from '../diagnostics/programError';
import { getLibraryNameKind, isMemberTypeName } from '../library/names';
import { isUnsupportedTypeName } from '../library/unsupportedNames';
import type { NameNode, NameSegment, TemplateArgumentNode } from './ast';
import { parseTemplateValue } from './expressions';
import type { Parser } from './parser';
import { isAtTypeId, isAtTypeKeyword, parseTypeId } from './typeSpecifiers';

export function createName(identifier: string, line: number): NameNode {
  return { identifier, line, qualifiers: [], isGlobal: false };
}

/** template-argument: type-id | constant-expression */
export function parseTemplateArgument(parser: Parser): TemplateArgumentNode {
  const isUndeclaredType =
    parser.isAtKind('identifier') &&
    !parser.findNameKind(parser.token.text) &&
    /^(>|>>|,)$/.test(parser.peek(1).text);
  return isUndeclaredType || isAtTypeKeyword(parser) || isAtTypeName(parser)
    ? { type: parseTypeId(parser) }
    : { value: parseTemplateValue(parser) };
}

/** template-arguments: '<' (template-argument (',' template-argument)*)? '>' */
function parseTemplateArguments(parser: Parser): TemplateArgumentNode[] {
  const templateArguments: TemplateArgumentNode[] = [];
  parser.expect('<');
  if (!parser.isAt('>') && !parser.isAt('>>')) {
    do templateArguments.push(parser.parseNested(parseTemplateArgument));
    while (parser.accept(','));
  }
  parser.expectTemplateEnd();
  return templateArguments;
}

/** operator-name: 'operator' (punctuation | '(' ')' | '[' ']') */
function parseOperatorName(parser: Parser): string {
  if (!parser.isAtKind('punctuation')) rejectUnsupported(parser.token.line, 'this operator');
  const symbol = parser.advance().text;
  if (symbol === '(') return `operator(${parser.expect(')').text}`;
  if (symbol === '[') return `operator[${parser.expect(']').text}`;
  return `operator${symbol}`;
}

function isAtTemplateArguments(parser: Parser, identifier: string, isStandard: boolean): boolean {
  const declaredKind = isStandard ? undefined : parser.findNameKind(identifier);
  if (declaredKind)
    return (declaredKind === 'template' || declaredKind === 'typeTemplate') && parser.isAt('<');
  const isUsedAsType = parser.isAt('<') || parser.isAt('::') || parser.isAtKind('identifier');
  if (isUsedAsType && isUnsupportedTypeName(identifier)) {
    rejectUnsupported(parser.token.line, `\`${identifier}\``);
  }
  if (!parser.isAt('<')) return false;
  const kind = getLibraryNameKind(identifier);
  if (identifier === 'get' || identifier === 'bitset') return true;
  // In a method defined outside its class, `list < 3` may compare a member called `list`.
  if (kind === 'typeTemplate')
    return parser.peek(1).kind !== 'number' || parser.peek(2).text === '>';
  // A data member named `max` may be compared before it is declared, so require a type here.
  return kind === 'function' && parser.lookAhead(() => parser.advance() && isAtTypeId(parser));
}

/** `Stack<T>::push` in a declarator, and `input.read<int>()`. */
function isAtMemberTemplateArguments(parser: Parser, identifier: string): boolean {
  const kind = parser.isAt('<') && parser.templateKinds.get(identifier);
  if (kind !== 'template') return kind === 'typeTemplate';
  return parser.lookAhead(() => parser.advance() && (parser.isAt('>') || isAtTypeId(parser)));
}

function parseNameSegment(parser: Parser, isStandard: boolean, isMember: boolean): NameSegment {
  if (parser.accept('operator')) return { identifier: parseOperatorName(parser) };
  if (parser.accept('~')) return { identifier: `~${parser.expectIdentifier()}` };
  const identifier = parser.expectIdentifier();
  const hasArguments = isMember
    ? isAtMemberTemplateArguments(parser, identifier)
    : isAtTemplateArguments(parser, identifier, isStandard);
  if (!hasArguments) return { identifier };
  return { identifier, templateArguments: parser.memoizeTemplateArguments(parseTemplateArguments) };
}

/**
 * name: '::'? (segment '::')* segment
 * segment: identifier template-arguments? | '~' identifier | operator-name
 *
 * `isMember` is true after `.` and in a declarator, where a library name has no meaning.
 */
export function parseName(parser: Parser, isMember = false): NameNode {
  const line = parser.token.line;
  const isGlobal = parser.accept('::');
  const qualifiers: NameSegment[] = [];
  let segment = parseNameSegment(parser, false, isMember);
  while (parser.accept('::')) {
    if (parser.isAt('*')) rejectUnsupported(line, 'pointers to members');
    qualifiers.push(segment);
    const isStandard = segment.identifier === 'std';
    segment = parseNameSegment(parser, isStandard, isMember || isMemberTypeName(parser.token.text));
  }
  const { identifier, templateArguments } = segment;
  return { identifier, templateArguments, line, qualifiers, isGlobal };
}

function isLibraryTypeName(name: NameNode): boolean {
  const kind = getLibraryNameKind(name.identifier);
  return kind === 'type' || (kind === 'typeTemplate' && name.templateArguments !== undefined);
}

export function isTypeName(parser: Parser, name: NameNode): boolean {
  const qualifier: NameSegment | undefined = name.qualifiers[name.qualifiers.length - 1];
  if (qualifier?.identifier === 'std') return isLibraryTypeName(name);
  if (qualifier) {
    if (qualifier.identifier === name.identifier) return false;
    if (parser.templateKinds.get(name.identifier) === 'typeTemplate') return true;
    return parser.typeNames.has(name.identifier) || isMemberTypeName(name.identifier);
  }
  const kind = parser.findNameKind(name.identifier);
  return kind ? kind === 'type' || kind === 'typeTemplate' : isLibraryTypeName(name);
}

export function isAtTypeName(parser: Parser): boolean {
  const isGlobal = parser.isAt('::');
  if ((isGlobal ? parser.peek(1) : parser.token).kind !== 'identifier') return false;
  const next = parser.peek(1).text;
  if (!isGlobal && next !== '::') {
    const declaredKind = parser.findNameKind(parser.token.text);
    if (declaredKind) return declaredKind === 'type' || declaredKind === 'typeTemplate';
    const kind = getLibraryNameKind(parser.token.text);
    if (kind !== 'typeTemplate' || next !== '<') return kind === 'type';
  }
  return parser.lookAhead(() => isTypeName(parser, parseName(parser)));
}
