/** Conversions between numbers and strings: `stoi`, `atof`, `strtol`, `to_string` and their kin. */
import type { CStrings } from './cstrings';
import { throwLibraryException } from './exceptions';
import { convertInteger } from './integerArithmetic';
import { formatPrintf, parsePrintfFormat, type IntegerValue } from './io';
import { findExceededLimit, normalizeInteger } from './io/integers';
import { locate } from './pointers';
import { NULL, type Pointer, type Value } from './storage';

type Scanned = { value: IntegerValue; length: number };

const FIXED_FORMAT = parsePrintfFormat('%f');
const FLOAT_PREFIX = /^[ \t-\r]*([+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?)/i;
const SMALL_DECIMAL = /^-?\d{1,9}$/;
const INTEGER_PREFIX = /^[ \t-\r]*([+-]?)(0x(?=[\da-f]))?/i;

/** Larger than any 64-bit value, so that further digits cannot matter. */
const SATURATION = 1n << 65n;

function scanInteger(text: string, requestedRadix: number): Scanned {
  if (requestedRadix === 10 && SMALL_DECIMAL.test(text))
    return { value: +text | 0, length: text.length };
  const [prefix = '', sign, hexPrefix] = INTEGER_PREFIX.exec(text) ?? [];
  const detectedRadix = hexPrefix ? 16 : text[prefix.length] === '0' ? 8 : 10;
  const radix = requestedRadix || detectedRadix;
  const start = prefix.length - (hexPrefix && radix !== 16 ? 2 : 0);
  let end = start;
  while (parseInt(text[end] ?? '', 36) < radix) end++;
  if (end === start) return { value: 0, length: 0 };
  let value: IntegerValue = parseInt(text.slice(start, end), radix);
  if (value > Number.MAX_SAFE_INTEGER) {
    let exact = 0n;
    for (let index = start; index < end && exact < SATURATION; index++)
      exact = exact * BigInt(radix) + BigInt(parseInt(text[index], 36));
    value = normalizeInteger(exact);
  }
  return { value: sign === '-' && value !== 0 ? -value : value, length: end };
}

/** A `radix` of undefined asks for a floating-point number. */
function scanNumber(text: string, radix: number | undefined): Scanned {
  if (radix !== undefined) return scanInteger(text, radix);
  const match = FLOAT_PREFIX.exec(text);
  return match ? { value: Number(match[1]), length: match[0].length } : { value: 0, length: 0 };
}

function clampToLong(value: IntegerValue, isSigned = true): IntegerValue {
  return findExceededLimit(value, 64, isSigned) ?? convertInteger(value, 64, isSigned);
}

function storeIfGiven(pointer: Pointer, value: Value, line: number): void {
  if (pointer !== NULL) pointer.storage[locate(pointer, 0, line)] = value;
}

export function createNumbers(cstrings: CStrings) {
  return {
    formatFixed: (value: number) => formatPrintf(FIXED_FORMAT, [value]),
    parseLong: (text: string, radix: number) => clampToLong(scanInteger(text, radix).value),
    parseDouble: (text: string) => scanNumber(text, undefined).value,

    scanCString(
      start: Pointer,
      endPointer: Pointer,
      radix: number | undefined,
      line: number,
      isSigned = true
    ): IntegerValue {
      const { value, length } = scanNumber(cstrings.read(start, line), radix);
      storeIfGiven(endPointer, { storage: start.storage, index: start.index + length }, line);
      return radix === undefined ? value : clampToLong(value, isSigned);
    },

    /** `name` is that of the C++ function, which also tells the type of the result. */
    parseString(
      name: string,
      text: string,
      lengthPointer: Pointer | undefined,
      radix: number | undefined,
      line: number
    ) {
      const { value, length } = scanNumber(text, radix);
      if (length === 0) throwLibraryException('invalid_argument', name, line, { text });
      const bitCount = name === 'stoi' ? 32 : 64;
      const isSigned = !name.startsWith('stou');
      const isInRange =
        radix === undefined
          ? Number.isFinite(value)
          : findExceededLimit(value, bitCount, isSigned) === undefined;
      if (!isInRange) throwLibraryException('out_of_range', name, line, { text });
      storeIfGiven(lengthPointer ?? NULL, length, line);
      return radix === undefined ? value : convertInteger(value, bitCount, isSigned);
    },
  };
}
