/** An index of every name in the library table. */
import { LIBRARY_CLASSES } from './classes';
import { LIBRARY_CONSTANTS } from './constants';
import { FUNCTIONS_BY_HEADER, SPECIAL_FORM_HEADERS } from './functions';
import { getHeaderToInclude, isCHeader } from './headers';
import { PRELUDE_CLASSES, PRELUDE_FUNCTIONS } from './prelude';
import { MEMBER_TYPE_WORDS, TYPE_ALIASES } from './typeAliases';

export type LibraryNameKind = 'type' | 'typeTemplate' | 'function' | 'constant';

export type LibraryName = {
  kind: LibraryNameKind;
  header: string;
  /** The header to suggest when the name is not visible. */
  include: string;
  isGlobal: boolean;
  /** False for a name that a C++11 program is free to use for its own globals. */
  isInCpp11: boolean;
};

const LATER_NAMES = ['size', 'gcd', 'lcm', 'clamp', 'rbegin', 'rend', 'cbegin', 'cend'];

function indexLibraryNames(): Map<string, LibraryName> {
  const names = new Map<string, LibraryName>();
  const add = (name: string, kind: LibraryNameKind, header: string) => {
    if (names.has(name)) return;
    const isInCpp11 = !LATER_NAMES.includes(name);
    names.set(name, {
      kind,
      header,
      include: getHeaderToInclude(header),
      isGlobal: isCHeader(header),
      isInCpp11,
    });
  };
  LIBRARY_CONSTANTS.forEach(({ header }, name) => add(name, 'constant', header));
  LIBRARY_CLASSES.forEach(
    ({ header, parameters }, name) =>
      header && add(name, parameters ? 'typeTemplate' : 'type', header)
  );
  TYPE_ALIASES.forEach(({ header }, name) => add(name, 'type', header));
  PRELUDE_CLASSES.forEach(({ header, source }, name) =>
    add(name, source.startsWith('template') ? 'typeTemplate' : 'type', header)
  );
  const checkerTemplates = {
    pair: 'utility',
    tuple: 'tuple',
    function: 'functional',
    numeric_limits: 'limits',
  };
  for (const [name, header] of Object.entries(checkerTemplates)) add(name, 'typeTemplate', header);
  for (const [name, header] of Object.entries(SPECIAL_FORM_HEADERS)) add(name, 'function', header);
  for (const [header, table] of Object.entries(FUNCTIONS_BY_HEADER)) {
    for (const signature of Object.keys(table))
      add(/(\w+)\(/.exec(signature)?.[1] ?? '', 'function', header);
  }
  PRELUDE_FUNCTIONS.forEach(({ header }, name) => add(name, 'function', header));
  return names;
}

const LIBRARY_NAMES = indexLibraryNames();

export function findLibraryName(name: string): LibraryName | undefined {
  return LIBRARY_NAMES.get(name);
}

export function getLibraryNameKind(name: string): LibraryNameKind | undefined {
  return LIBRARY_NAMES.get(name)?.kind;
}

export function listLibraryNames(): string[] {
  return [...LIBRARY_NAMES.keys()];
}

export function isMemberTypeName(name: string): boolean {
  return MEMBER_TYPE_WORDS.has(name) || name === 'reference' || name === 'const_reference';
}
