/** Bracket matching on tokens that may not be balanced. */
import type { Token } from '../lexer/tokenize';

/** Maps each bracket to the other one of its pair. */
export const PARTNERS: ReadonlyMap<string, string> = new Map(
  Object.entries({ '(': ')', '[': ']', '{': '}', ')': '(', ']': '[', '}': '{' })
);

export function isOpeningBracket(text: string): boolean {
  return text === '(' || text === '[' || text === '{';
}

/** Returns the brackets that occur less often than their partners. */
export function listMissingBrackets(tokens: Token[]): string[] {
  const counts = new Map<string, number>();
  for (const { text } of tokens)
    if (PARTNERS.has(text)) counts.set(text, (counts.get(text) ?? 0) + 1);
  return [...PARTNERS]
    .filter(([bracket, partner]) => (counts.get(bracket) ?? 0) < (counts.get(partner) ?? 0))
    .map(([bracket]) => bracket);
}

/** Returns the index of the bracket that the one at `closingIndex` closes, or -1. */
export function findOpeningIndex(tokens: Token[], closingIndex: number): number {
  const closing = tokens[closingIndex].text;
  const opening = PARTNERS.get(closing);
  for (let index = closingIndex, depth = 0; index >= 0; index--) {
    if (tokens[index].text === closing) depth++;
    else if (tokens[index].text === opening && --depth === 0) return index;
  }
  return -1;
}

/** Returns the texts from the last `;`, `{` or `}` up to `index`, which is excluded. */
export function listStatementTexts(tokens: Token[], index: number): string[] {
  let start = index;
  while (start > 0 && !/^[;{}]$/.test(tokens[start - 1].text)) start--;
  return tokens.slice(start, Math.max(index, 0)).map(token => token.text);
}

/** Returns the index of the innermost bracket that is open at `index`, or -1. */
export function findEnclosingIndex(tokens: Token[], index: number): number {
  for (let cursor = index - 1; cursor >= 0; cursor--) {
    const { text } = tokens[cursor];
    if (PARTNERS.has(text)) {
      if (isOpeningBracket(text)) return cursor;
      cursor = findOpeningIndex(tokens, cursor);
    }
  }
  return -1;
}

/** Returns the index of the first `(` or `[` that is never closed, or -1. */
export function findUnclosedIndex(tokens: Token[]): number {
  const openIndices: number[] = [];
  tokens.forEach(({ text }, index) => {
    if (text === '(' || text === '[') openIndices.push(index);
    if (text === ')' || text === ']') openIndices.pop();
  });
  return openIndices[0] ?? -1;
}
