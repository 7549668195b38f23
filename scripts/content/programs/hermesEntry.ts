/** Runs on Hermes. Prints one `Timing` per job as a JSON array. */
import { runProgram } from '../../../src/interpreter';

export type TimingJob = { source: string; inputs: string[] };

/** The slowest test of a job, or the first test that failed. */
export type Timing = { elapsedMs: number; errorKind?: string };

declare const HERMES_INPUT: TimingJob[];
declare function print(text: string): void;

function measureJob({ source, inputs }: TimingJob): Timing {
  let elapsedMs = 0;
  for (const input of inputs) {
    const startMs = Date.now();
    const { error } = runProgram(source, input);
    elapsedMs = Math.max(elapsedMs, Date.now() - startMs);
    if (error) return { elapsedMs, errorKind: error.kind };
  }
  return { elapsedMs };
}

print(JSON.stringify(HERMES_INPUT.map(measureJob)));
