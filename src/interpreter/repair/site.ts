import type { Message } from '../diagnostics/programError';
import type { Token } from '../lexer/tokenize';
import { findEnclosingIndex, findOpeningIndex, listStatementTexts } from './brackets';
import { createRepair, type Repair } from './repair';

/** One position in the program, between `previous` and `token`. */
export type Site = {
  tokens: Token[];
  index: number;
  token: Token;
  previous: Token;
  missingBrackets: string[];
};

export type RepairRule = (site: Site) => Repair[];

const DECLARATION_START = /^(int|long|short|unsigned|char|bool|double|float|const|vector)$/;

export function insertText({ tokens, index }: Site, text: string, details: Message): Repair {
  return createRepair(tokens, { index, deleteCount: 0, text }, details);
}

export function replaceToken({ tokens, index }: Site, text: string, details: Message): Repair {
  return createRepair(tokens, { index, deleteCount: 1, text }, details);
}

export function endsOperand({ kind, text }: Token): boolean {
  return (
    (kind !== 'punctuation' && kind !== 'keyword') || /^([)\]}]|\+\+|--|true|false)$/.test(text)
  );
}

export function startsOperand({ kind, text }: Token): boolean {
  return kind !== 'punctuation' || /^([(&{]|\+\+|--)$/.test(text);
}

export function endsLine({ token, previous }: Site): boolean {
  return token.line !== previous.line || token.kind === 'end';
}

/** Returns the word before the `(…)` that ends at the site, such as `if` or a function's name. */
export function findHeaderWord({ tokens, index, previous }: Site): string {
  return (previous.text === ')' && tokens[findOpeningIndex(tokens, index - 1) - 1]?.text) || '';
}

/** Returns the innermost open bracket. The top level counts as a block. */
export function findEnclosingBracket({ tokens, index }: Site): string {
  return tokens[findEnclosingIndex(tokens, index)]?.text ?? '{';
}

/** A `;` straight after `if (…)`, or inside its brackets, compiles but is never what was meant. */
export function mayEndStatement(site: Site): boolean {
  const { tokens, index, previous } = site;
  if (/^(if|for|switch)$/.test(findHeaderWord(site)) || /^([;{,]|else)$/.test(previous.text))
    return false;
  return (
    findEnclosingBracket(site) === '{' ||
    tokens[findEnclosingIndex(tokens, index) - 1]?.text === 'for'
  );
}

/** True among arguments, parameters or the values of a braced list. */
export function isInList({ tokens, index }: Site): boolean {
  const openingIndex = findEnclosingIndex(tokens, index);
  const head: Token | undefined = tokens[openingIndex - 1];
  if (tokens[openingIndex]?.text === '(') return head?.kind === 'identifier' || head?.text === '>';
  if (tokens[openingIndex]?.text !== '{' || !head) return false;
  return /^[=,(:{]$/.test(head.text) && tokens[openingIndex + 1].kind !== 'keyword';
}

/** True in `int a, b`, outside any brackets. */
export function isInDeclaration({ tokens, index }: Site): boolean {
  const texts = listStatementTexts(tokens, index);
  const start = index - texts.length;
  const startsWithType =
    DECLARATION_START.test(texts[0]) ||
    (tokens[start + 1]?.kind === 'identifier' && tokens[start].kind === 'identifier');
  return texts.length > 1 && startsWithType && findEnclosingIndex(tokens, index) < start;
}

/** Returns the arrows of the `cin` or `cout` that the site continues, outside any brackets. */
export function findStreamArrows({ tokens, index }: Site): string | undefined {
  const texts = listStatementTexts(tokens, index).reverse();
  const distance = texts.findIndex(text => text === 'cin' || text === 'cout');
  if (distance < 0 || findEnclosingIndex(tokens, index) >= index - distance - 1) return undefined;
  return texts[distance] === 'cin' ? '>>' : '<<';
}
