/** The free functions that have native code. `prelude/` holds the general C++ forms. */
import { C_FUNCTIONS } from './cFunctions';
import type { OperationTable } from './tableTypes';

/** Describes an algorithm with and without a comparator, which is the last operand of `call`. */
function describeOrdered(
  result: string,
  name: string,
  parameters: string,
  call: string,
  isConst = false
): OperationTable {
  const suffix = isConst ? ' const' : '';
  const comparator = `$${parameters.split(', ').length}`;
  return {
    [`${result} ${name}(${parameters})${suffix}`]: `algorithms.${call},$less,$line)`,
    [`${result} ${name}(${parameters}, Less)${suffix}`]: `algorithms.${call},${comparator},$line)`,
  };
}

const RANGE = 'T*, T*';
const REVERSE_RANGE = 'reverse_iterator, reverse_iterator';

const STRING_PARSERS = {
  stoi: 'int',
  stol: 'long',
  stoll: 'long long',
  stoul: 'unsigned long',
  stoull: 'unsigned long long',
};

const CPP_FUNCTIONS: Record<string, OperationTable> = {
  'basic algorithms': {
    'Scalar min(Scalar, exact Scalar) const': { code: '($1<$0?$1:$0)', selectsSecondIf: '>' },
    'Scalar max(Scalar, exact Scalar) const': { code: '($0<$1?$1:$0)', selectsSecondIf: '<' },
    'void fill(T*, T*, const T&)': 'algorithms.fill($0,$1,$2,$T,$line)',
    'int __lg(long long) const': '(bits.getLength($0)-1)',
    ...describeOrdered('iterator', 'lower_bound', `${RANGE}, exact T`, 'lowerBound($0,$1,$2', true),
  },
  utility: {
    'void swap(Scalar&, Scalar&)': '($t=$0,$0=$1,$1=$t)',
  },
  algorithm: {
    ...describeOrdered('void', 'sort', RANGE, 'sort($0,$1'),
    ...describeOrdered('void', 'sort', REVERSE_RANGE, 'sortBackward($1,$0'),
    ...describeOrdered('void', 'stable_sort', RANGE, 'stableSort($0,$1'),
    ...describeOrdered('void', 'partial_sort', `${RANGE}, T*`, 'partialSort($0,$1,$2'),
    ...describeOrdered('void', 'nth_element', `${RANGE}, T*`, 'selectNth($0,$1,$2'),
    ...describeOrdered('iterator', 'upper_bound', `${RANGE}, exact T`, 'upperBound($0,$1,$2', true),
    ...describeOrdered('bool', 'next_permutation', RANGE, 'permute($0,$1,true'),
    ...describeOrdered('bool', 'prev_permutation', RANGE, 'permute($0,$1,false'),
    ...describeOrdered('void', 'make_heap', RANGE, 'makeHeap($0,$1'),
    ...describeOrdered('void', 'push_heap', RANGE, 'pushHeap($0,$1'),
    ...describeOrdered('void', 'pop_heap', RANGE, 'popHeap($0,$1'),
    ...describeOrdered('void', 'sort_heap', RANGE, 'partialSort($0,$1,$1'),
    'void reverse(T*, T*)': 'algorithms.reverse($0,$1,$line)',
  },
  string: {
    ...Object.fromEntries(
      ['int', 'long', 'long long', 'unsigned int', 'unsigned long', 'unsigned long long'].map(
        word => [`text to_string(${word}) const`, '(""+$0)']
      )
    ),
    'text to_string(double) const': 'numbers.formatFixed($0)',
    'text to_string(long double) const': 'numbers.formatFixed($0)',
    ...Object.fromEntries(
      Object.entries(STRING_PARSERS).map(([name, word]) => [
        `${word} ${name}(text, size_t*?, int?)`,
        `numbers.parseString("${name}",$0,$1,$2??10,$line)`,
      ])
    ),
    'double stod(text, size_t*?)': 'numbers.parseString("stod",$0,$1,undefined,$line)',
    'long double stold(text, size_t*?)': 'numbers.parseString("stold",$0,$1,undefined,$line)',
    'float stof(text, size_t*?)': 'math.fround(numbers.parseString("stof",$0,$1,undefined,$line))',
    'Self& getline(istream&, string&, exact char?)':
      '$1.setText($0.input.readLine($1.getText(),$2))',
  },
  iomanip: {
    'manipulator setw(int) const': 'manipulators.setWidth($0)',
    'manipulator setprecision(int) const': 'manipulators.setPrecision($0)',
    'manipulator setfill(exact char) const': 'manipulators.setFill($0)',
    'manipulator setbase(int) const': 'manipulators.setRadix($0)',
    'manipulator setiosflags(int) const': 'manipulators.setFlags($0,$0)',
    'manipulator resetiosflags(int) const': 'manipulators.setFlags(0,$0)',
  },
};

export const FUNCTIONS_BY_HEADER: Record<string, OperationTable> = {
  ...C_FUNCTIONS,
  ...CPP_FUNCTIONS,
};

export const LIBRARY_FUNCTIONS: OperationTable = Object.assign(
  {},
  ...Object.values(FUNCTIONS_BY_HEADER)
);

/** The functions that the checker lowers itself, with their headers. */
export const SPECIAL_FORM_HEADERS = {
  __exchange: '',
  assert: 'cassert',
  back_inserter: 'iterator',
  inserter: 'iterator',
  get: 'utility',
  move: 'utility',
  make_pair: 'utility',
  make_tuple: 'tuple',
  tie: 'tuple',
  printf: 'cstdio',
  fprintf: 'cstdio',
  sprintf: 'cstdio',
  snprintf: 'cstdio',
  scanf: 'cstdio',
  fscanf: 'cstdio',
  sscanf: 'cstdio',
  memset: 'cstring',
  memcpy: 'cstring',
  memmove: 'cstring',
  memcmp: 'cstring',
  malloc: 'cstdlib',
  calloc: 'cstdlib',
  free: 'cstdlib',
};

export type SpecialFormName = keyof typeof SPECIAL_FORM_HEADERS;
