import { FAIL_BIT } from '../runtime/io';
import { BUILTIN_TYPES } from '../typedTree/types';
import type { LibraryClass, LibraryClasses, OperationTable } from './tableTypes';

/** `int` comes first, because the earlier signature wins when an enum fits several. */
const INTEGER_TYPES = [...BUILTIN_TYPES.values()]
  .flatMap(type => (type.kind === 'integer' && type.size >= 2 && type.size <= 8 ? type : []))
  .sort((left, right) => Number(right.name === 'int') - Number(left.name === 'int'));

const STATE: OperationTable = {
  'bool toBool() const': '(!$0.state.hasFailed())',
  'bool fail() const': '$0.state.hasFailed()',
  'bool eof() const': '$0.state.hasReachedEnd()',
  'bool good() const': '$0.state.isGood()',
  'bool bad() const': 'false',
  'void clear()': '$0.state.clearErrors()',
  'int setf(int, int?)': '$0.state.setFlags($1,$2)',
  'void unsetf(int)': '$0.state.setFlags(0,$1)',
  'int flags() const': '$0.state.flags',
  'int flags(int)': '$0.state.setFlags($1,-1)',
  'long precision() const': '$0.state.precision',
  'long precision(int)': '($t=$0.state.precision,$0.state.precision=$1,$t)',
  'long width() const': '$0.state.width',
  'long width(int)': '$0.state.setWidth($1)',
  'void fill(char)': '($0.state.fill=strings.fromChar($1))',
  'ostream* tie(ostream*)': '$0.tie($1)',
  'bool sync_with_stdio(bool?)': 'streams.setSynchronized($1)',
};

const OUTPUT: OperationTable = {
  'Self& operator<<(text)': '$0.output.writeString($1)',
  'Self& operator<<(manipulator)': '$1($0)',
  'Self& operator<<(output_manipulator)': '$1($0)',
  ...Object.fromEntries(
    INTEGER_TYPES.map(({ name, size, isSigned }) => [
      `Self& operator<<(${name})`,
      `$0.output.writeInteger($1,${size * 8},${isSigned})`,
    ])
  ),
  ...Object.fromEntries(
    ['char', 'signed char', 'unsigned char'].map(name => [
      `Self& operator<<(${name})`,
      '$0.output.writeChar($1)',
    ])
  ),
  'Self& operator<<(bool)': '$0.output.writeBool($1)',
  'Self& operator<<(double)': '$0.output.writeDouble($1)',
  'Self& operator<<(long double)': '$0.output.writeDouble($1)',
  'Self& operator<<(const void*)': '$0.output.writeString(pointers.formatAddress($1,4))',
  'Self& put(char)': '$0.output.writeUnformatted(strings.fromChar($1))',
  'Self& write(const char*, index)': '$0.output.writeUnformatted(cstrings.readBytes($1,$2,$line))',
  'Self& flush()': '$0.flush()',
};

const INPUT: OperationTable = {
  ...Object.fromEntries(
    INTEGER_TYPES.map(({ name, size, isSigned }) => [
      `Self& operator>>(${name}&)`,
      `($1=$0.input.readInteger($1,${size * 8},${isSigned}))`,
    ])
  ),
  'Self& operator>>(bool&)': '($1=$0.input.readBool($1))',
  'Self& operator>>(char&)': '($1=$0.input.readChar($1))',
  'Self& operator>>(signed char&)': '($1=$0.input.readChar($1))',
  'Self& operator>>(unsigned char&)': '($1=$0.input.readChar($1)&255)',
  'Self& operator>>(float&)': '($1=$0.input.readFloat($1))',
  'Self& operator>>(double&)': '($1=$0.input.readDouble($1))',
  'Self& operator>>(long double&)': '($1=$0.input.readDouble($1))',
  'Self& operator>>(string&)': '(($t=$0.input.readWord(null))!==null&&$1.setText($t))',
  'Self& operator>>(char*)': '(($t=$0.input.readWord(null))!==null&&cstrings.write($1,$t,$line))',
  'Self& operator>>(manipulator)': '$1($0)',
  'int get()': '$0.input.readByte()',
  'Self& get(char&)': '(($t=$0.input.readByte())>=0&&($1=$t<<24>>24))',
  'Self& get(char*, index, char?)': 'cstrings.write($1,$0.input.readUntilDelimiter($2,$3),$line)',
  'Self& getline(char*, index, char?)':
    'cstrings.write($1,$0.input.readLineIntoArray($2,$3),$line)',
  'Self& read(char*, index)': 'cstrings.writeBytes($1,$0.input.readBlock($2),$line)',
  'int peek()': '$0.input.peekByte()',
  'Self& ignore(long?, int?)': '$0.input.ignoreBytes($1,$2)',
  'Self& unget()': '$0.input.unreadByte()',
  'Self& putback(char)': '$0.input.unreadByte($1)',
  'long gcount() const': '$0.input.lastReadCount',
  'int sync()': '0',
  'void __fail()': `($0.state.errorBits|=${FAIL_BIT})`,
};

const STRING_BUFFER: OperationTable = {
  'Self create(text)': '$0.setContents($1)',
  'text str() const': '$0.input.buffer.bytes',
  'void str(text)': '$0.setContents($1)',
};

/** `mode` is the code for the mode that the class always adds, or uses by default. */
function describeFile(mode: string): OperationTable {
  return {
    'Self create(text, int?)': `streams.open($0,$1,${mode})`,
    'void open(text, int?)': `streams.open($0,$1,${mode})`,
    'bool is_open() const': '$0.isOpen',
    'void close()': '$0.close()',
  };
}

function describeStream(header: string, bases: string[], members: OperationTable): LibraryClass {
  return {
    header,
    size: 272,
    create: header === 'fstream' ? 'streams.create().close()' : 'streams.create()',
    bases: [...bases, 'ios', 'ios_base'],
    unsupportedMembers:
      'rdbuf rdstate setstate readsome seekg seekp tellg tellp exceptions imbue copyfmt',
    members: { ...STATE, ...members },
  };
}

export const STREAM_CLASSES: LibraryClasses = {
  ios: describeStream('ios', [], {}),
  ios_base: describeStream('ios', [], {}),
  istream: describeStream('ios', [], INPUT),
  ostream: describeStream('ios', [], OUTPUT),
  istringstream: describeStream('sstream', ['istream'], { ...INPUT, ...STRING_BUFFER }),
  ostringstream: describeStream('sstream', ['ostream'], { ...OUTPUT, ...STRING_BUFFER }),
  stringstream: describeStream('sstream', ['istream', 'ostream'], {
    ...INPUT,
    ...OUTPUT,
    ...STRING_BUFFER,
  }),
  ifstream: describeStream('fstream', ['istream'], { ...INPUT, ...describeFile('$2|8') }),
  ofstream: describeStream('fstream', ['ostream'], { ...OUTPUT, ...describeFile('$2|16') }),
  fstream: describeStream('fstream', ['istream', 'ostream'], {
    ...INPUT,
    ...OUTPUT,
    ...describeFile('$2??24'),
  }),
  FILE: { header: 'cstdio', size: 216, create: 'streams.create()', members: {} },
  manipulator: { size: 8, members: {} },
  output_manipulator: { displayName: 'endl', size: 8, members: {} },
};
