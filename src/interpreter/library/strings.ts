import { COUNTED, describeIterators } from './sequences';
import type { CodeTemplate } from '../typedTree/expressions';
import type { LibraryClasses, OperationTable } from './tableTypes';

const SEARCH_METHODS = {
  find: 'find',
  rfind: 'findLast',
  find_first_of: 'findFirstOf',
  find_last_of: 'findLastOf',
  find_first_not_of: 'findFirstNotOf',
  find_last_not_of: 'findLastNotOf',
};

const SEARCHES: OperationTable = Object.fromEntries(
  Object.entries(SEARCH_METHODS).flatMap(([name, method]) => [
    [
      `unsigned long ${name}(const char*, index, index) const`,
      `strings.${method}($0.getText(),cstrings.readBytes($1,$3,$line),$2)`,
    ],
    [`unsigned long ${name}(text, index?) const`, `strings.${method}($0.getText(),$1,$2)`],
    [
      `unsigned long ${name}(char, index?) const`,
      `strings.${method}($0.getText(),characters[$1&255],$2)`,
    ],
  ])
);

/** `index` is code for a checked position. A pointer to the character pins the string's bytes. */
function describeCharacter(code: string, index: string): CodeTemplate {
  return {
    code,
    slot: ['($0.text===null?$0.data:$0.getWritableData())', index],
    lastingSlot: ['$0.pin()', index],
  };
}

function describeCheckedCharacter(index: string): CodeTemplate {
  return describeCharacter(`$0.read(${index},$line)`, index);
}

export const CREATE_STRING_CODE = 'createString(memory,$0)';

export const GET_TEXT_CODE = '($0.text??$0.getText())';

export const C_STRING_CODE = '({index:0,storage:$0.pin()})';

const PUSH = '($0.text===null&&$0.size<$0.capacity?$0.data[$0.size++]=$1:$0.pushBack($1))';

const STRING_MEMBERS: OperationTable = {
  ...COUNTED,
  ...SEARCHES,
  ...describeIterators('({storage:$0.pin(),index:0})', '({storage:$0.pin(),index:$0.size})'),
  'text create(text) const': '$1',
  'text create(index, char) const': 'strings.repeat($1,$2,$line)',
  'text create(exact string, index) const': 'strings.slice($1.getText(),$2,-1,$line)',
  'text create(const char*, index) const': 'cstrings.readBytes($1,$2,$line)',
  'text create(text, index, index) const': 'strings.slice($1,$2,$3,$line)',
  'text create(Elements) const': 'strings.fromElements($1)',
  'size_t length() const': '$0.size',
  'char& operator[](index) const': {
    ...describeCharacter(
      '($0.data[$1]??$0.read($1,$line,$name))',
      '($1>=0&&$1<=$0.size?$1:fail.index($1,$0.size,$line,$name))'
    ),
    subscriptOf: 'string',
  },
  'char& at(index) const': describeCheckedCharacter('exceptions.checkIndex($1,$0.size,$line)'),
  'char& front() const': describeCheckedCharacter(
    '($0.size>0?0:fail.emptyContainer("front",$line))'
  ),
  'char& back() const': describeCheckedCharacter(
    '($0.size>0?$0.size-1:fail.emptyContainer("back",$line))'
  ),
  'const char* c_str() const': C_STRING_CODE,
  'const char* data() const': C_STRING_CODE,
  'text substr(index, index) const': '$0.substring($1,$2,$line)',
  'text substr(index?) const': '$0.substring($1??0,-1,$line)',
  'size_t copy(char*, index, index?)':
    '(cstrings.writeBytes($1,$t=$0.substring($3??0,$2,$line),$line),$t.length)',
  'int compare(text) const': 'strings.compare($0.getText(),$1)',
  'int compare(index, index, text, index?, index?) const':
    'strings.compare($0.substring($1,$2,$line),strings.slice($3,$4,$5,$line))',
  'Self& operator=(char)': '$0.setText(characters[$1&255])',
  'Self& operator+=(char)': PUSH,
  'Self& operator+=(text)': '$0.append($1)',
  'Self& operator+=(Elements)': '$0.append(strings.fromElements($1))',
  'void push_back(char)': PUSH,
  'void pop_back()': '$0.popBack($line)',
  'Self& append(text)': '$0.append($1)',
  'Self& append(index, char)': '$0.append(strings.repeat($1,$2,$line))',
  'Self& append(const char*, index)': '$0.append(cstrings.readBytes($1,$2,$line))',
  'Self& append(exact string, index)': '$0.append(strings.slice($1.getText(),$2,-1,$line))',
  'Self& append(text, index, index)': '$0.append(strings.slice($1,$2,$3,$line))',
  'Self& append(Elements)': '$0.append(strings.fromElements($1))',
  'Self& assign(text)': '$0.setText($1)',
  'Self& assign(index, char)': '$0.setText(strings.repeat($1,$2,$line))',
  'Self& assign(const char*, index)': '$0.setText(cstrings.readBytes($1,$2,$line))',
  'Self& assign(text, index, index)': '$0.setText(strings.slice($1,$2,$3,$line))',
  'Self& assign(Elements)': '$0.setText(strings.fromElements($1))',
  'Self& insert(index, text)': '$0.replace($1,0,$2,$line)',
  'Self& insert(index, const char*, index)':
    '$0.replace($1,0,cstrings.readBytes($2,$3,$line),$line)',
  'Self& insert(index, index, char)': '$0.replace($1,0,strings.repeat($2,$3,$line),$line)',
  'Self& insert(index, text, index, index)': '$0.replace($1,0,strings.slice($2,$3,$4,$line),$line)',
  'iterator insert(iterator, char)': '$0.replaceRange($1,$1,characters[$2&255],$line)',
  'iterator insert(iterator, index, char)':
    '$0.replaceRange($1,$1,strings.repeat($2,$3,$line),$line)',
  'iterator insert(iterator, Elements)': '$0.replaceRange($1,$1,strings.fromElements($2),$line)',
  'Self& erase(index?, index?)': '$0.replace($1??0,$2??-1,"",$line)',
  'iterator erase(iterator, iterator?)': '$0.replaceRange($1,$2,"",$line)',
  'Self& replace(index, index, text)': '$0.replace($1,$2,$3,$line)',
  'Self& replace(index, index, const char*, index)':
    '$0.replace($1,$2,cstrings.readBytes($3,$4,$line),$line)',
  'Self& replace(index, index, index, char)': '$0.replace($1,$2,strings.repeat($3,$4,$line),$line)',
  'Self& replace(index, index, text, index, index)':
    '$0.replace($1,$2,strings.slice($3,$4,$5,$line),$line)',
  'Self& replace(iterator, iterator, text)': '$0.replaceRange($1,$2,$3,$line)',
  'Self& replace(iterator, iterator, index, char)':
    '$0.replaceRange($1,$2,strings.repeat($3,$4,$line),$line)',
  'Self& replace(iterator, iterator, Elements)':
    '$0.replaceRange($1,$2,strings.fromElements($3),$line)',
  'void clear()': '$0.setText("")',
  'void resize(index, char?)': '$0.resize($1,$2,$line)',
  'void reserve(index)': '0',
  'void shrink_to_fit()': '0',
};

/** These apply when at least one operand is a `string`. Byte strings compare as C++ strings do. */
export const STRING_OPERATORS: OperationTable = {
  'text operator+(text, text) const': 'strings.concat($0,$1)',
  'text operator+(text, exact char) const': 'strings.concat($0,characters[$1&255])',
  'text operator+(exact char, text) const': 'strings.concat(characters[$0&255],$1)',
  'bool operator==(text, text) const': '($0===$1)',
  'bool operator!=(text, text) const': '($0!==$1)',
  ...Object.fromEntries(
    ['<', '>', '<=', '>='].map(operator => [
      `bool operator${operator}(text, text) const`,
      `($0${operator}$1)`,
    ])
  ),
};

export const STRING_CLASSES: LibraryClasses = {
  string: {
    header: 'string',
    size: 32,
    create: 'createString(memory,"")',
    unsupportedMembers: 'capacity starts_with ends_with',
    members: STRING_MEMBERS,
  },
};
