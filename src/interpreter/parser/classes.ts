import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import type { Access, ClassNode, EnumNode, TypeNode } from './ast';
import { parseAssignment } from './expressions';
import type { Parser } from './parser';
import { isAtTypeKeyword, parseTypeSpecifier } from './typeSpecifiers';

const ACCESS_LEVELS: readonly Access[] = ['public', 'protected', 'private'];

function acceptAccess(parser: Parser): Access | undefined {
  return ACCESS_LEVELS.find(access => parser.accept(access));
}

function parseOptionalTypeName(parser: Parser): string | undefined {
  if (parser.isAt('{')) return undefined;
  const name = parser.expectIdentifier();
  if (parser.isAt('::')) rejectUnsupported(parser.token.line, '`struct` before a name with `::`');
  if (parser.findNameKind(name) === 'typeTemplate') return name;
  // `struct edge e;` must not hide a variable that is also called `edge`.
  const isDefinition = parser.isAt('{') || parser.isAt(':');
  if (parser.isValueInScope(name)) parser.typeNames.add(name);
  else if (isDefinition || !parser.typeNames.has(name)) parser.declareName(name, 'type');
  return name;
}

/** Catches the `;` forgotten after `}` before the next declaration is misread as a variable. */
function rejectMissingSemicolon(parser: Parser, closingLine: number): void {
  // `} const origin = {};` still belongs to the declaration of the type.
  const isQualifier = /^(const|static|typedef)$/.test(parser.token.text);
  if (isQualifier && /^[=;,[]$/.test(parser.peek(2).text)) return;
  const isAtNextDeclaration =
    parser.token.line > closingLine &&
    (!(parser.isAtKind('identifier') || parser.isAtKind('punctuation')) ||
      (parser.isAtTypeName() && !/^[;,[]$/.test(parser.peek(1).text)));
  if (isAtNextDeclaration || (isAtTypeKeyword(parser) && !parser.isAt('const'))) {
    reject(closingLine, messages.missingSemicolonAfterType());
  }
}

/** base-clause: ':' access? name (',' access? name)* */
function parseBaseClause(parser: Parser, defaultAccess: Access): ClassNode['bases'] {
  const bases: ClassNode['bases'] = [];
  if (!parser.accept(':')) return bases;
  do {
    const access = acceptAccess(parser) ?? defaultAccess;
    if (parser.isAt('virtual')) rejectUnsupported(parser.token.line, 'virtual base classes');
    bases.push({ name: parser.parseName(), access });
  } while (parser.accept(','));
  return bases;
}

/** class-specifier: ('struct' | 'class') identifier? (base-clause? '{' (access ':' | member)* '}')? */
export function parseClassSpecifier(parser: Parser): TypeNode {
  const { line, text: keyword } = parser.advance();
  if (parser.peek(1).text === '<') return { kind: 'named', name: parser.parseName() };
  const name = parseOptionalTypeName(parser);
  parser.accept('final');
  let access: Access = keyword === 'class' ? 'private' : 'public';
  const bases = parseBaseClause(parser, access);
  if (!parser.isAt('{') && bases.length === 0) return { kind: 'class', line, name, bases };
  const opening = parser.expect('{');
  const members: ClassNode['members'] = [];
  const enclosingParses = parser.deferredParses;
  const deferredParses: (() => void)[] = [];
  parser.parseInScope(() => {
    parser.deferredParses = deferredParses;
    while (!parser.isAt('}') && !parser.isAtKind('end')) {
      const label = acceptAccess(parser);
      if (label) {
        access = label;
        parser.expect(':');
      } else if (!parser.accept(';')) {
        members.push({ access, declaration: parser.parseDeclaration('class', name) });
      }
    }
    parser.deferredParses = undefined;
    for (const parse of deferredParses) parse();
  });
  parser.deferredParses = enclosingParses;
  rejectMissingSemicolon(parser, parser.expectClosing(opening).line);
  return { kind: 'class', line, name, bases, members };
}

/** enum-specifier: 'enum' 'class'? identifier? (':' type)? '{' (identifier ('=' value)?),* '}' */
export function parseEnumSpecifier(parser: Parser): TypeNode {
  const { line } = parser.advance();
  const isScoped = parser.accept('class') || parser.accept('struct');
  if (parser.isAtKind('identifier') && !/^[{:]$/.test(parser.peek(1).text)) {
    return { kind: 'named', name: parser.parseName() };
  }
  const name = parseOptionalTypeName(parser);
  const underlyingType = parser.accept(':') ? parseTypeSpecifier(parser) : undefined;
  if (underlyingType && parser.isAt(';')) rejectUnsupported(line, 'an `enum` without its `{ }`');
  const enumerators: EnumNode['enumerators'] = parser.parseList(parser.expect('{'), () => {
    const enumerator = { line: parser.token.line, name: parser.expectIdentifier() };
    if (!isScoped) parser.declareName(enumerator.name, 'value');
    return { ...enumerator, value: parser.accept('=') ? parseAssignment(parser) : undefined };
  });
  rejectMissingSemicolon(parser, parser.peek(-1).line);
  return { kind: 'enum', line, name, isScoped, underlyingType, enumerators };
}
