import { readFileSync } from 'node:fs';

import type { Item, Lesson } from '@/catalog/types';

import type { AppDriver } from './scenario';

/** Reads a generated catalogue file directly; `@/catalog` needs a bundler for its images. */
export function readCatalogFile<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(`src/catalog/generated/${relativePath}.json`, 'utf8'));
}

export function readLesson(lessonId: string) {
  const { lesson, items } = readCatalogFile<{ lesson: Lesson; items: Item[] }>(
    `lessons/${lessonId}`
  );
  return { ...lesson, items };
}

/** Gives the right or a wrong answer to the question on screen, whose options are not shuffled. */
export async function chooseAnswer(app: AppDriver, item: Item, isCorrect: boolean): Promise<void> {
  if (item.type === 'blank') return app.fill('Your answer', isCorrect ? item.answer : 'no idea');
  const keyLetter = { true: 'A', false: 'B' }[item.answer] ?? item.answer;
  const wrongLetter = keyLetter === 'A' ? 'B' : 'A';
  await app.tap(new RegExp(`^${isCorrect ? keyLetter : wrongLetter}: `));
}

export function getQuizItems(lessonId: string): Item[] {
  const { quizItemIds, items } = readLesson(lessonId);
  return items.filter(item => quizItemIds.includes(item.id));
}

/** Answers the open quiz, the first `wrongCount` items wrongly, and opens the score. */
export async function takeQuiz(
  app: AppDriver,
  lessonId: string,
  wrongCount: number
): Promise<void> {
  for (const [index, item] of getQuizItems(lessonId).entries()) {
    await chooseAnswer(app, item, index >= wrongCount);
    await app.tap('Check');
    await app.tap(/^(Continue|See my score)$/);
  }
}
