import { messages } from '../diagnostics/catalogue';
import { reject } from '../diagnostics/programError';
import { tokenize, type Token } from '../lexer/tokenize';
import { MAX_EXPANDED_TOKEN_COUNT, MAX_NESTING_DEPTH } from '../limits';
import type { Deadline } from '../runtime/deadline';

export type Macro = {
  /** Absent for an object-like macro. A variadic macro's last parameter is `__VA_ARGS__`. */
  parameters?: string[];
  body: Token[];
};

/** `hiddenNames` lists the macros that produced the token, which must not expand it again. */
type PendingToken = Token & { hiddenNames?: string[] };

export const VARIADIC_PARAMETER = '__VA_ARGS__';

export function joinTokens(tokens: Token[]): string {
  return tokens
    .map((token, index) => (index > 0 && token.hasLeadingSpace ? ' ' : '') + token.text)
    .join('');
}

function stringifyTokens(tokens: Token[], origin: Token): Token {
  return { ...origin, kind: 'string', text: `"${joinTokens(tokens).replace(/["\\]/g, '\\$&')}"` };
}

export class MacroExpander {
  readonly macros = new Map<string, Macro>();
  private expandedTokenCount = 0;

  constructor(private readonly deadline: Deadline) {}

  expand(tokens: PendingToken[], depth = 0): PendingToken[] {
    const output: PendingToken[] = [];
    const pending = tokens.slice().reverse();
    for (let token = pending.pop(); token; token = pending.pop()) {
      const macro = this.macros.get(token.text);
      const isInvoked = !macro?.parameters || pending[pending.length - 1]?.text === '(';
      if (token.text === '__LINE__') {
        output.push({ ...token, kind: 'number', text: String(token.line) });
      } else if (!macro || !isInvoked || token.hiddenNames?.includes(token.text)) {
        output.push(token);
      } else {
        const replacement = this.replaceInvocation(token, macro, pending, depth);
        for (let index = replacement.length - 1; index >= 0; index--) {
          pending.push(replacement[index]);
        }
      }
    }
    return output;
  }

  private replaceInvocation(name: PendingToken, macro: Macro, pending: Token[], depth: number) {
    const hiddenNames = [...(name.hiddenNames ?? []), name.text];
    if (depth + hiddenNames.length > MAX_NESTING_DEPTH) reject(name.line, messages.tooDeep());
    const macroArguments = macro.parameters
      ? this.readArguments(name, macro.parameters, pending)
      : new Map<string, Token[]>();
    return this.substitute(name, macro.body, macroArguments, depth).map((token, index) => ({
      ...token,
      line: name.line,
      hasLeadingSpace: index === 0 ? name.hasLeadingSpace : token.hasLeadingSpace,
      hiddenNames: token.hiddenNames?.includes(token.text) ? token.hiddenNames : hiddenNames,
    }));
  }

  private readArguments(name: Token, parameters: string[], pending: Token[]) {
    const values: Token[][] = [[]];
    let parenthesisDepth = 0;
    pending.pop();
    for (;;) {
      const token = pending.pop() ?? reject(name.line, messages.unclosedBracket('(', ')'));
      if (token.text === ')' && parenthesisDepth === 0) break;
      if (token.text === '(') parenthesisDepth++;
      if (token.text === ')') parenthesisDepth--;
      const isVariadic = parameters[values.length - 1] === VARIADIC_PARAMETER;
      if (token.text === ',' && parenthesisDepth === 0 && !isVariadic) values.push([]);
      else values[values.length - 1].push(token);
    }
    if (parameters[values.length] === VARIADIC_PARAMETER) values.push([]);
    const count = parameters.length === 0 && values[0].length === 0 ? 0 : values.length;
    if (count !== parameters.length) {
      reject(name.line, messages.wrongArgumentCount(name.text, parameters.length, count));
    }
    return new Map(parameters.map((parameter, index) => [parameter, values[index]]));
  }

  private substitute(name: Token, body: Token[], values: Map<string, Token[]>, depth: number) {
    const output: PendingToken[] = [];
    for (let index = 0; index < body.length; index++) {
      const token = body[index];
      const next: Token | undefined = body[index + 1];
      const value = values.get(token.text);
      const nextValue = next && values.get(next.text);
      let replacement = [token];
      if (token.text === '#' && nextValue) {
        replacement = [stringifyTokens(nextValue, token)];
        index++;
      } else if (token.text === '##' && next) {
        const [first, ...rest] = nextValue ?? [next];
        const left = output.pop();
        const isCommaDropped = left?.text === ',' && !first;
        const pasted = isCommaDropped ? [] : tokenize((left?.text ?? '') + (first?.text ?? ''));
        replacement = pasted.concat(rest);
        index++;
      } else if (value) {
        replacement = next?.text === '##' ? value : this.expand(value, depth + 1);
      }
      this.countTokens(replacement.length + 1, name.line);
      for (const replacementToken of replacement) output.push(replacementToken);
    }
    return output;
  }

  private countTokens(count: number, line: number): void {
    this.expandedTokenCount += count;
    if (this.expandedTokenCount > MAX_EXPANDED_TOKEN_COUNT) reject(line, messages.macroTooLarge());
    this.deadline.spend(count * 10, line);
  }
}
