import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import { findNearestName } from '../diagnostics/spelling';
import { rejectInvalidToken } from '../lexer/invalidTokens';
import { tokenize, type Token } from '../lexer/tokenize';
import { isUnsupportedHeader, listProvidedHeaders, SUPPORTED_HEADERS } from '../library/headers';
import type { Deadline } from '../runtime/deadline';
import { removeAttributes } from './attributes';
import { evaluateCondition } from './conditions';
import { joinTokens, MacroExpander, VARIADIC_PARAMETER } from './macros';

export type PreprocessedSource = {
  tokens: Token[];
  /** The headers whose names are visible, directly or through another header. */
  headers: Set<string>;
};

type Conditional = { line: number; isActive: boolean; hasTakenBranch: boolean };

const PREDEFINED_MACROS = {
  __cplusplus: '201103L',
  __GNUC__: '12',
  __linux__: '1',
  __typeof: 'decltype',
  __typeof__: 'decltype',
  PRId64: '"ld"',
  PRIu64: '"lu"',
  SCNd64: '"ld"',
  SCNu64: '"lu"',
};
const DIRECTIVE_NAMES = ['include', 'define', 'undef', 'ifdef', 'ifndef', 'endif', 'pragma'];

class Preprocessor {
  readonly output: PreprocessedSource = { tokens: [], headers: new Set() };
  private readonly conditionals: Conditional[] = [];

  constructor(private readonly expander: MacroExpander) {
    for (const [name, text] of Object.entries(PREDEFINED_MACROS)) {
      expander.macros.set(name, { body: tokenize(text) });
    }
  }

  run(tokens: Token[]): void {
    const isDirectiveStart = (token: Token) => token.isLineStart && token.text === '#';
    for (let start = 0, end = 1; start < tokens.length; start = end++) {
      if (isDirectiveStart(tokens[start])) {
        while (end < tokens.length && !tokens[end].isLineStart) end++;
        if (end > start + 1) this.runDirective(tokens[start + 1], tokens.slice(start + 2, end));
      } else {
        while (end < tokens.length && !isDirectiveStart(tokens[end])) end++;
        if (this.isActive()) this.emitText(tokens.slice(start, end));
      }
    }
    const unclosed = this.conditionals.pop();
    if (unclosed) reject(unclosed.line, messages.missingEndif());
  }

  private isActive(): boolean {
    return this.conditionals[this.conditionals.length - 1]?.isActive ?? true;
  }

  private emitText(tokens: Token[]): void {
    for (const token of this.expander.expand(tokens)) {
      if (token.kind === 'invalid') rejectInvalidToken(token);
      this.output.tokens.push(token);
    }
  }

  private runDirective(directive: Token, operands: Token[]): void {
    const { text: name, line } = directive;
    if (directive.kind === 'invalid' && this.isActive()) rejectInvalidToken(directive);
    if (name === 'if' || name === 'ifdef' || name === 'ifndef') {
      const isEnclosingActive = this.isActive();
      const isActive = isEnclosingActive && this.testCondition(directive, operands);
      this.conditionals.push({ line, isActive, hasTakenBranch: isActive || !isEnclosingActive });
    } else if (name === 'elif' || name === 'else' || name === 'endif') {
      const conditional = this.conditionals.pop() ?? reject(line, messages.missingIf(name));
      if (name === 'endif') return;
      conditional.isActive = !conditional.hasTakenBranch && this.testCondition(directive, operands);
      conditional.hasTakenBranch ||= conditional.isActive;
      this.conditionals.push(conditional);
    } else if (this.isActive()) {
      this.runActiveDirective(directive, operands);
    }
  }

  private testCondition({ text: name, line }: Token, operands: Token[]): boolean {
    if (name === 'else') return true;
    if (operands.length === 0) reject(line, messages.incompleteDirective(name));
    if (name === 'if' || name === 'elif') return evaluateCondition(operands, this.expander, line);
    return this.expander.macros.has(operands[0].text) === (name === 'ifdef');
  }

  private runActiveDirective({ text: name, line }: Token, operands: Token[]): void {
    if (name === 'include') this.includeHeader(operands, line);
    else if (name === 'define') this.defineMacro(operands, line);
    else if (name === 'undef') this.expander.macros.delete(operands[0]?.text);
    else if (name === 'error') reject(line, messages.errorDirective(joinTokens(operands)));
    else if (name === 'line' || (name === 'pragma' && operands[0]?.text === 'pack')) {
      rejectUnsupported(line, `\`#${name} ${joinTokens(operands)}\``);
    } else if (name !== 'pragma' && name !== 'warning') {
      reject(line, messages.unknownDirective(name, findNearestName(name, DIRECTIVE_NAMES)));
    }
  }

  private includeHeader(operands: Token[], line: number): void {
    const match = /^<([^>]+)>|^"([^"]+)"/.exec(joinTokens(operands));
    if (!match) {
      const invalidToken = operands.find(token => token.kind === 'invalid');
      if (invalidToken) rejectInvalidToken(invalidToken);
      reject(line, messages.malformedInclude());
    }
    const header = (match[1] ?? match[2]).replace(/\\/g, '/');
    const providedHeaders = listProvidedHeaders(header);
    if (!providedHeaders) {
      const suggestion = !isUnsupportedHeader(header) && findNearestName(header, SUPPORTED_HEADERS);
      if (suggestion) reject(line, messages.misspeltHeader(header, suggestion));
      rejectUnsupported(line, `the header \`<${header}>\``);
    }
    for (const providedHeader of providedHeaders) this.output.headers.add(providedHeader);
  }

  private defineMacro([name, ...rest]: Token[], line: number): void {
    if (name?.kind === 'invalid') rejectInvalidToken(name);
    if (name?.kind !== 'identifier' && name?.kind !== 'keyword') {
      reject(line, messages.incompleteDirective('define'));
    }
    if (rest[0]?.text !== '(' || rest[0].hasLeadingSpace) {
      this.expander.macros.set(name.text, { body: rest });
      return;
    }
    const closeIndex = rest.findIndex(token => token.text === ')');
    if (closeIndex < 0) reject(line, messages.unclosedBracket('(', ')'));
    const parameters = rest
      .slice(1, closeIndex)
      .filter(token => token.text !== ',')
      .map(token => (token.text === '...' ? VARIADIC_PARAMETER : token.text));
    this.expander.macros.set(name.text, { parameters, body: rest.slice(closeIndex + 1) });
  }
}

export function preprocess(tokens: Token[], deadline: Deadline): PreprocessedSource {
  const preprocessor = new Preprocessor(new MacroExpander(deadline));
  preprocessor.run(tokens);
  return { ...preprocessor.output, tokens: removeAttributes(preprocessor.output.tokens) };
}
