import { compileAndRunAll } from '../../toolchain/gpp';
import { createProblem, type Problem } from '../problems';
import type { ProgramCheck } from './programChecks';

/** Appended to incorrect programs, so that an infinite loop ends after one second of CPU time. */
const CPU_LIMIT_SOURCE = `
#undef int
#include <sys/resource.h>
static const rlimit contentCheckCpuLimit = {1, 1};
static const int contentCheckCpuLimitStatus = setrlimit(RLIMIT_CPU, &contentCheckCpuLimit);
`;

export async function runChecks(checks: ProgramCheck[]): Promise<Problem[]> {
  const problems = await Promise.all(
    checks.map(async check => {
      const isCorrect = check.role === 'listing' || check.role === 'reference';
      const source = isCorrect ? check.source : check.source + CPU_LIMIT_SOURCE;
      const mismatch = check.findMismatch(await compileAndRunAll(source, check.inputs));
      return mismatch ? [createProblem(check, `g++: ${mismatch}`)] : [];
    })
  );
  return problems.flat();
}
