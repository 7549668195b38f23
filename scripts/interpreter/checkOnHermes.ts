/**
 * Usage: tsx scripts/interpreter/checkOnHermes.ts [nameFilter]
 * Runs the corpus on Hermes, and without a filter also the generated expressions.
 */
import path from 'node:path';

import { runOnHermes } from '../toolchain/hermes';
import { loadPrograms } from './corpus';
import { createExpressionPrograms } from './expressionPrograms';
import { reportResults } from './report';

async function main(nameFilter?: string): Promise<void> {
  const programs = loadPrograms(nameFilter);
  if (!nameFilter) programs.push(...(await createExpressionPrograms()));
  const stdout = await runOnHermes(path.join(__dirname, 'hermesEntry.ts'), { input: programs });
  reportResults('Programs on Hermes', JSON.parse(stdout) as (string | null)[]);
}

void main(process.argv[2]);
