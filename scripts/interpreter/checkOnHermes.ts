/**
 * Usage: tsx scripts/interpreter/checkOnHermes.ts [nameFilter]
 * Runs the corpus on Hermes, and without a filter also the generated programs.
 */
import path from 'node:path';

import { runOnHermes } from '../toolchain/hermes';
import { loadPrograms } from './corpus';
import { createGeneratedPrograms } from './generatedPrograms';
import { reportResults } from './report';

async function main(nameFilter?: string): Promise<void> {
  const programs = loadPrograms(nameFilter);
  if (!nameFilter) programs.push(...(await createGeneratedPrograms()));
  const stdout = await runOnHermes(path.join(__dirname, 'hermesEntry.ts'), { input: programs });
  reportResults('Programs on Hermes', JSON.parse(stdout) as (string | null)[]);
}

void main(process.argv[2]);
