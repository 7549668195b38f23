import * as catalog from './index';

test.each([
  'getUnit',
  'getLessonSummary',
  'getLesson',
  'getItem',
  'getItemOwner',
  'getItemTags',
  'getPaper',
  'getNote',
  'getTopic',
  'getGlossaryEntry',
  'getImage',
  'getVideo',
  'getVideoPoster',
  'getTranscript',
])('%s returns undefined for unknown ids', name => {
  const unknownIds = ['', 'missing', '__proto__', 'toString', 'bitwise.missing'];
  expect(unknownIds.filter(id => catalog[name](id) !== undefined)).toEqual([]);
});

test.each([
  ['lesson', catalog.getLessonSummaries('basics')[0]],
  ['paper', catalog.getPapers()[0]],
  ['note', catalog.getNoteSummaries()[0]],
])('an item id resolves to the item and its %s', (kind, owner) => {
  const [itemId] = owner.itemIds ?? owner.quizItemIds;
  expect(catalog.getItem(itemId).id).toBe(itemId);
  expect(catalog.getItemOwner(itemId)).toEqual({ kind, id: owner.id });
});

test("a lesson's file is not loaded until its pages are requested", () => {
  const [{ id, quizItemIds }] = catalog.getLessonSummaries('basics');
  const loadLessonFile = jest.fn(() => ({ lesson: {}, items: [] }));
  jest.resetModules();
  jest.doMock(`./generated/lessons/${id}.json`, loadLessonFile);
  const freshCatalog = jest.requireActual('./index');

  freshCatalog.getLessonSummary(id);
  freshCatalog.getItemTags(quizItemIds[0]);
  freshCatalog.getItemOwner(quizItemIds[0]);
  expect(loadLessonFile).not.toHaveBeenCalled();

  freshCatalog.getLesson(id);
  expect(loadLessonFile).toHaveBeenCalledTimes(1);
});
