/** The required parts of a lesson, a paper and a revision note. */
import type { Problem } from '../problems';
import type { Content } from '../source/loadContent';
import {
  type ItemSource,
  type LessonSource,
  type NoteSource,
  OPTION_LETTERS,
  type PaperSource,
  type UnitsSource,
} from '../source/schema';

const PAPER_ITEM_TYPES = [
  ...Array<string>(15).fill('choice'),
  ...Array<string>(10).fill('truefalse'),
  ...Array<string>(2).fill('program'),
];

function isProgram(item: ItemSource) {
  return item.type === 'program';
}

function* checkCount(name: string, count: number, min: number, max = Infinity): Generator<string> {
  if (count >= min && count <= max) return;
  const range = min === max ? min : `${min} ${max === Infinity ? 'or more' : `to ${max}`}`;
  yield `${name} is ${count}, expected ${range}`;
}

function* checkLesson(lesson: LessonSource, units: UnitsSource): Generator<string> {
  const { pages, quiz } = lesson;
  yield* checkCount('durationMin', lesson.durationMin, 5, 10);
  for (const kind of ['explain', 'example']) {
    yield* checkCount(`${kind} page count`, pages.filter(page => page.kind === kind).length, 2);
  }
  if (pages.at(-1)?.kind !== 'summary') yield 'the last page must be a summary';
  yield* checkCount('quiz item count', quiz.length, 5, 5);
  if (quiz.some(isProgram)) yield 'a quiz cannot contain a program item';

  const exercises = pages.flatMap(page => (page.kind === 'exercise' ? page.item : []));
  const programs = exercises.filter(isProgram);
  yield* checkCount('question exercise count', exercises.length - programs.length, 2);
  const isFirstUnit = lesson.unit === units.basics[0].id;
  yield* checkCount('program exercise count', programs.length, isFirstUnit ? 0 : 1);
  for (const { hints } of programs) yield* checkCount('hint count', hints.length, 2, 2);

  if (units.algorithms.some(unit => unit.id === lesson.unit)) {
    yield* checkCount('requiredUnits length', lesson.requiredUnits.length, 1);
  }
}

function* checkPaper({ items, kind }: PaperSource): Generator<string> {
  if (items.map(item => item.type).join() !== PAPER_ITEM_TYPES.join()) {
    yield 'items must be 15 choice, 10 truefalse and 2 program, in that order';
    return;
  }
  // The keys of a past paper are not ours to choose.
  if (kind === 'real') return;

  const keys = items.flatMap(item => (isProgram(item) ? [] : item.answer));
  const countKeys = (key: string) => keys.filter(other => other === key).length;
  for (const letter of OPTION_LETTERS) {
    yield* checkCount(`count of key ${letter}`, countKeys(letter), 2, 5);
  }
  yield* checkCount('count of key true', countKeys('true'), 4, 6);

  const longestKeyItems = items.filter(item => {
    if (item.type !== 'choice') return false;
    const key = item.options[OPTION_LETTERS.indexOf(item.answer)];
    return item.options.every(option => option === key || option.length < key.length);
  });
  yield* checkCount('count of keys that are the longest option', longestKeyItems.length, 0, 7);
}

function* checkNote({ questions }: NoteSource): Generator<string> {
  yield* checkCount('question count', questions.length, 3, 3);
  if (questions.some(isProgram)) yield 'a note cannot contain a program item';
}

function createProblems(file: string, messages: Iterable<string>): Problem[] {
  return [...messages].map(message => ({ file, keyPath: [], message }));
}

export function validateStructure({ lessons, papers, notes, units }: Content): Problem[] {
  return [
    ...lessons.flatMap(({ file, data }) => createProblems(file, checkLesson(data, units))),
    ...papers.flatMap(({ file, data }) => createProblems(file, checkPaper(data))),
    ...notes.flatMap(({ file, data }) => createProblems(file, checkNote(data))),
  ];
}
