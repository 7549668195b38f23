import { ASSOCIATIVE_CLASSES } from './associative';
import { BITSET_CLASSES } from './bitset';
import { HANDLE_CLASSES } from './iterators';
import { SEQUENCE_CLASSES } from './sequences';
import { STREAM_CLASSES } from './streams';
import { STRING_CLASSES } from './strings';
import type { LibraryClass } from './tableTypes';

export const LIBRARY_CLASSES: ReadonlyMap<string, LibraryClass> = new Map(
  [
    STRING_CLASSES,
    SEQUENCE_CLASSES,
    ASSOCIATIVE_CLASSES,
    BITSET_CLASSES,
    STREAM_CLASSES,
    HANDLE_CLASSES,
  ].flatMap(classes => Object.entries(classes))
);

export function findLibraryClass(name: string): LibraryClass | undefined {
  return LIBRARY_CLASSES.get(name);
}

export function getLibraryClass(name: string): LibraryClass {
  const description = LIBRARY_CLASSES.get(name);
  if (!description) throw new Error(`name ${name} is not a library class`);
  return description;
}
