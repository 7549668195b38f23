/** Reads `#define` lines, and lists the macros that g++ predefines. */
import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import { rejectInvalidToken } from '../lexer/invalidTokens';
import { tokenize, type Token } from '../lexer/tokenize';

export type Macro = {
  /** Absent for an object-like macro. */
  parameters?: string[];
  /** True when the last parameter takes all the remaining arguments. */
  isVariadic?: boolean;
  body: Token[];
};

const PREDEFINED_BODIES = {
  __cplusplus: '201103L',
  __GNUC__: '12',
  __GNUG__: '12',
  __STDC__: '1',
  __linux__: '1',
  __unix__: '1',
  __x86_64__: '1',
  __LP64__: '1',
  __SIZEOF_INT128__: '16',
  __attribute: '__attribute__',
  __const: 'const',
  __decltype: 'decltype',
  __extension__: '',
  __inline: 'inline',
  __inline__: 'inline',
  __restrict: '',
  __restrict__: '',
  __signed__: 'signed',
  __typeof: '__typeof__',
  __volatile__: 'volatile',
  PRId64: '"ld"',
  PRIu64: '"lu"',
  SCNd64: '"ld"',
  SCNu64: '"lu"',
};

export const PREDEFINED_MACROS: ReadonlyMap<string, Macro> = new Map<string, Macro>([
  ...Object.entries(PREDEFINED_BODIES).map(
    ([name, text]) => [name, { body: tokenize(text) }] as const
  ),
  ['_Pragma', { parameters: ['text'], body: [] }],
]);

/** Returns the macro name that `directive` needs as its first operand. */
export function expectMacroName(directive: Token, name: Token | undefined): string {
  if (name?.kind === 'invalid') rejectInvalidToken(name);
  if (name?.kind === 'identifier' || name?.kind === 'keyword') return name.text;
  return reject(directive.line, messages.incompleteDirective(directive.text));
}

/** parameters: (name (',' name)*)?, where the last may be `...` or `name...` */
function parseParameters(tokens: Token[], line: number): Omit<Macro, 'body'> {
  const invalidToken = tokens.find(token => token.kind === 'invalid');
  if (invalidToken) rejectInvalidToken(invalidToken);
  const isName = ({ kind }: Token) => kind === 'identifier' || kind === 'keyword';
  const shape = tokens.map(token => (isName(token) ? 'n' : token.text)).join('');
  const parameters = tokens.filter(isName).map(token => token.text);
  const isVariadic = shape.endsWith('...');
  if (isVariadic && !shape.endsWith('n...')) parameters.push('__VA_ARGS__');
  if (!/^((n,)*(n|n?\.\.\.))?$/.test(shape) || new Set(parameters).size < parameters.length) {
    reject(line, messages.malformedMacroParameters());
  }
  return { parameters, isVariadic };
}

/** definition: ('(' parameters ')')? token*, after the macro's name */
export function parseMacro(tokens: Token[], line: number): Macro {
  const hasParameters = tokens[0]?.text === '(' && !tokens[0].hasLeadingSpace;
  const closeIndex = hasParameters ? tokens.findIndex(token => token.text === ')') : -1;
  if (hasParameters && closeIndex < 0) reject(line, messages.unclosedBracket('(', ')'));
  const signature = hasParameters ? parseParameters(tokens.slice(1, closeIndex), line) : {};
  const body = tokens.slice(closeIndex + 1).map(token => ({ ...token, definitionLine: line }));
  body.forEach(({ text }, index) => {
    if (text === '__VA_OPT__') rejectUnsupported(line, '`__VA_OPT__`');
    const lacksOperand =
      text === '##'
        ? index === 0 || index === body.length - 1
        : text === '#' && signature.parameters?.includes(body[index + 1]?.text) === false;
    if (lacksOperand) reject(line, messages.unexpected(text));
  });
  return { ...signature, body };
}
