import { getLessonSummaries, getLevels, getNoteSummaries, getPapers } from '@/catalog';
import { getLessonStatuses } from '@/domain/unlocking';

import { buildChecklist } from './checklist';

const lessons = getLessonSummaries('basics');
const [note] = getNoteSummaries();

function createProgress({ lessonRecords = [], answeredNoteItemIds = [] } = {}) {
  const getStatuses = trackId => getLessonStatuses(getLessonSummaries(trackId), lessonRecords);
  const tracks = { basics: getStatuses('basics'), algorithms: getStatuses('algorithms') };
  return { tracks, answeredNoteItemIds };
}

function getDoneIds(progress, records = {}) {
  return buildChecklist(1, progress, records).flatMap(step => (step.isDone ? step.id : []));
}

test('the checklists hold every lesson, note and paper once', () => {
  const steps = getLevels().flatMap(({ level }) => buildChecklist(level, createProgress(), {}));
  const content = [lessons, getLessonSummaries('algorithms'), getNoteSummaries(), getPapers()];
  const expectedIds = content.flat().map(({ id }) => id);
  expect(steps.map(step => step.id).sort()).toEqual(expectedIds.sort());
});

test('a checklist runs from lessons through notes to papers', () => {
  const kinds = buildChecklist(1, createProgress(), {}).map(step => step.kind);
  expect([...new Set(kinds)]).toEqual(['lesson', 'note', 'paper']);
});

test('a completed lesson is done', () => {
  const lessonRecords = [{ lessonId: lessons[0].id, state: 'completed' }];
  expect(getDoneIds(createProgress({ lessonRecords }))).toEqual([lessons[0].id]);
});

test('a note is done only when all of its questions are answered', () => {
  expect(getDoneIds(createProgress({ answeredNoteItemIds: note.itemIds.slice(1) }))).toEqual([]);
  expect(getDoneIds(createProgress({ answeredNoteItemIds: note.itemIds }))).toEqual([note.id]);
});

test('a paper is done from the pass mark up', () => {
  const records = { 'level-1-a': { bestScore: 59 }, 'level-1-b': { bestScore: 60 } };
  expect(getDoneIds(createProgress(), records)).toEqual(['level-1-b']);
});
