/**
 * Usage: tsx scripts/interpreter/checkAgainstGpp.ts [--write] [nameFilter]
 * Confirms that the test data agrees with g++. `--write` records each program's stdout instead of
 * comparing it. A filter limits the check to the matching programs.
 */
import { parseArgs } from 'node:util';

import { compileAndRun } from '../toolchain/gpp';
import {
  DIAGNOSTIC_KINDS,
  loadDiagnosticCases,
  loadPrograms,
  saveProgram,
  type CorpusProgram,
  type DiagnosticCase,
  type DiagnosticKind,
} from './corpus';
import { createGeneratedPrograms } from './generatedPrograms';
import { findProgramFailure } from './programFailure';
import { reportResults } from './report';

async function checkProgram(program: CorpusProgram, shouldWrite: boolean): Promise<string | null> {
  const { name, source, stdin, standard } = program;
  const { status, stdout, stderr } = await compileAndRun(source, stdin, { standard });
  if (status !== 'success') return `${name}: g++ gave ${status}\n${stderr}`;
  if (stdout === program.stdout) return null;
  if (!shouldWrite) return `${name}: recorded stdout differs from g++'s ${JSON.stringify(stdout)}`;
  saveProgram({ ...program, stdout });
  return null;
}

/** g++ must reject exactly the cases of kind `compile`. */
async function checkDiagnosticCase(
  kind: DiagnosticKind,
  { name, source }: DiagnosticCase
): Promise<string | null> {
  const { status, stderr } = await compileAndRun(source);
  if ((status === 'compileError') === (kind === 'compile')) return null;
  return `${kind} case "${name}": g++ gave ${status}\n${stderr}`;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { write: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const [nameFilter] = positionals;
  const programChecks = loadPrograms(nameFilter).map(program =>
    checkProgram(program, values.write)
  );
  reportResults('Recorded stdout against g++', await Promise.all(programChecks));
  if (nameFilter) return;

  const diagnosticChecks = DIAGNOSTIC_KINDS.flatMap(kind =>
    loadDiagnosticCases(kind).map(diagnosticCase => checkDiagnosticCase(kind, diagnosticCase))
  );
  reportResults('Diagnostic cases against g++', await Promise.all(diagnosticChecks));

  const generatedPrograms = await createGeneratedPrograms();
  reportResults('Generated programs against g++', generatedPrograms.map(findProgramFailure));
}

void main();
