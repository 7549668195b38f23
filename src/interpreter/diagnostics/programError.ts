import type { Diagnostic, RunErrorKind } from '../types';
import { messages } from './catalogue';

export type Message = Omit<Diagnostic, 'line'>;

/** The line of an error raised where none is known; the run substitutes the current line. */
export const UNKNOWN_LINE = 0;

/** Stops compilation or execution with a diagnostic for the learner. */
export class ProgramError {
  constructor(
    readonly kind: RunErrorKind,
    readonly line: number,
    readonly details: Message
  ) {}
}

/** Reports code that g++ also rejects. */
export function reject(line: number, details: Message): never {
  throw new ProgramError('compile', line, details);
}

/** Reports valid C++ that the interpreter does not implement. `feature` is a noun phrase. */
export function rejectUnsupported(line: number, feature: string): never {
  throw new ProgramError('unsupported', line, messages.unsupported(feature));
}

export function failAtRuntime(line: number, details: Message): never {
  throw new ProgramError('runtime', line, details);
}
