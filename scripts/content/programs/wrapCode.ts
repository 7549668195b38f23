import type { QuestionSource } from '../source/schema';

const GAP_PATTERN = /_{4,}/g;
const PRELUDE = '#include <bits/stdc++.h>\nusing namespace std;\n\n';

export function hasGap(code: string): boolean {
  return code.search(GAP_PATTERN) >= 0;
}

export function fillGap(code: string, replacement: string): string {
  return code.replace(GAP_PATTERN, () => replacement);
}

export function hasMainFunction(code: string): boolean {
  return /\bmain\s*\(/.test(code);
}

/** Returns `code` as a whole program, adding `main` and the standard headers where absent. */
export function wrapCode(code: string): string {
  if (hasMainFunction(code)) return `${/^\s*#\s*include/m.test(code) ? '' : PRELUDE}${code}\n`;
  return `${PRELUDE}int main() {\n${code.replace(/^(?=.)/gm, '  ')}\n  return 0;\n}\n`;
}

/** Returns the question's code as a whole program, if `content:check` proves that it runs. */
export function getRunnableCode({ code, check, prints }: QuestionSource): string | undefined {
  const isRunnable = check === 'output' || (check === undefined && prints !== undefined);
  return code !== undefined && isRunnable ? wrapCode(code) : undefined;
}
