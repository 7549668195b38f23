/** Flat lists of the items, examples and Markdown texts in source files, each with its location. */
import { extendLocation, type Location } from '../problems';
import type { Content, SourceFile } from './loadContent';
import type { ExampleSource, ItemSource, LessonSource, NoteSource, PaperSource } from './schema';

/** `id` is the catalogue id, and `tags` includes the default from the item's file. */
export type ItemEntry = Location & { id: string; item: ItemSource; tags: string[] };
export type ExampleEntry = Location & { example: ExampleSource };
export type MarkdownEntry = Location & { markdown: string };

function listItemsAt(
  { id, file }: SourceFile<unknown>,
  key: string,
  items: ItemSource[],
  defaultTags: string[]
): ItemEntry[] {
  return items.map((item, index) => ({
    file,
    keyPath: [key, index],
    id: `${id}.${item.id}`,
    item,
    tags: item.tags ?? defaultTags,
  }));
}

export function listExerciseItems({ id, file, data }: SourceFile<LessonSource>): ItemEntry[] {
  return data.pages.flatMap((page, index) => {
    if (page.kind !== 'exercise') return [];
    const { item } = page;
    const keyPath = ['pages', index, 'item'];
    return { file, keyPath, id: `${id}.${page.id}`, item, tags: item.tags ?? data.tags };
  });
}

export function listQuizItems(lesson: SourceFile<LessonSource>): ItemEntry[] {
  return listItemsAt(lesson, 'quiz', lesson.data.quiz, lesson.data.tags);
}

export function listLessonItems(lesson: SourceFile<LessonSource>): ItemEntry[] {
  return [...listExerciseItems(lesson), ...listQuizItems(lesson)];
}

export function listPaperItems(paper: SourceFile<PaperSource>): ItemEntry[] {
  return listItemsAt(paper, 'items', paper.data.items, []);
}

export function listNoteItems(note: SourceFile<NoteSource>): ItemEntry[] {
  return listItemsAt(note, 'questions', note.data.questions, note.data.tags);
}

export function listItems({ lessons, papers, notes }: Content): ItemEntry[] {
  return [
    ...lessons.flatMap(listLessonItems),
    ...papers.flatMap(listPaperItems),
    ...notes.flatMap(listNoteItems),
  ];
}

export function listExamples({ lessons, notes }: Content): ExampleEntry[] {
  return [
    ...lessons.flatMap(({ file, data }) =>
      data.pages.flatMap((page, index) =>
        page.kind === 'example' ? { file, keyPath: ['pages', index], example: page } : []
      )
    ),
    ...notes.flatMap(({ file, data: { example } }) =>
      example ? { file, keyPath: ['example'], example } : []
    ),
  ];
}

function listItemMarkdown(entry: ItemEntry): MarkdownEntry[] {
  const { item } = entry;
  const fields: Record<string, string | string[]> = {
    stem: item.stem,
    explanation: item.explanation,
  };
  if (item.type === 'choice' && item.optionFormat === 'text') fields.options = item.options;
  if (item.type === 'program') {
    const { inputFormat, outputFormat, constraints, hints } = item;
    Object.assign(fields, { inputFormat, outputFormat, constraints, hints });
  }
  return Object.entries(fields).flatMap(([key, value]) =>
    Array.isArray(value)
      ? value.map((markdown, index) => ({ ...extendLocation(entry, key, index), markdown }))
      : { ...extendLocation(entry, key), markdown: value }
  );
}

export function listMarkdown(content: Content): MarkdownEntry[] {
  return [
    ...content.lessons.flatMap(({ file, data }) =>
      data.pages.map((page, index) => ({
        file,
        keyPath: ['pages', index, 'body'],
        markdown: page.body ?? '',
      }))
    ),
    ...content.notes.map(({ file, data }) => ({ file, keyPath: ['body'], markdown: data.body })),
    ...listItems(content).flatMap(listItemMarkdown),
  ];
}
