import { COMPARABLE, COUNTED, describeIterators } from './sequences';
import type { LibraryClass, LibraryClasses, OperationTable } from './tableTypes';

type Traits = { isMap: boolean; isMulti: boolean; isHashed: boolean };

const KEYED: OperationTable = {
  ...COUNTED,
  ...COMPARABLE,
  ...describeIterators('$0.getFirst()', '$0.end'),
  'Self create(Elements)': '$0.insertElements($1)',
  'Self create(Less)': '$0.setOrdering($1)',
  'void clear()': '$0.clear()',
  'iterator find(const K&) const': '$0.find($1)',
  'size_t count(const K&) const': '$0.count($1)',
  'pair<iterator,iterator> equal_range(const K&) const':
    '({first:$0.lowerBound($1),second:$0.upperBound($1)})',
  'size_t erase(const K&)': '$0.eraseKey($1)',
  'iterator erase(iterator, iterator?)': '$0.erase($1,$2,$line)',
  'iterator insert(iterator, Element)': '$0.insert($2).first',
};

const ORDERED: OperationTable = {
  'iterator lower_bound(const K&) const': '$0.lowerBound($1)',
  'iterator upper_bound(const K&) const': '$0.upperBound($1)',
};

const HASHED: OperationTable = {
  'Self create(index)': '$0',
  'void reserve(index)': '0',
  'void rehash(index)': '0',
  'void max_load_factor(float)': '0',
};

const MAPPED: OperationTable = {
  'V& operator[](const K&)': { code: '$0.access($1)', property: 'second' },
  'V& at(const K&) const': {
    code: 'exceptions.checkEntry($0.find($1).value,$line)',
    property: 'second',
  },
};

/** The unordered forms share the sorted implementation, which sorts only when it is iterated. */
function describeContainer({ isMap, isMulti, isHashed }: Traits): LibraryClass {
  const parameters = isMap ? (['K', 'V'] as const) : (['K'] as const);
  return {
    header: `${isHashed ? 'unordered_' : ''}${isMap ? 'map' : 'set'}`,
    parameters: isHashed ? parameters : [...parameters, 'Compare?'],
    size: isHashed ? 56 : 48,
    create: `new SortedContainer($K,${isMap ? '$V' : 'undefined'},$less,${isMulti})`,
    iteratorClass: isMap ? 'node_iterator' : 'const_node_iterator',
    isHashed,
    unsupportedMembers:
      'key_comp value_comp emplace_hint try_emplace insert_or_assign extract merge contains bucket_count load_factor',
    members: {
      ...KEYED,
      ...(isHashed ? HASHED : ORDERED),
      ...(isMap && !isMulti ? MAPPED : {}),
      ...(isMulti
        ? { 'iterator insert(Element)': '$0.insert($1).first' }
        : { 'pair<iterator,bool> insert(Element)': '$0.insert($1)' }),
      'void insert(Elements)': '$0.insertElements($1)',
    },
  };
}

export const ASSOCIATIVE_CLASSES: LibraryClasses = Object.fromEntries(
  ['set', 'multiset', 'map', 'multimap'].flatMap(name =>
    [false, true].map(isHashed => [
      isHashed ? `unordered_${name}` : name,
      describeContainer({
        isMap: name.endsWith('map'),
        isMulti: name.startsWith('multi'),
        isHashed,
      }),
    ])
  )
);
