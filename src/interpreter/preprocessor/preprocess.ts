import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import { findNearestName } from '../diagnostics/spelling';
import { rejectInvalidToken } from '../lexer/invalidTokens';
import type { Token } from '../lexer/tokenize';
import type { Deadline } from '../runtime/deadline';
import { removeAttributes } from './attributes';
import { evaluateCondition, isMacroDefined } from './conditions';
import { expectMacroName, parseMacro } from './definitions';
import { resolveInclude } from './includes';
import { joinTokens, MacroExpander } from './macros';

export type PreprocessedSource = {
  tokens: Token[];
  /** The headers whose names are visible, directly or through another header. */
  headers: Set<string>;
};

type Conditional = { line: number; isActive: boolean; hasTakenBranch: boolean; hasElse?: boolean };

const DIRECTIVE_NAMES = ['include', 'define', 'undef', 'ifdef', 'ifndef', 'endif', 'pragma'];
const CONDITIONAL_DIRECTIVE = /^(if|ifdef|ifndef|elif|else|endif)$/;
const IGNORED_DIRECTIVE = /^(pragma|warning|ident)$/;
const UNSUPPORTED_DIRECTIVE = /^(line|\d+|assert|pragma (pack|push_macro|pop_macro))$/;

/** True when `tokens` end inside a `{` that follows a parameter list. */
function isInsideFunction(tokens: Token[]): boolean {
  const openBlocks: boolean[] = [];
  tokens.forEach(({ text }, index) => {
    if (text === '{') openBlocks.push(tokens[index - 1]?.text === ')');
    if (text === '}') openBlocks.pop();
  });
  return openBlocks.includes(true);
}

class Preprocessor {
  readonly tokens: Token[] = [];
  readonly headers = new Set<string>();
  private readonly conditionals: Conditional[] = [];
  /** Text is expanded only when the macros may change, since an `#if` may split an argument list. */
  private unexpandedTokens: Token[] = [];

  constructor(readonly expander: MacroExpander) {}

  run(tokens: Token[]): void {
    let isActive = true;
    for (let index = 0; index < tokens.length;) {
      const token = tokens[index++];
      if (token.text === '#' && token.isLineStart) {
        const start = index;
        while (index < tokens.length && !tokens[index].isLineStart) index++;
        if (index > start) this.runDirective(tokens[start], tokens.slice(start + 1, index));
        isActive = this.isActive();
      } else if (isActive) {
        this.unexpandedTokens.push(token);
      }
    }
    this.flushText();
    const unclosed = this.conditionals.pop();
    if (unclosed) reject(unclosed.line, messages.missingEndif());
  }

  private isActive(): boolean {
    return this.conditionals[this.conditionals.length - 1]?.isActive ?? true;
  }

  private flushText(): void {
    const expanded = this.expander.expand(this.unexpandedTokens);
    this.unexpandedTokens = [];
    for (let index = 0; index < expanded.length; index++) {
      const token = expanded[index];
      if (token.kind === 'invalid') rejectInvalidToken(token, expanded[index + 1]);
      this.tokens.push(token);
    }
  }

  private runDirective(directive: Token, operands: Token[]): void {
    if (CONDITIONAL_DIRECTIVE.test(directive.text)) {
      this.runConditionalDirective(directive, operands);
    } else if (this.isActive()) {
      this.flushText();
      this.runActiveDirective(directive, operands);
    }
  }

  private runConditionalDirective(directive: Token, operands: Token[]): void {
    const { text: name, line } = directive;
    if (name.startsWith('if')) {
      const isEnclosingActive = this.isActive();
      const isActive = isEnclosingActive && this.testCondition(directive, operands);
      this.conditionals.push({ line, isActive, hasTakenBranch: isActive || !isEnclosingActive });
      return;
    }
    const conditional = this.conditionals.pop() ?? reject(line, messages.missingIf(name));
    if (name === 'endif') return;
    if (conditional.hasElse) reject(line, messages.missingIf(name));
    conditional.isActive = !conditional.hasTakenBranch && this.testCondition(directive, operands);
    conditional.hasTakenBranch ||= conditional.isActive;
    conditional.hasElse = name === 'else';
    this.conditionals.push(conditional);
  }

  private testCondition(directive: Token, operands: Token[]): boolean {
    const { text: name, line } = directive;
    if (name === 'else') return true;
    if (name === 'if' || name === 'elif') return evaluateCondition(operands, this, line);
    return isMacroDefined(expectMacroName(directive, operands[0]), this) === (name === 'ifdef');
  }

  private includeHeader(operands: Token[], line: number): void {
    const name = operands[0]?.kind === 'identifier' ? this.expander.expand(operands) : operands;
    const providedHeaders = resolveInclude(name, line);
    // g++ tolerates a header in a function if it has only macros, or another header has included it.
    const declaresNames = this.headers.size === 0 && providedHeaders.has('cstddef');
    if (declaresNames && isInsideFunction(this.tokens)) reject(line, messages.includeInFunction());
    for (const header of providedHeaders) this.headers.add(header);
  }

  private runActiveDirective(directive: Token, operands: Token[]): void {
    const { kind, text: name, line } = directive;
    const { macros } = this.expander;
    if (kind === 'invalid') rejectInvalidToken(directive);
    if (name === 'include' || name === 'include_next' || name === 'import') {
      this.includeHeader(operands, line);
    } else if (name === 'define') {
      macros.set(expectMacroName(directive, operands[0]), parseMacro(operands.slice(1), line));
    } else if (name === 'undef') {
      macros.delete(expectMacroName(directive, operands[0]));
    } else if (name === 'error') {
      reject(line, messages.errorDirective(joinTokens(operands)));
    } else if (name === 'using') {
      reject(line, messages.malformedUsing());
    } else if (name === '<' || /^include./.test(name)) {
      reject(line, messages.malformedInclude());
    } else if (
      UNSUPPORTED_DIRECTIVE.test(name === 'pragma' ? `pragma ${operands[0]?.text}` : name)
    ) {
      rejectUnsupported(line, `\`#${name} ${joinTokens(operands)}\``);
    } else if (!IGNORED_DIRECTIVE.test(name)) {
      reject(line, messages.unknownDirective(name, findNearestName(name, DIRECTIVE_NAMES)));
    }
  }
}

export function preprocess(tokens: Token[], deadline: Deadline): PreprocessedSource {
  const preprocessor = new Preprocessor(new MacroExpander(deadline));
  preprocessor.run(tokens);
  return { tokens: removeAttributes(preprocessor.tokens), headers: preprocessor.headers };
}
