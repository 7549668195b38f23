/** Parses a printf format once, for both the type checker and `formatPrintf`. */
import {
  getConversionRadix,
  getIntegerType,
  LENGTH_MODIFIER_PATTERN,
  type FormatArgumentType,
} from './formatArguments';

export type PrintfDirective = {
  /** The directive as written, such as `%-5lld`. */
  text: string;
  conversion: string;
  argumentType: FormatArgumentType;
  radix: number;
  isLeftAligned: boolean;
  isZeroPadded: boolean;
  isAlternateForm: boolean;
  /** What precedes a non-negative signed number: `+`, a space or nothing. */
  positiveSign: string;
  /** `*` takes the value from an `int` argument. */
  width: number | '*';
  /** -1 when absent. */
  precision: number | '*';
};

export type PrintfFormat = {
  /** Literal byte strings and directives, in order. */
  parts: (string | PrintfDirective)[];
  /** One entry per argument that the format consumes, `*` included. */
  arguments: { directiveText: string; type: FormatArgumentType; precision?: number | '*' }[];
  /** Directives with an unknown conversion, which print as written, as in glibc. */
  invalidDirectives: string[];
};

// directive: '%' flags width? ('.' precision?)? length-modifier? conversion
const DIRECTIVE_PATTERN = `%([-+ #0'I]*)(\\*|\\d*)(\\.(?:\\*|\\d*))?(${LENGTH_MODIFIER_PATTERN}|)([^]?)`;

export function parsePrintfFormat(format: string): PrintfFormat {
  const parsed: PrintfFormat = { parts: [], arguments: [], invalidDirectives: [] };
  const pattern = new RegExp(DIRECTIVE_PATTERN, 'g');
  let literalStart = 0;
  for (let match = pattern.exec(format); match; match = pattern.exec(format)) {
    if (match.index > literalStart) parsed.parts.push(format.slice(literalStart, match.index));
    literalStart = pattern.lastIndex;
    appendDirective(parsed, match);
  }
  if (literalStart < format.length) parsed.parts.push(format.slice(literalStart));
  return parsed;
}

function appendDirective(parsed: PrintfFormat, match: RegExpExecArray): void {
  const [text, flags, width, precision, lengthModifier, conversion] = match;
  if (conversion === '%') {
    parsed.parts.push('%');
    return;
  }
  const argumentType = getArgumentType(conversion, lengthModifier);
  if (!argumentType) {
    parsed.invalidDirectives.push(text);
    // glibc prints nothing for a directive that the end of the format cuts off.
    if (conversion !== '') parsed.parts.push(text);
    return;
  }

  const directive: PrintfDirective = {
    text,
    conversion,
    argumentType,
    radix: getConversionRadix(conversion),
    isLeftAligned: flags.includes('-'),
    isZeroPadded: flags.includes('0'),
    isAlternateForm: flags.includes('#'),
    positiveSign: ['+', ' '].find(sign => flags.includes(sign)) ?? '',
    width: parseCount(width),
    precision: precision ? parseCount(precision.slice(1)) : -1,
  };
  parsed.parts.push(directive);
  for (const count of [directive.width, directive.precision]) {
    if (count === '*')
      parsed.arguments.push({ directiveText: text, type: getIntegerType('d', '') });
  }
  parsed.arguments.push({
    directiveText: text,
    type: argumentType,
    precision: directive.precision,
  });
}

function parseCount(text: string): number | '*' {
  return text === '*' ? text : Number(text);
}

function getArgumentType(conversion: string, lengthModifier: string): FormatArgumentType | null {
  if (/[diuoxX]/.test(conversion)) return getIntegerType(conversion, lengthModifier);
  if (/[fFeEgG]/.test(conversion)) {
    return {
      kind: 'float',
      bitCount: lengthModifier === 'L' || lengthModifier === 'll' ? 128 : 64,
    };
  }
  if (conversion === 'c') return { kind: 'char' };
  if (conversion === 's') return { kind: 'string' };
  return conversion === 'p' ? { kind: 'pointer' } : null;
}
