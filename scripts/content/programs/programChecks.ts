/** Turns what the content says about each program into assertions on that program's runs. */
import { extendLocation, type Location } from '../problems';
import { type ItemEntry, listExamples, listItems } from '../source/entries';
import type { Content } from '../source/loadContent';
import { unwrapCode } from '../source/markdown';
import { OPTION_LETTERS, type ProgramSource, type QuestionSource } from '../source/schema';
import { listTests, type TestEntry } from './testCases';
import { fillGap, wrapCode } from './wrapCode';

export type Run = {
  status: 'success' | 'compileError' | 'runtimeError' | 'timeout';
  stdout: string;
  /** The diagnostic of a run that failed. */
  stderr: string;
};

export type ProgramCheck = Location & {
  role: 'listing' | 'distractor' | 'reference' | 'wrong' | 'slow';
  source: string;
  inputs: string[];
  /** Takes one run per input, and returns a message if the runs contradict the content. */
  findMismatch(runs: Run[]): string | undefined;
};

const MAX_QUOTED_LENGTH = 160;
const MAX_DIAGNOSTIC_LINES = 6;

/** The judge's comparison: trailing whitespace on each line and at the end is ignored. */
function trimOutput(output: string): string {
  return output.replace(/[ \t]+$/gm, '').trimEnd();
}

function collapseWhitespace(output: string): string {
  return output.trim().replace(/\s+/g, ' ');
}

function quoteOutput(output: string): string {
  const isLong = output.length > MAX_QUOTED_LENGTH;
  return JSON.stringify(isLong ? `${output.slice(0, MAX_QUOTED_LENGTH)}…` : output);
}

export function describeFailure({ status, stderr }: Run): string {
  return `${status} ${stderr.split('\n').slice(0, MAX_DIAGNOSTIC_LINES).join('\n')}`.trimEnd();
}

function compareOutput(run: Run, expected = '', normalise = trimOutput): string | undefined {
  if (run.status !== 'success') return describeFailure(run);
  if (normalise(run.stdout) === normalise(expected)) return undefined;
  return `printed ${quoteOutput(run.stdout)}, expected ${quoteOutput(expected)}`;
}

/** Returns the key followed by the other options, as plain text. */
function listCandidates(item: QuestionSource): string[] {
  if (item.type !== 'choice') return [item.answer];
  const options = item.optionFormat === 'text' ? item.options.map(unwrapCode) : item.options;
  const keyIndex = OPTION_LETTERS.indexOf(item.answer);
  return [options[keyIndex], ...options.toSpliced(keyIndex, 1)];
}

function listQuestionChecks(location: Location, item: QuestionSource): ProgramCheck[] {
  const { code, check, prints } = item;
  if (code === undefined || (check === undefined && prints === undefined)) return [];
  const [key, ...distractors] = listCandidates(item);
  const listingCheck: ProgramCheck = {
    ...extendLocation(location, 'code'),
    role: 'listing',
    source: wrapCode(check === 'fill' ? fillGap(code, key) : code),
    inputs: [item.input ?? ''],
    findMismatch([run]) {
      if (check === 'compileError') {
        return run.status === 'compileError' ? undefined : `expected compileError: ${run.status}`;
      }
      if (check !== 'output') return compareOutput(run, prints);
      if (distractors.some(distractor => compareOutput(run, distractor) === undefined)) {
        return `printed ${quoteOutput(run.stdout)}, which is an option other than the key`;
      }
      return compareOutput(run, key, item.type === 'blank' ? collapseWhitespace : trimOutput);
    },
  };
  if (check !== 'fill') return [listingCheck];

  const distractorChecks = distractors.map((distractor): ProgramCheck => ({
    ...listingCheck,
    role: 'distractor',
    source: wrapCode(fillGap(code, distractor)),
    findMismatch: ([run]) =>
      compareOutput(run, prints) === undefined
        ? `option ${quoteOutput(distractor)} also prints ${quoteOutput(run.stdout)}`
        : undefined,
  }));
  return [listingCheck, ...distractorChecks];
}

function compareTest(test: TestEntry, run: Run): string | undefined {
  const mismatch = compareOutput(run, test.expected);
  const [key, index] = test.keyPath.slice(-2);
  return mismatch && `${key}[${index}]: ${mismatch}`;
}

function listSolutionChecks(entry: ItemEntry, item: ProgramSource): ProgramCheck[] {
  const tests = listTests(entry, item);
  const inputs = tests.map(test => test.input);
  const checks: ProgramCheck[] = [
    {
      ...extendLocation(entry, 'referenceCode'),
      role: 'reference',
      source: wrapCode(item.referenceCode),
      inputs,
      findMismatch: runs => runs.map((run, index) => compareTest(tests[index], run)).find(Boolean),
    },
    {
      ...extendLocation(entry, 'wrongCode'),
      role: 'wrong',
      source: wrapCode(item.wrongCode),
      inputs,
      findMismatch(runs) {
        if (runs[0].status === 'compileError') return describeFailure(runs[0]);
        const isRejected = runs.some((run, index) => compareTest(tests[index], run));
        return isRejected ? undefined : 'no test rejects it';
      },
    },
  ];
  if (item.slowCode === undefined) return checks;

  const slowCheck: ProgramCheck = {
    ...extendLocation(entry, 'slowCode'),
    role: 'slow',
    source: wrapCode(item.slowCode),
    inputs,
    // It must pass the samples, and every hidden test that it completes.
    findMismatch: runs =>
      runs
        .map((run, index) =>
          index < item.samples.length || run.status === 'success'
            ? compareTest(tests[index], run)
            : undefined
        )
        .find(Boolean),
  };
  return [...checks, slowCheck];
}

export function listProgramChecks(content: Content): ProgramCheck[] {
  const exampleChecks = listExamples(content).map((entry): ProgramCheck => ({
    ...extendLocation(entry, 'code'),
    role: 'listing',
    source: wrapCode(entry.example.code),
    inputs: [entry.example.input],
    findMismatch: ([run]) => compareOutput(run, entry.example.output),
  }));
  const itemChecks = listItems(content).flatMap(entry =>
    entry.item.type === 'program'
      ? listSolutionChecks(entry, entry.item)
      : listQuestionChecks(entry, entry.item)
  );
  return [...exampleChecks, ...itemChecks];
}
