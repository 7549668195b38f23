import { createChoice, createNote, createPaper, loadFixture } from './fixtures';

const NOTE_YAML = `title: 位运算
level: 3
tags: [bitwise]
body: |
  First line.
  Second line.
questions:
  - id: q1
    type: choice
    stem: Pick one.
    options: [012, 1.0, true, null]
    answer: A
    explanation: Because.
`;

function loadNote(value) {
  const { content, messages } = loadFixture({ 'notes/bits.yaml': value });
  return { note: content.notes[0]?.data, messages };
}

test('loadContent keeps unquoted scalars as typed', () => {
  expect(loadNote(NOTE_YAML).note.questions[0].options).toEqual(['012', '1.0', 'true', 'null']);
});

test('loadContent reads a file with a BOM and CRLF line endings like a clean one', () => {
  const { note } = loadNote(`\uFEFF${NOTE_YAML.replaceAll('\n', '\r\n')}`);
  expect(note).toEqual(loadNote(NOTE_YAML).note);
  expect(note.body).toBe('First line.\nSecond line.');
});

test.each(['What does #include do?', '&x is an address', '!done is true', '*p'])(
  'loadContent rejects the unquoted text %s, which YAML would truncate',
  stem => {
    expect(loadNote(NOTE_YAML.replace('Pick one.', stem)).messages).toEqual([
      expect.stringMatching(/^content\/notes\/bits.yaml: .*line 10/),
    ]);
  }
);

test.each([
  [{ anwser: 'A' }, 'questions[0]: Unrecognized key: "anwser"'],
  [{ answer: 'E' }, 'questions[0].answer: '],
  [{ options: ['1', '2', '3'] }, 'questions[0].options: '],
  [{ id: 'a.b' }, 'questions[0].id: '],
  [{ id: undefined }, 'questions[0].id: '],
])('loadContent names the file and path of the invalid item field %o', (fields, expected) => {
  const { messages } = loadNote(createNote({ questions: [createChoice(fields)] }));
  expect(messages).toEqual([expect.stringContaining(`content/notes/bits.yaml: ${expected}`)]);
});

test('loadContent rejects a real paper without a season', () => {
  const paper = createPaper({ kind: 'real', year: 2026 });
  expect(loadFixture({ 'papers/past.yaml': paper }).messages).toEqual([
    expect.stringContaining('content/papers/past.yaml: season: '),
  ]);
});

test('loadContent ignores invalid files that do not match the filter', () => {
  const files = { 'notes/bits.yaml': NOTE_YAML, 'notes/draft.yaml': '[', 'glossary/a.yaml': '[' };
  const { content, messages } = loadFixture(files, ['notes/bits']);
  expect(messages).toEqual([]);
  expect(content.notes.map(note => note.id)).toEqual(['bits']);
});
