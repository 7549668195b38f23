/**
 * Moves a trace from the worker to the main thread as lines of JSON: a summary, then the steps in
 * chunks. Decoding a whole trace would take many frames, so a chunk is decoded when first read.
 */
import { parse, stringify } from '@ungap/structured-clone/json';

import type { TraceResult, TraceStep } from '@/interpreter/types';

import type { Trace } from './codeRunner';

/**
 * An object that the steps of a chunk share is written once. A larger chunk repeats fewer objects
 * and takes longer to decode.
 */
export const CHUNK_STEP_COUNT = 50;

type TraceSummary = Omit<Trace, 'getStep'>;

export function encodeTrace({ steps, ...result }: TraceResult): string {
  const summary: TraceSummary = {
    ...result,
    stepCount: steps.length,
    firstOverflowIndex: steps.findIndex(step => step.overflowNote !== undefined),
  };
  const lines = [stringify(summary)];
  for (let startIndex = 0; startIndex < steps.length; startIndex += CHUNK_STEP_COUNT) {
    lines.push(stringify(steps.slice(startIndex, startIndex + CHUNK_STEP_COUNT)));
  }
  return lines.join('\n');
}

export function decodeTrace(encodedTrace: string): Trace {
  const [encodedSummary, ...encodedChunks] = encodedTrace.split('\n');
  const summary: TraceSummary = parse(encodedSummary);
  const chunks: TraceStep[][] = [];

  function getStep(stepIndex: number): TraceStep {
    const chunkIndex = Math.floor(stepIndex / CHUNK_STEP_COUNT);
    chunks[chunkIndex] ??= parse(encodedChunks[chunkIndex]) as TraceStep[];
    return chunks[chunkIndex][stepIndex % CHUNK_STEP_COUNT];
  }

  return { ...summary, getStep };
}
