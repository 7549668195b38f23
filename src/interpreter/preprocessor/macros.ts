import { messages } from '../diagnostics/catalogue';
import { reject } from '../diagnostics/programError';
import { tokenize, type Token } from '../lexer/tokenize';
import { MAX_EXPANDED_TOKEN_COUNT, MAX_NESTING_DEPTH } from '../limits';
import type { Deadline } from '../runtime/deadline';
import { PREDEFINED_MACROS, type Macro } from './definitions';

/** `hiddenNames` lists the macros that produced the token, which must not expand it again. */
type PendingToken = Token & { hiddenNames?: string[] };

export function joinTokens(tokens: Token[]): string {
  return tokens
    .map((token, index) => (index > 0 && token.hasLeadingSpace ? ' ' : '') + token.text)
    .join('');
}

function stringifyTokens(tokens: Token[], origin: Token): Token {
  const escaped = tokens.map(token =>
    token.kind === 'invalid' ? token : { ...token, text: token.text.replace(/["\\]/g, '\\$&') }
  );
  return { ...origin, kind: 'string', text: `"${joinTokens(escaped)}"` };
}

export class MacroExpander {
  readonly macros = new Map(PREDEFINED_MACROS);
  private expandedTokenCount = 0;

  constructor(private readonly deadline: Deadline) {}

  expand(tokens: PendingToken[], depth = 0): PendingToken[] {
    const output: PendingToken[] = [];
    // A stack of the tokens still to read, so that a replacement is rescanned with what follows it.
    const pending = tokens.slice().reverse();
    for (let index = pending.length - 1; index >= 0; index--) {
      const token = pending[index];
      const isWord = token.kind === 'identifier' || token.kind === 'keyword';
      const macro = isWord ? this.macros.get(token.text) : undefined;
      const isInvoked = macro && (!macro.parameters || pending[index - 1]?.text === '(');
      if (!isInvoked || token.hiddenNames?.includes(token.text)) {
        const isLine = token.text === '__LINE__';
        output.push(isLine ? { ...token, kind: 'number', text: String(token.line) } : token);
        continue;
      }
      pending.length = index;
      const replacement = this.replaceInvocation(token, macro, pending, depth);
      for (const replacementToken of replacement.reverse()) pending.push(replacementToken);
      index = pending.length;
    }
    return output;
  }

  private replaceInvocation(name: PendingToken, macro: Macro, pending: Token[], depth: number) {
    const invocation =
      macro.parameters && this.readArguments(name, macro, macro.parameters, pending);
    // An invocation that ends outside an enclosing macro is no longer inside that macro.
    const enclosingNames = (name.hiddenNames ?? []).filter(
      hiddenName => !invocation || invocation.closing.hiddenNames?.includes(hiddenName)
    );
    const hiddenNames = [...enclosingNames, name.text];
    if (depth + hiddenNames.length > MAX_NESTING_DEPTH) reject(name.line, messages.tooDeep());
    const replacement = this.substitute(name, macro.body, invocation?.values ?? new Map(), depth);
    // A literal with a fixed shape is several times faster on Hermes than spreading `token`.
    return replacement.map((token, index): PendingToken => ({
      kind: token.kind,
      text: token.text,
      line: name.line,
      isLineStart: false,
      hasLeadingSpace: index === 0 ? name.hasLeadingSpace : token.hasLeadingSpace,
      definitionLine: token.definitionLine,
      hiddenNames: token.hiddenNames?.includes(token.text) ? token.hiddenNames : hiddenNames,
    }));
  }

  private readArguments(
    name: Token,
    { isVariadic }: Macro,
    parameters: string[],
    pending: PendingToken[]
  ) {
    const values: Token[][] = [[]];
    const popToken = () => pending.pop() ?? reject(name.line, messages.unclosedBracket('(', ')'));
    popToken();
    let token = popToken();
    for (let parenthesisDepth = 0; token.text !== ')' || parenthesisDepth > 0; token = popToken()) {
      if (token.text === '(') parenthesisDepth++;
      if (token.text === ')') parenthesisDepth--;
      const takesCommas = isVariadic && values.length === parameters.length;
      if (token.text === ',' && parenthesisDepth === 0 && !takesCommas) values.push([]);
      else values[values.length - 1].push(token);
    }
    if (isVariadic && values.length === parameters.length - 1) values.push([]);
    const count = parameters.length === 0 && values[0].length === 0 ? 0 : values.length;
    if (count !== parameters.length) {
      reject(name.line, messages.wrongArgumentCount(name.text, parameters.length, count));
    }
    const entries = parameters.map((parameter, index) => [parameter, values[index]] as const);
    return { values: new Map(entries), closing: token };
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
