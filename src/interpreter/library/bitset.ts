import type { LibraryClasses } from './tableTypes';

const BITWISE_METHODS = {
  '&': 'and',
  '|': 'or',
  '^': 'xor',
  '<<': 'shiftLeft',
  '>>': 'shiftRight',
};

const BITWISE_OPERATORS = Object.entries(BITWISE_METHODS).flatMap(([operator, method]) => {
  const parameter = operator.length === 2 ? 'index' : 'const Self&';
  return [
    [`Self operator${operator}(${parameter}) const`, `$0.clone().${method}($1)`],
    [`Self& operator${operator}=(${parameter})`, `$0.${method}($1)`],
  ];
});

export const BITSET_CLASSES: LibraryClasses = {
  bitset: {
    header: 'bitset',
    parameters: ['N'],
    size: count => Math.ceil(count / 64) * 8,
    create: 'new Bitset(memory,$N)',

    members: {
      ...Object.fromEntries(BITWISE_OPERATORS),
      'Self create(unsigned long long)': '$0.assignInteger($1)',
      'Self create(text)': '$0.assignText($1,$line)',
      'Self operator~() const': '$0.clone().flip()',
      'bool operator==(const Self&) const': '$0.equals($1)',
      'bool& operator[](index) const': {
        code: '$0.test($1,$line)',
        slot: ['$0.getReference($1,$line)', '"value"'],
      },
      'bool test(index) const': '$0.test(exceptions.checkIndex($1,$0.size,$line),$line)',
      'Self& set()': '$0.fill(0).flip()',
      'Self& set(index, bool?)': '$0.set(exceptions.checkIndex($1,$0.size,$line),$2)',
      'Self& reset()': '$0.fill(0)',
      'Self& reset(index)': '$0.set(exceptions.checkIndex($1,$0.size,$line),0)',
      'Self& flip()': '$0.flip()',
      'Self& flip(index)': '$0.set($1,1-$0.test($1,$line))',
      'size_t size() const': '$0.size',
      'size_t _Find_first() const': '$0.findNext(-1)',
      'size_t _Find_next(index) const': '$0.findNext($1)',
      'size_t count() const': '$0.count()',
      'bool any() const': '($0.count()>0)',
      'bool none() const': '($0.count()===0)',
      'bool all() const': '($0.count()===$0.size)',
      'unsigned long to_ulong() const': '$0.toInteger($line)',
      'unsigned long long to_ullong() const': '$0.toInteger($line)',
      'text to_string() const': '$0.getText()',
    },
  },
};
