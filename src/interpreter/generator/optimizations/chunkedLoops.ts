import type { StatementOf } from '../../typedTree/statements';
import type { Emitter } from '../emitter';
export function emitChunkedLoop(_emitter: Emitter, _loop: StatementOf<'loop'>): string | undefined {
  return undefined;
}
