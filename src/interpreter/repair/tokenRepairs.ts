/** The typing mistakes that beginners make, as edits of one or two tokens. */
import { messages } from '../diagnostics/catalogue';
import { findNearestName } from '../diagnostics/spelling';
import { KEYWORDS } from '../lexer/keywords';
import { getLibraryNameKind, listLibraryNames } from '../library/names';
import type { Token } from '../lexer/tokenize';
import { findOpeningIndex, listStatementTexts } from './brackets';
import { createRepair } from './repair';
import {
  endsLine,
  endsOperand,
  findEnclosingBracket,
  findHeaderWord,
  findStreamArrows,
  isInDeclaration,
  isInList,
  mayEndStatement,
  startsOperand,
  insertText,
  replaceToken,
  type RepairRule,
} from './site';

const OPERATOR_SPELLINGS = new Map(
  Object.entries({
    '=<': '<=',
    '=>': '>=',
    '<>': '!=',
    '===': '==',
    '!==': '!=',
    '<<<': '<<',
    '>>>': '>>',
  })
);
const TWO_CHARACTER_OPERATOR = /^([-+*/%<>=!]=|<<|>>|&&|\|\||\+\+|--|->|::)$/;
const FOREIGN_KEYWORDS = new Map(
  Object.entries({
    elif: 'else if',
    elseif: 'else if',
    elsif: 'else if',
    boolean: 'bool',
    '||': 'for',
  })
);
/** The words that decide how a statement is parsed. */
const SYNTAX_WORDS = [
  ...KEYWORDS.filter(keyword => !/^(and|or|not|xor|asm)$/.test(keyword)),
  ...listLibraryNames().filter(name => getLibraryNameKind(name)?.startsWith('type')),
];
const JOINED_WORDS =
  /^(int|long|char|bool|double|float|void|string|const|struct|return|case|else)(\w+)$/;
const MISTAKEN_SEPARATORS = new Map(
  Object.entries({ ',': [';'], '.': [';', ','], ':': [';'], ';': [',', ':'] })
);

/** `#define N 10;` and `#define N = 10` */
export const removeMacroPunctuation: RepairRule = ({ tokens, token: { text, definitionLine } }) => {
  if (!definitionLine || (text !== ';' && text !== '=')) return [];
  const apply = () =>
    tokens.filter(token => token.definitionLine !== definitionLine || token.text !== text);
  return [{ line: definitionLine, details: messages.punctuationInMacro(text), apply }];
};

/** `a => b` and `a > = b` */
export const respellOperator: RepairRule = ({ tokens, index, token, previous }) => {
  if (token.kind !== 'punctuation' || previous.kind !== 'punctuation') return [];
  const joined = previous.text + token.text;
  const text = OPERATOR_SPELLINGS.get(joined) ?? joined;
  if (!TWO_CHARACTER_OPERATOR.test(text)) return [];
  let details = messages.wrongSpelling(joined, text);
  if (text === joined) details = messages.splitOperator(text);
  if (/^=[<>]$/.test(joined)) details = messages.reversedComparison(token.text);
  return [createRepair(tokens, { index: index - 1, deleteCount: 2, text }, details)];
};

/** `whlie`, `For` and `elif` */
export const respellKeyword: RepairRule = site => {
  const { kind, text } = site.token;
  const keyword =
    FOREIGN_KEYWORDS.get(text) ?? (kind === 'identifier' && findNearestName(text, SYNTAX_WORDS));
  // The lexer has turned `or` into `||`.
  return keyword
    ? [replaceToken(site, keyword, messages.wrongSpelling(text === '||' ? 'or' : text, keyword))]
    : [];
};

/** `intmain` and `longlong` */
export const splitWord: RepairRule = site => {
  const { kind, text } = site.token;
  if (kind !== 'identifier' || !JOINED_WORDS.test(text)) return [];
  const words = text.replace(JOINED_WORDS, '$1 $2');
  return [replaceToken(site, words, messages.missingSpace(text, words))];
};

/** `else (x > 0)` */
export const insertIfAfterElse: RepairRule = site =>
  site.previous.text === 'else' && site.token.text === '('
    ? [insertText(site, 'if', messages.elseWithCondition())]
    : [];

/** `int main {` */
export const insertEmptyParentheses: RepairRule = site =>
  site.previous.kind === 'identifier' && site.token.text === '{'
    ? [insertText(site, '()', messages.missingEmptyParentheses(site.previous.text))]
    : [];

export const insertLineEndSemicolon: RepairRule = site => {
  const { tokens, index, previous } = site;
  if (!endsLine(site) || !mayEndStatement(site)) return [];
  const head =
    previous.text === '}' ? listStatementTexts(tokens, findOpeningIndex(tokens, index - 1)) : [];
  const endsType = head.some(text => /^(struct|class|enum)$/.test(text));
  return [
    insertText(
      site,
      ';',
      endsType ? messages.missingSemicolonAfterType() : messages.missingSemicolon()
    ),
  ];
};

export const insertInnerSemicolon: RepairRule = site => {
  const { token, previous } = site;
  const startsStatement =
    token.kind === 'identifier' || token.kind === 'keyword' || token.text === '}';
  if (endsLine(site) || !startsStatement || !endsOperand(previous) || !mayEndStatement(site))
    return [];
  return [insertText(site, ';', messages.missingSemicolonAfter(previous.text))];
};

/** `int total 0;` and `total total + 1;` */
export const insertAssignment: RepairRule = site => {
  const { tokens, index, token, previous } = site;
  const isDeclarator = token.kind === 'identifier' && /^[,;=]$/.test(tokens[index + 1]?.text);
  const followsTarget = previous.kind === 'identifier' || previous.text === ']';
  if (
    !followsTarget ||
    token.kind === 'punctuation' ||
    findEnclosingBracket(site) !== '{' ||
    endsLine(site) ||
    findStreamArrows(site)
  )
    return [];
  const texts = listStatementTexts(tokens, index);
  const hasAssignment = texts.lastIndexOf('=') > texts.lastIndexOf(',');
  return hasAssignment || (isDeclarator && isInDeclaration(site))
    ? []
    : [insertText(site, '=', messages.expectedToken('=', previous.text))];
};

/** `cout << a b` */
export const insertArrows: RepairRule = site => {
  const { token, previous } = site;
  const arrows = endsOperand(previous) && startsOperand(token) && findStreamArrows(site);
  if (!arrows || /^(cin|cout|\{)$/.test(token.text)) return [];
  return [insertText(site, arrows, messages.missingArrows(arrows, previous.text, token.text))];
};

/** `cout << Hello world;` */
export const quoteWords: RepairRule = ({ tokens, index, previous }) => {
  let end = index;
  while (tokens[end]?.line === previous.line && !/^(<<|;|\}|["'].*)$/.test(tokens[end].text)) end++;
  const startsWithWords =
    end > index + 1 && tokens[index].kind === 'identifier' && /^[\w!]/.test(tokens[index + 1].text);
  if (previous.text !== '<<' || !startsWithWords) return [];
  return [
    createRepair(
      tokens,
      { index, deleteCount: end - index, text: '""' },
      messages.wordsWithoutQuotes()
    ),
  ];
};

/** `int a b;` */
export const insertComma: RepairRule = site => {
  const { token, previous } = site;
  if (!endsOperand(previous) || !startsOperand(token) || token.text === '(') return [];
  if (!isInList(site) && !isInDeclaration(site)) return [];
  const mayBeOneName = previous.kind === 'identifier' && token.kind === 'identifier';
  return [insertText(site, ',', messages.missingComma(previous.text, token.text, mayBeOneName))];
};

/** `scanf("%d" &a)` */
export const insertCommaAfterText: RepairRule = site =>
  site.previous.kind === 'string' && site.token.text === '&' ? insertComma(site) : [];

/** `return 0:` and `f(a; b)` */
export const replaceSeparator: RepairRule = site => {
  const { tokens, index, token, previous } = site;
  const isPlausible = (text: string) => {
    if (text === ',') return isInList(site) || (token.text === '.' && isInDeclaration(site));
    if (text === ':')
      return /^(case|default|public|private|protected)$/.test(listStatementTexts(tokens, index)[0]);
    const next: Token | undefined = tokens[index + 1];
    return (
      mayEndStatement(site) &&
      (next?.line !== token.line || /^(identifier|keyword)$/.test(next.kind))
    );
  };
  return (MISTAKEN_SEPARATORS.get(token.text) ?? [])
    .filter(isPlausible)
    .map(text => replaceToken(site, text, messages.wrongToken(token.text, text, previous.text)));
};

/** `int a, b,` at the end of a line */
export const replaceLineEndSeparator: RepairRule = site => {
  const { tokens, index, token } = site;
  return token.text !== ';' && tokens[index + 1]?.line !== token.line ? replaceSeparator(site) : [];
};

/** `f(1. 2)`, where the `.` has joined the number */
export const replaceDecimalPoint: RepairRule = site => {
  const digits = /^(\d+)\.$/.exec(site.token.text)?.[1];
  if (!digits) return [];
  const isLast = site.tokens[site.index + 1]?.line !== site.token.line;
  const separators = isInList(site) || (isInDeclaration(site) && !isLast) ? [',', ';'] : [';'];
  return separators.map(text =>
    replaceToken(site, digits + text, messages.wrongToken('.', text, digits))
  );
};

/** `f(a, )` and `}; else` */
export const removeSeparator: RepairRule = site =>
  MISTAKEN_SEPARATORS.has(site.token.text) &&
  (endsOperand(site.previous) || site.previous.text === 'else')
    ? [replaceToken(site, '', messages.extraToken(site.token.text, site.previous.text))]
    : [];

/** `for (…); {` and `int main(); {` */
export const removeSemicolonAfterHeader: RepairRule = site => {
  const { tokens, index, token } = site;
  if (token.text !== ';') return [];
  const keyword = findHeaderWord(site);
  const isHeader = /^(if|for|while|switch)$/.test(keyword) || tokens[index + 1]?.text === '{';
  return keyword && isHeader
    ? [replaceToken(site, '', messages.semicolonAfterHeader(keyword))]
    : [];
};

/** A remark in Chinese, or one that starts with `/` or `#`, where a statement may start */
export const removeRemark: RepairRule = ({ tokens, index, token, previous }) => {
  if (!/^[;{}]$/.test(previous.text) || !/^([/#]$|[^ -~])/.test(token.text)) return [];
  let end = index;
  while (tokens[end]?.line === token.line) end++;
  if (/^[;{}]$/.test(tokens[end - 1].text)) return [];
  return [
    createRepair(
      tokens,
      { index, deleteCount: end - index, text: '' },
      messages.textOutsideComment()
    ),
  ];
};
