// Formatted results are those of g++ 12 with glibc on x86-64.
import {
  decodeUtf8,
  encodeUtf8,
  FLAG_MANIPULATORS,
  formatPrintf,
  MAX_OUTPUT_BYTES,
  MAX_OUTPUT_LINES,
  OutputBuffer,
  OutputStream,
  parsePrintfFormat,
} from '.';

function createStream(manipulators, stateOverrides = {}) {
  const output = new OutputBuffer();
  const stream = new OutputStream(output);
  for (const name of manipulators) {
    const { flags, mask } = FLAG_MANIPULATORS.get(name);
    stream.state.setFlags(flags, mask);
  }
  Object.assign(stream.state, stateOverrides);
  return { stream, output };
}

describe('UTF-8', () => {
  test('encodeUtf8 yields one character per byte', () => {
    expect(encodeUtf8('a中😀')).toBe(Buffer.from('a中😀').toString('latin1'));
  });

  test('encodeUtf8 replaces an unpaired surrogate', () => {
    expect(decodeUtf8(encodeUtf8('a\ud83d'))).toBe('a\ufffd');
  });

  test.each(['e4b8ad25', 'adb8e4', 'e4b841', 'f09f98', 'c080', 'eda080', 'f4908080'])(
    'decodeUtf8 agrees with Node on the bytes %s',
    hex => {
      const bytes = Buffer.from(hex, 'hex');
      expect(decodeUtf8(bytes.toString('latin1'))).toBe(bytes.toString('utf8'));
    }
  );
});

describe('OutputBuffer', () => {
  test('keeps exactly MAX_OUTPUT_LINES lines without truncation', () => {
    const output = new OutputBuffer();
    for (let index = 0; index < MAX_OUTPUT_LINES; index++) output.write('x\n');
    expect(output.isTruncated).toBe(false);
  });

  test('discards the first byte after MAX_OUTPUT_LINES lines', () => {
    const output = new OutputBuffer();
    output.write('x\n'.repeat(MAX_OUTPUT_LINES));
    output.write('y');
    expect(output.getText()).toBe('x\n'.repeat(MAX_OUTPUT_LINES));
    expect(output.isTruncated).toBe(true);
  });

  test('truncates at MAX_OUTPUT_BYTES on a character boundary', () => {
    const output = new OutputBuffer();
    output.write(encodeUtf8('中'.repeat(MAX_OUTPUT_BYTES / 2)));
    expect(output.getText()).toBe('中'.repeat(Math.floor(MAX_OUTPUT_BYTES / 3)));
    expect(output.isTruncated).toBe(true);
  });
});

describe('OutputStream', () => {
  test.each([
    [1 / 3, [], {}, '0.333333'],
    [1e6, [], {}, '1e+06'],
    [999999.5, [], {}, '1e+06'],
    [1000005, [], {}, '1e+06'],
    [0.0001, [], {}, '0.0001'],
    [0.00001234, [], {}, '1.234e-05'],
    [-0, [], {}, '-0'],
    [Infinity, ['uppercase'], {}, 'INF'],
    [2.5, ['fixed'], { precision: 0 }, '2'],
    [0.125, ['fixed'], { precision: 2 }, '0.12'],
    [2.675, ['fixed'], { precision: 2 }, '2.67'],
    [1e23, ['fixed'], { precision: 1 }, '99999999999999991611392.0'],
    [0.1, [], { precision: 25 }, '0.1000000000000000055511151'],
    [1234.5, ['scientific'], { precision: 3 }, '1.234e+03'],
    [2, ['showpoint', 'showpos'], {}, '+2.00000'],
    [-1.5, ['internal'], { width: 7, fill: '0' }, '-0001.5'],
    [1.5, ['hexfloat'], {}, '0x1.8p+0'],
  ])('writeDouble formats %p with %j and %j as %s', (value, manipulators, state, expected) => {
    const { stream, output } = createStream(manipulators, state);
    stream.writeDouble(value);
    expect(output.getText()).toBe(expected);
  });

  test.each([
    [-1, 32, ['hex'], {}, 'ffffffff'],
    [-1, 64, ['hex'], {}, 'ffffffffffffffff'],
    [255, 32, ['hex', 'showbase', 'uppercase'], {}, '0XFF'],
    [0, 32, ['hex', 'showbase'], {}, '0'],
    [8, 32, ['oct', 'showbase'], {}, '010'],
    [42, 32, ['left'], { width: 4, fill: '*' }, '42**'],
    [-9223372036854775808n, 64, ['showpos'], {}, '-9223372036854775808'],
  ])(
    'writeInteger formats %p of %i bits with %j',
    (value, bitCount, manipulators, state, expected) => {
      const { stream, output } = createStream(manipulators, state);
      stream.writeInteger(value, bitCount, true);
      expect(output.getText()).toBe(expected);
    }
  );

  test('width applies to the next formatted value only', () => {
    const { stream, output } = createStream(['boolalpha'], { width: 6 });
    stream.writeUnformatted('|');
    stream.writeBool(true);
    stream.writeChar(65);
    expect(output.getText()).toBe('|  trueA');
  });
});

describe('printf', () => {
  test.each([
    ['%5d|%-5d|%05d|%+d|% d', [1, 2, -3, 4, 5], '    1|2    |-0003|+4| 5'],
    ['%.3d|%.0d|%08.3d', [7, 0, 7], '007||     007'],
    ['%u %llu %hhd', [-1, -1, 200], '4294967295 18446744073709551615 -56'],
    ['%#x %#X %#o %#x', [255, 255, 8, 0], '0xff 0XFF 010 0'],
    ['%.0f %.0f %.1f %#.0f', [0.5, 1.5, 0.25, 3], '0 2 0.2 3.'],
    ['%e %G %#g', [0, 1e-10, 1.5], '0.000000e+00 1E-10 1.50000'],
    ['%06f', [-Infinity], '  -inf'],
    ['%*d|%*d|%.*f', [3, 1, -3, 2, 1, 0.35], '  1|2  |0.3'],
    ['%3c|%-4.2s|100%%', [65, 'abc'], '  A|ab  |100%'],
  ])('formatPrintf formats %j', (format, values, expected) => {
    expect(formatPrintf(parsePrintfFormat(format), values)).toBe(expected);
  });

  test('parsePrintfFormat lists an argument for each * and each conversion', () => {
    expect(parsePrintfFormat('%*lld%%%s').arguments.map(({ type }) => type)).toEqual([
      { kind: 'integer', bitCount: 32, isSigned: true },
      { kind: 'integer', bitCount: 64, isSigned: true },
      { kind: 'string' },
    ]);
  });

  test('parsePrintfFormat reports an unknown conversion', () => {
    expect(parsePrintfFormat('50%!').invalidDirectives).toEqual(['%!']);
  });
});
