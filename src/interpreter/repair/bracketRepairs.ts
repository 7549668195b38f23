/** Edits of one bracket. Each applies only when the program's brackets of that kind are unbalanced. */
import { messages } from '../diagnostics/catalogue';
import { findEnclosingIndex, isOpeningBracket, listMissingBrackets, PARTNERS } from './brackets';
import { endsLine, insertText, replaceToken, type RepairRule, type Site } from './site';

/** A block's brace fits almost anywhere, so only indentation or its own line can place it. */
function isMissingOnLine({ tokens, previous }: Site, brace: string): boolean {
  return listMissingBrackets(tokens.filter(token => token.line === previous.line)).includes(brace);
}

function mayInsertBracket(site: Site, bracket: string): boolean {
  const { tokens, index, token, previous } = site;
  if (bracket === '}') return !/^[;{]$/.test(previous.text) && isMissingOnLine(site, '}');
  const followsStatement = /^[;{}]$/.test(previous.text);
  if (bracket !== '{') return !followsStatement || !endsLine(site);
  if (/^[=,(]$/.test(previous.text)) return true;
  if (followsStatement || token.text === '{') return false;
  const followsFunctionHeader = previous.text === ')' && findEnclosingIndex(tokens, index) < 0;
  return followsFunctionHeader || isMissingOnLine(site, '{');
}

/** `a[i)` */
export const replaceBracket: RepairRule = site => {
  const { token, previous, missingBrackets } = site;
  if (!missingBrackets.includes(PARTNERS.get(token.text) ?? '')) return [];
  return missingBrackets
    .filter(bracket => isOpeningBracket(bracket) === isOpeningBracket(token.text))
    .map(bracket =>
      replaceToken(site, bracket, messages.wrongToken(token.text, bracket, previous.text))
    );
};

export const insertBracket: RepairRule = site =>
  site.missingBrackets
    .filter(bracket => mayInsertBracket(site, bracket))
    .map(bracket =>
      insertText(site, bracket, messages.missingBracket(bracket, site.previous.text))
    );

const removeBracket: RepairRule = site => {
  const { text } = site.token;
  const partner = PARTNERS.get(text);
  const isSurplus = partner && site.missingBrackets.includes(partner);
  return isSurplus ? [replaceToken(site, '', messages.unmatchedBracket(text, partner))] : [];
};

/** Nothing shows where the partner of a surplus `)` belongs, so the message names the `)` itself. */
export const removeClosingBracket: RepairRule = site =>
  isOpeningBracket(site.token.text) ? [] : removeBracket(site);

export const removeOpeningBracket: RepairRule = site =>
  site.token.text === '(' || site.token.text === '[' ? removeBracket(site) : [];

/** `((a)` and `int int a` */
export const removeRepetition: RepairRule = site => {
  const { kind, text } = site.token;
  // `1 1` and `a << << b` more often lack something in between.
  if (
    text !== site.previous.text ||
    endsLine(site) ||
    kind === 'number' ||
    /^(<<|>>|,)$/.test(text)
  )
    return [];
  const partner = PARTNERS.get(text);
  return partner ? removeBracket(site) : [replaceToken(site, '', messages.repeatedToken(text))];
};
