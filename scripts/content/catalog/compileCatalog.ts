/** Converts validated source files into the records that the app reads. */
import { statSync } from 'node:fs';
import path from 'node:path';

import type { CatalogIndex, LessonFile, NoteFile, PaperFile } from '../../../src/catalog/fileTypes';
import type * as Catalog from '../../../src/catalog/types';
import * as entries from '../source/entries';
import type { Content, SourceFile } from '../source/loadContent';
import type * as Source from '../source/schema';
import { compileItem } from './compileItem';

export type CompiledCatalog = {
  index: CatalogIndex;
  lessonFiles: LessonFile[];
  paperFiles: (PaperFile & { paper: Catalog.Paper })[];
  noteFiles: NoteFile[];
  itemTags: Record<string, string[]>;
  glossary: Record<string, Catalog.GlossaryEntry>;
  transcripts: Record<string, Catalog.TranscriptLine[]>;
};

const LAST_SHORT_EXAM_LEVEL = 4;
const SHORT_EXAM_MINUTES = 120;
const LONG_EXAM_MINUTES = 180;

function compileUnits(units: Source.UnitsSource): Catalog.Unit[] {
  return (['basics', 'algorithms'] as const).flatMap(trackId =>
    units[trackId].map((unit, index) => ({ ...unit, trackId, order: index + 1 }))
  );
}

function compileExample({ code, input, output = '' }: Source.ExampleSource): Catalog.Example {
  return { code, input, output };
}

function compilePage(lessonId: string, page: Source.PageSource): Catalog.Page {
  if (page.kind === 'example') return { ...page, ...compileExample(page) };
  if (page.kind !== 'exercise') return page;
  const defaultTitle = page.item.type === 'program' ? 'Write it yourself' : 'Your turn';
  const { id, kind, title = defaultTitle, body = '' } = page;
  return { id, kind, title, body, itemId: `${lessonId}.${id}` };
}

function compileLesson(source: SourceFile<Source.LessonSource>, unit: Catalog.Unit): LessonFile {
  const { id, data } = source;
  const items = entries.listLessonItems(source).map(compileItem);
  const lesson: Catalog.Lesson = {
    id,
    trackId: unit.trackId,
    topic: unit.id,
    order: data.order,
    title: data.title,
    summary: data.summary,
    premium: unit.premium,
    durationMin: data.durationMin,
    level: data.level,
    topicTags: data.tags,
    requiredUnitIds: data.requiredUnits,
    animationIds: data.animations,
    pageCount: data.pages.length,
    quizItemIds: entries.listQuizItems(source).map(entry => entry.id),
    programItemIds: items.filter(item => item.type === 'program').map(item => item.id),
    pages: data.pages.map(page => compilePage(id, page)),
  };
  return { lesson, items };
}

function compilePaper(source: SourceFile<Source.PaperSource>) {
  const { items: _itemSources, ...fields } = source.data;
  const items = entries.listPaperItems(source).map(compileItem);
  const paper: Catalog.Paper = {
    ...fields,
    id: source.id,
    durationMin: fields.level <= LAST_SHORT_EXAM_LEVEL ? SHORT_EXAM_MINUTES : LONG_EXAM_MINUTES,
    itemIds: items.map(item => item.id),
  };
  return { paper, items };
}

function compileNote(source: SourceFile<Source.NoteSource>): NoteFile {
  const { title, level, tags, body, example } = source.data;
  const items = entries.listNoteItems(source).map(compileItem);
  const note: Catalog.Note = {
    id: source.id,
    title,
    level,
    topicTags: tags,
    itemIds: items.map(item => item.id),
    body,
    example: example && compileExample(example),
  };
  return { note, items };
}

function compileVideo(source: SourceFile<Source.VideoSource>, directory: string): Catalog.Video {
  const { order: _order, transcript: _transcript, ...fields } = source.data;
  const url = `${source.id}.mp4`;
  const sizeBytes = statSync(path.join(directory, 'videos', url)).size;
  return { ...fields, id: source.id, url, sizeBytes };
}

/** The note named after a topic teaches it, or else the first lesson or note with its tag. */
function findTeachingContent(
  topicId: string,
  lessons: Catalog.LessonSummary[],
  notes: Catalog.NoteSummary[]
): Catalog.ContentReference | undefined {
  if (notes.some(note => note.id === topicId)) return { kind: 'note', id: topicId };
  const lesson = lessons.find(({ topicTags }) => topicTags.includes(topicId));
  if (lesson) return { kind: 'lesson', id: lesson.id };
  const note = notes.find(({ topicTags }) => topicTags.includes(topicId));
  return note && { kind: 'note', id: note.id };
}

export function compileCatalog(content: Content): CompiledCatalog {
  const units = compileUnits(content.units);
  const lessonFiles = units.flatMap(unit =>
    content.lessons
      .filter(({ data }) => data.unit === unit.id)
      .sort((left, right) => left.data.order - right.data.order)
      .map(source => compileLesson(source, unit))
  );
  const paperFiles = content.papers
    .toSorted((left, right) => left.data.level - right.data.level)
    .map(compilePaper);

  const topicIds = Object.keys(content.topics);
  const noteFiles = content.notes
    .toSorted(
      ({ data: left }, { data: right }) =>
        left.level - right.level || topicIds.indexOf(left.tags[0]) - topicIds.indexOf(right.tags[0])
    )
    .map(compileNote);

  const lessons = lessonFiles.map(({ lesson: { pages: _pages, ...summary } }) => summary);
  const notes = noteFiles.map(
    ({ note: { body: _body, example: _example, ...summary } }) => summary
  );
  const index: CatalogIndex = {
    units,
    lessons,
    levels: content.levels,
    papers: paperFiles.map(({ paper }) => paper),
    notes,
    topics: Object.entries(content.topics).map(([id, title]) => ({
      id,
      title,
      taughtIn: findTeachingContent(id, lessons, notes),
    })),
    videos: content.videos
      .toSorted((left, right) => left.data.order - right.data.order)
      .map(source => compileVideo(source, content.directory)),
  };

  return {
    index,
    lessonFiles,
    paperFiles,
    noteFiles,
    itemTags: Object.fromEntries(entries.listItems(content).map(({ id, tags }) => [id, tags])),
    glossary: Object.fromEntries(content.glossaries.flatMap(({ data }) => Object.entries(data))),
    transcripts: Object.fromEntries(content.videos.map(({ id, data }) => [id, data.transcript])),
  };
}
