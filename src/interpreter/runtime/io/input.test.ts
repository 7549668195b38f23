// Values and stream states are those of g++ 12 with glibc on x86-64.
import {
  createStdinBuffer,
  EOF,
  EOF_BIT,
  FAIL_BIT,
  InputStream,
  OutputStream,
  parseScanfFormat,
  scanFormatted,
  StreamState,
  StringBuffer,
} from '.';

const PREVIOUS_VALUE = 77;

function createStream(text) {
  return new InputStream(createStdinBuffer(text));
}

describe('InputStream', () => {
  test.each([
    [' -12 ', 32, true, -12, 0],
    ['+5', 32, true, 5, EOF_BIT],
    ['abc', 32, true, 0, FAIL_BIT],
    [' \n', 32, true, PREVIOUS_VALUE, EOF_BIT | FAIL_BIT],
    ['2147483648 ', 32, true, 2147483647, FAIL_BIT],
    ['-40000 ', 16, true, -32768, FAIL_BIT],
    ['-1 ', 32, false, 4294967295, 0],
    ['9007199254740991 ', 64, true, 9007199254740991, 0],
    ['9007199254740993 ', 64, true, 9007199254740993n, 0],
    ['-9223372036854775809 ', 64, true, -9223372036854775808n, FAIL_BIT],
    ['18446744073709551615 ', 64, false, 18446744073709551615n, 0],
  ])(
    'readInteger reads %j into %i bits (isSigned %p)',
    (text, bitCount, isSigned, value, errorBits) => {
      const stream = createStream(text);
      expect(stream.readInteger(PREVIOUS_VALUE, bitCount, isSigned)).toBe(value);
      expect(stream.state.errorBits).toBe(errorBits);
    }
  );

  test.each([
    ['-.5e1x', -5, 0],
    ['3.', 3, EOF_BIT],
    ['1e ', 0, FAIL_BIT],
    ['1e999 ', Number.MAX_VALUE, FAIL_BIT],
  ])('readDouble reads %j', (text, value, errorBits) => {
    const stream = createStream(text);
    expect(stream.readDouble(PREVIOUS_VALUE)).toBe(value);
    expect(stream.state.errorBits).toBe(errorBits);
  });

  test('a failed stream reads nothing until clearErrors', () => {
    const stream = createStream('x');
    stream.readInteger(0, 32, true);
    expect(stream.readWord('old')).toBe('old');
    stream.state.clearErrors();
    expect(stream.readWord('old')).toBe('x');
  });

  test('readLine after readInteger returns the rest of that line', () => {
    const stream = createStream('3\nnext\n');
    stream.readInteger(0, 32, true);
    expect([stream.readLine(''), stream.readLine('')]).toEqual(['', 'next']);
  });

  test('readLineIntoArray fails on a line longer than the array', () => {
    const stream = createStream('abcdef\n');
    expect(stream.readLineIntoArray(4)).toBe('abc');
    expect(stream.state.errorBits).toBe(FAIL_BIT);
  });

  test('ignoreBytes consumes the delimiter', () => {
    const stream = createStream('ab\nc');
    stream.ignoreBytes(9223372036854775807n, 10);
    expect(stream.readByte()).toBe(99);
  });

  test.each([
    ['1', true],
    ['1 x', false],
  ])('reading two integers from %j sets hasRunOut to %p', (text, hasRunOut) => {
    const stream = createStream(text);
    stream.readInteger(0, 32, true);
    stream.readInteger(0, 32, true);
    expect(stream.buffer.hasRunOut).toBe(hasRunOut);
  });

  test('createStdinBuffer removes a BOM and carriage returns', () => {
    expect(createStdinBuffer('\ufeffa\r\nb').bytes).toBe('a\nb');
  });

  test('a stringstream ignores writes after a read reaches its end', () => {
    const buffer = new StringBuffer('');
    const state = new StreamState();
    const output = new OutputStream(buffer, state);
    output.writeString('12');
    new InputStream(buffer, state).readInteger(0, 32, true);
    output.writeString('34');
    expect(buffer.bytes).toBe('12');
  });
});

describe('scanf', () => {
  test.each([
    ['%d%d', '1\n-2', [1, -2], 2],
    ['%d,%d', '1 2', [1], 1],
    ['%d', 'x', [], 0],
    ['%d', ' ', [], EOF],
    ['%4d%2d', '202406', [2024, 6], 2],
    ['%x %o %i', '0xff 17 010', [255, 15, 8], 3],
    ['%d', '4294967297', [1], 1],
    ['%f %lf', '0.1 0.1', [Math.fround(0.1), 0.1], 2],
    ['%d%c %c', '1\n a', [1, 10, 97], 3],
    ['%*d %3s', '1 abcde', ['abc'], 1],
    ['%[a-c]%[^\n]', 'abx y\nz', ['ab', 'x y'], 2],
    ['%d%%%n', '5%', [5, 2], 1],
    ['%.2f', '1.25', [], 0],
  ])('scanFormatted applies %j to %j', (format, text, values, returnValue) => {
    const result = scanFormatted(createStdinBuffer(text), parseScanfFormat(format));
    expect(result).toEqual({ values, returnValue });
  });

  test('scanFormatted and InputStream share one read position', () => {
    const stream = createStream('1 2');
    scanFormatted(stream.buffer, parseScanfFormat('%d'));
    expect(stream.readInteger(0, 32, true)).toBe(2);
  });
});
