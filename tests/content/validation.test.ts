import { validateDiagram } from '../../scripts/content/diagrams/validateDiagram';
import { validateIntegrity } from '../../scripts/content/validation/validateIntegrity';
import { validateStructure } from '../../scripts/content/validation/validateStructure';
import { validateStyle } from '../../scripts/content/validation/validateStyle';
import {
  createChoice,
  createLesson,
  createNote,
  createPaper,
  createProgram,
  createSvg,
  loadFixture,
} from './fixtures';

function listMessages(files) {
  const { content, messages } = loadFixture(files);
  const problems = [
    ...validateIntegrity(content),
    ...validateStructure(content),
    ...validateStyle(content),
    ...content.diagrams.flatMap(validateDiagram),
  ];
  return [...messages, ...problems.map(problem => problem.message)];
}

test('a complete lesson, paper, note and diagram have no problems', () => {
  const messages = listMessages({
    'lessons/printing.yaml': createLesson(),
    'papers/level-2-a.yaml': createPaper(),
    'notes/bits.yaml': createNote({ body: 'A [bit](term:bit). ![A bit](bit) `a[i](j)`' }),
    'glossary/terms.yaml': { bit: { term: 'bit', definition: '0 or 1.', chinese: '位' } },
    'images/bit.svg': createSvg('<text y="20" fill="var(--blue)">n ≤ 9</text>'),
  });
  expect(messages).toEqual([]);
});

test.each([
  [{ tags: ['juggling'] }, 'unknown tag juggling'],
  [{ stem: 'A [bit](term:bit).' }, 'unknown term bit'],
  [{ stem: '![A tree](tree)' }, 'unknown image tree'],
  [{ id: 'q2' }, 'item id bits.q2 is already in'],
  [{ check: 'output' }, 'check and prints need code'],
  [{ check: 'fill', code: 'cout << ____;' }, 'check: fill needs prints'],
  [{ code: 'x'.repeat(49) }, 'line has 49 columns'],
  [{ stem: `\`\`\`cpp\n${'x'.repeat(49)}\n\`\`\`` }, 'line has 49 columns'],
  [{ options: ['1', '1', '2', '3'] }, 'two options are identical'],
  [{ explanation: 'Option B forgets the carry.' }, 'refers to an option'],
])('the item fields %o are reported', (fields, expected) => {
  const questions = createNote().questions.with(0, createChoice(fields));
  const messages = listMessages({ 'notes/bits.yaml': createNote({ questions }) });
  expect(messages).toEqual([expect.stringContaining(expected)]);
});

test.each([
  [{ quiz: [] }, 'quiz item count is 0, expected 5'],
  [{ durationMin: 11 }, 'durationMin is 11, expected 5 to 10'],
  [{ unit: 'loops' }, 'program exercise count is 0, expected 1 or more'],
  [{ requiredUnits: ['greedy'] }, 'unknown course unit greedy'],
])('the lesson fields %o are reported', (fields, expected) => {
  expect(listMessages({ 'lessons/a.yaml': createLesson(fields) })).toEqual([expected]);
});

test('a paper without 27 items is reported', () => {
  expect(listMessages({ 'papers/a.yaml': createPaper({ items: [createChoice()] }) })).toEqual([
    'items must be 15 choice, 10 truefalse and 2 program, in that order',
  ]);
});

test('a sample paper with unevenly spread keys is reported', () => {
  expect(listMessages({ 'papers/a.yaml': createPaper({}, 'AAAAAABBBCCCDDD') })).toEqual([
    'count of key A is 6, expected 2 to 5',
  ]);
});

test('a real paper may have any keys', () => {
  const paper = createPaper({ kind: 'real', year: 2026, season: 'June' }, 'A'.repeat(15));
  expect(listMessages({ 'papers/a.yaml': paper })).toEqual([]);
});

test('a test without a recorded output is reported', () => {
  const program = createProgram({ id: 'p2', samples: [{ input: '1' }, { input: '2' }] });
  const paper = createPaper({ items: createPaper().items.with(26, program) });
  expect(listMessages({ 'papers/a.yaml': paper })).toEqual([
    'not recorded; run npm run content:record',
  ]);
});

test.each([
  ['<text>树</text>', 'the fonts have no glyph for 树'],
  ['<text>&#x6811;</text>', 'the fonts have no glyph for 树'],
  ['<rect fill="#ff0000"/>', 'colour #ff0000 is not a variable'],
  ['<rect style="stroke: var(--pink)"/>', 'unknown colour var(--pink)'],
  ['<text font-size="9">a</text>', 'font-size 9 is below 12'],
  ['<text>a < b</text>', 'parsing failed'],
])('the diagram %s is reported', (elements, expected) => {
  expect(listMessages({ 'images/a.svg': createSvg(elements) })).toEqual([
    expect.stringContaining(expected),
  ]);
});
