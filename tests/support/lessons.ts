import { getItem, getLesson } from '@/catalog';
import { getOptions } from '@/components/items/options';

import { fill, tap } from './app';

export const firstLesson = getLesson('output-first-program');

export const firstQuizItems = firstLesson.quizItemIds.map(getItem);

/** Gives the right or a wrong answer to the question on screen, wherever its options are. */
export async function chooseAnswer(item, isCorrect) {
  if (item.type === 'blank') return fill('Your answer', isCorrect ? item.answer : 'no idea');
  const option = getOptions(item).find(({ answer }) => (answer === item.answer) === isCorrect);
  const text = option.isCode ? option.text : option.text.replace(/`|\*\*/g, '');
  const pattern = text
    .trim()
    .replace(/[^\w\s]/g, '\\$&')
    .replace(/\s+/g, '\\s+');
  await tap(new RegExp(`^[A-D]: ${pattern}$`));
}

export async function checkAnswer(item, isCorrect) {
  await chooseAnswer(item, isCorrect);
  await tap('Check');
}

/** Answers the open quiz, the first `correctCount` items rightly, and opens the score. */
export async function takeQuiz(lesson, correctCount) {
  for (const [index, itemId] of lesson.quizItemIds.entries()) {
    await checkAnswer(getItem(itemId), index < correctCount);
    await tap(/^(Continue|See my score)$/);
  }
}
