import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import type { Token } from '../lexer/tokenize';
import { MAX_NESTING_DEPTH } from '../limits';
import type { TemplateArgumentNode } from './ast';
import type { ParserEntryPoints } from './entryPoints';

/** C++ cannot be parsed without knowing what each name denotes: `a * b` may declare `b`. */
export type NameKind = 'type' | 'value' | 'template' | 'typeTemplate' | 'namespace';

/** `token` differs from the token at `index` once half of a `>>` has been consumed. */
type Position = { index: number; token: Token };

export const CLOSING_BRACKETS: Record<string, string> = { '(': ')', '[': ']', '{': '}' };

const UNSUPPORTED_WORDS = new Set(
  `alignas alignof asm char16_t char32_t dynamic_cast export reinterpret_cast thread_local typeid
  union wchar_t noexcept _Complex __alignof __alignof__ __asm __asm__ __complex__ __float128
  __label__ __thread`.split(/\s+/)
);

/** The token cursor and name table that all parse functions share. */
export class ParserState {
  /** The current token. */
  token: Token;
  /** Every type name declared in any scope, for recognising `Outer::Inner`. */
  readonly typeNames = new Set<string>();
  /** Likewise every template, for recognising one that is a member of a class or namespace. */
  readonly templateKinds = new Map<string, NameKind>();
  /** The index of the current token. After an error, it tells how far parsing got. */
  index = 0;
  /** The method bodies of the class being parsed, which may use members declared after them. */
  deferredParses?: (() => void)[];
  private readonly parsedArguments = new Map<number, [TemplateArgumentNode[], Position]>();
  private nestingDepth = 0;
  private readonly endToken: Token;
  private scopes = [new Map<string, NameKind>()];

  constructor(private readonly tokens: Token[]) {
    const line = tokens[tokens.length - 1]?.line ?? 1;
    this.endToken = { kind: 'end', text: '', line, isLineStart: true, hasLeadingSpace: true };
    this.token = this.peek(0);
  }

  peek(offset: number): Token {
    return this.tokens[this.index + offset] ?? this.endToken;
  }

  advance(): Token {
    const token = this.token;
    this.token = this.tokens[++this.index] ?? this.endToken;
    return token;
  }

  isAt(text: string): boolean {
    return this.token.text === text;
  }

  isAtKind(kind: Token['kind']): boolean {
    return this.token.kind === kind;
  }

  accept(text: string): boolean {
    if (this.token.text !== text) return false;
    this.advance();
    return true;
  }

  expect(text: string): Token {
    if (this.isAt(text)) return this.advance();
    this.rejectIfUnsupported();
    const previous = this.peek(-1);
    if (text !== ';') reject(previous.line, messages.expectedToken(text, previous.text));
    if (this.isAt(')') || this.isAt(']')) this.rejectUnexpected();
    if (this.token.line === previous.line && !this.isAtKind('end') && !this.isAt('}')) {
      if (this.isAtKind('punctuation')) this.rejectUnexpected();
      reject(previous.line, messages.missingOperator(previous.text, this.token.text));
    }
    return reject(previous.line, messages.missingSemicolon());
  }

  /** Consumes the bracket that matches `opening`. */
  expectClosing(opening: Token): Token {
    const closing = CLOSING_BRACKETS[opening.text];
    if (this.isAt(closing)) return this.advance();
    this.rejectIfUnsupported();
    const previous = this.peek(-1);
    if (this.token.line === previous.line && !this.isAtKind('end')) {
      if (!this.isAtKind('punctuation')) {
        reject(previous.line, messages.missingOperator(previous.text, this.token.text));
      }
      if (!/^[;{})\]]$/.test(this.token.text)) this.rejectUnexpected();
    }
    return reject(opening.line, messages.unclosedBracket(opening.text, closing));
  }

  expectIdentifier(): string {
    if (this.isAtKind('identifier')) return this.advance().text;
    this.rejectIfUnsupported();
    const { kind, text, line } = this.token;
    if (kind === 'keyword' && line === this.peek(-1).line)
      reject(line, messages.keywordAsName(text));
    if (text === '[' && this.peek(1).text === ']') reject(line, messages.bracketsBeforeName());
    if (kind === 'number' && /[a-z_]/i.test(text)) reject(line, messages.nameStartsWithDigit(text));
    return reject(this.peek(-1).line, messages.expectedName(this.peek(-1).text));
  }

  expectTemplateEnd(): void {
    if (this.isAt('>>')) {
      this.token = { ...this.token, text: '>' };
    } else {
      this.expect('>');
    }
  }

  rejectIfUnsupported(): void {
    const { text, line } = this.token;
    if (UNSUPPORTED_WORDS.has(text) || text === '...') rejectUnsupported(line, `\`${text}\``);
  }

  rejectUnexpected(): never {
    this.rejectIfUnsupported();
    const { kind, text, line } = this.token;
    if (kind === 'end') reject(line, messages.unexpectedEnd());
    const isClosingBracket = text === ')' || text === ']' || text === '}';
    return reject(line, isClosingBracket ? messages.extraBracket(text) : messages.unexpected(text));
  }

  /** Runs `inspect`, then returns the cursor to where it was. */
  lookAhead<Result>(inspect: () => Result): Result {
    const { index, token } = this;
    const result = inspect();
    this.index = index;
    this.token = token;
    return result;
  }

  /** Returns the offset after the bracket that closes the one at `offset`, if one does. */
  findGroupEnd(offset: number): number | undefined {
    const opening = this.peek(offset).text;
    const closing = CLOSING_BRACKETS[opening];
    for (let index = this.index + offset, depth = 0; index < this.tokens.length; index++) {
      const { text } = this.tokens[index];
      if (text === opening) depth++;
      else if (text === closing && --depth === 0) return index + 1 - this.index;
    }
    return undefined;
  }

  /** Moves to the token at `offset` without parsing. */
  skip(offset: number): void {
    this.index += offset;
    this.token = this.peek(0);
  }

  /** Runs `parse` on the `{…}` at the cursor: at once, or at the end of the enclosing class. */
  parseWhenClassIsComplete(parse: () => void): void {
    const { index, deferredParses } = this;
    const length = deferredParses && this.isAt('{') && this.findGroupEnd(0);
    if (!length) return parse();
    this.skip(length);
    // These include the parameters of a member template.
    const memberScopes = this.scopes.slice();
    deferredParses.push(() =>
      this.lookAhead(() => {
        const { scopes } = this;
        this.scopes = memberScopes;
        this.skip(index - this.index);
        parse();
        this.scopes = scopes;
      })
    );
  }

  /** Look-ahead reads a name several times, which would be exponential in nested templates. */
  memoizeTemplateArguments(this: Parser, parse: (parser: Parser) => TemplateArgumentNode[]) {
    const startIndex = this.index;
    const [templateArguments, end] = this.parsedArguments.get(startIndex) ?? [
      parse(this),
      { index: this.index, token: this.token },
    ];
    this.parsedArguments.set(startIndex, [templateArguments, end]);
    this.index = end.index;
    this.token = end.token;
    return templateArguments;
  }

  /** Parses `item (, item)*` up to the bracket that matches `opening`. */
  parseList<Item>(opening: Token, parseItem: () => Item): Item[] {
    const items: Item[] = [];
    const closing = CLOSING_BRACKETS[opening.text];
    if (!this.isAt(closing)) {
      do items.push(parseItem());
      while (this.accept(',') && !(closing === '}' && this.isAt('}')));
    }
    this.expectClosing(opening);
    return items;
  }

  /** Counts one level of tree depth until the enclosing `parseNested` returns. */
  deepen(levelCount = 1): void {
    this.nestingDepth += levelCount;
    if (this.nestingDepth > MAX_NESTING_DEPTH) reject(this.token.line, messages.tooDeep());
  }

  parseNested<Result>(this: Parser, parse: (parser: Parser) => Result, levelCount = 1): Result {
    const depth = this.nestingDepth;
    this.deepen(levelCount);
    const result = parse(this);
    this.nestingDepth = depth;
    return result;
  }

  parseInScope<Result>(parse: () => Result): Result {
    this.scopes.push(new Map());
    const result = parse();
    this.scopes.pop();
    return result;
  }

  declareName(name: string, kind: NameKind): void {
    this.scopes[this.scopes.length - 1].set(name, kind);
    if (kind === 'type') this.typeNames.add(name);
    if (kind === 'template' || kind === 'typeTemplate') this.templateKinds.set(name, kind);
  }

  /** True when the innermost scope has a variable or function called `name`. */
  isValueInScope(name: string): boolean {
    return this.scopes[this.scopes.length - 1].get(name) === 'value';
  }

  findNameKind(name: string): NameKind | undefined {
    for (let index = this.scopes.length - 1; index >= 0; index--) {
      const kind = this.scopes[index].get(name);
      if (kind) return kind;
    }
    return this.typeNames.has(name) ? 'type' : this.templateKinds.get(name);
  }
}

/** The first parameter of the parser's functions. */
export type Parser = ParserState & ParserEntryPoints;
