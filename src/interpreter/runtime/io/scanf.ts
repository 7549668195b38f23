import { EOF, type InputBuffer } from './inputBuffer';
import { convertInteger, findExceededLimit } from './integers';
import { scanFloatText, scanInteger } from './numberScanner';
import type { ScanfConversion, ScanfFormat } from './scanfFormat';

/**
 * A number already converted to the directive's type; a signed `char` for `%c`; a byte string for
 * `%s`, `%[…]` and `%c` with a width above 1.
 */
export type ScannedValue = number | bigint | string;

export type ScanResult = {
  /** The values for the leading pointer arguments. The remaining arguments stay unchanged. */
  values: ScannedValue[];
  /** What scanf returns: the count of stored conversions, or EOF if input ended before the first. */
  returnValue: number;
};

/** scanf on stdin's buffer, or sscanf on a buffer of its own. */
export function scanFormatted(buffer: InputBuffer, format: ScanfFormat): ScanResult {
  const directives = format.directives;
  const startPosition = buffer.settle().position;
  const values: ScannedValue[] = [];
  let storedCount = 0;
  for (let index = 0; index < directives.length; index++) {
    const directive = directives[index];
    if (directive.kind === 'invalid') break;
    if (directive.kind === 'whitespace') {
      buffer.skipWhitespace();
      continue;
    }
    const isConversion = directive.kind === 'conversion';
    if (isConversion && directive.conversion === 'n') {
      if (!directive.isSuppressed) values.push(buffer.position - startPosition);
      continue;
    }

    if (isConversion && directive.skipsWhitespace ? !buffer.skipWhitespace() : buffer.isAtEnd()) {
      if (isConversion) buffer.hasRunOut = true;
      return { values, returnValue: storedCount === 0 ? EOF : storedCount };
    }
    if (!isConversion) {
      if (buffer.peekByte() !== directive.code) break;
      buffer.position++;
      continue;
    }
    const value = scanConversion(buffer, directive);
    if (value === undefined) break;
    if (!directive.isSuppressed) {
      values.push(value);
      storedCount++;
    }
  }
  return { values, returnValue: storedCount };
}

/** Returns undefined if the input does not match `directive`. */
function scanConversion(buffer: InputBuffer, directive: ScanfConversion): ScannedValue | undefined {
  const { argumentType: type, maxLength } = directive;
  switch (type.kind) {
    case 'integer': {
      const value = scanInteger(buffer, directive.radix, maxLength);
      if (value === undefined) return undefined;
      // glibc clamps to 64 bits, then truncates to the target's width.
      const limit = typeof value === 'bigint' ? findExceededLimit(value, 64, type.isSigned) : value;
      return convertInteger(limit ?? value, type.bitCount, type.isSigned);
    }
    case 'float': {
      const value = parseFloat(scanFloatText(buffer, maxLength));
      if (Number.isNaN(value)) return undefined;
      return type.bitCount === 32 ? Math.fround(value) : value;
    }
    case 'char':
      return maxLength === 1 ? (buffer.readByte() << 24) >> 24 : buffer.readBytes(maxLength);
    default:
      return directive.scanset
        ? scanMembers(buffer, directive.scanset, maxLength)
        : buffer.readWord(maxLength);
  }
}

function scanMembers(
  buffer: InputBuffer,
  scanset: Uint8Array,
  maxLength: number
): string | undefined {
  const { bytes, position } = buffer;
  let length = 0;
  while (length < maxLength && scanset[bytes.charCodeAt(position + length)] === 1) length++;
  return length === 0 ? undefined : buffer.readBytes(length);
}
