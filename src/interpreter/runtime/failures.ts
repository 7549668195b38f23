/** The error paths of the checks that generated code makes inline. */
import { messages } from '../diagnostics/catalogue';
import { failAtRuntime, rejectUnsupported, UNKNOWN_LINE } from '../diagnostics/programError';
import type { IntegerValue } from './io';
import type { Storage, Value } from './storage';

export const fail = {
  index: (index: IntegerValue, length: number, line: number, name = '') =>
    failAtRuntime(line, messages.indexOutOfRange(name, String(index), length)),

  /** A read of `storage[index]` gave `undefined`: creates the object there, or reports the index. */
  element(storage: Storage, index: number, line: number, name: string): Value {
    const isLazy = storage.lazyTraits && index >= 0 && index < storage.length;
    return isLazy
      ? storage.lazyTraits?.memory.materialize(storage, index)
      : fail.index(index, storage.length, line, name);
  },

  division: (dividend: IntegerValue, line: number) =>
    failAtRuntime(line, messages.divisionByZero(String(dividend))),
  emptyContainer: (operation: string, line: number) =>
    failAtRuntime(line, messages.emptyContainer(operation)),
  iterator: (line: number) => failAtRuntime(line, messages.invalidIterator()),
  assertion: (line: number) => failAtRuntime(line, messages.failedAssertion()),
  emptyFunction: (line: number) => failAtRuntime(line, messages.emptyFunction()),
  pureVirtualCall: () => failAtRuntime(UNKNOWN_LINE, messages.emptyFunction()),
  missingComparator: () => failAtRuntime(UNKNOWN_LINE, messages.emptyFunction()),
  scanTarget: (line: number) => failAtRuntime(line, messages.scanfWithoutAddress()),
  formatArgument: (line: number) => failAtRuntime(line, messages.objectInPrintf()),
  untypedAllocation: (line: number) => rejectUnsupported(line, '`malloc` without a cast'),
};
