import type { Message } from '../programError';

/** Writes "an `int`" where a message has "a" before the name of a type. */
function fixArticles(message: string): string {
  return message.replace(/\b([Aa]) (?=`([aeio]|uns|uno))/g, '$1n ');
}

export function say(message: string, hint: string): Message {
  return { message: fixArticles(message), hint };
}

/** Marks `text` as code. */
export function code(text: string | number): string {
  return `\`${text}\``;
}

export function count(amount: number, noun: string): string {
  return `${amount} ${noun}${amount === 1 ? '' : 's'}`;
}

export function listTypes(typeNames: string[]): string {
  return typeNames.length === 0 ? 'no values' : typeNames.map(code).join(', ');
}

export function suggest(suggestion: string | undefined, otherwise: string): string {
  return suggestion ? `Did you mean ${code(suggestion)}?` : otherwise;
}
