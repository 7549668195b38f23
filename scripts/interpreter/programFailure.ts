import { runProgram } from '../../src/interpreter';
import type { CorpusProgram } from './corpus';

/** Generous, so that a loaded machine does not turn a correct program into a failure. */
const CHECK_TIMEOUT_MS = 20_000;

/** Runs `program` and describes how it departs from its recorded stdout, if it does. */
export function findProgramFailure(program: CorpusProgram): string | undefined {
  const { stdout, error } = runProgram(program.source, program.stdin ?? '', {
    timeoutMs: CHECK_TIMEOUT_MS,
  });
  if (error) {
    const sourceLine = program.source.split('\n')[error.line - 1] ?? '';
    return `${program.name}: ${error.kind} on line ${error.line}: ${error.message}\n    ${sourceLine.trim()}`;
  }
  if (stdout === program.stdout) return undefined;

  const expectedLines = (program.stdout ?? '').split('\n');
  const actualLines = stdout.split('\n');
  const differingIndex = expectedLines.findIndex((line, index) => line !== actualLines[index]);
  const lineIndex = differingIndex < 0 ? expectedLines.length : differingIndex;
  return [
    `${program.name}: stdout differs on line ${lineIndex + 1} ${program.statements?.[lineIndex] ?? ''}`,
    `    expected ${JSON.stringify(expectedLines[lineIndex])}`,
    `    actual   ${JSON.stringify(actualLines[lineIndex])}`,
  ].join('\n');
}
