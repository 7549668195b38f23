import { runProgram } from '../../../src/interpreter';
import type { RunErrorKind } from '../../../src/interpreter/types';
import { createProblem, type Problem } from '../problems';
import type { ProgramCheck, Run } from './programChecks';

/** Long enough for a correct program on a loaded machine. The Hermes engine checks speed. */
const CORRECT_PROGRAM_TIMEOUT_MS = 20_000;

const RUN_STATUSES: Partial<Record<RunErrorKind, Run['status']>> = {
  compile: 'compileError',
  runtime: 'runtimeError',
  memoryLimit: 'runtimeError',
  timeLimit: 'timeout',
};

function findMismatch(check: ProgramCheck): string | undefined {
  const timeoutMs = check.role === 'wrong' ? undefined : CORRECT_PROGRAM_TIMEOUT_MS;
  const runs: Run[] = [];
  for (const input of check.inputs) {
    const { stdout, error } = runProgram(check.source, input, { timeoutMs });
    const stderr = error ? `line ${error.line}: ${error.message}` : '';
    const status = error ? RUN_STATUSES[error.kind] : 'success';
    // An unsupported feature or an internal error is never the failure that a check expects.
    if (!status) return `${error?.kind} ${stderr}`;
    runs.push({ status, stdout, stderr });
    if (status === 'timeout') break;
  }
  return check.findMismatch(runs);
}

export async function runChecks(checks: ProgramCheck[]): Promise<Problem[]> {
  return checks
    .filter(check => check.role !== 'distractor' && check.role !== 'slow')
    .flatMap(check => {
      const mismatch = findMismatch(check);
      return mismatch ? createProblem(check, `interpreter: ${mismatch}`) : [];
    });
}
