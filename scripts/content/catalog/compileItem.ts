import type { Item } from '../../../src/catalog/types';
import { listTests } from '../programs/testCases';
import { getRunnableCode } from '../programs/wrapCode';
import type { ItemEntry } from '../source/entries';

const QUESTION_POINTS = 2;
const PROGRAM_POINTS = 25;

export function compileItem(entry: ItemEntry): Item {
  const { item } = entry;
  const common = {
    id: entry.id,
    stem: item.stem,
    code: item.code,
    input: item.input || undefined,
    images: item.images.map(image => image.id),
    imageDescriptions: item.images.map(image => image.description),
    explanation: item.explanation,
    topicTags: entry.tags,
  };
  if (item.type === 'program') {
    return {
      ...common,
      type: item.type,
      answer: '',
      points: PROGRAM_POINTS,
      title: item.title,
      inputFormat: item.inputFormat,
      outputFormat: item.outputFormat,
      constraints: item.constraints,
      sampleCount: item.samples.length,
      tests: listTests(entry, item).map(({ input, expected = '' }) => ({ input, expected })),
      hints: item.hints,
      starterCode: item.starterCode && `${item.starterCode}\n`,
      referenceCode: item.referenceCode,
    };
  }

  const question = {
    ...common,
    answer: item.answer,
    points: QUESTION_POINTS,
    runnableCode: getRunnableCode(item),
    tests: [],
  };
  return item.type === 'choice'
    ? { ...question, type: item.type, options: item.options, optionFormat: item.optionFormat }
    : { ...question, type: item.type };
}
