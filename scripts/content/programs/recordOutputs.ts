import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { compileAndRunAll } from '../../toolchain/gpp';
import { createProblem, getErrorMessage, type Location, type Problem } from '../problems';
import { editYaml, type YamlEdit } from '../source/editYaml';
import { listExamples, listItems } from '../source/entries';
import type { Content, SourceFile } from '../source/loadContent';
import { normaliseText } from '../source/parseYaml';
import { describeFailure } from './programChecks';
import { listTests, type TestEntry } from './testCases';
import { wrapCode } from './wrapCode';

type Recording = { code: string; key: 'output' | 'expected'; tests: TestEntry[] };

export type OutputChange = Location & YamlEdit & { previousValue?: string };

function listRecordings(content: Content): Recording[] {
  return [
    ...listExamples(content).map(({ example, ...location }): Recording => ({
      code: example.code,
      key: 'output',
      tests: [{ ...location, input: example.input, expected: example.output }],
    })),
    ...listItems(content).flatMap((entry): Recording[] =>
      entry.item.type === 'program'
        ? [{ code: entry.item.referenceCode, key: 'expected', tests: listTests(entry, entry.item) }]
        : []
    ),
  ];
}

function writeEdits(directory: string, source: SourceFile<unknown>, edits: YamlEdit[]): void {
  const filePath = path.join(directory, source.file);
  if (normaliseText(readFileSync(filePath, 'utf8')) !== source.text) {
    throw new Error('the file changed during recording; run content:record again');
  }
  writeFileSync(filePath, editYaml(source.text, edits));
}

/** Runs every example and reference program with g++, and writes the outputs that differ. */
export async function recordOutputs(
  content: Content
): Promise<{ changes: OutputChange[]; problems: Problem[] }> {
  const changes: OutputChange[] = [];
  const problems: Problem[] = [];

  async function runRecording({ code, key, tests }: Recording): Promise<void> {
    const inputs = tests.map(test => test.input);
    const runs = await compileAndRunAll(wrapCode(code), inputs);
    for (const [index, run] of runs.entries()) {
      const { file, keyPath, expected } = tests[index];
      if (run.status !== 'success') {
        problems.push(createProblem(tests[index], `g++: ${describeFailure(run)}`));
        return;
      }
      if (run.stdout !== expected) {
        changes.push({ file, keyPath, key, value: run.stdout, previousValue: expected });
      }
    }
  }
  await Promise.all(listRecordings(content).map(runRecording));

  for (const source of [...content.lessons, ...content.papers, ...content.notes]) {
    const edits = changes.filter(change => change.file === source.file);
    try {
      if (edits.length > 0) writeEdits(content.directory, source, edits);
    } catch (error) {
      problems.push({ file: source.file, keyPath: [], message: getErrorMessage(error) });
    }
  }
  return { changes, problems };
}
