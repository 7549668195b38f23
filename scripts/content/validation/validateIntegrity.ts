/** Rules that the catalogue cannot be built without: ids resolve and outputs are recorded. */
import { existsSync } from 'node:fs';
import path from 'node:path';

import { createProblem, extendLocation, getErrorMessage } from '../problems';
import type { Location, Problem } from '../problems';
import { generateInput } from '../programs/generateInput';
import { hasGap, hasMainFunction } from '../programs/wrapCode';
import { type ItemEntry, listExamples, listItems, listMarkdown } from '../source/entries';
import type { Content } from '../source/loadContent';
import { listLinks } from '../source/markdown';

const TERM_PREFIX = 'term:';

function findUnknownIds(location: Location, ids: string[], knownIds: string[], kind: string) {
  return ids
    .filter(id => !knownIds.includes(id))
    .map(id => createProblem(location, `unknown ${kind} ${id}`));
}

function findDuplicateIds(entries: (Location & { id: string })[], kind: string): Problem[] {
  return [...Map.groupBy(entries, entry => entry.id)].flatMap(([id, [first, ...duplicates]]) =>
    duplicates.map(entry => createProblem(entry, `${kind} ${id} is already in ${first.file}`))
  );
}

function* validateReferences(content: Content): Generator<Problem> {
  const topicIds = Object.keys(content.topics);
  const imageIds = content.diagrams.map(diagram => diagram.id);
  const termIds = content.glossaries.flatMap(({ data }) => Object.keys(data));
  const courseUnitIds = content.units.basics.map(unit => unit.id);
  const unitIds = [...courseUnitIds, ...content.units.algorithms.map(unit => unit.id)];

  for (const { file, data } of [...content.lessons, ...content.notes]) {
    yield* findUnknownIds({ file, keyPath: ['tags'] }, data.tags, topicIds, 'tag');
  }
  for (const { file, data } of content.lessons) {
    yield* findUnknownIds({ file, keyPath: ['unit'] }, [data.unit], unitIds, 'unit');
    const location = { file, keyPath: ['requiredUnits'] };
    yield* findUnknownIds(location, data.requiredUnits, courseUnitIds, 'course unit');
  }
  for (const entry of listItems(content)) {
    const { tags = [], images } = entry.item;
    if (entry.tags.length === 0) yield createProblem(entry, 'a paper item needs tags');
    yield* findUnknownIds(extendLocation(entry, 'tags'), tags, topicIds, 'tag');
    const ids = images.map(image => image.id);
    yield* findUnknownIds(extendLocation(entry, 'images'), ids, imageIds, 'image');
  }
  for (const entry of listMarkdown(content)) {
    for (const { isImage, label, target } of listLinks(entry.markdown)) {
      if (isImage) {
        yield* findUnknownIds(entry, [target], imageIds, 'image');
        if (!label) yield createProblem(entry, `image ${target} needs a description`);
      } else if (target.startsWith(TERM_PREFIX)) {
        yield* findUnknownIds(entry, [target.slice(TERM_PREFIX.length)], termIds, 'term');
      } else {
        yield createProblem(entry, `link target ${target} does not start with ${TERM_PREFIX}`);
      }
    }
  }
}

function* validateUniqueIds(content: Content): Generator<Problem> {
  const owners = [...content.lessons, ...content.papers, ...content.notes];
  const fileEntries = owners.map(({ id, file }) => ({ id, file, keyPath: [] }));
  yield* findDuplicateIds(fileEntries, 'file id');
  yield* findDuplicateIds(listItems(content), 'item id');

  const pageEntries = content.lessons.flatMap(({ id, file, data }) =>
    data.pages.map((page, index) => ({ id: `${id}.${page.id}`, file, keyPath: ['pages', index] }))
  );
  yield* findDuplicateIds(pageEntries, 'page id');

  const orderEntries = content.lessons.map(({ file, data }) => ({
    id: `${data.order} of unit ${data.unit}`,
    file,
    keyPath: ['order'],
  }));
  yield* findDuplicateIds(orderEntries, 'order');

  const termEntries = content.glossaries.flatMap(({ file, data }) =>
    Object.keys(data).map(id => ({ id, file, keyPath: [id] }))
  );
  yield* findDuplicateIds(termEntries, 'term');
}

function* validateCheckFields(entry: ItemEntry): Generator<Problem> {
  const { item } = entry;
  if (item.type === 'program') return;
  const { code, check, prints } = item;
  if (check === undefined && prints === undefined) return;
  if (code === undefined) yield createProblem(entry, 'check and prints need code');
  else if (hasGap(code) !== (check === 'fill')) {
    yield createProblem(entry, 'checked code has a gap (____) if and only if check is fill');
  }
  if (check === 'fill' && prints === undefined) {
    yield createProblem(entry, 'check: fill needs prints');
  }
  if (item.type === 'truefalse' && (check === 'output' || check === 'fill')) {
    yield createProblem(entry, `a truefalse item uses prints instead of check: ${check}`);
  }
}

function* validateRecordedOutputs(content: Content): Generator<Problem> {
  const message = 'not recorded; run npm run content:record';
  for (const entry of listExamples(content)) {
    const { code, output } = entry.example;
    if (output === undefined) yield createProblem(extendLocation(entry, 'output'), message);
    if (!hasMainFunction(code)) yield createProblem(entry, 'an example must be a whole program');
  }
  for (const entry of listItems(content)) {
    if (entry.item.type !== 'program') continue;
    const tests = [...entry.item.samples, ...entry.item.tests];
    if (tests.some(test => test.expected === undefined)) {
      yield createProblem(extendLocation(entry, 'tests'), message);
    }
  }
}

function* validateVideoFiles({ directory, videos }: Content): Generator<Problem> {
  for (const { id, file } of videos) {
    for (const name of [`${id}.mp4`, `${id}.jpg`]) {
      if (!existsSync(path.join(directory, 'videos', name))) {
        yield { file, keyPath: [], message: `${name} is missing` };
      }
    }
  }
}

export function* validateInputTemplates(content: Content): Generator<Problem> {
  for (const entry of listItems(content)) {
    if (entry.item.type !== 'program') continue;
    for (const key of ['samples', 'tests'] as const) {
      for (const [index, { generate = '' }] of entry.item[key].entries()) {
        try {
          generateInput(generate, entry.id);
        } catch (error) {
          yield createProblem(extendLocation(entry, key, index), getErrorMessage(error));
        }
      }
    }
  }
}

export function validateIntegrity(content: Content): Problem[] {
  return [
    ...validateReferences(content),
    ...validateUniqueIds(content),
    ...listItems(content).flatMap(entry => [...validateCheckFields(entry)]),
    ...validateRecordedOutputs(content),
    ...validateInputTemplates(content),
    ...validateVideoFiles(content),
  ];
}
