import type { Variable } from '../typedTree/symbols';

/** `index` is the variable's position among the values that its frame's reader returns. */
export type TraceSlot = { variable: Variable; index: number; isBoxed: boolean };

/** A position in the program at which a frame can be. */
export type TraceSite = { line: number; functionName: string; slots: TraceSlot[] };

/** What the generator tells the recorder about the probes that it emitted. */
export type TraceMap = { sites: TraceSite[]; globals: TraceSlot[] };
