/** Which names each `#include` makes visible, following what libstdc++ 12 includes in turn. */

/** Groups of names that come with other headers, and the header to suggest for each. */
const GROUP_HEADERS: Record<string, string> = {
  'basic algorithms': 'algorithm',
  'function objects': 'functional',
  ios: 'iostream',
};

const CONTAINER_BASICS = ['cstddef', 'utility', 'iterator', 'basic algorithms', 'function objects'];

const INCLUDED_HEADERS: Record<string, string[]> = {
  iostream: ['ios', 'stdexcept', 'string', 'ctime'],
  istream: ['ios', 'stdexcept', 'string', 'ctime'],
  ostream: ['ios', 'stdexcept', 'string', 'ctime'],
  iomanip: ['istream'],
  sstream: ['istream'],
  fstream: ['istream'],
  string: [...CONTAINER_BASICS, 'cstdio', 'cstdlib', 'cctype', 'cstdint'],
  stdexcept: ['string'],
  exception: ['stdexcept'],
  bitset: ['string'],
  vector: CONTAINER_BASICS,
  array: CONTAINER_BASICS,
  deque: CONTAINER_BASICS,
  list: CONTAINER_BASICS,
  stack: ['deque'],
  queue: ['deque', 'vector'],
  set: CONTAINER_BASICS,
  map: [...CONTAINER_BASICS, 'tuple'],
  unordered_set: [...CONTAINER_BASICS, 'tuple'],
  unordered_map: [...CONTAINER_BASICS, 'tuple'],
  algorithm: [...CONTAINER_BASICS, 'cstdlib'],
  numeric: ['cstddef', 'utility'],
  functional: ['function objects', 'tuple'],
  tuple: ['utility'],
  utility: ['cstddef'],
  iterator: ['cstddef', 'utility'],
  initializer_list: ['utility'],
  limits: [],
  new: ['cstddef'],
  memory: CONTAINER_BASICS,
  random: ['cmath', 'limits', 'numeric', 'string', 'vector'],
  cmath: ['cstdlib'],
  cstdio: ['cstddef'],
  cstdlib: ['cstddef', 'cstdint'],
  cstring: ['cstddef'],
  ctime: ['cstddef'],
  cinttypes: ['cstdint'],
  cassert: [],
  cctype: [],
  cfloat: [],
  climits: [],
  cstdbool: [],
  cstddef: [],
  cstdint: [],
};

const C_HEADERS = Object.keys(INCLUDED_HEADERS).filter(header => header[0] === 'c');

for (const header of C_HEADERS) INCLUDED_HEADERS[`${header.slice(1)}.h`] = [header];
INCLUDED_HEADERS['bits/stdc++.h'] = Object.keys(INCLUDED_HEADERS).filter(
  header => !header.endsWith('.h')
);
INCLUDED_HEADERS['math.h'].push('global overloads');
INCLUDED_HEADERS['stdlib.h'].push('global overloads');
INCLUDED_HEADERS['bits/extc++.h'] = ['bits/stdc++.h'];
INCLUDED_HEADERS['memory.h'] = ['cstring'];
INCLUDED_HEADERS['malloc.h'] = ['cstdlib'];

/** Contest templates include these without using them. Using a name from one is still unsupported. */
const TOLERATED_HEADERS =
  `cerrno cfenv chrono ciso646 clocale complex csetjmp csignal cstdarg cwchar cwctype errno.h ios iosfwd iso646.h
  locale locale.h stdarg.h streambuf strings.h type_traits typeinfo unistd.h valarray`.split(/\s+/);

for (const header of TOLERATED_HEADERS) INCLUDED_HEADERS[header] = [];

export const SUPPORTED_HEADERS = Object.keys(INCLUDED_HEADERS);

/** Real headers that could be mistaken for a misspelling of a supported one. */
const UNSUPPORTED_HEADERS =
  /^(regex|ratio|span|bit|any|io\.h|conio\.h|wchar\.h|wctype\.h|strstream|ctgmath|tgmath\.h)$/;

export function isUnsupportedHeader(header: string): boolean {
  return UNSUPPORTED_HEADERS.test(header);
}

/** Returns undefined for a header that is not supported. */
export function listProvidedHeaders(header: string): Set<string> | undefined {
  if (!SUPPORTED_HEADERS.includes(header)) return undefined;
  const provided = new Set([header]);
  for (const name of provided) INCLUDED_HEADERS[name]?.forEach(included => provided.add(included));
  return provided;
}

export function getHeaderToInclude(header: string): string {
  return GROUP_HEADERS[header] ?? header;
}

/** The names of C headers are in the global namespace. The empty header is the compiler's own. */
export function isCHeader(header: string): boolean {
  return header === '' || C_HEADERS.includes(header);
}
