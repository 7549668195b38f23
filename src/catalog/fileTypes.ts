/** The shape of `generated/`, shared by the content build and the lookups. */
import type {
  CatalogImage,
  GlossaryEntry,
  Item,
  Lesson,
  LessonSummary,
  Level,
  Note,
  NoteSummary,
  Paper,
  Topic,
  TranscriptLine,
  Unit,
  Video,
} from './types';

/** All that launch loads. Each list is in display order. */
export type CatalogIndex = {
  units: Unit[];
  lessons: LessonSummary[];
  levels: Level[];
  papers: Paper[];
  notes: NoteSummary[];
  topics: Topic[];
  videos: Video[];
};

export type LessonFile = { lesson: Lesson; items: Item[] };
export type PaperFile = { items: Item[] };
export type NoteFile = { note: Note; items: Item[] };

/** Each function calls `require`, so its file is evaluated on first use and then cached. */
export type CatalogLoaders = {
  lessons: Record<string, () => LessonFile>;
  papers: Record<string, () => PaperFile>;
  notes: Record<string, () => NoteFile>;
  images: Record<string, () => CatalogImage>;
  posters: Record<string, () => number>;
  itemTags: () => Record<string, string[]>;
  glossary: () => Record<string, GlossaryEntry>;
  transcripts: () => Record<string, TranscriptLine[]>;
};
