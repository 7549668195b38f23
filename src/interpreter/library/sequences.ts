import { type CodeTemplate } from '../typedTree/expressions';
import type { LibraryClasses, OperationTable } from './tableTypes';

export const COUNTED: OperationTable = {
  'size_t size() const': '$0.size',
  'bool empty() const': '($0.size===0)',
  'Self& swap(Self&)': '$0.swap($1)',
};

export const COMPARABLE: OperationTable = {
  'bool operator==(const Self&) const': 'compare.areSequencesEqual($0,$1,$equals)',
  'bool operator<(const Self&) const': 'compare.isSequenceLess($0,$1,$less)',
};

/** `begin` and `end` are code for the two ends; the `const_iterator` forms are the same here. */
export function describeIterators(begin: string, end: string): OperationTable {
  return Object.fromEntries(
    ['', 'c'].flatMap(prefix => [
      [`iterator ${prefix}begin() const`, begin],
      [`iterator ${prefix}end() const`, end],
      [`reverse_iterator ${prefix}rbegin() const`, end],
      [`reverse_iterator ${prefix}rend() const`, begin],
    ])
  );
}

/** The element at `index` of `data`, which exists whenever the container is not empty. */
function describeEnd(name: string, index: string): Record<string, CodeTemplate> {
  const fail = `fail.emptyContainer("${name}",$line)`;
  return {
    [`T& ${name}() const`]: {
      code: `($0.data[${index}]??${fail})`,
      slot: ['$0.data', `($0.size>0?${index}:${fail})`],
    },
  };
}

/** Unused slots of `data` hold `undefined`, so a read needs no comparison with the size. */
const VECTOR_ACCESS: OperationTable = {
  ...COUNTED,
  ...COMPARABLE,
  ...describeIterators('({storage:$0.data,index:0})', '({storage:$0.data,index:$0.size})'),
  ...describeEnd('front', '0'),
  ...describeEnd('back', '$0.size-1'),
  'T& operator[](index) const': {
    subscriptOf: 'vector',
    code: '($0.data[$1]??fail.index($1,$0.size,$line,$name))',
    slot: ['$0.data', '($1>=0&&$1<$0.size?$1:fail.index($1,$0.size,$line,$name))'],
  },
  'T& at(index) const': {
    code: '$0.data[exceptions.checkIndex($1,$0.size,$line)]',
    slot: ['$0.data', 'exceptions.checkIndex($1,$0.size,$line)'],
  },
  'T* data() const': '({storage:$0.data,index:0})',
};

const VECTOR_PUSH = '($0.size<$0.capacity?$0.data[$0.size++]=$1:$0.growAndPush($1))';

/** What `vector`, `deque` and `list` have in common. */
const RESIZABLE: OperationTable = {
  'Self create(Elements)': '$0.assignElements($1)',
  'Self create(index, const T&?)': '$0.assignCopies($1,$2,$line)',
  'void assign(Elements)': '$0.assignElements($1)',
  'void assign(index, const T&)': '$0.assignCopies($1,$2,$line)',
  'void resize(index, const T&?)': '$0.resize($1,$2,$line)',
  'void clear()': '$0.clear()',
  'void pop_back()': '$0.popBack("pop_back",$line)',
  'iterator insert(iterator, T)': '$0.insert($1,[$2],$line)',
  'iterator insert(iterator, Elements)': '$0.insert($1,$2.toArray(),$line)',
  'iterator insert(iterator, index, const T&)':
    '$0.insert($1,createVector($T).assignCopies($2,$3,$line).toArray(),$line)',
  'iterator erase(iterator, iterator?)': '$0.erase($1,$2,$line)',
};

const DOUBLE_ENDED: OperationTable = {
  'void push_back(T)': '$0.pushBack($1)',
  'void push_front(T)': '$0.pushFront($1)',
  'void pop_front()': '$0.popFront("pop_front",$line)',
};

/** Tells the deque about each reference to an element, which must survive its growth. */
function pinSlots(table: Record<string, CodeTemplate>): OperationTable {
  const pin = (template: CodeTemplate): CodeTemplate => ({
    ...template,
    lastingSlot: template.slot && ['$0.data', `$0.pin(${template.slot[1]})`],
  });
  return Object.fromEntries(
    Object.entries(table).map(([signature, template]) => [signature, pin(template)])
  );
}

const DEQUE_ENDS = pinSlots({
  ...describeEnd('front', '$0.head'),
  ...describeEnd('back', '$0.head+$0.size-1'),
});

export const SEQUENCE_CLASSES: LibraryClasses = {
  vector: {
    header: 'vector',
    parameters: ['T'],
    size: 24,
    create: 'createVector($T)',
    unsupportedMembers: 'flip',
    members: {
      ...VECTOR_ACCESS,
      ...RESIZABLE,
      'void push_back(T)': VECTOR_PUSH,
      'size_t capacity() const': '$0.capacity',
      'void reserve(index)': '$0.reserve($1,$line)',
      'void shrink_to_fit()': '$0.shrinkToFit()',
    },
  },
  array: {
    header: 'array',
    parameters: ['T', 'N'],
    size: (count, elementSize) => count * elementSize,
    create: 'createVector($T).assignCopies($N,undefined,$line)',
    members: {
      ...VECTOR_ACCESS,
      'void fill(const T&)':
        'algorithms.fill({storage:$0.data,index:0},{storage:$0.data,index:$0.size},$1,$T,$line)',
    },
  },
  initializer_list: {
    header: 'utility',
    displayName: '{ }',
    parameters: ['T'],
    size: 16,
    create: 'createVector($T)',
    members: VECTOR_ACCESS,
  },
  stack: {
    header: 'stack',
    parameters: ['T', 'Container?'],
    size: 80,
    create: 'createVector($T)',
    members: {
      ...COUNTED,
      ...COMPARABLE,
      ...describeEnd('top', '$0.size-1'),
      'Self create(Elements)': '$0.assignElements($1)',
      'void push(T)': VECTOR_PUSH,
      'void pop()': '$0.popBack("pop",$line)',
    },
  },
  queue: {
    header: 'queue',
    parameters: ['T', 'Container?'],
    size: 80,
    create: 'new Deque($T)',
    members: {
      ...COUNTED,
      ...COMPARABLE,
      ...DEQUE_ENDS,
      'Self create(Elements)': '$0.assignElements($1)',
      'void push(T)': '$0.pushBack($1)',
      'void pop()': '$0.popFront("pop",$line)',
    },
  },
  priority_queue: {
    header: 'queue',
    parameters: ['T', 'Container?', 'Compare?'],
    size: 32,
    create: 'new PriorityQueue($T,$less)',
    members: {
      ...COUNTED,
      'Self create(Less)': '$0.setOrdering($1)',
      'Self create(Less, Vector)': '$0.setOrdering($1).assignElements($2)',
      'Self create(Elements)': '$0.assignElements($1)',
      'const T& top() const': {
        code: '($0.data[0]??fail.emptyContainer("top",$line))',
        slot: ['$0.data', '($0.size>0?0:fail.emptyContainer("top",$line))'],
      },
      'void push(T)': '$0.push($1)',
      'void pop()': '$0.pop($line)',
    },
  },
  deque: {
    header: 'deque',
    parameters: ['T'],
    size: 80,
    create: 'new Deque($T)',
    unsupportedMembers: 'shrink_to_fit',
    members: {
      ...COUNTED,
      ...COMPARABLE,
      ...RESIZABLE,
      ...DOUBLE_ENDED,
      ...DEQUE_ENDS,
      ...describeIterators(
        '({storage:$0.data,index:$0.head})',
        '({storage:$0.data,index:$0.head+$0.size})'
      ),
      ...pinSlots({
        'T& operator[](index) const': {
          code: '($0.data[$0.head+$1]??fail.index($1,$0.size,$line,$name))',
          slot: ['$0.data', '($1>=0&&$1<$0.size?$0.head+$1:fail.index($1,$0.size,$line,$name))'],
        },
        'T& at(index) const': {
          code: '$0.data[$0.head+exceptions.checkIndex($1,$0.size,$line)]',
          slot: ['$0.data', '$0.head+exceptions.checkIndex($1,$0.size,$line)'],
        },
      }),
    },
  },
  list: {
    header: 'list',
    parameters: ['T'],
    size: 24,
    create: 'new LinkedList($T)',
    iteratorClass: 'node_iterator',
    members: {
      ...COUNTED,
      ...COMPARABLE,
      ...RESIZABLE,
      ...DOUBLE_ENDED,
      ...describeIterators('$0.end.next', '$0.end'),
      'T& front() const': {
        code: '$0.requireElement($0.end.next,"front",$line)',
        property: 'value',
      },
      'T& back() const': {
        code: '$0.requireElement($0.end.previous,"back",$line)',
        property: 'value',
      },
      'void reverse()': '$0.reverse()',
      'void sort()': '$0.sort($less)',
      'void sort(Less)': '$0.sort($1)',
      'void merge(Self&)': '$0.merge($1,$less)',
      'void unique()': '$0.removeDuplicates($equals)',
      'void remove(T)': '$0.remove($1,$equals)',
      'void remove_if(Predicate)': '$0.removeIf($1)',
      'void splice(iterator, Self&, iterator?, iterator?)': '$0.splice($1,$2,$3,$4,$line)',
    },
  },
};
