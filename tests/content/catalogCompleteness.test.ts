import * as catalog from '@/catalog';

const courseLessons = catalog.getLessonSummaries('basics');
const algorithmLessons = catalog.getLessonSummaries('algorithms');
const lessons = [...courseLessons, ...algorithmLessons];
const papers = catalog.getPapers();

function listUnitIds(summaries) {
  return [...new Set(summaries.map(lesson => lesson.topic))];
}

function listItems(paper) {
  return paper.itemIds.map(catalog.getItem);
}

test('the course has at least 44 lessons', () => {
  expect(courseLessons.length).toBeGreaterThanOrEqual(44);
});

test('the course covers its ten units in order', () => {
  expect(listUnitIds(courseLessons).join(' ')).toBe(
    'output input variables operators branches loops arrays functions structs grids'
  );
});

test('the algorithm path covers its twelve topics in order', () => {
  expect(listUnitIds(algorithmLessons).join(' ')).toBe(
    'enumeration simulation recurrence sorting number-theory binary-search recursion ' +
      'divide-conquer greedy search graphs dp'
  );
});

test.each(catalog.getUnits('algorithms'))('algorithm topic $id has three or more lessons', unit => {
  const unitLessons = algorithmLessons.filter(lesson => lesson.topic === unit.id);
  expect(unitLessons.length).toBeGreaterThanOrEqual(3);
});

test('only the first three course units and the first algorithm topic are free', () => {
  const freeLessons = lessons.filter(lesson => !lesson.premium);
  expect(listUnitIds(freeLessons)).toEqual(['output', 'input', 'variables', 'enumeration']);
});

test('lessons show at least 40 diagrams', () => {
  const bodies = lessons.flatMap(({ id }) => catalog.getLesson(id).pages.map(page => page.body));
  const imageIds = [...bodies.join('\n').matchAll(/\]\(([\w-]+)\)/g)].map(([, id]) => id);
  expect(new Set(imageIds.filter(catalog.getImage)).size).toBeGreaterThanOrEqual(40);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])('level %i has three sample papers, the first free', level => {
  const samples = papers.filter(paper => paper.level === level && paper.kind === 'sample');
  expect(samples.map(paper => paper.premium)).toEqual([false, true, true]);
});

test.each(papers)('$id has 27 items worth 100 points', paper => {
  const items = listItems(paper);
  expect(items).toHaveLength(27);
  expect(items.reduce((sum, item) => sum + item.points, 0)).toBe(100);
});

test('papers last 120 minutes up to level 4 and 180 minutes after it', () => {
  const expected = papers.map(paper => (paper.level <= 4 ? 120 : 180));
  expect(papers.map(paper => paper.durationMin)).toEqual(expected);
});

test('at least 40 paper items have an image', () => {
  const itemsWithImage = papers.flatMap(listItems).filter(item => item.images.length > 0);
  expect(itemsWithImage.length).toBeGreaterThanOrEqual(40);
});

test('a lesson or note teaches every topic', () => {
  expect(catalog.getTopics().filter(topic => !topic.taughtIn)).toEqual([]);
});

test("every note's topic is examined in a paper of the note's level", () => {
  const unexaminedNotes = catalog.getNoteSummaries().filter(note => {
    const items = papers.filter(paper => paper.level === note.level).flatMap(listItems);
    return !items.some(item => item.topicTags.includes(note.topicTags[0]));
  });
  expect(unexaminedNotes.map(note => note.id)).toEqual([]);
});

test('every video links to an existing lesson', () => {
  const videos = catalog.getVideos();
  expect(videos.filter(video => !catalog.getLessonSummary(video.relatedLessonId))).toEqual([]);
});
