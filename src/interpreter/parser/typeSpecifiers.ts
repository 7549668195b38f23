import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import type { Specifier, TypeNode } from './ast';
import { parseExpression } from './expressions';
import type { Parser } from './parser';

const BUILTIN_WORDS = new Set(
  'void bool char short int long signed unsigned float double __int128'.split(' ')
);
const TYPE_KEYWORDS = new Set(
  'const volatile auto decltype __typeof__ typename struct class enum'.split(' ')
);
const SPECIFIERS: readonly Specifier[] = [
  'static',
  'typedef',
  'extern',
  'virtual',
  'friend',
  'explicit',
  'constexpr',
  'mutable',
  'inline',
];
const IGNORED_WORDS = new Set(['register', 'volatile', 'typename']);
const SPECIFIER_WORDS = new Set<string>([...SPECIFIERS, 'register']);

/** Whether a declarator must, may or must not have a name. */
export type NameMode = 'named' | 'optional' | 'abstract';

export function isBuiltinWord(text: string): boolean {
  return BUILTIN_WORDS.has(text);
}

export function isAtTypeKeyword({ token }: Parser): boolean {
  return BUILTIN_WORDS.has(token.text) || TYPE_KEYWORDS.has(token.text);
}

export function isAtSpecifier(parser: Parser): boolean {
  return SPECIFIER_WORDS.has(parser.token.text);
}

/**
 * Matches the brackets of a declarator such as `(*name[3])`, `(&)` or `((name))` at the cursor, and
 * returns what they contain and the token after them.
 */
function matchNestedDeclarator(parser: Parser) {
  let offset = 0;
  let depth = 0;
  let isIndirect = false;
  for (; /^([(*&]|const)$/.test(parser.peek(offset).text); offset++) {
    if (parser.peek(offset).text === '(') depth++;
    else isIndirect = true;
  }
  const hasName = parser.peek(offset).kind === 'identifier';
  if (hasName) offset++;
  for (; depth > 0; depth--) {
    while (parser.peek(offset).text === '[') offset = parser.findGroupEnd(offset) ?? offset + 1;
    if (parser.peek(offset++).text !== ')') return undefined;
  }
  return { isIndirect, hasName, next: parser.peek(offset).text };
}

/**
 * True at a type that does not begin a value such as `int(x)` or `Point{1, 2}`. At the start of a
 * statement, where `mode` is `named`, `int(x);` declares `x`.
 */
export function isAtTypeId(parser: Parser, mode: NameMode = 'optional'): boolean {
  const isKeyword = isAtTypeKeyword(parser);
  if (isKeyword && !BUILTIN_WORDS.has(parser.token.text)) return true;
  if (!isKeyword && !parser.isAtTypeName()) return false;
  return parser.lookAhead(() => {
    if (isKeyword) parser.advance();
    else parser.parseName();
    if (!parser.isAt('(')) return !parser.isAt('{');
    const declarator = matchNestedDeclarator(parser);
    if (!declarator || (mode === 'abstract' && declarator.hasName)) return false;
    if (declarator.isIndirect && /^[([]$/.test(declarator.next)) return true;
    return mode === 'named' && declarator.hasName && /^[=;,[]$/.test(declarator.next);
  });
}

/** Turns words in any order, such as `long unsigned int`, into the type's canonical name. */
function combineBuiltinWords(words: string[], line: number): string {
  const isSign = (word: string) => word === 'signed' || word === 'unsigned';
  const signs = words.filter(isSign);
  const size = words
    .filter(word => !isSign(word))
    .sort()
    .join(' ')
    .replace(/^int (?=long|short)/, '');
  if (signs.length === 0 && size === 'double long') return 'long double';
  if (signs.length === 0 && /^(void|bool|float|double)$/.test(size)) return size;
  if (signs.length > 1 || !/^(|char|short|int|long|long long|__int128)$/.test(size)) {
    reject(line, messages.invalidTypeWords(words.join(' ')));
  }
  const keepsSign = signs[0] === 'unsigned' || (signs[0] === 'signed' && size === 'char');
  return keepsSign ? `${signs[0]} ${size || 'int'}` : size || 'int';
}

/** decltype: 'decltype' '(' expression ')' | '__typeof__' '(' (expression | type-id) ')' */
function parseDecltype(parser: Parser): TypeNode {
  const dropsReference = parser.advance().text === '__typeof__';
  const opening = parser.expect('(');
  if (parser.isAt('auto')) rejectUnsupported(opening.line, '`decltype(auto)`');
  if (
    parser.isAt('(') &&
    !dropsReference &&
    parser.peek(parser.findGroupEnd(0) ?? 0).text === ')'
  ) {
    rejectUnsupported(opening.line, '`decltype((…))`');
  }
  const type: TypeNode =
    dropsReference && isAtTypeId(parser)
      ? parser.parseNested(parseTypeId)
      : { kind: 'decltype', operand: parseExpression(parser), dropsReference };
  parser.expectClosing(opening);
  if (parser.isAt('::')) rejectUnsupported(opening.line, '`decltype` before `::`');
  return type;
}

function parseNonBuiltinType(parser: Parser): TypeNode | undefined {
  if (parser.isAt('auto')) return { kind: 'auto', line: parser.advance().line };
  if (parser.isAt('struct') || parser.isAt('class'))
    return parser.parseNested(() => parser.parseClassSpecifier());
  if (parser.isAt('enum')) return parser.parseEnumSpecifier();
  if (parser.isAt('decltype') || parser.isAt('__typeof__')) return parseDecltype(parser);
  parser.rejectIfUnsupported();
  return parser.isAtKind('identifier') || parser.isAt('::')
    ? { kind: 'named', name: parser.parseName() }
    : undefined;
}

/** True at the `N` of `const N = 10;`. */
function isAtUntypedName(parser: Parser): boolean {
  return parser.peek(1).text === '=' && parser.isAtKind('identifier') && !parser.isAtTypeName();
}

/** Consumes one storage or function specifier, adding it to `specifiers` if it has an effect. */
export function acceptSpecifier(parser: Parser, specifiers: Specifier[]): boolean {
  const { text } = parser.token;
  if (!SPECIFIER_WORDS.has(text) && !IGNORED_WORDS.has(text)) return false;
  if (specifiers.some(specifier => specifier === text)) parser.rejectUnexpected();
  specifiers.push(...SPECIFIERS.filter(specifier => specifier === text));
  parser.advance();
  return true;
}

/**
 * type-specifier: (specifier | 'const' | builtin-word | name | class | enum | 'auto' | decltype)+
 *
 * Storage and function specifiers may appear anywhere among them, and go into `specifiers`.
 */
export function parseTypeSpecifier(parser: Parser, specifiers: Specifier[] = []): TypeNode {
  const line = parser.token.line;
  const words: string[] = [];
  let type: TypeNode | undefined;
  let isConst = false;
  for (;;) {
    if (acceptSpecifier(parser, specifiers)) continue;
    if (isConst && parser.isAt('const')) parser.rejectUnexpected();
    if (parser.accept('const')) isConst = true;
    else if (type) break;
    else if (BUILTIN_WORDS.has(parser.token.text)) words.push(parser.advance().text);
    else if (words.length === 0 && isAtUntypedName(parser))
      reject(line, messages.missingType(parser.token.text));
    else if (words.length > 0 || !(type = parseNonBuiltinType(parser))) break;
  }
  if (words.length > 0) type = { kind: 'builtin', name: combineBuiltinWords(words, line) };
  if (!type) return reject(line, messages.expectedType(parser.token.text));
  return isConst ? { kind: 'const', target: type } : type;
}

/** type-id: type-specifier abstract-declarator */
export function parseTypeId(parser: Parser): TypeNode {
  return parser.parseDeclarator(parseTypeSpecifier(parser), 'abstract').type;
}
