import { readdirSync } from 'node:fs';
import sharp from 'sharp';

import { compileCatalog } from '../../scripts/content/catalog/compileCatalog';
import { createGeneratedFiles } from '../../scripts/content/catalog/createGeneratedFiles';
import {
  MAX_CATALOG_BYTES,
  writeGeneratedFiles,
} from '../../scripts/content/catalog/writeGeneratedFiles';
import {
  createChoice,
  createLesson,
  createNote,
  createPaper,
  createSvg,
  createTemporaryDirectory,
  loadFixture,
} from './fixtures';

function compileFixture(files) {
  return compileCatalog(loadFixture(files).content);
}

function createFiles(contentsByName) {
  return new Map(Object.entries(contentsByName).map(([name, text]) => [name, Buffer.from(text)]));
}

test('a licensed past paper becomes a real Paper from one file', () => {
  const paper = createPaper({ level: 5, kind: 'real', year: 2026, season: 'June' });
  const { index } = compileFixture({ 'papers/level-5-2026-june.yaml': paper });
  expect(index.papers).toMatchObject([
    { id: 'level-5-2026-june', kind: 'real', year: 2026, season: 'June', durationMin: 180 },
  ]);
});

test('lessons are ordered by unit and order, not by file name', () => {
  const { index } = compileFixture({
    'lessons/a.yaml': createLesson({ unit: 'loops' }),
    'lessons/b.yaml': createLesson({ order: 2 }),
    'lessons/c.yaml': createLesson(),
  });
  expect(index.lessons.map(lesson => lesson.id)).toEqual(['c', 'b', 'a']);
});

test('an exercise item takes its id from its page and its tags from its lesson', () => {
  const { itemTags } = compileFixture({ 'lessons/a.yaml': createLesson({ tags: ['loops'] }) });
  expect(itemTags['a.exercise-a']).toEqual(['loops']);
});

test('the note named after a topic teaches it, even if a lesson has the tag', () => {
  const { index } = compileFixture({
    'lessons/a.yaml': createLesson({ tags: ['bitwise'] }),
    'notes/bitwise.yaml': createNote(),
  });
  const topic = index.topics.find(({ id }) => id === 'bitwise');
  expect(topic.taughtIn).toEqual({ kind: 'note', id: 'bitwise' });
});

test.each([
  [{ code: 'cout << 1;', check: 'output' }, expect.stringContaining('main() {\n  cout << 1;')],
  [{ code: 'cout << ____;', check: 'fill', prints: '1' }, undefined],
  [{ code: 'while (true) {}' }, undefined],
])('runnableCode is present only for code that is checked to run: %o', (fields, expected) => {
  const note = createNote({ questions: [createChoice(fields)] });
  const { noteFiles } = compileFixture({ 'notes/a.yaml': note });
  expect(noteFiles[0].items[0].runnableCode).toEqual(expected);
});

test('empty content directories produce an entry module', async () => {
  const files = await createGeneratedFiles(loadFixture({}).content);
  expect(files.get('index.ts').toString()).toContain('"lessons":[]');
});

test.each([
  ['light', [0x1e, 0x1e, 0x1e]],
  ['dark', [0xff, 0xff, 0xff]],
])("a diagram's %s image uses that theme's text colour", async (scheme, expected) => {
  const svg = createSvg('<rect width="340" height="40" fill="var(--text)"/>');
  const files = await createGeneratedFiles(loadFixture({ 'images/a.svg': svg }).content);
  const pixels = await sharp(files.get(`images/a-${scheme}.png`))
    .raw()
    .toBuffer();
  expect([...pixels.subarray(0, 3)]).toEqual(expected);
});

test('writeGeneratedFiles rewrites only changed files', () => {
  const directory = createTemporaryDirectory();
  writeGeneratedFiles(createFiles({ 'a.json': '1', 'b.json': '2' }), directory);
  expect(writeGeneratedFiles(createFiles({ 'a.json': '1', 'b.json': '3' }), directory)).toBe(1);
});

test('writeGeneratedFiles deletes files that are no longer generated', () => {
  const directory = createTemporaryDirectory();
  writeGeneratedFiles(createFiles({ 'a.json': '1' }), directory);
  writeGeneratedFiles(createFiles({ 'b.json': '2' }), directory);
  expect(readdirSync(directory)).toEqual(['b.json']);
});

test('writeGeneratedFiles writes nothing when the catalogue reaches the size limit', () => {
  const directory = createTemporaryDirectory();
  const files = createFiles({ 'a.json': '1', 'b.json': 'x'.repeat(MAX_CATALOG_BYTES) });
  expect(() => writeGeneratedFiles(files, directory)).toThrow('limit 8000000');
  expect(readdirSync(directory)).toEqual([]);
});
