import { compileAndRun } from '../toolchain/gpp';
import type { CorpusProgram } from './corpus';
import { EXPRESSION_COMPILER_FLAGS, generateExpressionProgram } from './expressionGenerator';
import { generateStatementProgram } from './statementGenerator';

const SEEDS = [101, 202, 303, 404, 505, 606, 707, 808, 909, 1010];

/** These keep each program within the interpreter's limit on source length. */
const STATEMENTS_PER_PROGRAM = 400;
const CASES_PER_PROGRAM = 50;

async function addExpectedStdout(program: CorpusProgram): Promise<CorpusProgram> {
  const { status, stdout, stderr } = await compileAndRun(program.source, '', {
    extraFlags: EXPRESSION_COMPILER_FLAGS,
  });
  if (status !== 'success') throw new Error(`g++ gave ${status} for ${program.name}: ${stderr}`);
  return { ...program, stdout };
}

/** Generates the seeded programs and takes their expected stdout from g++. */
export function createGeneratedPrograms(): Promise<CorpusProgram[]> {
  const programs = SEEDS.flatMap(seed => [
    {
      name: `expressions/seed-${seed}`,
      ...generateExpressionProgram(seed, STATEMENTS_PER_PROGRAM),
    },
    { name: `statements/seed-${seed}`, source: generateStatementProgram(seed, CASES_PER_PROGRAM) },
  ]);
  return Promise.all(programs.map(addExpectedStdout));
}
