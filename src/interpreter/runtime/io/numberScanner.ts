/** Consumes numbers from an InputBuffer, for both `>>` and scanf. */
import type { InputBuffer } from './inputBuffer';
import { normalizeInteger, type IntegerValue } from './integers';

/** The radix of `%i`: a `0x` prefix selects 16, a leading zero 8, anything else 10. */
export const DETECT_RADIX = 0;

const PLUS = 43;
const MINUS = 45;
const ZERO = 48;
/** Past every 64-bit limit. Larger magnitudes saturate here, which keeps scanning linear. */
const SATURATED_MAGNITUDE = 1n << 65n;

/**
 * Consumes a sign and digits within `maxLength` bytes. Returns undefined if there is no digit.
 * Decimal numbers below 2^53, which is nearly all input, take one pass without allocation.
 */
export function scanInteger(
  buffer: InputBuffer,
  radix: number,
  maxLength: number
): IntegerValue | undefined {
  const bytes = buffer.bytes;
  let position = buffer.position;
  const limit = position + maxLength < bytes.length ? position + maxLength : bytes.length;
  let code = bytes.charCodeAt(position);
  const isNegative = code === MINUS;
  if (isNegative || code === PLUS) code = bytes.charCodeAt(++position);

  const digitsStart = position;
  if (radix === 10) {
    let magnitude = 0;
    while (position < limit && code >= ZERO && code <= ZERO + 9) {
      magnitude = magnitude * 10 + (code - ZERO);
      code = bytes.charCodeAt(++position);
    }
    if (magnitude <= 9007199254740991) {
      buffer.position = position;
      if (position === digitsStart) return undefined;
      return isNegative ? 0 - magnitude : magnitude;
    }
  }

  buffer.position = digitsStart;
  const magnitude = scanMagnitude(buffer, radix, limit);
  return magnitude === undefined
    ? undefined
    : normalizeInteger(isNegative ? -magnitude : magnitude);
}

function scanMagnitude(buffer: InputBuffer, radix: number, limit: number): bigint | undefined {
  const { bytes, position: start } = buffer;
  let digitRadix = radix;
  if (radix === DETECT_RADIX) digitRadix = bytes[start] === '0' ? 8 : 10;
  const allowsPrefix = radix === 16 || radix === DETECT_RADIX;
  if (allowsPrefix && start + 2 <= limit && bytes.slice(start, start + 2).toLowerCase() === '0x') {
    digitRadix = 16;
    buffer.position += 2;
  }

  let magnitude = 0n;
  for (; buffer.position < limit; buffer.position++) {
    const digit = parseInt(bytes[buffer.position], digitRadix);
    if (Number.isNaN(digit)) break;
    if (magnitude < SATURATED_MAGNITUDE) magnitude = magnitude * BigInt(digitRadix) + BigInt(digit);
  }
  return buffer.position > start ? magnitude : undefined;
}

/**
 * Consumes and returns the longest prefix of a decimal floating-point number within `maxLength`
 * bytes. As in C++, the text may be incomplete: `-`, `.` or `1e+`.
 */
export function scanFloatText(buffer: InputBuffer, maxLength: number): string {
  const { bytes, position: start } = buffer;
  const integerStart = skipSign(bytes, start);
  let end = skipDigits(bytes, integerStart);
  let digitCount = end - integerStart;
  if (bytes[end] === '.') {
    end = skipDigits(bytes, end + 1);
    digitCount = end - integerStart - 1;
  }
  if (digitCount > 0 && (bytes[end] === 'e' || bytes[end] === 'E')) {
    end = skipDigits(bytes, skipSign(bytes, end + 1));
  }
  return buffer.readBytes(Math.min(end - start, maxLength));
}

function skipSign(bytes: string, position: number): number {
  const code = bytes.charCodeAt(position);
  return code === PLUS || code === MINUS ? position + 1 : position;
}

function skipDigits(bytes: string, position: number): number {
  let end = position;
  let code = bytes.charCodeAt(end);
  while (code >= ZERO && code <= ZERO + 9) code = bytes.charCodeAt(++end);
  return end;
}
