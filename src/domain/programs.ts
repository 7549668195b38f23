export const MAX_CODE_LENGTH = 20_000;
export const MAX_STDIN_LENGTH = 20_000;
export const MAX_TITLE_LENGTH = 40;

export const MAIN_TEMPLATE = `#include <iostream>
using namespace std;

int main() {
  
  return 0;
}
`;

export function normalizeTitle(title: string): string {
  return title.replace(/\s+/g, ' ').trim();
}

/** The message for an invalid program title, or undefined. Length is counted in code points. */
export function findTitleError(title: string): string | undefined {
  const length = [...normalizeTitle(title)].length;
  if (length === 0) return 'Give your program a title.';
  if (length <= MAX_TITLE_LENGTH) return undefined;
  return `A title can have up to ${MAX_TITLE_LENGTH} characters. This one has ${length}.`;
}
