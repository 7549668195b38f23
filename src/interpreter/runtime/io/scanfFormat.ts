/** Parses a scanf format once, for both the type checker and `scanFormatted`. */
import {
  getConversionRadix,
  getIntegerType,
  LENGTH_MODIFIER_PATTERN,
  type FormatArgumentType,
} from './formatArguments';
import { isWhitespace } from './inputBuffer';
import { DETECT_RADIX } from './numberScanner';

export type ScanfConversion = {
  kind: 'conversion';
  conversion: string;
  argumentType: FormatArgumentType;
  radix: number;
  /** `%*d` reads a value without storing it. */
  isSuppressed: boolean;
  skipsWhitespace: boolean;
  maxLength: number;
  /** 32 for `%d` and 64 for `%lld`, which have a fast path, and otherwise 0. */
  plainBitCount: number;
  /** For `%[…]`: 1 at the index of each accepted byte. */
  scanset: Uint8Array | null;
};

export type ScanfDirective =
  | ScanfConversion
  | { kind: 'whitespace' }
  | { kind: 'literal'; code: number }
  | { kind: 'invalid' };

export type ScanfFormat = {
  directives: ScanfDirective[];
  /** One entry per pointer argument, with the type that it points to. */
  arguments: { directiveText: string; type: FormatArgumentType }[];
  /** Directives such as `%.2f`, at which scanning stops. */
  invalidDirectives: string[];
};

// directive: '%' '*'? width? length-modifier? (scanset | conversion) | any other byte
const DIRECTIVE_PATTERN = `%(\\*?)(\\d*)(${LENGTH_MODIFIER_PATTERN}|)(\\[\\^?\\]?[^\\]]*\\]|\\.\\d*[a-z]*|[^]?)|[^]`;

const PLAIN_BIT_COUNTS = new Map([
  ['%d', 32],
  ['%ld', 64],
  ['%lld', 64],
]);

export function parseScanfFormat(format: string): ScanfFormat {
  const parsed: ScanfFormat = { directives: [], arguments: [], invalidDirectives: [] };
  const pattern = new RegExp(DIRECTIVE_PATTERN, 'g');
  for (let match = pattern.exec(format); match; match = pattern.exec(format)) {
    const text = match[0];
    const code = text.charCodeAt(0);
    if (isWhitespace(code)) parsed.directives.push({ kind: 'whitespace' });
    else if (text[0] !== '%') parsed.directives.push({ kind: 'literal', code });
    else if (text === '%%')
      parsed.directives.push({ kind: 'whitespace' }, { kind: 'literal', code });
    else appendConversion(parsed, match);
  }
  return parsed;
}

function appendConversion(parsed: ScanfFormat, match: RegExpExecArray): void {
  const [text, suppression, width, lengthModifier, specifier] = match;
  const argumentType = getTargetType(specifier, lengthModifier);
  if (!argumentType) {
    parsed.invalidDirectives.push(text);
    parsed.directives.push({ kind: 'invalid' });
    return;
  }
  const conversion = specifier[0];
  const skipsWhitespace = !'c[n'.includes(conversion);
  const { directives } = parsed;
  while (skipsWhitespace && directives[directives.length - 1]?.kind === 'whitespace')
    directives.pop();
  directives.push({
    kind: 'conversion',
    conversion,
    argumentType,
    radix: conversion === 'i' ? DETECT_RADIX : getConversionRadix(conversion),
    isSuppressed: suppression !== '',
    skipsWhitespace,
    maxLength: Number(width) || (conversion === 'c' ? 1 : Infinity),
    plainBitCount: PLAIN_BIT_COUNTS.get(text) ?? 0,
    scanset: conversion === '[' ? parseScanset(specifier.slice(1, -1)) : null,
  });
  if (suppression === '') parsed.arguments.push({ directiveText: text, type: argumentType });
}

function getTargetType(specifier: string, lengthModifier: string): FormatArgumentType | null {
  if (/^[diuoxXn]$/.test(specifier)) return getIntegerType(specifier, lengthModifier);
  if (/^[fFeEgG]$/.test(specifier)) {
    if (lengthModifier === '') return { kind: 'float', bitCount: 32 };
    return { kind: 'float', bitCount: lengthModifier === 'l' ? 64 : 128 };
  }
  if (specifier === 'c') return { kind: 'char' };
  return /^(s$|\[.)/s.test(specifier) ? { kind: 'string' } : null;
}

// scanset: '^'? (byte '-' byte | byte)+
function parseScanset(members: string): Uint8Array {
  const isNegated = members[0] === '^';
  const scanset = new Uint8Array(256).fill(isNegated ? 1 : 0);
  for (let index = isNegated ? 1 : 0; index < members.length; index++) {
    const firstCode = members.charCodeAt(index);
    if (members[index + 1] === '-' && members.charCodeAt(index + 2) >= firstCode) index += 2;
    scanset.fill(isNegated ? 0 : 1, firstCode, members.charCodeAt(index) + 1);
  }
  return scanset;
}
