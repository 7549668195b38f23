import path from 'node:path';

import { runOnHermes } from '../../toolchain/hermes';
import { createProblem, type Problem } from '../problems';
import type { Timing, TimingJob } from './hermesEntry';
import type { ProgramCheck } from './programChecks';

/** A tenth of the 2,000 ms time limit, times three for measurement noise. */
const MAX_REFERENCE_MS = 600;

function findMismatch(check: ProgramCheck, { elapsedMs, errorKind }: Timing): string | undefined {
  if (check.role === 'slow') {
    if (errorKind === 'timeLimit') return undefined;
    return `expected timeLimit, got ${errorKind ?? 'success'} with at most ${elapsedMs} ms per test`;
  }
  if (errorKind) return `failed with ${errorKind} after ${elapsedMs} ms`;
  return elapsedMs > MAX_REFERENCE_MS
    ? `slowest test took ${elapsedMs} ms (limit ${MAX_REFERENCE_MS} ms)`
    : undefined;
}

export async function runChecks(checks: ProgramCheck[]): Promise<Problem[]> {
  const timedChecks = checks.filter(({ role }) => role === 'reference' || role === 'slow');
  const input: TimingJob[] = timedChecks.map(({ source, inputs }) => ({ source, inputs }));
  const stdout = await runOnHermes(path.join(__dirname, 'hermesEntry.ts'), { input });
  const timings = JSON.parse(stdout) as Timing[];
  return timedChecks.flatMap((check, index) => {
    const mismatch = findMismatch(check, timings[index]);
    return mismatch ? createProblem(check, `Hermes: ${mismatch}`) : [];
  });
}
