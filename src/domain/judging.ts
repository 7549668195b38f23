import type { TestCase } from '@/catalog/types';
import type { RunErrorKind, RunResult } from '@/interpreter/types';
import type { CodeRunner } from '@/services/codeRunner';

export type Verdict = 'passed' | 'wrongOutput' | RunErrorKind;

export type TestResult = { test: TestCase; verdict: Verdict; run: RunResult };

/** The lines that are compared: without trailing whitespace and trailing blank lines. */
export function splitOutputLines(output: string): string[] {
  return output
    .trimEnd()
    .split('\n')
    .map(line => line.trimEnd());
}

/** The index of the first line that differs, or undefined when the outputs match. */
export function findDifferingLineIndex(expected: string, actual: string): number | undefined {
  const expectedLines = splitOutputLines(expected);
  const actualLines = splitOutputLines(actual);
  const lineCount = Math.max(expectedLines.length, actualLines.length);
  for (let index = 0; index < lineCount; index++) {
    if (expectedLines[index] !== actualLines[index]) return index;
  }
  return undefined;
}

function getVerdict(test: TestCase, run: RunResult): Verdict {
  if (run.error) return run.error.kind;
  const isMatch = findDifferingLineIndex(test.expected, run.stdout) === undefined;
  return isMatch && !run.isTruncated ? 'passed' : 'wrongOutput';
}

type JudgeOptions = {
  signal?: AbortSignal;
  /** Called after each test with the results so far. */
  onProgress?: (results: TestResult[]) => void;
};

/** Runs `source` on every test, in order. After `signal` aborts, the verdicts are `cancelled`. */
export async function judgeProgram(
  codeRunner: CodeRunner,
  source: string,
  tests: TestCase[],
  { signal, onProgress }: JudgeOptions = {}
): Promise<TestResult[]> {
  const results: TestResult[] = [];
  for (const test of tests) {
    const run = await codeRunner.run({ source, stdin: test.input }, signal);
    results.push({ test, run, verdict: getVerdict(test, run) });
    onProgress?.([...results]);
  }
  return results;
}

export function countPassedTests(verdicts: Verdict[]): number {
  return verdicts.filter(verdict => verdict === 'passed').length;
}

export function areAllTestsPassed(verdicts: Verdict[]): boolean {
  return verdicts.length > 0 && countPassedTests(verdicts) === verdicts.length;
}
