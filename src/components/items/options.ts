import type { ChoiceItem, Item, QuestionItem, TrueFalseItem } from '@/catalog/types';
import { createRandom, shuffleValues } from '@/domain/random';

export const OPTION_LETTERS = ['A', 'B', 'C', 'D'];

export const ITEM_TYPE_TITLES: Record<Item['type'], string> = {
  choice: 'Multiple choice',
  truefalse: 'True or false',
  blank: 'Fill in the blank',
  program: 'Programming',
};

/** `answer` is the value that is stored and graded; it does not depend on the display order. */
export type Option = { answer: string; text: string; isCode: boolean };

const TRUE_FALSE_OPTIONS: Option[] = [
  { answer: 'true', text: 'True', isCode: false },
  { answer: 'false', text: 'False', isCode: false },
];

/** The options in display order: as authored, or shuffled when there is a `shuffleSeed`. */
export function getOptions(item: ChoiceItem | TrueFalseItem, shuffleSeed?: string): Option[] {
  if (item.type === 'truefalse') return TRUE_FALSE_OPTIONS;
  const options = item.options.map((text, index) => ({
    answer: OPTION_LETTERS[index],
    text,
    isCode: item.optionFormat === 'code',
  }));
  if (shuffleSeed === undefined) return options;
  return shuffleValues(createRandom(`${item.id}:${shuffleSeed}`), options);
}

/** A stored answer as the learner saw it. */
export function describeAnswer(item: QuestionItem, answer: string): Option {
  const options = item.type === 'blank' ? [] : getOptions(item);
  return options.find(option => option.answer === answer) ?? { answer, text: answer, isCode: true };
}
