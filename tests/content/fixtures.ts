import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';

import { CONTENT_DIRECTORY } from '../../scripts/content/paths';
import { formatProblem } from '../../scripts/content/problems';
import { loadContent } from '../../scripts/content/source/loadContent';

const temporaryDirectories = [];

afterAll(() => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true });
});

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'loopling-content-'));
  temporaryDirectories.push(directory);
  return directory;
}

/** Loads the real units, levels and topics plus `files`, whose values are text or YAML data. */
export function loadFixture(files, filters = []) {
  const directory = createTemporaryDirectory();
  for (const file of ['units.yaml', 'levels.yaml', 'topics.yaml']) {
    cpSync(path.join(CONTENT_DIRECTORY, file), path.join(directory, file));
  }
  for (const [file, value] of Object.entries(files)) {
    const text =
      typeof value === 'string' ? value : stringify(value, { aliasDuplicateObjects: false });
    mkdirSync(path.dirname(path.join(directory, file)), { recursive: true });
    writeFileSync(path.join(directory, file), text);
  }
  const { content, problems } = loadContent(directory, filters);
  return { content, messages: problems.map(formatProblem) };
}

export function createChoice(fields = {}) {
  return {
    id: 'q1',
    type: 'choice',
    stem: 'What does this print?',
    options: ['1', '2', '3', '4'],
    answer: 'A',
    explanation: 'It prints 1.',
    tags: ['output'],
    ...fields,
  };
}

/** The task is to print twice the input. */
export function createProgram(fields = {}) {
  const tests = [1, 2, 3, 4, 5, 6, 7, 8].map(n => ({ input: `${n}\n`, expected: `${2 * n}\n` }));
  return {
    id: 'p1',
    type: 'program',
    title: 'Double',
    stem: 'Print twice n.',
    inputFormat: 'n',
    outputFormat: 'Twice n.',
    constraints: '1 ≤ n ≤ 9',
    samples: tests.slice(0, 2),
    tests,
    referenceCode: 'int n;\ncin >> n;\ncout << 2 * n << endl;',
    wrongCode: 'int n;\ncin >> n;\ncout << n * n << endl;',
    explanation: 'Multiply by 2.',
    tags: ['operators'],
    ...fields,
  };
}

export function createNote(fields = {}) {
  const questions = ['q1', 'q2', 'q3'].map(id => createChoice({ id }));
  return { title: 'Bits', level: 3, tags: ['bitwise'], body: 'Bits.', questions, ...fields };
}

export function createLesson(fields = {}) {
  const text = { title: 'Title', body: 'Body.' };
  const example = { ...text, kind: 'example', code: 'int main() {}', output: '' };
  const exercise = { kind: 'exercise', item: createChoice({ id: undefined, tags: undefined }) };
  return {
    unit: 'output',
    order: 1,
    title: 'Printing',
    summary: 'Print things.',
    durationMin: 6,
    level: 1,
    tags: ['output'],
    pages: [
      ...['a', 'b'].flatMap(suffix => [
        { id: `idea-${suffix}`, kind: 'explain', ...text },
        { id: `example-${suffix}`, ...example },
        { id: `exercise-${suffix}`, ...exercise },
      ]),
      { id: 'summary', kind: 'summary', ...text },
    ],
    quiz: [1, 2, 3, 4, 5].map(number => createChoice({ id: `q${number}` })),
    ...fields,
  };
}

export function createPaper(fields = {}, keys = 'ABCDABCDABCDABC') {
  const items = [
    ...[...keys].map((answer, index) => createChoice({ id: `c${index}`, answer })),
    ...Array.from({ length: 10 }, (_, index) =>
      createChoice({ id: `t${index}`, type: 'truefalse', options: undefined, answer: index < 5 })
    ),
    createProgram({ id: 'p1' }),
    createProgram({ id: 'p2' }),
  ];
  return { level: 2, title: 'Sample paper A', kind: 'sample', premium: false, items, ...fields };
}

export function createSvg(elements) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 40">${elements}</svg>`;
}
