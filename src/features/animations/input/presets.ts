import type { Random } from '@/domain/random';

import type { Animation } from '../defineAnimation';
import { splitList, type InputTexts } from './fields';

/** Draws again until the fields also satisfy the animation's rules between them. */
export function createRandomTexts(animation: Animation, random: Random): InputTexts {
  const texts: Record<string, string> = {};
  do {
    for (const field of animation.fields) texts[field.name] = field.createRandomText(random, texts);
  } while (Object.keys(animation.findErrors(texts)).length > 0);
  return texts;
}

/** `text` must be a valid list of integers. */
export function sortListText(text: string, order: 'ascending' | 'descending'): string {
  const values = splitList(text)
    .map(Number)
    .sort((first, second) => first - second);
  return (order === 'ascending' ? values : values.reverse()).join(', ');
}
