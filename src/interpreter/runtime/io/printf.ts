import { formatMagnitude, hasMinusSign, type FloatNotation } from './floatFormat';
import { convertInteger, type IntegerValue } from './integers';
import { createPadding, padField } from './padding';
import type { PrintfDirective, PrintfFormat } from './printfFormat';

/** A byte string for `%s`, a numeric address for `%p`, otherwise the numeric value. */
export type PrintfArgument = number | bigint | boolean | string;

/**
 * Returns the byte string that printf writes. A missing or mismatched argument is undefined
 * behaviour in C; here it is converted to the directive's type, or counts as zero.
 */
export function formatPrintf(format: PrintfFormat, values: readonly PrintfArgument[]): string {
  const parts = format.parts;
  let bytes = '';
  let valueIndex = 0;
  for (let partIndex = 0; partIndex < parts.length; partIndex++) {
    const part = parts[partIndex];
    if (typeof part === 'string') {
      bytes += part;
      continue;
    }
    const width = part.width === '*' ? Number(values[valueIndex++]) | 0 : part.width;
    const precision = part.precision === '*' ? Number(values[valueIndex++]) | 0 : part.precision;
    bytes += formatDirective(part, values[valueIndex++] ?? 0, width, precision);
  }
  return bytes;
}

function formatDirective(
  directive: PrintfDirective,
  value: PrintfArgument,
  width: number,
  precision: number
): string {
  const type = directive.argumentType;
  switch (type.kind) {
    case 'integer': {
      const integer = convertInteger(convertToInteger(value), type.bitCount, type.isSigned);
      // Fast path: `%d` and `%lld` need no padding, sign or prefix.
      const isPlain = directive.radix === 10 && width === 0 && precision < 0;
      if (isPlain && directive.positiveSign === '') return '' + integer;
      return formatInteger(directive, integer, type.isSigned, width, precision);
    }
    case 'float':
      return formatFloat(directive, Number(value), width, precision);
    case 'char': {
      const code = Number(convertInteger(convertToInteger(value), 8, false));
      return padDirective(directive, '', String.fromCharCode(code), width, false);
    }
    case 'string': {
      const bytes = precision < 0 ? String(value) : String(value).slice(0, precision);
      return padDirective(directive, '', bytes, width, false);
    }
    case 'pointer': {
      const address = convertToInteger(value);
      const text = address === 0 ? '(nil)' : '0x' + address.toString(16);
      return padDirective(directive, '', text, width, false);
    }
  }
}

function convertToInteger(value: PrintfArgument): IntegerValue {
  if (typeof value === 'bigint' || (typeof value === 'number' && value % 1 === 0)) return value;
  return Number(value) | 0;
}

function formatInteger(
  directive: PrintfDirective,
  value: IntegerValue,
  isSigned: boolean,
  width: number,
  precision: number
): string {
  const { radix, isAlternateForm } = directive;
  let digits = precision === 0 && value === 0 ? '' : (value < 0 ? -value : value).toString(radix);
  digits = createPadding('0', precision - digits.length) + digits;
  if (isAlternateForm && radix === 8 && digits[0] !== '0') digits = '0' + digits;
  if (directive.conversion === 'X') digits = digits.toUpperCase();

  let prefix = '';
  if (isSigned) prefix = value < 0 ? '-' : directive.positiveSign;
  else if (isAlternateForm && radix === 16 && value !== 0) prefix = '0' + directive.conversion;
  return padDirective(directive, prefix, digits, width, precision < 0);
}

function formatFloat(
  directive: PrintfDirective,
  value: number,
  width: number,
  precision: number
): string {
  const notation = directive.conversion.toLowerCase() as FloatNotation;
  const digitCount = precision < 0 ? 6 : precision;
  const magnitude = formatMagnitude(value, notation, digitCount, directive.isAlternateForm);
  return padDirective(
    directive,
    hasMinusSign(value) ? '-' : directive.positiveSign,
    notation === directive.conversion ? magnitude : magnitude.toUpperCase(),
    width,
    Number.isFinite(value)
  );
}

/** A negative `width`, which only `*` can supply, aligns left. */
function padDirective(
  directive: PrintfDirective,
  prefix: string,
  body: string,
  width: number,
  allowsZeroPadding: boolean
): string {
  if (width === 0) return prefix + body;
  if (width < 0 || directive.isLeftAligned) {
    return padField(prefix, body, Math.abs(width), ' ', 'left');
  }
  return allowsZeroPadding && directive.isZeroPadded
    ? padField(prefix, body, width, '0', 'internal')
    : padField(prefix, body, width, ' ', 'right');
}
