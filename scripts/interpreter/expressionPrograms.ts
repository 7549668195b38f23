import { compileAndRun } from '../toolchain/gpp';
import type { CorpusProgram } from './corpus';
import { EXPRESSION_COMPILER_FLAGS, generateExpressionProgram } from './expressionGenerator';

const SEEDS = [101, 202, 303, 404, 505, 606, 707, 808, 909, 1010];
/** Keeps each program within the interpreter's limit on source length. */
const STATEMENTS_PER_PROGRAM = 400;

/** Generates the seeded expression programs and takes their expected stdout from g++. */
export function createExpressionPrograms(): Promise<CorpusProgram[]> {
  return Promise.all(
    SEEDS.map(async seed => {
      const { source, statements } = generateExpressionProgram(seed, STATEMENTS_PER_PROGRAM);
      const { status, stdout, stderr } = await compileAndRun(source, '', {
        extraFlags: EXPRESSION_COMPILER_FLAGS,
      });
      if (status !== 'success') throw new Error(`g++ gave ${status} for seed ${seed}: ${stderr}`);
      return { name: `expressions/seed-${seed}`, source, stdout, statements };
    })
  );
}
