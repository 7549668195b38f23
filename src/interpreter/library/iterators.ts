/** Iterators that are not plain pointers. As in C++, a reverse iterator holds the position after its element. */
import type { LibraryClass, LibraryClasses } from './tableTypes';

function describeNodeIterator(elementWord: string, isReverse: boolean): LibraryClass {
  const [forward, backward] = isReverse ? ['Previous', 'Next'] : ['Next', 'Previous'];
  const node = isReverse
    ? 'nodes.getPrevious($0,$line)'
    : '($0.value===undefined?fail.iterator($line):$0)';
  return {
    displayName: isReverse ? 'reverse_iterator' : 'iterator',
    size: 8,
    unsupportedMembers: 'base',
    members: {
      [`${elementWord} operator*() const`]: { code: node, property: 'value' },
      'Self operator++() const': `nodes.get${forward}($0,$line)`,
      'Self operator--() const': `nodes.get${backward}($0,$line)`,
    },
  };
}

const REVERSE_ITERATOR: LibraryClass = {
  displayName: 'reverse_iterator',
  size: 8,
  members: {
    'T& operator*() const': {
      code: 'pointers.read($0,-1,$line)',
      slot: ['$0.storage', 'pointers.locate($0,-1,$line)'],
    },
    'T& operator[](index) const': {
      code: 'pointers.read($0,-1-$1,$line)',
      slot: ['$0.storage', 'pointers.locate($0,-1-$1,$line)'],
    },
    'Self operator++() const': '({storage:$0.storage,index:$0.index-1})',
    'Self operator--() const': '({storage:$0.storage,index:$0.index+1})',
    'Self operator+(index) const': '({storage:$0.storage,index:$0.index-$1})',
    'Self operator-(index) const': '({storage:$0.storage,index:$0.index+$1})',
    'long operator-(Self) const': 'pointers.subtract($1,$0,$line)',
    'bool operator==(Self) const': '($0.index===$1.index)',
    'bool operator<(Self) const': '($0.index>$1.index)',
    'iterator base() const': '$0',
  },
};

/** An output iterator does all its work in `=`. */
const STATIONARY = { 'Self operator*() const': '$0', 'Self operator++() const': '$0' };

/** What `back_inserter` and `inserter` return. It is the container itself, and assigning adds to it. */
function describeInserter(code: string): LibraryClass {
  return {
    displayName: 'inserter',
    size: 8,
    members: {
      ...STATIONARY,
      'void operator=(T)': code,
    },
  };
}

const FUNCTION_OBJECT_OPERATORS = {
  less: '<',
  greater: '>',
  less_equal: '<=',
  greater_equal: '>=',
  equal_to: '==',
  not_equal_to: '!=',
  plus: '+',
  minus: '-',
  multiplies: '*',
  divides: '/',
  modulus: '%',
  bit_and: '&',
  bit_or: '|',
  bit_xor: '^',
};

export const HANDLE_CLASSES: LibraryClasses = {
  reverse_iterator: REVERSE_ITERATOR,
  ostream_iterator: {
    size: 16,
    header: 'iterator',
    parameters: ['T', 'Container?'],
    members: {
      ...STATIONARY,
      'Self create(ostream&, text?) const': '({stream:$1,delimiter:$2??""})',
      'ostream& __stream() const': '$0.stream',
      'text __delimiter() const': '$0.delimiter',
    },
  },
  back_insert_iterator: describeInserter('$0.pushBack($1)'),
  insert_iterator: describeInserter('$0.insert($1)'),
  node_iterator: describeNodeIterator('T&', false),
  reverse_node_iterator: describeNodeIterator('T&', true),
  const_node_iterator: describeNodeIterator('const T&', false),
  reverse_const_node_iterator: describeNodeIterator('const T&', true),
  ...Object.fromEntries(
    Object.entries(FUNCTION_OBJECT_OPERATORS).map(([name, operator]): [string, LibraryClass] => [
      name,
      { header: 'function objects', parameters: ['T?'], size: 1, operator, members: {} },
    ])
  ),
};
