import { messages } from '../diagnostics/catalogue';
import { failAtRuntime, type Message } from '../diagnostics/programError';
import type { RuntimeExceptionName } from '../library/prelude';
import { decodeUtf8 } from './io';
import type { Traits, Value } from './storage';

/** A C++ exception in flight. One that the library threw has no `traits` until it is caught. */
export class ThrownException {
  constructor(
    readonly line: number,
    /** What to tell the learner if nothing catches it. */
    readonly describe: () => Message,
    public value: Value,
    public traits?: Traits,
    readonly libraryName?: RuntimeExceptionName
  ) {}
}

type Cause = { index?: number; length?: number; text?: string };

function describeCause(
  name: RuntimeExceptionName,
  what: string,
  { index, length, text }: Cause
): Message {
  if (text !== undefined) return messages.invalidNumberText(what, decodeUtf8(text.slice(0, 40)));
  if (length === undefined) return messages.uncaughtException(name, what);
  return index === undefined
    ? messages.negativeArraySize(String(length))
    : messages.indexOutOfRange('', String(index), length);
}

/** `what` is libstdc++'s own text, which a program can print. */
export function throwLibraryException(
  name: RuntimeExceptionName,
  what: string,
  line: number,
  cause: Cause = {}
): never {
  throw new ThrownException(line, () => describeCause(name, what, cause), what, undefined, name);
}

export class Exceptions {
  /** True once an error or `exit` is unwinding the stack, when destructors must not run. */
  isHalting = false;
  private handled?: ThrownException;
  private readonly libraryTypes = new Map<
    string,
    { traits: Traits; create: (what: Value) => Value }
  >();

  constructor(private readonly describeValue: (value: Value) => string) {}

  defineLibraryType(name: string, traits: Traits, create: (what: Value) => Value): void {
    this.libraryTypes.set(name, { traits, create });
  }

  raise(value: Value, traits: Traits, line: number): never {
    throw new ThrownException(
      line,
      () => messages.uncaughtException(traits.name, this.describeValue(value)),
      value,
      traits
    );
  }

  rethrow(line: number): never {
    throw this.handled ?? failAtRuntime(line, messages.nothingToRethrow());
  }

  /** Tests whether a handler for `typeKey`, or for anything if it is undefined, catches `error`. */
  matches(error: unknown, typeKey: string | undefined): boolean {
    if (!(error instanceof ThrownException)) return false;
    const libraryType = !error.traits && this.libraryTypes.get(error.libraryName ?? '');
    if (libraryType) {
      error.traits = libraryType.traits;
      error.value = libraryType.create(error.value);
    }
    const isCaught = typeKey === undefined || !!error.traits?.typeKeys.includes(typeKey);
    if (isCaught) this.handled = error;
    return isCaught;
  }

  /** Called as `error` passes a scope that has destructors. */
  noteUnwinding(error: unknown): unknown {
    this.isHalting ||= !(error instanceof ThrownException);
    return error;
  }

  /** `at` on a string or container. */
  checkIndex(index: number, length: number, line: number): number {
    if (index >= 0 && index < length) return index;
    const what = `vector::_M_range_check: __n (which is ${index}) >= this->size() (which is ${length})`;
    return throwLibraryException('out_of_range', what, line, { index, length });
  }

  /** `at` on a map. */
  checkEntry(entry: Value, line: number): Value {
    return entry ?? throwLibraryException('out_of_range', 'map::at', line);
  }
}
