/** Lists the repairs worth trying for an error, most likely first. */
import type { Token } from '../lexer/tokenize';
import {
  listClosingBraceRepairs,
  listOpeningBraceRepairs,
  measureIndentation,
} from './braceRepairs';
import * as bracketRules from './bracketRepairs';
import { findUnclosedIndex, listMissingBrackets } from './brackets';
import type { Repair } from './repair';
import type { Site } from './site';
import * as rules from './tokenRepairs';

/** How many tokens before the error a mistake is looked for. */
const WINDOW_LENGTH = 30;
const MAX_LINE_LENGTH = 60;
/** A `;` after a header shows only after the body, so it is looked for further back. */
const HEADER_WINDOW_LENGTH = 600;

const SYNTAX_RULES = [
  rules.removeMacroPunctuation,
  rules.respellOperator,
  bracketRules.removeRepetition,
  rules.insertIfAfterElse,
  bracketRules.replaceBracket,
  bracketRules.removeClosingBracket,
  bracketRules.insertBracket,
  bracketRules.removeOpeningBracket,
  rules.replaceDecimalPoint,
  rules.insertLineEndSemicolon,
  rules.splitWord,
  rules.respellKeyword,
  rules.insertEmptyParentheses,
  rules.insertArrows,
  rules.removeRemark,
  rules.removeSeparator,
  rules.replaceSeparator,
  rules.insertAssignment,
  rules.insertComma,
  rules.insertInnerSemicolon,
  rules.quoteWords,
];

/** The mistakes that leave a program well formed, but with another meaning. */
const TYPE_ERROR_RULES = [
  rules.removeMacroPunctuation,
  rules.insertLineEndSemicolon,
  rules.replaceLineEndSeparator,
  rules.splitWord,
  rules.insertCommaAfterText,
];

/** Returns the sites from `lastIndex` back over `length` tokens. */
function listSites(
  tokens: Token[],
  lastIndex: number,
  length: number,
  missingBrackets: string[]
): Site[] {
  const sites: Site[] = [];
  const boundary: Token = {
    kind: 'end',
    text: '',
    line: 0,
    isLineStart: true,
    hasLeadingSpace: true,
  };
  for (
    let index = Math.min(lastIndex, tokens.length);
    index >= Math.max(lastIndex - length, 0);
    index--
  ) {
    const previous = tokens[index - 1] ?? { ...boundary, text: ';' };
    const token = tokens[index] ?? boundary;
    sites.push({ tokens, index, token, previous, missingBrackets });
  }
  return sites;
}

/** Returns the sites from the end of `line` back to the last token of the line before. */
function listLineSites(tokens: Token[], line: number, missingBrackets: string[]): Site[] {
  const firstIndex = tokens.findIndex(token => token.line === line);
  if (firstIndex < 0) return [];
  let lastIndex = firstIndex;
  while (tokens[lastIndex]?.line === line) lastIndex++;
  return listSites(
    tokens,
    lastIndex,
    Math.min(lastIndex - firstIndex + 1, MAX_LINE_LENGTH),
    missingBrackets
  );
}

/** After `int main( {` the parser goes on for a while, so the line of the `(` is tried first. */
function listUnclosedLineRepairs(tokens: Token[], missingBrackets: string[]): Repair[] {
  const sites = listLineSites(tokens, tokens[findUnclosedIndex(tokens)]?.line, missingBrackets);
  return [
    bracketRules.removeRepetition,
    bracketRules.replaceBracket,
    bracketRules.insertBracket,
  ].flatMap(rule => sites.flatMap(rule));
}

function listHeaderRepairs(tokens: Token[], lastIndex: number): Repair[] {
  return listSites(tokens, lastIndex, HEADER_WINDOW_LENGTH, []).flatMap(
    rules.removeSemicolonAfterHeader
  );
}

function listBraceRepairs(tokens: Token[], missingBrackets: string[], source: string): Repair[] {
  if (missingBrackets.includes('}'))
    return listClosingBraceRepairs(tokens, measureIndentation(source));
  return missingBrackets.includes('{')
    ? listOpeningBraceRepairs(tokens, measureIndentation(source))
    : [];
}

/** `stopIndex` is the index of the token at which the parser stopped. */
export function listSyntaxRepairs(tokens: Token[], stopIndex: number, source: string): Repair[] {
  const missingBrackets = listMissingBrackets(tokens);
  // The parser may have looked one token ahead.
  const sites = listSites(tokens, stopIndex + 1, WINDOW_LENGTH, missingBrackets);
  return [
    ...listBraceRepairs(tokens, missingBrackets, source),
    ...listUnclosedLineRepairs(tokens, missingBrackets),
    ...listHeaderRepairs(tokens, stopIndex),
    ...SYNTAX_RULES.flatMap(rule => sites.flatMap(rule)),
  ];
}

export function listTypeErrorRepairs(tokens: Token[], line: number): Repair[] {
  const sites = listLineSites(tokens, line, []);
  return [
    ...listHeaderRepairs(tokens, sites[0]?.index ?? 0),
    ...TYPE_ERROR_RULES.flatMap(rule => sites.flatMap(rule)),
  ];
}
