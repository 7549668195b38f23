/**
 * Synchronous lookups in the bundled content. An unknown id gives undefined. Lists and records are
 * shared between calls, so callers must not mutate them.
 */
import { index, loaders } from './generated';
import type {
  CatalogImage,
  ContentReference,
  GlossaryEntry,
  Item,
  Lesson,
  LessonSummary,
  Level,
  Note,
  NoteSummary,
  Paper,
  Topic,
  TrackId,
  TranscriptLine,
  Unit,
  Video,
} from './types';

export type * from './types';

function indexById<Value extends { id: string }>(values: Value[]): Map<string, Value> {
  return new Map(values.map(value => [value.id, value]));
}

function groupByTrack<Value extends { trackId: TrackId }>(values: Value[]) {
  return {
    basics: values.filter(value => value.trackId === 'basics'),
    algorithms: values.filter(value => value.trackId === 'algorithms'),
  };
}

/** Ids arrive from deep links, so inherited keys such as `toString` must not match. */
function getOwnValue<Value>(record: Record<string, Value>, key: string): Value | undefined {
  return Object.hasOwn(record, key) ? record[key] : undefined;
}

const unitsByTrack = groupByTrack(index.units);
const lessonsByTrack = groupByTrack(index.lessons);
const unitsById = indexById(index.units);
const lessonsById = indexById(index.lessons);
const papersById = indexById(index.papers);
const topicsById = indexById(index.topics);
const videosById = indexById(index.videos);
const fileLoaders = { lesson: loaders.lessons, paper: loaders.papers, note: loaders.notes };

export function getUnits(trackId: TrackId): Unit[] {
  return unitsByTrack[trackId];
}

export function getUnit(id: string): Unit | undefined {
  return unitsById.get(id);
}

/** Returns the track's lessons in teaching order. */
export function getLessonSummaries(trackId: TrackId): LessonSummary[] {
  return lessonsByTrack[trackId];
}

export function getLessonSummary(id: string): LessonSummary | undefined {
  return lessonsById.get(id);
}

export function getLesson(id: string): Lesson | undefined {
  return getOwnValue(loaders.lessons, id)?.().lesson;
}

/** Does not load the items' files. */
export function getItemIds(): string[] {
  return Object.keys(loaders.itemTags());
}

/** Does not load the item's file. */
export function getItemTags(itemId: string): string[] | undefined {
  return getOwnValue(loaders.itemTags(), itemId);
}

/** Does not load the item's file. */
export function getItemOwner(itemId: string): ContentReference | undefined {
  if (!getItemTags(itemId)) return undefined;
  const [id] = itemId.split('.');
  if (lessonsById.has(id)) return { kind: 'lesson', id };
  return { kind: papersById.has(id) ? 'paper' : 'note', id };
}

export function getItem(id: string): Item | undefined {
  const owner = getItemOwner(id);
  return owner && fileLoaders[owner.kind][owner.id]().items.find(item => item.id === id);
}

export function getLevels(): Level[] {
  return index.levels;
}

/** Returns all papers, ordered by level and then by id. */
export function getPapers(): Paper[] {
  return index.papers;
}

export function getPaper(id: string): Paper | undefined {
  return papersById.get(id);
}

/** Returns all notes, ordered by level and then by topic. */
export function getNoteSummaries(): NoteSummary[] {
  return index.notes;
}

export function getNote(id: string): Note | undefined {
  return getOwnValue(loaders.notes, id)?.().note;
}

export function getTopics(): Topic[] {
  return index.topics;
}

export function getTopic(id: string): Topic | undefined {
  return topicsById.get(id);
}

export function getGlossaryEntry(id: string): GlossaryEntry | undefined {
  return getOwnValue(loaders.glossary(), id);
}

export function getImage(id: string): CatalogImage | undefined {
  return getOwnValue(loaders.images, id)?.();
}

export function getVideos(): Video[] {
  return index.videos;
}

export function getVideo(id: string): Video | undefined {
  return videosById.get(id);
}

/** Returns the bundled asset id of the video's poster. */
export function getVideoPoster(id: string): number | undefined {
  return getOwnValue(loaders.posters, id)?.();
}

export function getTranscript(id: string): TranscriptLine[] | undefined {
  return getOwnValue(loaders.transcripts(), id);
}
