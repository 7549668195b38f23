import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import type { Specifier, TypeNode } from './ast';
import { parseExpression } from './expressions';
import type { Parser } from './parser';

const BUILTIN_WORDS = new Set(
  'void bool char short int long signed unsigned float double __int128'.split(' ')
);
const TYPE_KEYWORDS = new Set('const volatile auto decltype typename struct class enum'.split(' '));
const SPECIFIERS: readonly Specifier[] = [
  'static',
  'typedef',
  'extern',
  'virtual',
  'friend',
  'explicit',
  'constexpr',
  'mutable',
];
const IGNORED_WORDS = new Set(['inline', 'register', 'volatile', 'typename']);
const SPECIFIER_WORDS = new Set<string>([...SPECIFIERS, 'inline', 'register']);

export function isBuiltinWord(text: string): boolean {
  return BUILTIN_WORDS.has(text);
}

export function isAtTypeKeyword({ token }: Parser): boolean {
  return BUILTIN_WORDS.has(token.text) || TYPE_KEYWORDS.has(token.text);
}

export function isAtSpecifier(parser: Parser): boolean {
  return SPECIFIER_WORDS.has(parser.token.text);
}

/** True at a type that does not begin a value such as `int(x)` or `Point{1, 2}`. */
export function isAtTypeId(parser: Parser): boolean {
  const isKeyword = isAtTypeKeyword(parser);
  if (isKeyword && !BUILTIN_WORDS.has(parser.token.text)) return true;
  if (!isKeyword && !parser.isAtTypeName()) return false;
  return parser.lookAhead(() => {
    if (isKeyword) parser.advance();
    else parser.parseName();
    if (!parser.isAt('(')) return !parser.isAt('{');
    const isIndirect = parser.peek(1).text === '*' || parser.peek(1).text === '&';
    if (!isIndirect) return false;
    let offset = parser.peek(2).kind === 'identifier' ? 3 : 2;
    if (parser.peek(offset).text === '[') {
      while (parser.peek(offset).kind !== 'end' && parser.peek(offset++).text !== ']');
    }
    return parser.peek(offset).text === ')' && /^[([]$/.test(parser.peek(offset + 1).text);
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

function parseNonBuiltinType(parser: Parser): TypeNode | undefined {
  if (parser.isAt('auto')) return { kind: 'auto', line: parser.advance().line };
  if (parser.isAt('struct') || parser.isAt('class'))
    return parser.parseNested(() => parser.parseClassSpecifier());
  if (parser.isAt('enum')) return parser.parseEnumSpecifier();
  if (parser.accept('decltype')) {
    const opening = parser.expect('(');
    const operand = parseExpression(parser);
    parser.expectClosing(opening);
    if (parser.isAt('::')) rejectUnsupported(opening.line, '`decltype` before `::`');
    return { kind: 'decltype', operand };
  }
  parser.rejectIfUnsupported();
  return parser.isAtKind('identifier') ? { kind: 'named', name: parser.parseName() } : undefined;
}

/** Consumes one storage or function specifier, adding it to `specifiers` if it has an effect. */
export function acceptSpecifier(parser: Parser, specifiers: Specifier[]): boolean {
  const { text } = parser.token;
  if (!SPECIFIER_WORDS.has(text) && !IGNORED_WORDS.has(text)) return false;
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
    if (parser.accept('const')) isConst = true;
    else if (type) break;
    else if (BUILTIN_WORDS.has(parser.token.text)) words.push(parser.advance().text);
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
