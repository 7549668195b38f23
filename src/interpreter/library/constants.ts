import { FLAG_MANIPULATORS, FORMAT_FLAGS } from '../runtime/io';
import type { LibraryConstant } from './tableTypes';

type Values = Record<string, LibraryConstant['value']>;

function describeConstants(
  header: string,
  word: string,
  values: Values
): [string, LibraryConstant][] {
  return Object.entries(values).map(([name, value]) => [name, { header, word, value }]);
}

const LONG_MAX = 0x7fffffffffffffffn;
const LONG_MIN = -LONG_MAX - 1n;
const ULONG_MAX = 0xffffffffffffffffn;

export const FLOAT_LIMITS = {
  float: new Map(
    Object.entries({
      max: 3.4028234663852886e38,
      lowest: -3.4028234663852886e38,
      min: 2 ** -126,
      epsilon: 2 ** -23,
      infinity: Infinity,
    })
  ),
  double: new Map(
    Object.entries({
      max: Number.MAX_VALUE,
      lowest: -Number.MAX_VALUE,
      min: 2.2250738585072014e-308,
      epsilon: Number.EPSILON,
      infinity: Infinity,
    })
  ),
};

function describeFloatLimits(word: 'float' | 'double', prefix: string) {
  const entries = ['max', 'min', 'epsilon'].map(name => [
    `${prefix}_${name.toUpperCase()}`,
    FLOAT_LIMITS[word].get(name),
  ]);
  return describeConstants('cfloat', word, Object.fromEntries(entries));
}

const FLAG_MANIPULATOR_CODE = Object.fromEntries(
  [...FLAG_MANIPULATORS].map(([name, { flags, mask }]) => [
    name,
    `manipulators.setFlags(${flags},${mask})`,
  ])
);

export const LIBRARY_CONSTANTS: ReadonlyMap<string, LibraryConstant> = new Map([
  ...describeConstants('cstddef', 'long', { NULL: 0 }),
  ...describeConstants('iostream', 'istream', { cin: 'cin' }),
  ...describeConstants('iostream', 'ostream', { cout: 'cout', cerr: 'cerr', clog: 'cerr' }),
  ...describeConstants('ios', 'manipulator', {
    ...FLAG_MANIPULATOR_CODE,
    ws: 'manipulators.skipWhitespace',
  }),
  ...describeConstants('ios', 'output_manipulator', {
    endl: 'manipulators.endLine',
    ends: 'manipulators.endString',
    flush: 'manipulators.flush',
  }),
  ...describeConstants('cstdio', 'int', { EOF: -1, BUFSIZ: 8192, _IOFBF: 0, _IOLBF: 1, _IONBF: 2 }),
  ...describeConstants('cstdio', 'FILE*', {
    stdin: 'stdio.stdin',
    stdout: 'stdio.stdout',
    stderr: 'stdio.stderr',
  }),
  ...describeConstants('cstdlib', 'int', {
    RAND_MAX: 0x7fffffff,
    EXIT_SUCCESS: 0,
    EXIT_FAILURE: 1,
  }),
  ...describeConstants('ctime', 'long', { CLOCKS_PER_SEC: 1000000 }),
  ...describeConstants('climits', 'int', {
    CHAR_BIT: 8,
    CHAR_MIN: -128,
    CHAR_MAX: 127,
    SCHAR_MIN: -128,
    SCHAR_MAX: 127,
    UCHAR_MAX: 255,
    SHRT_MIN: -32768,
    SHRT_MAX: 32767,
    USHRT_MAX: 65535,
    INT_MIN: -0x80000000,
    INT_MAX: 0x7fffffff,
  }),
  ...describeConstants('climits', 'unsigned int', { UINT_MAX: 0xffffffff }),
  ...describeConstants('climits', 'long', { LONG_MIN, LONG_MAX }),
  ...describeConstants('climits', 'unsigned long', { ULONG_MAX }),
  ...describeConstants('climits', 'long long', {
    LLONG_MIN: LONG_MIN,
    LLONG_MAX: LONG_MAX,
    LONG_LONG_MIN: LONG_MIN,
    LONG_LONG_MAX: LONG_MAX,
  }),
  ...describeConstants('climits', 'unsigned long long', {
    ULLONG_MAX: ULONG_MAX,
    ULONG_LONG_MAX: ULONG_MAX,
  }),
  ...describeConstants('cstdint', 'int', {
    INT8_MIN: -128,
    INT8_MAX: 127,
    UINT8_MAX: 255,
    UINT16_MAX: 65535,
    INT16_MAX: 32767,
    INT16_MIN: -32768,
    INT32_MIN: -0x80000000,
    INT32_MAX: 0x7fffffff,
  }),
  ...describeConstants('cstdint', 'unsigned int', { UINT32_MAX: 0xffffffff }),
  ...describeConstants('cstdint', 'long', { INT64_MIN: LONG_MIN, INT64_MAX: LONG_MAX }),
  ...describeConstants('cstdint', 'unsigned long', { UINT64_MAX: ULONG_MAX, SIZE_MAX: ULONG_MAX }),
  ...describeConstants('', 'int', { __INT_MAX__: 0x7fffffff, __INT32_MAX__: 0x7fffffff }),
  ...describeConstants('', 'long long', { __LONG_LONG_MAX__: LONG_MAX }),
  ...describeFloatLimits('float', 'FLT'),
  ...describeFloatLimits('double', 'DBL'),
  ...describeConstants('cmath', 'double', {
    M_PI: Math.PI,
    M_PI_2: Math.PI / 2,
    M_PI_4: Math.PI / 4,
    M_LN2: Math.LN2,
    M_LN10: Math.LN10,
    M_E: Math.E,
    M_SQRT2: Math.SQRT2,
    HUGE_VAL: Infinity,
  }),
  ...describeConstants('cmath', 'float', { INFINITY: Infinity }),
]);

/** `string::npos` and the constants of `ios`. */
export const STATIC_CONSTANTS: ReadonlyMap<string, LibraryConstant> = new Map([
  ...describeConstants('string', 'unsigned long', { npos: ULONG_MAX }),
  ...describeConstants('ios', 'int', {
    ...FORMAT_FLAGS,
    goodbit: 0,
    badbit: 1,
    eofbit: 2,
    failbit: 4,
    app: 1,
    ate: 2,
    binary: 4,
    in: 8,
    out: 16,
    trunc: 32,
  }),
]);
